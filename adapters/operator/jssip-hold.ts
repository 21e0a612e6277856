import type { RTCSession } from "jssip/lib/RTCSession";

/** JsSIP has no event for the end of the other party's renegotiation. */
const RETRY_INTERVAL_MS = 100;
const REQUEST_PENDING_STATUS_CODE = 491;

/**
 * Returns a function that holds or resumes `session`. SIP allows one re-INVITE at a time, so a request that is
 * made during a renegotiation is sent after it, and only the latest request counts.
 */
export function createHoldSetter(session: RTCSession): (isHeld: boolean) => void {
  let isHoldRequested = false;
  /** JsSIP's own check misses the time in which it creates the offer. */
  let isOfferPending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sendOffer(): void {
    clearTimeout(retryTimer);
    if (isOfferPending || session.isEnded() || session.isOnHold().local === isHoldRequested) return;
    isOfferPending = isHoldRequested ? session.hold({}, handleAnswer) : session.unhold({}, handleAnswer);
    if (!isOfferPending) retryTimer = setTimeout(sendOffer, RETRY_INTERVAL_MS);
  }

  function handleAnswer(): void {
    isOfferPending = false;
    sendOffer();
  }

  // JsSIP would apply an offer that collides with ours, after which the answer to ours fails and ends the call.
  session.on("reinvite", ({ reject }) => {
    if (isOfferPending) reject({ status_code: REQUEST_PENDING_STATUS_CODE });
  });

  return (isHeld) => {
    isHoldRequested = isHeld;
    sendOffer();
  };
}
