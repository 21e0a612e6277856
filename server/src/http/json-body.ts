import express, { type RequestHandler } from "express";

import { ProblemError } from "./problem";

export const MAX_JSON_BYTES = 32 * 1024;
const MAX_NESTING_DEPTH = 8;

/** Throws a 400 if `value` has more levels of objects and arrays than any contract needs. */
export function assertNestingDepth(value: unknown, depth = 1): void {
  if (typeof value !== "object" || value === null) return;
  if (depth > MAX_NESTING_DEPTH) {
    throw new ProblemError(
      400,
      "invalid_request",
      `JSON must be nested at most ${MAX_NESTING_DEPTH} levels deep`,
    );
  }
  for (const child of Object.values(value)) assertNestingDepth(child, depth + 1);
}

export const jsonBodyHandlers: RequestHandler[] = [
  express.json({ limit: MAX_JSON_BYTES }),
  (request, _response, next) => {
    assertNestingDepth(request.body);
    next();
  },
];
