import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl } from "react-native";

import { Screen, ScreenScrollView } from "@/components/ui/screen";
import type { VerifiedStatus } from "@/lib/operator/subscriber-status";
import { useRuntime } from "@/lib/runtime/context";

import { BackgroundCallsSection } from "./background-calls-section";
import { RatePlanSection } from "./rate-plan-section";
import { VerificationSection } from "./verification-section";
import { WifiCallingSection } from "./wifi-calling-section";
import { WifiCallingStatus } from "./wifi-calling-status";

export function SubscriberScreen({ status }: { status: VerifiedStatus }) {
  const planQuery = useQuery(useRuntime().operator.ratePlanQuery);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshPlan() {
    setIsRefreshing(true);
    void planQuery.refetch().then(() => setIsRefreshing(false));
  }

  return (
    <Screen title="Operator services">
      <ScreenScrollView refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshPlan} />}>
        {status.isExpiringSoon && <VerificationSection status={status} />}
        <WifiCallingStatus />
        <WifiCallingSection hasFreeDomesticCalls={planQuery.data?.hasFreeDomesticCalls} />
        <RatePlanSection query={planQuery} />
        <BackgroundCallsSection />
        {!status.isExpiringSoon && <VerificationSection status={status} />}
      </ScreenScrollView>
    </Screen>
  );
}
