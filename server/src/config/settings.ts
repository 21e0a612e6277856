import type { z } from "zod";

import { OperatorError } from "./operator-error";

export type Environment = Record<string, string | undefined>;

/** Parses the variables that `schema` names. Each field's description tells the operator what to set. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const invalidNames = new Set(result.error.issues.map((issue) => String(issue.path[0])));
  const instructions = [...invalidNames].map((name) => `Set ${name} to ${schema.shape[name].description}.`);
  throw new OperatorError(instructions.join(" "));
}
