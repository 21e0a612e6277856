import fc from "fast-check";
import { expect, test } from "vitest";

import { startServerWithActiveUser } from "../account/support";
import { readAllIds } from "../support/database-rows";
import { startTestServer } from "../support/test-server";
import { createInput, createValidInput, createValue, SEED } from "./inputs";
import { findContractViolation, findSchemaViolation, operations, schemas, sendRequest } from "./openapi";

const RUN_COUNT = 60;
const TEST_TIMEOUT_MS = 240_000;

test.each(["get", "post", "put", "patch", "delete"])(
  "every %s route answers any input within its contract",
  async (method) => {
    const { database, user } = await startServerWithActiveUser();
    await database.$client.query("update users set subscriber_verified_at = now()");
    const ids = await readAllIds(database);

    const violations = {};
    for (const operation of operations.filter((candidate) => candidate.method === method)) {
      const numRuns = operation.parameters.length > 0 || operation.bodySchema ? RUN_COUNT : 1;
      for (const input of fc.sample(createInput(operation, { ids, includesBadValues: true }), {
        seed: SEED,
        numRuns,
      })) {
        // A 429 would keep the input from reaching the handler.
        await database.$client.query("delete from rate_limits");
        const violation = findContractViolation(operation, await sendRequest(user.client, operation, input));
        if (violation) violations[`${operation.name}: ${violation}`] ??= JSON.stringify(input);
      }
    }

    expect(violations).toEqual({});
  },
  TEST_TIMEOUT_MS,
);

test("every JSON route refuses a body over 32 kB", async () => {
  const { client } = await (await startTestServer()).createUser();

  for (const operation of operations.filter(({ bodySchema }) => bodySchema)) {
    const { body } = await sendRequest(client, operation, {
      ...createValidInput(operation),
      body: ["x".repeat(33_000)],
    });
    expect(body.code, operation.name).toBe("payload_too_large");
  }
});

test("every multipart route refuses a truncated body", async () => {
  const { client } = await (await startTestServer()).createUser();
  const truncatedBody = '--end\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nRIFF';

  for (const operation of operations.filter(
    ({ requestBody }) => requestBody?.content["multipart/form-data"],
  )) {
    const { status } = await sendRequest(client, operation)
      .type("multipart/form-data; boundary=end")
      .send(truncatedBody);
    expect(status, operation.name).toBe(400);
  }
});

test("the socket answers any message within its contract", async () => {
  const { database, user, openSocket } = await startServerWithActiveUser();
  const options = { ids: await readAllIds(database), includesBadValues: true };

  const receivedEvents = [];
  for (const schema of schemas.ClientMessage.anyOf) {
    const { socket, events, sendMessage, takeEvent } = await openSocket(user.token);
    const messages = fc.sample(createValue(schema, "message", options), { seed: SEED, numRuns: 150 });
    messages.forEach((message) => socket.send(JSON.stringify(message)));
    // Messages are handled in order, so this answer is the last.
    sendMessage("authenticate", { token: user.token });
    await takeEvent("authenticated");
    receivedEvents.push(...events);
  }

  expect(receivedEvents.filter(({ data }) => data.code === "internal_error")).toEqual([]);
  expect(receivedEvents.flatMap((event) => findSchemaViolation(schemas.ServerEvent, event) ?? [])).toEqual(
    [],
  );
});
