import { act, waitFor } from "@testing-library/react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { createServerCall, ICE_CONFIGURATION, NUMBER } from "./transport-harness";

/** The app of a signed-in user, whose contact Maya has `NUMBER`, on a server that accepts video calls. */
export async function renderVideoApp({ isRegistered = true, prepare = (_phone) => {}, ...options } = {}) {
  const app = await renderApp({
    user: true,
    contacts: [createSampleContact("Maya Alvarez", NUMBER)],
    prepare(phone) {
      const { api } = phone;
      api.setHandler("GET /video-registrations/{number}", ({ params }) => ({ ...params, isRegistered }));
      api.setHandler("POST /video-calls", () => ({
        call: createServerCall({ direction: "outgoing" }),
        iceConfiguration: ICE_CONFIGURATION,
      }));
      api.setHandler("POST /video-calls/{id}/answer", () => ICE_CONFIGURATION);
      api.setHandler("POST /video-calls/{id}/end", () => undefined);
      prepare(phone);
    },
    ...options,
  });
  const receiveEvent = (type, data) => act(async () => app.api.sendEvent({ type, data }));
  return {
    ...app,
    receiveEvent,
    receiveInvite: () => receiveEvent("video.invite", createServerCall()),
    receiveSignal: (signal) => receiveEvent("video.signal", { callId: "server-call", signal }),
  };
}

/** Answers Maya's call, and connects its media. */
export async function renderConnectedCall(options = {}) {
  const app = await renderVideoApp(options);
  await app.receiveInvite();
  await pressControl("button", "Answer");
  await waitFor(() => expect(app.webRtc.connections[0]?.localDescription).toBeTruthy());
  const [connection] = app.webRtc.connections;
  await app.receiveSignal({ kind: "answer", sequence: 1, sdp: "answer" });
  await act(async () => connection.simulateConnectionState("connected"));
  return { ...app, connection };
}
