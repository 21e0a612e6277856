import { and, eq, exists, or } from "drizzle-orm";
import type { Request } from "express";
import { z } from "zod";

import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";
import { sendStream } from "../http/send-stream";
import { isInInboxOf } from "../voice-messages/inbox";
import { voiceMessages } from "../voice-messages/tables";
import type { ByteRange } from "./store";
import { media } from "./tables";

const UNSATISFIABLE_RANGE = -1;

/** Returns `undefined` for the whole file. RFC 9110 lets a server ignore a malformed or multiple range. */
function selectRange(request: Request, sizeBytes: number): ByteRange | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    throw new ProblemError(416, "invalid_range", `Range must start before byte ${sizeBytes}`, {
      "Content-Range": `bytes */${sizeBytes}`,
    });
  }
  return Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1 ? ranges[0] : undefined;
}

export const downloadMediaRoute = defineRoute(
  {
    operationId: "downloadMedia",
    summary: "Read a file, or one byte range of it, as its owner or as a voice message's recipient",
    method: "get",
    path: "/media/{id}",
    access: "user",
    params: z.object({ id: z.uuid() }),
    responseContentType: "application/octet-stream",
  },
  ({ database, mediaStore }) =>
    async ({ user, params, request, response }) => {
      const receivedMessages = database
        .select()
        .from(voiceMessages)
        .where(and(eq(voiceMessages.mediaId, media.id), isInInboxOf(user)));
      const [file] = await database
        .select()
        .from(media)
        .where(and(eq(media.id, params.id), or(eq(media.ownerId, user.id), exists(receivedMessages))));
      if (!file) throw new ProblemError(404, "media_not_found", `This user has no file with id ${params.id}`);

      const range = selectRange(request, file.sizeBytes);
      const content = await mediaStore.readFile(file.id, range);
      response.set({
        "Content-Type": file.contentType,
        "Content-Length": range ? range.end - range.start + 1 : file.sizeBytes,
        "Accept-Ranges": "bytes",
        "Cache-Control": "private, no-store",
      });
      if (range)
        response.status(206).set("Content-Range", `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
      response.flushHeaders();
      await sendStream(response, content);
    },
);
