import { act, screen, waitFor } from "@testing-library/react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { listRequests } from "../support/interactions";
import { renderApp } from "../support/render-app";

const BUSINESS = {
  id: "business-1",
  name: "Maya's Kitchen",
  number: "+14155550129",
  category: "restaurant",
  address: "1 Main Street",
  verified: true,
};

/** Every search returns `BUSINESS`. */
async function renderKeypad(input, options = {}) {
  const app = await renderApp({
    prepare: ({ api }) => api.setHandler("GET /businesses", () => ({ items: [BUSINESS], nextCursor: null })),
    ...options,
  });
  const setInput = (text) => act(async () => app.runtime.keypad.setInput(text));
  await setInput(input);
  return { ...app, setInput };
}

test.each(["6292", "5482", "4155550", "14155550129"])("lists the business for %s", async (input) => {
  await renderKeypad(input);

  expect(await screen.findByText("Maya's Kitchen")).toBeVisible();
});

test("drops a listed business as soon as the input stops matching it", async () => {
  const { setInput } = await renderKeypad("6292");
  await screen.findByText("Maya's Kitchen");

  await setInput("62929");

  expect(screen.queryByText("Maya's Kitchen")).toBeNull();
});

test("lists a business that is saved as a contact only once", async () => {
  const { runtime } = await renderKeypad("6292", {
    contacts: [createSampleContact("Maya's Kitchen", BUSINESS.number)],
  });

  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

  expect(screen.getAllByText("Maya's Kitchen")).toHaveLength(1);
});

test.each(["629", "*123*1#", "2025550143,123", "4155550", "4155550142"])(
  "does not send %s to the directory",
  async (input) => {
    const { api } = await renderKeypad(input, { contacts: [createSampleContact("Maya", "(415) 555-0142")] });

    expect(listRequests(api, "GET /businesses")).toEqual([]);
  },
);
