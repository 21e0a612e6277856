import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { users } from "../../src/auth/tables";
import { enqueueMediaRemoval, removeUnreferencedMediaJob } from "../../src/media/removal";
import { deleteEarlierHolderMessagesJob, deleteReceivedMessages } from "../../src/voice-messages/removal";
import { startMediaServer, uploadAudio } from "../media/support";

async function startWithUsers() {
  const server = await startMediaServer();
  const sender = await server.createUser();
  const recipient = await server.createUser();

  async function sendMessage({ durationSec = 2, recipientNumber = recipient.authSubject } = {}) {
    const { id } = await uploadAudio(sender, { durationSec });
    return sender.client.post("/voice-messages").send({ recipientNumber, mediaId: id });
  }
  async function listInbox() {
    return (await recipient.client.get("/voice-messages").expect(200)).body.items;
  }
  async function recycleRecipientNumber() {
    server.advanceTime({ minutes: 1 });
    const numberHeldSince = server.dependencies.getCurrentTime();
    await server.database.update(users).set({ numberHeldSince }).where(eq(users.id, recipient.id));
  }
  return { server, sender, recipient, sendMessage, listInbox, recycleRecipientNumber };
}

test("puts a message in the recipient's inbox, unheard", async () => {
  const { sender, sendMessage, listInbox } = await startWithUsers();

  await sendMessage({ durationSec: 3 });

  expect(await listInbox()).toMatchObject([
    { senderNumber: sender.authSubject, durationSec: 3, heardAt: null },
  ]);
});

test("alerts the recipient's socket", async () => {
  const { server, recipient, sendMessage } = await startWithUsers();
  const socket = await server.openSocket(recipient.token);

  const { body } = await sendMessage();

  expect(await socket.takeEvent("voice-message.received")).toEqual(body);
});

test("lets the recipient, and no third user, read the clip", async () => {
  const { server, recipient, sendMessage } = await startWithUsers();

  const { body } = await sendMessage();

  await recipient.client.get(body.mediaUrl).expect(200);
  await (await server.createUser()).client.get(body.mediaUrl).expect(404);
});

test.each([
  { durationSec: 60.2, expected: { durationSec: 60 } },
  { durationSec: 61, expected: { status: 413, code: "voice_message_too_long" } },
])("answers a clip of $durationSec s with $expected", async ({ durationSec, expected }) => {
  const { sendMessage } = await startWithUsers();

  expect((await sendMessage({ durationSec })).body).toMatchObject(expected);
});

test("refuses a number that has no account", async () => {
  const { sendMessage } = await startWithUsers();

  const { body } = await sendMessage({ recipientNumber: "(415) 555-0199" });

  expect(body).toMatchObject({ status: 404, code: "recipient_not_registered" });
});

test("delivers a repeated request once", async () => {
  const { sender, recipient, listInbox } = await startWithUsers();
  const body = { recipientNumber: recipient.authSubject, mediaId: (await uploadAudio(sender)).id };

  await sender.client.post("/voice-messages").send(body).expect(201);
  await sender.client.post("/voice-messages").send(body).expect(201);

  expect(await listInbox()).toHaveLength(1);
});

test("pages through messages that share a time", async () => {
  const { recipient, sendMessage } = await startWithUsers();
  for (let index = 0; index < 51; index += 1) await sendMessage({ durationSec: 0.1 });

  const first = (await recipient.client.get("/voice-messages")).body;
  const second = (await recipient.client.get("/voice-messages").query({ cursor: first.nextCursor })).body;

  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(51);
  expect(second.nextCursor).toBeNull();
});

test("counts only unheard messages", async () => {
  const { sender, recipient, sendMessage } = await startWithUsers();
  const { body } = await sendMessage();
  await sendMessage();

  await recipient.client.put(`/voice-messages/${body.id}/heard`).expect(204);

  expect((await recipient.client.get("/voice-messages/unheard")).body.items).toEqual([
    { senderNumber: sender.authSubject, unheardCount: 1 },
  ]);
});

test("deletes a message with its clip", async () => {
  const { server, recipient, sendMessage, listInbox } = await startWithUsers();
  const { body } = await sendMessage();

  await recipient.client.delete(`/voice-messages/${body.id}`).expect(204);
  await server.runQueuedJobs();

  expect(await listInbox()).toEqual([]);
  expect(await server.listStoredFiles()).toEqual([]);
});

test("lets only the recipient delete a message", async () => {
  const { sender, sendMessage, listInbox } = await startWithUsers();
  const { body } = await sendMessage();

  await sender.client.delete(`/voice-messages/${body.id}`);

  expect(await listInbox()).toHaveLength(1);
});

test("keeps a message's clip when unreferenced uploads are removed", async () => {
  const { server, recipient, sendMessage } = await startWithUsers();
  const { body } = await sendMessage();
  server.advanceTime({ days: 2 });

  await removeUnreferencedMediaJob.run(server.dependencies);

  await recipient.client.get(body.mediaUrl).expect(200);
});

test("hides a message and its clip from a later holder of the number", async () => {
  const { recipient, sendMessage, listInbox, recycleRecipientNumber } = await startWithUsers();
  const { body } = await sendMessage();

  await recycleRecipientNumber();

  expect(await listInbox()).toEqual([]);
  await recipient.client.get(body.mediaUrl).expect(404);
});

test("deletes the messages to an earlier holder, and keeps the later ones", async () => {
  const { server, sendMessage, recycleRecipientNumber } = await startWithUsers();
  await sendMessage();
  await recycleRecipientNumber();
  const { body } = await sendMessage();

  await deleteEarlierHolderMessagesJob.run(server.dependencies);
  await server.runQueuedJobs();

  expect(await server.listStoredFiles()).toEqual([body.mediaUrl.split("/").at(-1)]);
});

test.each(["sender", "recipient"])("deletes the clip with the account of the %s", async (role) => {
  const context = await startWithUsers();
  const { server } = context;
  await context.sendMessage();

  await deleteReceivedMessages(server.database, context[role]);
  await server.database.delete(users).where(eq(users.id, context[role].id));
  await enqueueMediaRemoval(server.database);
  await server.runQueuedJobs();

  expect(await server.listStoredFiles()).toEqual([]);
});
