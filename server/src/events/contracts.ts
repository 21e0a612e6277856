import { z } from "zod";

import { numberInputSchema } from "../numbers/phone-number";

const MAX_SUBSCRIPTION_COUNT = 100;

export const subscribeMessage = {
  type: "subscribe",
  schema: z
    .object({
      numbers: z.array(numberInputSchema).max(MAX_SUBSCRIPTION_COUNT).default([]),
      businessIds: z.array(z.uuid()).max(MAX_SUBSCRIPTION_COUNT).default([]),
    })
    .describe("Replaces the socket's earlier subscription"),
};

export const authenticateMessage = {
  type: "authenticate",
  schema: z.object({ token: z.string().max(2_000) }),
};

export const subscribedEvent = { type: "subscribed", schema: z.object({}) };

export const authenticatedEvent = { type: "authenticated", schema: z.object({ userId: z.uuid() }) };

/** Lets clients detect a dead connection, since their WebSocket API does not expose pings. */
export const heartbeatEvent = { type: "heartbeat", schema: z.object({}) };

/** Published to a user's topic; the socket server closes each socket that receives it. */
export const sessionEndedEvent = { type: "session.ended", schema: z.object({}) };

export const errorEvent = { type: "error", schema: z.object({ code: z.string(), detail: z.string() }) };
