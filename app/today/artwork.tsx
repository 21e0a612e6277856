import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import { cn } from "@/lib/styles/cn";

interface ArtworkProps {
  url: string | null;
  /** Shows until the picture has loaded, and when there is none. */
  icon: IconName;
  className: string;
}

export function Artwork({ url, icon, className }: ArtworkProps) {
  return (
    <View
      aria-hidden
      className={cn("items-center justify-center overflow-hidden rounded-xl bg-primary-tint", className)}
    >
      <Icon name={icon} size={28} color="primary" />
      {url && <Image source={url} transition={150} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
