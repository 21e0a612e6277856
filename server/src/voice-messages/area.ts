import type { Area } from "../area";

export const voiceMessagesArea: Area = {};
