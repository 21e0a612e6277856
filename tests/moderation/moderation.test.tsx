import { fireEvent, screen } from "@testing-library/react-native";

import { createProblem } from "@/dev/fakes/api/fake-server";

import { pressButton } from "../support/interactions";
import { createPage, DENTIST, renderDirectory } from "../directory/support";

const EDIT_ITEM = {
  id: "item-id",
  kind: "edit",
  authorCount: 2,
  business: DENTIST,
  before: { name: "Harbor Dental" },
  after: { name: "Bay Dental" },
  wasVerified: true,
  reputation: null,
  createdAt: DENTIST.updatedAt,
};

function renderQueue(items, decideItem = () => items.pop()) {
  const handlers = { "GET /moderation/queue": () => createPage(items), "POST /moderation/{id}": decideItem };
  return renderDirectory({ route: "Moderation", user: { role: "moderator" }, handlers });
}

test("shows an edit's field before and after", async () => {
  await renderQueue([EDIT_ITEM]);

  expect(await screen.findByLabelText("Name: from Harbor Dental to Bay Dental")).toBeVisible();
});

test("sends a decision with its note, and takes the item off the queue", async () => {
  const { listRequests } = await renderQueue([EDIT_ITEM]);

  await pressButton("Reject");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Still the old name");
  await pressButton("Confirm");

  expect(await screen.findByText("All caught up")).toBeVisible();
  expect(listRequests("POST /moderation/item-id")).toMatchObject([
    { body: { decision: "reject", note: "Still the old name" } },
  ]);
});

test("says so when another moderator decided first", async () => {
  await renderQueue([EDIT_ITEM], () => createProblem(409, "already_decided"));

  await pressButton("Approve");
  await pressButton("Confirm");

  expect(await screen.findByText("Someone else has already dealt with this.")).toBeVisible();
});

test("asks before discarding a typed note", async () => {
  await renderQueue([EDIT_ITEM]);
  await pressButton("Reject");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Still the old name");

  await pressButton("Close");

  expect(await screen.findByText("Discard changes?")).toBeVisible();
});

test("does not request the queue for a user who is not a moderator", async () => {
  const { listRequests } = await renderDirectory({ route: "Moderation", user: true });

  expect(await screen.findByText("For moderators only")).toBeVisible();
  expect(listRequests("GET /moderation/queue")).toEqual([]);
});
