import { STATUS_CODES } from "node:http";

import { z } from "zod";
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from "zod-openapi";

import {
  authenticatedEvent,
  authenticateMessage,
  errorEvent,
  heartbeatEvent,
  sessionEndedEvent,
  subscribedEvent,
  subscribeMessage,
} from "../events/contracts";
import type { MessageContract } from "../events/event";
import { problemSchema } from "../http/problem";
import type { RouteContract } from "../http/route";
import { events, messages, routes } from "../registry";

function describeRequestBody({ body, multipartBody }: RouteContract) {
  if (body) return { required: true, content: { "application/json": { schema: body } } };
  if (multipartBody) return { required: true, content: { "multipart/form-data": { schema: multipartBody } } };
  return undefined;
}

function describeResponseContent({ response, responseContentType }: RouteContract) {
  if (response) return { "application/json": { schema: response } };
  if (responseContentType) return { [responseContentType]: {} };
  return undefined;
}

function describeOperation(contract: RouteContract): ZodOpenApiOperationObject {
  const status = contract.status ?? 200;
  return {
    operationId: contract.operationId,
    summary: contract.summary,
    "x-access": contract.access,
    security: contract.access === "guest" ? [] : [{ bearerToken: [] }],
    requestParams: { path: contract.params ?? z.object(), query: contract.query ?? z.object() },
    requestBody: describeRequestBody(contract),
    responses: {
      [status]: { description: STATUS_CODES[status], content: describeResponseContent(contract) },
      default: {
        description: "A refusal or a failure",
        content: { "application/problem+json": { schema: problemSchema } },
      },
    },
  };
}

function createEnvelopeUnion(contracts: MessageContract[]) {
  return z.union(contracts.map(({ type, schema }) => z.object({ type: z.literal(type), data: schema })));
}

export function createOpenApiDocument() {
  const paths: ZodOpenApiPathsObject = {};
  for (const { contract } of routes) {
    paths[contract.path] = { ...paths[contract.path], [contract.method]: describeOperation(contract) };
  }
  const connectionEvents = [
    subscribedEvent,
    authenticatedEvent,
    heartbeatEvent,
    sessionEndedEvent,
    errorEvent,
  ];

  return createDocument({
    openapi: "3.1.0",
    info: {
      title: "Ringwell API",
      version: "1.0.0",
      description: "The WebSocket at /events accepts ClientMessage and sends ServerEvent, as JSON text.",
    },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: "http", scheme: "bearer", bearerFormat: "JWT" } },
      schemas: {
        ServerEvent: createEnvelopeUnion([...connectionEvents, ...events]),
        ClientMessage: createEnvelopeUnion([subscribeMessage, authenticateMessage, ...messages]),
      },
    },
  });
}
