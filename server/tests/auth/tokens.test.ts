import { eq } from "drizzle-orm";
import { decodeJwt, SignJWT, UnsecuredJWT } from "jose";
import { expect, test } from "vitest";

import { users } from "../../src/auth/tables";
import { expectProblem } from "../support/problems";
import { startTestServer } from "../support/test-server";

const OTHER_SECRET = "another-secret-of-at-least-32-characters";

function getCurrentUser(server, token) {
  return server.guest.get("/me").auth(token, { type: "bearer" });
}

function signClaims(claims, secret, alg = "HS256") {
  return new SignJWT(claims).setProtectedHeader({ alg }).sign(Buffer.from(secret));
}

test.each([
  { name: "signed with another secret", createToken: (claims) => signClaims(claims, OTHER_SECRET) },
  { name: "unsigned", createToken: (claims) => new UnsecuredJWT(claims).encode() },
  {
    name: "signed with another algorithm",
    createToken: (claims, secret) => signClaims(claims, secret, "HS512"),
  },
  {
    name: "of another issuer",
    createToken: (claims, secret) => signClaims({ ...claims, iss: "other" }, secret),
  },
  {
    name: "without expiry",
    createToken: (claims, secret) => signClaims({ ...claims, exp: undefined }, secret),
  },
  { name: "malformed", createToken: () => "a.b.c" },
])("refuses a token that is $name", async ({ createToken }) => {
  const server = await startTestServer();
  const { token } = await server.createUser();

  const forgedToken = await createToken(decodeJwt(token), server.dependencies.config.tokenSecret);

  expectProblem(await getCurrentUser(server, forgedToken), 401, "unauthenticated");
});

test("refuses a token after 30 days", async () => {
  const server = await startTestServer();
  const { client } = await server.createUser();

  server.advanceTime({ days: 30 });

  expectProblem(await client.get("/me"), 401, "unauthenticated");
});

test("refuses the token of a deleted account", async () => {
  const server = await startTestServer();
  const { id, client } = await server.createUser();

  await server.database.delete(users).where(eq(users.id, id));

  expectProblem(await client.get("/me"), 401, "account_deleted");
});

test("renews a token for another 30 days", async () => {
  const server = await startTestServer();
  const { client } = await server.createUser();
  server.advanceTime({ days: 29 });

  const { body } = await client.post("/auth/refresh");
  server.advanceTime({ days: 29 });

  expect((await getCurrentUser(server, body.token)).status).toBe(200);
});

test("renews a token of the secondary secret under the primary one", async () => {
  const oldServer = await startTestServer();
  const { token } = await oldServer.createUser();
  const { databaseUrl, tokenSecret } = oldServer.dependencies.config;
  const environment = { DATABASE_URL: databaseUrl, TOKEN_SECRET: OTHER_SECRET };
  const rotatingServer = await startTestServer({
    environment: { ...environment, SECONDARY_TOKEN_SECRET: tokenSecret },
  });
  const newServer = await startTestServer({ environment });

  const { body } = await rotatingServer.guest.post("/auth/refresh").auth(token, { type: "bearer" });

  expect((await getCurrentUser(newServer, body.token)).status).toBe(200);
  expect((await getCurrentUser(newServer, token)).status).toBe(401);
});
