import type { Area } from "../area";

export const operatorArea: Area = {};
