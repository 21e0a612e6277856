import { useEffect, useEffectEvent } from "react";

import { useRuntime } from "@/lib/runtime/context";

/** While `isEnabled`, Android's Back button calls `onBack` instead of leaving the screen. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const { device } = useRuntime().services;
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? device.interceptBackButton(() => handleBack()) : undefined),
    [device, isEnabled],
  );
}
