import type { Area } from "../area";

export const themesArea: Area = {};
