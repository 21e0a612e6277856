import type { PoolClient } from "pg";

import type { CopyValue } from "../../imports/copy";
import type { ImportReporter } from "../../imports/reporter";
import { readOsmBlocks, type OsmElement } from "./osm-blocks";
import { appendRows } from "./staging";

/*
 * A way holds only the IDs of its nodes, and a relation those of its ways. The IDs wait in a temporary table
 * while further passes over the file look them up, so memory does not grow with the file.
 */

/** Returns rows of `outline_members`. */
export function listMembers(sourceKey: string, element: OsmElement): CopyValue[][] {
  if (element.type === "node") return [];
  const members =
    element.type === "way" ? element.refs.map((ref) => ({ type: "node", ref })) : element.members;
  return members.filter(({ type }) => type !== "relation").map(({ type, ref }) => [sourceKey, type, ref]);
}

export async function createOutlineTables(client: PoolClient): Promise<void> {
  await client.query(`
    create temporary table outline_members (source_key text, type text, id bigint);
    create index on outline_members (type, id);
    create temporary table outline_points (source_key text, lat float8, lon float8)`);
}

/** Streams the members of `type` with the source key of the outline that each belongs to. */
async function* readMembers(
  client: PoolClient,
  path: string,
  type: "node" | "way",
  reporter: ImportReporter,
) {
  const { rowCount } = await client.query("select from outline_members where type = $1 limit 1", [type]);
  if (!rowCount) return;

  let elementCount = 0;
  for await (const block of readOsmBlocks(path, false)) {
    elementCount += block.length;
    reporter.reportProgress(`Elements searched for outline ${type}s`, elementCount);
    const elements = new Map(
      block.filter((element) => element.type === type).map((element) => [element.id, element]),
    );
    if (elements.size === 0) continue;

    const ids = Float64Array.from(elements.keys()).sort();
    const { rows } = await client.query<{ sourceKey: string; id: number }>(
      `select source_key as "sourceKey", id::float8 from outline_members where type = $1 and id between $2 and $3`,
      [type, ids[0], ids.at(-1)],
    );
    yield rows.flatMap(({ sourceKey, id }) => {
      const element = elements.get(id);
      return element ? [{ sourceKey, element }] : [];
    });
  }
}

/** Sets the position of each staged outline to the centre of its bounding box. */
export async function resolveOutlines(
  client: PoolClient,
  path: string,
  reporter: ImportReporter,
): Promise<void> {
  await client.query("analyze outline_members");
  for await (const ways of readMembers(client, path, "way", reporter)) {
    const nodeMembers = ways.flatMap(({ sourceKey, element }) => listMembers(sourceKey, element));
    await appendRows(client, "outline_members", nodeMembers);
  }
  for await (const nodes of readMembers(client, path, "node", reporter)) {
    const points = nodes.flatMap(({ sourceKey, element }) =>
      element.type === "node" ? [[sourceKey, element.lat, element.lon]] : [],
    );
    await appendRows(client, "outline_points", points);
  }
  await client.query(`
    update staged_businesses as staged set lat = centre.lat, lon = centre.lon
    from (
      select source_key, round((min(lat) + max(lat)) / 2 * 1e7) / 1e7 as lat,
        round((min(lon) + max(lon)) / 2 * 1e7) / 1e7 as lon
      from outline_points group by source_key
    ) as centre
    where centre.source_key = staged.source_key`);
}
