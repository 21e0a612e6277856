import { Image } from "expo-image";
import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/area";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Icon } from "@/components/ui/icon";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useRuntime } from "@/lib/runtime/context";

const DATA_CREDITS = [
  {
    title: "Maps, routes and places",
    subtitle: "© OpenStreetMap contributors, under the ODbL",
    url: "https://www.openstreetmap.org/copyright",
  },
  { title: "Weather", subtitle: "Open-Meteo.com, under CC BY 4.0", url: "https://open-meteo.com/en/licence" },
  {
    title: "Phone number formats",
    subtitle: "The libphonenumber authors, under Apache 2.0",
    url: "https://github.com/google/libphonenumber",
  },
];

export function AboutScreen({ navigation }: RouteProps<"About">) {
  const { config, device } = useRuntime().services;
  const runAction = useAction();

  return (
    <Screen title="About">
      <ScreenScrollView>
        <View className="items-center px-6">
          <Image
            source={require("@/assets/icons/icon.png")}
            style={{ width: 80, height: 80, borderRadius: 20 }}
          />
          <Text variant="title" className="pt-3">
            Ringwell
          </Text>
          <Text color="muted">Version {config.appVersion}</Text>
        </View>

        <CardSection title="What happens to your data">
          <CardRow
            icon="smartphone"
            tone="success"
            title="Stays on your phone"
            subtitle="Contacts, call history, text messages, blocked numbers and voice commands. Recordings too, unless you ask for a transcript."
          />
          <CardRow
            icon="travel-explore"
            title="Used once, not kept"
            subtitle="An unknown caller’s number, the numbers you open, directory searches, digits you type on the keypad, your location for distances, directions and weather, and recordings sent for a transcript."
          />
          <CardRow
            icon="cloud-done"
            title="Kept in your account"
            subtitle="Your number and name, spam reports and disputes, directory edits, themes and voice messages. Export or delete them from your profile."
          />
          <CardRow
            icon="public"
            tone="warning"
            title="Seen by others"
            subtitle="Pictures, music and articles in Today load from their publishers, who see your internet address. The other person in a video call may see it too."
          />
          <CardRow
            icon="block"
            tone="muted"
            title="No ads or trackers"
            subtitle="The app includes no advertising or analytics."
          />
        </CardSection>

        <CardSection
          title="Credits"
          footer="Spam labels come from users’ reports and public complaint records, which are not verified."
        >
          {DATA_CREDITS.map(({ url, ...credit }) => (
            <CardRow
              key={url}
              {...credit}
              trailing={<Icon name="open-in-new" size={20} color="muted" />}
              onPress={() => runAction(device.openUrl(url))}
            />
          ))}
          <CardRow title="Open-source licenses" onPress={() => navigation.navigate("Licenses")} />
        </CardSection>
      </ScreenScrollView>
    </Screen>
  );
}
