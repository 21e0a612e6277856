import type { Area } from "../area";

export const transcriptsArea: Area = {};
