import { sql } from "drizzle-orm";
import { z } from "zod";

import type { Area } from "../area";
import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";

const getHealthRoute = defineRoute(
  {
    operationId: "getHealth",
    summary: "Check that the database answers",
    method: "get",
    path: "/health",
    access: "guest",
    response: z.object({ status: z.literal("ok") }),
  },
  ({ database }) =>
    async () => {
      await database.execute(sql`select 1`).catch(() => {
        throw new ProblemError(503, "database_unavailable", "The database does not answer");
      });
      return { status: "ok" as const };
    },
);

export const healthArea: Area = { routes: [getHealthRoute] };
