import { add } from "date-fns";
import { runOnce } from "graphile-worker";
import supertest from "supertest";
import { onTestFinished } from "vitest";

import { createDevDependencies } from "../../dev/dependencies";
import { devEnvironment } from "../../dev/environment";
import { users } from "../../src/auth/tables";
import { signToken } from "../../src/auth/tokens";
import { readConfig } from "../../src/config/config";
import { createWorkerOptions } from "../../src/jobs/worker";
import { jobs } from "../../src/registry";
import { startServer } from "../../src/server";
import { createTestDatabase } from "./test-database";
import { openTestSocket } from "./test-socket";

/**
 * Starts a server on its own database for the current test, with the dev stand-ins and a clock that only
 * `advanceTime` moves. `environment` overrides settings; other options override dependencies.
 */
export async function startTestServer({ environment = {}, startTime = new Date(), ...overrides } = {}) {
  const config = readConfig({
    ...devEnvironment,
    PORT: "0",
    DATABASE_URL: environment.DATABASE_URL ?? (await createTestDatabase()),
    ...environment,
  });
  let currentTime = startTime;
  let userCount = 0;
  const sentMessages = [];
  const dependencies = {
    ...(await createDevDependencies(config)),
    getCurrentTime: () => currentTime,
    smsSender: { sendSms: async (number, text) => void sentMessages.push({ number, text }) },
    ...overrides,
  };
  const server = await startServer(dependencies);
  onTestFinished(async () => {
    await server.stop();
    await dependencies.database.$client.end();
  });

  /** Inserts a user with the given columns, and returns it with a token and a client that sends the token. */
  async function createUser(columns = {}) {
    userCount += 1;
    const [user] = await dependencies.database
      .insert(users)
      .values({
        authSubject: `+1628555${String(userCount).padStart(4, "0")}`,
        numberHeldSince: currentTime,
        lastActiveAt: currentTime,
        createdAt: currentTime,
        ...columns,
      })
      .returning();
    const token = await signToken(user, dependencies);
    return { ...user, token, client: supertest.agent(server.url).auth(token, { type: "bearer" }) };
  }

  return {
    url: server.url,
    metricsUrl: server.metricsUrl,
    dependencies,
    database: dependencies.database,
    guest: supertest(server.url),
    sentMessages,
    createUser,
    openSocket: (token?) => openTestSocket(server.url, token),
    advanceTime: (duration) => void (currentTime = add(currentTime, duration)),
    runQueuedJobs: () => runOnce(createWorkerOptions(dependencies, jobs)),
  };
}
