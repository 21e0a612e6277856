import { Image } from "expo-image";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/styles/cn";
import type { CallTheme } from "@/lib/themes/call-theme";

import { Scrim } from "./scrim";

const MAX_FONT_SCALE = 1.4;

interface ThemeTileProps {
  theme: CallTheme;
  isSelected: boolean;
  isInUse: boolean;
  onPress(): void;
}

export function ThemeTile({ theme, isSelected, isInUse, onPress }: ThemeTileProps) {
  const { name, textColor } = theme;
  const buttonClasses = cn("h-5 w-5", theme.buttonStyle === "round" ? "rounded-full" : "rounded-md");
  return (
    <Pressable
      role="radio"
      aria-label={isInUse ? `${name}, in use` : name}
      aria-checked={isSelected}
      onPress={onPress}
      className="px-0.5 pb-3 active:opacity-80"
    >
      <View
        className={cn(
          "rounded-[20px] border-[2.5px] p-0.5",
          isSelected ? "border-primary" : "border-background",
        )}
      >
        <View className="aspect-[9/16] items-center overflow-hidden rounded-2xl bg-muted-tint">
          <Image source={theme.thumbnail} recyclingKey={theme.id} style={StyleSheet.absoluteFill} />
          <Scrim textColor={textColor} opacity={theme.ringingScrimOpacity} />
          <View className="mt-[20%] h-7 w-7 rounded-full opacity-30" style={{ backgroundColor: textColor }} />
          <View
            className="mt-2 h-[5px] w-[46%] rounded-full opacity-90"
            style={{ backgroundColor: textColor }}
          />
          <View className="mb-[14%] mt-auto w-full flex-row justify-evenly gap-2">
            <View className={cn(buttonClasses, "bg-end")} />
            <View className={cn(buttonClasses, "bg-answer")} />
          </View>
          {isInUse && (
            <View className="absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full bg-white">
              <Icon name="check" size={16} color="ink" />
            </View>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-1.5 px-1 pt-0.5">
        <Text
          variant="detail"
          className="shrink text-center font-semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {name}
        </Text>
        {isInUse && (
          <Text variant="detail" color="success" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            In use
          </Text>
        )}
      </View>
    </Pressable>
  );
}
