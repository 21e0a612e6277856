import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { cn } from "@/lib/styles/cn";

/** The sheet at the bottom of a full-screen map. It follows a `MapView` that `isAbovePanel`. */
export function MapPanel({ className, children }: { className?: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={cn("rounded-t-3xl border border-b-0 border-border bg-surface", className)}
      style={{ paddingBottom: insets.bottom }}
    >
      {children}
    </View>
  );
}
