import { z } from "zod/v3";

import { SPAM_CATEGORIES } from "@/lib/reputation/categories";

export const MAX_NOTE_LENGTH = 200;

export const reportFormSchema = z.object({
  category: z.enum(SPAM_CATEGORIES, { message: "Choose what kind of call it was." }),
  note: z.string().trim().max(MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters.`),
  blocksNumber: z.boolean(),
});

export type ReportForm = z.infer<typeof reportFormSchema>;
