import type { RouteProps } from "@/app/navigation/area";
import { CallDirectoryBanner } from "@/app/system/call-directory-banner";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { useRuntime } from "@/lib/runtime/context";

import { BlockListRow } from "./block-list-row";
import { OfflineListSection } from "./offline-list-section";
import { RuleSections } from "./rule-sections";
import { StoppedCallsChart } from "./stopped-calls-chart";

export function SpamProtectionScreen({ navigation }: RouteProps<"SpamProtection">) {
  const { controlsCellularCalls, hasCallDirectory } = useRuntime().services.capabilities;

  return (
    <Screen title="Spam protection">
      <ScreenScrollView>
        <CallDirectoryBanner />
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
            subtitle="See if it would ring, and why"
            onPress={() => navigation.navigate("CheckNumber")}
          />
          <BlockListRow />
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
