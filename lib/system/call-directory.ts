import { and, eq, isNotNull } from "drizzle-orm";
import pTimeout, { TimeoutError } from "p-timeout";
import { createStore } from "zustand";

import { callLogEntries } from "@/lib/call-log/tables";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { CallDirectoryService } from "@/lib/services/call-directory";

import { coalesceRuns } from "./coalesce-runs";
import {
  createEntries,
  evaluateListedCall,
  formatEntries,
  selectListRules,
  type DirectoryFacts,
} from "./directory-entries";

export const STATUS_TIMEOUT_MS = 5_000;
const RELOAD_TIMEOUT_MS = 60_000;
const MAX_OUTGOING_CALL_COUNT = 1_000;

export type CallDirectoryStatusName = "checking" | "enabled" | "disabled" | "timedOut" | "failed";

interface CallDirectoryState {
  status: CallDirectoryStatusName;
  /** What the system has loaded in this run of the app. */
  loadedList: { labelCount: number; blockCount: number; loadedAt: number } | null;
}

async function readFacts({
  rules,
  offlineList,
  addressBook,
  callLog,
  screeningSettings,
}: Core): Promise<DirectoryFacts> {
  await addressBook.firstLoad;
  const isOutgoing = and(eq(callLogEntries.direction, "out"), isNotNull(callLogEntries.number));
  const outgoingCalls = await callLog.readEntries(isOutgoing, MAX_OUTGOING_CALL_COUNT);
  const { status, findContact } = addressBook.store.getState();
  return {
    rules: selectListRules(rules.getState()),
    reputationsByNumber: offlineList.store.getState().reputationsByNumber,
    isContact: status === "ready" ? (number) => findContact(number) !== undefined : null,
    // The newest call of a number comes last, and so stays.
    lastOutgoingCallTimes: new Map(
      outgoingCalls.reverse().map((entry) => [entry.number ?? "", entry.startedAt]),
    ),
    lastEmergencyCallAt: screeningSettings.getState().lastEmergencyCallAt,
    now: Date.now(),
  };
}

/** Keeps the extension's list current, and follows whether the user has turned the extension on. */
export function startCallDirectory(core: Core, service: CallDirectoryService) {
  const store = createStore<CallDirectoryState>(() => ({ status: "checking", loadedList: null }));
  let writtenText: string | null = null;
  let loadedText: string | null = null;

  async function loadList(): Promise<CallDirectoryStatusName> {
    const entries = await createEntries(await readFacts(core));
    const text = formatEntries(entries);
    // The system reads the file when the user turns the extension on, so it is written first.
    if (text !== writtenText) await service.writeEntries(text);
    writtenText = text;

    if (!(await pTimeout(service.isEnabled(), STATUS_TIMEOUT_MS))) return "disabled";
    if (text === loadedText) return "enabled";
    await pTimeout(service.reloadExtension(), RELOAD_TIMEOUT_MS);
    loadedText = text;
    const blockCount = entries.filter((entry) => entry.label === null).length;
    store.setState({
      loadedList: { labelCount: entries.length - blockCount, blockCount, loadedAt: Date.now() },
    });
    return "enabled";
  }

  const updateList = coalesceRuns(async () => {
    const status = await loadList().catch((error: unknown) =>
      error instanceof TimeoutError ? "timedOut" : "failed",
    );
    if (status !== "enabled") loadedText = null;
    store.setState({ status });
  });
  const handleChange = () => runInBackground(updateList());

  core.addCleanup(
    core.rules.subscribe(handleChange),
    core.offlineList.store.subscribe(handleChange),
    core.addressBook.store.subscribe(handleChange),
    core.calls.onCallChange(
      ({ call }) => call.direction === "out" && call.state === "ended" && handleChange(),
    ),
    core.services.device.subscribeToResume(handleChange),
  );
  handleChange();

  return {
    store,
    /** Never rejects: a failure becomes the `status`. */
    updateList,
    retryUpdate(): Promise<void> {
      store.setState({ status: "checking" });
      return updateList();
    },
    /** What the list makes of a call from `number`, a key as `getNumberKey` returns it. */
    checkNumber: async (number: string) => evaluateListedCall(number, await readFacts(core)),
    openSettings: () => service.openSettings(),
  };
}

export type CallDirectory = ReturnType<typeof startCallDirectory>;
