import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";

type VoiceMessage = Schemas["VoiceMessage"];

/** Calls `onArrival` once for each new message: from its push, or after a reconnect if the push was missed. */
export function watchArrivals(
  { api, push, session, addCleanup }: Core,
  onArrival: (message: VoiceMessage) => void,
): void {
  let seenIds = new Set<string>();
  let hasReadInbox = false;

  function reportOnce(message: VoiceMessage): void {
    if (seenIds.has(message.id)) return;
    seenIds.add(message.id);
    onArrival(message);
  }

  /** The first read only notes the existing messages, which the unheard badge already shows. */
  async function readInbox(): Promise<void> {
    const userSeenIds = seenIds;
    const { items } = await readData(api.GET("/voice-messages"));
    if (seenIds !== userSeenIds) return;
    if (hasReadInbox) items.filter(({ heardAt }) => !heardAt).forEach(reportOnce);
    items.forEach(({ id }) => seenIds.add(id));
    hasReadInbox = true;
  }

  addCleanup(
    push.onMessage((event) => {
      if (event.type === "voice-message.received") reportOnce(event.data);
      if (event.type === "authenticated") runInBackground(readInbox());
    }),
    session.store.subscribe(({ user }, previous) => {
      if (user?.id === previous.user?.id) return;
      seenIds = new Set();
      hasReadInbox = false;
    }),
  );
}
