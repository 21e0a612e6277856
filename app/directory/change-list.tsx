import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { describeChanges } from "@/lib/directory/changes";
import type { ListingChange } from "@/lib/directory/edits";
import { useRuntime } from "@/lib/runtime/context";

/** Each changed field, before and after. */
export function ChangeList({ before, after }: { before: ListingChange | null; after: ListingChange }) {
  const { homeRegion } = useRuntime().services.config;
  return (
    <View className="gap-2.5 px-4 pb-4">
      {describeChanges(before, after, homeRegion).map((change) => (
        <View
          key={change.label}
          accessible
          aria-label={`${change.label}: ${change.before ? `from ${change.before} to ` : ""}${change.after}`}
          className="flex-row gap-3"
        >
          <Text variant="detail" color="muted" className="min-w-16 pt-1">
            {change.label}
          </Text>
          <View className="flex-1 gap-1">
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
