import { secondsInDay } from "date-fns/constants";
import { and, desc, eq, gte, sql, type SQL } from "drizzle-orm";
import { z } from "zod";

import type { QueryExecutor } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import { listingChangeSchema } from "../directory/schemas";
import { businesses } from "../directory/tables";
import { buildCursorCondition, createPage, pageQuerySchema } from "../http/paging";
import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";
import { createPageSchema } from "../http/schemas";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { REQUIRED_AUTHOR_COUNT, submitEdit } from "./edits";
import { normalizeProposal, proposalInputSchema } from "./proposals";
import { caseStatus, directoryEdits } from "./tables";

const PAGE_SIZE = 25;

const directoryEditSchema = z
  .object({
    id: z.uuid(),
    businessId: z.uuid().nullable().describe("Null until a new listing is approved"),
    authorId: z.uuid(),
    business: z.object({ name: z.string(), category: z.string() }).nullable(),
    proposed: listingChangeSchema.describe("The fields that differed from the listing"),
    previous: listingChangeSchema.nullable().describe("Their earlier values; null for a new listing"),
    status: z.enum(caseStatus.enumValues),
    authorCount: z.int().describe("How many users proposed this change"),
    requiredAuthorCount: z.int(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "DirectoryEdit" });

async function readEdits(executor: QueryExecutor, condition: SQL | undefined) {
  const rows = await executor
    .select({
      edit: directoryEdits,
      business: { name: businesses.name, category: businesses.category },
      authorCount: sql<number>`(
        select count(distinct author_id)::int from ${directoryEdits} as vote
        where vote.case_id = ${directoryEdits.caseId})`,
    })
    .from(directoryEdits)
    .leftJoin(businesses, eq(businesses.id, directoryEdits.businessId))
    .where(condition)
    .orderBy(desc(directoryEdits.createdAt), desc(directoryEdits.id))
    .limit(PAGE_SIZE + 1);
  return rows.map(({ edit, business, authorCount }) => ({
    ...edit,
    business,
    authorCount,
    requiredAuthorCount: REQUIRED_AUTHOR_COUNT,
    createdAt: edit.createdAt.toISOString(),
  }));
}

export const createEditRoute = defineRoute(
  {
    operationId: "createDirectoryEdit",
    summary: "Propose a change to a business, or without businessId a new listing",
    method: "post",
    path: "/directory-edits",
    access: "user",
    body: z.object({ businessId: z.uuid().nullish(), proposed: proposalInputSchema }),
    status: 201,
    response: directoryEditSchema,
  },
  (dependencies) => {
    const rateLimiter = createRateLimiter(dependencies, {
      name: "directory-edits",
      maxCount: 50,
      windowSec: secondsInDay,
    });
    return async ({ body, user }) => {
      const proposal = normalizeProposal(body.proposed, dependencies.config.homeRegion);
      await rateLimiter.countUse(user.authSubject);
      const id = await submitEdit(dependencies, user, { businessId: body.businessId ?? undefined, proposal });
      return getOnlyRow(await readEdits(dependencies.database, eq(directoryEdits.id, id)));
    };
  },
);

export const listEditsRoute = defineRoute(
  {
    operationId: "listDirectoryEdits",
    summary: "List the user's edits, newest first",
    method: "get",
    path: "/directory-edits",
    access: "user",
    query: pageQuerySchema,
    response: createPageSchema(directoryEditSchema),
  },
  ({ database }) =>
    async ({ query, user }) => {
      const isFromCurrentHolder = gte(directoryEdits.createdAt, user.numberHeldSince);
      const isAfterCursor = buildCursorCondition(directoryEdits, "<", query.cursor);
      return createPage(
        await readEdits(
          database,
          and(eq(directoryEdits.authorId, user.id), isFromCurrentHolder, isAfterCursor),
        ),
        PAGE_SIZE,
      );
    },
);

export const withdrawEditRoute = defineRoute(
  {
    operationId: "withdrawDirectoryEdit",
    summary: "Withdraw one of the user's pending edits",
    method: "delete",
    path: "/directory-edits/{id}",
    access: "user",
    params: z.object({ id: z.uuid() }),
    status: 204,
  },
  ({ database }) =>
    async ({ params, user }) => {
      const { id, authorId, status } = directoryEdits;
      const { rowCount } = await database
        .delete(directoryEdits)
        .where(and(eq(id, params.id), eq(authorId, user.id), eq(status, "pending")));
      if (!rowCount)
        throw new ProblemError(404, "edit_not_found", `The user has no pending edit ${params.id}`);
    },
);
