import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { RouteProps } from "@/app/navigation/area";
import { UploadProgress } from "@/components/audio/upload-progress";
import { CallerAvatar } from "@/components/caller-avatar";
import { PermissionState } from "@/components/permission-notice";
import { SignedOutState } from "@/components/signed-out-state";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useDialer } from "@/hooks/use-dialer";
import { DISCARD_DIALOG, useDiscardGuard } from "@/hooks/use-discard-guard";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { usePermission } from "@/hooks/use-permission";
import { useStopPlaybackOnBlur } from "@/hooks/use-playback";
import { useUser } from "@/hooks/use-user";
import { getErrorMessage } from "@/lib/api/error-message";
import type { Caller } from "@/lib/callers/caller";
import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";

import { DraftRecorder } from "./draft-recorder";
import { DraftReview } from "./draft-review";
import { useDraft } from "./use-draft";
import { useSendDraft } from "./use-send-draft";

const TITLE = "Voice message";

const DISCARD_MESSAGE_DIALOG = {
  ...DISCARD_DIALOG,
  title: "Discard this message?",
  message: "It hasn’t been sent.",
  cancelLabel: "Keep it",
};

const SEND_ERROR_MESSAGES = {
  recipient_not_registered: "This person isn’t on Ringwell yet.",
  voice_message_too_long: "That message is too long. Record it again.",
  unsupported_media_type: "That recording is too short or damaged. Record it again.",
  quota_exceeded: "Your Ringwell storage is full. Try again later.",
};

function Recipient({ caller }: { caller: Caller }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View className="items-center gap-1 px-6" style={{ paddingTop: isShortScreen ? 0 : 32 }}>
      <CallerAvatar caller={caller} size={isShortScreen ? 56 : 88} />
      <Text variant="title" className="pt-2 text-center" numberOfLines={2}>
        {caller.title}
      </Text>
      {caller.name && <Text color="muted">{caller.formattedNumber}</Text>}
    </View>
  );
}

/** What the screen shows when no message can be recorded for `caller`, or `null`. */
function useUnavailableState(caller: Caller, hasDraft: boolean) {
  const { calls, recordings } = useRuntime();
  const user = useUser();
  const placeCall = useDialer();
  const microphone = usePermission("microphone");
  const isInCall = useStore(calls.store, (state) => state.calls.length > 0);
  const registration = useQuery({
    ...recordings.voiceMessages.getRegistrationQuery(caller.dialString),
    enabled: user !== null,
  });

  if (!user) return <SignedOutState icon="mic" message="Sign in to send voice messages." />;
  if (hasDraft) return null;
  if (registration.data?.isRegistered === false) {
    return (
      <EmptyState
        icon="person-off"
        tone="muted"
        title="Not on Ringwell yet"
        message={`${caller.title} needs to sign in to Ringwell to get voice messages.`}
        action={{ label: "Call instead", onPress: () => placeCall(caller.dialString) }}
      />
    );
  }
  if (!microphone.isGranted)
    return (
      <PermissionState permission="microphone" message="Allow the microphone to record voice messages." />
    );
  if (isInCall)
    return (
      <EmptyState
        icon="phone-in-talk"
        title="You’re on a call"
        message="You can record a message when it ends."
      />
    );
  return null;
}

export function ComposeScreen({ route: { params }, navigation }: RouteProps<"VoiceMessageCompose">) {
  const { playback } = useRuntime().recordings;
  const identifyParty = useIdentifyCaller();
  const caller = identifyParty({ dialString: params.number, presentation: "allowed" });
  const draft = useDraft();
  const fileUri = useStore(draft.store, (state) => state.fileUri);
  const hasDraft = useStore(draft.store, ({ phase }) => phase !== "empty" && phase !== "failed");
  const unavailableState = useUnavailableState(caller, hasDraft);
  const { sending, uploadFraction } = useSendDraft(params.number);

  useStopPlaybackOnBlur();
  useDiscardGuard(hasDraft && !sending.isSuccess, DISCARD_MESSAGE_DIALOG);
  // Leaving in an effect lets the guard see the success first.
  useEffect(() => void (sending.isSuccess && navigation.goBack()), [navigation, sending.isSuccess]);

  function discardDraft() {
    playback.stopAudio();
    sending.reset();
    runInBackground(draft.discardDraft());
  }

  if (unavailableState) return <Screen title={TITLE}>{unavailableState}</Screen>;
  const footer = fileUri && (
    <>
      {sending.error && (
        <Banner
          icon="error-outline"
          tone="danger"
          className="mx-0"
          message={getErrorMessage(sending.error, SEND_ERROR_MESSAGES)}
        />
      )}
      {sending.isPending && <UploadProgress fraction={uploadFraction} />}
      <Button
        icon="send"
        label="Send"
        isLoading={sending.isPending}
        onPress={() => sending.mutate(fileUri)}
      />
      <Button variant="plain" label="Record again" isDisabled={sending.isPending} onPress={discardDraft} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <ScreenScrollView>
        <Recipient caller={caller} />
        {fileUri ? <DraftReview draft={draft} fileUri={fileUri} /> : <DraftRecorder draft={draft} />}
      </ScreenScrollView>
    </Screen>
  );
}
