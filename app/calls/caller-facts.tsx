import { View } from "react-native";

import { CallPill } from "@/components/calls/call-pill";
import type { Caller } from "@/lib/callers/caller";
import { getCallerKind } from "@/lib/callers/labels";
import type { Call, KnownReputation } from "@/lib/calls/call";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { formatCount, joinDetails } from "@/lib/text/format";

import { SpamCard, SpamCardNotice } from "./spam-card";

const FAILED_VERIFICATION_TEXT = "Your carrier says this caller ID may be fake";

interface CallerFactsProps {
  call: Call;
  caller: Caller;
  reputation: KnownReputation | null;
  isCompact: boolean;
}

/** What helps the user decide whether to answer: the score, the listing and the carrier's check. */
export function CallerFacts({ call, caller, reputation, isCompact }: CallerFactsProps) {
  const { spam, business, isTrusted } = caller;
  const hasFailedVerification = call.carrierVerification === "failed";
  if (spam) {
    return (
      <SpamCard spam={spam} isCompact={isCompact}>
        {business && (
          <SpamCardNotice icon="storefront" text={`May be spoofed. Listed for ${business.name}`} />
        )}
        {hasFailedVerification && <SpamCardNotice icon="warning" text={FAILED_VERIFICATION_TEXT} />}
      </SpamCard>
    );
  }

  const lowScoreCategory = !isTrusted && reputation?.topCategory;
  return (
    <View className="items-center gap-2 self-stretch">
      {business && (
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
      {hasFailedVerification && <CallPill icon="warning" label={FAILED_VERIFICATION_TEXT} />}
      {call.carrierVerification === "passed" && (
        <CallPill icon="check-circle" label="Number verified by your carrier" />
      )}
    </View>
  );
}
