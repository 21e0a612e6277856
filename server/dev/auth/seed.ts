import { users } from "../../src/auth/tables";
import type { Dependencies } from "../../src/dependencies";
import { DEV_MODERATOR_NUMBER } from "../logins";

export async function seedAuth({ database, getCurrentTime }: Dependencies): Promise<void> {
  const now = getCurrentTime();
  const moderator = { role: "moderator", lastActiveAt: now } as const;
  await database
    .insert(users)
    .values({ ...moderator, authSubject: DEV_MODERATOR_NUMBER, numberHeldSince: now, createdAt: now })
    .onConflictDoUpdate({ target: users.authSubject, set: moderator });
}
