import type { Request, RequestHandler, Response } from "express";
import type { z } from "zod";

import { authorizeRequest, type Access, type UserFor } from "../auth/access";
import type { Dependencies } from "../dependencies";
import { parseInput } from "./schemas";

export interface RouteContract {
  operationId: string;
  summary: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  /** OpenAPI syntax, such as `/reputation/{number}`. */
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Describes a multipart body that the handler reads from `request`. */
  multipartBody?: z.ZodObject;
  /** Defaults to 200. */
  status?: number;
  response?: z.ZodType;
  /** Describes a body other than JSON that the handler writes to `response`. */
  responseContentType?: string;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteInput<Contract extends RouteContract> {
  params: Parsed<Contract["params"]>;
  query: Parsed<Contract["query"]>;
  body: Parsed<Contract["body"]>;
  user: UserFor<Contract["access"]>;
  request: Request;
  response: Response;
}

/** A handler that has written `response` itself returns `undefined`. */
type RouteOutput<Contract extends RouteContract> = Contract["response"] extends z.ZodType
  ? z.input<Contract["response"]> | undefined
  : void;

type RouteHandler<Contract extends RouteContract> = (
  input: RouteInput<Contract>,
) => Promise<RouteOutput<Contract>>;

export interface Route {
  contract: RouteContract;
  createRequestHandler(dependencies: Dependencies): RequestHandler;
}

/**
 * Declares an endpoint. `contract` validates requests, filters responses and is the source of openapi.json.
 * `createHandler` runs once per app, so it can prepare statements and create rate limiters.
 */
export function defineRoute<const Contract extends RouteContract>(
  contract: Contract,
  createHandler: (dependencies: Dependencies) => RouteHandler<Contract>,
): Route {
  function createRequestHandler(dependencies: Dependencies): RequestHandler {
    const handleInput = createHandler(dependencies);
    return async (request, response) => {
      const input = {
        user: await authorizeRequest(contract.access, request, dependencies),
        params: contract.params && parseInput(contract.params, request.params, "path"),
        query: contract.query && parseInput(contract.query, request.query, "query"),
        body: contract.body && parseInput(contract.body, request.body, "body"),
        request,
        response,
      };
      response.status(contract.status ?? 200);
      const output = await handleInput(input as RouteInput<Contract>);

      if (response.headersSent) return;
      if (contract.response) response.json(contract.response.parse(output));
      else response.end();
    };
  }
  return { contract, createRequestHandler };
}
