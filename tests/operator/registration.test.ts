import { waitFor } from "@testing-library/react-native";

import { createProblem } from "@/dev/fakes/api/fake-server";

import { REMOTE_NUMBER, startWifiPhone } from "./support";

test("calls use Wi-Fi at home", async () => {
  const { runtime } = await startWifiPhone();

  expect(await runtime.operator.selectTransport(REMOTE_NUMBER)).toBe("sip");
});

test("the phone unregisters when it leaves Wi-Fi", async () => {
  const { network, sip } = await startWifiPhone();

  network.setNetworkType("cellular");

  await waitFor(() => expect(sip.store.getState().credentials).toBeNull());
});

test("calls use the mobile network after a move to another Wi-Fi network", async () => {
  const { runtime, network, networkIdentity } = await startWifiPhone();

  networkIdentity.store.setState({ wifiName: "Corner Café" });
  network.setNetworkType("wifi");

  await waitFor(() => expect(runtime.operator.wifiCalling.getState().mode).toBeNull());
  expect(await runtime.operator.selectTransport(REMOTE_NUMBER)).toBe("cellular");
});

test("the phone stays registered until its call ends when Wi-Fi calling is turned off", async () => {
  const { runtime, connectCall, waitForStatus } = await startWifiPhone();
  const { session } = await connectCall();

  await runtime.operator.settings.save({ isHomeEnabled: false });
  await waitFor(() => expect(runtime.operator.wifiCalling.getState().mode).toBeNull());
  await waitForStatus("registered");
  session.simulateEvent({ type: "ended", endedBy: "remote" });

  await waitForStatus("off");
});

test("a call uses Wi-Fi as soon as the mobile network is foreign", async () => {
  const { runtime, networkIdentity, waitForStatus } = await startWifiPhone();
  await runtime.operator.settings.save({ isHomeEnabled: false, isRoamingEnabled: true });
  await waitForStatus("off");

  networkIdentity.store.setState({ mobileRegion: "FR" });

  expect(await runtime.operator.selectTransport(REMOTE_NUMBER)).toBe("sip");
});

test("a call can be placed when the mobile network's region cannot be read", async () => {
  const { runtime, networkIdentity, waitForStatus } = await startWifiPhone();
  await runtime.operator.settings.save({ isHomeEnabled: false });
  await waitForStatus("off");
  jest.spyOn(networkIdentity, "getMobileRegion").mockRejectedValue(new Error("No telephony service"));

  expect(await runtime.operator.selectTransport(REMOTE_NUMBER)).toBe("cellular");
});

test("Wi-Fi calling stops when the server has revoked the verification", async () => {
  const { runtime, api, network, waitForStatus } = await startWifiPhone();
  const { user } = runtime.session.store.getState();
  api.setHandler("POST /operator/sip-credentials", () => createProblem(403, "not_subscriber"));
  api.setHandler("GET /me", () => ({ ...user, isSubscriber: false, subscriberExpiresAt: null }));

  network.setNetworkType("wifi");

  await waitFor(() => expect(runtime.session.store.getState().user.isSubscriber).toBe(false));
  await waitForStatus("off");
});

test("sign-out erases the home network", async () => {
  const { runtime, restartRuntime } = await startWifiPhone();

  await runtime.session.signOut();

  expect((await restartRuntime()).operator.settings.getState().homeNetwork).toBeNull();
});

describe("the background connection", () => {
  test("runs again after a restart once it is chosen", async () => {
    const { runtime, restartRuntime, backgroundConnection } = await startWifiPhone();
    await runtime.operator.backgroundCalls.save({ isEnabled: true });
    backgroundConnection.store.setState({ isRunning: false });

    await restartRuntime();

    expect(backgroundConnection.store.getState().isRunning).toBe(true);
  });

  test("stops on sign-out", async () => {
    const { runtime, backgroundConnection } = await startWifiPhone();
    await runtime.operator.backgroundCalls.save({ isEnabled: true });

    await runtime.session.signOut();

    expect(backgroundConnection.store.getState().isRunning).toBe(false);
  });

  test("renews the registration on each heartbeat", async () => {
    const { sip, backgroundConnection } = await startWifiPhone();
    const { registrationCount } = sip.store.getState();

    backgroundConnection.simulateHeartbeat();

    expect(sip.store.getState().registrationCount).toBe(registrationCount + 1);
  });
});
