import type { ReactNode } from "react";
import { View } from "react-native";
import { createStore, useStore } from "zustand";

import { EmptyState } from "@/components/ui/empty-state";

const LOCK_NAME = "ringwell-phone";

const store = createStore(() => ({ isWaiting: false }));

/** A browser lets one tab at a time open the SQLite file. Resolves once this tab may; it keeps the lock until it closes. */
export async function acquireTabLock(): Promise<void> {
  if (!navigator.locks) return;
  const { held = [] } = await navigator.locks.query();
  store.setState({ isWaiting: held.some(({ name }) => name === LOCK_NAME) });
  await new Promise<void>((resolve) =>
    navigator.locks.request(LOCK_NAME, () => new Promise(() => resolve())),
  );
  store.setState({ isWaiting: false });
}

export function TabLockGate({ children }: { children: ReactNode }) {
  if (!useStore(store).isWaiting) return children;
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="tab"
        title="This phone is open in another tab"
        message="Close that tab to continue here. For a second phone, use a private window or another browser profile."
      />
    </View>
  );
}
