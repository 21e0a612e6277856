import { and, eq } from "drizzle-orm";

import { signInUser } from "../auth/sign-in";
import { users } from "../auth/tables";
import { OperatorError } from "../config/operator-error";
import type { Database } from "../database/connection";
import type { Dependencies } from "../dependencies";

/** Makes the E.164 `number` a moderator. A new account, or one of a recycled number, starts now. */
export async function grantModeratorRole(
  dependencies: Pick<Dependencies, "database" | "getCurrentTime">,
  number: string,
): Promise<void> {
  const user = await signInUser(dependencies, number);
  await dependencies.database.update(users).set({ role: "moderator" }).where(eq(users.id, user.id));
}

/** Throws unless the E.164 `number` is a moderator, so that a mistyped number is not reported as revoked. */
export async function revokeModeratorRole(database: Database, number: string): Promise<void> {
  const { rowCount } = await database
    .update(users)
    .set({ role: "user" })
    .where(and(eq(users.authSubject, number), eq(users.role, "moderator")));
  if (!rowCount) throw new OperatorError(`${number} is not a moderator.`);
}
