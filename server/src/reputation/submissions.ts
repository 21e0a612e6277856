import { addHours, differenceInSeconds, subDays, subHours } from "date-fns";
import { and, eq, gt, lt, or } from "drizzle-orm";

import type { QueryExecutor } from "../database/connection";
import { ProblemError } from "../http/problem";
import type { Job } from "../jobs/job";
import { REPORT_WINDOW_DAYS } from "./score";
import { reportSubmissions } from "./tables";

export const DAILY_REPORT_QUOTA = 50;
const QUOTA_WINDOW_HOURS = 24;

type Submission = typeof reportSubmissions.$inferSelect;

/** Counts `submission` against the daily quota. Returns `false` for a retry, which costs nothing. */
export async function recordSubmission(transaction: QueryExecutor, submission: Submission): Promise<boolean> {
  const { submitterHash, idempotencyKey, receivedAt } = submission;
  const earlierSubmissions = await transaction
    .select()
    .from(reportSubmissions)
    .where(
      and(
        eq(reportSubmissions.submitterHash, submitterHash),
        or(
          eq(reportSubmissions.idempotencyKey, idempotencyKey),
          gt(reportSubmissions.receivedAt, subHours(receivedAt, QUOTA_WINDOW_HOURS)),
        ),
      ),
    )
    .orderBy(reportSubmissions.receivedAt);
  if (earlierSubmissions.some((earlier) => earlier.idempotencyKey === idempotencyKey.toLowerCase()))
    return false;

  const limitingSubmission = earlierSubmissions.at(-DAILY_REPORT_QUOTA);
  if (limitingSubmission) {
    const retryTime = addHours(limitingSubmission.receivedAt, QUOTA_WINDOW_HOURS);
    const detail = `A user may send ${DAILY_REPORT_QUOTA} reports in ${QUOTA_WINDOW_HOURS} hours`;
    throw new ProblemError(429, "report_quota_exceeded", detail, {
      "Retry-After": String(differenceInSeconds(retryTime, receivedAt, { roundingMethod: "ceil" })),
    });
  }
  await transaction.insert(reportSubmissions).values(submission);
  return true;
}

export const deleteOldSubmissionsJob: Job = {
  name: "delete_old_report_submissions",
  schedule: "23 4 * * *",
  async run({ database, getCurrentTime }) {
    const cutoffTime = subDays(getCurrentTime(), REPORT_WINDOW_DAYS);
    await database.delete(reportSubmissions).where(lt(reportSubmissions.receivedAt, cutoffTime));
  },
};
