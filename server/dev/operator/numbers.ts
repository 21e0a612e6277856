/** The fake operator gives every other number the unlimited plan. */
export const DEV_NON_SUBSCRIBER_NUMBER = "+14155550198";
export const DEV_BASIC_PLAN_NUMBER = "+14155550197";
