import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

const PAGE_SIZE = 50;

export interface ReasonText {
  title: string;
  subtitle?: string;
}

interface SkippedItemsProps<Item, Reason extends string> {
  items: (Item & { reason: Reason })[];
  reasonTexts: Record<Reason, ReasonText>;
  /** Where the item is in the file, such as "Row 12", and what it holds. */
  describeItem(item: Item): { position: string; text: string };
}

function SkippedItemsSheet<Item>({
  items,
  describeItem,
  ...sheetProps
}: ReasonText & {
  items: Item[];
  describeItem: SkippedItemsProps<Item, string>["describeItem"];
  onClose(): void;
}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Sheet {...sheetProps}>
      {items
        .slice(0, visibleCount)
        .map(describeItem)
        .map(({ position, text }, index) => (
          <View key={index} className="flex-row gap-3 px-4 py-2">
            <Text color="muted" className="min-w-20">
              {position}
            </Text>
            <Text numberOfLines={2} className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      {items.length > visibleCount && (
        <Button variant="plain" label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Sheet>
  );
}

/** What an import leaves out, counted by reason. Each reason opens its items. */
export function SkippedItems<Item, Reason extends string>({
  items,
  reasonTexts,
  describeItem,
}: SkippedItemsProps<Item, Reason>) {
  const [openReason, setOpenReason] = useState<Reason | null>(null);
  const getItems = (reason: Reason) => items.filter((item) => item.reason === reason);
  if (items.length === 0) return null;
  return (
    <>
      <CardSection title="Skipped">
        {[...new Set(items.map(({ reason }) => reason))].map((reason) => (
          <CardRow
            key={reason}
            {...reasonTexts[reason]}
            value={getItems(reason).length.toLocaleString()}
            onPress={() => setOpenReason(reason)}
          />
        ))}
      </CardSection>
      {openReason && (
        <SkippedItemsSheet
          {...reasonTexts[openReason]}
          items={getItems(openReason)}
          describeItem={describeItem}
          onClose={() => setOpenReason(null)}
        />
      )}
    </>
  );
}
