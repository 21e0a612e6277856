import { subDays } from "date-fns";
import { and, eq, lte } from "drizzle-orm";

import { getOnlyRow } from "../database/rows";
import type { Dependencies } from "../dependencies";
import { users, type User } from "./tables";

const NUMBER_RECYCLING_DAYS = 90;

/** Returns the account of the E.164 `number`, whose holder has just confirmed a code. Creates it if missing. */
export async function signInUser(
  { database, getCurrentTime }: Pick<Dependencies, "database" | "getCurrentTime">,
  number: string,
): Promise<User> {
  const now = getCurrentTime();

  // After a long inactivity the number can have a new holder, who must not inherit privileges or messages.
  await database
    .update(users)
    .set({ role: "user", displayName: "", subscriberVerifiedAt: null, numberHeldSince: now })
    .where(and(eq(users.authSubject, number), lte(users.lastActiveAt, subDays(now, NUMBER_RECYCLING_DAYS))));

  return database
    .insert(users)
    .values({ authSubject: number, numberHeldSince: now, lastActiveAt: now, createdAt: now })
    .onConflictDoUpdate({ target: users.authSubject, set: { lastActiveAt: now } })
    .returning()
    .then(getOnlyRow);
}
