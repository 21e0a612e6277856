import { screen } from "@testing-library/react-native";

import { describeAuditRecord } from "@/lib/moderation/audit-log";

import { createPage, DENTIST, renderDirectory } from "../directory/support";
import { pressButton } from "../support/interactions";

const APPROVED_EDIT = {
  id: "record-id",
  moderatorId: "other-moderator-id",
  kind: "edit",
  decision: "approve",
  subject: DENTIST.id,
  note: "Checked by phone",
  before: DENTIST,
  after: { ...DENTIST, name: "Bay Dental" },
  createdAt: DENTIST.updatedAt,
};

test("opens from the queue, and shows a decision with its note and moderator", async () => {
  const handlers = {
    "GET /moderation/queue": () => createPage([]),
    "GET /moderation/decisions": () => createPage([APPROVED_EDIT]),
  };
  await renderDirectory({ route: "Moderation", user: { role: "moderator" }, handlers });

  await pressButton("Past decisions");

  expect(await screen.findByLabelText("Name: from Harbor Dental to Bay Dental")).toBeVisible();
  expect(screen.getByText("“Checked by phone”")).toBeVisible();
  expect(screen.getByText("by another moderator")).toBeVisible();
});

test("does not request the log for a user who is not a moderator", async () => {
  const { listRequests } = await renderDirectory({ route: "AuditLog", user: true });

  expect(await screen.findByText("For moderators only")).toBeVisible();
  expect(listRequests("GET /moderation/decisions")).toEqual([]);
});

test.each([
  {
    name: "an approved edit by its changed fields only",
    fields: {},
    expected: { outcome: "Approved", changes: [{ label: "Name", after: "Bay Dental" }] },
  },
  {
    name: "a rejected new listing by its number",
    fields: { decision: "reject", subject: DENTIST.number, before: null, after: null },
    expected: { title: "New listing for (415) 555-0126", outcome: "Rejected" },
  },
  {
    name: "a removed listing by its last name",
    fields: { kind: "review", decision: "reject", after: null },
    expected: { title: "Harbor Dental", outcome: "Removed" },
  },
  {
    name: "a cleared label by its score",
    fields: { kind: "dispute", subject: DENTIST.number, before: { score: 70 }, after: { score: 0 } },
    expected: { outcome: "Label cleared", scoreChange: "The spam score went from 70 to 0." },
  },
])("describes $name", ({ fields, expected }) => {
  expect(describeAuditRecord({ ...APPROVED_EDIT, ...fields }, "US")).toMatchObject(expected);
});
