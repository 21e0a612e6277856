import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { CallerRow } from "@/components/caller-row";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { getStoredReputation } from "@/lib/call-log/entry";
import { useRecentlyCalled } from "@/lib/call-log/queries";
import { getCallerKind } from "@/lib/callers/labels";
import { formatDay, joinDetails } from "@/lib/text/format";

import { TypedMatches } from "./typed-matches";
import { MAX_ROW_FONT_SCALE, ROW_HEIGHT, useRowProps } from "./use-row-props";

const INITIAL_ROW_COUNT = 3;

function RecentlyCalled({ rowCount }: { rowCount: number }) {
  const { data: entries } = useRecentlyCalled();
  const identifyParty = useIdentifyCaller();
  const getRowProps = useRowProps();

  if (entries?.length === 0) {
    return (
      <View className="flex-1 items-center justify-center gap-3 px-8">
        {rowCount > 1 && <Avatar icon="history" tone="primary" size={56} />}
        <Text
          color="muted"
          className="text-center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        >
          People you call appear here.
        </Text>
      </View>
    );
  }
  return entries?.slice(0, rowCount).map((entry) => {
    const caller = identifyParty(entry, getStoredReputation(entry));
    return (
      <CallerRow
        key={entry.id}
        {...getRowProps(caller)}
        subtitle={joinDetails(getCallerKind(caller), formatDay(entry.startedAt))}
      />
    );
  });
}

/** Fills the space above the dial pad with as many whole rows as fit. Further matches scroll within that space. */
export function KeypadMatches({ input }: { input: string }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const listRef = useRef<ScrollView>(null);
  useEffect(() => {
    listRef.current?.scrollTo({ y: 0, animated: false });
  }, [input]);

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) =>
        setRowCount(Math.max(1, Math.floor(nativeEvent.layout.height / ROW_HEIGHT)))
      }
    >
      {input ? (
        <ScrollView ref={listRef} persistentScrollbar style={{ maxHeight: rowCount * ROW_HEIGHT }}>
          <TypedMatches input={input} />
        </ScrollView>
      ) : (
        <RecentlyCalled rowCount={rowCount} />
      )}
    </View>
  );
}
