/** The fake operator gives every other number the unlimited plan. */
export const DEV_NON_SUBSCRIBER_NUMBER = "+14155550198";
export const DEV_BASIC_PLAN_NUMBER = "+14155550197";

/** The dev app answers this address with its simulated SIP client, and opens no connection. */
export const SIMULATED_SIP_URL = "wss://sip.invalid";
