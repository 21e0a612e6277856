import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { useAction } from "@/hooks/use-action";
import type { SpamLabel } from "@/lib/callers/caller";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { useRuntime } from "@/lib/runtime/context";

import { EffectsPanel } from "./effects-panel";
import { PreviewVideo } from "./preview-video";

function SpamBanner({ spam }: { spam: SpamLabel }) {
  const { icon, tone, warning } = SPAM_CATEGORY_DETAILS[spam.category];
  return <Banner icon={icon} tone={tone} message={`${warning}. They will see your face and your number.`} />;
}

export function CameraPreview({ number, spam }: { number: string; spam: SpamLabel | null }) {
  const { calls, video } = useRuntime();
  const navigation = useNavigation();
  const runAction = useAction();
  const hasFailed = useStore(video.camera.store, (state) => state.status === "failed");
  // The preview stays mounted under a screen that opens over it.
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? video.camera.acquireLease() : undefined), [video, isFocused]);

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
        action={{ label: "Try again", onPress: video.camera.clearFailure }}
      />
    );
  }

  return (
    <View className="flex-1 gap-3 pb-3">
      {spam && <SpamBanner spam={spam} />}
      <View className="mx-4 flex-1 overflow-hidden rounded-3xl border border-border bg-ink">
        <View className="flex-1 justify-center">
          {isFocused && <PreviewVideo />}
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
