import { Image } from "expo-image";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { cn } from "@/lib/styles/cn";
import { getInitials } from "@/lib/text/format";

import { Icon } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES } from "./tone-classes";

/** Red is kept for scams. */
const NAME_TONES = ["primary", "success", "warning"] as const;

export interface AvatarProps {
  /** Gives the initials and the tone, unless `photoUri`, `icon` or `tone` overrides them. */
  name?: string;
  photoUri?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** People are circles, and businesses are rounded squares. */
  shape?: "circle" | "square";
  size?: number;
}

function getNameTone(name: string): Tone {
  const characterSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (name && NAME_TONES[characterSum % NAME_TONES.length]) || "muted";
}

export function Avatar({
  name = "",
  photoUri,
  icon,
  tone = getNameTone(name),
  shape = "circle",
  size = 44,
}: AvatarProps) {
  const initials = icon ? "" : getInitials(name);
  const fontSize = Math.round(size * 0.37);
  return (
    <View
      aria-hidden
      className={cn("items-center justify-center overflow-hidden", TINT_CLASSES[tone])}
      style={{ width: size, height: size, borderRadius: size * (shape === "circle" ? 0.5 : 0.27) }}
    >
      {photoUri ? (
        <Image source={photoUri} recyclingKey={photoUri} style={{ width: size, height: size }} />
      ) : initials ? (
        <Text
          color={tone}
          allowFontScaling={false}
          className="font-bold"
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={icon ?? "person"} size={Math.round(size * 0.52)} color={tone} />
      )}
    </View>
  );
}
