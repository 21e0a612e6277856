import { createStore } from "zustand";

import { runInBackground } from "@/lib/runtime/background";
import type { CallPresenter } from "@/lib/services/call-presenter";
import type { CallTransport } from "@/lib/services/call-transport";
import { createEmitter, type Unsubscribe } from "@/lib/services/subscription";

import type { Call, CallScreening, TransportName } from "./call";

const UNSCREENED: CallScreening = {
  decision: { action: "allow", reason: "noRule" },
  contactName: null,
  reputation: null,
};

interface CallsState {
  /** The calls in progress, oldest first, without blocked ones. */
  calls: Call[];
  /** The last call to end, until the call screen dismisses it. */
  endedCall: Call | null;
}

export interface CallChange {
  call: Call;
  /** Null the first time that a call is reported. */
  previous: Call | null;
}

/** Merges the calls of all transports into one list, and screens incoming calls before anything shows them. */
export function createCallManager(
  presenter: CallPresenter,
  screenCall: (call: Call) => Promise<CallScreening>,
) {
  const store = createStore<CallsState>(() => ({ calls: [], endedCall: null }));
  const changes = createEmitter<CallChange>();
  const transports = new Map<TransportName, CallTransport>();
  const publishedCalls = new Map<string, Call>();
  const callsInScreening = new Map<string, Call>();

  function getTransport(name: TransportName): CallTransport {
    const transport = transports.get(name);
    if (!transport) throw new Error(`Transport "${name}" is not registered`);
    return transport;
  }

  function isBlocked(call: Call): boolean {
    return call.screening?.decision.action === "block";
  }

  /** Each transport holds its own calls; this covers, for example, a video call when a cellular call is answered. */
  function holdOtherTransports(call: Call): void {
    for (const other of store.getState().calls) {
      if (other.transport !== call.transport && ["active", "reconnecting"].includes(other.state)) {
        runInBackground(getTransport(other.transport).holdCall(other.id));
      }
    }
  }

  function publishCall(call: Call): void {
    const previous = publishedCalls.get(call.id) ?? null;
    const isEnded = call.state === "ended";
    if (isEnded) publishedCalls.delete(call.id);
    else publishedCalls.set(call.id, call);

    if (!isBlocked(call)) {
      const calls = [...publishedCalls.values()].filter((candidate) => !isBlocked(candidate));
      store.setState({ calls, endedCall: isEnded && previous && calls.length === 0 ? call : null });
      if (!previous && !isEnded) presenter.announceCall(call);
      if (call.state !== previous?.state && ["dialing", "active"].includes(call.state))
        holdOtherTransports(call);
    }
    changes.emit({ call, previous });
  }

  async function screenAndPublish(firstReport: Call): Promise<void> {
    callsInScreening.set(firstReport.id, firstReport);
    const screening = await screenCall(firstReport).catch(() => UNSCREENED);
    const call = callsInScreening.get(firstReport.id) ?? firstReport;
    callsInScreening.delete(call.id);

    // A call that the user has already answered from a notification must not be hidden.
    const isAnswered = call.connectedAt !== null;
    publishCall({
      ...call,
      screening: isAnswered ? { ...screening, decision: UNSCREENED.decision } : screening,
    });
    if (call.state !== "ringing") return;
    if (screening.decision.action === "block") await getTransport(call.transport).declineCall(call.id);
    if (screening.decision.action === "silence") await getTransport(call.transport).silenceCall(call.id);
  }

  function handleReport(report: Call): void {
    const screening = report.screening ?? publishedCalls.get(report.id)?.screening ?? null;
    if (callsInScreening.has(report.id)) callsInScreening.set(report.id, report);
    else if (report.direction === "in" && !screening) runInBackground(screenAndPublish(report));
    else publishCall({ ...report, screening });
  }

  return {
    store,
    getTransport,
    /** Reports every change of every call, blocked calls included. */
    onCallChange: changes.subscribe,
    dismissEndedCall: () => store.setState({ endedCall: null }),
    async registerTransport(name: TransportName, transport: CallTransport): Promise<Unsubscribe> {
      transports.set(name, transport);
      const reportedIds = new Set<string>();
      const stopTracking = transport.subscribe((call) => reportedIds.add(call.id));
      const unsubscribe = transport.subscribe(handleReport);
      // An event that arrives while the snapshot is being read is newer than the snapshot.
      const snapshot = await transport.getCalls();
      snapshot.filter((call) => !reportedIds.has(call.id)).forEach(handleReport);
      stopTracking();
      return unsubscribe;
    },
  };
}
