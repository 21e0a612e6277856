import { addMilliseconds, differenceInMilliseconds, subMilliseconds } from "date-fns";
import { and, eq, gt, gte, inArray, ne, or } from "drizzle-orm";
import type { z } from "zod";

import { users, type User } from "../auth/tables";
import type { QueryExecutor } from "../database/connection";
import { ProblemError } from "../http/problem";
import type { videoCallSchema } from "./contracts";
import { videoCalls, type VideoCall } from "./tables";

export const RING_TIMEOUT_MS = 45_000;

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

export async function listCalls(executor: QueryExecutor, user: User, now: Date) {
  const isOtherParticipant = and(
    or(eq(users.id, videoCalls.callerId), eq(users.id, videoCalls.calleeId)),
    ne(users.id, user.id),
  );
  const rows = await executor
    .select({ call: videoCalls, otherNumber: users.authSubject })
    .from(videoCalls)
    .innerJoin(users, isOtherParticipant)
    .where(and(matchParticipant(user.id), gte(videoCalls.createdAt, user.numberHeldSince)))
    .orderBy(videoCalls.createdAt);
  return rows
    .map(({ call, otherNumber }) => serializeCall(call, user.id, otherNumber, now))
    .filter(({ direction, status }) => direction === "incoming" || status !== "missed");
}
