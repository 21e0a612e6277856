import type { Reports } from "@/lib/reports/reports";

import type { Session } from "./session";

interface AccountSources {
  session: Session;
  reports: Reports;
}

/** Signs out a user whose account no longer exists. Their reports, sent or not, are removed from this phone. */
export async function signOutDeletedAccount({ session, reports }: AccountSources): Promise<void> {
  const { user } = session.store.getState();
  if (user) await Promise.all([session.signOut(), reports.removeUserReports(user.id)]);
}
