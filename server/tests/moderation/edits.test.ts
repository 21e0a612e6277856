import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { signInUser } from "../../src/auth/sign-in";
import { users } from "../../src/auth/tables";
import { signToken } from "../../src/auth/tokens";
import { deleteEmptyCasesJob } from "../../src/moderation/jobs";
import { moderationCases } from "../../src/moderation/tables";
import { NEW_LISTING, startModerationServer } from "./support";

test("applies a change when the third user proposes it, however each spells it", async () => {
  const { proposeEdit, readBusiness } = await startModerationServer();

  const responses = [
    await proposeEdit({ address: "2 Pine Street", number: "(415) 555-0199" }),
    await proposeEdit({ address: " 2  PINE street.", number: "+14155550199" }),
    await proposeEdit({ address: "2 pine street", number: "415.555.0199", name: "Harbor Dental" }),
  ];

  expect(responses.map(({ body }) => body.status)).toEqual(["pending", "pending", "approved"]);
  expect(await readBusiness()).toMatchObject({ address: "2 Pine Street", number: "+14155550199" });
});

test("counts one user's repeated edit once", async () => {
  const { proposeThreeTimes, createUser, readQueue } = await startModerationServer();

  await proposeThreeTimes({ address: "2 Pine Street" }, { author: await createUser() });

  expect(await readQueue()).toMatchObject([{ kind: "edit", authorCount: 1 }]);
});

test("does not add up different changes", async () => {
  const { proposeEdit, readBusiness, business } = await startModerationServer();

  for (const address of ["2 Pine Street", "2 Pine Street", "3 Pine Street"]) await proposeEdit({ address });

  expect(await readBusiness()).toEqual(business);
});

test("replaces a user's earlier edit of the same field", async () => {
  const { proposeEdit, createUser, readQueue } = await startModerationServer();
  const author = await createUser();
  await proposeEdit({ address: "2 Pine Street" }, { author });

  await proposeEdit({ address: "3 Pine Street" }, { author });

  expect(await readQueue()).toMatchObject([{ after: { address: "3 Pine Street" } }]);
});

test("publishes business.updated to subscribers of the business and of both numbers", async () => {
  const { proposeThreeTimes, openSocket, business } = await startModerationServer();
  const subscriptions = [
    { businessIds: [business.id] },
    { numbers: [business.number] },
    { numbers: ["+14155550199"] },
  ];
  const sockets = await Promise.all(subscriptions.map(() => openSocket()));
  await Promise.all(sockets.map((socket, index) => socket.subscribeTo(subscriptions[index])));

  await proposeThreeTimes({ number: "+14155550199" });

  for (const socket of sockets) {
    expect(await socket.takeEvent("business.updated")).toMatchObject({
      id: business.id,
      number: "+14155550199",
    });
  }
});

test("finds a renamed business by the T9 spelling of its new name", async () => {
  const { proposeThreeTimes, searchNames } = await startModerationServer();

  await proposeThreeTimes({ name: "Maya's Dental" });

  expect(await searchNames({ q: "6292", mode: "t9" })).toEqual(["Maya's Dental"]);
});

test("finds a renamed business by a typo of its new name", async () => {
  const { proposeThreeTimes, searchNames } = await startModerationServer();

  await proposeThreeTimes({ name: "Seaglass Smiles" });

  expect(await searchNames({ q: "seagalss" })).toEqual(["Seaglass Smiles"]);
});

test("keeps verified and needs no review when users change the address", async () => {
  const { proposeThreeTimes, readBusiness, readQueue } = await startModerationServer();

  await proposeThreeTimes({ address: "2 Pine Street" });

  expect((await readBusiness()).verified).toBe(true);
  expect(await readQueue()).toEqual([]);
});

test("clears verified and queues a review when users change the number", async () => {
  const { proposeThreeTimes, readBusiness, readQueue, business } = await startModerationServer();

  await proposeThreeTimes({ number: "+14155550199" });

  expect((await readBusiness()).verified).toBe(false);
  expect(await readQueue()).toMatchObject([
    {
      kind: "review",
      before: { number: business.number },
      after: { number: "+14155550199" },
      wasVerified: true,
    },
  ]);
});

test("adds a listing that three users pin within 50 m", async () => {
  const { proposeEdit, guest } = await startModerationServer();

  for (const lat of [37.7, 37.7002, 37.6998])
    await proposeEdit({ ...NEW_LISTING, lat }, { businessId: null });

  expect((await guest.get("/reputation/4155550170")).body.business).toMatchObject({
    name: "Slack Tide",
    verified: false,
  });
});

test("adds a listing once when six users propose it concurrently", async () => {
  const { proposeEdit, searchNames } = await startModerationServer();

  const responses = await Promise.all(
    Array.from({ length: 6 }, () => proposeEdit(NEW_LISTING, { businessId: null })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 409, 409, 409]);
  expect(await searchNames({ q: "slack" })).toEqual(["Slack Tide"]);
});

test.each([
  { proposed: { number: "555-0199" }, expected: "invalid_number" },
  { proposed: { number: "+44 20 7946 0000" }, expected: "invalid_number" },
  { proposed: { name: "x".repeat(81) }, expected: "invalid_request" },
  { proposed: { name: " \u202e " }, expected: "invalid_request" },
  { proposed: { verified: true }, expected: "invalid_request" },
  { proposed: { lat: 37 }, expected: "invalid_request" },
  { proposed: { name: "Harbor Dental" }, expected: "no_change" },
  { proposed: { name: "Only a name" }, businessId: null, expected: "invalid_request" },
  { proposed: { name: "Unknown" }, businessId: randomUUID(), expected: "business_not_found" },
])("refuses $proposed with $expected", async ({ proposed, businessId, expected }) => {
  const { proposeEdit } = await startModerationServer();

  expect((await proposeEdit(proposed, { businessId })).body.code).toBe(expected);
});

test("lists only the user's own edits, with their progress", async () => {
  const { proposeEdit, createUser } = await startModerationServer();
  const author = await createUser();
  await proposeEdit({ address: "2 Pine Street" }, { author });
  await proposeEdit({ address: "2 Pine Street" });

  const { body } = await author.client.get("/directory-edits");

  expect(body.items).toMatchObject([
    {
      business: { name: "Harbor Dental" },
      previous: { address: "1 Main Street" },
      status: "pending",
      authorCount: 2,
    },
  ]);
});

test("lets only its author withdraw an edit", async () => {
  const { proposeEdit, createUser, readQueue } = await startModerationServer();
  const [author, otherUser] = [await createUser(), await createUser()];
  const { body: edit } = await proposeEdit({ address: "2 Pine Street" }, { author });

  await otherUser.client.delete(`/directory-edits/${edit.id}`).expect(404);
  await author.client.delete(`/directory-edits/${edit.id}`).expect(204);

  expect(await readQueue()).toEqual([]);
});

test("deletes the case of a withdrawn edit, and keeps the others", async () => {
  const { proposeEdit, createUser, dependencies, database } = await startModerationServer();
  const author = await createUser();
  const { body: edit } = await proposeEdit({ address: "2 Pine Street" }, { author });
  await proposeEdit({ address: "3 Pine Street" });
  await author.client.delete(`/directory-edits/${edit.id}`).expect(204);

  await deleteEmptyCasesJob.run(dependencies);

  expect(await database.$count(moderationCases)).toBe(1);
});

test("drops a deleted account's edit from the queue", async () => {
  const { proposeEdit, createUser, readQueue, database } = await startModerationServer();
  const author = await createUser();
  await proposeEdit({ address: "2 Pine Street" }, { author });

  await database.delete(users).where(eq(users.id, author.id));

  expect(await readQueue()).toEqual([]);
});

test("hides the edits of a recycled number's earlier holder", async () => {
  const { proposeEdit, createUser, advanceTime, dependencies } = await startModerationServer();
  const author = await createUser();
  await proposeEdit({ address: "2 Pine Street" }, { author });
  advanceTime({ days: 91 });

  const newHolder = await signInUser(dependencies, author.authSubject);

  const token = await signToken(newHolder, dependencies);
  const { body } = await author.client.get("/directory-edits").auth(token, { type: "bearer" });
  expect(body.items).toEqual([]);
});
