import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { PlayButton } from "@/components/audio/play-button";
import { OutputButton } from "@/components/audio/playback-options";
import { SeekBar } from "@/components/audio/seek-bar";
import { CallerAvatar } from "@/components/caller-avatar";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useConfirm } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useDialer } from "@/hooks/use-dialer";
import type { Caller } from "@/lib/callers/caller";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { useRuntime } from "@/lib/runtime/context";
import { formatDayAndTime, formatDuration, joinDetails } from "@/lib/text/format";
import type { VoiceMessage } from "@/lib/voice-messages/voice-messages";

function MessageBadge({ message, caller }: { message: VoiceMessage; caller: Caller }) {
  const { rules, recordings } = useRuntime();
  const isBlocked = recordings.voiceMessages.isSenderBlocked(message.senderNumber, useStore(rules));
  if (isBlocked) return <Badge label="Blocked" tone="muted" />;
  return message.heardAt ? null : <Badge label="New" tone={caller.spam ? "muted" : "primary"} />;
}

function MessageActions({ message }: { message: VoiceMessage }) {
  const { voiceMessages, playback } = useRuntime().recordings;
  const navigation = useNavigation();
  const placeCall = useDialer();
  const confirm = useConfirm();
  const runAction = useAction();

  async function handleDelete() {
    const dialog = {
      title: "Delete this voice message?",
      message: "It can’t be restored.",
      confirmLabel: "Delete",
      isDestructive: true,
    };
    if (!(await confirm(dialog))) return;
    playback.stopAudio();
    runAction(voiceMessages.deleteMessage(message.id), { message: "Voice message deleted" });
  }

  return (
    <View className="flex-row items-center pb-2 pl-4 pr-2 pt-2">
      <View className="flex-1 flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="tinted"
          tone="success"
          icon="call"
          label="Call back"
          onPress={() => placeCall(message.senderNumber)}
        />
        <Button
          isCompact
          variant="tinted"
          icon="mic"
          label="Reply"
          onPress={() => navigation.navigate("VoiceMessageCompose", { number: message.senderNumber })}
        />
      </View>
      <IconButton icon="delete-outline" color="danger" label="Delete message" onPress={handleDelete} />
    </View>
  );
}

interface MessageCardProps {
  message: VoiceMessage;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

export function MessageCard({ message, isExpanded, onExpandedChange }: MessageCardProps) {
  const { voiceMessages } = useRuntime().recordings;
  const identifyParty = useIdentifyCaller();
  const caller = identifyParty({ dialString: message.senderNumber, presentation: "allowed" });
  const audio = {
    id: message.id,
    durationSec: message.durationSec,
    loadUri: () => voiceMessages.openClip(message),
  };
  const spamDetails = caller.spam && SPAM_CATEGORY_DETAILS[caller.spam.category];

  return (
    <Card className="mb-2">
      <View className="flex-row items-center pr-3">
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          className="min-h-[72px] flex-1 flex-row items-center gap-3 py-2 pl-3 pr-2 active:opacity-60"
        >
          <CallerAvatar caller={caller} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
              <Text
                variant="label"
                numberOfLines={2}
                className={message.heardAt ? "shrink" : "shrink font-bold"}
              >
                {caller.title}
              </Text>
              <MessageBadge message={message} caller={caller} />
            </View>
            {spamDetails && (
              <Text variant="detail" color={spamDetails.tone} className="font-medium">
                {spamDetails.warning}
              </Text>
            )}
            <Text variant="detail" color="muted">
              {joinDetails(
                formatDuration(message.durationSec),
                formatDayAndTime(new Date(message.createdAt)),
              )}
            </Text>
          </View>
        </Pressable>
        <PlayButton
          audio={audio}
          subject={`message from ${caller.title}`}
          size={40}
          isTinted
          onPlay={() => onExpandedChange(true)}
        />
      </View>
      {isExpanded && (
        <>
          <View className="-mt-2 flex-row items-start gap-1 pl-4 pr-2">
            <View className="flex-1">
              <SeekBar audio={audio} />
            </View>
            <OutputButton />
          </View>
          <MessageActions message={message} />
        </>
      )}
    </Card>
  );
}
