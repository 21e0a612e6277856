import type { Area } from "../area";

export const directoryArea: Area = {};
