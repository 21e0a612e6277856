import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { CallDirectoryStatus } from "@/app/system/call-directory-status";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api/error-message";
import { getStepPermissions, requestPermissions, type StepName } from "@/lib/onboarding/steps";
import { useRuntime } from "@/lib/runtime/context";

import { OnboardingLayout } from "./onboarding-layout";
import { STEP_CONTENTS } from "./step-contents";
import { useIsCompact } from "./use-is-compact";

const PICTURE_WIDTH = 284;
const COMPACT_FRAME_HEIGHT = 188;
/** The frame's share of the window's height. */
const FRAME_HEIGHT_RATIO = 0.4;
const COMPACT_SCALE = 0.64;

function PictureFrame({ isCompact, children }: { isCompact: boolean; children: ReactNode }) {
  const { height } = useWindowDimensions();
  const scale = isCompact ? COMPACT_SCALE : 1;
  return (
    <View
      aria-hidden
      className="mx-6 items-center justify-center overflow-hidden rounded-3xl bg-primary-tint"
      style={{ height: isCompact ? COMPACT_FRAME_HEIGHT : Math.round(height * FRAME_HEIGHT_RATIO) }}
    >
      <View className="gap-2.5" style={{ width: PICTURE_WIDTH, transform: [{ scale }] }}>
        {children}
      </View>
    </View>
  );
}

function PrivacyNote({ text }: { text: string }) {
  return (
    <View className="flex-row items-start gap-2 px-6 pt-1">
      <Icon name="lock" size={18} color="success" />
      <Text variant="detail" color="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function OnboardingStep({ step, onAnswered }: { step: StepName; onAnswered(): void }) {
  const { permissions } = useRuntime();
  const showToast = useToast();
  const { Picture, title, message, privacyNote, actionLabel } = STEP_CONTENTS[step];
  const isCompact = useIsCompact();
  const isCallDirectory = step === "callDirectory";
  const names = getStepPermissions(step);
  const request = useMutation({
    mutationFn: () => requestPermissions(permissions, names),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
    onSettled: onAnswered,
  });

  return (
    <OnboardingLayout
      title={title}
      message={message}
      picture={
        // The call directory's instructions need the picture's space.
        !(isCallDirectory && isCompact) && (
          <PictureFrame isCompact={isCompact || isCallDirectory}>
            <Picture />
          </PictureFrame>
        )
      }
      footer={
        <>
          <Button
            variant={isCallDirectory ? "tinted" : "filled"}
            label={actionLabel}
            isLoading={request.isPending}
            onPress={() => request.mutate()}
          />
          {names.length > 0 && step !== "required" && (
            <Button variant="plain" label="Not now" onPress={onAnswered} />
          )}
        </>
      }
    >
      {privacyNote && <PrivacyNote text={privacyNote} />}
      {isCallDirectory && (
        <View className="px-2 pt-2">
          <CallDirectoryStatus />
        </View>
      )}
    </OnboardingLayout>
  );
}
