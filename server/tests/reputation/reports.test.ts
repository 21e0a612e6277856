import { randomUUID } from "node:crypto";

import { addDays, subDays, subHours } from "date-fns";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { users } from "../../src/auth/tables";
import { changeReportStatus } from "../../src/reputation/recompute";
import { DAILY_REPORT_QUOTA } from "../../src/reputation/submissions";
import { expectProblem } from "../support/problems";
import { getReputation, postReport, reportAsNewUsers, SPAM_NUMBER } from "../support/reports";
import { startTestServer } from "../support/test-server";

async function startServerWithUser() {
  const server = await startTestServer();
  return { server, user: await server.createUser(), now: server.dependencies.getCurrentTime() };
}

function reportDistinctNumbers(user, count, firstNumber = 13122000000) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => postReport(user, { number: `+${firstNumber + index}` })),
  );
}

function changeStatus({ database, dependencies }, from, to) {
  const change = { number: SPAM_NUMBER, from: [from], to };
  return database.transaction((transaction) =>
    changeReportStatus(transaction, change, dependencies.getCurrentTime()),
  );
}

describe("a report", () => {
  test("is returned with the new reputation", async () => {
    const { user } = await startServerWithUser();

    const { body } = await postReport(user, { number: "202-555-0190", note: " Fake bank " }).expect(201);

    expect(body).toMatchObject({
      report: { number: SPAM_NUMBER, category: "scam", note: "Fake bank", status: "active" },
      reputation: { number: SPAM_NUMBER, score: 30, reportCount: 1 },
    });
  });

  test("by three users passes the warning threshold", async () => {
    const server = await startTestServer();

    await reportAsNewUsers(server, 3);

    expect(await getReputation(server)).toMatchObject({ score: 70, reportCount: 3, topCategory: "scam" });
  });

  test("replaces the user's earlier report", async () => {
    const { server, user } = await startServerWithUser();
    await postReport(user);

    await postReport(user, { category: "loan" });

    expect(await getReputation(server)).toMatchObject({
      reportCount: 1,
      categoryCounts: { scam: 0, loan: 1 },
    });
  });

  test("is counted once per user under concurrent requests", async () => {
    const { server, user } = await startServerWithUser();

    await Promise.all([
      reportAsNewUsers(server, 30),
      ...Array.from({ length: 10 }, () => postReport(user).expect(201)),
    ]);

    expect((await getReputation(server)).reportCount).toBe(31);
  });

  test("is counted once after the account is deleted and created again", async () => {
    const { server, user } = await startServerWithUser();
    await postReport(user);
    await server.database.delete(users).where(eq(users.id, user.id));

    await postReport(await server.createUser({ authSubject: user.authSubject })).expect(201);

    expect((await getReputation(server)).reportCount).toBe(1);
  });

  test("is counted once after HASH_SECRET changes", async () => {
    const { server, user } = await startServerWithUser();
    await postReport(user);
    const environment = { DATABASE_URL: server.dependencies.config.databaseUrl, HASH_SECRET: "x".repeat(32) };
    const { guest } = await startTestServer({ environment });

    await postReport({ client: guest }).auth(user.token, { type: "bearer" }).expect(201);

    expect((await getReputation(server)).reportCount).toBe(1);
  });

  test.each(["911", "112", "24680", "*123#"])("of %s is refused", async (number) => {
    const { user } = await startServerWithUser();

    expectProblem(await postReport(user, { number }), 400, "invalid_number");
  });

  test("of the user's own number is refused", async () => {
    const { user } = await startServerWithUser();

    expectProblem(await postReport(user, { number: user.authSubject }), 400, "own_number");
  });

  test("with a note over 200 characters is refused", async () => {
    const { user } = await startServerWithUser();

    expectProblem(await postReport(user, { note: "x".repeat(201) }), 400, "invalid_request");
  });
});

describe("a report from the outbox", () => {
  test("counts from its original time", async () => {
    const { server, user, now } = await startServerWithUser();

    await postReport(user, { createdAt: subDays(now, 8) });

    expect((await getReputation(server)).score).toBe(20);
  });

  test("is dated by its age when the client's clock is slow", async () => {
    const { user, now } = await startServerWithUser();
    const sentAt = subDays(now, 400);

    const { body } = await postReport(user, { createdAt: subHours(sentAt, 1), sentAt });

    expect(body.report.createdAt).toBe(subHours(now, 1).toISOString());
  });

  test("is never dated before 1970", async () => {
    const { user } = await startServerWithUser();

    const { body } = await postReport(user, { createdAt: new Date(0), sentAt: "9999-01-01T00:00:00Z" });

    expect(body.report.createdAt).toBe(new Date(0).toISOString());
  });

  test("is never dated in the future", async () => {
    const { user, now } = await startServerWithUser();

    const { body } = await postReport(user, { createdAt: addDays(now, 30) });

    expect(body.report.createdAt).toBe(now.toISOString());
  });

  test("does not override a newer report", async () => {
    const { server, user, now } = await startServerWithUser();
    await postReport(user, { category: "loan" });

    await postReport(user, { createdAt: subHours(now, 1) }).expect(201);

    expect((await getReputation(server)).topCategory).toBe("loan");
  });

  test("changes nothing when it is retried", async () => {
    const { server, user } = await startServerWithUser();
    const idempotencyKey = randomUUID().toUpperCase();
    await postReport(user, { idempotencyKey });
    await postReport(user, { category: "loan" });

    await postReport(user, { idempotencyKey }).expect(201);

    expect((await getReputation(server)).topCategory).toBe("loan");
  });

  test("does not revive a withdrawn report", async () => {
    const { server, user, now } = await startServerWithUser();
    await postReport(user, { createdAt: subHours(now, 2) });
    await user.client.delete(`/reports/${SPAM_NUMBER}`);

    const { body } = await postReport(user, { createdAt: subHours(now, 1) });

    expect(body.report.status).toBe("withdrawn");
    expect((await getReputation(server)).reportCount).toBe(0);
  });

  test("is refused if its key was used for another number", async () => {
    const { user } = await startServerWithUser();
    const idempotencyKey = randomUUID();
    await postReport(user, { idempotencyKey });

    expectProblem(
      await postReport(user, { idempotencyKey, number: "+12025550191" }),
      409,
      "idempotency_key_reused",
    );
  });
});

describe("the daily quota", () => {
  test("holds under concurrent requests", async () => {
    const { user } = await startServerWithUser();

    const responses = await reportDistinctNumbers(user, DAILY_REPORT_QUOTA + 2);

    const refusals = responses.filter(({ status }) => status !== 201);
    expect(refusals.map(({ body }) => body.code)).toEqual(["report_quota_exceeded", "report_quota_exceeded"]);
  });

  test("starts again after Retry-After", async () => {
    const { server, user } = await startServerWithUser();
    await reportDistinctNumbers(user, DAILY_REPORT_QUOTA);
    const { headers } = await postReport(user).expect(429);

    server.advanceTime({ seconds: Number(headers["retry-after"]) });

    expect((await postReport(user)).status).toBe(201);
  });

  test("does not refuse a retry", async () => {
    const { user } = await startServerWithUser();
    const idempotencyKey = randomUUID();
    await postReport(user, { idempotencyKey });
    await reportDistinctNumbers(user, DAILY_REPORT_QUOTA);

    expect((await postReport(user, { idempotencyKey })).status).toBe(201);
  });
});

describe("withdrawal", () => {
  test("removes only the user's own report, and can be repeated", async () => {
    const { server, user } = await startServerWithUser();
    await postReport(user);
    await reportAsNewUsers(server, 1, { category: "ads" });

    await user.client.delete(`/reports/${SPAM_NUMBER}`).expect(204);
    await user.client.delete(`/reports/${SPAM_NUMBER}`).expect(204);

    expect(await getReputation(server)).toMatchObject({ score: 30, topCategory: "ads" });
  });

  test("allows a new report", async () => {
    const { server, user } = await startServerWithUser();
    await postReport(user);
    await user.client.delete(`/reports/${SPAM_NUMBER}`);

    await postReport(user);

    expect((await getReputation(server)).reportCount).toBe(1);
  });
});

describe("moderation", () => {
  test("keeps disputed reports in the score", async () => {
    const server = await startTestServer();
    await reportAsNewUsers(server, 3);

    expect((await changeStatus(server, "active", "disputed")).score).toBe(70);
  });

  test("drops removed reports from the score", async () => {
    const server = await startTestServer();
    await reportAsNewUsers(server, 3);

    await changeStatus(server, "active", "removed");

    expect(await getReputation(server)).toMatchObject({ score: 0, topCategory: null });
  });
});

describe("the list of reports", () => {
  test("has the user's own reports that are not withdrawn", async () => {
    const { server, user } = await startServerWithUser();
    await reportAsNewUsers(server, 1, { number: "+12025550192" });
    await postReport(user, { number: "+12025550191" });
    await postReport(user);
    await user.client.delete(`/reports/${SPAM_NUMBER}`);

    const { body } = await user.client.get("/reports");

    expect(body).toEqual({ items: [expect.objectContaining({ number: "+12025550191" })], nextCursor: null });
  });

  test("is paged, newest first, without gaps or repeats", async () => {
    const { server, user } = await startServerWithUser();
    await reportDistinctNumbers(user, DAILY_REPORT_QUOTA);
    server.advanceTime({ days: 2 });
    await postReport(user);

    const firstPage = (await user.client.get("/reports")).body;
    const secondPage = (await user.client.get("/reports").query({ cursor: firstPage.nextCursor })).body;

    const numbers = [...firstPage.items, ...secondPage.items].map(({ number }) => number);
    expect([numbers[0], numbers.length, new Set(numbers).size]).toEqual([SPAM_NUMBER, 51, 51]);
    expect(secondPage.nextCursor).toBeNull();
  });

  test("hides the reports of the number's earlier holder", async () => {
    const { server, user, now } = await startServerWithUser();
    await postReport(user);

    await server.database.update(users).set({ numberHeldSince: addDays(now, 1) });

    expect((await user.client.get("/reports")).body.items).toEqual([]);
  });
});
