import { infiniteQueryOptions } from "@tanstack/react-query";
import type { CountryCode } from "libphonenumber-js";
import { z } from "zod/v3";

import { readData, type ApiClient } from "@/lib/api/client";
import { ACCOUNT_QUERY_KEY } from "@/lib/api/query-client";
import type { Schemas } from "@/lib/api/types";
import { FALLBACK_CATEGORY } from "@/lib/directory/categories";
import { describeChanges, type FieldChange } from "@/lib/directory/changes";
import { formatNumber } from "@/lib/numbers/phone-number";

export type AuditRecord = Schemas["ModerationDecision"];

const OUTCOME_LABELS = {
  dispute: { approve: "Label cleared", reject: "Label kept" },
  edit: { approve: "Approved", reject: "Rejected" },
  review: { approve: "Kept", reject: "Undone" },
  verification: { approve: "Verified", reject: "No longer verified" },
} satisfies Record<AuditRecord["kind"], Record<AuditRecord["decision"], string>>;

// Records outlive releases, so the API does not type their snapshots. One that cannot be read counts as absent.
const listingSnapshotSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    number: z.string(),
    category: z.string(),
    address: z.string(),
    lat: z.number(),
    lon: z.number(),
  })
  .nullable()
  .catch(null);
const reputationSnapshotSchema = z.object({ score: z.number() }).nullable().catch(null);

type ListingSnapshot = NonNullable<z.output<typeof listingSnapshotSchema>>;

export interface AuditEntry {
  title: string;
  outcome: string;
  /** Absent for a dispute, and for a listing that the decision did not leave in the directory. */
  businessId?: string;
  /** Absent for a dispute. */
  category?: string;
  changes: FieldChange[];
  scoreChange?: string;
}

export function getAuditLogQueryOptions(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: [ACCOUNT_QUERY_KEY, "moderation-decisions"],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET("/moderation/decisions", { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

function describeScoreChange(record: AuditRecord): string | undefined {
  const before = reputationSnapshotSchema.parse(record.before);
  const after = reputationSnapshotSchema.parse(record.after);
  if (!before || !after || before.score === after.score) return undefined;
  return `The spam score went from ${before.score} to ${after.score}.`;
}

function pickChangedFields(before: ListingSnapshot | null, after: ListingSnapshot) {
  const textFields = (["name", "number", "category", "address"] as const)
    .filter((field) => after[field] !== before?.[field])
    .map((field) => [field, after[field]]);
  const hasMoved = after.lat !== before?.lat || after.lon !== before.lon;
  return { ...Object.fromEntries(textFields), ...(hasMoved && { lat: after.lat, lon: after.lon }) };
}

/** Describes what one decision did, in the user's words. */
export function describeAuditRecord(record: AuditRecord, homeRegion: CountryCode): AuditEntry {
  const outcome = OUTCOME_LABELS[record.kind][record.decision];
  if (record.kind === "dispute")
    return {
      title: formatNumber(record.subject, homeRegion),
      outcome,
      changes: [],
      scoreChange: describeScoreChange(record),
    };

  const before = listingSnapshotSchema.parse(record.before);
  const after = listingSnapshotSchema.parse(record.after);
  if (after) {
    const changes = describeChanges(before, pickChangedFields(before, after), homeRegion);
    return { title: after.name, outcome, businessId: after.id, category: after.category, changes };
  }
  if (before) return { title: before.name, outcome: "Removed", category: before.category, changes: [] };
  const title = `New listing for ${formatNumber(record.subject, homeRegion)}`;
  return { title, outcome, category: FALLBACK_CATEGORY, changes: [] };
}

/** The log holds moderators' IDs, and no names. */
export function describeModerator({ moderatorId }: AuditRecord, userId: string | undefined): string {
  if (moderatorId === null) return "by a former moderator";
  return moderatorId === userId ? "by you" : "by another moderator";
}
