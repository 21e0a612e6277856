import { View } from "react-native";

import { Card, CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { formatCount } from "@/lib/text/format";
import { getImportErrorMessage } from "@/lib/text/import-file";

const MAX_LISTED_COUNT = 5;

/** `fraction` is from 0 to 1. */
export function ImportProgress({ title, fraction }: { title: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View className="flex-1 items-center justify-center gap-4 px-10">
      <Illustration icon="description" tone="primary" />
      <Text variant="title" className="text-center">
        {title}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 w-full overflow-hidden rounded-full bg-muted-tint"
      >
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

export function ImportErrorState({ error, onChooseFile }: { error: unknown; onChooseFile(): void }) {
  return (
    <EmptyState
      icon="error-outline"
      tone="warning"
      title="Can’t import this file"
      message={getImportErrorMessage(error)}
      action={{ label: "Choose another file", onPress: onChooseFile }}
    />
  );
}

export function ImportSummary({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <Card className="flex-row items-center gap-4 p-4">
      <Avatar icon={icon} tone="primary" shape="square" size={56} />
      <View className="flex-1">
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

interface ImportSampleProps<Item> {
  title: string;
  items: Item[];
  describeItem(item: Item): { title: string; subtitle?: string };
}

/** The first few of `items`, and how many more there are. */
export function ImportSample<Item>({ title, items, describeItem }: ImportSampleProps<Item>) {
  if (items.length === 0) return null;
  const hiddenCount = items.length - MAX_LISTED_COUNT;
  return (
    <CardSection
      title={title}
      footer={hiddenCount > 0 ? `And ${formatCount(hiddenCount, "more", "more")}` : undefined}
    >
      {items.slice(0, MAX_LISTED_COUNT).map((item, index) => (
        <CardRow key={index} {...describeItem(item)} />
      ))}
    </CardSection>
  );
}
