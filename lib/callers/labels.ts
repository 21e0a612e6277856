import { getCategoryDetails } from "@/lib/directory/categories";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { formatCount } from "@/lib/text/format";

import type { Caller, SpamLabel } from "./caller";

/** "Mobile" for a contact, "Dentist" for a business, and null otherwise. */
export function getCallerKind({ contactMatch, business }: Caller): string | null {
  return contactMatch?.phone.label ?? (business && getCategoryDetails(business.category).label);
}

/** "13 reports, most of them for scams" */
export function describeSpam({ category, reportCount, isOwnReport }: SpamLabel): string {
  const { topic } = SPAM_CATEGORY_DETAILS[category];
  if (isOwnReport) return `You reported this number for ${topic}`;
  return `${formatCount(reportCount, "report")}, ${reportCount === 1 ? "" : "most of them "}for ${topic}`;
}
