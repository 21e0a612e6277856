import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { usePlayAudio } from "@/hooks/use-playback";
import type { PlayableAudio } from "@/lib/media/playback";
import { useRuntime } from "@/lib/runtime/context";
import { findMatches } from "@/lib/transcripts/search";
import type { TranscriptSegment } from "@/lib/transcripts/tables";

import { TranscriptBubble } from "./transcript-bubble";

/** A player reports a position slightly before the one that it was moved to. */
const POSITION_TOLERANCE_MS = 50;

interface MatchStepperProps {
  matchIndex: number;
  matchCount: number;
  onChange(matchIndex: number): void;
}

function MatchStepper({ matchIndex, matchCount, onChange }: MatchStepperProps) {
  const stepBy = (offset: number) => onChange((matchIndex + offset + matchCount) % matchCount);
  return (
    <View className="flex-row items-center">
      <Text
        variant="detail"
        color="muted"
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        className={matchCount === 0 ? "pr-4" : undefined}
      >
        {matchCount === 0 ? "No matches" : `${matchIndex + 1} of ${matchCount}`}
      </Text>
      {matchCount > 0 && (
        <>
          <IconButton icon="keyboard-arrow-up" label="Previous match" onPress={() => stepBy(-1)} />
          <IconButton icon="keyboard-arrow-down" label="Next match" onPress={() => stepBy(1)} />
        </>
      )}
    </View>
  );
}

interface TranscriptChatProps {
  audio: PlayableAudio;
  segments: TranscriptSegment[];
  otherName: string;
  initialQuery: string;
}

export function TranscriptChat({ audio, segments, otherName, initialQuery }: TranscriptChatProps) {
  const { playback } = useRuntime().recordings;
  const playAudio = usePlayAudio();
  const listRef = useRef<FlashListRef<TranscriptSegment>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [{ query, matchIndex }, setSearch] = useState({ query: initialQuery, matchIndex: 0 });
  const matches = findMatches(segments, query);
  const matchedSegmentIndex = matches[matchIndex]?.segmentIndex;
  const playingIndex = useStore(playback.store, ({ audioId, state, positionSec }) =>
    audioId === audio.id && state === "playing"
      ? segments.findLastIndex(({ startMs }) => startMs <= positionSec * 1000 + POSITION_TOLERANCE_MS)
      : -1,
  );

  useEffect(() => {
    if (!isListLoaded || matchedSegmentIndex === undefined) return;
    void listRef.current?.scrollToIndex({ index: matchedSegmentIndex, viewPosition: 0.3, animated: true });
  }, [isListLoaded, matchedSegmentIndex]);

  function playFrom({ startMs }: TranscriptSegment) {
    playback.seekAudio(audio, startMs / 1000);
    playAudio(audio);
  }

  const stepper = (
    <MatchStepper
      matchIndex={matchIndex}
      matchCount={matches.length}
      onChange={(index) => setSearch({ query, matchIndex: index })}
    />
  );
  return (
    <>
      <SearchField
        label="Search this transcript"
        value={query}
        onChange={(text) => setSearch({ query: text, matchIndex: 0 })}
        trailing={query.trim() ? stepper : undefined}
        className="mb-2"
      />
      <FlashList
        ref={listRef}
        data={segments}
        onLoad={() => setIsListLoaded(true)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          segments[0]?.speaker === null ? (
            <Banner
              icon="info-outline"
              tone="muted"
              message="The speakers couldn’t be separated in this recording."
              className="my-1"
            />
          ) : null
        }
        ListFooterComponent={
          <Text variant="caption" color="muted" className="px-8 py-4 text-center">
            Transcripts are automatic and can contain mistakes.
          </Text>
        }
        renderItem={({ item, index }) => (
          <TranscriptBubble
            segment={item}
            otherName={otherName}
            matches={matches.filter(({ segmentIndex }) => segmentIndex === index)}
            hasCurrentMatch={index === matchedSegmentIndex}
            isPlaying={index === playingIndex}
            onPress={() => playFrom(item)}
          />
        )}
      />
    </>
  );
}
