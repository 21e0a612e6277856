import { and, eq, ne } from "drizzle-orm";

import { users, type User } from "../auth/tables";
import type { Database } from "../database/connection";
import { sessionEndedEvent } from "../events/contracts";
import { publishEvent } from "../events/publish";
import { enqueueMediaRemoval } from "../media/removal";
import { deleteEmptyCases, lockSubject } from "../moderation/cases";
import { spamReports } from "../reputation/tables";
import { endCall } from "../video/call-service";
import { matchParticipant } from "../video/queries";
import { videoCalls } from "../video/tables";
import { deleteReceivedMessages } from "../voice-messages/removal";

/** Deletes the user, and anonymises the spam reports. Foreign keys delete the other rows that the user owned. */
export async function deleteAccount(database: Database, user: User): Promise<void> {
  const callsInProgress = await database
    .select()
    .from(videoCalls)
    .where(and(matchParticipant(user.id), ne(videoCalls.status, "missed")));
  for (const call of callsInProgress) await endCall(database, call.id, user, "hung_up");

  await database.transaction(async (transaction) => {
    // Edits and disputes lock their subject before the user, so the same order cannot deadlock with them.
    await lockSubject(transaction, user.authSubject);
    // The lock makes a concurrent request finish first, or fail, so that it cannot add a note afterwards.
    await transaction.select().from(users).where(eq(users.id, user.id)).for("update");
    await transaction
      .update(spamReports)
      .set({ reporterId: null, note: null })
      .where(eq(spamReports.reporterId, user.id));
    await deleteReceivedMessages(transaction, user);
    await transaction.delete(users).where(eq(users.id, user.id));
    // A dispute or a new listing of the user's own number leaves a case that holds the number.
    await deleteEmptyCases(transaction, user.authSubject);
    await enqueueMediaRemoval(transaction);
    await publishEvent(transaction, `user:${user.id}`, sessionEndedEvent, {});
  });
}
