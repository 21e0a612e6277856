import { subHours } from "date-fns";
import { and, eq, inArray, isNotNull, isNull, lte } from "drizzle-orm";

import type { QueryExecutor } from "../database/connection";
import type { Dependencies } from "../dependencies";
import { enqueueJob, type Job } from "../jobs/job";
import { UNREFERENCED_UPLOAD_HOURS } from "./limits";
import { isUnreferenced } from "./references";
import { media } from "./tables";

const MAX_REMOVAL_ATTEMPTS = 5;

/** Deletes every unreferenced file that has no owner: released files, and those of deleted accounts. */
async function deleteReleasedMedia({ database, mediaStore }: Dependencies): Promise<void> {
  const releasedFiles = await database
    .select({ id: media.id })
    .from(media)
    .where(and(isNull(media.ownerId), isUnreferenced));
  for (const { id } of releasedFiles) {
    await mediaStore.deleteFile(id);
    await database.delete(media).where(eq(media.id, id));
  }
}

export const deleteReleasedMediaJob: Job = { name: "delete_released_media", run: deleteReleasedMedia };

/** Call it in the transaction that deletes a user; the user's files are deleted after the commit. */
export async function enqueueMediaRemoval(executor: QueryExecutor): Promise<void> {
  await enqueueJob(executor, deleteReleasedMediaJob, {}, MAX_REMOVAL_ATTEMPTS);
}

/** Call it after deleting rows that named `mediaIds`. Each file that no other row names is deleted. */
export async function releaseMedia(executor: QueryExecutor, mediaIds: string[]): Promise<void> {
  await executor
    .update(media)
    .set({ ownerId: null })
    .where(and(inArray(media.id, mediaIds), isUnreferenced));
  await enqueueMediaRemoval(executor);
}

export const removeUnreferencedMediaJob: Job = {
  name: "remove_unreferenced_media",
  schedule: "17 * * * *",
  async run(dependencies) {
    const cutoffTime = subHours(dependencies.getCurrentTime(), UNREFERENCED_UPLOAD_HOURS);
    await dependencies.database
      .update(media)
      .set({ ownerId: null })
      .where(and(isNotNull(media.ownerId), lte(media.createdAt, cutoffTime), isUnreferenced));
    await deleteReleasedMedia(dependencies);
  },
};
