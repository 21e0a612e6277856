import { ACCOUNT_QUERY_KEY } from "@/lib/api/query-client";
import { REPUTATION_QUERY_KEY } from "@/lib/reputation/reputations";
import { signOutDeletedAccount } from "@/lib/session/deleted-account";
import { renewSession } from "@/lib/session/renew";

import { runInBackground } from "./background";
import type { Core } from "./core";

/** Retries a failed outbox row or list download while the app stays open on one network. */
const SYNC_INTERVAL_MS = 5 * 60_000;

/** Keeps the socket, the session, the outbox and the offline list current. */
export function startServerSync(core: Core): void {
  const { services, api, events, push, session, outbox, offlineList, reputations, queryClient, network } =
    core;

  function sendAndRefresh(): void {
    runInBackground(outbox.flushRows());
    runInBackground(offlineList.refreshListIfStale());
  }

  function synchronizeAll(): void {
    sendAndRefresh();
    runInBackground(renewSession(session, api));
  }

  /** Refetches the live queries that missed events while the socket was down, and those that failed. */
  function handleConnect(): void {
    sendAndRefresh();
    void queryClient.invalidateQueries({
      predicate: (query) => query.meta?.isLive === true || query.state.status === "error",
    });
  }

  const timer = setInterval(sendAndRefresh, SYNC_INTERVAL_MS);
  core.addCleanup(
    () => clearInterval(timer),
    events.disconnect,
    events.store.subscribe(
      (state, previous) => state.isConnected && !previous.isConnected && handleConnect(),
    ),
    events.onEvent("reputation.updated", reputations.applyUpdate),
    events.onEvent("session.ended", () => runInBackground(signOutDeletedAccount(core))),
    session.store.subscribe(({ token, user }, previous) => {
      if (token !== previous.token) push.register(token);
      if (user?.id === previous.user?.id) return;
      void queryClient.resetQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
      runInBackground(outbox.flushRows());
    }),
    outbox.onRowSettled(({ row }) => {
      void queryClient.invalidateQueries({ queryKey: [REPUTATION_QUERY_KEY, row.number] });
    }),
    services.network.subscribe((networkType) => {
      if (networkType === network.getState().networkType) return;
      network.setState({ networkType });
      // A socket on the previous network would stay open without receiving anything.
      events.connect();
      if (networkType !== "none") synchronizeAll();
    }),
    services.device.subscribeToResume(() => {
      if (!events.store.getState().isConnected) events.connect();
      synchronizeAll();
    }),
  );

  push.register(session.store.getState().token);
  events.connect();
  synchronizeAll();
}
