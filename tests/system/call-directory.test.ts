import { waitFor } from "@testing-library/react-native";
import fc from "fast-check";

import { createSampleContact } from "@/dev/sample-data/contacts";
import { placeEmergencyCall } from "@/lib/calls/emergency";
import { STATUS_TIMEOUT_MS } from "@/lib/system/call-directory";
import { formatEntries } from "@/lib/system/directory-entries";

import { createReputation, setOfflineList, startTestIphone } from "./support";

const NUMBER = "+12025550143";
const BLOCK_LINE = "12025550143";
const SCAM_LINE = "12025550143\tLikely scam";
const CONTACT = createSampleContact("Ada", "(202) 555-0143");

function setScamAction({ screeningSettings }, action) {
  return screeningSettings.save({
    categoryActions: { ...screeningSettings.getState().categoryActions, scam: action },
  });
}

async function startWithScamNumber(options = {}) {
  const phone = await startTestIphone(options);
  await setOfflineList(phone.runtime, [createReputation(NUMBER)]);
  async function readLoadedText() {
    await phone.runtime.system.callDirectory.updateList();
    return phone.extension.history.loadedTexts.at(-1);
  }
  return { ...phone, readLoadedText, getState: phone.runtime.system.callDirectory.store.getState };
}

describe("the list", () => {
  test.each([
    [
      "labels a number at the threshold",
      ({ screeningSettings }) => screeningSettings.save({ spamThreshold: 90 }),
      SCAM_LINE,
    ],
    [
      "leaves out a number below the threshold",
      ({ screeningSettings }) => screeningSettings.save({ spamThreshold: 91 }),
      "",
    ],
    ["blocks a category", (runtime) => setScamAction(runtime, "block"), BLOCK_LINE],
    [
      "labels a category that Android would silence",
      (runtime) => setScamAction(runtime, "silence"),
      SCAM_LINE,
    ],
    [
      "lists a blocked and reported number once",
      ({ lists }) => lists.addNumbers("blockedNumbers", [NUMBER]),
      BLOCK_LINE,
    ],
    ["leaves out an allowed number", ({ lists }) => lists.addNumbers("allowedNumbers", [NUMBER]), ""],
    ["leaves out a short code", ({ lists }) => lists.addNumbers("blockedNumbers", ["22395"]), SCAM_LINE],
    [
      "uses the user's own category",
      ({ reports }) => reports.reportNumber({ number: NUMBER, category: "survey", note: "" }),
      "12025550143\tLikely survey",
    ],
    [
      "ignores the rule for everyone outside contacts",
      ({ screeningSettings }) => screeningSettings.save({ notInContactsAction: "block" }),
      SCAM_LINE,
    ],
  ])("%s", async (_name, applyChange, expected) => {
    const { runtime, readLoadedText } = await startWithScamNumber();

    await applyChange(runtime);

    expect(await readLoadedText()).toBe(expected);
  });

  test("leaves out a contact", async () => {
    const { readLoadedText } = await startWithScamNumber({ contacts: [CONTACT] });

    expect(await readLoadedText()).toBe("");
  });

  test("blocks no reported number while contacts cannot be read", async () => {
    const { runtime, readLoadedText } = await startWithScamNumber({ permissions: { contacts: "denied" } });

    await setScamAction(runtime, "block");

    expect(await readLoadedText()).toBe(SCAM_LINE);
  });

  test("blocks nothing after an emergency call", async () => {
    const { runtime, readLoadedText } = await startWithScamNumber();
    await runtime.lists.addNumbers("blockedNumbers", [NUMBER]);

    await placeEmergencyCall(runtime, "911");

    expect(await readLoadedText()).toBe(SCAM_LINE);
  });

  test("only labels a number that the user has called", async () => {
    const { runtime, extension, readLoadedText } = await startWithScamNumber();
    await setScamAction(runtime, "block");
    await readLoadedText();

    await runtime.services.telephony.placeCall(NUMBER);

    await waitFor(() => expect(extension.history.loadedTexts.at(-1)).toBe(SCAM_LINE));
  });

  test("holds every number of a long block list", async () => {
    const { runtime, readLoadedText, getState } = await startWithScamNumber();

    await runtime.lists.addNumbers(
      "blockedNumbers",
      Array.from({ length: 4_500 }, (_, index) => `+1312555${9_999 - index}`),
    );
    await readLoadedText();

    expect(getState().loadedList).toMatchObject({ blockCount: 4_500, labelCount: 1 });
  });

  test("is not reloaded when nothing changed", async () => {
    const { extension, readLoadedText } = await startWithScamNumber();
    await readLoadedText();
    const reloadCount = extension.history.loadedTexts.length;

    await readLoadedText();

    expect(extension.history.loadedTexts).toHaveLength(reloadCount);
  });

  test("is in numeric order for numbers of any length", () => {
    const property = fc.property(
      fc.uniqueArray(fc.integer({ min: 10, max: 999_999_999_999_999 }), { minLength: 1 }),
      (numbers) => {
        const lines = formatEntries(numbers.map((digits) => ({ digits, label: null }))).split("\n");
        expect(lines).toEqual(numbers.toSorted((first, second) => first - second).map(String));
      },
    );

    fc.assert(property, { seed: 8 });
  });
});

describe("checking a number", () => {
  test.each([
    { name: "a listed number", number: NUMBER, expected: { action: "warn", reason: "spamScore" } },
    {
      name: "a reported number that is not listed",
      number: "+13125550118",
      expected: { action: "allow", reason: "noRule" },
    },
  ])("$name gets $expected.action", async ({ number, expected }) => {
    const { runtime, api } = await startWithScamNumber();
    api.addReports(number, "scam", 7);

    expect(await runtime.system.callDirectory.checkNumber(number)).toEqual(expected);
  });

  test("a blocked contact rings", async () => {
    const { runtime } = await startWithScamNumber({ contacts: [CONTACT] });
    await runtime.lists.addNumbers("blockedNumbers", [NUMBER]);

    expect(await runtime.system.callDirectory.checkNumber(NUMBER)).toEqual({
      action: "allow",
      reason: "contact",
    });
  });
});

describe("the status", () => {
  afterEach(() => jest.useRealTimers());

  test("is disabled, with the list ready, until the user turns the extension on", async () => {
    const { extension, readLoadedText, getState } = await startWithScamNumber({ behavior: "disabled" });

    await readLoadedText();

    expect(getState().status).toBe("disabled");
    expect(extension.history.writtenText).toBe(SCAM_LINE);
  });

  test("is checked again when the user returns from Settings", async () => {
    const { extension, device, readLoadedText, getState } = await startWithScamNumber({
      behavior: "disabled",
    });
    await readLoadedText();

    extension.store.setState({ behavior: "enabled" });
    device.simulateResume();

    await waitFor(() => expect(getState().status).toBe("enabled"));
  });

  test("times out when the system never answers", async () => {
    const { runtime, extension, readLoadedText, getState } = await startWithScamNumber();
    await readLoadedText();
    jest.useFakeTimers();
    extension.store.setState({ behavior: "unresponsive" });

    void runtime.system.callDirectory.retryUpdate();
    await jest.advanceTimersByTimeAsync(STATUS_TIMEOUT_MS);

    expect(getState().status).toBe("timedOut");
  });

  test("is failed when the system refuses the list", async () => {
    const { readLoadedText, getState } = await startWithScamNumber({ behavior: "failing" });

    await readLoadedText();

    expect(getState().status).toBe("failed");
  });
});
