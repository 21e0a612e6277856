import { AsYouType, getCountryCallingCode, type CountryCode } from "libphonenumber-js";
import { z } from "zod/v3";

import { isEmergencyNumber, toE164 } from "@/lib/numbers/phone-number";

export const SHORT_CODE_PATTERN = /^\d{3,6}$/;

const TYPED_NUMBER_PATTERN = /^\+?[\d\s().-]+$/;

/** True if `prefix`, in E.164 form, matches every number of `homeRegion`. */
export function coversHomeRegion(prefix: string, homeRegion: CountryCode): boolean {
  return `+${getCountryCallingCode(homeRegion)}`.startsWith(prefix);
}

/** The E.164 form of a prefix as people type it: "900" and "1-900" both give "+1900" in the US. */
function normalizePrefix(text: string, homeRegion: CountryCode): string | null {
  if (!TYPED_NUMBER_PATTERN.test(text)) return null;
  const formatter = new AsYouType(homeRegion);
  formatter.input(text.replace(/[^\d+]/g, ""));
  const prefix = formatter.getNumberValue() ?? "";
  return /^\+[1-9]\d*$/.test(prefix) ? prefix : null;
}

/** A form whose `entry` is a prefix, which it outputs in E.164 form. */
export function createPrefixEntrySchema(homeRegion: CountryCode) {
  return z.object({
    entry: z
      .string()
      .transform((text) => normalizePrefix(text.trim(), homeRegion))
      .pipe(
        z
          .string({ message: "Enter the first digits, such as an area code or + and a country code." })
          .refine(
            (prefix) => !coversHomeRegion(prefix, homeRegion),
            "That would block every number in your country.",
          ),
      ),
  });
}

/** A form whose `entry` is a full number or a short code, which it outputs as the lists store it. */
export function createNumberEntrySchema(homeRegion: CountryCode) {
  return z.object({
    entry: z
      .string()
      .trim()
      .refine((text) => !isEmergencyNumber(text), "Emergency numbers always ring.")
      .transform((text) => toE164(text, homeRegion) ?? (SHORT_CODE_PATTERN.test(text) ? text : null))
      .pipe(z.string({ message: "Enter the full number, with its area code." })),
  });
}
