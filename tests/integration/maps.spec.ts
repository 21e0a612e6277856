import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { openBusiness, waitForMap } from "../directory/browser-steps";
import { startApiServer } from "../support/browser/api-server";
import { expect, test } from "../support/browser/fixtures";

const { SAMPLE_DATA_DIRECTORY } = process.env;

function runServerScript(name, scriptArguments, environment = {}) {
  return promisify(execFile)("npm", ["run", name, "--", ...scriptArguments], {
    cwd: "server",
    env: { ...process.env, ...environment },
  });
}

/** The name of a restaurant from the extract, a short walk from the simulated phone. */
async function findImportedRestaurant(apiUrl) {
  const response = await fetch(
    `${apiUrl}/businesses?category=restaurant&sort=distance&lat=37.7936&lon=-122.3965&limit=50`,
  );
  const { items } = await response.json();
  return items.find((business) => business.isFromOpenStreetMap && business.distanceM > 300).name;
}

test("a real extract imports, routes and displays through the documented commands", async ({
  openPhone,
}, testInfo) => {
  test.skip(!SAMPLE_DATA_DIRECTORY, "SAMPLE_DATA_DIRECTORY is not set");
  const extractPath = join(SAMPLE_DATA_DIRECTORY, "osm/sf-downtown.osm.pbf");
  const graphDirectory = await mkdtemp(join(tmpdir(), "ringwell-graph-"));
  await runServerScript("build:routing-graph", [extractPath, graphDirectory]);
  const server = await startApiServer({
    environment: {
      ROUTING_GRAPH_DIRECTORY: graphDirectory,
      MAP_TILES_PATH: join(SAMPLE_DATA_DIRECTORY, "osm/sf-downtown-tiles"),
    },
  });

  try {
    const { stdout } = await runServerScript("import:businesses", [extractPath], {
      DATABASE_URL: server.databaseUrl,
    });
    const phone = await openPhone({ apiUrl: server.url });
    await openBusiness(phone, await findImportedRestaurant(server.url));
    await phone.pressButton("Directions");

    expect(stdout).toMatch(/Added: 1,\d{3}\./);
    await expect(phone.page.getByTestId("route-line")).toBeVisible();
    await expect(phone.getByText(/^Walk \d min · 0\.\d mi$/)).toBeVisible();
    await expect(phone.getByText("© OpenStreetMap contributors", { exact: true })).toBeVisible();
    await waitForMap(phone);
    await phone.page.screenshot({ path: testInfo.outputPath("route.png") });
  } finally {
    await server.stop();
    await rm(graphDirectory, { recursive: true });
  }
});
