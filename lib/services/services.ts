import type { CommonServices } from "./common-services";
import type { ContactsServices } from "./contacts-services";
import type { DirectoryServices } from "./directory-services";
import type { OperatorServices } from "./operator-services";
import type { RecordingsServices } from "./recordings-services";
import type { SystemServices } from "./system-services";
import type { TodayServices } from "./today-services";
import type { VideoServices } from "./video-services";

/** Everything that the app needs from the device. `index.ts` passes adapters; `dev/` and tests pass stand-ins. */
export type Services = CommonServices &
  SystemServices &
  ContactsServices &
  DirectoryServices &
  RecordingsServices &
  VideoServices &
  OperatorServices &
  TodayServices;
