import { Readable } from "node:stream";

import { addDays } from "date-fns";
import { strFromU8, unzipSync } from "fflate";
import { expect, test, vi } from "vitest";

import { users } from "../../src/auth/tables";
import { SPAM_NUMBER, startServerWithActiveUser, USER_TEXT } from "./support";

async function downloadExport(user) {
  const response = await user.client.get("/me/export").responseType("blob").expect(200);
  const { "account.json": json, ...files } = unzipSync(response.body);
  return { records: JSON.parse(strFromU8(json)), files };
}

test("holds the user's records from every feature", async () => {
  const { user, friend } = await startServerWithActiveUser();

  expect((await downloadExport(user)).records).toMatchObject({
    account: { authSubject: user.authSubject, displayName: USER_TEXT },
    spamReports: [{ number: SPAM_NUMBER, note: USER_TEXT }],
    disputes: [{ number: SPAM_NUMBER, note: USER_TEXT }],
    directoryEdits: [{ proposed: { name: `${USER_TEXT} Cafe` } }],
    moderationDecisions: [{ decision: "approve" }],
    themes: [{ name: USER_TEXT }],
    sentVoiceMessages: [{ recipientNumber: friend.authSubject }],
    receivedVoiceMessages: [{ senderNumber: friend.authSubject }],
    transcriptions: [{ status: "queued" }],
  });
});

test("holds the user's own and received files", async () => {
  const { user, theme, audioIds } = await startServerWithActiveUser();

  const { files } = await downloadExport(user);

  const expectedNames = [`files/${theme.mediaId}.jpg`, ...audioIds.map((id) => `files/${id}.wav`)];
  expect(Object.keys(files).sort()).toEqual(expectedNames.sort());
});

test("holds each file unchanged", async () => {
  const { user, theme } = await startServerWithActiveUser();

  const { files } = await downloadExport(user);

  const { body: expected } = await user.client.get(theme.backgroundUrl);
  expect(expected.equals(files[`files/${theme.mediaId}.jpg`])).toBe(true);
});

test("holds nothing that another user wrote", async () => {
  const { friend } = await startServerWithActiveUser();

  expect(JSON.stringify((await downloadExport(friend)).records)).not.toContain(USER_TEXT);
});

test("holds nothing from an earlier holder of a recycled number", async () => {
  const { user, database, dependencies } = await startServerWithActiveUser();
  await database.update(users).set({ numberHeldSince: addDays(dependencies.getCurrentTime(), 1) });

  const { records, files } = await downloadExport(user);

  expect(Object.values(records).filter(Array.isArray).flat()).toEqual([]);
  expect(files).toEqual({});
});

test("closes the file that it is reading when the client disconnects", async () => {
  const { url, user, dependencies } = await startServerWithActiveUser();
  const controller = new AbortController();
  const endlessFile = new Readable({
    read() {
      controller.abort();
      this.push(Buffer.alloc(65_536));
    },
  });
  vi.spyOn(dependencies.mediaStore, "readFile").mockResolvedValue(endlessFile);

  const download = fetch(`${url}/me/export`, {
    headers: { Authorization: `Bearer ${user.token}` },
    signal: controller.signal,
  });
  await expect(download.then((response) => response.arrayBuffer())).rejects.toThrow("aborted");

  await expect.poll(() => endlessFile.destroyed).toBe(true);
});
