import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { desc, gt } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "../database/connection";
import { defineRoute } from "../http/route";
import { isExpired, refreshCounts } from "./counts";
import { reputationSummarySchema } from "./schemas";
import { serializeReputation } from "./serialize";
import { numberReputations, type NumberReputation } from "./tables";

const TOP_NUMBER_COUNT = 5_000;
const PROXY_CACHE_SEC = 300;

const topListSchema = z.object({ items: z.array(reputationSummarySchema) });

/** Expiry only lowers a count, so the list is correct as soon as none of its own rows has expired. */
async function findTopCounts(database: Database, now: Date): Promise<NumberReputation[]> {
  const rows = await database
    .select()
    .from(numberReputations)
    .where(gt(numberReputations.reportCount, 0))
    .orderBy(desc(numberReputations.reportCount), numberReputations.number)
    .limit(TOP_NUMBER_COUNT);
  const expiredNumbers = rows.filter((row) => isExpired(row, now)).map((row) => row.number);
  if (expiredNumbers.length === 0) return rows;

  await refreshCounts(database, expiredNumbers, now);
  return findTopCounts(database, now);
}

async function renderTopList(database: Database, now: Date) {
  const rows = await findTopCounts(database, now);
  const items = rows.map((row) => serializeReputation(row.number, row));
  const json = JSON.stringify(topListSchema.parse({ items }));
  const etag = `W/"${createHash("sha256").update(json).digest("base64url")}"`;
  return { json, etag, compressedJson: await promisify(gzip)(json) };
}

export const listTopReputationsRoute = defineRoute(
  {
    operationId: "listTopReputations",
    summary: "List the 5,000 most reported numbers; answers 304 to a matching If-None-Match",
    method: "get",
    path: "/reputation/top",
    access: "guest",
    response: topListSchema,
  },
  ({ database, getCurrentTime }) => {
    // Concurrent requests share one rendering.
    let pendingList: ReturnType<typeof renderTopList> | undefined;

    return async ({ request, response }) => {
      pendingList ??= renderTopList(database, getCurrentTime()).finally(() => (pendingList = undefined));
      const { json, etag, compressedJson } = await pendingList;

      response.type("json").vary("Accept-Encoding");
      response.set({ ETag: etag, "Cache-Control": `public, max-age=0, s-maxage=${PROXY_CACHE_SEC}` });
      // `request.fresh` is false under `no-cache`, which fetch adds to every conditional request.
      if (request.get("If-None-Match")?.includes(etag)) response.status(304).end();
      else if (request.acceptsEncodings("gzip"))
        response.set("Content-Encoding", "gzip").send(compressedJson);
      else response.send(json);
      return undefined;
    };
  },
);
