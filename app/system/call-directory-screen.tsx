import { View } from "react-native";
import { useStore } from "zustand";

import { Card, CardSection, SectionTitle } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Icon } from "@/components/ui/icon";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { useRuntime } from "@/lib/runtime/context";
import type { CallDirectory } from "@/lib/system/call-directory";
import { formatDayAndTime } from "@/lib/text/format";

import { CallDirectoryStatus } from "./call-directory-status";

function CountTile({
  icon,
  tone,
  count,
  label,
}: {
  icon: IconName;
  tone: Tone;
  count: number;
  label: string;
}) {
  return (
    <View accessible className="flex-1 gap-1 p-4">
      <Text variant="headline" maxFontSizeMultiplier={1.2}>
        {count.toLocaleString()}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={tone} />
        <Text variant="detail" color="muted" className="flex-1">
          {label}
        </Text>
      </View>
    </View>
  );
}

function LoadedListSection({ callDirectory }: { callDirectory: CallDirectory }) {
  const { status, loadedList } = useStore(callDirectory.store);
  if (status !== "enabled" || !loadedList) return null;
  return (
    <View>
      <SectionTitle title="Numbers on this iPhone" />
      <Card className="flex-row">
        <CountTile icon="report" tone="warning" count={loadedList.labelCount} label="Labeled" />
        <View className="w-px bg-border" />
        <CountTile icon="block" tone="danger" count={loadedList.blockCount} label="Blocked" />
      </Card>
      <Text variant="detail" color="muted" className="px-5 pt-2">
        Last updated: {formatDayAndTime(loadedList.loadedAt)}
      </Text>
    </View>
  );
}

export function CallDirectoryScreen() {
  const { callDirectory } = useRuntime().system;
  return (
    <Screen title="Caller ID and blocking">
      <ScreenScrollView>
        <CallDirectoryStatus />
        {callDirectory && <LoadedListSection callDirectory={callDirectory} />}
        <CardSection title="How it works on iPhone">
          <CardRow
            icon="list-alt"
            title="A list on your phone"
            subtitle="It holds the most reported numbers, your reports and your blocks, and follows your spam settings."
          />
          <CardRow
            icon="visibility-off"
            title="Your calls stay private"
            subtitle="Your iPhone checks the list itself. Ringwell never learns who called, so incoming calls stay in the Phone app."
          />
          <CardRow
            icon="person"
            title="Contacts always ring"
            subtitle="They are never on the list. To block a contact, use the Phone app."
          />
          <CardRow
            icon="info-outline"
            tone="muted"
            title="Whole numbers only"
            subtitle="iPhone doesn’t let apps silence calls, or block prefixes, hidden numbers or everyone unknown."
          />
        </CardSection>
      </ScreenScrollView>
    </Screen>
  );
}
