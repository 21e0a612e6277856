import { eq, getTableName, sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { users } from "../../src/auth/tables";
import { MEDIA_REFERENCES } from "../../src/media/references";
import { enqueueMediaRemoval, removeUnreferencedMediaJob } from "../../src/media/removal";
import { startMediaServer, uploadAudio } from "./support";

async function startWithUpload() {
  const server = await startMediaServer();
  const owner = await server.createUser();
  return { server, owner, upload: await uploadAudio(owner) };
}

test("hides a file from other users", async () => {
  const { server, upload } = await startWithUpload();

  await (await server.createUser()).client.get(upload.mediaUrl).expect(404);
});

test("hides a file from guests", async () => {
  const { server, upload } = await startWithUpload();

  await server.guest.get(upload.mediaUrl).expect(401);
});

test("refuses a range past the end of the file", async () => {
  const { owner, upload } = await startWithUpload();

  await owner.client
    .get(upload.mediaUrl)
    .set("Range", "bytes=70000-")
    .expect(416)
    .expect("Content-Range", "bytes */64044");
});

test("keeps an unreferenced upload for an hour", async () => {
  const { server, upload } = await startWithUpload();
  server.advanceTime({ minutes: 59 });

  await removeUnreferencedMediaJob.run(server.dependencies);

  expect(await server.listStoredFiles()).toEqual([upload.id]);
});

test("deletes the files of a deleted user, and no others", async () => {
  const { server, owner } = await startWithUpload();
  const otherUpload = await uploadAudio(await server.createUser());

  await server.database.delete(users).where(eq(users.id, owner.id));
  await enqueueMediaRemoval(server.database);
  await server.runQueuedJobs();

  expect(await server.listStoredFiles()).toEqual([otherUpload.id]);
});

test("lists every table with a foreign key to media in MEDIA_REFERENCES", async () => {
  const { database } = await startMediaServer();

  const { rows } = await database.execute(
    sql`select conrelid::regclass::text as name from pg_constraint where confrelid = 'media'::regclass`,
  );

  expect(MEDIA_REFERENCES.map(({ table }) => getTableName(table)).sort()).toEqual(
    rows.map(({ name }) => name).sort(),
  );
});
