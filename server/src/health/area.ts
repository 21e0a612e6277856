import { setTimeout } from "node:timers/promises";

import { z } from "zod";

import type { Area } from "../area";
import { isDatabaseAvailable } from "../database/connection";
import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";

const READINESS_TIMEOUT_MS = 5_000;

const healthSchema = z.object({ status: z.literal("ok") });

const getHealthRoute = defineRoute(
  {
    operationId: "getHealth",
    summary: "Check readiness: the database answers",
    method: "get",
    path: "/health",
    access: "guest",
    response: healthSchema,
  },
  ({ database }) =>
    async () => {
      const isReady = await Promise.race([
        isDatabaseAvailable(database),
        setTimeout(READINESS_TIMEOUT_MS, false, { ref: false }),
      ]);
      if (!isReady) throw new ProblemError(503, "database_unavailable", "The database does not answer");
      return { status: "ok" as const };
    },
);

const getLivenessRoute = defineRoute(
  {
    operationId: "getLiveness",
    summary: "Check liveness: the process answers",
    method: "get",
    path: "/health/live",
    access: "guest",
    response: healthSchema,
  },
  () => async () => ({ status: "ok" as const }),
);

export const healthArea: Area = { routes: [getHealthRoute, getLivenessRoute] };
