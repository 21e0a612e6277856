import type { Area } from "../area";

export const mapsArea: Area = {};
