import { subDays } from "date-fns";
import { sql } from "drizzle-orm";

import type { Dependencies } from "../../src/dependencies";
import { lockNumbers, storeCounts } from "../../src/reputation/counts";
import { SPAM_CATEGORIES, type CategoryCounts } from "../../src/reputation/score";
import { spamReports } from "../../src/reputation/tables";

/** `recentCount` of a number's reports are from the last 7 days. +12025550190 to +12025550198 stay unreported. */
const SAMPLE_NUMBERS: Record<string, Partial<CategoryCounts> & { recentCount: number }> = {
  "+12025550173": { scam: 9, loan: 2, ads: 1, other: 1, recentCount: 1 },
  "+13125550118": { ads: 6, survey: 1, recentCount: 1 },
  "+12125550147": { loan: 10, scam: 2, ads: 1, recentCount: 0 },
  "+16465550199": { survey: 4, ads: 1, recentCount: 0 },
  "+13055550164": { scam: 38, loan: 3, other: 1, recentCount: 9 },
  "+17025550126": { scam: 21, ads: 2, recentCount: 4 },
  "+14695550135": { scam: 6, other: 1, recentCount: 2 },
  "+18325550152": { scam: 3, recentCount: 3 },
  "+14045550181": { ads: 17, loan: 4, recentCount: 0 },
  "+16025550139": { ads: 8, scam: 1, recentCount: 2 },
  "+17865550143": { ads: 2, recentCount: 0 },
  "+18135550157": { loan: 11, scam: 5, recentCount: 1 },
  "+16155550128": { loan: 4, recentCount: 2 },
  "+17205550168": { survey: 9, other: 2, recentCount: 0 },
  "+19195550112": { survey: 1, recentCount: 1 },
  "+15035550176": { other: 5, scam: 2, recentCount: 1 },
  "+12145550185": { other: 2, ads: 1, recentCount: 0 },
};

/** Dates the sample reports from the current time, so their scores are the same after every start. */
export async function seedReputation({ database, getCurrentTime }: Dependencies): Promise<void> {
  const now = getCurrentTime();
  const numbers = Object.keys(SAMPLE_NUMBERS);
  const reports = Object.entries(SAMPLE_NUMBERS).flatMap(([number, sample]) =>
    SPAM_CATEGORIES.flatMap((category) => Array.from({ length: sample[category] ?? 0 }, () => category)).map(
      (category, index) => {
        const createdAt = subDays(now, index < sample.recentCount ? 1 : 8 + index);
        const reporterHash = `sample:${number}:${index}`;
        return { reporterHash, number, category, createdAt, receivedAt: createdAt };
      },
    ),
  );

  await database.transaction(async (transaction) => {
    await lockNumbers(transaction, numbers);
    await transaction
      .insert(spamReports)
      .values(reports)
      .onConflictDoUpdate({ target: spamReports.reporterHash, set: { createdAt: sql`excluded.created_at` } });
    await storeCounts(transaction, numbers, now);
  });
}
