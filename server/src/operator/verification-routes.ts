import { secondsInHour } from "date-fns/constants";
import { z } from "zod";

import { CODE_LIFETIME_MINUTES, codeSchema, createOneTimeCodes } from "../auth/one-time-codes";
import type { User } from "../auth/tables";
import { serializeUser, userSchema } from "../auth/user";
import type { Dependencies } from "../dependencies";
import { getClientAddress } from "../http/client-address";
import { defineRoute } from "../http/route";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { assertMobileDataSession, requireRatePlan, setSubscriberVerifiedAt } from "./subscribers";

const verificationCodeOptions = {
  purpose: "subscriber-verification",
  formatMessage: (code: string) =>
    `${code} is your Ringwell subscriber verification code. It expires in ${CODE_LIFETIME_MINUTES} minutes. Never share it.`,
};

/** Returns the check that precedes both steps of a verification. */
function createEligibilityCheck(dependencies: Dependencies) {
  const rateLimiter = createRateLimiter(dependencies, {
    name: "subscriber-verification-requests",
    maxCount: 30,
    windowSec: secondsInHour,
  });
  return async (user: User, ipAddress: string) => {
    await rateLimiter.countUse(user.id);
    await requireRatePlan(dependencies, user);
    await assertMobileDataSession(dependencies, user, ipAddress);
  };
}

export const requestVerificationCodeRoute = defineRoute(
  {
    operationId: "requestSubscriberCode",
    summary: "Send a subscriber verification code to the user's number",
    method: "post",
    path: "/operator/verification/code",
    access: "user",
    status: 204,
  },
  (dependencies) => {
    const assertEligible = createEligibilityCheck(dependencies);
    const { issueCode } = createOneTimeCodes(dependencies, verificationCodeOptions);
    return async ({ user, request }) => {
      await assertEligible(user, getClientAddress(request));
      await issueCode(user.authSubject);
    };
  },
);

export const verifySubscriberRoute = defineRoute(
  {
    operationId: "verifySubscriber",
    summary: "Exchange a verification code for 180 days of subscriber status",
    method: "post",
    path: "/operator/verification",
    access: "user",
    body: z.object({ code: codeSchema }),
    response: userSchema,
  },
  (dependencies) => {
    const assertEligible = createEligibilityCheck(dependencies);
    const { consumeCode } = createOneTimeCodes(dependencies, verificationCodeOptions);
    return async ({ user, body, request }) => {
      await assertEligible(user, getClientAddress(request));
      await consumeCode(user.authSubject, body.code);
      const now = dependencies.getCurrentTime();
      return serializeUser(await setSubscriberVerifiedAt(dependencies, user, now), now);
    };
  },
);
