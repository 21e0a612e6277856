import { subDays } from "date-fns";
import { lt } from "drizzle-orm";

import type { Job } from "../jobs/job";
import { videoCalls } from "./tables";

export const RETENTION_DAYS = 7;

/** Removes missed calls that no phone collected, and calls that both phones abandoned. */
export const deleteStaleCallsJob: Job = {
  name: "delete_stale_video_calls",
  schedule: "17 * * * *",
  async run({ database, getCurrentTime }) {
    await database
      .delete(videoCalls)
      .where(lt(videoCalls.createdAt, subDays(getCurrentTime(), RETENTION_DAYS)));
  },
};
