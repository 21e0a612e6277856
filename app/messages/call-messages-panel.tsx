import { useEffect, useEffectEvent, useState } from "react";
import { AppState, KeyboardAvoidingView, Pressable, View } from "react-native";
import Animated, { SlideInRight } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CallerAvatar } from "@/components/caller-avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Overlay } from "@/components/ui/overlay";
import { Text } from "@/components/ui/text";
import type { Caller } from "@/lib/callers/caller";
import { getSmsAddress } from "@/lib/messages/send-message";
import { useRuntime } from "@/lib/runtime/context";

import { Conversation } from "./conversation";

/** Leaves a strip of the call screen visible. */
const BACKDROP_WIDTH = 36;

interface CallMessagesPanelProps {
  caller: Caller;
  onClose(): void;
}

/**
 * True once the phone is unlocked. The call screen shows over the lock screen, so this asks again whenever
 * the app returns from the background. Calls `onCancel` if the user does not unlock.
 */
function useUnlock(onCancel: () => void): boolean {
  const { callPresenter } = useRuntime().services;
  const [isUnlocked, setIsUnlocked] = useState(false);
  const handleResult = useEffectEvent((result: boolean) => (result ? setIsUnlocked(true) : onCancel()));
  useEffect(() => {
    const requestUnlock = () =>
      callPresenter
        .requestUnlock()
        .catch(() => false)
        .then((result) => handleResult(result));
    void requestUnlock();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") setIsUnlocked(false);
      if (state === "active") void requestUnlock();
    });
    return () => subscription.remove();
  }, [callPresenter]);
  return isUnlocked;
}

/** The SMS side panel of the in-call screen. */
export function CallMessagesPanel({ caller, onClose }: CallMessagesPanelProps) {
  const insets = useSafeAreaInsets();
  const number = getSmsAddress(caller);
  if (!useUnlock(onClose)) return null;

  return (
    <Overlay label="Messages" onBack={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 flex-row bg-black/40">
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={{ width: BACKDROP_WIDTH }} />
          <Animated.View entering={SlideInRight.duration(200)} style={{ flex: 1 }}>
            <View
              className="flex-1 overflow-hidden rounded-l-3xl bg-background"
              style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
            >
              <View className="min-h-[68px] flex-row items-center gap-3 border-b border-border py-2 pl-4 pr-2">
                <CallerAvatar caller={caller} size={40} />
                <View className="flex-1">
                  <Text
                    role="heading"
                    variant="label"
                    className="font-semibold"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.5}
                  >
                    {caller.title}
                  </Text>
                  <Text variant="detail" color="success" maxFontSizeMultiplier={1.5}>
                    Call in progress
                  </Text>
                </View>
                <IconButton icon="close" label="Close messages" color="muted" onPress={onClose} />
              </View>
              {number === null ? (
                <EmptyState
                  icon="speaker-notes-off"
                  tone="muted"
                  title="No number to text"
                  message="This call has no number that can receive messages."
                />
              ) : (
                <Conversation number={number} />
              )}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
