import { secondsInHour } from "date-fns/constants";
import type { CountryCode, PhoneNumber } from "libphonenumber-js/max";
import { z } from "zod";

import type { Dependencies } from "../dependencies";
import { getAddressKey } from "../http/client-address";
import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";
import { numberInputSchema, requireValidNumber } from "../numbers/phone-number";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { CODE_LIFETIME_MINUTES, codeSchema, createOneTimeCodes } from "./one-time-codes";
import { signInUser } from "./sign-in";
import type { User } from "./tables";
import { recordActivity, signToken } from "./tokens";
import { serializeUser, userSchema } from "./user";

const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: "Session" });

const signInCodeOptions = {
  purpose: "sign-in",
  formatMessage: (code: string) =>
    `${code} is your Ringwell sign-in code. It expires in ${CODE_LIFETIME_MINUTES} minutes. Never share it.`,
};

async function createSession(user: User, dependencies: Dependencies): Promise<z.infer<typeof sessionSchema>> {
  return {
    token: await signToken(user, dependencies),
    user: serializeUser(user, dependencies.getCurrentTime()),
  };
}

/** Refuses premium-rate and foreign numbers, which SMS pumping fraud uses. */
function assertSmsDestination(phoneNumber: PhoneNumber, smsRegions: CountryCode[]): void {
  const type = phoneNumber.getType();
  const isMobile = type === "MOBILE" || type === "FIXED_LINE_OR_MOBILE";
  if (isMobile && smsRegions.some((region) => region === phoneNumber.country)) return;
  throw new ProblemError(
    400,
    "unsupported_number",
    `number must be a mobile number of ${smsRegions.join(", ")}`,
  );
}

export const requestCodeRoute = defineRoute(
  {
    operationId: "requestSignInCode",
    summary: "Send a sign-in code by SMS",
    method: "post",
    path: "/auth/code",
    access: "guest",
    body: z.object({ number: numberInputSchema }),
    status: 204,
  },
  (dependencies) => {
    const { config } = dependencies;
    const { issueCode } = createOneTimeCodes(dependencies, signInCodeOptions);
    const rateLimiter = createRateLimiter(dependencies, {
      name: "sign-in-codes-per-address",
      maxCount: config.codesPerAddressPerHour,
      windowSec: secondsInHour,
    });
    return async ({ body, request }) => {
      const phoneNumber = requireValidNumber(body.number, config.homeRegion);
      assertSmsDestination(phoneNumber, config.smsRegions);
      await rateLimiter.countUse(getAddressKey(request));
      await issueCode(phoneNumber.number);
    };
  },
);

export const verifyCodeRoute = defineRoute(
  {
    operationId: "verifySignInCode",
    summary: "Exchange a sign-in code for a session",
    method: "post",
    path: "/auth/verify",
    access: "guest",
    body: z.object({ number: numberInputSchema, code: codeSchema }),
    response: sessionSchema,
  },
  (dependencies) => {
    const { consumeCode } = createOneTimeCodes(dependencies, signInCodeOptions);
    return async ({ body }) => {
      const { number } = requireValidNumber(body.number, dependencies.config.homeRegion);
      await consumeCode(number, body.code);
      return createSession(await signInUser(dependencies, number), dependencies);
    };
  },
);

export const refreshSessionRoute = defineRoute(
  {
    operationId: "refreshSession",
    summary: "Renew the token for another 30 days",
    method: "post",
    path: "/auth/refresh",
    access: "user",
    response: sessionSchema,
  },
  (dependencies) =>
    async ({ user }) => {
      await recordActivity(user, dependencies);
      return createSession(user, dependencies);
    },
);

export const getCurrentUserRoute = defineRoute(
  {
    operationId: "getCurrentUser",
    summary: "Get the signed-in user",
    method: "get",
    path: "/me",
    access: "user",
    response: userSchema,
  },
  ({ getCurrentTime }) =>
    async ({ user }) =>
      serializeUser(user, getCurrentTime()),
);
