import type { ComponentType } from "react";

import type { Schemas } from "@/lib/api/types";

import type { Position } from "./location";

export interface MapCamera {
  center: Position;
  /** At zoom `z`, the world is 256 × 2^z points wide. */
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export type MapInfo = Schemas["MapInfo"];

export interface TileServer extends MapInfo {
  /** Contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  isOffline: boolean;
}

export interface MapSurfaceProps {
  size: MapSize;
  tileServer: TileServer;
  tileBundle: TileBundle | null;
  camera: MapCamera;
  /**
   * Called when the user pans or zooms. It takes a function, because several gesture events can arrive between
   * two renders. Without it, the map does not react to touch.
   */
  onCameraChange?(getNextCamera: (current: MapCamera) => MapCamera): void;
  pin?: Position;
  userPosition?: Position;
  route?: Position[];
}

/** The low zoom levels that `npm run bundle:tiles` put into the app. */
export interface TileBundle {
  info: MapInfo;
  /** The highest bundled level. `info.maxZoom` is the server's. */
  maxZoom: number;
  /** The `z/x/y` of every tile. */
  addresses: string[];
  /** Returns the asset module of the tile at `z/x/y`. */
  findTile(address: string): number | undefined;
}

export interface MapService {
  /** Null where the platform's map view cannot run; the app then draws the tiles itself. */
  NativeMap: ComponentType<MapSurfaceProps> | null;
  tileBundle: TileBundle | null;
  /** A link that opens directions to `destination` in the phone's maps app. */
  buildDirectionsUrl(destination: Position & { name: string }, mode: Schemas["TravelMode"]): string;
}
