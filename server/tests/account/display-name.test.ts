import { expect, test } from "vitest";

import { startTestServer } from "../support/test-server";

test("stores a trimmed display name", async () => {
  const { client } = await (await startTestServer()).createUser();

  await client.patch("/me").send({ displayName: "  Mina Reyes " }).expect(200);

  expect((await client.get("/me")).body.displayName).toBe("Mina Reyes");
});

test("refuses a name over 50 characters", async () => {
  const { client } = await (await startTestServer()).createUser();

  await client
    .patch("/me")
    .send({ displayName: "x".repeat(51) })
    .expect(400);
});

test("ignores other fields of the user", async () => {
  const { client } = await (await startTestServer()).createUser();

  await client.patch("/me").send({ displayName: "Mina", role: "moderator" }).expect(200);

  expect((await client.get("/me")).body.role).toBe("user");
});
