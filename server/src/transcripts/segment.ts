import { z } from "zod";

export const segmentSchema = z
  .object({
    speaker: z.enum(["me", "other"]).nullable().describe("null in the transcript of a mono recording"),
    startMs: z.int(),
    text: z.string(),
  })
  .meta({ id: "TranscriptSegment" });

export type Segment = z.infer<typeof segmentSchema>;
