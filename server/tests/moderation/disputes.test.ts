import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { reportAsNewUsers } from "../support/reports";
import { startModerationServer } from "./support";

const NUMBER = "+12025550190";

async function startDisputeServer() {
  const server = await startModerationServer();
  for (const note of ["Asked for my PIN", null, null]) {
    await (
      await server.createUser()
    ).client
      .post("/reports")
      .send({ number: NUMBER, category: "scam", note });
  }
  const holder = await server.createUser({ authSubject: NUMBER });
  return {
    ...server,
    sendDispute: (body = {}) => holder.client.post("/disputes").send({ number: NUMBER, ...body }),
    readScore: async () => (await server.guest.get(`/reputation/${NUMBER}`)).body.score,
  };
}

test("leaves the score unchanged while a dispute is pending", async () => {
  const { sendDispute, readScore } = await startDisputeServer();

  const { body } = await sendDispute();

  expect(body).toEqual({ number: NUMBER, status: "pending" });
  expect(await readScore()).toBe(70);
});

test("shows the moderator the reports and the disputes as evidence", async () => {
  const { sendDispute, readQueue } = await startDisputeServer();

  await sendDispute({ note: "This is our clinic" });

  const [item] = await readQueue();
  expect(item).toMatchObject({
    kind: "dispute",
    reputation: { number: NUMBER, score: 70 },
    disputes: [{ note: "This is our clinic", isFromNumberHolder: true }],
  });
  expect(item.reports).toContainEqual(
    expect.objectContaining({ category: "scam", note: "Asked for my PIN" }),
  );
});

test("keeps the evidence of two disputed numbers apart", async () => {
  const server = await startDisputeServer();
  await reportAsNewUsers(server, 1, { number: "+12025550191", note: "Sells windows" });
  await server.sendDispute({ note: "First" });
  server.advanceTime({ seconds: 1 });
  await server.sendDispute({ number: "+12025550191", note: "Second" });

  const [, secondItem] = await server.readQueue();

  expect(secondItem).toMatchObject({
    disputes: [{ note: "Second", isFromNumberHolder: false }],
    reports: [{ note: "Sells windows" }],
  });
});

test("groups the disputes of one number, counting each user once", async () => {
  const { sendDispute, createUser, readQueue } = await startDisputeServer();

  await Promise.all([
    sendDispute(),
    sendDispute(),
    (await createUser()).client.post("/disputes").send({ number: NUMBER }),
  ]);

  expect(await readQueue()).toMatchObject([{ authorCount: 2 }]);
});

test("clears the label live when a moderator approves the dispute", async () => {
  const { sendDispute, decideFirstItem, openSocket } = await startDisputeServer();
  await sendDispute();
  const socket = await openSocket();
  await socket.subscribeTo({ numbers: [NUMBER] });

  await decideFirstItem("approve");

  await expect
    .poll(() => socket.events.at(-1))
    .toMatchObject({ type: "reputation.updated", data: { score: 0 } });
});

test("keeps the label when a moderator rejects the dispute", async () => {
  const { sendDispute, decideFirstItem, readScore } = await startDisputeServer();
  await sendDispute();

  await decideFirstItem("reject");

  expect(await readScore()).toBe(70);
});

test("does not reopen a decided dispute when its request is retried", async () => {
  const { sendDispute, decideFirstItem, readQueue } = await startDisputeServer();
  const idempotencyKey = randomUUID();
  await sendDispute({ idempotencyKey });
  await decideFirstItem("reject");

  const { body } = await sendDispute({ idempotencyKey });

  expect(body.status).toBe("rejected");
  expect(await readQueue()).toEqual([]);
});

test("queues nothing for a number without reports", async () => {
  const { sendDispute, readQueue } = await startDisputeServer();

  const { body } = await sendDispute({ number: "+12025550191" });

  expect(body.status).toBe("unreported");
  expect(await readQueue()).toEqual([]);
});

test("refuses a user's 21st dispute of a day", async () => {
  const { sendDispute } = await startDisputeServer();
  for (let count = 0; count < 20; count += 1) await sendDispute().expect(201);

  expect((await sendDispute()).status).toBe(429);
});
