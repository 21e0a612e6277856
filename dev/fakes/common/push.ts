import { createSocketPushGateway } from "@/adapters/common/push";
import type { ServerEvent } from "@/lib/api/types";
import type { EventSocket } from "@/lib/events/event-socket";
import type { PushGateway } from "@/lib/services/push";
import { createEmitter } from "@/lib/services/subscription";

/** The socket's gateway, plus the scripted messages that `simulatePush` emits. */
export function createFakePush() {
  const messages = createEmitter<ServerEvent>();
  return {
    simulatePush: messages.emit,
    createPushGateway(events: EventSocket): PushGateway {
      const socketGateway = createSocketPushGateway(events);
      socketGateway.onMessage(messages.emit);
      return { register: socketGateway.register, onMessage: messages.subscribe };
    },
  };
}
