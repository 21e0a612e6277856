import type { Area } from "../area";
import { deleteExpiredComplaintsJob, refreshExpiredCountsJob } from "./decay";
import { createReportRoute, getReputationRoute, listReportsRoute, withdrawReportRoute } from "./routes";
import { reputationUpdatedEvent } from "./schemas";
import { deleteOldSubmissionsJob } from "./submissions";
import { listTopReputationsRoute } from "./top";

export const reputationArea: Area = {
  // `/reputation/top` precedes `/reputation/{number}`, which would match it.
  routes: [
    listTopReputationsRoute,
    getReputationRoute,
    createReportRoute,
    listReportsRoute,
    withdrawReportRoute,
  ],
  jobs: [refreshExpiredCountsJob, deleteExpiredComplaintsJob, deleteOldSubmissionsJob],
  events: [reputationUpdatedEvent],
};
