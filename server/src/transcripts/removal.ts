import { lte, type SQL } from "drizzle-orm";

import type { Database } from "../database/connection";
import type { Job } from "../jobs/job";
import { releaseMedia } from "../media/removal";
import { transcriptions } from "./tables";

/** Deletes the transcriptions that match `condition`, with any audio that they still hold. */
export async function deleteTranscriptions(database: Database, condition: SQL | undefined): Promise<void> {
  await database.transaction(async (transaction) => {
    const deletedRows = await transaction
      .delete(transcriptions)
      .where(condition)
      .returning({ mediaId: transcriptions.mediaId });
    const mediaIds = deletedRows.flatMap(({ mediaId }) => mediaId ?? []);
    if (mediaIds.length > 0) await releaseMedia(transaction, mediaIds);
  });
}

export const deleteExpiredTranscriptionsJob: Job = {
  name: "delete_expired_transcriptions",
  schedule: "*/5 * * * *",
  run: ({ database, getCurrentTime }) =>
    deleteTranscriptions(database, lte(transcriptions.expiresAt, getCurrentTime())),
};
