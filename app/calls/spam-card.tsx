import type { ReactNode } from "react";
import { View } from "react-native";

import { useCallStyle } from "@/components/calls/call-style";
import { CallText } from "@/components/calls/call-text";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import type { SpamLabel } from "@/lib/callers/caller";
import { describeSpam } from "@/lib/callers/labels";
import { cn } from "@/lib/styles/cn";

import { getWarningColors } from "./warning-colors";

export function SpamCardNotice({ icon, text }: { icon: IconName; text: string }) {
  const { textColor } = useCallStyle();
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} customColor={textColor} />
      <CallText variant="detail" className="flex-1 font-semibold" numberOfLines={2}>
        {text}
      </CallText>
    </View>
  );
}

interface SpamCardProps {
  spam: SpamLabel;
  isCompact: boolean;
  /** `SpamCardNotice`s. */
  children: ReactNode;
}

/** The reasons for a warning. A number that only this phone's user has reported has no score. */
export function SpamCard({ spam, isCompact, children }: SpamCardProps) {
  const { glass } = useCallStyle();
  return (
    <View
      className={cn("self-stretch rounded-2xl border px-4", isCompact ? "gap-1 py-2" : "mx-3 gap-2.5 py-4")}
      style={glass}
    >
      {spam.score > 0 && (
        <>
          <View className="flex-row items-center justify-between">
            <CallText className="font-medium">Spam score</CallText>
            <CallText variant="title">{spam.score}</CallText>
          </View>
          <View className="h-1.5 rounded-full bg-white/20">
            <View
              className="h-1.5 rounded-full"
              style={{ width: `${spam.score}%`, backgroundColor: getWarningColors(spam).meter }}
            />
          </View>
        </>
      )}
      <CallText variant="detail" numberOfLines={2}>
        {describeSpam(spam)}
      </CallText>
      {children}
    </View>
  );
}
