import { randomUUID } from "node:crypto";

import { subMinutes } from "date-fns";
import { expect, test } from "vitest";

import { users } from "../../src/auth/tables";
import { deleteStaleCallsJob, RETENTION_DAYS } from "../../src/video/jobs";
import { MAX_LISTED_CALL_COUNT, RING_TIMEOUT_MS } from "../../src/video/queries";
import { CALL_START_LIMIT } from "../../src/video/routes";
import { videoCalls } from "../../src/video/tables";
import {
  listCalls,
  requestCall,
  requestEnd,
  startActiveCall,
  startUnansweredCall,
  startWithTwoUsers,
} from "./support";

const ringTimeout = { seconds: RING_TIMEOUT_MS / 1000 };

test("sends the callee an invite with the caller's number", async () => {
  const { caller, calleeSocket, callId } = await startUnansweredCall();

  expect(await calleeSocket.takeEvent("video.invite")).toMatchObject({
    id: callId,
    direction: "incoming",
    number: caller.authSubject,
    ringTimeoutMs: RING_TIMEOUT_MS,
  });
});

test.each([
  { number: "+14155550199", expected: { status: 404, code: "not_registered" } },
  { number: "911", expected: { status: 400, code: "invalid_number" } },
])("refuses a call to $number with $expected.code", async ({ number, expected }) => {
  const { caller } = await startWithTwoUsers();

  expect((await requestCall(caller, { authSubject: number })).body).toMatchObject(expected);
});

test("refuses a call to the caller's own number", async () => {
  const { caller } = await startWithTwoUsers();

  expect((await requestCall(caller, caller)).body).toMatchObject({ status: 400, code: "own_number" });
});

test("refuses the ID of an existing call", async () => {
  const { caller, callee, callId } = await startUnansweredCall();

  expect((await requestCall(caller, callee, callId)).body).toMatchObject({
    status: 409,
    code: "call_exists",
  });
});

test("limits the calls that one user starts", async () => {
  const { caller, callee } = await startWithTwoUsers();
  for (let index = 0; index < CALL_START_LIMIT.maxCount; index += 1) await requestCall(caller, callee);

  expect((await requestCall(caller, callee)).status).toBe(429);
});

test("tells the caller when the callee's phone rings", async () => {
  const { callerSocket, calleeSocket, callId } = await startUnansweredCall();

  calleeSocket.sendMessage("video.ringing", { callId });

  expect(await callerSocket.takeEvent("video.ringing")).toEqual({ callId });
});

test("tells both participants that the call was answered", async () => {
  const { callerSocket, calleeSocket, callId } = await startActiveCall();

  expect(await callerSocket.takeEvent("video.answered")).toEqual({ callId });
  expect(await calleeSocket.takeEvent("video.answered")).toEqual({ callId });
});

test("lets only one of the callee's phones answer", async () => {
  const { callee, callId } = await startUnansweredCall();
  const requestAnswer = () => callee.client.post(`/video-calls/${callId}/answer`);

  const responses = await Promise.all([requestAnswer(), requestAnswer()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("does not let the caller answer their own call", async () => {
  const { caller, callId } = await startUnansweredCall();

  expect((await caller.client.post(`/video-calls/${callId}/answer`)).status).toBe(409);
});

test("refuses an answer after the ring timeout", async () => {
  const { server, callee, callId } = await startUnansweredCall();

  server.advanceTime(ringTimeout);

  expect((await callee.client.post(`/video-calls/${callId}/answer`)).body.code).toBe("call_not_ringing");
});

test("joins two users who call each other at once in one active call", async () => {
  const { caller, callee } = await startWithTwoUsers();

  const [first, second] = await Promise.all([requestCall(caller, callee), requestCall(callee, caller)]);

  expect(first.body.call.id).toBe(second.body.call.id);
  expect(await listCalls(caller)).toMatchObject([{ status: "active" }]);
});

test.each(["declined", "busy"])("tells the caller that the call ended as %s", async (reason) => {
  const { callee, callerSocket, callId } = await startUnansweredCall();

  await requestEnd(callee, callId, reason).expect(204);

  expect(await callerSocket.takeEvent("video.ended")).toEqual({ callId, reason });
});

test.each(["declined", "busy", "no_answer"])(
  "keeps an answered call when another phone of the callee reports %s",
  async (reason) => {
    const { caller, callee, callId } = await startActiveCall();

    await requestEnd(callee, callId, reason).expect(204);

    expect(await listCalls(caller)).toMatchObject([{ id: callId, status: "active" }]);
  },
);

test("keeps no record of a finished call", async () => {
  const { server, caller, callId } = await startActiveCall();

  await requestEnd(caller, callId).expect(204);

  expect(await server.database.select().from(videoCalls)).toEqual([]);
});

test("does not let a third user end a call", async () => {
  const { server, caller, callId } = await startActiveCall();

  await requestEnd(await server.createUser(), callId);

  expect(await listCalls(caller)).toMatchObject([{ id: callId, status: "active" }]);
});

test("keeps a call that never rang as missed, for the callee only", async () => {
  const { caller, callee, callId } = await startUnansweredCall();

  await requestEnd(caller, callId, "no_answer");

  expect(await listCalls(callee)).toMatchObject([{ status: "missed", number: caller.authSubject }]);
  expect(await listCalls(caller)).toEqual([]);
});

test("lists an undelivered call as missed after the ring timeout", async () => {
  const { server, callee } = await startUnansweredCall();

  server.advanceTime(ringTimeout);

  expect(await listCalls(callee)).toMatchObject([{ status: "missed" }]);
});

test("lists only the newest calls of a long backlog", async () => {
  const { server, caller, callee, callId } = await startUnansweredCall();
  const missedCall = {
    callerId: caller.id,
    calleeId: callee.id,
    status: "missed",
    createdAt: subMinutes(callee.createdAt, 1),
  };
  await server.database
    .insert(videoCalls)
    .values(Array.from({ length: MAX_LISTED_CALL_COUNT }, () => ({ ...missedCall, id: randomUUID() })));
  await server.database.update(users).set({ numberHeldSince: missedCall.createdAt });

  const calls = await listCalls(callee);

  expect([calls.length, calls.at(-1).id]).toEqual([MAX_LISTED_CALL_COUNT, callId]);
});

test("deletes a missed call once the callee confirms it", async () => {
  const { caller, callee, callId } = await startUnansweredCall();
  await requestEnd(caller, callId, "no_answer");

  await requestEnd(callee, callId, "no_answer");

  expect(await listCalls(callee)).toEqual([]);
});

test("deletes calls that are older than the retention period", async () => {
  const { server } = await startUnansweredCall();
  server.advanceTime({ days: RETENTION_DAYS, minutes: 1 });

  await deleteStaleCallsJob.run(server.dependencies);

  expect(await server.database.select().from(videoCalls)).toEqual([]);
});
