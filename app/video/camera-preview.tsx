import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { FIXED_COLORS } from "@/constants/tokens";
import { useAction } from "@/hooks/use-action";
import type { SpamLabel } from "@/lib/callers/caller";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { useRuntime } from "@/lib/runtime/context";

import { EffectsPanel } from "./effects-panel";
import { LocalVideo } from "./local-video";

function SpamBanner({ spam }: { spam: SpamLabel }) {
  const { icon, tone, warning } = SPAM_CATEGORY_DETAILS[spam.category];
  return <Banner icon={icon} tone={tone} message={`${warning}. They will see your face and your number.`} />;
}

export function CameraPreview({ number, spam }: { number: string; spam: SpamLabel | null }) {
  const { calls, video } = useRuntime();
  const navigation = useNavigation();
  const runAction = useAction();
  const { stream, hasFailed } = useStore(video.camera.store);
  const [attemptCount, setAttemptCount] = useState(0);
  // The preview stays mounted under a screen that opens over it.
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? video.camera.acquireLease().release : undefined),
    [video, isFocused, attemptCount],
  );

  function startCall() {
    runAction(calls.getTransport("video").placeCall(number));
    navigation.goBack();
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="videocam-off"
        tone="warning"
        title="The camera didn’t start"
        message="Close any other app that is using it."
        action={{ label: "Try again", onPress: () => setAttemptCount(attemptCount + 1) }}
      />
    );
  }

  return (
    <View className="flex-1 gap-3 pb-3">
      {spam && <SpamBanner spam={spam} />}
      <View className="mx-4 flex-1 overflow-hidden rounded-3xl border border-border bg-ink">
        <View className="flex-1 justify-center">
          {stream ? (
            <LocalVideo />
          ) : (
            <ActivityIndicator color={FIXED_COLORS.white} aria-label="Starting the camera" />
          )}
          <IconButton
            icon="flip-camera-android"
            label="Flip camera"
            color="white"
            onPress={() => runAction(video.camera.flipCamera())}
            className="absolute right-3 top-3 bg-ink/60"
          />
        </View>
        <View className="pb-3 pt-1">
          <EffectsPanel />
        </View>
      </View>
      <Button label="Start video call" icon="videocam" tone="success" onPress={startCall} className="mx-4" />
    </View>
  );
}
