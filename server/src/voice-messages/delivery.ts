import { eq } from "drizzle-orm";

import { users, type User } from "../auth/tables";
import { getOnlyRow } from "../database/rows";
import type { Dependencies } from "../dependencies";
import { publishEvent } from "../events/publish";
import { ProblemError } from "../http/problem";
import type { Media } from "../media/tables";
import { requireAudioDurationMs, requireOwnedMedia } from "../media/uploads";
import { serializeVoiceMessage, voiceMessageReceivedEvent } from "./schemas";
import { voiceMessages } from "./tables";

const MAX_DURATION_SEC = 60;
/** An encoder pads a clip that was stopped at exactly the limit. */
const DURATION_TOLERANCE_MS = 900;
/** Holds a minute of 48 kHz stereo PCM. */
const MAX_CLIP_SIZE_BYTES = 12 * 1024 * 1024;

function requireClipDurationSec(clip: Media): number {
  const durationMs = requireAudioDurationMs(clip);
  if (durationMs > MAX_DURATION_SEC * 1000 + DURATION_TOLERANCE_MS) {
    const detail = `A voice message must last at most ${MAX_DURATION_SEC} s, received ${durationMs} ms`;
    throw new ProblemError(413, "voice_message_too_long", detail);
  }
  if (clip.sizeBytes > MAX_CLIP_SIZE_BYTES) {
    const detail = `A voice message must be at most ${MAX_CLIP_SIZE_BYTES} bytes, received ${clip.sizeBytes}`;
    throw new ProblemError(413, "payload_too_large", detail);
  }
  return Math.min(MAX_DURATION_SEC, Math.max(1, Math.round(durationMs / 1000)));
}

/** Puts the sender's upload in the inbox of the E.164 `recipientNumber`. Repeating the call changes nothing. */
export function deliverVoiceMessage(
  { database, getCurrentTime }: Dependencies,
  sender: User,
  recipientNumber: string,
  mediaId: string,
) {
  return database.transaction(async (transaction) => {
    const durationSec = requireClipDurationSec(await requireOwnedMedia(transaction, sender.id, mediaId));
    const [earlierMessage] = await transaction
      .select()
      .from(voiceMessages)
      .where(eq(voiceMessages.mediaId, mediaId));
    if (earlierMessage?.recipientNumber === recipientNumber) {
      // The sender is not told whether the message was heard.
      return serializeVoiceMessage({ ...earlierMessage, heardAt: null }, sender.authSubject);
    }
    if (earlierMessage)
      throw new ProblemError(409, "media_in_use", "mediaId was already sent to another number");

    const [recipient] = await transaction
      .select()
      .from(users)
      .where(eq(users.authSubject, recipientNumber))
      .for("key share");
    if (!recipient) throw new ProblemError(404, "recipient_not_registered", "recipientNumber has no account");

    const values = {
      senderId: sender.id,
      recipientNumber,
      mediaId,
      durationSec,
      createdAt: getCurrentTime(),
    };
    const row = getOnlyRow(await transaction.insert(voiceMessages).values(values).returning());
    const message = serializeVoiceMessage(row, sender.authSubject);
    await publishEvent(transaction, `user:${recipient.id}`, voiceMessageReceivedEvent, message);
    return message;
  });
}
