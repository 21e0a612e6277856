import type { Area } from "../area";

export const reputationArea: Area = {};
