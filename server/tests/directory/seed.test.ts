import { expect, test } from "vitest";

import { seedDirectory } from "../../dev/directory/seed";
import { listTownBusinesses } from "../../dev/directory/town-businesses";
import { businesses } from "../../src/directory/tables";
import { startTestServer } from "../support/test-server";

test("seeds every business of the town and one queue of sample items, however often it runs", async () => {
  const { dependencies, database, createUser } = await startTestServer();

  await seedDirectory(dependencies);
  await seedDirectory(dependencies);

  const { body } = await (await createUser({ role: "moderator" })).client.get("/moderation/queue");
  expect(await database.$count(businesses)).toBe(listTownBusinesses().length);
  expect(body.items.map((item) => item.kind).sort()).toEqual(["dispute", "edit", "edit", "review"]);
});
