import { z } from "zod";

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string().describe("Stable identifier of the failure, such as invalid_number"),
    detail: z.string(),
  })
  .meta({ id: "Problem" });

/** A refusal that is sent to the client as RFC 9457 `application/problem+json`. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(detail);
  }
}
