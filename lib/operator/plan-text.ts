import type { Schemas } from "@/lib/api/types";

type Allowance = Schemas["PlanAllowance"];

const NEAR_LIMIT_FRACTION = 0.9;
const quantityFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

export function formatPrice({ amount, currency }: Schemas["RatePlan"]["monthlyPrice"]): string {
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : undefined;
  return new Intl.NumberFormat(undefined, { style: "currency", currency, minimumFractionDigits }).format(
    amount,
  );
}

/** "212 of 300 min", or "412 min used" for an unlimited allowance. */
export function formatUsage({ used, included }: Allowance, unit: string): string {
  const usedText = quantityFormat.format(used);
  return included === null
    ? `${usedText} ${unit} used`
    : `${usedText} of ${quantityFormat.format(included)} ${unit}`;
}

/** Returns null for an unlimited allowance. */
export function measureUsage({ used, included }: Allowance) {
  if (included === null) return null;
  const fraction = used >= included ? 1 : used / included;
  return { fraction, isNearLimit: fraction >= NEAR_LIMIT_FRACTION };
}
