import type { ClientMessage, ServerEvent } from "@/lib/api/types";

/** The part of a WebSocket that the app uses. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  readonly sentMessages: ClientMessage[] = [];
  isClosed = false;

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }

  receiveEvent(event: ServerEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  isSubscribedTo(number: string): boolean {
    const subscription = this.sentMessages.findLast((message) => message.type === "subscribe");
    return subscription?.data.numbers.includes(number) ?? false;
  }
}
