import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Pressable, View } from "react-native";

import { MiniPlayer } from "@/app/today/mini-player";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { playKeyHaptic } from "@/lib/device/haptics";
import { cn } from "@/lib/styles/cn";

interface TabBarProps extends BottomTabBarProps {
  tabs: { name: string; icon: IconName }[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps) {
  function selectTab(name: string, index: number) {
    playKeyHaptic();
    navigation.emit({ type: "tabPress", target: state.routes[index]?.key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View className="bg-background">
      <MiniPlayer />
      <View
        role="tablist"
        className="flex-row border-t border-border bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        {tabs.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? "primary" : "muted";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => selectTab(name, index)}
              className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
            >
              <View
                className={cn(
                  "h-8 w-14 items-center justify-center rounded-2xl",
                  isSelected ? "bg-primary-tint" : "bg-surface",
                )}
              >
                <Icon name={icon} color={color} />
              </View>
              <Text
                variant="caption"
                color={color}
                className="font-semibold"
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
