import { View } from "react-native";

import { CallPill } from "@/components/calls/call-pill";
import { useCallStyle } from "@/components/calls/call-style";
import { CallText } from "@/components/calls/call-text";
import type { Caller, SpamLabel } from "@/lib/callers/caller";
import { describeSpam, getCallerKind } from "@/lib/callers/labels";
import type { Call, KnownReputation } from "@/lib/calls/call";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { formatCount, joinDetails } from "@/lib/text/format";

import { getWarningColors } from "./warning-colors";

function SpamScoreCard({ spam, isCompact }: { spam: SpamLabel; isCompact: boolean }) {
  const { glass } = useCallStyle();
  if (spam.isOwnReport) return <CallPill icon="flag" label={describeSpam(spam)} />;
  return (
    <View
      className={
        isCompact
          ? "gap-1 self-stretch rounded-2xl border px-4 py-2"
          : "mx-3 gap-2.5 self-stretch rounded-2xl border p-4"
      }
      style={glass}
    >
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
      <CallText variant="detail" numberOfLines={1}>
        {describeSpam(spam)}
      </CallText>
    </View>
  );
}

interface CallerFactsProps {
  call: Call;
  caller: Caller;
  reputation: KnownReputation | null;
  isCompact: boolean;
}

/** What helps the user decide whether to answer: the score, the listing and the carrier's check. */
export function CallerFacts({ call, caller, reputation, isCompact }: CallerFactsProps) {
  const { spam, business, isTrusted } = caller;
  const lowScoreCategory = !spam && !isTrusted && reputation?.topCategory;
  return (
    <View className="items-center gap-2 self-stretch">
      {spam && <SpamScoreCard spam={spam} isCompact={isCompact} />}
      {spam && business && (
        <CallPill icon="storefront" label={`Listed for ${business.name}. It may be spoofed.`} />
      )}
      {!spam && business && (
        <CallPill
          icon={business.verified ? "verified" : "storefront"}
          label={joinDetails(business.verified ? "Verified business" : "Business", getCallerKind(caller))}
        />
      )}
      {lowScoreCategory && (
        <CallPill
          icon="flag"
          label={joinDetails(
            `Spam score ${reputation.score}`,
            SPAM_CATEGORY_DETAILS[lowScoreCategory].label,
            formatCount(reputation.reportCount, "report"),
          )}
        />
      )}
      {call.carrierVerification === "failed" && (
        <CallPill icon="warning" label="Your carrier says this caller ID may be fake" />
      )}
      {call.carrierVerification === "passed" && !spam && (
        <CallPill icon="check-circle" label="Number verified by your carrier" />
      )}
    </View>
  );
}
