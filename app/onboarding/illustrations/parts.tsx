import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar, type AvatarProps } from "@/components/ui/avatar";
import { Text, type TextProps } from "@/components/ui/text";
import { cn } from "@/lib/styles/cn";

/** Text that is part of a picture, so it keeps its size. */
export function PictureText(props: TextProps) {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

export function PictureCard({ children, className }: { children: ReactNode; className?: string }) {
  return <View className={cn("rounded-2xl border border-border bg-surface p-3", className)}>{children}</View>;
}

interface PictureRowProps {
  avatar: AvatarProps;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  className?: string;
}

export function PictureRow({ avatar, title, subtitle, trailing, className }: PictureRowProps) {
  return (
    <PictureCard className={cn("flex-row items-center gap-3", className)}>
      <Avatar size={40} {...avatar} />
      <View className="flex-1">
        <PictureText className="font-semibold">{title}</PictureText>
        <PictureText variant="detail" color="muted">
          {subtitle}
        </PictureText>
      </View>
      {trailing}
    </PictureCard>
  );
}

export function PictureBubble({
  text,
  caption,
  isOutgoing,
}: {
  text: string;
  caption: string;
  isOutgoing?: boolean;
}) {
  return (
    <PictureCard
      className={cn("px-3.5 py-2.5", isOutgoing ? "self-end border-primary bg-primary" : "self-start")}
    >
      <PictureText color={isOutgoing ? "on-fill" : "foreground"}>{text}</PictureText>
      <PictureText variant="caption" color={isOutgoing ? "on-fill" : "muted"}>
        {caption}
      </PictureText>
    </PictureCard>
  );
}

const BAR_HEIGHTS = [8, 16, 28, 18, 34, 22, 12, 26, 36, 20, 10, 24, 32, 14, 22, 30, 16, 8, 18, 26, 12, 6];

export function PictureWaveform({ filledCount = BAR_HEIGHTS.length }: { filledCount?: number }) {
  return (
    <View className="h-10 flex-1 flex-row items-center justify-between">
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={index}
          className={cn("w-1 rounded-full", index < filledCount ? "bg-primary" : "bg-muted-tint")}
          style={{ height }}
        />
      ))}
    </View>
  );
}
