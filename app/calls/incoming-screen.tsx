import { useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import { QuickReplySheet } from "@/app/messages/quick-reply-sheet";
import { RingingVoiceHint } from "@/app/voice-commands/ringing-voice-hint";
import { CallButton } from "@/components/calls/call-button";
import { CallPill } from "@/components/calls/call-pill";
import { CallText } from "@/components/calls/call-text";
import { useAction } from "@/hooks/use-action";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { getSimLabel, useSims } from "@/hooks/use-sims";
import type { Caller } from "@/lib/callers/caller";
import type { Call, KnownReputation, TransportName } from "@/lib/calls/call";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { LOOKUP_TIMEOUT_MS } from "@/lib/reputation/reputations";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";
import { joinDetails } from "@/lib/text/format";

import { CallFrame } from "./call-frame";
import { IncomingCaller } from "./incoming-caller";

const HEADINGS: Record<TransportName, string> = {
  cellular: "Incoming call",
  video: "Incoming video call",
  sip: "Incoming Wi-Fi call",
};

interface IncomingScreenProps {
  call: Call;
  caller: Caller;
  reputation: KnownReputation | null;
  isLookupPending: boolean;
  /** True if answering puts another call on hold. */
  isCallWaiting: boolean;
}

/** The lookup's time counts from the start of the call, which native screening may have spent already. */
function useHasLookupTimedOut({ startedAt }: Call): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setHasTimedOut(true),
      Math.min(LOOKUP_TIMEOUT_MS, startedAt + LOOKUP_TIMEOUT_MS - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [startedAt]);
  return hasTimedOut;
}

export function IncomingScreen({
  call,
  caller,
  reputation,
  isLookupPending,
  isCallWaiting,
}: IncomingScreenProps) {
  const { calls, lists } = useRuntime();
  const transport = calls.getTransport(call.transport);
  const runAction = useAction();
  const isShort = useIsShortScreen();
  const simLabel = getSimLabel(useSims(), call.simId);
  const hasLookupTimedOut = useHasLookupTimedOut(call);
  const [isReplying, setIsReplying] = useState(false);
  const [isSilenced, setIsSilenced] = useState(call.screening?.decision.action === "silence");

  const fallbackTitle = isLookupPending && !hasLookupTimedOut ? "Identifying…" : "Unknown";
  const title = caller.spam
    ? SPAM_CATEGORY_DETAILS[caller.spam.category].warning
    : (caller.name ?? fallbackTitle);
  const announcement = joinDetails(HEADINGS[call.transport], title, caller.formattedNumber);
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  function blockCaller(number: string) {
    runAction(Promise.all([transport.declineCall(call.id), lists.addNumbers("blockedNumbers", [number])]));
  }

  function silenceRinger() {
    setIsSilenced(true);
    runAction(transport.silenceCall(call.id));
  }

  const canReply = call.capabilities.canDeclineWithText || caller.number !== null;
  const spamNumber = caller.spam && caller.number;
  return (
    <CallFrame caller={caller} isRinging>
      <CallText variant="detail" className={cn(!isShort && "pt-6")}>
        {joinDetails(HEADINGS[call.transport], simLabel)}
      </CallText>
      <IncomingCaller call={call} caller={caller} title={title} reputation={reputation} />

      <View className={cn("items-center self-stretch", isShort ? "gap-3" : "gap-7")}>
        <View className="flex-row gap-2">
          {canReply && <CallPill icon="chat" label="Message" onPress={() => setIsReplying(true)} />}
          {spamNumber && <CallPill icon="block" label="Block" onPress={() => blockCaller(spamNumber)} />}
          {!spamNumber && (
            <CallPill icon="volume-off" label={isSilenced ? "Silenced" : "Silence"} onPress={silenceRinger} />
          )}
        </View>
        <View className="w-full max-w-[320px] flex-row justify-between px-5">
          <CallButton
            icon="call-end"
            label="Decline"
            fill="end"
            onPress={() => runAction(transport.declineCall(call.id))}
          />
          <CallButton
            icon={call.transport === "video" ? "videocam" : "call"}
            label="Answer"
            fill="answer"
            onPress={() => runAction(transport.answerCall(call.id))}
          />
        </View>
        {/* Two lines high, so that the buttons stay in position when the hint changes. */}
        <View className="min-h-9 items-center justify-center self-stretch">
          {isCallWaiting ? (
            <CallText variant="detail" className="text-center">
              Answering puts your current call on hold
            </CallText>
          ) : (
            <RingingVoiceHint call={call} />
          )}
        </View>
      </View>
      {isReplying && <QuickReplySheet call={call} onClose={() => setIsReplying(false)} />}
    </CallFrame>
  );
}
