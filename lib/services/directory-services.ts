import type { MapService } from "./maps";

export interface DirectoryServices {
  maps: MapService;
}
