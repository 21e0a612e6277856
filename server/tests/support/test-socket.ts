import { once } from "node:events";

import { onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";

/** Connects to `/events`. `events` holds the received events that `takeEvent` has not returned yet. */
export async function openTestSocket(serverUrl, token?) {
  const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/events`);
  const events = [];
  socket.on("message", (buffer) => events.push(JSON.parse(buffer.toString())));
  onTestFinished(() => socket.terminate());
  await once(socket, "open");

  function sendMessage(type, data) {
    socket.send(JSON.stringify({ type, data }));
  }

  /** Waits for the next event of `type`, and returns its data. */
  async function takeEvent(type) {
    const event = await vi.waitUntil(() => events.find((candidate) => candidate.type === type), {
      timeout: 15_000,
      interval: 5,
    });
    events.splice(events.indexOf(event), 1);
    return event.data;
  }

  async function subscribeTo(subscription) {
    sendMessage("subscribe", subscription);
    await takeEvent("subscribed");
  }

  if (token) {
    sendMessage("authenticate", { token });
    await takeEvent("authenticated");
  }
  return { socket, events, sendMessage, takeEvent, subscribeTo };
}
