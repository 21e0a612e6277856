import type { Area } from "../area";

export const videoArea: Area = {};
