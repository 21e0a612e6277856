import { and, asc, eq, isNull, type SQL } from "drizzle-orm";
import pLimit from "p-limit";
import { createStore } from "zustand";

import type { ApiClient } from "@/lib/api/client";
import { ApiError, isRetryable } from "@/lib/api/errors";
import type { Database } from "@/lib/database/database";
import { createEmitter } from "@/lib/services/subscription";
import type { Session } from "@/lib/session/session";

import { isSuperseded } from "./rows";
import { sendRow } from "./send-row";
import { outboxRows, type OutboxRequest, type OutboxRow } from "./tables";

interface OutboxSources {
  database: Database;
  api: ApiClient;
  session: Session;
  generateUuid(): string;
}

/**
 * Holds reports, withdrawals and disputes until the server has answered them, and sends them in order. The rows
 * of a user who signed out wait for that user's next sign-in.
 */
export async function loadOutbox({ database, api, session, generateUuid }: OutboxSources) {
  const readRows = () => database.select().from(outboxRows).orderBy(asc(outboxRows.sequence));
  const initialRows = await readRows();
  const store = createStore(() => ({ rows: initialRows }));
  const settledRows = createEmitter<{ row: OutboxRow }>();
  const enqueue = pLimit(1);

  const getUserId = () => session.store.getState().user?.id ?? null;
  const reloadRows = async () => store.setState({ rows: await readRows() });

  async function removeRows(condition: SQL | undefined): Promise<void> {
    await database.delete(outboxRows).where(condition);
    await reloadRows();
  }

  /** Removes the row once the server has accepted or permanently refused it. Otherwise rejects, and keeps it. */
  async function settleRow(row: OutboxRow): Promise<void> {
    try {
      await sendRow(api, row);
    } catch (error) {
      if (!(error instanceof ApiError) || isRetryable(error) || error.status === 401) throw error;
    }
    await removeRows(eq(outboxRows.sequence, row.sequence));
    settledRows.emit({ row });
  }

  async function sendRows(): Promise<void> {
    const userId = getUserId();
    if (!userId || store.getState().rows.length === 0) return;
    await database.update(outboxRows).set({ userId }).where(isNull(outboxRows.userId));
    await reloadRows();

    // Each kind has its own quota, so a report that must wait a day delays no withdrawal.
    const rateLimitedKinds = new Set<OutboxRequest["kind"]>();
    for (const row of store.getState().rows) {
      if (row.userId !== getUserId()) continue;
      if (isSuperseded(row, store.getState().rows)) {
        await removeRows(eq(outboxRows.sequence, row.sequence));
      } else if (!rateLimitedKinds.has(row.request.kind)) {
        await settleRow(row).catch((error: unknown) => {
          if (!(error instanceof ApiError && error.status === 429)) throw error;
          rateLimitedKinds.add(row.request.kind);
        });
      }
    }
  }

  return {
    store,
    onRowSettled: settledRows.subscribe,
    flushRows: () => enqueue(sendRows),

    /** The row is sent only as `userId`. A null `userId` stands for the next user to sign in. */
    async addRow(number: string, request: OutboxRequest, userId: string | null): Promise<void> {
      const row = { number, request, userId, idempotencyKey: generateUuid(), createdAt: Date.now() };
      await database.insert(outboxRows).values(row);
      await reloadRows();
    },

    removeGuestRows: (number: string) =>
      removeRows(and(eq(outboxRows.number, number), isNull(outboxRows.userId))),
    removeUserRows: (userId: string) => removeRows(eq(outboxRows.userId, userId)),
  };
}

export type Outbox = Awaited<ReturnType<typeof loadOutbox>>;
