import { and, eq, sql } from "drizzle-orm";
import { createStore } from "zustand";

import type { Database } from "@/lib/database/database";
import { isAnyOf } from "@/lib/database/expressions";

import { listEntries, type ListName } from "./tables";

const OPPOSITE_LISTS: Partial<Record<ListName, ListName>> = {
  blockedNumbers: "allowedNumbers",
  allowedNumbers: "blockedNumbers",
};

/** The block list, the blocked prefixes and the allow list, each in the order of addition. */
export async function loadNumberLists(database: Database) {
  // One JSON value crosses the native bridge much faster than 100,000 rows.
  async function readList(list: ListName): Promise<ReadonlySet<string>> {
    const [row] = await database.values<[string]>(
      sql`select json_group_array(number) from (select number from ${listEntries} where list = ${list} order by rowid)`,
    );
    return new Set<string>(JSON.parse(row?.[0] ?? "[]"));
  }

  const initialState = {
    blockedNumbers: await readList("blockedNumbers"),
    blockedPrefixes: await readList("blockedPrefixes"),
    allowedNumbers: await readList("allowedNumbers"),
  };
  const store = createStore(() => initialState);

  function createDeletion(list: ListName, numbers: string[]) {
    return database
      .delete(listEntries)
      .where(and(eq(listEntries.list, list), isAnyOf(listEntries.number, numbers)));
  }

  /** Returns the same set if it has none of `numbers`, so that components that select it do not render. */
  function subtractNumbers(list: ListName, numbers: string[]): ReadonlySet<string> {
    const entries = store.getState()[list];
    if (!numbers.some((number) => entries.has(number))) return entries;
    const remaining = new Set(entries);
    numbers.forEach((number) => remaining.delete(number));
    return remaining;
  }

  async function removeNumbers(list: ListName, numbers: string[]): Promise<void> {
    await createDeletion(list, numbers);
    store.setState({ [list]: subtractNumbers(list, numbers) });
  }

  /** A number is never both blocked and allowed: adding it to one list removes it from the other. */
  async function addNumbers(list: ListName, numbers: string[]): Promise<void> {
    const oppositeList = OPPOSITE_LISTS[list];
    const insertion = database.run(
      sql`insert or ignore into ${listEntries} (list, number, added_at)
          select ${list}, value, ${Date.now()} from json_each(${JSON.stringify(numbers)})`,
    );
    await (oppositeList ? database.batch([insertion, createDeletion(oppositeList, numbers)]) : insertion);
    store.setState({
      [list]: new Set([...store.getState()[list], ...numbers]),
      ...(oppositeList && { [oppositeList]: subtractNumbers(oppositeList, numbers) }),
    });
  }

  return { store, addNumbers, removeNumbers };
}

export type NumberLists = Awaited<ReturnType<typeof loadNumberLists>>;
