import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { FILL_CLASSES } from "@/components/ui/tone-classes";
import type { Tone } from "@/constants/tokens";
import type { Reputation } from "@/lib/api/types";
import { SPAM_CATEGORIES, SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { cn } from "@/lib/styles/cn";

const MAX_FONT_SCALE = 1.3;

/** The share of each reported category, largest first. */
export function CategoryBars({
  reputation: { categoryCounts, reportCount },
  tone,
}: {
  reputation: Reputation;
  tone: Tone;
}) {
  const categories = SPAM_CATEGORIES.filter((category) => categoryCounts[category] > 0).sort(
    (first, second) => categoryCounts[second] - categoryCounts[first],
  );
  return categories.map((category) => (
    <View key={category} className="flex-row items-center gap-3">
      <Text variant="detail" className="w-16" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {SPAM_CATEGORY_DETAILS[category].label}
      </Text>
      <View className="h-1.5 flex-1 rounded-full bg-muted-tint">
        <View
          className={cn("h-1.5 rounded-full", FILL_CLASSES[tone])}
          style={{ width: `${(100 * categoryCounts[category]) / reportCount}%` }}
        />
      </View>
      <Text
        variant="detail"
        color="muted"
        className="min-w-6 text-right"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {categoryCounts[category]}
      </Text>
    </View>
  ));
}
