import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { importListings } from "../../dev/directory/import-listings";
import { importBusinesses } from "../../src/directory/import/import-businesses";
import { createImportReporter } from "../../src/imports/reporter";
import { createTemporaryDirectory } from "../support/temporary-directory";
import { startTestServer } from "../support/test-server";

export const DEFAULT_LISTING = {
  name: "Harbor Dental",
  number: "+14155550126",
  category: "shop",
  address: "1 Main Street",
  lat: 37.79,
  lon: -122.4,
  verified: false,
};

/** Starts a server whose directory holds `listings`: names, or columns over `DEFAULT_LISTING`. */
export async function startDirectoryServer(listings = []) {
  const server = await startTestServer();
  const rows = listings.map((listing) => ({
    ...DEFAULT_LISTING,
    ...(typeof listing === "string" ? { name: listing } : listing),
  }));
  await importListings(server.dependencies, rows);

  async function searchBusinesses(query = {}) {
    return (await server.guest.get("/businesses").query(query).expect(200)).body.items;
  }

  async function importPath(path) {
    const messages = [];
    const reporter = createImportReporter({ log: (message) => messages.push(message), error() {} });
    const summary = await importBusinesses(server.database, {
      path,
      homeRegion: "US",
      now: new Date(),
      reporter,
    });
    return { ...summary, messages };
  }

  return {
    ...server,
    searchBusinesses,
    searchNames: async (query) => (await searchBusinesses(query)).map((business) => business.name),
    getBusiness: async (id) => (await server.guest.get(`/businesses/${id}`).expect(200)).body,
    importPath,
    async importFile(name, content) {
      const path = join(await createTemporaryDirectory(), name);
      await writeFile(path, content);
      return importPath(path);
    },
  };
}
