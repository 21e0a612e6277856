import { z } from "zod";

import { createTextSchema } from "../http/schemas";
import { getMediaUrl } from "../media/uploads";
import { buttonStyle, type Theme } from "./tables";

const MAX_NAME_LENGTH = 30;

export const themeInputSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  mediaId: z.uuid().describe("An upright 1080 × 1920 JPEG without location metadata, from POST /media"),
  textColor: z.string().regex(/^#[0-9A-Fa-f]{6}$/, "must have the form #RRGGBB"),
  buttonStyle: z.enum(buttonStyle.enumValues),
  scrimOpacity: z.number().min(0).max(1).describe("The black or white overlay that keeps textColor readable"),
  ringingScrimOpacity: z.number().min(0).max(1).describe("The same for a ringing call, which has less text"),
});

export type ThemeInput = z.infer<typeof themeInputSchema>;

export const themeSchema = themeInputSchema
  .extend({ id: z.uuid(), ownerId: z.uuid(), backgroundUrl: z.string(), builtIn: z.literal(false) })
  .meta({ id: "Theme" });

export function serializeTheme(theme: Theme): z.infer<typeof themeSchema> {
  return { ...theme, backgroundUrl: getMediaUrl(theme.mediaId), builtIn: false };
}
