import { waitFor } from "@testing-library/react-native";

import { startTestPhone } from "../support/test-phone";

const OLD_MESSAGE = { id: "old", senderNumber: "+14155550142", heardAt: null };
const NEW_MESSAGE = { id: "new", senderNumber: "+14155550143", heardAt: null };

test("alerts once to a message whose push was missed, and not to earlier ones", async () => {
  const { api, runtime, simulatePush } = await startTestPhone({ user: true });
  const alerts = [];
  runtime.recordings.voiceMessages.onAlert((senderTitle) => alerts.push(senderTitle));
  const pages = [[OLD_MESSAGE], [NEW_MESSAGE, OLD_MESSAGE]];
  api.setHandler("GET /voice-messages", () => ({ items: pages.shift(), nextCursor: null }));
  const authenticatedEvent = {
    type: "authenticated",
    data: { userId: runtime.session.store.getState().user.id },
  };
  simulatePush(authenticatedEvent);
  await waitFor(() => expect(pages).toHaveLength(1));

  simulatePush(authenticatedEvent);
  await waitFor(() => expect(alerts).not.toEqual([]));
  simulatePush({ type: "voice-message.received", data: NEW_MESSAGE });

  expect(alerts).toEqual(["(415) 555-0143"]);
});
