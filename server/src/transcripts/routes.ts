import { addHours, addMinutes, min } from "date-fns";
import { secondsInHour } from "date-fns/constants";
import { and, eq, gt } from "drizzle-orm";
import { z } from "zod";

import { getOnlyRow } from "../database/rows";
import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";
import { enqueueJob } from "../jobs/job";
import { MAX_AUDIO_DURATION_MS } from "../media/limits";
import { requireAudioDurationMs, requireOwnedMedia } from "../media/uploads";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { deleteTranscriptions } from "./removal";
import { segmentSchema } from "./segment";
import { transcriptions, transcriptionStatus } from "./tables";
import { transcribeRecordingJob } from "./transcribe-job";

const UNDELIVERED_RETENTION_HOURS = 24;
/** Lets the app ask again after a lost response. */
const DELIVERED_RETENTION_MINUTES = 10;
/** Each restart of the instance that runs the job uses one attempt. */
const MAX_JOB_ATTEMPTS = 6;

const transcriptionSchema = z
  .object({ id: z.uuid(), status: z.enum(transcriptionStatus.enumValues), segments: z.array(segmentSchema) })
  .meta({ id: "Transcription" });

const paramsSchema = z.object({ id: z.uuid() });

export const getTranscriptionSupportRoute = defineRoute(
  {
    operationId: "getTranscriptionSupport",
    summary: "Check, before an upload, that this server makes transcripts",
    method: "get",
    path: "/recordings/transcribe",
    access: "guest",
    response: z.object({ isAvailable: z.boolean(), maxDurationSec: z.int() }),
  },
  ({ transcriber }) =>
    async () => ({ isAvailable: transcriber !== null, maxDurationSec: MAX_AUDIO_DURATION_MS / 1000 }),
);

export const createTranscriptionRoute = defineRoute(
  {
    operationId: "createTranscription",
    summary: "Queue the transcription of uploaded audio; of two channels, the left is the user",
    method: "post",
    path: "/recordings/transcribe",
    access: "user",
    body: z.object({ mediaId: z.uuid() }),
    status: 202,
    response: transcriptionSchema,
  },
  (dependencies) => {
    const { database, transcriber, getCurrentTime } = dependencies;
    const rateLimiter = createRateLimiter(dependencies, {
      name: "transcriptions",
      maxCount: 60,
      windowSec: secondsInHour,
    });

    return async ({ user, body: { mediaId } }) => {
      if (!transcriber) {
        throw new ProblemError(409, "transcription_unavailable", "This server has no speech engine");
      }
      await rateLimiter.countUse(user.id);
      return database.transaction(async (transaction) => {
        requireAudioDurationMs(await requireOwnedMedia(transaction, user.id, mediaId));
        const [earlierRequest] = await transaction
          .select()
          .from(transcriptions)
          .where(eq(transcriptions.mediaId, mediaId));
        if (earlierRequest) return earlierRequest;

        const expiresAt = addHours(getCurrentTime(), UNDELIVERED_RETENTION_HOURS);
        const transcription = getOnlyRow(
          await transaction
            .insert(transcriptions)
            .values({ ownerId: user.id, mediaId, expiresAt })
            .returning(),
        );
        await enqueueJob(
          transaction,
          transcribeRecordingJob,
          { transcriptionId: transcription.id },
          MAX_JOB_ATTEMPTS,
        );
        return transcription;
      });
    };
  },
);

export const getTranscriptionRoute = defineRoute(
  {
    operationId: "getTranscription",
    summary:
      "Read a transcription's status and segments; a result expires ten minutes after it is first read",
    method: "get",
    path: "/recordings/transcribe/{id}",
    access: "user",
    params: paramsSchema,
    response: transcriptionSchema,
  },
  ({ database, getCurrentTime }) =>
    async ({ user, params: { id } }) => {
      const now = getCurrentTime();
      const [transcription] = await database
        .select()
        .from(transcriptions)
        .where(
          and(
            eq(transcriptions.id, id),
            eq(transcriptions.ownerId, user.id),
            gt(transcriptions.expiresAt, now),
          ),
        );
      if (!transcription) {
        throw new ProblemError(
          404,
          "transcription_not_found",
          `This user has no transcription with id ${id}`,
        );
      }
      if (transcription.status !== "queued") {
        const expiresAt = min([transcription.expiresAt, addMinutes(now, DELIVERED_RETENTION_MINUTES)]);
        await database.update(transcriptions).set({ expiresAt }).where(eq(transcriptions.id, id));
      }
      return transcription;
    },
);

export const deleteTranscriptionRoute = defineRoute(
  {
    operationId: "deleteTranscription",
    summary: "Cancel a transcription, or delete its result",
    method: "delete",
    path: "/recordings/transcribe/{id}",
    access: "user",
    params: paramsSchema,
    status: 204,
  },
  ({ database }) =>
    ({ user, params: { id } }) =>
      deleteTranscriptions(database, and(eq(transcriptions.id, id), eq(transcriptions.ownerId, user.id))),
);
