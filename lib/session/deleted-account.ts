import type { Core } from "@/lib/runtime/core";

/** Signs out a user whose account no longer exists. Their reports, sent or not, are removed from this phone. */
export async function signOutDeletedAccount({ session, reports }: Core): Promise<void> {
  const { user } = session.store.getState();
  if (user) await Promise.all([session.signOut(), reports.removeUserReports(user.id)]);
}
