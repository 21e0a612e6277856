import type { z } from "zod";

import type { ReputationDetails, spamReportSchema } from "./schemas";
import { calculateSpamScore, findTopCategory } from "./score";
import type { NumberReputation, SpamReport } from "./tables";

/** `counts` is absent for a number that was never reported. */
export function serializeReputation(number: string, counts?: NumberReputation | null): ReputationDetails {
  const categoryCounts = {
    scam: counts?.scamCount ?? 0,
    ads: counts?.adsCount ?? 0,
    loan: counts?.loanCount ?? 0,
    survey: counts?.surveyCount ?? 0,
    other: counts?.otherCount ?? 0,
  };
  return {
    number,
    score: counts ? calculateSpamScore(counts) : 0,
    reportCount: counts?.reportCount ?? 0,
    topCategory: findTopCategory(categoryCounts),
    categoryCounts,
    updatedAt: counts?.updatedAt.toISOString() ?? null,
  };
}

export function serializeReport(report: SpamReport): z.infer<typeof spamReportSchema> {
  const { id, number, category, note, status, createdAt } = report;
  return { id, number, category, note, status, createdAt: createdAt.toISOString() };
}
