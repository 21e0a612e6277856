import { expect, test } from "vitest";

import { startTestServer } from "../support/test-server";
import { requestEnd, startActiveCall, startUnansweredCall } from "./support";

const signal = { kind: "offer", sequence: 1, sdp: "v=0\r\n" };

test("relays a signal unchanged to the other participant", async () => {
  const { callerSocket, calleeSocket, callId } = await startActiveCall();

  calleeSocket.sendMessage("video.signal", { callId, signal });

  expect(await callerSocket.takeEvent("video.signal")).toEqual({ callId, signal });
});

test("relays a signal to a participant on another server instance", async () => {
  const { server, caller, calleeSocket, callId } = await startActiveCall();
  const otherServer = await startTestServer({
    environment: { DATABASE_URL: server.dependencies.config.databaseUrl },
  });
  const callerSocket = await otherServer.openSocket(caller.token);

  calleeSocket.sendMessage("video.signal", { callId, signal });

  expect(await callerSocket.takeEvent("video.signal")).toEqual({ callId, signal });
});

test("refuses a signal from a third user", async () => {
  const { server, callId } = await startActiveCall();
  const socket = await server.openSocket((await server.createUser()).token);

  socket.sendMessage("video.signal", { callId, signal });

  expect(await socket.takeEvent("error")).toMatchObject({ code: "call_not_found" });
});

test("refuses a signal before the call is answered", async () => {
  const { callerSocket, callId } = await startUnansweredCall();

  callerSocket.sendMessage("video.signal", { callId, signal });

  expect(await callerSocket.takeEvent("error")).toMatchObject({ code: "call_not_active" });
});

test("refuses a signal after the call has ended", async () => {
  const { caller, callerSocket, callId } = await startActiveCall();
  await requestEnd(caller, callId);

  callerSocket.sendMessage("video.signal", { callId, signal });

  expect(await callerSocket.takeEvent("error")).toMatchObject({ code: "call_not_found" });
});
