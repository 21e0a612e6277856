import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { formatRemainingDays, type VerifiedStatus } from "@/lib/operator/subscriber-status";
import { formatDay } from "@/lib/text/format";

import { useOwnNumber } from "./use-own-number";
import { useStartVerification } from "./use-start-verification";
import { VerificationError } from "./verification-error";

export function VerificationSection({ status }: { status: VerifiedStatus }) {
  const ownNumber = useOwnNumber();
  const verification = useStartVerification();

  if (!status.isExpiringSoon) {
    return (
      <CardSection title="Subscription">
        <CardRow
          icon="verified"
          tone="success"
          title={ownNumber}
          subtitle={`Verified until ${formatDay(status.expiresAt)}`}
        />
      </CardSection>
    );
  }
  return (
    <CardSection>
      <View>
        <CardRow
          icon="schedule"
          tone="warning"
          title={`Verification expires ${formatRemainingDays(status.remainingDays)}`}
          subtitle="Renew it on mobile data to keep these services"
        />
        <View className="gap-2 px-4 pb-4 pt-1">
          {verification.isError && <VerificationError error={verification.error} />}
          <Button
            label="Verify again"
            variant="tinted"
            isLoading={verification.isPending}
            onPress={() => verification.mutate()}
          />
        </View>
      </View>
    </CardSection>
  );
}
