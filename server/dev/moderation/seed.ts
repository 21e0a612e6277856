import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { signInUser } from "../../src/auth/sign-in";
import { getOnlyRow } from "../../src/database/rows";
import type { Dependencies } from "../../src/dependencies";
import { businesses } from "../../src/directory/tables";
import { submitDispute } from "../../src/moderation/disputes";
import { submitEdit } from "../../src/moderation/edits";
import type { Proposal } from "../../src/moderation/proposals";
import { submitReport } from "../../src/reputation/reports";
import { SPOOFED_BANK_NUMBER } from "../directory/town-businesses";
import { projectPoint } from "../maps/town-plan";

/** Signing in with the first of these shows sample edits under "My edits". */
export const SAMPLE_EDITOR_NUMBERS = ["+16695550197", "+16695550198", "+16695550199"];

const REPORT_NOTES = [
  "Said my card was locked and asked for the PIN.",
  "Recorded voice, wanted a one-time code.",
  null,
];

/** Adds one queue item of each kind. */
export async function seedModerationQueue(dependencies: Dependencies): Promise<void> {
  const { database, getCurrentTime } = dependencies;
  const editors = await Promise.all(SAMPLE_EDITOR_NUMBERS.map((number) => signInUser(dependencies, number)));

  async function proposeChange(name: string | undefined, proposal: Proposal, authorCount: number) {
    const business = name
      ? getOnlyRow(await database.select().from(businesses).where(eq(businesses.name, name)))
      : undefined;
    for (const editor of editors.slice(0, authorCount)) {
      await submitEdit(dependencies, editor, { businessId: business?.id, proposal });
    }
  }

  await proposeChange("Coffee & Rye", { number: "+16695550194", address: "5 Front Street" }, 2);
  for (const [index, editor] of editors.entries()) {
    await submitReport(dependencies, editor, {
      number: SPOOFED_BANK_NUMBER,
      category: "scam",
      note: REPORT_NOTES[index],
    });
  }
  const bank = await signInUser(dependencies, SPOOFED_BANK_NUMBER);
  const note = "This is our front desk. It only receives calls, so someone is imitating it.";
  await submitDispute(
    database,
    { number: SPOOFED_BANK_NUMBER, authorId: bank.id, note, idempotencyKey: randomUUID() },
    getCurrentTime(),
  );
  await proposeChange("Crumb & Crust", { name: "Crumb & Crust Bakehouse" }, 3);
  const newListing = { name: "Slack Tide Gelato", number: "+16695550195", category: "restaurant" };
  await proposeChange(
    undefined,
    { ...newListing, address: "22 Anchor Street", ...projectPoint([2.45, -1.8]) },
    1,
  );
}
