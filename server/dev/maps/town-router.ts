import { createHash, randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import type { OsmElement } from "../../src/directory/import/osm-blocks";
import { buildRoutingGraph, isRoutingGraph } from "../../src/maps/routing/graph";
import type { Router } from "../../src/maps/routing/router";
import { createValhallaRouter } from "../../src/maps/routing/valhalla-router";
import { encodeOsmFile } from "./osm-writer";
import { listStreets, projectPoint, type GridPoint } from "./town-plan";

const CACHE_DIRECTORY = fileURLToPath(new URL("../../.cache", import.meta.url));

function listStreetElements(): OsmElement[] {
  const nodes = new Map<string, OsmElement>();
  function getNodeId(point: GridPoint): number {
    const node = nodes.get(point.join()) ?? { type: "node", id: nodes.size + 1, ...projectPoint(point) };
    nodes.set(point.join(), node);
    return node.id;
  }
  const ways = listStreets().map(({ name, kind, points, isOneWay }, index): OsmElement => ({
    type: "way",
    id: index + 1,
    refs: points.map(getNodeId),
    tags: { highway: kind, oneway: isOneWay ? "yes" : "no", ...(name && { name }) },
  }));
  return [...nodes.values(), ...ways];
}

/** Builds the town's graph as the operator's command would, once for each version of the plan. */
async function openTownGraph(): Promise<Router> {
  const extract = encodeOsmFile(listStreetElements());
  const graphDirectory = join(
    CACHE_DIRECTORY,
    `town-graph-${createHash("sha1").update(extract).digest("hex")}`,
  );
  if (!isRoutingGraph(graphDirectory)) {
    const extractPath = join(tmpdir(), `ringwell-town-${randomUUID()}.osm.pbf`);
    await writeFile(extractPath, extract);
    try {
      await buildRoutingGraph(extractPath, graphDirectory);
    } catch (error) {
      // Another process may have finished the same graph first.
      if (!isRoutingGraph(graphDirectory)) throw error;
    } finally {
      await rm(extractPath);
    }
  }
  return createValhallaRouter(graphDirectory);
}

/** The graph is built with the first request, so that the server starts without delay. */
export function createTownRouter(): Router {
  let router: Promise<Router> | undefined;
  return {
    findRoute: async (from, to, mode) => (await (router ??= openTownGraph())).findRoute(from, to, mode),
  };
}
