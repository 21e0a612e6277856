import type { RouteProps } from "@/app/navigation/area";
import { VerificationReminder } from "@/app/operator/verification-reminder";
import { Badge } from "@/components/ui/badge";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { useUser } from "@/hooks/use-user";
import { useCallTheme } from "@/lib/themes/use-call-theme";
import { useUnheardCount } from "@/lib/voice-messages/use-unheard-count";

import { AccountHeader } from "./account-header";

export function AccountScreen({ navigation }: RouteProps<"Account">) {
  const user = useUser();
  const theme = useCallTheme(null);
  const unheardCount = useUnheardCount();

  return (
    <Screen title="Account">
      <ScreenScrollView>
        <AccountHeader />
        <VerificationReminder />
        <CardSection>
          <CardRow icon="graphic-eq" title="Recordings" onPress={() => navigation.navigate("Recordings")} />
          <CardRow
            icon="voicemail"
            title="Voice messages"
            trailing={unheardCount > 0 ? <Badge label={`${unheardCount} new`} /> : undefined}
            onPress={() => navigation.navigate("VoiceMessages")}
          />
          <CardRow
            icon="palette"
            tone="warning"
            title="Call themes"
            value={theme.name}
            onPress={() => navigation.navigate("Themes")}
          />
        </CardSection>
        <CardSection>
          <CardRow
            icon="shield"
            tone="success"
            title="Spam protection"
            onPress={() => navigation.navigate("SpamProtection")}
          />
          <CardRow
            icon="cell-tower"
            title="Operator services"
            onPress={() => navigation.navigate("OperatorServices")}
          />
          {user && (
            <CardRow
              icon="edit-location-alt"
              title="My directory edits"
              onPress={() => navigation.navigate("MyEdits")}
            />
          )}
          {user?.role === "moderator" && (
            <CardRow
              icon="gavel"
              tone="warning"
              title="Moderation"
              onPress={() => navigation.navigate("Moderation")}
            />
          )}
        </CardSection>
        <CardSection>
          <CardRow
            icon="settings"
            tone="muted"
            title="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
          <CardRow icon="info" tone="muted" title="About" onPress={() => navigation.navigate("About")} />
        </CardSection>
      </ScreenScrollView>
    </Screen>
  );
}
