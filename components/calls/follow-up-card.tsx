import type { ReactNode } from "react";
import { View } from "react-native";

import { useCallStyle } from "./call-style";
import { CallText } from "./call-text";

interface FollowUpCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** A question about a call that has just ended, with `CallPill`s as its answers. */
export function FollowUpCard({ title, message, children }: FollowUpCardProps) {
  const { glass } = useCallStyle();
  return (
    <View className="items-center gap-1 self-stretch rounded-3xl border p-5" style={glass}>
      <CallText role="heading" variant="title" className="text-center">
        {title}
      </CallText>
      <CallText className="max-w-[280px] text-center">{message}</CallText>
      <View className="flex-row flex-wrap justify-center gap-2 pt-3">{children}</View>
    </View>
  );
}
