import { eq } from "drizzle-orm";

import type { QueryExecutor } from "../database/connection";
import { users } from "./tables";
import { createDeletedAccountError } from "./tokens";

/** Serializes one user's quota checks until `transaction` ends. Throws a 401 if the account has been deleted. */
export async function lockUser(transaction: QueryExecutor, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
  if (!user) throw createDeletedAccountError();
}
