import { View } from "react-native";

import { CallText } from "@/components/calls/call-text";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import type { Caller } from "@/lib/callers/caller";
import type { Call, KnownReputation } from "@/lib/calls/call";
import { cn } from "@/lib/styles/cn";
import { joinDetails } from "@/lib/text/format";

import { CallerEmblem } from "./caller-emblem";
import { CallerFacts } from "./caller-facts";

interface IncomingCallerProps {
  call: Call;
  caller: Caller;
  title: string;
  reputation: KnownReputation | null;
}

/** The upper part of the incoming screen. The emblem gives way to the notices of a warning. */
export function IncomingCaller({ call, caller, title, reputation }: IncomingCallerProps) {
  const isShort = useIsShortScreen();
  const hasSpamNotice =
    caller.spam !== null && (caller.business !== null || call.carrierVerification === "failed");
  const isCompact = isShort || hasSpamNotice;
  const showsEmblem = !(isShort && hasSpamNotice);
  return (
    <View
      className={cn(
        "flex-1 items-center self-stretch overflow-hidden",
        isCompact ? "gap-3 pt-6" : "gap-6 pt-9",
        !showsEmblem && "pt-2",
      )}
    >
      {showsEmblem && <CallerEmblem caller={caller} size={isCompact ? 64 : 112} isRinging />}
      <View className={cn("gap-1 self-stretch", isCompact ? "pt-2" : "pt-4")}>
        <CallText
          role="heading"
          variant={isShort ? "title" : "headline"}
          className="text-center"
          numberOfLines={2}
        >
          {title}
        </CallText>
        {!caller.isHidden && (
          <CallText variant="label" className="text-center font-normal" numberOfLines={1}>
            {joinDetails(caller.contactMatch?.phone.label, caller.formattedNumber)}
          </CallText>
        )}
      </View>
      <CallerFacts call={call} caller={caller} reputation={reputation} isCompact={isShort} />
    </View>
  );
}
