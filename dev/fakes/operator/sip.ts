import { createStore } from "zustand";

import type {
  SipCredentials,
  SipRegistration,
  SipService,
  SipSession,
  SipSessionEvent,
  SipUserAgentListener,
} from "@/lib/services/sip";
import { createEmitter } from "@/lib/services/subscription";

function createFakeSession(remoteUser: string) {
  const events = createEmitter<SipSessionEvent>();
  /** What the app has asked of the session. */
  const requests = {
    isHeld: false,
    isMuted: false,
    dtmfDigits: "",
    isEnded: false,
    refusal: undefined as string | undefined,
  };
  const session: SipSession = {
    subscribe: events.subscribe,
    answer: () => events.emit({ type: "accepted" }),
    end(refusal) {
      Object.assign(requests, { isEnded: true, refusal });
      events.emit({ type: "ended", endedBy: "local" });
    },
    setHeld: (isHeld) => void (requests.isHeld = isHeld),
    setMuted: (isMuted) => void (requests.isMuted = isMuted),
    sendDtmf: (digits) => void (requests.dtmfDigits += digits),
    getPeerConnection: () => undefined,
  };
  return { ...session, remoteUser, requests, simulateEvent: events.emit };
}

type FakeSipSession = ReturnType<typeof createFakeSession>;

/** A SIP gateway in memory. Outgoing calls ring until a session's `simulateEvent` answers or ends them. */
export function createFakeSip() {
  const store = createStore(() => ({
    /** The gateway's answer to each registration. */
    registrationResult: "registered" as SipRegistration,
    /** Those of the latest registration, or null without a user agent. */
    credentials: null as SipCredentials | null,
    registrationCount: 0,
    /** The sessions in progress. */
    sessions: [] as FakeSipSession[],
  }));
  let currentListener: SipUserAgentListener | null = null;

  function addSession(remoteUser: string): FakeSipSession {
    const session = createFakeSession(remoteUser);
    store.setState(({ sessions }) => ({ sessions: [...sessions, session] }));
    session.subscribe(({ type }) => {
      if (type === "ended")
        store.setState(({ sessions }) => ({ sessions: sessions.filter((other) => other !== session) }));
    });
    return session;
  }

  function recordRegistration(credentials: SipCredentials): void {
    store.setState(({ registrationCount }) => ({ credentials, registrationCount: registrationCount + 1 }));
    void Promise.resolve().then(() => currentListener?.onRegistration(store.getState().registrationResult));
  }

  const service: SipService = {
    startUserAgent(credentials, listener) {
      currentListener = listener;
      recordRegistration(credentials);
      return {
        register: recordRegistration,
        placeCall: addSession,
        stop() {
          currentListener = null;
          store.setState({ credentials: null });
        },
      };
    },
  };

  return {
    ...service,
    store,
    simulateIncomingCall(fromUser: string, assertedIdentity = ""): FakeSipSession {
      if (!currentListener) throw new Error("An incoming SIP call requires a registered user agent");
      const session = addSession(fromUser);
      currentListener.onInvite({ session, fromUser, assertedIdentity });
      return session;
    },
  };
}
