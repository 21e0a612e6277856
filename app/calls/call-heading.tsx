import { View } from "react-native";

import { CallPill } from "@/components/calls/call-pill";
import { CallText } from "@/components/calls/call-text";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { getSimLabel, useSims } from "@/hooks/use-sims";
import type { Caller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";
import { TRANSPORT_LABELS } from "@/lib/calls/status";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { cn } from "@/lib/styles/cn";
import { joinDetails } from "@/lib/text/format";

import { CallStatus } from "./call-status";
import { CallerEmblem } from "./caller-emblem";

export function getCallTitle(call: Call, caller: Caller): string {
  return call.isConference ? "Conference call" : caller.title;
}

interface CallHeadingProps {
  call: Call;
  caller: Caller;
  showsEmblem: boolean;
}

/** Who the call is with and how it stands, at the top of the in-call and ended screens. */
export function CallHeading({ call, caller, showsEmblem }: CallHeadingProps) {
  const isShort = useIsShortScreen();
  const lineLabel = joinDetails(TRANSPORT_LABELS[call.transport], getSimLabel(useSims(), call.simId));
  const spamDetails = caller.spam && SPAM_CATEGORY_DETAILS[caller.spam.category];
  return (
    <View className={cn("items-center self-stretch", isShort ? "gap-2" : "gap-4")}>
      {showsEmblem && (
        <CallerEmblem
          caller={call.isConference ? { ...caller, isHidden: false } : caller}
          icon={call.isConference ? "groups" : undefined}
          size={isShort ? 64 : 112}
        />
      )}
      <View className="gap-1 self-stretch">
        <CallText
          role="heading"
          variant={isShort ? "title" : "headline"}
          className="text-center"
          numberOfLines={showsEmblem ? 2 : 1}
        >
          {getCallTitle(call, caller)}
        </CallText>
        <CallText variant="label" className="text-center font-normal" hasTabularDigits>
          {lineLabel && `${lineLabel} · `}
          <CallStatus call={call} />
        </CallText>
      </View>
      {spamDetails && <CallPill icon={spamDetails.icon} label={spamDetails.warning} />}
    </View>
  );
}
