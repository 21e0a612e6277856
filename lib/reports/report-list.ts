import type { Schemas, SpamCategory } from "@/lib/api/types";
import type { OutboxRow } from "@/lib/outbox/tables";

import type { OwnReport } from "./tables";

export type ReportStatus = "waiting" | "onPhoneOnly" | Exclude<Schemas["SpamReport"]["status"], "withdrawn">;

export interface ListedReport {
  number: string;
  category: SpamCategory;
  createdAt: number;
  status: ReportStatus;
}

interface ReportSources {
  ownReports: OwnReport[];
  serverReports: Schemas["SpamReport"][];
  /** The rows that will be sent as the signed-in user. */
  outboxRows: OutboxRow[];
}

/** One report for each number, newest first. An unsent report or withdrawal overrides the server's copy. */
export function mergeReports({ ownReports, serverReports, outboxRows }: ReportSources): ListedReport[] {
  const reportsByNumber = new Map<string, ListedReport>();
  for (const { number, category, createdAt } of ownReports) {
    reportsByNumber.set(number, { number, category, createdAt, status: "onPhoneOnly" });
  }
  for (const { number, category, createdAt, status } of serverReports) {
    if (status !== "withdrawn")
      reportsByNumber.set(number, { number, category, createdAt: Date.parse(createdAt), status });
  }
  for (const { number, request, createdAt } of outboxRows) {
    if (request.kind === "withdrawal") reportsByNumber.delete(number);
    if (request.kind === "report")
      reportsByNumber.set(number, { number, category: request.category, createdAt, status: "waiting" });
  }
  return [...reportsByNumber.values()].sort((first, second) => second.createdAt - first.createdAt);
}
