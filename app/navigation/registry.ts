import { contactsArea } from "@/app/contacts/area";
import { directoryArea } from "@/app/directory/area";
import { keypadArea } from "@/app/keypad/area";
import { numberDetailArea } from "@/app/number-detail/area";
import { operatorArea } from "@/app/operator/area";
import { protectionArea } from "@/app/protection/area";
import { recentsArea } from "@/app/recents/area";
import { recordingsArea } from "@/app/recordings/area";
import { settingsArea } from "@/app/settings/area";
import { signInArea } from "@/app/sign-in/area";
import { systemArea } from "@/app/system/area";
import { todayArea } from "@/app/today/area";
import { videoArea } from "@/app/video/area";

import type { AppArea } from "./area";

/** In the order of their tabs. */
export const areas: AppArea[] = [
  keypadArea,
  recentsArea,
  contactsArea,
  directoryArea,
  todayArea,
  recordingsArea,
  videoArea,
  operatorArea,
  protectionArea,
  settingsArea,
  signInArea,
  numberDetailArea,
  systemArea,
];
