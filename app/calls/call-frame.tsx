import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CallBackdrop } from "@/app/themes/call-backdrop";
import { CallStyleContext, DEFAULT_CALL_STYLE } from "@/components/calls/call-style";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import type { Caller } from "@/lib/callers/caller";
import { useCallTheme } from "@/lib/themes/use-call-theme";

import { getWarningColors } from "./warning-colors";

interface CallFrameProps {
  caller: Caller;
  isRinging?: boolean;
  children: ReactNode;
}

/** The background and insets of a call screen. A spam warning replaces the user's theme. */
export function CallFrame({ caller, isRinging = false, children }: CallFrameProps) {
  const contactId = caller.contactMatch?.contact.id ?? null;
  const theme = useCallTheme(contactId);
  const insets = useSafeAreaInsets();
  const padding = useIsShortScreen() ? 12 : 28;
  return (
    <CallStyleContext value={caller.spam ? DEFAULT_CALL_STYLE : theme}>
      <View className="flex-1 bg-ink">
        {caller.spam ? (
          <>
            <StatusBar style="light" />
            <LinearGradient
              colors={getWarningColors(caller.spam).backdrop}
              locations={[0, 0.5, 1]}
              style={StyleSheet.absoluteFill}
            />
          </>
        ) : (
          <CallBackdrop contactId={contactId} isRinging={isRinging} />
        )}
        <View
          className="flex-1 items-center px-4"
          style={{ paddingTop: insets.top + padding, paddingBottom: insets.bottom + padding }}
        >
          {children}
        </View>
      </View>
    </CallStyleContext>
  );
}
