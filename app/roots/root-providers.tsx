import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { DialogProvider } from "@/components/ui/dialog";
import { ToastProvider } from "@/components/ui/toast";
import { RuntimeContext } from "@/lib/runtime/context";
import type { Runtime } from "@/lib/runtime/runtime";

import { FailureScreen } from "./failure-screen";

export interface RootProps {
  /** Starts the runtime on the first call, and returns the same one afterwards. */
  getRuntime(): Promise<Runtime>;
}

function RuntimeProvider({ getRuntime, children }: RootProps & { children: ReactNode }) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void getRuntime().then(setRuntime, showBoundary), [getRuntime, showBoundary]);

  if (!runtime) return <View className="flex-1 bg-background" />;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <DialogProvider>
          <ToastProvider>{children}</ToastProvider>
        </DialogProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function RootProviders({ getRuntime, children }: RootProps & { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={FailureScreen}>
          <RuntimeProvider getRuntime={getRuntime}>{children}</RuntimeProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
