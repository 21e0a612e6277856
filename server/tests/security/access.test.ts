import { expect, test } from "vitest";

import { createOpenApiDocument } from "../../src/openapi/document";
import { startServerWithActiveUser, USER_TEXT } from "../account/support";
import { startMediaServer } from "../media/support";
import { readAllIds, readAllRows } from "../support/database-rows";
import { createValidInput } from "./inputs";
import { operations, sendRequest } from "./openapi";

const ACCESS_CODES = ["unauthenticated", "subscriber_required", "moderator_required"];

const ROLES = [
  {
    role: "guest",
    refusals: { user: "unauthenticated", subscriber: "unauthenticated", moderator: "unauthenticated" },
  },
  {
    role: "user",
    columns: {},
    refusals: { subscriber: "subscriber_required", moderator: "moderator_required" },
  },
  {
    role: "subscriber",
    columns: { subscriberVerifiedAt: new Date() },
    refusals: { moderator: "moderator_required" },
  },
  { role: "moderator", columns: { role: "moderator" }, refusals: { subscriber: "subscriber_required" } },
];

/** Calls every signed-in operation as `client`, once with each of `ids` if it takes an ID. */
async function callWithEachId(client, ids) {
  const calls = [];
  for (const operation of operations.filter(({ access }) => access !== "guest")) {
    const inputs = new Map(
      ids.map((id) => createValidInput(operation, [id])).map((input) => [JSON.stringify(input), input]),
    );
    for (const input of inputs.values())
      calls.push({ operation, response: await sendRequest(client, operation, input) });
  }
  return calls;
}

test("openapi.json lists every route of the server", () => {
  const routeCount = Object.values(createOpenApiDocument().paths).flatMap(Object.keys).length;

  expect(operations).toHaveLength(routeCount);
});

test("guests may only read and sign in", () => {
  const guestWrites = operations.filter(({ access, method }) => access === "guest" && method !== "get");

  expect(guestWrites.map(({ name }) => name)).toEqual(["POST /auth/code", "POST /auth/verify"]);
});

test("moderation is for moderators only", () => {
  const accessLevels = operations
    .filter(({ path }) => path.startsWith("/moderation"))
    .map(({ access }) => access);

  expect(new Set(accessLevels)).toEqual(new Set(["moderator"]));
});

test.each(ROLES)(
  "a $role is refused by exactly the routes above that role",
  async ({ columns, refusals }) => {
    const server = await startMediaServer();
    const client = columns ? (await server.createUser(columns)).client : server.guest;

    const actualRefusals = {};
    for (const operation of operations) {
      const { body } = await sendRequest(client, operation, createValidInput(operation));
      actualRefusals[operation.name] = ACCESS_CODES.find((code) => code === body.code);
    }

    expect(actualRefusals).toEqual(
      Object.fromEntries(operations.map(({ name, access }) => [name, refusals[access]])),
    );
  },
);

test("another user reads nothing of a user's, with any stored ID", async () => {
  const { database, createUser, user } = await startServerWithActiveUser();
  const ids = await readAllIds(database);
  const otherUser = await createUser({ subscriberVerifiedAt: new Date() });

  const calls = await callWithEachId(otherUser.client, ids);

  const leaks = calls.filter(
    ({ operation, response }) =>
      [USER_TEXT, user.authSubject].some((text) => response.text?.includes(text)) ||
      (operation.method === "get" && operation.path.includes("{id}") && response.ok),
  );
  expect(leaks.map(({ operation }) => operation.name)).toEqual([]);
});

test("another user changes no existing row, with any stored ID", async () => {
  const { database, createUser } = await startServerWithActiveUser();
  const ids = await readAllIds(database);
  const expectedRows = (await readAllRows(database)).filter(({ table }) => table !== "rate_limits");
  const otherUser = await createUser({ subscriberVerifiedAt: new Date() });

  await callWithEachId(otherUser.client, ids);

  expect(await readAllRows(database)).toEqual(expect.arrayContaining(expectedRows));
});
