import { desc, eq, isNull } from "drizzle-orm";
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

type NewReport = Pick<OwnReport, "number" | "category" | "note">;

/** Each action takes effect on this phone at once, and reaches the server through the outbox. */
export async function loadReports({ database, outbox, lists, session }: ReportSources) {
  const getUserId = () => session.store.getState().user?.id ?? null;

  async function readState() {
    const reports = await database.select().from(ownReports).orderBy(desc(ownReports.createdAt));
    return {
      reports,
      categoriesByNumber: new Map(reports.map(({ number, category }) => [number, category])),
    };
  }

  const initialState = await readState();
  const store = createStore(() => initialState);

  /** The outbox sends a guest's reports as the next user to sign in, so they become that user's. */
  async function assignGuestReports(userId: string): Promise<void> {
    await database.update(ownReports).set({ userId }).where(isNull(ownReports.userId));
  }

  session.store.subscribe(({ user }, previous) => {
    if (user && user.id !== previous.user?.id) runInBackground(assignGuestReports(user.id));
  });

  async function reportNumber({ number, category, note }: NewReport): Promise<void> {
    const report = { number, category, note, userId: getUserId(), createdAt: Date.now() };
    await outbox.removeGuestRows(number);
    await outbox.addRow(number, { kind: "report", category, note }, report.userId);
    await database
      .insert(ownReports)
      .values(report)
      .onConflictDoUpdate({ target: ownReports.number, set: report });
    await lists.removeNumbers("allowedNumbers", [number]);
    store.setState(await readState());
    runInBackground(outbox.flushRows());
  }

  async function withdrawReport(number: string): Promise<void> {
    const [report] = await database.select().from(ownReports).where(eq(ownReports.number, number));
    // A guest's report has never been sent. After a sign-out, the withdrawal waits for the report's author.
    const userId = getUserId() ?? report?.userId;
    await outbox.removeGuestRows(number);
    if (userId) await outbox.addRow(number, { kind: "withdrawal" }, userId);
    await database.delete(ownReports).where(eq(ownReports.number, number));
    store.setState(await readState());
    runInBackground(outbox.flushRows());
  }

  /** Stops warnings for `number` on this phone, and asks the moderators to review its label. */
  async function markNotSpam(number: string): Promise<void> {
    await lists.addNumbers("allowedNumbers", [number]);
    if (store.getState().categoriesByNumber.has(number)) await withdrawReport(number);
    await outbox.addRow(number, { kind: "dispute" }, getUserId());
    runInBackground(outbox.flushRows());
  }

  /** Removes the reports and outbox rows of a deleted account. The server keeps its copies, anonymised. */
  async function removeUserReports(userId: string): Promise<void> {
    await outbox.removeUserRows(userId);
    await database.delete(ownReports).where(eq(ownReports.userId, userId));
    store.setState(await readState());
  }

  return { store, reportNumber, withdrawReport, markNotSpam, removeUserReports };
}

export type Reports = Awaited<ReturnType<typeof loadReports>>;
