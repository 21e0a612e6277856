import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CallStyleContext, useCallStyle } from "@/components/calls/call-style";
import { CallText } from "@/components/calls/call-text";
import { Icon } from "@/components/ui/icon";
import { Overlay } from "@/components/ui/overlay";
import type { IconName } from "@/constants/icons";
import type { Contact } from "@/lib/contacts/contact";
import type { CallTheme } from "@/lib/themes/call-theme";

import { SampleCall } from "./sample-call";
import { ThemeBackdrop } from "./theme-backdrop";

function GlassButton({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  const { textColor, glass } = useCallStyle();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-full border active:opacity-60"
      style={glass}
    >
      <Icon name={icon} customColor={textColor} />
    </Pressable>
  );
}

function ApplyButton({ onPress }: { onPress(): void }) {
  const { textColor, inverseColor } = useCallStyle();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[52px] flex-1 items-center justify-center rounded-full active:opacity-70"
      style={{ backgroundColor: textColor }}
    >
      <CallText variant="label" className="font-semibold" style={{ color: inverseColor }}>
        Apply
      </CallText>
    </Pressable>
  );
}

interface ThemePreviewProps {
  theme: CallTheme;
  contact?: Contact;
  /** Selects the theme that is `offset` positions away. */
  onStep(offset: number): void;
  onApply(): void;
  onClose(): void;
}

/** Shows a theme on the whole screen, as a ringing call would. It is open while it is mounted. */
export function ThemePreview({ theme, contact, onStep, onApply, onClose }: ThemePreviewProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label="Theme preview" onBack={onClose}>
      <CallStyleContext value={theme}>
        <ThemeBackdrop theme={theme} isRinging />
        <View
          className="flex-1 gap-4"
          style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center gap-2 pl-4 pr-[72px]">
            <GlassButton icon="close" label="Close preview" onPress={onClose} />
            <CallText
              role="heading"
              aria-live="polite"
              variant="label"
              className="flex-1 text-center font-semibold"
              numberOfLines={1}
            >
              {theme.name}
            </CallText>
          </View>
          <SampleCall callStyle={theme} contact={contact} />
          <View className="flex-row items-center gap-3 px-4 pt-2">
            <GlassButton icon="chevron-left" label="Previous theme" onPress={() => onStep(-1)} />
            <ApplyButton onPress={onApply} />
            <GlassButton icon="chevron-right" label="Next theme" onPress={() => onStep(1)} />
          </View>
        </View>
      </CallStyleContext>
    </Overlay>
  );
}
