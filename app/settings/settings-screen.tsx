import type { RouteProps } from "@/app/navigation/area";
import { BackgroundCallsSection } from "@/app/operator/background-calls-section";
import { useMissingPermissionCount } from "@/app/permissions/use-missing-permission-count";
import { BlockListRow } from "@/app/protection/block-list-row";
import { RecordingSettingsSection } from "@/app/recordings/recording-settings-section";
import { ThresholdRow } from "@/components/threshold-row";
import { Badge } from "@/components/ui/badge";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { useUser } from "@/hooks/use-user";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

export function SettingsScreen({ navigation }: RouteProps<"Settings">) {
  const { capabilities, config } = useRuntime().services;
  const user = useUser();
  const missingPermissionCount = useMissingPermissionCount();

  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <CardSection title="Spam">
          <ThresholdRow />
          <BlockListRow />
          <CardRow
            icon="shield"
            tone="success"
            title="Spam protection"
            subtitle={capabilities.controlsCellularCalls ? "Warn, silence or block" : "Warn or block"}
            onPress={() => navigation.navigate("SpamProtection")}
          />
        </CardSection>
        <RecordingSettingsSection />
        <CardSection title="Calls">
          <CardRow
            icon="chat"
            title="Quick replies"
            subtitle="Texts for declining a call"
            onPress={() => navigation.navigate("QuickReplies")}
          />
          <CardRow
            icon="dialpad"
            title="Speed dial"
            subtitle="Hold a key to call"
            onPress={() => navigation.navigate("SpeedDial")}
          />
        </CardSection>
        <BackgroundCallsSection />
        <CardSection title="This phone">
          <CardRow
            icon="lock"
            tone={missingPermissionCount > 0 ? "warning" : "success"}
            title="Permissions"
            subtitle={missingPermissionCount > 0 ? "Some features are limited" : "All allowed"}
            trailing={
              missingPermissionCount > 0 ? (
                <Badge label={`${missingPermissionCount} off`} tone="warning" />
              ) : undefined
            }
            onPress={() => navigation.navigate("Permissions")}
          />
          {user ? (
            <CardRow
              icon="person"
              title="Signed in"
              subtitle={formatNumber(user.authSubject, config.homeRegion)}
              onPress={() => navigation.navigate("Profile")}
            />
          ) : (
            <CardRow
              icon="login"
              title="Sign in"
              subtitle="Share reports and make video calls"
              onPress={() => navigation.navigate("SignIn")}
            />
          )}
        </CardSection>
      </ScreenScrollView>
    </Screen>
  );
}
