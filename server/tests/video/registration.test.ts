import { expect, test } from "vitest";

import { REGISTRATION_CHECK_LIMIT } from "../../src/video/routes";
import { startTestServer } from "../support/test-server";

test("reports a number with an account as registered, in any spelling", async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  await server.createUser({ authSubject: "+14155550142" });

  const { body } = await user.client.get("/video-registrations/(415) 555-0142").expect(200);

  expect(body).toEqual({ number: "+14155550142", isRegistered: true });
});

test("reports a number without an account as unregistered", async () => {
  const user = await (await startTestServer()).createUser();

  const { body } = await user.client.get("/video-registrations/4155550142").expect(200);

  expect(body.isRegistered).toBe(false);
});

test("refuses the registration check to a guest", async () => {
  const { guest } = await startTestServer();

  expect((await guest.get("/video-registrations/4155550142")).status).toBe(401);
});

test("limits the registration checks of one user", async () => {
  const user = await (await startTestServer()).createUser();
  for (let index = 0; index < REGISTRATION_CHECK_LIMIT.maxCount; index += 1) {
    await user.client.get("/video-registrations/4155550142").expect(200);
  }

  const { body } = await user.client.get("/video-registrations/4155550143");

  expect(body).toMatchObject({ status: 429, code: "rate_limited" });
});
