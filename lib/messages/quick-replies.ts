import { z } from "zod/v3";

import type { Services } from "@/lib/services/services";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

export const MAX_QUICK_REPLY_LENGTH = 70;

export const quickReplyFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, "Write a reply")
    .max(MAX_QUICK_REPLY_LENGTH, `Use at most ${MAX_QUICK_REPLY_LENGTH} characters`),
});

export interface QuickReply {
  id: string;
  text: string;
}

// Straight apostrophes keep these in the GSM alphabet.
const DEFAULT_REPLIES: QuickReply[] = [
  { id: "driving", text: "I'm driving" },
  { id: "meeting", text: "I'm in a meeting" },
  { id: "callBack", text: "I'll call you right back" },
  { id: "cannotTalk", text: "Can't talk now. What's up?" },
];

const stateSchema = z.object({
  replies: z.array(z.object({ id: z.string(), text: z.string() })).catch(DEFAULT_REPLIES),
});

/** The messages that can decline a call, in the user's order. */
export async function loadQuickReplies({ storage, device }: Services) {
  const store = await loadPersistedStore(storage, "quickReplies", stateSchema);

  /** Puts `reply` at `index`, moving it if it is already in the list. */
  function insertReply(reply: QuickReply, index: number): Promise<void> {
    const others = store.getState().replies.filter(({ id }) => id !== reply.id);
    return store.save({ replies: [...others.slice(0, index), reply, ...others.slice(index)] });
  }

  return {
    store,
    insertReply,
    addReply: (text: string) => insertReply({ id: device.generateUuid(), text }, Infinity),
    updateReply: (replyId: string, text: string) =>
      store.save({
        replies: store.getState().replies.map((reply) => (reply.id === replyId ? { ...reply, text } : reply)),
      }),
    deleteReply: (replyId: string) =>
      store.save({ replies: store.getState().replies.filter(({ id }) => id !== replyId) }),
  };
}
