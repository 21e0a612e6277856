import { eq } from "drizzle-orm";

import { signInUser } from "../auth/sign-in";
import { users, type User } from "../auth/tables";
import type { Dependencies } from "../dependencies";

/** Sets the role of the E.164 `number`'s account. A new account, or one of a recycled number, starts now. */
export async function setUserRole(
  dependencies: Pick<Dependencies, "database" | "getCurrentTime">,
  number: string,
  role: User["role"],
): Promise<void> {
  const user = await signInUser(dependencies, number);
  await dependencies.database.update(users).set({ role }).where(eq(users.id, user.id));
}
