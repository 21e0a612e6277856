import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/area";
import { VerificationReminder } from "@/app/operator/verification-reminder";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-user";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { useUnheardCount } from "@/lib/voice-messages/use-unheard-count";

export function AccountScreen({ navigation }: RouteProps<"Account">) {
  const { homeRegion } = useRuntime().services.config;
  const user = useUser();
  const unheardCount = useUnheardCount();

  return (
    <Screen title="Account">
      <ScreenScrollView>
        <View className="items-center gap-0.5 px-5 pb-2">
          <Avatar name={user?.displayName} tone="primary" size={80} />
          <Text role="heading" variant="title" className="pt-2.5 text-center">
            {user ? user.displayName || "Signed in" : "Guest"}
          </Text>
          <Text color="muted" className="text-center">
            {user
              ? formatNumber(user.authSubject, homeRegion)
              : "Sign in to share reports and make video calls."}
          </Text>
          {!user && (
            <Button label="Sign in" className="mt-3 px-10" onPress={() => navigation.navigate("SignIn")} />
          )}
        </View>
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
