import { useEffect } from "react";
import { View } from "react-native";

import { VideoRetryCard } from "@/app/video/video-retry-card";
import { CallPill } from "@/components/calls/call-pill";
import { FollowUpCard } from "@/components/calls/follow-up-card";
import { useAction } from "@/hooks/use-action";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { useUser } from "@/hooks/use-user";
import type { Caller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";
import { getFollowUp, type FollowUp } from "@/lib/calls/follow-up";
import { getReportConfirmation } from "@/lib/reports/confirmations";
import { useRuntime } from "@/lib/runtime/context";

import { CallFrame } from "./call-frame";
import { CallHeading } from "./call-heading";

const DISMISS_DELAYS_MS: Record<Exclude<FollowUp, "none">, number> = {
  showStatus: 2_000,
  askIfSpam: 10_000,
  retryOnCellular: 30_000,
  retryVideo: 15_000,
};

export function EndedScreen({ call, caller }: { call: Call; caller: Caller }) {
  const { calls, reports, services } = useRuntime();
  const runAction = useAction();
  const user = useUser();
  const isShort = useIsShortScreen();
  const followUp = getFollowUp(call, caller);
  const { number } = caller;

  useEffect(() => {
    if (followUp === "none") return calls.dismissEndedCall();
    const timer = setTimeout(calls.dismissEndedCall, DISMISS_DELAYS_MS[followUp]);
    return () => clearTimeout(timer);
  }, [calls, followUp]);

  function reportCaller(reportedNumber: string) {
    const report = { number: reportedNumber, category: caller.spam?.category ?? "other", note: "" } as const;
    runAction(reports.reportNumber(report), { message: getReportConfirmation(user !== null) });
  }

  return (
    <CallFrame caller={caller}>
      <View className={isShort ? "flex-1 self-stretch pt-8" : "flex-1 self-stretch pt-14"}>
        <CallHeading call={call} caller={caller} showsEmblem />
      </View>
      {followUp === "askIfSpam" && number && (
        <FollowUpCard title="Was this spam?" message="Your report warns the next person this number calls.">
          <CallPill icon="flag" label="Yes, report" onPress={() => reportCaller(number)} />
          <CallPill icon="close" label="No" onPress={calls.dismissEndedCall} />
        </FollowUpCard>
      )}
      {followUp === "retryOnCellular" && (
        <FollowUpCard
          title="The Wi-Fi call didn’t work"
          message="Your usual call and roaming rates apply on the mobile network."
        >
          <CallPill
            icon="signal-cellular-alt"
            label="Call on mobile network"
            onPress={() => runAction(services.telephony.placeCall(call.dialString))}
          />
          <CallPill icon="close" label="Close" onPress={calls.dismissEndedCall} />
        </FollowUpCard>
      )}
      {followUp === "retryVideo" && <VideoRetryCard call={call} />}
    </CallFrame>
  );
}
