import { eq, sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { seedReputation } from "../../dev/reputation/seed";
import { createBusiness } from "../../src/directory/store";
import { businesses } from "../../src/directory/tables";
import { refreshExpiredCountsJob } from "../../src/reputation/decay";
import { createReputationLookup } from "../../src/reputation/lookup";
import { numberReputations } from "../../src/reputation/tables";
import { expectProblem } from "../support/problems";
import { getReputation, reportAsNewUsers, SPAM_NUMBER } from "../support/reports";
import { startTestServer } from "../support/test-server";

describe("a lookup", () => {
  test("gives an unreported number a score of 0, and stores nothing", async () => {
    const server = await startTestServer();

    expect(await getReputation(server, "(202) 555-0190")).toEqual({
      number: SPAM_NUMBER,
      score: 0,
      reportCount: 0,
      topCategory: null,
      categoryCounts: { scam: 0, ads: 0, loan: 0, survey: 0, other: 0 },
      updatedAt: null,
      business: null,
    });
    expect(await server.database.$count(numberReputations)).toBe(0);
  });

  test("refuses an invalid number", async () => {
    const { guest } = await startTestServer();

    expectProblem(await guest.get("/reputation/12345"), 400, "invalid_number");
  });

  test("names the verified business among those that share the number", async () => {
    const server = await startTestServer();
    const columns = { number: SPAM_NUMBER, category: "other", address: "1 Main St", lat: 0, lon: 0 };
    for (const name of ["First", "Verified", "Last"])
      await createBusiness(server.database, { ...columns, name }, new Date());
    await server.database.update(businesses).set({ verified: true }).where(eq(businesses.name, "Verified"));

    expect((await getReputation(server)).business).toEqual({
      id: expect.any(String),
      name: "Verified",
      category: "other",
      address: "1 Main St",
      verified: true,
    });
  });

  test("gets its own answer when it shares a batch", async () => {
    const { dependencies } = await startTestServer();
    await seedReputation(dependencies);
    const numbers = [
      "+13055550164",
      SPAM_NUMBER,
      "+12025550173",
      "+13125550118",
      "+12025550173",
      "+12125550147",
    ];

    const reputations = await Promise.all(numbers.map(createReputationLookup(dependencies)));

    expect(reputations.map(({ score }) => score)).toEqual([100, 0, 86, 70, 86, 76]);
  });
});

describe("decay", () => {
  test.each([
    { elapsed: { hours: 7 * 24, seconds: -1 }, expected: 70 },
    { elapsed: { hours: 7 * 24 }, expected: 40 },
    { elapsed: { hours: 90 * 24, seconds: -1 }, expected: 40 },
    { elapsed: { hours: 90 * 24 }, expected: 0 },
  ])("gives three reports $expected after $elapsed, with no job", async ({ elapsed, expected }) => {
    const server = await startTestServer();
    await reportAsNewUsers(server, 3);

    server.advanceTime(elapsed);

    expect((await getReputation(server)).score).toBe(expected);
  });

  test("follows each report's own age", async () => {
    const server = await startTestServer();
    await reportAsNewUsers(server, 2);
    server.advanceTime({ days: 88 });
    await reportAsNewUsers(server, 1, { category: "ads" });

    server.advanceTime({ days: 3 });

    expect(await getReputation(server)).toMatchObject({ score: 30, reportCount: 1, topCategory: "ads" });
  });

  test("is stored by the job", async () => {
    const server = await startTestServer();
    await reportAsNewUsers(server, 3);
    server.advanceTime({ days: 8 });

    await refreshExpiredCountsJob.run(server.dependencies);

    expect(await server.database.select().from(numberReputations)).toMatchObject([
      { recentReporterCount: 0 },
    ]);
  });
});

describe("the top list", () => {
  test("is ordered by report count", async () => {
    const server = await startTestServer();
    await reportAsNewUsers(server, 1);
    await reportAsNewUsers(server, 2, { number: "+12025550191", category: "ads" });

    expect((await server.guest.get("/reputation/top")).body.items).toEqual([
      { number: "+12025550191", score: 52, reportCount: 2, topCategory: "ads" },
      { number: SPAM_NUMBER, score: 30, reportCount: 1, topCategory: "scam" },
    ]);
  });

  test("has 5,000 numbers, and replaces expired ones", async () => {
    const server = await startTestServer();
    await reportAsNewUsers(server, 2);
    await server.database.execute(sql`
      insert into number_reputations
      select '+' || 13122000000 + index, 1, 0, 1, 0, 0, 0, 0, now(), null from generate_series(1, 5001) as index`);
    server.advanceTime({ days: 91 });

    const { items } = (await server.guest.get("/reputation/top")).body;

    expect(items).toHaveLength(5_000);
    expect(items.map(({ number }) => number)).not.toContain(SPAM_NUMBER);
  });

  test.each([
    { acceptedEncoding: "gzip", expected: "gzip" },
    { acceptedEncoding: "identity", expected: undefined },
  ])("is sent as $acceptedEncoding on request", async ({ acceptedEncoding, expected }) => {
    const { guest } = await startTestServer();

    const { headers, body } = await guest.get("/reputation/top").set("Accept-Encoding", acceptedEncoding);

    expect([headers["content-encoding"], body]).toEqual([expected, { items: [] }]);
  });

  test("is not sent again until it changes", async () => {
    const server = await startTestServer();
    const { etag } = (await server.guest.get("/reputation/top")).headers;
    // Fetch adds `no-cache` to a conditional request, to bypass the HTTP cache of the client.
    const revalidateList = () =>
      server.guest.get("/reputation/top").set({ "If-None-Match": etag, "Cache-Control": "no-cache" });

    expect((await revalidateList()).status).toBe(304);
    await reportAsNewUsers(server, 1);
    expect((await revalidateList()).status).toBe(200);
  });
});
