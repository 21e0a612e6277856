import { and, desc, eq, gte, ne } from "drizzle-orm";
import { z } from "zod";

import { buildCursorCondition, createPage, pageQuerySchema } from "../http/paging";
import { defineRoute } from "../http/route";
import { createPageSchema, createTextSchema, timestampInputSchema } from "../http/schemas";
import { numberInputSchema, requireNormalizedNumber } from "../numbers/phone-number";
import { createReputationLookup } from "./lookup";
import { submitReport, withdrawReport } from "./reports";
import { reputationSchema, spamCategorySchema, spamReportSchema } from "./schemas";
import { serializeReport } from "./serialize";
import { spamReports } from "./tables";

const MAX_NOTE_LENGTH = 200;
const REPORT_PAGE_SIZE = 50;

const numberParamsSchema = z.object({ number: numberInputSchema });

export const getReputationRoute = defineRoute(
  {
    operationId: "getReputation",
    summary: "Get a number's spam score and directory entry",
    method: "get",
    path: "/reputation/{number}",
    access: "guest",
    params: numberParamsSchema,
    response: reputationSchema,
  },
  (dependencies) => {
    const lookUpReputation = createReputationLookup(dependencies);
    return ({ params }) =>
      lookUpReputation(requireNormalizedNumber(params.number, dependencies.config.homeRegion));
  },
);

export const createReportRoute = defineRoute(
  {
    operationId: "createReport",
    summary: "Report a number, replacing the user's earlier report of it",
    method: "post",
    path: "/reports",
    access: "user",
    body: z.object({
      number: numberInputSchema,
      category: spamCategorySchema,
      note: createTextSchema(MAX_NOTE_LENGTH).nullish(),
      idempotencyKey: z.uuid().optional().describe("A request that repeats this key changes nothing"),
      createdAt: timestampInputSchema
        .optional()
        .describe("When the user made the report; a future time counts as now"),
      sentAt: timestampInputSchema
        .optional()
        .describe("The client's clock when it sent the request, by whose error createdAt is corrected"),
    }),
    status: 201,
    response: z.object({ report: spamReportSchema, reputation: reputationSchema }),
  },
  (dependencies) => {
    const lookUpReputation = createReputationLookup(dependencies);
    return async ({ body, user }) => {
      const number = requireNormalizedNumber(body.number, dependencies.config.homeRegion);
      const report = await submitReport(dependencies, user, { ...body, number });
      return { report: serializeReport(report), reputation: await lookUpReputation(number) };
    };
  },
);

export const listReportsRoute = defineRoute(
  {
    operationId: "listReports",
    summary: "List the user's reports, newest first",
    method: "get",
    path: "/reports",
    access: "user",
    query: pageQuerySchema,
    response: createPageSchema(spamReportSchema),
  },
  ({ database }) =>
    async ({ query, user }) => {
      const rows = await database
        .select()
        .from(spamReports)
        .where(
          and(
            eq(spamReports.reporterId, user.id),
            ne(spamReports.status, "withdrawn"),
            gte(spamReports.receivedAt, user.numberHeldSince),
            buildCursorCondition(spamReports, "<", query.cursor),
          ),
        )
        .orderBy(desc(spamReports.createdAt), desc(spamReports.id))
        .limit(REPORT_PAGE_SIZE + 1);
      return createPage(rows.map(serializeReport), REPORT_PAGE_SIZE);
    },
);

export const withdrawReportRoute = defineRoute(
  {
    operationId: "withdrawReport",
    summary: "Withdraw the user's report of a number, if there is one",
    method: "delete",
    path: "/reports/{number}",
    access: "user",
    params: numberParamsSchema,
    status: 204,
  },
  (dependencies) =>
    ({ params, user }) =>
      withdrawReport(
        dependencies,
        user,
        requireNormalizedNumber(params.number, dependencies.config.homeRegion),
      ),
);
