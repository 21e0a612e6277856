import { inArray, sql, type SQL } from "drizzle-orm";
import type { CountryCode } from "libphonenumber-js/max";
import { z } from "zod";

import type { QueryExecutor } from "../../database/connection";
import { decodeCursor, encodeCursor } from "../../http/cursor";
import type { Coordinates } from "../geography";
import { businesses, type Business } from "../tables";
import {
  buildCorrectedConditions,
  buildMatchConditions,
  splitQuery,
  type MatchConditions,
  type SearchMode,
} from "./conditions";
import { createDistanceOrder, scanInOrder, type SortPosition } from "./ordered-scan";
import { findCorrections } from "./spelling";

export interface SearchOptions {
  query: string;
  mode: SearchMode;
  /** Empty for every category. */
  categories: string[];
  /** Orders by distance from this point instead of by relevance. */
  nearestTo?: Coordinates;
  limit: number;
  cursor?: string;
}

interface Match extends SortPosition {
  tierIndex: number;
}

const cursorShape = { isCorrected: z.boolean(), tierIndex: z.int().min(0), id: z.uuid() };
const distanceCursorSchema = z.object({ ...cursorShape, sortKey: z.number() });
const relevanceCursorSchema = z.object({ ...cursorShape, sortKey: z.string().regex(/^[^\0]*$/) });

/** Returns up to `limit + 1` matches, tier by tier. Distance order has one tier. */
async function findMatches(
  executor: QueryExecutor,
  conditions: MatchConditions,
  { categories, nearestTo, limit }: SearchOptions,
  after?: Match,
): Promise<Match[]> {
  const order = nearestTo ? createDistanceOrder(nearestTo) : conditions.nameOrder;
  const tiers = [...(nearestTo ? [] : conditions.preferredTiers), { condition: conditions.any }];
  const filters: SQL[] = categories.length > 0 ? [sql`category in ${categories}`] : [];
  const matches: Match[] = [];

  for (const [tierIndex, { condition, isNameRange }] of tiers.entries()) {
    if (tierIndex >= (after?.tierIndex ?? 0) && matches.length <= limit) {
      const positions = await scanInOrder(executor, {
        order,
        range: isNameRange ? condition : undefined,
        condition: sql.join([condition, ...filters], sql` and `),
        after: tierIndex === after?.tierIndex ? after : undefined,
        limit: limit + 1 - matches.length,
      });
      matches.push(...positions.map((position) => ({ ...position, tierIndex })));
    }
    filters.push(sql`not (${condition})`);
  }
  return matches;
}

async function findCorrectedMatches(executor: QueryExecutor, options: SearchOptions, after?: Match) {
  const alternatives: string[][] = [];
  for (const word of splitQuery(options.query)) {
    alternatives.push([...new Set([word, ...(await findCorrections(executor, word))])]);
  }
  if (alternatives.every((words) => words.length === 1)) return [];
  return findMatches(executor, buildCorrectedConditions(alternatives), options, after);
}

async function readBusinesses(executor: QueryExecutor, ids: string[]): Promise<Business[]> {
  const rows = await executor.select().from(businesses).where(inArray(businesses.id, ids));
  return rows.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

/** Returns one page of results. Typos are corrected only if the query as typed matches nothing. */
export async function searchBusinesses(
  executor: QueryExecutor,
  homeRegion: CountryCode,
  options: SearchOptions,
) {
  const cursorSchema = options.nearestTo ? distanceCursorSchema : relevanceCursorSchema;
  const after = options.cursor ? decodeCursor(cursorSchema, options.cursor) : undefined;

  const exactMatches = after?.isCorrected
    ? []
    : await findMatches(
        executor,
        buildMatchConditions(options.query, options.mode, homeRegion),
        options,
        after,
      );
  const isCorrected = after?.isCorrected ?? exactMatches.length === 0;
  const matches = isCorrected ? await findCorrectedMatches(executor, options, after) : exactMatches;

  const page = matches.slice(0, options.limit);
  const ids = page.map((match) => match.id);
  return {
    items: await readBusinesses(executor, ids),
    nextCursor: matches.length > page.length ? encodeCursor({ ...page.at(-1), isCorrected }) : null,
  };
}
