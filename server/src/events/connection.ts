import { WebSocket, type RawData } from "ws";
import { z } from "zod";

import { authenticateToken } from "../auth/tokens";
import type { Dependencies } from "../dependencies";
import { assertNestingDepth } from "../http/json-body";
import { ProblemError } from "../http/problem";
import { parseInput } from "../http/schemas";
import { normalizeNumber } from "../numbers/phone-number";
import { CLOSE_CODES } from "./close-codes";
import {
  authenticatedEvent,
  authenticateMessage,
  errorEvent,
  subscribedEvent,
  subscribeMessage,
} from "./contracts";
import type { ClientMessage, MessageContract } from "./event";
import { createMessageCounter, MESSAGE_LIMIT_DETAIL } from "./message-limit";
import type { Subscriptions } from "./subscriptions";
import type { Topic } from "./topic";

const envelopeSchema = z.object({ type: z.string().max(100), data: z.unknown() });

function parseEnvelope(text: string) {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    throw new ProblemError(400, "invalid_request", "A message must be JSON of the form { type, data }");
  }
}

/** Returns the function that serves one socket: its subscription, its authentication and its `messages`. */
export function createConnectionHandler(
  dependencies: Dependencies,
  messages: ClientMessage[],
  subscriptions: Subscriptions<WebSocket>,
): (socket: WebSocket) => void {
  const handlersByType = new Map(
    messages.map(({ type, schema, createHandler }) => [
      type,
      { schema, handleData: createHandler(dependencies) },
    ]),
  );

  return (socket) => {
    let token = "";
    let publicTopics: Topic[] = [];
    let privateTopics: Topic[] = [];
    let previousMessage = Promise.resolve();
    const countMessage = createMessageCounter();

    function sendEvent<Schema extends z.ZodType>(
      { type }: MessageContract<Schema>,
      data: z.input<Schema>,
    ): void {
      socket.send(JSON.stringify({ type, data }));
    }

    function updateTopics(): void {
      if (socket.readyState !== WebSocket.OPEN) return;
      subscriptions.replaceTopics(socket, [...publicTopics, ...privateTopics]);
    }

    function handleSubscribe(data: unknown): void {
      const { numbers, businessIds } = parseInput(subscribeMessage.schema, data, "data");
      const validNumbers = numbers.flatMap(
        (text) => normalizeNumber(text, dependencies.config.homeRegion) ?? [],
      );
      publicTopics = [
        ...validNumbers.map((number): Topic => `number:${number}`),
        ...businessIds.map((id): Topic => `business:${id.toLowerCase()}`),
      ];
      updateTopics();
      sendEvent(subscribedEvent, {});
    }

    async function handleAuthenticate(data: unknown): Promise<void> {
      const credentials = parseInput(authenticateMessage.schema, data, "data");
      const user = await authenticateToken(credentials.token, dependencies);
      token = credentials.token;
      privateTopics = [`user:${user.id}`];
      updateTopics();
      sendEvent(authenticatedEvent, { userId: user.id });
    }

    async function handleMessage(text: string): Promise<void> {
      const { type, data } = parseEnvelope(text);
      assertNestingDepth(data);
      if (type === subscribeMessage.type) return handleSubscribe(data);
      if (type === authenticateMessage.type) return handleAuthenticate(data);

      const handler = handlersByType.get(type);
      if (!handler) throw new ProblemError(400, "invalid_request", `Unknown message type "${type}"`);
      const user = await authenticateToken(token, dependencies);
      await handler.handleData(parseInput(handler.schema, data, "data"), user);
    }

    function reportError(error: unknown): void {
      if (error instanceof ProblemError)
        return sendEvent(errorEvent, { code: error.code, detail: error.message });
      dependencies.logger.error({ error }, "Socket message failed");
      sendEvent(errorEvent, { code: "internal_error", detail: "The server could not process the message" });
    }

    function enqueueMessage(buffer: RawData): void {
      if (socket.readyState !== WebSocket.OPEN) return;
      if (countMessage() === "exceeded") {
        sendEvent(errorEvent, { code: "rate_limited", detail: MESSAGE_LIMIT_DETAIL });
        return socket.close(CLOSE_CODES.policyViolation);
      }
      // Messages are handled in arrival order, so that one sent right after `authenticate` is authenticated.
      previousMessage = previousMessage.then(() => handleMessage(buffer.toString())).catch(reportError);
    }

    socket.on("message", enqueueMessage);
    socket.on("error", () => socket.terminate());
    socket.on("close", () => subscriptions.removeSubscriber(socket));
  };
}
