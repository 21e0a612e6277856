import { addDays, differenceInHours } from "date-fns";
import { eq } from "drizzle-orm";
import { errors, jwtVerify, SignJWT } from "jose";

import type { Dependencies } from "../dependencies";
import { ProblemError } from "../http/problem";
import { users, type User } from "./tables";

const TOKEN_ISSUER = "ringwell";
const TOKEN_LIFETIME_DAYS = 30;
const ACTIVITY_PRECISION_HOURS = 24;
const CHALLENGE_HEADERS = { "WWW-Authenticate": "Bearer" };

export function createDeletedAccountError(): ProblemError {
  return new ProblemError(
    401,
    "account_deleted",
    "The bearer token's account has been deleted",
    CHALLENGE_HEADERS,
  );
}

export function signToken(user: User, { config, getCurrentTime }: Dependencies): Promise<string> {
  const now = getCurrentTime();
  return new SignJWT()
    .setProtectedHeader({ alg: "HS256" })
    .setIssuer(TOKEN_ISSUER)
    .setSubject(user.id)
    .setIssuedAt(now)
    .setExpirationTime(addDays(now, TOKEN_LIFETIME_DAYS))
    .sign(Buffer.from(config.tokenSecret));
}

async function readTokenSubject(token: string, { config, getCurrentTime }: Dependencies) {
  const secrets = [config.tokenSecret, config.secondaryTokenSecret].filter((secret) => secret !== undefined);
  for (const secret of secrets) {
    try {
      const { payload } = await jwtVerify(token, Buffer.from(secret), {
        algorithms: ["HS256"],
        issuer: TOKEN_ISSUER,
        requiredClaims: ["exp"],
        currentDate: getCurrentTime(),
      });
      return payload.sub;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
    }
  }
  return undefined;
}

/** Sets `lastActiveAt`, from which sign-in decides whether the number may have a new holder. */
export async function recordActivity(user: User, { database, getCurrentTime }: Dependencies): Promise<void> {
  await database.update(users).set({ lastActiveAt: getCurrentTime() }).where(eq(users.id, user.id));
}

/** Reads the user on every call, so a deleted account or a changed role takes effect at once. */
export async function authenticateToken(token: string, dependencies: Dependencies): Promise<User> {
  const userId = await readTokenSubject(token, dependencies);
  if (!userId) {
    throw new ProblemError(
      401,
      "unauthenticated",
      "The bearer token is missing, invalid or expired",
      CHALLENGE_HEADERS,
    );
  }
  const [user] = await dependencies.database.select().from(users).where(eq(users.id, userId));
  if (!user) throw createDeletedAccountError();
  if (differenceInHours(dependencies.getCurrentTime(), user.lastActiveAt) >= ACTIVITY_PRECISION_HOURS) {
    await recordActivity(user, dependencies);
  }
  return user;
}
