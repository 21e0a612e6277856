import { AsYouType, getCountryCallingCode, type CountryCode } from "libphonenumber-js";
import { z } from "zod";

import { getNumberKey, isEmergencyNumber, toE164 } from "@/lib/numbers/phone-number";

const TYPED_NUMBER_PATTERN = /^\+?[\d\s().-]+$/;
const SHORT_CODE_PATTERN = /^\d{3,6}$/;

/** The E.164 form of a prefix as people type it: "900" and "1-900" both give "+1900" in the US. */
function normalizePrefix(text: string, homeRegion: CountryCode): string | null {
  if (!TYPED_NUMBER_PATTERN.test(text)) return null;
  const formatter = new AsYouType(homeRegion);
  formatter.input(text.replace(/[^\d+]/g, ""));
  const prefix = formatter.getNumberValue() ?? "";
  return /^\+[1-9]\d*$/.test(prefix) ? prefix : null;
}

function findPrefixProblem(prefix: string | null, homeRegion: CountryCode): string | null {
  if (!prefix) return "Enter the first digits, such as an area code or + and a country code.";
  return `+${getCountryCallingCode(homeRegion)}`.startsWith(prefix)
    ? "That would block every number in your country."
    : null;
}

function findNumberProblem(text: string, homeRegion: CountryCode): string | null {
  if (isEmergencyNumber(text)) return "Emergency numbers always ring.";
  const isNumber = toE164(text, homeRegion) !== null || SHORT_CODE_PATTERN.test(text);
  return isNumber ? null : "Enter the full number, with its area code.";
}

/** A form with one number or one prefix, which it outputs as the lists store it. */
export function createEntryFormSchema(kind: "number" | "prefix", homeRegion: CountryCode) {
  return z.object({
    entry: z
      .string()
      .trim()
      .transform((text, context) => {
        const prefix = normalizePrefix(text, homeRegion);
        const problem =
          kind === "prefix" ? findPrefixProblem(prefix, homeRegion) : findNumberProblem(text, homeRegion);
        if (problem) context.addIssue(problem);
        return kind === "prefix" ? (prefix ?? "") : getNumberKey(text, homeRegion);
      }),
  });
}
