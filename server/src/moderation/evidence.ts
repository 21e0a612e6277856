import { and, desc, eq, inArray, sql } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Database } from "../database/connection";
import { businesses } from "../directory/tables";
import { spamReports } from "../reputation/tables";
import { directoryEdits, disputes, moderationCases } from "./tables";

const MAX_EVIDENCE_COUNT = 10;

/** The newest disputes of each case, with that of the number's holder first. */
function selectDisputes(database: Database, caseIds: string[]) {
  const isFromNumberHolder = sql<boolean>`${users.authSubject} = ${moderationCases.subject}`;
  const latest = database
    .select({
      note: disputes.note,
      createdAt: disputes.createdAt,
      isFromNumberHolder: isFromNumberHolder.as("is_from_number_holder"),
      authorCount: sql<number>`(count(*) over ())::int`.as("author_count"),
    })
    .from(disputes)
    .innerJoin(users, eq(users.id, disputes.authorId))
    .where(eq(disputes.caseId, moderationCases.id))
    .orderBy(desc(isFromNumberHolder), desc(disputes.createdAt))
    .limit(MAX_EVIDENCE_COUNT)
    .as("latest");
  const { note, createdAt, authorCount } = latest;
  return database
    .select({
      caseId: moderationCases.id,
      note,
      createdAt,
      authorCount,
      isFromNumberHolder: latest.isFromNumberHolder,
    })
    .from(moderationCases)
    .crossJoinLateral(latest)
    .where(inArray(moderationCases.id, caseIds))
    .orderBy(desc(latest.isFromNumberHolder), desc(createdAt));
}

/** The newest counted reports of each disputed number. */
function selectReports(database: Database, caseIds: string[]) {
  const latest = database
    .select({ category: spamReports.category, note: spamReports.note, createdAt: spamReports.createdAt })
    .from(spamReports)
    .where(
      and(
        eq(spamReports.number, moderationCases.subject),
        inArray(spamReports.status, ["active", "disputed"]),
      ),
    )
    .orderBy(desc(spamReports.createdAt))
    .limit(MAX_EVIDENCE_COUNT)
    .as("latest");
  return database
    .select({
      caseId: moderationCases.id,
      category: latest.category,
      note: latest.note,
      createdAt: latest.createdAt,
    })
    .from(moderationCases)
    .crossJoinLateral(latest)
    .where(and(inArray(moderationCases.id, caseIds), eq(moderationCases.kind, "dispute")))
    .orderBy(desc(latest.createdAt));
}

function selectEdits(database: Database, caseIds: string[]) {
  return database
    .select()
    .from(directoryEdits)
    .where(inArray(directoryEdits.caseId, caseIds))
    .orderBy(directoryEdits.createdAt, directoryEdits.id);
}

function selectBusinesses(database: Database, caseIds: string[]) {
  return database
    .select({ caseId: moderationCases.id, business: businesses })
    .from(moderationCases)
    .innerJoin(businesses, eq(businesses.id, moderationCases.businessId))
    .where(inArray(moderationCases.id, caseIds));
}

/** Reads the evidence of all of `caseIds` in four queries. Returns the function that gets one case's part. */
export async function readEvidence(database: Database, caseIds: string[]) {
  const [disputeRows, reportRows, editRows, businessRows] = await Promise.all([
    selectDisputes(database, caseIds),
    selectReports(database, caseIds),
    selectEdits(database, caseIds),
    selectBusinesses(database, caseIds),
  ]);

  return (caseId: string) => {
    const isOfCase = (row: { caseId: string }) => row.caseId === caseId;
    return {
      disputes: disputeRows.filter(isOfCase),
      reports: reportRows.filter(isOfCase),
      edits: editRows.filter(isOfCase),
      business: businessRows.find(isOfCase)?.business ?? null,
    };
  };
}

export type Evidence = ReturnType<Awaited<ReturnType<typeof readEvidence>>>;
