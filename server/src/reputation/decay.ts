import { subDays } from "date-fns";
import { lte } from "drizzle-orm";

import type { Job } from "../jobs/job";
import { refreshCounts } from "./counts";
import { REPORT_WINDOW_DAYS } from "./score";
import { complaints, numberReputations } from "./tables";

const BATCH_SIZE = 500;

/** Recounts expired numbers ahead of their next lookup, which would otherwise do it. */
export const refreshExpiredCountsJob: Job = {
  name: "refresh_expired_counts",
  schedule: "*/5 * * * *",
  async run({ database, getCurrentTime }) {
    for (;;) {
      const now = getCurrentTime();
      const rows = await database
        .select({ number: numberReputations.number })
        .from(numberReputations)
        .where(lte(numberReputations.expiresAt, now))
        .orderBy(numberReputations.expiresAt)
        .limit(BATCH_SIZE);
      if (rows.length === 0) return;
      const numbers = rows.map((row) => row.number);
      await refreshCounts(database, numbers, now);
    }
  },
};

export const deleteExpiredComplaintsJob: Job = {
  name: "delete_expired_complaints",
  schedule: "41 4 * * *",
  async run({ database, getCurrentTime }) {
    const cutoffTime = subDays(getCurrentTime(), REPORT_WINDOW_DAYS + 1);
    await database.delete(complaints).where(lte(complaints.createdAt, cutoffTime));
  },
};
