import { desc, eq } from "drizzle-orm";
import { createStore } from "zustand";

import type { Database } from "@/lib/database/database";
import type { Outbox } from "@/lib/outbox/outbox";
import { runInBackground } from "@/lib/runtime/background";
import type { NumberLists } from "@/lib/screening/number-lists";
import type { Session } from "@/lib/session/session";

import { ownReports, type OwnReport } from "./tables";

interface ReportSources {
  database: Database;
  outbox: Outbox;
  lists: NumberLists;
  session: Session;
}

/** Each action takes effect on this phone at once, and reaches the server through the outbox. */
export async function loadReports({ database, outbox, lists, session }: ReportSources) {
  async function readState() {
    const reports = await database.select().from(ownReports).orderBy(desc(ownReports.createdAt));
    return {
      reports,
      categoriesByNumber: new Map(reports.map(({ number, category }) => [number, category])),
    };
  }

  const initialState = await readState();
  const store = createStore(() => initialState);

  async function reportNumber({ number, category, note }: Omit<OwnReport, "createdAt">): Promise<void> {
    const report = { number, category, note, createdAt: Date.now() };
    await outbox.removeGuestRows(number);
    await outbox.addRow(number, { kind: "report", category, note });
    await database
      .insert(ownReports)
      .values(report)
      .onConflictDoUpdate({ target: ownReports.number, set: report });
    await lists.removeNumbers("allowedNumbers", [number]);
    store.setState(await readState());
    runInBackground(outbox.flushRows());
  }

  async function withdrawReport(number: string): Promise<void> {
    // A guest's report has never been sent. Any other may be on the server, also after a sign-out.
    const isGuestReport = outbox.store
      .getState()
      .rows.some((row) => row.number === number && row.userId === null && row.request.kind === "report");
    await outbox.removeGuestRows(number);
    if (session.store.getState().user || !isGuestReport) await outbox.addRow(number, { kind: "withdrawal" });
    await database.delete(ownReports).where(eq(ownReports.number, number));
    store.setState(await readState());
    runInBackground(outbox.flushRows());
  }

  /** Stops warnings for `number` on this phone, and asks the moderators to review its label. */
  async function markNotSpam(number: string): Promise<void> {
    await lists.addNumbers("allowedNumbers", [number]);
    if (store.getState().categoriesByNumber.has(number)) await withdrawReport(number);
    await outbox.addRow(number, { kind: "dispute" });
    runInBackground(outbox.flushRows());
  }

  return { store, reportNumber, withdrawReport, markNotSpam };
}

export type Reports = Awaited<ReturnType<typeof loadReports>>;
