import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/pg-core";

import { users } from "./tables";

/** The E.164 number of the user `userId`, by index. For a join of a few thousand rows, the planner reads all users. */
export function selectUserNumber(userId: SQLWrapper): SQL<string> {
  return sql`${new QueryBuilder().select({ number: users.authSubject }).from(users).where(eq(users.id, userId))}`;
}
