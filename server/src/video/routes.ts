import { secondsInHour } from "date-fns/constants";
import { z } from "zod";

import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";
import { createPageSchema } from "../http/schemas";
import { numberInputSchema, requireValidNumber } from "../numbers/phone-number";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { answerCall, endCall, startCall } from "./call-service";
import { endReasonSchema, videoCallSchema } from "./contracts";
import { findUserByNumber, listCalls, requireCall, serializeCall } from "./queries";
import { createIceConfiguration, iceConfigurationSchema } from "./turn-credentials";

/** Both endpoints tell whether a number has an account, so both are limited per user. */
export const REGISTRATION_CHECK_LIMIT = {
  name: "video-registration-checks",
  maxCount: 60,
  windowSec: secondsInHour,
};
export const CALL_START_LIMIT = { name: "video-calls", maxCount: 30, windowSec: secondsInHour };

const callParamsSchema = z.object({ id: z.uuid() });

const getRegistrationRoute = defineRoute(
  {
    operationId: "getVideoRegistration",
    summary: "Check whether a number can receive video calls",
    method: "get",
    path: "/video-registrations/{number}",
    access: "user",
    params: z.object({ number: numberInputSchema }),
    response: z.object({ number: z.string(), isRegistered: z.boolean() }).meta({ id: "VideoRegistration" }),
  },
  (dependencies) => {
    const rateLimiter = createRateLimiter(dependencies, REGISTRATION_CHECK_LIMIT);
    return async ({ params, user }) => {
      const { number } = requireValidNumber(params.number, dependencies.config.homeRegion);
      await rateLimiter.countUse(user.id);
      return { number, isRegistered: (await findUserByNumber(dependencies.database, number)) !== undefined };
    };
  },
);

const startCallRoute = defineRoute(
  {
    operationId: "startVideoCall",
    summary: "Invite a user to a video call, or answer that user's simultaneous call",
    method: "post",
    path: "/video-calls",
    access: "user",
    body: z.object({
      id: z.uuid().describe("Chosen by the caller, so that it recognizes events that precede the response"),
      number: numberInputSchema,
    }),
    status: 201,
    response: z
      .object({ call: videoCallSchema, iceConfiguration: iceConfigurationSchema })
      .meta({ id: "StartedVideoCall" }),
  },
  (dependencies) => {
    const { config, database, turnSettings, getCurrentTime } = dependencies;
    const rateLimiter = createRateLimiter(dependencies, CALL_START_LIMIT);
    return async ({ body, user }) => {
      const { number } = requireValidNumber(body.number, config.homeRegion);
      if (number === user.authSubject) {
        throw new ProblemError(400, "own_number", "number must differ from the caller's own number");
      }
      await rateLimiter.countUse(user.id);
      const callee = await findUserByNumber(database, number);
      if (!callee) throw new ProblemError(404, "not_registered", "No user is registered with number");

      const now = getCurrentTime();
      const call = await startCall(database, { id: body.id, caller: user, callee }, now);
      return {
        call: serializeCall(call, user.id, number, now),
        iceConfiguration: createIceConfiguration(turnSettings, user.id, now),
      };
    };
  },
);

const listCallsRoute = defineRoute(
  {
    operationId: "listVideoCalls",
    summary: "List the user's newest 100 calls that are in progress or were missed while offline",
    method: "get",
    path: "/video-calls",
    access: "user",
    response: createPageSchema(videoCallSchema),
  },
  ({ database, getCurrentTime }) =>
    async ({ user }) => ({ items: await listCalls(database, user, getCurrentTime()), nextCursor: null }),
);

const answerCallRoute = defineRoute(
  {
    operationId: "answerVideoCall",
    summary: "Answer a ringing video call",
    method: "post",
    path: "/video-calls/{id}/answer",
    access: "user",
    params: callParamsSchema,
    response: iceConfigurationSchema,
  },
  ({ database, turnSettings, getCurrentTime }) =>
    async ({ params, user }) => {
      await answerCall(database, params.id, user, getCurrentTime());
      return createIceConfiguration(turnSettings, user.id, getCurrentTime());
    },
);

const getIceConfigurationRoute = defineRoute(
  {
    operationId: "getVideoIceConfiguration",
    summary: "Renew the TURN credentials of a call, before an ICE restart",
    method: "get",
    path: "/video-calls/{id}/ice-configuration",
    access: "user",
    params: callParamsSchema,
    response: iceConfigurationSchema,
  },
  ({ database, turnSettings, getCurrentTime }) =>
    async ({ params, user }) => {
      await requireCall(database, params.id, user);
      return createIceConfiguration(turnSettings, user.id, getCurrentTime());
    },
);

const endCallRoute = defineRoute(
  {
    operationId: "endVideoCall",
    summary: "End or decline a video call, or confirm the receipt of a missed one",
    method: "post",
    path: "/video-calls/{id}/end",
    access: "user",
    params: callParamsSchema,
    body: z.object({ reason: endReasonSchema }),
    status: 204,
  },
  ({ database }) =>
    ({ params, body, user }) =>
      endCall(database, params.id, user, body.reason),
);

export const videoRoutes = [
  getRegistrationRoute,
  startCallRoute,
  listCallsRoute,
  answerCallRoute,
  getIceConfigurationRoute,
  endCallRoute,
];
