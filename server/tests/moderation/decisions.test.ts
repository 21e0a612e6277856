import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { importListings } from "../../dev/directory/import-listings";
import { DEFAULT_LISTING } from "../directory/support";
import { NEW_LISTING, startModerationServer } from "./support";

test.each([
  ["get", "/moderation/queue"],
  ["get", "/moderation/decisions"],
  ["post", `/moderation/${randomUUID()}`],
  ["put", `/businesses/${randomUUID()}/verification`],
])("%s %s refuses a user with 403 and a guest with 401", async (method, path) => {
  const { createUser, guest } = await startModerationServer();
  const { client } = await createUser();

  expect([(await client[method](path)).status, (await guest[method](path)).status]).toEqual([403, 401]);
});

test("applies an edit that one moderator approves, and keeps verified", async () => {
  const { proposeEdit, decideFirstItem, readBusiness } = await startModerationServer();
  await proposeEdit({ name: "Bay Dental" });

  await decideFirstItem("approve");

  expect(await readBusiness()).toMatchObject({ name: "Bay Dental", verified: true });
});

test("tells the author of a rejected edit, and leaves the listing unchanged", async () => {
  const { proposeEdit, decideFirstItem, readBusiness, business, createUser } = await startModerationServer();
  const author = await createUser();
  await proposeEdit({ name: "Bay Dental" }, { author });

  await decideFirstItem("reject");

  expect((await author.client.get("/directory-edits")).body.items).toMatchObject([{ status: "rejected" }]);
  expect(await readBusiness()).toEqual(business);
});

test("applies concurrent approvals once", async () => {
  const { proposeEdit, readQueue, moderator, searchNames } = await startModerationServer();
  await proposeEdit(NEW_LISTING, { businessId: null });
  const [{ id }] = await readQueue();

  const responses = await Promise.all(
    [1, 2, 3].map(() => moderator.client.post(`/moderation/${id}`).send({ decision: "approve" })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(await searchNames({ q: "slack" })).toEqual(["Slack Tide"]);
});

test("restores the original verified listing when a review of two changes is rejected", async () => {
  const { proposeThreeTimes, decideFirstItem, readBusiness, business } = await startModerationServer();
  await proposeThreeTimes({ number: "+14155550198" });
  await proposeThreeTimes({ number: "+14155550199", name: "Bay Dental" });

  await decideFirstItem("reject");

  expect(await readBusiness()).toEqual({ ...business, updatedAt: expect.any(String) });
});

test("lets an import update a field again after the users' change of it is rejected", async () => {
  const { proposeThreeTimes, decideFirstItem, readBusiness, dependencies } = await startModerationServer();
  await proposeThreeTimes({ name: "Bay Dental" });
  await decideFirstItem("reject");

  await importListings(dependencies, [{ ...DEFAULT_LISTING, name: "Harbor Dental Care", verified: true }]);

  expect(await readBusiness()).toMatchObject({ name: "Harbor Dental Care", verified: true });
});

test("removes a listing that users added, with its pending edits, when its review is rejected", async () => {
  const { proposeThreeTimes, proposeEdit, decideFirstItem, searchBusinesses, readQueue } =
    await startModerationServer();
  await proposeThreeTimes(NEW_LISTING, { businessId: null });
  const [{ id: businessId }] = await searchBusinesses({ q: "slack" });
  await proposeEdit({ address: "2 Pine Street" }, { businessId });

  await decideFirstItem("reject");

  expect(await searchBusinesses({ q: "slack" })).toEqual([]);
  expect(await readQueue()).toEqual([]);
});

test("records who decided what, with the listing before and after", async () => {
  const { proposeEdit, decideFirstItem, moderator, business, advanceTime } = await startModerationServer();
  await proposeEdit({ name: "Bay Dental" });
  await decideFirstItem("approve", "Confirmed by phone");
  advanceTime({ minutes: 1 });
  await moderator.client.put(`/businesses/${business.id}/verification`).send({ verified: false });

  const { body } = await moderator.client.get("/moderation/decisions");

  expect(body.items).toMatchObject([
    {
      kind: "verification",
      moderatorId: moderator.id,
      before: { verified: true },
      after: { verified: false },
    },
    {
      kind: "edit",
      note: "Confirmed by phone",
      before: { name: "Harbor Dental" },
      after: { name: "Bay Dental" },
    },
  ]);
});

test("pages through the queue, oldest first", async () => {
  const { proposeEdit, moderator } = await startModerationServer();
  const addresses = Array.from({ length: 27 }, (_, index) => `${index} Pine Street`);
  for (const address of addresses) await proposeEdit({ address });

  const { body: firstPage } = await moderator.client.get("/moderation/queue");
  const { body: secondPage } = await moderator.client
    .get("/moderation/queue")
    .query({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map((item) => item.after.address)).toEqual(addresses);
});

test("refuses to approve a new listing that another approval has already added", async () => {
  const { proposeEdit, decideFirstItem, readQueue, moderator } = await startModerationServer();
  await proposeEdit(NEW_LISTING, { businessId: null });
  await proposeEdit({ ...NEW_LISTING, category: "bakery" }, { businessId: null });
  await decideFirstItem("approve");
  const [{ id }] = await readQueue();

  const { body } = await moderator.client.post(`/moderation/${id}`).send({ decision: "approve" });

  expect(body).toMatchObject({ status: 409, code: "business_exists" });
});
