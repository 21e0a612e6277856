import { and, eq, sql } from "drizzle-orm";

import type { User } from "../auth/tables";
import type { Database, QueryExecutor } from "../database/connection";
import { publishEvent } from "../events/publish";
import { ProblemError } from "../http/problem";
import { answeredEvent, endedEvent, inviteEvent, type EndReason } from "./contracts";
import { matchAnswerable, matchParticipant, serializeCall } from "./queries";
import { videoCalls, type VideoCall } from "./tables";

type CallSelector = { id: string } | { callerId: string };

/** The reasons with which a phone ends a call that it has not answered. */
const REFUSAL_REASONS: EndReason[] = ["declined", "busy", "no_answer"];

/** Marks the selected unanswered call to `callee` as active. Of two concurrent attempts, one gets the call. */
async function activateCall(executor: QueryExecutor, selector: CallSelector, callee: User, now: Date) {
  const isSelected =
    "id" in selector ? eq(videoCalls.id, selector.id) : eq(videoCalls.callerId, selector.callerId);
  const [call] = await executor
    .update(videoCalls)
    .set({ status: "active" })
    .where(and(isSelected, eq(videoCalls.calleeId, callee.id), matchAnswerable(now)))
    .returning();
  if (!call) return undefined;

  for (const userId of [call.callerId, call.calleeId]) {
    await publishEvent(executor, `user:${userId}`, answeredEvent, { callId: call.id });
  }
  return call;
}

/** Invites `callee`. When `callee` is calling `caller` at the same time, answers that call instead. */
export function startCall(
  database: Database,
  { id, caller, callee }: { id: string; caller: User; callee: User },
  now: Date,
): Promise<VideoCall> {
  return database.transaction(async (transaction) => {
    const pairKey = [caller.id, callee.id].sort().join();
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pairKey}, 0))`);

    const oppositeCall = await activateCall(transaction, { callerId: callee.id }, caller, now);
    if (oppositeCall) return oppositeCall;

    const [call] = await transaction
      .insert(videoCalls)
      .values({ id, callerId: caller.id, calleeId: callee.id, status: "calling", createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!call) throw new ProblemError(409, "call_exists", `A video call with id ${id} already exists`);

    const invite = serializeCall(call, callee.id, caller.authSubject, now);
    await publishEvent(transaction, `user:${callee.id}`, inviteEvent, invite);
    return call;
  });
}

export async function answerCall(database: Database, id: string, callee: User, now: Date): Promise<void> {
  const call = await database.transaction((transaction) => activateCall(transaction, { id }, callee, now));
  if (!call) throw new ProblemError(409, "call_not_ringing", `No video call with id ${id} is ringing`);
}

/** Ends the call for both participants. Does nothing when `user` has no such call, so a retry is safe. */
export function endCall(database: Database, id: string, user: User, reason: EndReason): Promise<void> {
  return database.transaction(async (transaction) => {
    const isCall = eq(videoCalls.id, id);
    const [call] = await transaction
      .select()
      .from(videoCalls)
      .where(and(isCall, matchParticipant(user.id)))
      .for("update");
    if (!call) return;
    // Another phone of the callee has taken the call.
    if (call.status === "active" && user.id === call.calleeId && REFUSAL_REASONS.includes(reason)) return;

    const isUndelivered = user.id === call.callerId && ["calling", "missed"].includes(call.status);
    if (isUndelivered) await transaction.update(videoCalls).set({ status: "missed" }).where(isCall);
    else await transaction.delete(videoCalls).where(isCall);

    for (const userId of [call.callerId, call.calleeId]) {
      await publishEvent(transaction, `user:${userId}`, endedEvent, { callId: id, reason });
    }
  });
}
