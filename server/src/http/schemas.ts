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

/** An ISO 8601 time from 1970 on, parsed to a Date. PostgreSQL rejects some earlier ones, such as year 0. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine((time) => time.getTime() >= 0, "must not be before 1970");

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
