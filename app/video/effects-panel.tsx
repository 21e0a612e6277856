import { Image } from "expo-image";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { CallText } from "@/components/calls/call-text";
import { Icon } from "@/components/ui/icon";
import { Slider } from "@/components/ui/slider";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { playKeyHaptic } from "@/lib/device/haptics";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";
import { AR_ITEMS } from "@/lib/video/effects/ar-items";
import { MAX_BEAUTY_LEVEL } from "@/lib/video/effects/effects";

const THUMBNAIL_SIZE = { width: 42, height: 42 };

interface ItemOptionProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
  children: ReactNode;
}

function ItemOption({ label, isSelected, onSelect, children }: ItemOptionProps) {
  const isShortScreen = useIsShortScreen();

  function handlePress() {
    playKeyHaptic();
    onSelect();
  }

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      className="items-center gap-1 active:opacity-70"
    >
      <View
        className={cn(
          "h-14 w-14 items-center justify-center rounded-2xl border-2",
          isSelected ? "border-white bg-white/25" : "border-transparent bg-white/10",
        )}
      >
        {children}
      </View>
      {!isShortScreen && (
        <CallText variant="caption" className={isSelected ? "font-bold" : "font-medium"}>
          {label}
        </CallText>
      )}
    </Pressable>
  );
}

function BeautySlider() {
  const { effects } = useRuntime().video;
  const level = useStore(effects.beautyStore, (state) => state.level);
  return (
    <View className="flex-row items-center gap-2 px-4">
      <Icon name="face-retouching-natural" size={20} color="white" />
      <CallText className="font-semibold">Beauty</CallText>
      <View className="flex-1 pl-1">
        <Slider
          label="Beauty level"
          isOnDark
          value={level}
          min={0}
          max={MAX_BEAUTY_LEVEL}
          onChange={effects.setBeautyLevel}
        />
      </View>
      <CallText aria-hidden className="min-w-8 text-right font-semibold" hasTabularDigits>
        {level}
      </CallText>
    </View>
  );
}

function ItemPicker() {
  const { effects } = useRuntime().video;
  const selectedItem = useStore(effects.itemStore, (state) => state.item);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="AR items"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4"
    >
      <ItemOption label="None" isSelected={selectedItem === null} onSelect={() => effects.selectItem(null)}>
        <Icon name="block" color="white" />
      </ItemOption>
      {AR_ITEMS.map((item) => (
        <ItemOption
          key={item.id}
          label={item.label}
          isSelected={item === selectedItem}
          onSelect={() => effects.selectItem(item)}
        >
          <Image source={item.thumbnail} contentFit="contain" style={THUMBNAIL_SIZE} />
        </ItemOption>
      ))}
    </ScrollView>
  );
}

/** The filter strip and the AR item picker, for a dark background. */
export function EffectsPanel() {
  return (
    <View>
      <BeautySlider />
      <ItemPicker />
    </View>
  );
}
