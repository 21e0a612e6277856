import { createStore } from "zustand";

import { createApiClient } from "@/lib/api/client";
import { createQueryClient } from "@/lib/api/query-client";
import { createCallLog } from "@/lib/call-log/call-log";
import { createCallManager } from "@/lib/calls/call-manager";
import { createAddressBook } from "@/lib/contacts/address-book";
import { createDatabase } from "@/lib/database/database";
import { createEventSocket } from "@/lib/events/event-socket";
import { createKeypad } from "@/lib/keypad/keypad-store";
import { loadOutbox } from "@/lib/outbox/outbox";
import { loadPermissions } from "@/lib/permissions/permissions";
import { loadReports } from "@/lib/reports/reports";
import { loadOfflineList } from "@/lib/reputation/offline-list";
import { createReputations } from "@/lib/reputation/reputations";
import { loadNumberLists } from "@/lib/screening/number-lists";
import { createRulesStore } from "@/lib/screening/rules-store";
import { createScreener } from "@/lib/screening/screener";
import { loadScreeningSettings } from "@/lib/screening/settings";
import type { Services } from "@/lib/services/services";
import { createEmitter } from "@/lib/services/subscription";
import { signOutDeletedAccount } from "@/lib/session/deleted-account";
import { loadSession } from "@/lib/session/session";

import { runInBackground } from "./background";
import { createTabRequests } from "./tab-requests";

/** Loads the stores that every area builds on. It reads only the device, so it never waits for the server. */
export async function loadCore(services: Services) {
  const { homeRegion, apiUrl } = services.config;
  const [database, session, permissions, screeningSettings, networkType] = await Promise.all([
    services.openDatabase().then(createDatabase),
    loadSession(services.secureStorage),
    loadPermissions(services.permissions),
    loadScreeningSettings(services.storage),
    services.network.getNetworkType(),
  ]);

  const queryClient = createQueryClient();
  const events = createEventSocket(services.network, apiUrl);
  const api = createApiClient({
    baseUrl: apiUrl,
    network: services.network,
    getToken: () => session.store.getState().token,
    onTokenRefused(token, isAccountDeleted) {
      if (token !== session.store.getState().token) return;
      runInBackground(isAccountDeleted ? signOutDeletedAccount({ session, reports }) : session.signOut());
    },
  });
  const addressBook = createAddressBook(services.contacts, permissions, homeRegion);
  const callLog = createCallLog(database, queryClient, homeRegion);

  const [offlineList, lists, outbox] = await Promise.all([
    loadOfflineList(services.storage, api),
    loadNumberLists(database),
    loadOutbox({ database, api, session, generateUuid: services.device.generateUuid }),
  ]);
  const reports = await loadReports({ database, outbox, lists, session });
  const reputations = createReputations({ api, queryClient, offlineList, callLog });
  const rules = createRulesStore(screeningSettings, lists, reports);
  const screener = createScreener({
    homeRegion,
    rules,
    settings: screeningSettings,
    addressBook,
    reputations,
    callLog,
  });
  const tabRequests = createTabRequests();
  const stopSignal = createEmitter();

  return {
    services,
    database,
    queryClient,
    api,
    events,
    push: services.createPushGateway(events),
    session,
    permissions,
    network: createStore(() => ({ networkType })),
    addressBook,
    tabRequests,
    keypad: createKeypad(addressBook, tabRequests),
    calls: createCallManager(services.callPresenter, screener.screenIncomingCall),
    callLog,
    offlineList,
    reputations,
    outbox,
    reports,
    lists,
    screeningSettings,
    rules,
    screener,
    /** Registers timers' and subscriptions' cleanup functions, which `stop` calls. */
    addCleanup: (...cleanups: (() => void)[]) => cleanups.forEach(stopSignal.subscribe),
    stop: () => stopSignal.emit(),
  };
}

export type Core = Awaited<ReturnType<typeof loadCore>>;
