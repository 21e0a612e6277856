import { createStore } from "zustand";

import { runInBackground } from "@/lib/runtime/background";
import type {
  SipCredentials,
  SipInvite,
  SipRegistration,
  SipService,
  SipUserAgent,
} from "@/lib/services/sip";
import { createEmitter } from "@/lib/services/subscription";

const CHECK_INTERVAL_MS = 60_000;
const REGISTRATION_TIMEOUT_MS = 8_000;

type SipStatus = "off" | "connecting" | "registered" | "failed";

/** Keeps a user agent registered while it is enabled, and renews its credentials halfway through their lifetime. */
export function createSipConnection(sip: SipService, fetchCredentials: () => Promise<SipCredentials>) {
  const store = createStore<{ status: SipStatus }>(() => ({ status: "off" }));
  const invites = createEmitter<SipInvite>();
  let userAgent: SipUserAgent | null = null;
  let credentials: SipCredentials | null = null;
  let renewalTime = 0;
  let checkTimer: ReturnType<typeof setInterval> | undefined;
  /** Identifies the latest attempt, so that the late credentials of an earlier one are dropped. */
  let attemptNumber = 0;

  const getStatus = () => store.getState().status;

  function handleRegistration(registration: SipRegistration): void {
    if (registration === "refused") renewalTime = 0;
    store.setState({ status: registration === "registered" ? "registered" : "failed" });
  }

  async function registerUserAgent(): Promise<void> {
    const currentAttempt = ++attemptNumber;
    if (getStatus() !== "registered") store.setState({ status: "connecting" });

    if (!credentials || Date.now() >= renewalTime) {
      const newCredentials = await fetchCredentials().catch(() => null);
      if (currentAttempt !== attemptNumber) return;
      if (!newCredentials)
        return store.setState(({ status }) => ({ status: status === "registered" ? status : "failed" }));
      credentials = newCredentials;
      renewalTime = Date.now() + (newCredentials.expiresInSec * 1000) / 2;
    }
    if (userAgent) userAgent.register(credentials);
    else
      userAgent = sip.startUserAgent(credentials, {
        onRegistration: handleRegistration,
        onInvite: invites.emit,
      });
  }

  function refreshRegistration(): void {
    if (getStatus() !== "off") runInBackground(registerUserAgent());
  }

  function waitUntilSettled(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, REGISTRATION_TIMEOUT_MS);
      const unsubscribe = store.subscribe(({ status }) => status !== "connecting" && stopWaiting());
      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  return {
    store,
    onInvite: invites.subscribe,
    refreshRegistration,
    connect(): void {
      if (getStatus() !== "off") return;
      checkTimer = setInterval(() => {
        if (getStatus() !== "registered" || Date.now() >= renewalTime) refreshRegistration();
      }, CHECK_INTERVAL_MS);
      runInBackground(registerUserAgent());
    },
    disconnect(): void {
      attemptNumber += 1;
      clearInterval(checkTimer);
      userAgent?.stop();
      userAgent = credentials = null;
      store.setState({ status: "off" });
    },
    /** Retries a failed registration, waits for one in progress, and rejects if there is none after that. */
    async getRegisteredUserAgent(): Promise<SipUserAgent> {
      if (getStatus() === "failed") refreshRegistration();
      if (getStatus() === "connecting") await waitUntilSettled();
      if (userAgent && getStatus() === "registered") return userAgent;
      throw new Error(`SIP status must be "registered", but is "${getStatus()}"`);
    },
  };
}

export type SipConnection = ReturnType<typeof createSipConnection>;
