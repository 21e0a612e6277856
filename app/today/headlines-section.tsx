import { useState } from "react";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import type { Schemas } from "@/lib/api/types";
import { useRuntime } from "@/lib/runtime/context";
import { joinDetails } from "@/lib/text/format";
import { formatAge } from "@/lib/today/format-age";

import { Artwork } from "./artwork";

const COLLAPSED_COUNT = 5;

export function HeadlinesSection({ headlines, now }: { headlines: Schemas["Headline"][]; now: number }) {
  const { device } = useRuntime().services;
  const runAction = useAction();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownHeadlines = isExpanded ? headlines : headlines.slice(0, COLLAPSED_COUNT);

  return (
    <CardSection title="Headlines">
      {shownHeadlines.map(({ url, title, source, imageUrl, publishedAt }) => (
        <Pressable
          key={url}
          role="link"
          onPress={() => runAction(device.openUrl(url))}
          className="flex-row items-center gap-3 px-4 py-3 active:bg-muted-tint"
        >
          <View className="flex-1 gap-1">
            <Text className="font-semibold" numberOfLines={4}>
              {title}
            </Text>
            <Text variant="detail" color="muted" numberOfLines={2}>
              {joinDetails(source, publishedAt && formatAge(Date.parse(publishedAt), now))}
            </Text>
          </View>
          {imageUrl && <Artwork url={imageUrl} icon="article" className="h-16 w-16" />}
        </Pressable>
      ))}
      {shownHeadlines.length < headlines.length && (
        <Button
          label="More headlines"
          variant="plain"
          isCompact
          className="min-h-12"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </CardSection>
  );
}
