import { sql, type SQL } from "drizzle-orm";

import type { QueryExecutor } from "../database/connection";
import { RECENT_WINDOW_DAYS, REPORT_WINDOW_DAYS, SPAM_CATEGORIES } from "./score";
import type { NumberReputation } from "./tables";

const NUMBER_LOCK_NAMESPACE = 1;
/** PostgreSQL's lock table is small, so numbers share this many locks. A prime spreads round numbers. */
const NUMBER_LOCK_COUNT = 127;

// Hours, because the length of an interval in days depends on the session's time zone.
const REPORT_WINDOW = sql.raw(`interval '${REPORT_WINDOW_DAYS * 24} hours'`);
const RECENT_WINDOW = sql.raw(`interval '${RECENT_WINDOW_DAYS * 24} hours'`);

function listCountColumns(prefix: string): SQL {
  const categoryColumns = SPAM_CATEGORIES.map((category) => `${category}_count`);
  const columns = ["report_count", "recent_reporter_count", ...categoryColumns, "expires_at"];
  return sql.raw(columns.map((column) => prefix + column).join(", "));
}

const COUNT_COLUMNS = listCountColumns("");
const STORED_COUNTS = listCountColumns("stored.");
const NEW_COUNTS = listCountColumns("counts.");
const CATEGORY_SUMS = sql.raw(
  SPAM_CATEGORIES.map((category) => `coalesce(sum(count) filter (where category = '${category}'), 0)`).join(
    ", ",
  ),
);

export function isExpired({ expiresAt }: NumberReputation, now: Date): boolean {
  return expiresAt !== null && expiresAt <= now;
}

export function getLockId(number: string): number {
  return Number(number) % NUMBER_LOCK_COUNT;
}

/**
 * Serializes changes to the reports, complaints and counts of `numbers` until `transaction` ends. Call it
 * before writing any of those rows. Locks are taken in ascending order, so callers cannot deadlock.
 */
export async function lockNumbers(transaction: QueryExecutor, numbers: string[]): Promise<void> {
  const lockIds = [...new Set(numbers.map(getLockId))].sort((first, second) => first - second);
  await transaction.execute(sql`
    select pg_advisory_xact_lock(${NUMBER_LOCK_NAMESPACE}, lock_id)
    from unnest(${sql.param(lockIds)}::integer[]) as lock_id`);
}

/** Counts the reports and complaints of the distinct, locked `numbers` as of `now`, and stores what changed. */
export async function storeCounts(transaction: QueryExecutor, numbers: string[], now: Date): Promise<void> {
  const currentTime = sql`${now.toISOString()}::timestamptz`;
  const isCounted = sql`number = any(${sql.param(numbers)}::text[])
    and status in ('active', 'disputed') and created_at > ${currentTime} - ${REPORT_WINDOW}`;

  await transaction.execute(sql`
    with report_groups as (
      select number, category, count(*)::integer as count, min(created_at) as first_created_at,
        created_at > ${currentTime} - ${RECENT_WINDOW} as is_recent
      from spam_reports where ${isCounted}
      group by number, category, is_recent
    ), series_totals as (
      select *, sum(count) over (partition by number, series) as series_total
      from complaints where ${isCounted}
    ), ranked_complaints as (
      select *, rank() over (partition by number order by series_total desc, series) as series_rank
      from series_totals
    ), evidence as (
      select number, category, count, is_recent,
        first_created_at + case when is_recent then ${RECENT_WINDOW} else ${REPORT_WINDOW} end as expires_at
      from report_groups
      union all
      select number, category, count, false, created_at + ${REPORT_WINDOW}
      from ranked_complaints where series_rank = 1
      union all
      select unnest(${sql.param(numbers)}::text[]), null, 0, false, null
    ), counts (number, ${COUNT_COLUMNS}) as (
      select number, sum(count), coalesce(sum(count) filter (where is_recent), 0), ${CATEGORY_SUMS}, min(expires_at)
      from evidence group by number
    )
    merge into number_reputations as stored using counts on counts.number = stored.number
    when not matched then
      insert (number, ${COUNT_COLUMNS}, updated_at) values (counts.number, ${NEW_COUNTS}, ${currentTime})
    when matched and (${STORED_COUNTS}) is distinct from (${NEW_COUNTS}) then
      update set (${COUNT_COLUMNS}, updated_at) = (${NEW_COUNTS}, ${currentTime})`);
}

/** Brings the stored counts of the distinct `numbers` up to `now`, in a transaction of its own. */
export async function refreshCounts(database: QueryExecutor, numbers: string[], now: Date): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockNumbers(transaction, numbers);
    await storeCounts(transaction, numbers, now);
  });
}
