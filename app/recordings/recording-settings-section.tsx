import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { PermissionRow } from "@/components/permission-notice";
import { CardSection } from "@/components/ui/card";
import { CardRow, SwitchRow } from "@/components/ui/card-row";
import { useConfirm } from "@/components/ui/dialog";
import { useAction } from "@/hooks/use-action";
import { useUser } from "@/hooks/use-user";
import { useAreTranscriptsAvailable } from "@/lib/recordings/queries";
import { listMissingPermissions } from "@/lib/recordings/recording-rules";
import { useRuntime } from "@/lib/runtime/context";

import { describeMissingPermissions, useRecordingSetup } from "./use-recording-setup";

const TRANSCRIPTS_TITLE = "Automatic transcripts";

function AutoTranscriptRow() {
  const { settings } = useRuntime().recordings;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useAction();
  const user = useUser();
  const isAvailable = useAreTranscriptsAvailable();
  const isOn = useStore(settings, (state) => state.autoTranscribeUserId === user?.id);

  async function turnOn(userId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: "Upload every recording?",
      message:
        "To make a transcript, the audio is uploaded to Ringwell’s server and deleted there afterwards. That takes about 4 MB a minute, on mobile data too.",
      confirmLabel: "Turn on",
    });
    if (isConfirmed) await settings.save({ autoTranscribeUserId: userId });
  }

  if (!isAvailable && !isOn)
    return (
      <CardRow
        icon="subtitles-off"
        tone="muted"
        title={TRANSCRIPTS_TITLE}
        subtitle="Transcripts are unavailable"
      />
    );
  if (!user) {
    return (
      <CardRow
        icon="subtitles"
        title={TRANSCRIPTS_TITLE}
        subtitle="Sign in to get transcripts"
        onPress={() => navigation.navigate("SignIn")}
      />
    );
  }
  return (
    <SwitchRow
      icon="subtitles"
      title={TRANSCRIPTS_TITLE}
      subtitle="Beta. Uploads each new recording"
      isOn={isOn}
      onChange={(shouldTurnOn) =>
        runAction(shouldTurnOn ? turnOn(user.id) : settings.save({ autoTranscribeUserId: null }))
      }
    />
  );
}

function getFooter(hasCellularCapture: boolean, isHandsetUnsupported: boolean): string {
  if (!hasCellularCapture) return "This phone lets Ringwell record only Wi-Fi and video calls.";
  if (isHandsetUnsupported)
    return "This phone gave only silence on your last recorded call. Wi-Fi and video calls can still be recorded.";
  return "Recording works best on phones sold by your operator. Emergency calls are never recorded.";
}

export function RecordingSettingsSection() {
  const {
    services,
    permissions,
    recordings: { settings },
  } = useRuntime();
  const runAction = useAction();
  const { explainConsentOnce } = useRecordingSetup();
  const { autoRecord, isHandsetUnsupported } = useStore(settings);
  const missingPermissions = listMissingPermissions(useStore(permissions.store));
  const [firstMissingPermission] = missingPermissions;

  async function changeAutoRecord(isOn: boolean): Promise<void> {
    if (!isOn || (await explainConsentOnce())) await settings.save({ autoRecord: isOn });
  }

  return (
    <CardSection
      title="Recording"
      footer={getFooter(services.cellularCapture !== null, isHandsetUnsupported)}
    >
      <SwitchRow
        icon="radio-button-checked"
        tone="danger"
        title="Record all calls"
        subtitle="Starts when a call connects"
        isOn={autoRecord}
        isDisabled={!autoRecord && missingPermissions.length > 0}
        onChange={(isOn) => runAction(changeAutoRecord(isOn))}
      />
      {firstMissingPermission && (
        <PermissionRow
          permission={firstMissingPermission}
          message={describeMissingPermissions(missingPermissions)}
        />
      )}
      <AutoTranscriptRow />
    </CardSection>
  );
}
