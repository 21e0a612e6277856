import { z } from "zod";

export const MAX_ZOOM = 22;

export const mapInfoSchema = z
  .object({
    attribution: z.string().describe("The credit that every map view must show"),
    minZoom: z.int(),
    maxZoom: z.int(),
  })
  .meta({ id: "MapInfo" });

export type MapInfo = z.infer<typeof mapInfoSchema>;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** PNG tiles in the XYZ scheme, where `y` grows southward. */
export interface TileSource {
  getInfo(): Promise<MapInfo>;
  readTile(address: TileAddress): Promise<Buffer | undefined>;
}

export interface ListableTileSource extends TileSource {
  /** Yields every address at `zoom` that may have a tile. */
  listAddresses(zoom: number): AsyncIterable<TileAddress>;
}
