import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

/** The loading state of a list of edits, queue items or decisions. */
export function CardListSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index} className="mb-3 gap-4 p-4">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-11 w-11 rounded-xl" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/5" />
              <SkeletonBlock className="h-2.5 w-1/3" />
            </View>
          </View>
          <SkeletonBlock className="h-3 w-4/5" />
          <SkeletonBlock className="h-3 w-2/3" />
        </Card>
      ))}
    </Skeleton>
  );
}
