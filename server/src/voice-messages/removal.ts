import { and, eq, exists, gt, type SQL } from "drizzle-orm";

import { users, type User } from "../auth/tables";
import type { QueryExecutor } from "../database/connection";
import type { Job } from "../jobs/job";
import { releaseMedia } from "../media/removal";
import { voiceMessages } from "./tables";

/** Deletes the messages that match `condition`, with their clips. */
export async function deleteVoiceMessages(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<void> {
  await executor.transaction(async (transaction) => {
    const deletedRows = await transaction.delete(voiceMessages).where(condition).returning();
    if (deletedRows.length > 0)
      await releaseMedia(
        transaction,
        deletedRows.map(({ mediaId }) => mediaId),
      );
  });
}

/** Call it before deleting `user`. A received clip belongs to its sender, so it would outlast the account. */
export function deleteReceivedMessages(executor: QueryExecutor, user: User): Promise<void> {
  return deleteVoiceMessages(executor, eq(voiceMessages.recipientNumber, user.authSubject));
}

/** Nobody can open or delete the messages to an earlier holder of a number. */
export const deleteEarlierHolderMessagesJob: Job = {
  name: "delete_earlier_holder_messages",
  schedule: "40 3 * * *",
  run({ database }) {
    const laterHolders = database
      .select()
      .from(users)
      .where(
        and(
          eq(users.authSubject, voiceMessages.recipientNumber),
          gt(users.numberHeldSince, voiceMessages.createdAt),
        ),
      );
    return deleteVoiceMessages(database, exists(laterHolders));
  },
};
