import { useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { FieldChange } from "@/lib/directory/changes";
import { cn } from "@/lib/styles/cn";

/** Above this font scale, a label leaves too little room for the values beside it. */
const MAX_INLINE_FONT_SCALE = 1.2;

/** Each changed field, before and after. */
export function ChangeList({ changes }: { changes: FieldChange[] }) {
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  if (changes.length === 0) return null;
  return (
    <View className="gap-2.5 px-4 pb-4">
      {changes.map((change) => (
        <View
          key={change.label}
          accessible
          aria-label={`${change.label}: ${change.before ? `from ${change.before} to ` : ""}${change.after}`}
          className={isInline ? "flex-row gap-3" : "gap-1"}
        >
          <Text variant="detail" color="muted" className="min-w-16 pt-1">
            {change.label}
          </Text>
          <View className={cn("gap-1", isInline && "flex-1")}>
            {change.before && (
              <View className="flex-row items-center gap-1.5 rounded-lg bg-danger-tint px-2 py-0.5">
                <Icon name="remove" size={14} color="danger" />
                <Text color="danger" className="flex-1 line-through">
                  {change.before}
                </Text>
              </View>
            )}
            <View className="flex-row items-center gap-1.5 rounded-lg bg-success-tint px-2 py-0.5">
              <Icon name="add" size={14} color="success" />
              <Text color="success" className="flex-1 font-medium">
                {change.after}
              </Text>
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
