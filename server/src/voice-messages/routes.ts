import { secondsInHour } from "date-fns/constants";
import { and, count, desc, eq, isNull } from "drizzle-orm";
import { z } from "zod";

import { selectUserNumber } from "../auth/user-number";
import { buildCursorCondition, createPage, pageQuerySchema } from "../http/paging";
import { defineRoute } from "../http/route";
import { createPageSchema } from "../http/schemas";
import { numberInputSchema, requireValidNumber } from "../numbers/phone-number";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { deliverVoiceMessage } from "./delivery";
import { isInInboxOf } from "./inbox";
import { deleteVoiceMessages } from "./removal";
import { serializeVoiceMessage, voiceMessageSchema } from "./schemas";
import { voiceMessages } from "./tables";

const PAGE_SIZE = 50;

const paramsSchema = z.object({ id: z.uuid() });

export const sendVoiceMessageRoute = defineRoute(
  {
    operationId: "sendVoiceMessage",
    summary: "Send uploaded audio of at most 60 s to another user",
    method: "post",
    path: "/voice-messages",
    access: "user",
    body: z.object({ recipientNumber: numberInputSchema, mediaId: z.uuid() }),
    status: 201,
    response: voiceMessageSchema,
  },
  (dependencies) => {
    const rateLimiter = createRateLimiter(dependencies, {
      name: "voice-messages",
      maxCount: 60,
      windowSec: secondsInHour,
    });
    return async ({ user, body }) => {
      const { number } = requireValidNumber(body.recipientNumber, dependencies.config.homeRegion);
      await rateLimiter.countUse(user.id);
      return deliverVoiceMessage(dependencies, user, number, body.mediaId);
    };
  },
);

export const listVoiceMessagesRoute = defineRoute(
  {
    operationId: "listVoiceMessages",
    summary: "List received messages, newest first",
    method: "get",
    path: "/voice-messages",
    access: "user",
    query: pageQuerySchema,
    response: createPageSchema(voiceMessageSchema),
  },
  ({ database }) =>
    async ({ user, query: { cursor } }) => {
      const rows = await database
        .select({ message: voiceMessages, senderNumber: selectUserNumber(voiceMessages.senderId) })
        .from(voiceMessages)
        .where(and(isInInboxOf(user), buildCursorCondition(voiceMessages, "<", cursor)))
        .orderBy(desc(voiceMessages.createdAt), desc(voiceMessages.id))
        .limit(PAGE_SIZE + 1);
      const messages = rows.map(({ message, senderNumber }) => serializeVoiceMessage(message, senderNumber));
      return createPage(messages, PAGE_SIZE);
    },
);

export const countUnheardMessagesRoute = defineRoute(
  {
    operationId: "countUnheardVoiceMessages",
    summary: "Count unheard messages by sender, so that the phone can leave out the numbers it blocks",
    method: "get",
    path: "/voice-messages/unheard",
    access: "user",
    response: z.object({ items: z.array(z.object({ senderNumber: z.string(), unheardCount: z.int() })) }),
  },
  ({ database }) =>
    async ({ user }) => ({
      items: await database
        .select({ senderNumber: selectUserNumber(voiceMessages.senderId), unheardCount: count() })
        .from(voiceMessages)
        .where(and(isInInboxOf(user), isNull(voiceMessages.heardAt)))
        .groupBy(voiceMessages.senderId),
    }),
);

export const markMessageHeardRoute = defineRoute(
  {
    operationId: "markVoiceMessageHeard",
    summary: "Mark a received message as heard",
    method: "put",
    path: "/voice-messages/{id}/heard",
    access: "user",
    params: paramsSchema,
    status: 204,
  },
  ({ database, getCurrentTime }) =>
    async ({ user, params }) => {
      await database
        .update(voiceMessages)
        .set({ heardAt: getCurrentTime() })
        .where(and(eq(voiceMessages.id, params.id), isInInboxOf(user), isNull(voiceMessages.heardAt)));
    },
);

export const deleteVoiceMessageRoute = defineRoute(
  {
    operationId: "deleteVoiceMessage",
    summary: "Delete a received message and its clip",
    method: "delete",
    path: "/voice-messages/{id}",
    access: "user",
    params: paramsSchema,
    status: 204,
  },
  ({ database }) =>
    ({ user, params }) =>
      deleteVoiceMessages(database, and(eq(voiceMessages.id, params.id), isInInboxOf(user))),
);
