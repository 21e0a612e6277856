import { z } from "zod/v3";

const MAX_NAME_LENGTH = 30;

export const TEXT_COLORS = [
  { name: "White", value: "#FFFFFF" },
  { name: "Gold", value: "#FFE9B0" },
  { name: "Pink", value: "#FFD6E4" },
  { name: "Mint", value: "#C4F7E1" },
  { name: "Sky", value: "#CFE6FF" },
  { name: "Plum", value: "#3B1024" },
  { name: "Navy", value: "#0E2148" },
  { name: "Black", value: "#0D0F14" },
] as const;

export const themeFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Give your theme a name.")
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  textColor: z.string(),
  buttonStyle: z.enum(["round", "square"]),
});

export type ThemeFields = z.infer<typeof themeFormSchema>;
