import type { CountryCode } from "libphonenumber-js";
import { z } from "zod/v3";

import { parseNumber } from "@/lib/numbers/phone-number";

export const CODE_LENGTH = 6;

export const SIGN_IN_ERROR_MESSAGES = {
  unsupported_number: "We can only text mobile numbers in this country.",
  sms_unavailable: "We couldn’t send the text message. Try again.",
  invalid_code: "That code is wrong or has expired.",
};

/** A form with one phone number, which it outputs in E.164 form. */
export function createNumberFormSchema(homeRegion: CountryCode) {
  return z.object({
    number: z.string().transform((text, context) => {
      const phoneNumber = parseNumber(text.trim(), homeRegion);
      if (phoneNumber?.isValid()) return phoneNumber.number as string;
      context.addIssue({ code: "custom", message: "Enter the full number, with its area code." });
      return z.NEVER;
    }),
  });
}

export const codeFormSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, "Enter the six digits from the text message."),
});
