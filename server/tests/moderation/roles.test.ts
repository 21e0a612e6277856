import { expect, test } from "vitest";

import { grantModeratorRole, revokeModeratorRole } from "../../src/moderation/roles";
import { startTestServer } from "../support/test-server";

test("opens the queue to a user who is granted the moderator role", async () => {
  const { createUser, dependencies } = await startTestServer();
  const user = await createUser();

  await grantModeratorRole(dependencies, user.authSubject);

  expect((await user.client.get("/moderation/queue")).status).toBe(200);
});

test("closes the queue to a moderator whose role is revoked", async () => {
  const { createUser, database } = await startTestServer();
  const moderator = await createUser({ role: "moderator" });

  await revokeModeratorRole(database, moderator.authSubject);

  expect((await moderator.client.get("/moderation/queue")).status).toBe(403);
});

test("refuses to revoke the role of a number that is not a moderator", async () => {
  const { database } = await startTestServer();

  await expect(revokeModeratorRole(database, "+14155550123")).rejects.toThrow("is not a moderator");
});
