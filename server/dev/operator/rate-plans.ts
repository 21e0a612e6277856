import { addMonths, formatISO, startOfMonth } from "date-fns";

import { DEV_BASIC_PLAN_NUMBER, DEV_NON_SUBSCRIBER_NUMBER } from "./numbers";

const UNLIMITED_PLAN = {
  name: "Unlimited Plus",
  monthlyPrice: { amount: 55, currency: "USD" },
  hasFreeDomesticCalls: true,
  callMinutes: { used: 412, included: null },
  textMessages: { used: 186, included: null },
  dataGigabytes: { used: 18.4, included: 50 },
};

const BASIC_PLAN = {
  name: "Essentials",
  monthlyPrice: { amount: 20, currency: "USD" },
  hasFreeDomesticCalls: false,
  callMinutes: { used: 212, included: 300 },
  textMessages: { used: 64, included: 500 },
  dataGigabytes: { used: 4.7, included: 5 },
};

export function findSampleRatePlan(number: string) {
  if (number === DEV_NON_SUBSCRIBER_NUMBER) return null;
  const renewsOn = formatISO(startOfMonth(addMonths(new Date(), 1)), { representation: "date" });
  return { ...(number === DEV_BASIC_PLAN_NUMBER ? BASIC_PLAN : UNLIMITED_PLAN), renewsOn };
}
