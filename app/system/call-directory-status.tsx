import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { useAction } from "@/hooks/use-action";
import { usePalette } from "@/hooks/use-palette";
import { useRuntime } from "@/lib/runtime/context";
import type { CallDirectory, CallDirectoryStatusName } from "@/lib/system/call-directory";

const STATUS_DETAILS: Record<
  CallDirectoryStatusName,
  { icon: IconName; tone: Tone; title: string; message: string }
> = {
  checking: {
    icon: "hourglass-empty",
    tone: "muted",
    title: "Checking…",
    message: "Asking your iPhone whether Ringwell is on.",
  },
  enabled: {
    icon: "verified-user",
    tone: "success",
    title: "Caller ID is on",
    message: "Your iPhone labels and blocks spam calls, even when Ringwell is closed.",
  },
  disabled: {
    icon: "gpp-maybe",
    tone: "warning",
    title: "Caller ID is off",
    message: "Turn it on to see spam warnings before you answer.",
  },
  timedOut: {
    icon: "schedule",
    tone: "warning",
    title: "Couldn’t check Caller ID",
    message: "Check in Settings that Ringwell is on, then try again.",
  },
  failed: {
    icon: "error-outline",
    tone: "danger",
    title: "The list didn’t load",
    message: "Try again, or turn Ringwell off and on in Settings.",
  },
};

const SETUP_STEPS = [
  "Tap Open Settings below.",
  "If you see Call Blocking & Identification, tap it.",
  "Turn on Ringwell, then come back here.",
];

function SetupSteps() {
  return (
    <View role="list" className="gap-2.5">
      {SETUP_STEPS.map((step, index) => (
        <View key={step} role="listitem" className="flex-row items-center gap-3">
          <View className="w-11 items-center">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-tint">
              <Text variant="detail" color="primary" className="font-bold" maxFontSizeMultiplier={1.4}>
                {index + 1}
              </Text>
            </View>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </View>
  );
}

function StatusCard({ callDirectory }: { callDirectory: CallDirectory }) {
  const status = useStore(callDirectory.store, (state) => state.status);
  const palette = usePalette();
  const runAction = useAction();
  const { icon, tone, title, message } = STATUS_DETAILS[status];
  const canRetry = status === "timedOut" || status === "failed";

  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar icon={icon} tone={tone} shape="square" size={44} />
        <View className="flex-1 gap-0.5" aria-live="polite">
          <Text variant="label" className="font-semibold">
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {message}
          </Text>
        </View>
        {status === "checking" && <ActivityIndicator color={palette.muted} aria-hidden />}
      </View>
      {status === "disabled" && <SetupSteps />}
      {(status === "disabled" || canRetry) && (
        <View className="gap-2">
          {canRetry && <Button label="Try again" onPress={() => runAction(callDirectory.retryUpdate())} />}
          <Button
            label="Open Settings"
            variant={canRetry ? "tinted" : "filled"}
            onPress={() => runAction(callDirectory.openSettings())}
          />
        </View>
      )}
    </Card>
  );
}

/** A card with the state of iOS's Call Directory extension, and the way to turn it on. It renders nothing on Android. */
export function CallDirectoryStatus() {
  const { callDirectory } = useRuntime().system;
  return callDirectory && <StatusCard callDirectory={callDirectory} />;
}
