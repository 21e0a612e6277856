import type { EventSocket } from "@/lib/events/event-socket";
import type { PushGateway } from "@/lib/services/push";

/** Push without a vendor: an authenticated `/events` socket receives the user's private events. */
export function createSocketPushGateway(events: EventSocket): PushGateway {
  return { register: events.setToken, onMessage: events.onAnyEvent };
}
