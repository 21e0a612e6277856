import { generateFakeUuid } from "@/dev/fakes/common/device";
import { DEV_CODE } from "@/dev/logins";
import type { User } from "@/lib/api/types";
import { toE164 } from "@/lib/numbers/phone-number";
import type { Credentials } from "@/lib/session/session";

import { createProblem, type FakeRequest, type FakeServer } from "./fake-server";

const TOKEN_LIFETIME_SEC = 30 * 86_400;

function createUnsignedToken(userId: string): string {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = { iss: "ringwell", sub: userId, iat: issuedAt, exp: issuedAt + TOKEN_LIFETIME_SEC };
  return `e30.${btoa(JSON.stringify(claims)).replace(/=/g, "")}.unsigned`;
}

export function addAuthRoutes(server: FakeServer) {
  const usersByToken = new Map<string, User>();
  const deletedUserIds = new Set<string>();

  function issueCredentials(user: User): Credentials {
    const token = createUnsignedToken(user.id);
    usersByToken.set(token, user);
    return { token, user };
  }

  function createCredentials(fields: Partial<User> = {}): Credentials {
    return issueCredentials({
      id: generateFakeUuid(),
      authSubject: "+14155550199",
      displayName: "",
      role: "user",
      isSubscriber: false,
      subscriberVerifiedAt: null,
      subscriberExpiresAt: null,
      createdAt: new Date().toISOString(),
      ...fields,
    });
  }

  function deleteUser({ id }: User): void {
    deletedUserIds.add(id);
  }

  function requireUser<Body>(handler: (user: User, request: FakeRequest<Body>) => unknown) {
    return (request: FakeRequest<Body>) => {
      const user = usersByToken.get(request.token ?? "");
      if (!user) return createProblem(401, "unauthenticated");
      return deletedUserIds.has(user.id) ? createProblem(401, "account_deleted") : handler(user, request);
    };
  }

  server.setHandler("POST /auth/code", () => undefined);
  server.setHandler<{ number: string; code: string }>("POST /auth/verify", ({ body }) => {
    if (body.code !== DEV_CODE) return createProblem(400, "invalid_code");
    return createCredentials({ authSubject: toE164(body.number, "US") ?? body.number });
  });
  server.setHandler("POST /auth/refresh", requireUser(issueCredentials));
  server.setHandler(
    "GET /me",
    requireUser((user) => user),
  );

  server.setHandler("DELETE /me", requireUser(deleteUser));

  return { createCredentials, requireUser, deleteUser, revokeTokens: () => usersByToken.clear() };
}
