import { z } from "zod";

import { ProblemError } from "./problem";

/** Trimmed text that PostgreSQL can store: no NUL character and no unpaired surrogate. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes("\0") && text.isWellFormed(), "must be well-formed text without NUL");
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Parses client input, or throws a 400 that names each invalid field under `location`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  location: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const details = result.error.issues.map(
    (issue) => `${[location, ...issue.path].join(".")}: ${issue.message}`,
  );
  throw new ProblemError(400, "invalid_request", details.join("; "));
}
