import type { Services } from "@/lib/services/services";

import type { Fakes } from "./fakes/fakes";
import { createCommonStandIns } from "./stand-ins/common";
import { createContactsStandIns } from "./stand-ins/contacts";
import { createDirectoryStandIns } from "./stand-ins/directory";
import { createOperatorStandIns } from "./stand-ins/operator";
import { createRecordingsStandIns } from "./stand-ins/recordings";
import { createSystemStandIns } from "./stand-ins/system";
import { createTodayStandIns } from "./stand-ins/today";
import { createVideoStandIns } from "./stand-ins/video";

/** The fakes, except where a real adapter or a browser stand-in does the job here. */
export function createDevServices(fakes: Fakes): Services {
  return {
    ...fakes,
    ...createCommonStandIns(fakes),
    ...createSystemStandIns(fakes),
    ...createContactsStandIns(fakes),
    ...createDirectoryStandIns(fakes),
    ...createRecordingsStandIns(fakes),
    ...createVideoStandIns(),
    ...createOperatorStandIns(fakes),
    ...createTodayStandIns(),
  };
}
