import DataLoader from "dataloader";
import { desc, eq, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import type { Dependencies } from "../dependencies";
import { businesses } from "../directory/tables";
import { isExpired, refreshCounts } from "./counts";
import type { Reputation } from "./schemas";
import { serializeReputation } from "./serialize";
import { numberReputations } from "./tables";

const MAX_BATCH_SIZE = 100;

/** Returns one row for each element of the `numbers` placeholder, in order. */
function prepareLookupStatement(database: Database) {
  const { id, name, category, address, verified } = businesses;
  const business = database
    .select({
      summary: sql`json_build_object('id', ${id}, 'name', ${name}, 'category', ${category},
        'address', ${address}, 'verified', ${verified})`,
    })
    .from(businesses)
    .where(eq(businesses.number, sql`requested.number`))
    .orderBy(desc(verified), id)
    .limit(1);
  // The subquery hides the array's length from the planner, which would otherwise plan each call anew.
  const requestedNumbers = sql`unnest((select ${sql.placeholder("numbers")}::text[]))
    with ordinality as requested (number, position)`;

  return database
    .select({ counts: numberReputations, business: sql<Reputation["business"]>`${business}` })
    .from(requestedNumbers)
    .leftJoin(numberReputations, eq(numberReputations.number, sql`requested.number`))
    .orderBy(sql`requested.position`)
    .prepare("look_up_reputations");
}

/** Returns the function that reads the current reputation of an E.164 number. Nothing is cached. */
export function createReputationLookup({
  database,
  getCurrentTime,
}: Pick<Dependencies, "database" | "getCurrentTime">): (number: string) => Promise<Reputation> {
  const statement = prepareLookupStatement(database);
  // Lookups that arrive in one turn of the event loop share a round trip to the database.
  const loader = new DataLoader((numbers: readonly string[]) => statement.execute({ numbers }), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });

  return async (number) => {
    const now = getCurrentTime();
    let row = await loader.load(number);
    if (row.counts && isExpired(row.counts, now)) {
      await refreshCounts(database, [number], now);
      row = await loader.load(number);
    }
    return { ...serializeReputation(number, row.counts), business: row.business };
  };
}
