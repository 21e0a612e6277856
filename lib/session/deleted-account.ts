import type { Core } from "@/lib/runtime/core";

/** Signs out a user whose account no longer exists. Nobody could send their outbox rows, so those are removed. */
export async function signOutDeletedAccount({ session, outbox }: Core): Promise<void> {
  const { user } = session.store.getState();
  if (user) await Promise.all([session.signOut(), outbox.removeUserRows(user.id)]);
}
