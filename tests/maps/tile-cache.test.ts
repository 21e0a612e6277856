import { seedTileCache } from "@/adapters/directory/tile-cache";

const mockCopies = [];

/** As in an Android release build: `fromModule` gives a resource name, and only a download makes a file. */
jest.mock("expo-asset", () => ({
  Asset: class Asset {
    constructor({ uri }) {
      this.uri = uri;
    }
    static fromModule() {
      return Object.assign(new Asset({ uri: "assets_maptiles_0_0_0" }), {
        localUri: "assets_maptiles_0_0_0",
      });
    }
    async downloadAsync() {
      this.localUri ??= `file:///cache/${this.uri}.png`;
      return this;
    }
  },
}));

jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: class {},
  File: class {
    parentDirectory = { create() {} };
    constructor(...segments) {
      this.path = segments.at(-1);
    }
    async copy(destination) {
      mockCopies.push([this.path, destination.path]);
    }
  },
}));

test("copies a bundled tile that Android holds as a resource into the cache", async () => {
  await seedTileCache({ addresses: ["0/0/0"], findTile: () => 1 });

  expect(mockCopies).toEqual([["file:///cache/assets_maptiles_0_0_0.png", "0/0/0"]]);
});
