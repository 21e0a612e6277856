import { useEffect, type PropsWithChildren } from "react";
import { createStore, useStore } from "zustand";

import { RootVisibilityContext } from "@/components/ui/overlay";

/** A count, because a closing call activity can outlive the start of the next one. */
const callWindowCount = createStore(() => 0);

/** Android attaches a modal to the resumed activity, so one from the main root would show over the lock screen. */
export function MainWindow({ children }: PropsWithChildren) {
  const isCovered = useStore(callWindowCount) > 0;
  return <RootVisibilityContext value={!isCovered}>{children}</RootVisibilityContext>;
}

/** Hides the modals of `MainWindow` while it is mounted. */
export function CallWindow({ children }: PropsWithChildren) {
  useEffect(() => {
    callWindowCount.setState((count) => count + 1);
    return () => callWindowCount.setState((count) => count - 1);
  }, []);
  return children;
}
