import { C, UA, WebSocketInterface } from "jssip";
import type { RTCSessionEvent } from "jssip/lib/UA";

import type { SipService } from "@/lib/services/sip";

import { createCallOptions, wrapSession } from "./jssip-session";

const REGISTRATION_LIFETIME_SEC = 600;

/** Runs on the phone and in a browser. Metro loads JsSIP on first use, so no top-level statement may use it. */
export const jsSipService: SipService = {
  startUserAgent({ websocketUrl, domain, uri, username, password }, listener) {
    const userAgent = new UA({
      sockets: new WebSocketInterface(websocketUrl),
      uri,
      authorization_user: username,
      password,
      register_expires: REGISTRATION_LIFETIME_SEC,
      user_agent: "Ringwell",
    });
    userAgent.on("registered", () => listener.onRegistration("registered"));
    userAgent.on("unregistered", () => listener.onRegistration("disconnected"));
    userAgent.on("disconnected", () => listener.onRegistration("disconnected"));
    userAgent.on("registrationFailed", ({ cause }) => {
      const isRefused = cause === C.causes.AUTHENTICATION_ERROR || cause === C.causes.REJECTED;
      listener.onRegistration(isRefused ? "refused" : "disconnected");
    });
    userAgent.on("newRTCSession", ({ session, request }: RTCSessionEvent) => {
      if (session.direction !== "incoming") return;
      listener.onInvite({
        session: wrapSession(session),
        fromUser: session.remote_identity.uri.user ?? "",
        assertedIdentity: request.getHeader("P-Asserted-Identity") ?? "",
      });
    });
    userAgent.start();

    return {
      register(credentials) {
        userAgent.set("authorization_user", credentials.username);
        userAgent.set("password", credentials.password);
        // A user agent that is disconnected registers when it reconnects.
        if (userAgent.isConnected()) userAgent.register();
      },
      placeCall: (number, media) =>
        wrapSession(userAgent.call(`sip:${number}@${domain}`, createCallOptions(media))),
      stop() {
        userAgent.removeAllListeners();
        userAgent.stop();
      },
    };
  },
};
