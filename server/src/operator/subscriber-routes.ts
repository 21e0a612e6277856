import { secondsInHour } from "date-fns/constants";

import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { createIceConfiguration, iceConfigurationSchema } from "../video/turn-credentials";
import { ratePlanSchema } from "./rate-plan";
import { signSipAccount, sipAccountSchema } from "./sip-credentials";
import { requireRatePlan } from "./subscribers";

/** Each request reaches the operator's subscriber system. */
const OPERATOR_REQUEST_LIMIT = { maxCount: 120, windowSec: secondsInHour };

export const getRatePlanRoute = defineRoute(
  {
    operationId: "getRatePlan",
    summary: "Get the subscriber's rate plan and usage",
    method: "get",
    path: "/operator/plan",
    access: "subscriber",
    response: ratePlanSchema,
  },
  (dependencies) => {
    const rateLimiter = createRateLimiter(dependencies, {
      name: "rate-plan-requests",
      ...OPERATOR_REQUEST_LIMIT,
    });
    return async ({ user }) => {
      await rateLimiter.countUse(user.id);
      return requireRatePlan(dependencies, user);
    };
  },
);

export const createSipCredentialsRoute = defineRoute(
  {
    operationId: "createSipCredentials",
    summary: "Issue short-lived credentials for the operator's SIP gateway",
    method: "post",
    path: "/operator/sip-credentials",
    access: "subscriber",
    response: sipAccountSchema.meta({ id: "SipCredentials" }),
  },
  (dependencies) => {
    const { sipGateway, getCurrentTime } = dependencies;
    const rateLimiter = createRateLimiter(dependencies, {
      name: "sip-credentials",
      ...OPERATOR_REQUEST_LIMIT,
    });
    return async ({ user }) => {
      if (!sipGateway) throw new ProblemError(503, "sip_not_configured", "This server has no SIP gateway");
      await rateLimiter.countUse(user.id);
      await requireRatePlan(dependencies, user);
      return signSipAccount(sipGateway, user.authSubject, getCurrentTime());
    };
  },
);

export const getSipIceConfigurationRoute = defineRoute(
  {
    operationId: "getSipIceConfiguration",
    summary: "Issue TURN credentials for one Wi-Fi call",
    method: "get",
    path: "/operator/ice-configuration",
    access: "subscriber",
    response: iceConfigurationSchema,
  },
  ({ turnSettings, getCurrentTime }) =>
    async ({ user }) =>
      createIceConfiguration(turnSettings, user.id, getCurrentTime()),
);
