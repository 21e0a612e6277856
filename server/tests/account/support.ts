import { randomUUID } from "node:crypto";

import { transcriptions } from "../../src/transcripts/tables";
import { voiceMessages } from "../../src/voice-messages/tables";
import { startMediaServer, uploadAudio } from "../media/support";
import { createTheme } from "../themes/support";

export const SPAM_NUMBER = "+12025550173";

/** Each text that `user` writes holds this word. */
export const USER_TEXT = "Quillfeather";

/** Starts a server on which `user` has used every feature that stores data, partly together with `friend`. */
export async function startServerWithActiveUser() {
  const server = await startMediaServer();
  const { database, dependencies } = server;
  const user = await server.createUser({ displayName: USER_TEXT, role: "moderator" });
  const friend = await server.createUser();
  const now = dependencies.getCurrentTime();

  async function sendVoiceMessage(sender, recipient) {
    const { id: mediaId } = await uploadAudio(sender);
    await database.insert(voiceMessages).values({
      senderId: sender.id,
      recipientNumber: recipient.authSubject,
      mediaId,
      durationSec: 2,
      createdAt: now,
    });
    return mediaId;
  }

  async function proposeListing(author, name, number) {
    const proposed = { name, number, category: "cafe", address: "1 Pier", lat: 37.8, lon: -122.4 };
    await author.client.post("/directory-edits").send({ proposed }).expect(201);
  }

  await proposeListing(friend, "Corner Cafe", "+14155550151");
  const { body: queue } = await user.client.get("/moderation/queue").expect(200);
  await user.client.post(`/moderation/${queue.items[0].id}`).send({ decision: "approve" }).expect(200);

  await proposeListing(user, `${USER_TEXT} Cafe`, "+14155550152");
  await user.client
    .post("/reports")
    .send({ number: SPAM_NUMBER, category: "scam", note: USER_TEXT })
    .expect(201);
  await user.client.post("/disputes").send({ number: SPAM_NUMBER, note: USER_TEXT }).expect(201);
  await server.guest.post("/auth/code").send({ number: user.authSubject }).expect(204);

  const callId = randomUUID();
  await user.client.post("/video-calls").send({ id: callId, number: friend.authSubject }).expect(201);
  const otherCaller = await server.createUser();
  await otherCaller.client
    .post("/video-calls")
    .send({ id: randomUUID(), number: user.authSubject })
    .expect(201);

  const theme = await createTheme(user, { name: USER_TEXT });
  const friendTheme = await createTheme(friend);
  const audioIds = [
    await sendVoiceMessage(user, friend),
    await sendVoiceMessage(friend, user),
    (await uploadAudio(user)).id,
  ];
  await database.insert(transcriptions).values({ ownerId: user.id, mediaId: audioIds[2], expiresAt: now });

  return { ...server, user, friend, callId, theme, friendTheme, audioIds };
}
