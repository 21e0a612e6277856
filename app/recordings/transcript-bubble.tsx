import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/styles/cn";
import { formatTimer, joinDetails } from "@/lib/text/format";
import type { TextRange } from "@/lib/transcripts/search";
import type { TranscriptSegment } from "@/lib/transcripts/tables";

import { MarkedText } from "./marked-text";

interface TranscriptBubbleProps {
  segment: TranscriptSegment;
  otherName: string;
  matches: TextRange[];
  hasCurrentMatch: boolean;
  isPlaying: boolean;
  onPress(): void;
}

export function TranscriptBubble({
  segment,
  otherName,
  matches,
  hasCurrentMatch,
  isPlaying,
  onPress,
}: TranscriptBubbleProps) {
  const { speaker, startMs, text } = segment;
  const isMine = speaker === "me";
  const detailColor = isMine ? "on-fill" : "muted";
  const speakerName = speaker && (isMine ? "You" : otherName);
  const startTime = formatTimer(startMs / 1000);
  return (
    <View className={cn("px-3.5 py-0.5", isMine ? "items-end" : "items-start")}>
      <Pressable
        role="button"
        aria-label={`${joinDetails(speakerName, startTime)}: ${text}`}
        aria-selected={hasCurrentMatch}
        accessibilityHint="Plays from here"
        onPress={onPress}
        className={cn(
          "rounded-[18px] border-2 active:opacity-70",
          speaker ? "max-w-[82%]" : "max-w-full",
          hasCurrentMatch ? "border-highlight" : "border-transparent",
        )}
      >
        <View
          className={cn(
            "gap-0.5 rounded-2xl border px-3.5 py-2",
            isMine ? "border-primary bg-primary" : "border-border bg-surface",
          )}
        >
          <Text color={isMine ? "on-fill" : "foreground"}>
            <MarkedText text={text} ranges={matches} />
          </Text>
          <View className="flex-row items-center gap-1">
            {speakerName ? (
              <Text variant="caption" color={detailColor} className="shrink" numberOfLines={1}>
                {speakerName}
              </Text>
            ) : null}
            <Text variant="caption" color={detailColor} className="shrink-0">
              {speakerName ? `· ${startTime}` : startTime}
            </Text>
            {isPlaying && <Icon name="graphic-eq" size={14} color={isMine ? "on-fill" : "primary"} />}
          </View>
        </View>
      </Pressable>
    </View>
  );
}
