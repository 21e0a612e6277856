import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";

import { expect, test } from "vitest";

import { createMapsGateways } from "../../src/maps/gateways";
import { createTemporaryDirectory } from "../directory/support";
import { createTestDatabase } from "../support/test-database";
import { startTestServer } from "../support/test-server";

const { SAMPLE_DATA_DIRECTORY } = process.env;

function runScript(name, scriptArguments, environment = {}) {
  return promisify(execFile)("npm", ["run", name, "--", ...scriptArguments], {
    env: { ...process.env, ...environment },
  });
}

test.skipIf(!SAMPLE_DATA_DIRECTORY)(
  "imports a real extract and walks to its nearest restaurant",
  { timeout: 180_000 },
  async () => {
    const extractPath = join(SAMPLE_DATA_DIRECTORY, "osm/sf-downtown.osm.pbf");
    const environment = { DATABASE_URL: await createTestDatabase() };
    const graphDirectory = join(await createTemporaryDirectory(), "graph");

    const { stdout } = await runScript("import:businesses", [extractPath], environment);
    await runScript("build:routing-graph", [extractPath, graphDirectory]);
    const { guest } = await startTestServer({
      environment,
      ...createMapsGateways({ ROUTING_GRAPH_DIRECTORY: graphDirectory }),
    });
    const search = await guest.get("/businesses?category=restaurant&lat=37.7936&lon=-122.3965&sort=distance");
    const [{ lat, lon, distanceM }] = search.body.items;
    const route = await guest.get(`/route?from=37.7936,-122.3965&to=${lat},${lon}&mode=walking`);

    expect(stdout).toMatch(/Added: 1,\d{3}\./);
    expect(route.body.distanceM).toBeGreaterThan(distanceM / 2);
    expect(route.body.distanceM).toBeLessThan(distanceM * 4);
  },
);
