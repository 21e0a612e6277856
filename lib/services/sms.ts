import type { Unsubscribe } from "./subscription";

export interface SmsMessage {
  id: string;
  direction: "in" | "out";
  text: string;
  sentAt: number;
}

export interface SmsService {
  /** The latest `limit` messages exchanged with `number`, oldest first. Requires `capabilities.readsSms`. */
  getMessages(number: string, limit: number): Promise<SmsMessage[]>;
  /** Rejects if the message was not sent. Requires `capabilities.sendsSms`. */
  sendMessage(number: string, text: string): Promise<void>;
  openComposer(number: string, text: string): Promise<void>;
  /** Calls `listener` when the message history changes. */
  subscribe(listener: () => void): Unsubscribe;
}
