import type { CountryCode } from "libphonenumber-js/max";
import type { PoolClient } from "pg";

import { InvalidRowError } from "../../imports/csv-rows";
import type { ImportReporter } from "../../imports/reporter";
import { OSM_SOURCE_PREFIX } from "../schemas";
import { readOsmBlocks, type OsmElement } from "./osm-blocks";
import { createOutlineTables, listMembers, resolveOutlines } from "./osm-outlines";
import { hasPhoneTag, parseOsmTags } from "./osm-tags";
import { appendRows, stageBusinesses, type ImportedBusiness } from "./staging";

/** Stages every node, way and relation that has a phone tag, and returns the counts of staged and skipped ones. */
export async function stageOsmFile(
  client: PoolClient,
  path: string,
  homeRegion: CountryCode,
  reporter: ImportReporter,
) {
  let skippedCount = 0;

  function reportSkippedElement(sourceKey: string, reason: string) {
    skippedCount += 1;
    reporter.reportMessage(`Skipped ${sourceKey.slice(OSM_SOURCE_PREFIX.length)}: ${reason}`);
  }

  function parseElement(element: OsmElement): ImportedBusiness | undefined {
    if (!element.tags || !hasPhoneTag(element.tags)) return undefined;
    const sourceKey = `${OSM_SOURCE_PREFIX}${element.type}/${element.id}`;
    const { lat, lon } = element.type === "node" ? element : { lat: null, lon: null };
    try {
      return { sourceKey, ...parseOsmTags(element.tags, homeRegion), lat, lon, verified: null };
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      reportSkippedElement(sourceKey, error.message);
      return undefined;
    }
  }

  async function* readBusinesses(): AsyncGenerator<ImportedBusiness[]> {
    let elementCount = 0;
    for await (const block of readOsmBlocks(path, true)) {
      const entries = block.flatMap((element) => {
        const business = parseElement(element);
        return business ? [{ business, members: listMembers(business.sourceKey, element) }] : [];
      });
      await appendRows(
        client,
        "outline_members",
        entries.flatMap(({ members }) => members),
      );
      elementCount += block.length;
      reporter.reportProgress("Elements read", elementCount);
      yield entries.map(({ business }) => business);
    }
  }

  await createOutlineTables(client);
  const rowCount = await stageBusinesses(client, readBusinesses());
  await resolveOutlines(client, path, reporter);
  const { rows: unresolvedRows } = await client.query<{ source_key: string }>(
    "delete from staged_businesses where lat is null returning source_key",
  );
  for (const row of unresolvedRows) reportSkippedElement(row.source_key, "the file holds none of its nodes");
  return { rowCount, skippedCount };
}
