import { millisecondsInMinute, minutesInDay } from "date-fns/constants";

import { callLogEntries, type NewCallLogEntry } from "@/lib/call-log/tables";
import type { Runtime } from "@/lib/runtime/runtime";

const BLOCKED_NUMBER = "+13125550118";

const MAYA = { number: "+14155550142" };
const JONAH = { number: "+14155550143" };
const PRIYA = { number: "+14155550144" };
const SCAM = {
  number: "+12025550173",
  spamScore: 86,
  spamCategory: "scam",
  reportCount: 13,
  screeningAction: "warn",
  screeningReason: "spamScore",
} as const;
const LOAN = {
  ...SCAM,
  number: "+12125550147",
  spamScore: 76,
  spamCategory: "loan",
  reportCount: 6,
} as const;
const BLOCKED_ADS = {
  number: BLOCKED_NUMBER,
  spamScore: 70,
  spamCategory: "ads",
  reportCount: 3,
  direction: "rejected",
  screeningAction: "block",
  screeningReason: "blockList",
} as const;
const DENTIST = { number: "+14155550126" };

type SampleCall = Partial<NewCallLogEntry> & Pick<NewCallLogEntry, "direction"> & { minutesAgo: number };

const SAMPLE_CALLS: SampleCall[] = [
  { ...SCAM, direction: "missed", minutesAgo: 29 },
  { ...MAYA, direction: "in", durationSec: 248, minutesAgo: 61 },
  { ...MAYA, direction: "in", durationSec: 35, minutesAgo: 74 },
  { ...DENTIST, direction: "out", durationSec: 131, minutesAgo: 96 },
  { ...BLOCKED_ADS, minutesAgo: 910 },
  { ...JONAH, direction: "out", durationSec: 722, minutesAgo: 1_103 },
  { presentation: "restricted", direction: "missed", minutesAgo: 1_194 },
  { ...PRIYA, transport: "video", direction: "out", durationSec: 1_566, minutesAgo: 1_359 },
  { ...LOAN, direction: "rejected", minutesAgo: 2 * minutesInDay + 80 },
  { number: "+15105550133", direction: "in", durationSec: 54, minutesAgo: 2 * minutesInDay + 190 },
  { ...SCAM, direction: "rejected", minutesAgo: 3 * minutesInDay - 285 },
  { ...JONAH, direction: "missed", minutesAgo: 3 * minutesInDay + 45 },
  ...[3, 4, 5, 6, 8, 9, 12, 15, 16, 17, 19, 23, 26, 30, 31, 33, 37, 44, 45, 51].map((dayCount) => ({
    ...BLOCKED_ADS,
    minutesAgo: dayCount * minutesInDay + 100 + dayCount * 7,
  })),
];

export async function seedCallLog({
  database,
  callLog,
  lists,
  reputations,
  services,
}: Runtime): Promise<void> {
  const entries = SAMPLE_CALLS.map(({ minutesAgo, ...columns }): NewCallLogEntry => ({
    id: services.device.generateUuid(),
    transport: "cellular",
    dialString: columns.number ?? "",
    presentation: "allowed",
    startedAt: Date.now() - minutesAgo * millisecondsInMinute,
    durationSec: 0,
    ...columns,
  }));
  await database.insert(callLogEntries).values(entries);
  await lists.addNumbers("blockedNumbers", [BLOCKED_NUMBER]);
  callLog.invalidateQueries();
  // The lookup stores the listing of the sample business on its entry, as it would during a call.
  await reputations.waitForLookup(DENTIST.number);
}
