import { act, screen, waitFor } from "@testing-library/react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { listRequests } from "../support/interactions";
import { renderApp } from "../support/render-app";

const NUMBER = "+12025550143";

/** The first read of the address book, which has a contact with `NUMBER`, fails. */
function renderWithUnreadableContacts() {
  return renderApp({
    contacts: [createSampleContact("Maya", NUMBER)],
    prepare: ({ contacts }) =>
      void jest.spyOn(contacts, "getContacts").mockRejectedValueOnce(new Error("busy")),
  });
}

test("lets a possible contact ring when everyone outside contacts is blocked", async () => {
  const { runtime, ringFrom } = await renderWithUnreadableContacts();
  await act(() => runtime.screeningSettings.save({ notInContactsAction: "block" }));

  await ringFrom(NUMBER);

  expect(runtime.calls.store.getState().calls).toMatchObject([{ state: "ringing" }]);
});

test("does not look up a possible contact's number", async () => {
  const { api, ringFrom } = await renderWithUnreadableContacts();

  await ringFrom(NUMBER);
  await screen.findByText("Unknown");

  expect(listRequests(api, "GET /reputation/+")).toEqual([]);
});

test("still rejects a number on the block list", async () => {
  const { runtime, telephony, ringFrom } = await renderWithUnreadableContacts();
  await act(() => runtime.lists.addNumbers("blockedNumbers", [NUMBER]));

  await ringFrom(NUMBER);

  await waitFor(() => expect(telephony.store.getState().calls).toEqual([]));
});

test("reads the contacts again when the app resumes", async () => {
  const { runtime, device } = await renderWithUnreadableContacts();

  await act(async () => device.simulateResume());

  await waitFor(() => expect(runtime.addressBook.store.getState().status).toBe("ready"));
});
