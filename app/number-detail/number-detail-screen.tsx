import { useState } from "react";
import { RefreshControl, View } from "react-native";

import { NumberBusinessCard } from "@/app/directory/number-business-card";
import { MessageHistorySection } from "@/app/messages/message-history-section";
import type { RouteProps } from "@/app/navigation/area";
import { NumberRecordingsSection } from "@/app/recordings/number-recordings-section";
import { CallerAvatar } from "@/components/caller-avatar";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useCaller } from "@/hooks/use-caller";
import { getStoredReputation } from "@/lib/call-log/entry";
import { useCallerEntries } from "@/lib/call-log/queries";
import { getCallerKind } from "@/lib/callers/labels";
import { toE164 } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { joinDetails } from "@/lib/text/format";

import { CallHistorySection } from "./call-history-section";
import { NumberActionTiles, NumberMenuButton } from "./number-actions";
import { NumberNotices } from "./number-notices";
import { ReputationCard } from "./reputation-card";

export function NumberDetailScreen({ route }: RouteProps<"NumberDetail">) {
  const { dialString } = route.params;
  const number = toE164(dialString, useRuntime().services.config.homeRegion);
  const { data: entries = [] } = useCallerEntries({ number, dialString });
  const [lastEntry] = entries;
  const { caller, lookup, reputation } = useCaller(
    { dialString, presentation: "allowed" },
    lastEntry && getStoredReputation(lastEntry),
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLookup(): Promise<void> {
    setIsRefreshing(true);
    await lookup.refetch();
    setIsRefreshing(false);
  }

  const refreshControl = lookup.isEnabled ? (
    <RefreshControl refreshing={isRefreshing} onRefresh={refreshLookup} />
  ) : undefined;

  return (
    <Screen actions={<NumberMenuButton caller={caller} />}>
      <ScreenScrollView refreshControl={refreshControl}>
        <View className="items-center gap-0.5 px-5 pb-4">
          <CallerAvatar caller={caller} size={80} />
          <Text
            role="heading"
            variant="title"
            className="self-stretch pt-2.5 text-center"
            maxFontSizeMultiplier={1.5}
            selectable
          >
            {caller.title}
          </Text>
          <Text variant="detail" color="muted" className="text-center">
            {caller.name
              ? joinDetails(getCallerKind(caller), caller.formattedNumber)
              : "Not in your contacts"}
          </Text>
        </View>
        <NumberActionTiles caller={caller} />
        <NumberNotices caller={caller} lastEntry={lastEntry} />
        {number && !caller.contactMatch && (
          <ReputationCard caller={caller} number={number} lookup={lookup} reputation={reputation} />
        )}
        {caller.business && <NumberBusinessCard caller={caller} />}
        <CallHistorySection entries={entries} />
        <NumberRecordingsSection caller={caller} />
        <MessageHistorySection caller={caller} />
        {/* Without a listing, the card only offers to add one. */}
        {!caller.business && <NumberBusinessCard caller={caller} />}
      </ScreenScrollView>
    </Screen>
  );
}
