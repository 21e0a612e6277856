import { addMilliseconds, differenceInMilliseconds, subMilliseconds } from "date-fns";
import { and, desc, eq, gt, gte, inArray, ne, or, sql } from "drizzle-orm";
import type { z } from "zod";

import { users, type User } from "../auth/tables";
import { selectUserNumber } from "../auth/user-number";
import type { QueryExecutor } from "../database/connection";
import { ProblemError } from "../http/problem";
import type { videoCallSchema } from "./contracts";
import { videoCalls, type VideoCall } from "./tables";

export const RING_TIMEOUT_MS = 45_000;
export const MAX_LISTED_CALL_COUNT = 100;

export function matchParticipant(userId: string) {
  return or(eq(videoCalls.callerId, userId), eq(videoCalls.calleeId, userId));
}

export function matchAnswerable(now: Date) {
  return and(
    inArray(videoCalls.status, ["calling", "ringing"]),
    gt(videoCalls.createdAt, subMilliseconds(now, RING_TIMEOUT_MS)),
  );
}

export async function findUserByNumber(executor: QueryExecutor, number: string): Promise<User | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.authSubject, number));
  return user;
}

/** Throws the same 404 for another user's call as for one that does not exist. */
export async function requireCall(executor: QueryExecutor, callId: string, user: User): Promise<VideoCall> {
  const [call] = await executor
    .select()
    .from(videoCalls)
    .where(and(eq(videoCalls.id, callId), matchParticipant(user.id), ne(videoCalls.status, "missed")));
  if (call) return call;
  throw new ProblemError(404, "call_not_found", `The user has no video call in progress with id ${callId}`);
}

/** Describes `call` to `viewerId`. `otherNumber` is the number of the other participant. */
export function serializeCall(
  call: VideoCall,
  viewerId: string,
  otherNumber: string,
  now: Date,
): z.infer<typeof videoCallSchema> {
  const ringDeadline = addMilliseconds(call.createdAt, RING_TIMEOUT_MS);
  const ringTimeoutMs = Math.max(0, differenceInMilliseconds(ringDeadline, now));
  return {
    id: call.id,
    direction: call.calleeId === viewerId ? "incoming" : "outgoing",
    number: otherNumber,
    // A caller that went offline while calling never reported the timeout.
    status: call.status === "calling" && ringTimeoutMs === 0 ? "missed" : call.status,
    createdAt: call.createdAt.toISOString(),
    ringTimeoutMs,
  };
}

/** Returns the newest calls, oldest first. A phone confirms each missed one, which makes room for older ones. */
export async function listCalls(executor: QueryExecutor, user: User, now: Date) {
  const { callerId, calleeId, status, createdAt } = videoCalls;
  const otherUserId = sql`case when ${callerId} = ${user.id} then ${calleeId} else ${callerId} end`;
  const isListed = or(eq(calleeId, user.id), and(eq(callerId, user.id), ne(status, "missed")));
  const rows = await executor
    .select({ call: videoCalls, otherNumber: selectUserNumber(otherUserId) })
    .from(videoCalls)
    .where(and(isListed, gte(createdAt, user.numberHeldSince)))
    .orderBy(desc(createdAt))
    .limit(MAX_LISTED_CALL_COUNT);
  return rows
    .toReversed()
    .map(({ call, otherNumber }) => serializeCall(call, user.id, otherNumber, now))
    .filter((call) => call.direction === "incoming" || call.status !== "missed");
}
