import { secondsInDay, secondsInHour } from "date-fns/constants";
import { expect, test } from "vitest";

import { deleteExpiredRateLimitsJob } from "../../src/rate-limits/area";
import { createRateLimiter } from "../../src/rate-limits/rate-limit";
import { rateLimits } from "../../src/rate-limits/tables";
import { startTestServer } from "../support/test-server";

test("deletes only the counts whose window has ended", async () => {
  const { database, dependencies, advanceTime } = await startTestServer();
  await createRateLimiter(dependencies, { name: "hourly", maxCount: 1, windowSec: secondsInHour }).countUse(
    "key",
  );
  await createRateLimiter(dependencies, { name: "daily", maxCount: 1, windowSec: secondsInDay }).countUse(
    "key",
  );
  advanceTime({ hours: 2 });

  await deleteExpiredRateLimitsJob.run(dependencies);

  expect(await database.select().from(rateLimits)).toMatchObject([{ key: expect.stringMatching(/^daily:/) }]);
});
