import { and } from "drizzle-orm";

import type { Job } from "../jobs/job";
import { deleteEmptyCases, isEmptyCase, isPendingCase, lockSubject } from "./cases";
import { moderationCases } from "./tables";

/** No moderator closes an empty case, so such cases would pile up at the start of the queue's index. */
export const deleteEmptyCasesJob: Job = {
  name: "delete_empty_moderation_cases",
  schedule: "53 3 * * *",
  async run({ database }) {
    const rows = await database
      .selectDistinct({ subject: moderationCases.subject })
      .from(moderationCases)
      .where(and(isPendingCase, isEmptyCase));
    for (const { subject } of rows) {
      await database.transaction(async (transaction) => {
        await lockSubject(transaction, subject);
        await deleteEmptyCases(transaction, subject);
      });
    }
  },
};
