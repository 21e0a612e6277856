import { parseTelLink } from "@/lib/keypad/dial-text";
import type { Unsubscribe } from "@/lib/services/subscription";

import type { Core } from "./core";

/** Missed-call notifications open this link. */
const RECENTS_LINK = "ringwell://recents";

/**
 * Opens the screen of each link. Call it when the main root mounts: on Android the runtime outlives the main
 * activity, and the link that creates a new activity reaches only a new subscription.
 */
export function followLinks({ services, keypad, tabRequests }: Core): Unsubscribe {
  return services.device.subscribeToLinks((url) => {
    const dialString = parseTelLink(url);
    if (dialString !== null) keypad.openKeypad(dialString);
    if (url === RECENTS_LINK) tabRequests.requestTab("Recents");
  });
}
