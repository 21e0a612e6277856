import { z } from "zod";

import { getMediaUrl } from "../media/uploads";
import type { VoiceMessage } from "./tables";

export const voiceMessageSchema = z
  .object({
    id: z.uuid(),
    senderId: z.uuid(),
    senderNumber: z.string(),
    recipientNumber: z.string(),
    mediaUrl: z.string(),
    durationSec: z.int(),
    heardAt: z.iso.datetime().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "VoiceMessage" });

export const voiceMessageReceivedEvent = { type: "voice-message.received", schema: voiceMessageSchema };

export function serializeVoiceMessage(
  message: VoiceMessage,
  senderNumber: string,
): z.infer<typeof voiceMessageSchema> {
  return {
    id: message.id,
    senderId: message.senderId,
    senderNumber,
    recipientNumber: message.recipientNumber,
    mediaUrl: getMediaUrl(message.mediaId),
    durationSec: message.durationSec,
    heardAt: message.heardAt?.toISOString() ?? null,
    createdAt: message.createdAt.toISOString(),
  };
}
