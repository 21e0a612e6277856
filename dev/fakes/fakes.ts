import { createCommonFakes } from "./common";
import { createContactsFakes } from "./contacts";
import { createDirectoryFakes } from "./directory";
import { createOperatorFakes } from "./operator";
import { createRecordingsFakes } from "./recordings";
import { createSystemFakes } from "./system";
import { createTodayFakes } from "./today";
import { createVideoFakes } from "./video";
import type { Connection } from "./common/network";

/** An in-memory fake of each device interface. `connection` is the real server or the fake API. */
export function createFakes(connection: Connection) {
  return {
    ...createCommonFakes(connection),
    ...createSystemFakes(),
    ...createContactsFakes(),
    ...createDirectoryFakes(),
    ...createRecordingsFakes(),
    ...createVideoFakes(),
    ...createOperatorFakes(),
    ...createTodayFakes(),
  };
}

export type Fakes = ReturnType<typeof createFakes>;
