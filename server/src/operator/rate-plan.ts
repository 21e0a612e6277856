import { z } from "zod";

/** `included` is `null` for an unlimited allowance. */
const allowanceSchema = z
  .object({ used: z.number().min(0), included: z.number().min(0).nullable() })
  .meta({ id: "PlanAllowance" });

export const ratePlanSchema = z
  .object({
    name: z.string().min(1).max(80),
    monthlyPrice: z.object({
      amount: z.number().min(0),
      currency: z
        .string()
        .regex(/^[A-Z]{3}$/)
        .describe("An ISO 4217 code"),
    }),
    renewsOn: z.iso.date(),
    hasFreeDomesticCalls: z
      .boolean()
      .describe("Whether Wi-Fi calls to the home region are free and unlimited while roaming"),
    callMinutes: allowanceSchema,
    textMessages: allowanceSchema,
    dataGigabytes: allowanceSchema,
  })
  .meta({ id: "RatePlan" });

export type RatePlan = z.infer<typeof ratePlanSchema>;
