import type { ServerEvent } from "@/lib/api/types";

import type { Unsubscribe } from "./subscription";

/** Delivers the signed-in user's invites and alerts. */
export interface PushGateway {
  /** `token` is the session's, or null after sign-out. */
  register(token: string | null): void;
  onMessage(handler: (message: ServerEvent) => void): Unsubscribe;
}
