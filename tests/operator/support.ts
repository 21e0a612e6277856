import { waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns";

import { SAMPLE_WIFI_NAME } from "@/dev/fakes/operator/network-identity";
import { startTestPhone } from "@/tests/support/test-phone";

export const REMOTE_NUMBER = "+12025550143";

export const RATE_PLAN = {
  name: "Unlimited Plus",
  monthlyPrice: { amount: 55, currency: "USD" },
  renewsOn: "2027-02-01",
  hasFreeDomesticCalls: true,
  callMinutes: { used: 412, included: null },
  textMessages: { used: 186, included: null },
  dataGigabytes: { used: 18.4, included: 50 },
};

export function createSubscriber(remainingDays = 100) {
  return {
    isSubscriber: remainingDays > 0,
    subscriberExpiresAt: addDays(new Date(), remainingDays).toISOString(),
  };
}

export function addOperatorRoutes({ api }) {
  api.setHandler("GET /operator/plan", () => RATE_PLAN);
  api.setHandler("POST /operator/sip-credentials", () => ({ username: "subscriber", expiresInSec: 3_600 }));
  api.setHandler("GET /operator/ice-configuration", () => ({ iceServers: [], iceTransportPolicy: "all" }));
}

/** A verified subscriber's phone at home, registered for Wi-Fi calls. */
export async function startWifiPhone(options = {}) {
  const phone = await startTestPhone({ user: createSubscriber(), prepare: addOperatorRoutes, ...options });
  const { runtime, sip } = phone;
  const homeNetwork = { wifiName: SAMPLE_WIFI_NAME, position: await phone.location.getPosition() };
  await runtime.operator.settings.save({ isHomeEnabled: true, homeNetwork });

  const waitForStatus = (status) =>
    waitFor(() => expect(runtime.operator.sipStatus.getState().status).toBe(status));
  const getCalls = () => runtime.calls.store.getState().calls;
  const transport = runtime.calls.getTransport("sip");
  await waitForStatus("registered");

  /** Places a call, and returns its ID and its session once the INVITE is out. */
  async function dialNumber(dialString = REMOTE_NUMBER) {
    const sessionCount = sip.store.getState().sessions.length;
    await transport.placeCall(dialString);
    await waitFor(() => expect(sip.store.getState().sessions).toHaveLength(sessionCount + 1));
    return { id: getCalls().at(-1).id, session: sip.store.getState().sessions.at(-1) };
  }

  return {
    ...phone,
    transport,
    getCalls,
    waitForStatus,
    dialNumber,
    getSystemCalls: () => phone.voipPlatform.store.getState().calls,
    getEndReason: () => runtime.calls.store.getState().endedCall?.endReason,
    async connectCall(dialString?) {
      const call = await dialNumber(dialString);
      call.session.simulateEvent({ type: "accepted" });
      return call;
    },
    /** Delivers an INVITE, and returns the call's ID and its session once it rings. */
    async ringPhone(fromUser = REMOTE_NUMBER) {
      const session = sip.simulateIncomingCall(fromUser);
      await waitFor(() => expect(getCalls().at(-1)?.state).toBe("ringing"));
      return { id: getCalls().at(-1).id, session };
    },
  };
}
