import type { ReputationSummary } from "@/lib/api/types";
import type { ScreeningRules } from "@/lib/screening/evaluate-call";

const FORMAT_VERSION = 1;

interface RulesFileContent {
  apiUrl: string;
  homeRegion: string;
  lastEmergencyCallAt: number | null;
  rules: ScreeningRules;
  reputations: Iterable<ReputationSummary>;
}

/** Each entry stands between two spaces, so that Kotlin finds it with one text search. */
function formatList(entries: Iterable<string>): string {
  return ` ${[...entries].join(" ")} ;`;
}

/** The `name=value` lines that RulesFile.kt reads. */
export function formatRulesFile({ rules, reputations, ...settings }: RulesFileContent): string {
  const fields = [
    ["version", FORMAT_VERSION],
    ["apiUrl", settings.apiUrl],
    ["homeRegion", settings.homeRegion],
    ["lastEmergencyCallAt", settings.lastEmergencyCallAt ?? ""],
    ["spamThreshold", rules.spamThreshold],
    ...Object.entries(rules.categoryActions).map(([category, action]) => [
      `categoryActions.${category}`,
      action,
    ]),
    ["hiddenAction", rules.hiddenAction],
    ["internationalAction", rules.internationalAction],
    ["notInContactsAction", rules.notInContactsAction],
    ["allowsRepeatCalls", rules.allowsRepeatCalls],
    ["blockedNumbers", formatList(rules.blockedNumbers)],
    ["blockedPrefixes", formatList(rules.blockedPrefixes)],
    ["allowedNumbers", formatList(rules.allowedNumbers)],
    ["ownReports", formatList(Array.from(rules.ownReports, (report) => report.join(":")))],
    [
      "reputations",
      formatList(
        Array.from(reputations, (item) =>
          [item.number, item.score, item.reportCount, item.topCategory].join(":"),
        ),
      ),
    ],
  ];
  return fields.map(([name, value]) => `${name}=${value}\n`).join("");
}
