import { waitFor } from "@testing-library/react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";
import { hideEntries, purgeEntries } from "@/lib/call-log/deletion";
import { callLogEntries } from "@/lib/call-log/tables";
import { createCall } from "@/lib/calls/call";

import { startTestPhone } from "../support/test-phone";
import { createReputation, setOfflineList } from "./support";

const NUMBER = "+12025550143";
const TIME = Date.now() - 60_000;
const ROW = { dialString: NUMBER, startedAt: TIME };

async function startPhoneWithLog(rows = [], options = {}) {
  const phone = await startTestPhone({
    ...options,
    prepare: ({ systemCallLog }) => systemCallLog.addRows(rows),
  });
  async function readEntries() {
    await phone.runtime.system.synchronizeLog();
    return phone.runtime.callLog.readEntries(undefined, 20_000);
  }
  function logCall(fields) {
    const call = createCall({ id: "call-1", transport: "cellular", direction: "in", ...ROW, ...fields });
    return phone.runtime.callLog.saveCall(call, { contactId: null, reputation: null });
  }
  await readEntries();
  return { ...phone, readEntries, logCall, getRows: () => phone.systemCallLog.store.getState().rows };
}

function createRows(rowCount, fields = {}) {
  return Array.from({ length: rowCount }, (_, index) => ({
    ...ROW,
    startedAt: TIME - (rowCount - index) * 60_000,
    ...fields,
  }));
}

function createRecord(decision, startedAt = TIME) {
  return { dialString: NUMBER, startedAt, screening: { decision, contactName: null, reputation: null } };
}

describe("importing", () => {
  test("imports a call from before the app was installed", async () => {
    const { readEntries } = await startPhoneWithLog([
      { ...ROW, dialString: "(202) 555-0143", type: "out", durationSec: 42 },
    ]);

    expect(await readEntries()).toMatchObject([
      { number: NUMBER, direction: "out", durationSec: 42, startedAt: TIME, simId: "sim-1" },
    ]);
  });

  test("imports every page of a long log once", async () => {
    const { readEntries } = await startPhoneWithLog(createRows(1_201));

    expect(await readEntries()).toHaveLength(1_201);
  });

  test("follows the system's change events", async () => {
    const { systemCallLog, runtime } = await startPhoneWithLog();

    systemCallLog.addRows([ROW]);

    await waitFor(async () => expect(await runtime.callLog.readEntries(undefined, 10)).toHaveLength(1));
  });

  test("starts once the permission is granted", async () => {
    const { runtime } = await startPhoneWithLog([ROW], { permissions: { callLog: "denied" } });
    expect(await runtime.callLog.readEntries(undefined, 10)).toEqual([]);

    await runtime.permissions.requestPermission("callLog");

    await waitFor(async () => expect(await runtime.callLog.readEntries(undefined, 10)).toHaveLength(1));
  });

  test.each([
    { dialString: "", presentation: "allowed" },
    { dialString: "-1", presentation: "allowed" },
    { dialString: NUMBER, presentation: "restricted" },
  ])("imports $dialString with presentation $presentation as hidden", async (party) => {
    const { readEntries } = await startPhoneWithLog([{ ...ROW, ...party }]);

    expect(await readEntries()).toMatchObject([{ dialString: "", number: null, contactId: null }]);
  });

  test("stores a caller ID with quotes as text", async () => {
    const dialString = `x'); drop table call_log_entries; --"`;
    const { readEntries } = await startPhoneWithLog([{ ...ROW, dialString }]);

    expect(await readEntries()).toMatchObject([{ dialString }]);
  });

  test("links a row to its contact", async () => {
    const contact = createSampleContact("Ada", "202-555-0143");
    const { readEntries } = await startPhoneWithLog([ROW], { contacts: [contact] });

    expect(await readEntries()).toMatchObject([{ contactId: contact.id }]);
  });

  test("labels a row from the offline list", async () => {
    const { runtime, systemCallLog, readEntries } = await startPhoneWithLog();
    await setOfflineList(runtime, [createReputation(NUMBER)]);

    systemCallLog.addRows([ROW]);

    expect(await readEntries()).toMatchObject([{ spamScore: 90, spamCategory: "scam", reportCount: 12 }]);
  });

  test("adds nothing when a restore gives the rows new IDs", async () => {
    const { systemCallLog, readEntries } = await startPhoneWithLog(createRows(3));
    const entries = await readEntries();

    systemCallLog.store.setState(({ rows }) => ({ rows: rows.map((row) => ({ ...row, id: row.id + 100 })) }));

    expect(await readEntries()).toEqual(entries);
  });
});

describe("screening reasons", () => {
  test("names the rule that blocked a call while the app was closed", async () => {
    const { nativeScreening, systemCallLog, readEntries } = await startPhoneWithLog();
    nativeScreening.store.setState({ records: [createRecord({ action: "block", reason: "blockedPrefix" })] });

    systemCallLog.addRows([{ ...ROW, type: "blocked" }]);

    expect(await readEntries()).toMatchObject([
      { direction: "rejected", screeningAction: "block", screeningReason: "blockedPrefix" },
    ]);
  });

  test("keeps the business that the native lookup found", async () => {
    const { nativeScreening, systemCallLog, readEntries } = await startPhoneWithLog();
    const business = { id: "b1", name: "Café Lune", category: "cafe", address: "1 Main St", verified: true };
    const record = createRecord({ action: "allow", reason: "noRule" });
    record.screening.reputation = { ...createReputation(NUMBER, 0, null), business };
    nativeScreening.store.setState({ records: [record] });

    systemCallLog.addRows([ROW]);

    expect(await readEntries()).toMatchObject([{ business }]);
  });

  test("names no rule for a call that the system blocked", async () => {
    const { readEntries } = await startPhoneWithLog([{ ...ROW, type: "blocked" }]);

    expect(await readEntries()).toMatchObject([{ screeningAction: "block", screeningReason: null }]);
  });

  test("deletes old records and keeps that of a ringing call", async () => {
    const { nativeScreening, readEntries } = await startPhoneWithLog();
    const decision = { action: "allow", reason: "noRule" };
    nativeScreening.store.setState({
      records: [createRecord(decision, TIME - 3_600_000), createRecord(decision)],
    });

    await readEntries();

    expect(nativeScreening.store.getState().records).toEqual([createRecord(decision)]);
  });
});

describe("matching the app's own entries", () => {
  test("keeps the entry's ID and takes the row's duration", async () => {
    const { logCall, systemCallLog, readEntries } = await startPhoneWithLog();
    await logCall({ direction: "out", dialString: "2025550143,123;456#" });

    systemCallLog.addRows([{ ...ROW, startedAt: TIME + 700, type: "out", durationSec: 95 }]);

    expect(await readEntries()).toMatchObject([{ id: "call-1", durationSec: 95 }]);
  });

  test("keeps a quick redial as a second call", async () => {
    const { logCall, systemCallLog, readEntries } = await startPhoneWithLog();
    await logCall({});

    systemCallLog.addRows([ROW, { ...ROW, startedAt: TIME + 2_000, type: "rejected" }]);

    expect(await readEntries()).toMatchObject([
      { direction: "rejected", startedAt: TIME + 2_000 },
      { id: "call-1", direction: "missed" },
    ]);
  });

  test.each([
    ["another number", { dialString: "+12025550199" }],
    ["a video call", { transport: "video" }],
  ])("does not match %s at the same time", async (_name, fields) => {
    const { logCall, systemCallLog, readEntries } = await startPhoneWithLog();
    await logCall(fields);

    systemCallLog.addRows([ROW]);

    expect(await readEntries()).toHaveLength(2);
  });
});

describe("deletions in another app", () => {
  test("removes the entry of a deleted row", async () => {
    const { systemCallLog, readEntries } = await startPhoneWithLog(createRows(3));
    const entries = await readEntries();

    await systemCallLog.deleteRows([1]);

    expect(await readEntries()).toEqual(entries.slice(0, 2));
  });

  test("keeps a video call when the system's log is cleared", async () => {
    const { systemCallLog, logCall, readEntries } = await startPhoneWithLog(createRows(3));
    await logCall({ transport: "video" });

    await systemCallLog.deleteRows([1, 2, 3]);

    expect(await readEntries()).toMatchObject([{ id: "call-1" }]);
  });

  test("keeps the entry of a row that a full log dropped", async () => {
    const { systemCallLog, readEntries } = await startPhoneWithLog(createRows(501));

    await systemCallLog.deleteRows([1]);

    expect(await readEntries()).toHaveLength(501);
  });

  test("keeps an entry that one SIM's full log dropped", async () => {
    const { systemCallLog, readEntries } = await startPhoneWithLog([
      { ...ROW, startedAt: 1, simId: "sim-2" },
      ...createRows(501),
    ]);

    await systemCallLog.deleteRows([2]);

    expect(await readEntries()).toHaveLength(502);
  });

  test("removes nothing when the log cannot be read", async () => {
    const { systemCallLog, runtime } = await startPhoneWithLog(createRows(3));
    jest.spyOn(systemCallLog, "readRows").mockRejectedValue(new Error("READ_CALL_LOG is not granted"));

    await expect(runtime.system.synchronizeLog()).rejects.toThrow();

    expect(await runtime.callLog.readEntries(undefined, 10)).toHaveLength(3);
  });
});

describe("deletions in the app", () => {
  test("deletes the row of a purged entry by its current ID", async () => {
    const { runtime, systemCallLog, readEntries, getRows } = await startPhoneWithLog(createRows(2));
    const [newerEntry, olderEntry] = await readEntries();
    systemCallLog.store.setState(({ rows }) => ({
      rows: rows.toReversed().map((row, index) => ({ ...row, id: index + 1 })),
    }));

    await purgeEntries(runtime, [newerEntry.id]);

    expect(getRows()).toMatchObject([{ startedAt: olderEntry.startedAt }]);
    expect(await readEntries()).toEqual([olderEntry]);
  });

  test("keeps the row, and imports no copy, while the deletion can be undone", async () => {
    const { runtime, readEntries, getRows } = await startPhoneWithLog([ROW]);

    await hideEntries(runtime, [(await readEntries())[0].id]);

    expect(await readEntries()).toEqual([]);
    expect(getRows()).toHaveLength(1);
  });

  test("finishes a deletion made without the permission on a later start", async () => {
    const { runtime, permissions, restartRuntime, readEntries, getRows } = await startPhoneWithLog([ROW]);
    const entryIds = [(await readEntries())[0].id];
    runtime.permissions.store.setState({ callLog: "denied" });
    await hideEntries(runtime, entryIds);
    await purgeEntries(runtime, entryIds);

    permissions.store.setState({ callLog: "granted" });
    const { database } = await restartRuntime();

    await waitFor(async () => expect(await database.select().from(callLogEntries)).toEqual([]));
    expect(getRows()).toEqual([]);
  });
});
