import type { Area } from "./area";
import { accountArea } from "./account/area";
import { authArea } from "./auth/area";
import { directoryArea } from "./directory/area";
import { healthArea } from "./health/area";
import { mapsArea } from "./maps/area";
import { mediaArea } from "./media/area";
import { moderationArea } from "./moderation/area";
import { operatorArea } from "./operator/area";
import { rateLimitsArea } from "./rate-limits/area";
import { reputationArea } from "./reputation/area";
import { themesArea } from "./themes/area";
import { todayArea } from "./today/area";
import { transcriptsArea } from "./transcripts/area";
import { videoArea } from "./video/area";
import { voiceMessagesArea } from "./voice-messages/area";

const areas: Area[] = [
  reputationArea,
  healthArea,
  authArea,
  directoryArea,
  moderationArea,
  mapsArea,
  mediaArea,
  transcriptsArea,
  voiceMessagesArea,
  videoArea,
  operatorArea,
  themesArea,
  todayArea,
  accountArea,
  rateLimitsArea,
];

export const routes = areas.flatMap((area) => area.routes ?? []);
export const jobs = areas.flatMap((area) => area.jobs ?? []);
export const events = areas.flatMap((area) => area.events ?? []);
export const messages = areas.flatMap((area) => area.messages ?? []);
