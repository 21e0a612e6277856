/** Leaves room for the burst of ICE candidates that starts a video call. */
const MAX_MESSAGE_COUNT = 200;
const WINDOW_SEC = 10;

export const MESSAGE_LIMIT_DETAIL = `A socket may send ${MAX_MESSAGE_COUNT} messages per ${WINDOW_SEC} seconds`;

/** Returns the function that counts one socket's messages in fixed windows. */
export function createMessageCounter(): () => "allowed" | "exceeded" {
  let windowEndTime = 0;
  let messageCount = 0;

  return () => {
    const now = performance.now();
    if (now >= windowEndTime) {
      windowEndTime = now + WINDOW_SEC * 1000;
      messageCount = 0;
    }
    messageCount += 1;
    return messageCount > MAX_MESSAGE_COUNT ? "exceeded" : "allowed";
  };
}
