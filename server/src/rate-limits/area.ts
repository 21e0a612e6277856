import { lt } from "drizzle-orm";

import type { Area } from "../area";
import type { Job } from "../jobs/job";
import { rateLimits } from "./tables";

export const deleteExpiredRateLimitsJob: Job = {
  name: "delete_expired_rate_limits",
  schedule: "47 * * * *",
  async run({ database, getCurrentTime }) {
    await database.delete(rateLimits).where(lt(rateLimits.expire, getCurrentTime().getTime()));
  },
};

export const rateLimitsArea: Area = { jobs: [deleteExpiredRateLimitsJob] };
