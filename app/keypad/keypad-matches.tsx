import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { KeypadBusinessMatches } from "@/app/directory/keypad-business-matches";
import { CallerRow } from "@/components/caller-row";
import { HighlightedText } from "@/components/ui/highlighted-text";
import { Text } from "@/components/ui/text";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useDialer } from "@/hooks/use-dialer";
import { getStoredReputation } from "@/lib/call-log/entry";
import { useRecentlyCalled } from "@/lib/call-log/queries";
import type { Caller } from "@/lib/callers/caller";
import { getCallerKind } from "@/lib/callers/labels";
import { findNameRange, findNumberRange } from "@/lib/keypad/highlight";
import { parseKeypadQuery } from "@/lib/keypad/query";
import { searchT9Index, type T9Match } from "@/lib/keypad/t9";
import { useRuntime } from "@/lib/runtime/context";
import { formatDay, joinDetails } from "@/lib/text/format";

const ROW_HEIGHT = 68;
const INITIAL_ROW_COUNT = 3;

function useRowHandlers() {
  const navigation = useNavigation();
  const dialNumber = useDialer();
  return (caller: Caller) => ({
    caller,
    onCall: () => dialNumber(caller.dialString),
    onPress: () => navigation.navigate("NumberDetail", { dialString: caller.dialString }),
  });
}

function RecentlyCalled({ rowCount }: { rowCount: number }) {
  const { data: entries } = useRecentlyCalled();
  const identifyParty = useIdentifyCaller();
  const getRowProps = useRowHandlers();

  if (entries?.length === 0) {
    return (
      <Text color="muted" className="my-auto px-10 text-center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        Type a number, or spell a name with the keys.
      </Text>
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

function TypedMatches({ input, rowCount }: { input: string; rowCount: number }) {
  const { keypad, services } = useRuntime();
  const index = useStore(keypad.indexStore, (state) => state.index);
  const identifyParty = useIdentifyCaller();
  const getRowProps = useRowHandlers();

  const query = parseKeypadQuery(input, services.config.homeRegion);
  // One row is left for the directory, if there is room for more than one.
  const matches = query
    ? searchT9Index(index, query.digits, query.nationalDigits, Math.max(1, rowCount - 1))
    : [];
  const typedCaller = identifyParty({ dialString: input, presentation: "allowed" });
  const showsTypedNumber = matches.length === 0 && typedCaller.number !== null;

  function renderMatch({ contact, phone, matchedField }: T9Match) {
    const caller = {
      ...identifyParty({ dialString: phone.number, presentation: "allowed" }),
      contactMatch: { contact, phone },
      name: contact.name,
      title: contact.name,
    };
    const nameRange = query && matchedField === "name" ? findNameRange(contact.name, query.digits) : null;
    const numberRange =
      query && matchedField === "number"
        ? findNumberRange(caller.formattedNumber, query.nationalDigits)
        : null;
    return (
      <CallerRow
        key={contact.id}
        {...getRowProps(caller)}
        title={<HighlightedText text={contact.name} range={nameRange} />}
        subtitle={
          <>
            {phone.label} · <HighlightedText text={caller.formattedNumber} range={numberRange} />
          </>
        }
      />
    );
  }

  return (
    <>
      {matches.map(renderMatch)}
      {showsTypedNumber && <CallerRow {...getRowProps(typedCaller)} subtitle="See reports, save or block" />}
      <KeypadBusinessMatches
        dialString={input}
        maxRowCount={rowCount - matches.length - Number(showsTypedNumber)}
      />
    </>
  );
}

/** Fills the space above the dial pad with as many whole rows as fit. */
export function KeypadMatches({ input }: { input: string }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) =>
        setRowCount(Math.max(1, Math.floor(nativeEvent.layout.height / ROW_HEIGHT)))
      }
    >
      {input ? <TypedMatches input={input} rowCount={rowCount} /> : <RecentlyCalled rowCount={rowCount} />}
    </View>
  );
}
