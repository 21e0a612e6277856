import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-user";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

function Identity({ name, title, subtitle }: { name?: string; title: string; subtitle: string }) {
  return (
    <View className="shrink grow flex-row items-center gap-4">
      <Avatar name={name} tone="primary" size={60} />
      <View className="flex-1">
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text color="muted" maxFontSizeMultiplier={1.6}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

/** Opens the user's profile, or offers a guest to sign in. */
export function AccountHeader() {
  const navigation = useNavigation();
  const { homeRegion } = useRuntime().services.config;
  const user = useUser();

  if (!user) {
    return (
      <Card className="gap-4 p-4">
        <Identity title="Guest" subtitle="Sign in to share reports and make video calls." />
        <Button label="Sign in" onPress={() => navigation.navigate("SignIn")} />
      </Card>
    );
  }
  return (
    <Card>
      <Pressable
        role="button"
        accessibilityHint="Opens your profile"
        onPress={() => navigation.navigate("Profile")}
        className="flex-row items-center gap-2 p-4 active:bg-muted-tint"
      >
        <Identity
          name={user.displayName}
          title={user.displayName || "Your profile"}
          subtitle={formatNumber(user.authSubject, homeRegion)}
        />
        <Icon name="chevron-right" color="muted" />
      </Pressable>
    </Card>
  );
}
