import { deflateRawSync, inflateRawSync } from "node:zlib";

import type { Topic } from "./topic";

export const NOTIFICATION_CHANNEL = "ringwell_events";

export interface Notification {
  topic: Topic;
  event: { type: string; data: unknown };
}

/** NOTIFY takes at most 8,000 bytes. Compression lets a video call's session description fit. */
export function encodeNotification(notification: Notification): string {
  return deflateRawSync(JSON.stringify(notification)).toString("base64");
}

export function decodeNotification(payload: string): Notification {
  return JSON.parse(inflateRawSync(Buffer.from(payload, "base64")).toString());
}
