import { z } from "zod";

import { createTextSchema } from "../http/schemas";
import { videoCallStatus } from "./tables";

const MAX_SDP_LENGTH = 24_000;
const MAX_CANDIDATE_LENGTH = 1_000;

export const videoCallSchema = z
  .object({
    id: z.uuid(),
    direction: z.enum(["incoming", "outgoing"]),
    number: z.string().describe("The E.164 number of the other participant"),
    status: z.enum(videoCallStatus.enumValues),
    createdAt: z.iso.datetime(),
    ringTimeoutMs: z.int().describe("The time left to answer; relative, because phone clocks can be wrong"),
  })
  .meta({ id: "VideoCall" });

export const endReasonSchema = z
  .enum(["hung_up", "declined", "busy", "no_answer", "failed"])
  .meta({ id: "VideoEndReason" });

export type EndReason = z.infer<typeof endReasonSchema>;

const descriptionFields = {
  sequence: z.int().positive().describe("Pairs an answer with its offer"),
  sdp: z.string().max(MAX_SDP_LENGTH),
};

const signalSchema = z
  .discriminatedUnion("kind", [
    z.object({ kind: z.literal("offer"), ...descriptionFields }),
    z.object({ kind: z.literal("answer"), ...descriptionFields }),
    z.object({
      kind: z.literal("candidate"),
      candidate: z.string().max(MAX_CANDIDATE_LENGTH),
      sdpMid: createTextSchema(32),
    }),
    z.object({
      kind: z.literal("media"),
      isMuted: z.boolean(),
      isCameraOn: z.boolean(),
      isHeld: z.boolean(),
    }),
    z.object({ kind: z.literal("media_request") }).describe("Asks the other side to repeat its media signal"),
  ])
  .meta({ id: "VideoSignal" });

const callReferenceSchema = z.object({ callId: z.uuid() });

export const inviteEvent = { type: "video.invite", schema: videoCallSchema };

/** The callee sends it when its phone rings, and the caller receives it. */
export const ringingContract = { type: "video.ringing", schema: callReferenceSchema };

/** Both participants receive it, so that the callee's other phones stop ringing. */
export const answeredEvent = { type: "video.answered", schema: callReferenceSchema };

/** One participant of an answered call sends it, and the other receives it. */
export const signalContract = {
  type: "video.signal",
  schema: callReferenceSchema.extend({ signal: signalSchema }),
};

export const endedEvent = {
  type: "video.ended",
  schema: callReferenceSchema.extend({ reason: endReasonSchema }),
};
