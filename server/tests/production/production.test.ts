import { once } from "node:events";
import { readFile, rm } from "node:fs/promises";
import { join, relative, resolve } from "node:path";

import { sql } from "drizzle-orm";
import supertest from "supertest";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";

import { createDatabaseIfMissing, dropDatabase } from "../../dev/databases";
import { DEV_CODE, DEV_MODERATOR_NUMBER } from "../../dev/logins";
import { buildProductionServer, startServerProcess } from "../../dev/server-process";
import { lockNumbers } from "../../src/reputation/counts";
import { reportSubmissions } from "../../src/reputation/tables";
import { expectProblem } from "../support/problems";
import { reportThroughFault } from "../support/report-writer";
import { getReputation, postReport, SPAM_NUMBER } from "../support/reports";
import { createTestDatabase } from "../support/test-database";
import { startTestServer } from "../support/test-server";
import { startTestSmsc } from "../support/test-smsc";
import { openTestSocket } from "../support/test-socket";

let buildDirectory;
beforeAll(async () => {
  buildDirectory = await buildProductionServer();
});
afterAll(() => rm(buildDirectory, { recursive: true }));

async function startInstance(environment) {
  const instance = await startServerProcess([join(buildDirectory, "main.js")], environment);
  onTestFinished(() => instance.stopProcess("SIGKILL"));
  return { ...instance, guest: supertest(instance.url) };
}

describe("the production build", () => {
  test("is made of files of src/ only", async () => {
    const { sources } = JSON.parse(await readFile(join(buildDirectory, "main.js.map"), "utf8"));

    const directories = sources.map((source) => relative(".", resolve(buildDirectory, source)).split("/")[0]);

    expect(new Set(directories)).toEqual(new Set(["src"]));
  });

  test("holds no dev login or dev secret", async () => {
    const bundle = await readFile(join(buildDirectory, "main.js"), "utf8");

    expect(
      [`"${DEV_CODE}"`, DEV_MODERATOR_NUMBER, "development-only"].filter((text) => bundle.includes(text)),
    ).toEqual([]);
  });

  test("imports no development package", async () => {
    const bundle = await readFile(join(buildDirectory, "main.js"), "utf8");
    const { devDependencies } = JSON.parse(await readFile("package.json", "utf8"));

    expect(Object.keys(devDependencies).filter((name) => bundle.includes(`from "${name}`))).toEqual([]);
  });

  test("refuses the dev code, and accepts the one that it sent over SMPP", async () => {
    const smsc = await startTestSmsc();
    const { guest } = await startInstance({ DATABASE_URL: await createTestDatabase(), ...smsc.environment });
    const verifyCode = (code) => guest.post("/auth/verify").send({ number: DEV_MODERATOR_NUMBER, code });
    await guest.post("/auth/code").send({ number: DEV_MODERATOR_NUMBER }).expect(204);
    const [sentCode] = smsc.submissions[0].short_message.message.match(/\d{6}/);

    expectProblem(await verifyCode(DEV_CODE), 400, "invalid_code");
    expect((await verifyCode(sentCode)).body.user).toMatchObject({ role: "user" });
  });

  test("exits with one line when a setting is missing", async () => {
    await expect(startInstance({ TOKEN_SECRET: "" })).rejects.toThrow(
      /code 1: Set TOKEN_SECRET to [^\n]+\n$/,
    );
  });

  test("exits with one line when its port is taken", async () => {
    const { url, dependencies } = await startTestServer();
    const environment = { DATABASE_URL: dependencies.config.databaseUrl, PORT: new URL(url).port };

    await expect(startInstance(environment)).rejects.toThrow(/code 1: Cannot listen on [^\n]+\n$/);
  });
});

describe("instances", () => {
  test("migrate an empty database safely when they start at once", async () => {
    const databaseUrl = `${await createTestDatabase()}_new`;
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const instances = await Promise.all([1, 2, 3].map(() => startInstance({ DATABASE_URL: databaseUrl })));

    for (const instance of instances) expect((await getReputation(instance)).score).toBe(0);
  });

  test("finish the requests in progress after SIGTERM, then exit", async () => {
    const { database, dependencies, createUser } = await startTestServer();
    const { token } = await createUser();
    const instance = await startInstance({ DATABASE_URL: dependencies.config.databaseUrl });
    const socketClosing = once((await openTestSocket(instance.url)).socket, "close");
    const findLockWait = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;

    const { response, exitCode } = await database.transaction(async (transaction) => {
      await lockNumbers(transaction, [SPAM_NUMBER]);
      const response = Promise.resolve(
        postReport({ client: instance.guest }).auth(token, { type: "bearer" }),
      );
      await vi.waitUntil(async () => (await database.execute(findLockWait)).rowCount, { timeout: 30_000 });
      const exitCode = instance.stopProcess("SIGTERM");
      expect((await socketClosing)[0]).toBe(1012);
      return { response, exitCode };
    });

    expect([(await response).status, await exitCode]).toEqual([201, 0]);
  });

  test("keep every acknowledged report, once, when one is killed", async () => {
    const server = await startTestServer();
    const users = await Promise.all(Array.from({ length: 200 }, () => server.createUser()));
    const instance = await startInstance({ DATABASE_URL: server.dependencies.config.databaseUrl });
    let serverUrl = instance.url;

    const failures = await reportThroughFault(
      users,
      () => serverUrl,
      async () => {
        await instance.stopProcess("SIGKILL");
        serverUrl = server.url;
      },
    );

    expect(failures).not.toEqual([]);
    expect((await getReputation(server)).reportCount).toBe(users.length);
    expect(await server.database.$count(reportSubmissions)).toBe(users.length);
  });

  test("resume events on the other one when one is killed", async () => {
    const server = await startTestServer();
    const instance = await startInstance({ DATABASE_URL: server.dependencies.config.databaseUrl });
    const { socket } = await openTestSocket(instance.url);
    await Promise.all([once(socket, "close"), instance.stopProcess("SIGKILL")]);
    const { subscribeTo, takeEvent } = await server.openSocket();
    await subscribeTo({ numbers: [SPAM_NUMBER] });

    await postReport(await server.createUser()).expect(201);

    expect(await takeEvent("reputation.updated")).toMatchObject({ number: SPAM_NUMBER, reportCount: 1 });
  });
});
