import { desc, eq, sql } from "drizzle-orm";

import { getOnlyRow } from "../database/rows";
import type { Dependencies } from "../dependencies";
import { businesses } from "../directory/tables";
import { isExpired, refreshCounts } from "./counts";
import type { Reputation } from "./schemas";
import { serializeReputation } from "./serialize";
import { numberReputations } from "./tables";

/** Returns the function that reads the current reputation of an E.164 number with one prepared statement. */
export function createReputationLookup({
  database,
  getCurrentTime,
}: Pick<Dependencies, "database" | "getCurrentTime">): (number: string) => Promise<Reputation> {
  const requestedNumber = sql`requested_number`;
  const { id, name, category, address, verified } = businesses;
  const business = database
    .select({ id, name, category, address, verified })
    .from(businesses)
    .where(eq(businesses.number, requestedNumber))
    .orderBy(desc(verified), id)
    .limit(1)
    .as("business");
  const statement = database
    .select({
      counts: numberReputations,
      business: {
        id: business.id,
        name: business.name,
        category: business.category,
        address: business.address,
        verified: business.verified,
      },
    })
    .from(sql`cast(${sql.placeholder("number")} as text) as requested_number`)
    .leftJoin(numberReputations, eq(numberReputations.number, requestedNumber))
    .leftJoinLateral(business, sql`true`)
    .prepare("look_up_reputation");

  return async (number) => {
    const now = getCurrentTime();
    let row = getOnlyRow(await statement.execute({ number }));
    if (row.counts && isExpired(row.counts, now)) {
      await refreshCounts(database, [number], now);
      row = getOnlyRow(await statement.execute({ number }));
    }
    return { ...serializeReputation(number, row.counts), business: row.business };
  };
}
