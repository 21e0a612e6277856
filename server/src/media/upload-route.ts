import { join } from "node:path";

import { secondsInHour } from "date-fns/constants";
import { z } from "zod";

import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { MAX_SIZE_BYTES } from "./limits";
import { createFileTooLargeError, receiveFile } from "./receive-file";
import { runInTemporaryDirectory } from "./temporary-directory";
import { getMediaUrl, requireQuota, saveUpload } from "./uploads";

const MAX_FILE_SIZE_BYTES = Math.max(...Object.values(MAX_SIZE_BYTES));
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export const uploadMediaRoute = defineRoute(
  {
    operationId: "uploadMedia",
    summary: "Upload a JPEG image, or WAV or M4A audio",
    method: "post",
    path: "/media",
    access: "user",
    multipartBody: z.object({ file: z.file() }),
    status: 201,
    response: z
      .object({ id: z.uuid(), mediaUrl: z.string().describe("A path on this server") })
      .meta({ id: "Media" }),
  },
  (dependencies) => {
    const rateLimiter = createRateLimiter(dependencies, {
      name: "media-uploads",
      maxCount: 200,
      windowSec: secondsInHour,
    });

    return async ({ user, request }) => {
      if (!request.is("multipart/form-data")) {
        throw new ProblemError(415, "unsupported_media_type", "Content-Type must be multipart/form-data");
      }
      await rateLimiter.countUse(user.id);
      const minSizeBytes = Number(request.headers["content-length"] ?? 0) - MAX_MULTIPART_OVERHEAD_BYTES;
      if (minSizeBytes > MAX_FILE_SIZE_BYTES) throw createFileTooLargeError(MAX_FILE_SIZE_BYTES);
      await requireQuota(dependencies.database, user.id, minSizeBytes);

      const { id } = await runInTemporaryDirectory(async (directory) => {
        const filePath = join(directory, "upload");
        return saveUpload(dependencies, user.id, filePath, await receiveFile(request, filePath));
      });
      return { id, mediaUrl: getMediaUrl(id) };
    };
  },
);
