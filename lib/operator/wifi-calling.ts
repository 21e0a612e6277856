import { createStore, type StoreApi } from "zustand";

import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { SipConnection } from "@/lib/sip/connection";

import {
  getWifiCallingMode,
  selectTransport,
  type CallConditions,
  type WifiCallingMode,
} from "./select-transport";
import type { OperatorSettings } from "./settings";
import { getSubscriberStatus } from "./subscriber-status";
import { createLocationContext } from "./location-context";

interface WifiCallingSources {
  settings: StoreApi<OperatorSettings>;
  connection: SipConnection;
  hasSipCalls(): boolean;
}

/** Keeps the phone registered with the SIP gateway exactly while its calls belong on Wi-Fi. */
export function startWifiCalling(core: Core, { settings, connection, hasSipCalls }: WifiCallingSources) {
  const { services, session, permissions, network, calls } = core;
  const store = createStore<{ mode: WifiCallingMode | null }>(() => ({ mode: null }));
  const locationContext = createLocationContext(core, settings);

  function getConditions(): CallConditions {
    return {
      ...settings.getState(),
      ...locationContext.store.getState(),
      homeRegion: services.config.homeRegion,
      isSubscriber: getSubscriberStatus(session.store.getState().user, Date.now()).kind === "verified",
      hasMicrophoneAccess: permissions.isGranted("microphone"),
      networkType: network.getState().networkType,
      isRegistered: connection.store.getState().status === "registered",
    };
  }

  function applyConditions(): void {
    const mode = getWifiCallingMode(getConditions());
    store.setState({ mode });
    if (mode) connection.connect();
    else if (!hasSipCalls()) connection.disconnect();
  }

  function refreshConditions(): void {
    runInBackground(locationContext.refreshContext());
  }

  /** Also follows a move between two Wi-Fi networks, after which the old socket is dead. */
  function handleNetworkChange(): void {
    if (!hasSipCalls()) connection.disconnect();
    refreshConditions();
  }

  function handleHeartbeat(): void {
    connection.refreshRegistration();
    applyConditions();
  }

  core.addCleanup(
    connection.disconnect,
    locationContext.store.subscribe(applyConditions),
    settings.subscribe(refreshConditions),
    permissions.store.subscribe(refreshConditions),
    session.store.subscribe(applyConditions),
    calls.onCallChange(
      ({ call }) => call.transport === "sip" && call.state === "ended" && refreshConditions(),
    ),
    services.network.subscribe(handleNetworkChange),
    services.device.subscribeToResume(connection.refreshRegistration),
  );
  if (services.backgroundConnection)
    core.addCleanup(services.backgroundConnection.subscribeToHeartbeat(handleHeartbeat));
  refreshConditions();

  return {
    store,
    /** The mobile network is read again, because it changes on landing without any change of Wi-Fi. */
    async selectTransport(dialString: string) {
      await locationContext.refreshMobileRegion();
      return selectTransport(dialString, getConditions());
    },
  };
}
