import { mkdir, readdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import sharp from "sharp";
import { expect, test } from "vitest";

import { createMapsGateways } from "../../src/maps/gateways";
import { bundleTiles } from "../../src/maps/tiles/bundle";
import { openTileSource } from "../../src/maps/tiles/open-tile-source";
import { createTemporaryDirectory } from "../support/temporary-directory";
import { startTestServer } from "../support/test-server";

const TILE_PATHS = ["1/0/0.png", "2/0/1.png", "2/1/1.png"];

/** Each tile's content is its own path, nine bytes long. */
async function createTileDirectory() {
  const directory = await createTemporaryDirectory();
  for (const path of TILE_PATHS) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), path);
  }
  return directory;
}

/** Writes an uncompressed PMTiles 3 archive whose only tile, 0/0/0, is `content`. */
async function createTileArchive(content) {
  const rootDirectory = Buffer.from([1, 0, 1, content.length, 1]);
  const header = Buffer.alloc(127);
  header.write("PMTiles\x03");
  header.writeBigUInt64LE(127n, 8);
  header.writeBigUInt64LE(BigInt(rootDirectory.length), 16);
  header.writeBigUInt64LE(BigInt(127 + rootDirectory.length), 56);
  header.set([1, 1, 2], 97);
  const path = join(await createTemporaryDirectory(), "map.pmtiles");
  await writeFile(path, Buffer.concat([header, rootDirectory, Buffer.from(content)]));
  return path;
}

async function listBundledTiles(directory) {
  return (await readdir(directory, { recursive: true })).filter((path) => path.endsWith(".png")).sort();
}

test("serves a cacheable tile from a directory", async () => {
  const { guest } = await startTestServer(
    createMapsGateways({ MAP_TILES_PATH: await createTileDirectory() }),
  );

  const { body, headers } = await guest.get("/tiles/2/0/1.png");

  expect(body.toString()).toBe("2/0/1.png");
  expect(headers).toMatchObject({ "content-type": "image/png", "cache-control": "public, max-age=2592000" });
});

test("serves a tile from a PMTiles archive", async () => {
  const { guest } = await startTestServer(
    createMapsGateways({ MAP_TILES_PATH: await createTileArchive("world") }),
  );

  expect((await guest.get("/tiles/0/0/0.png")).body.toString()).toBe("world");
});

test("describes the zoom range and the credit", async () => {
  const environment = { MAP_TILES_PATH: await createTileDirectory(), MAP_ATTRIBUTION: "© Survey" };
  const { guest } = await startTestServer(createMapsGateways(environment));

  expect((await guest.get("/map")).body).toEqual({ attribution: "© Survey", minZoom: 1, maxZoom: 2 });
});

test("serves a transparent tile where the map has none", async () => {
  const { guest } = await startTestServer(
    createMapsGateways({ MAP_TILES_PATH: await createTileDirectory() }),
  );

  const { body } = await guest.get("/tiles/2/3/3.png").expect(200);

  const alphaValues = await sharp(body).extractChannel("alpha").raw().toBuffer();
  expect(alphaValues.equals(Buffer.alloc(256 * 256))).toBe(true);
});

test.each(["/tiles/2/4/0.png", "/tiles/2/..%2F1%2F0/0.png"])("refuses %s with a 400", async (path) => {
  const { guest } = await startTestServer(
    createMapsGateways({ MAP_TILES_PATH: await createTileDirectory() }),
  );

  expect((await guest.get(path)).status).toBe(400);
});

test("refuses to start with a tile path that does not exist", () => {
  expect(() => createMapsGateways({ MAP_TILES_PATH: "/missing" })).toThrow("/missing is neither a directory");
});

test("bundles only whole zoom levels that fit the limit, replacing an earlier bundle", async () => {
  const source = openTileSource(await createTileDirectory(), "© Survey");
  const outputDirectory = await createTemporaryDirectory();
  await bundleTiles(source, outputDirectory, 27);
  expect(await listBundledTiles(outputDirectory)).toEqual(TILE_PATHS);

  await bundleTiles(source, outputDirectory, 26);

  expect(await listBundledTiles(outputDirectory)).toEqual(["1/0/0.png"]);
});

test("bundles the tiles of a PMTiles archive", async () => {
  const outputDirectory = await createTemporaryDirectory();

  await bundleTiles(openTileSource(await createTileArchive("world"), "© Survey"), outputDirectory, 100);

  expect(await listBundledTiles(outputDirectory)).toEqual(["0/0/0.png"]);
});
