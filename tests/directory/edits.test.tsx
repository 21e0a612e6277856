import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createProblem } from "@/dev/fakes/api/fake-server";

import { pressButton } from "../support/interactions";
import { createPage, DENTIST, renderDirectory } from "./support";

const EDIT = {
  id: "edit-id",
  businessId: DENTIST.id,
  business: DENTIST,
  proposed: { number: "+14155550199" },
  previous: { number: DENTIST.number },
  status: "pending",
  authorCount: 2,
  requiredAuthorCount: 3,
  createdAt: DENTIST.updatedAt,
};

async function renderForm({ params = { businessId: DENTIST.id }, answer = EDIT, user = true } = {}) {
  const phone = await renderDirectory({
    route: "BusinessEdit",
    params,
    user,
    handlers: { "POST /directory-edits": () => answer },
  });
  await screen.findByLabelText("Name");
  return {
    ...phone,
    listSentBodies: () => phone.listRequests("POST /directory-edits").map((request) => request.body),
  };
}

const typeInto = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test("sends only the changed field, and closes the form", async () => {
  const { listSentBodies } = await renderForm();

  typeInto("Phone number", "415.555.0199");
  await pressButton("Send suggestion");

  expect(await screen.findByText("Thanks! Your suggestion was sent.")).toBeVisible();
  expect(listSentBodies()).toEqual([{ businessId: DENTIST.id, proposed: { number: "+14155550199" } }]);
  await waitFor(() => expect(screen.queryByLabelText("Phone number")).toBeNull());
});

test.each(["555-0199", "+44 20 7946 0000"])("refuses the number %s beside its field", async (number) => {
  const { listSentBodies } = await renderForm();

  typeInto("Phone number", number);
  await pressButton("Send suggestion");

  expect(await screen.findByText("Enter a full national number, with its area code.")).toBeVisible();
  expect(listSentBodies()).toEqual([]);
});

test("sends a new listing with its category and pin", async () => {
  const { listSentBodies } = await renderForm({ params: { number: "+14155550170" } });

  typeInto("Name", " Slack Tide ");
  await pressButton("Category: Choose a category");
  fireEvent.press(screen.getByRole("radio", { name: "Café" }));
  await pressButton("Location: Place the pin");
  await waitFor(() => expect(screen.getByRole("button", { name: "Use this spot" })).toBeEnabled());
  await pressButton("Use this spot");
  await pressButton("Send suggestion");

  await waitFor(() =>
    expect(listSentBodies()).toEqual([
      {
        proposed: {
          name: "Slack Tide",
          number: "+14155550170",
          category: "cafe",
          address: "",
          lat: 37.7936,
          lon: -122.3965,
        },
      },
    ]),
  );
});

test("says beside the Send button that a field is invalid", async () => {
  await renderForm({ params: { name: "Slack Tide", number: "+14155550170" } });

  await pressButton("Send suggestion");

  expect(await screen.findByText("Some details need your attention.")).toBeVisible();
});

test("keeps the typed text when the server refuses", async () => {
  await renderForm({ answer: createProblem(429, "rate_limited") });

  typeInto("Name", "Bay Dental");
  await pressButton("Send suggestion");

  expect(await screen.findByText(/Try again tomorrow/)).toBeVisible();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Bay Dental");
});

test("asks before discarding typed text", async () => {
  await renderForm();

  typeInto("Name", "Bay Dental");
  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeVisible();
});

test("asks a guest to sign in instead of sending", async () => {
  await renderForm({ user: null });

  expect(screen.getByRole("button", { name: "Sign in to send" })).toBeVisible();
});

test("lists an own edit with its change and progress", async () => {
  await renderDirectory({
    route: "MyEdits",
    user: true,
    handlers: { "GET /directory-edits": () => createPage([EDIT]) },
  });

  expect(await screen.findByLabelText("Phone: from (415) 555-0126 to (415) 555-0199")).toBeVisible();
  expect(screen.getByText("2 of 3 people")).toBeVisible();
});

test("withdraws an edit after a confirmation", async () => {
  const edits = [EDIT];
  const handlers = {
    "GET /directory-edits": () => createPage(edits),
    "DELETE /directory-edits/{id}": () => void edits.pop(),
  };
  await renderDirectory({ route: "MyEdits", user: true, handlers });

  await pressButton("Withdraw");
  fireEvent.press(screen.getAllByRole("button", { name: "Withdraw" }).at(-1));

  expect(await screen.findByText("No suggestions yet")).toBeVisible();
});
