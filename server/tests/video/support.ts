import { randomUUID } from "node:crypto";

import { startTestServer } from "../support/test-server";

export function requestCall(caller, callee, id = randomUUID()) {
  return caller.client.post("/video-calls").send({ id, number: callee.authSubject });
}

export function requestEnd(user, callId, reason = "hung_up") {
  return user.client.post(`/video-calls/${callId}/end`).send({ reason });
}

export async function listCalls(user) {
  return (await user.client.get("/video-calls").expect(200)).body.items;
}

export async function startWithTwoUsers(options = {}) {
  const server = await startTestServer(options);
  const caller = await server.createUser();
  const callee = await server.createUser();
  const callerSocket = await server.openSocket(caller.token);
  const calleeSocket = await server.openSocket(callee.token);
  return { server, caller, callee, callerSocket, calleeSocket };
}

export async function startUnansweredCall(options = {}) {
  const context = await startWithTwoUsers(options);
  const { body } = await requestCall(context.caller, context.callee).expect(201);
  return { ...context, callId: body.call.id };
}

export async function startActiveCall(options = {}) {
  const context = await startUnansweredCall(options);
  await context.callee.client.post(`/video-calls/${context.callId}/answer`).expect(200);
  return context;
}
