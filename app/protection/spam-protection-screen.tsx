import { useStore } from "zustand";

import type { RouteProps } from "@/app/navigation/area";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { useRuntime } from "@/lib/runtime/context";
import { formatCount, joinDetails } from "@/lib/text/format";

import { OfflineListSection } from "./offline-list-section";
import { RuleSections } from "./rule-sections";
import { StoppedCallsChart } from "./stopped-calls-chart";

export function SpamProtectionScreen({ navigation }: RouteProps<"SpamProtection">) {
  const { lists, services } = useRuntime();
  const { blockedNumbers, blockedPrefixes } = useStore(lists.store);
  const { controlsCellularCalls, hasCallDirectory } = services.capabilities;
  const blockedSummary = joinDetails(
    formatCount(blockedNumbers.size, "number"),
    blockedPrefixes.size > 0 && formatCount(blockedPrefixes.size, "prefix", "prefixes"),
  );

  return (
    <Screen title="Spam protection">
      <ScreenScrollView>
        {controlsCellularCalls && <StoppedCallsChart />}
        <CardSection>
          {hasCallDirectory && (
            <CardRow
              icon="phone-iphone"
              tone="success"
              title="Caller ID on this iPhone"
              subtitle="Labels and blocks in the Phone app"
              onPress={() => navigation.navigate("CallDirectory")}
            />
          )}
          <CardRow
            icon="manage-search"
            title="Check a number"
            subtitle="See what would happen, and why"
            onPress={() => navigation.navigate("CheckNumber")}
          />
          <CardRow
            icon="block"
            tone="danger"
            title="Block list"
            subtitle={blockedSummary}
            onPress={() => navigation.navigate("BlockList")}
          />
          <CardRow
            icon="flag"
            tone="warning"
            title="My reports"
            subtitle="Review or withdraw them"
            onPress={() => navigation.navigate("MyReports")}
          />
        </CardSection>
        <RuleSections />
        <OfflineListSection />
      </ScreenScrollView>
    </Screen>
  );
}
