import { View } from "react-native";
import { useStore } from "zustand";

import type { RouteProps } from "@/app/navigation/area";
import { PermissionState } from "@/components/permission-notice";
import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Illustration } from "@/components/ui/illustration";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { usePermission } from "@/hooks/use-permission";
import type { HomeNetwork } from "@/lib/operator/settings";
import { useRuntime } from "@/lib/runtime/context";

import { NetworkRow, PositionRow, useCurrentHome } from "./current-home";

export function HomeWifiScreen({ navigation }: RouteProps<"HomeWifi">) {
  const { operator, permissions } = useRuntime();
  const { homeNetwork, isHomeEnabled } = useStore(operator.settings);
  const location = usePermission("location");
  const { wifiQuery, positionQuery, currentHome } = useCurrentHome(location.isGranted);
  const isShortScreen = useIsShortScreen();
  const runAction = useAction();

  async function saveHome(newHomeNetwork: HomeNetwork) {
    await operator.settings.save({ homeNetwork: newHomeNetwork, isHomeEnabled: true });
    await permissions.requestPermission("microphone");
    navigation.goBack();
  }

  function removeHome() {
    const restoreHome = () => runAction(operator.settings.save({ homeNetwork, isHomeEnabled }));
    runAction(operator.settings.save({ homeNetwork: null, isHomeEnabled: false }), {
      message: "Home network removed",
      action: { label: "Undo", onPress: restoreHome },
    });
    navigation.goBack();
  }

  const header = {
    title: "Home Wi-Fi calling",
    actions: homeNetwork && (
      <IconButton icon="delete-outline" label="Remove home network" onPress={removeHome} />
    ),
  };
  if (!location.isGranted) {
    return (
      <Screen {...header}>
        <PermissionState
          permission="location"
          message="Allow location so Ringwell can recognize your home Wi-Fi. It stays on this phone."
        />
      </Screen>
    );
  }

  const saveButton = (
    <Button
      label="This is my home"
      isDisabled={!currentHome}
      onPress={() => currentHome && runAction(saveHome(currentHome))}
    />
  );
  return (
    <Screen {...header} footer={saveButton}>
      <ScreenScrollView>
        <View className="items-center gap-2 px-6 pb-3 pt-2">
          {!isShortScreen && <Illustration icon="home" tone="primary" />}
          <Text role="heading" variant="title" className="pt-2 text-center">
            Are you at home?
          </Text>
          <Text color="muted" className="text-center">
            {homeNetwork
              ? `Your home network is “${homeNetwork.wifiName}”. You can replace it with the one below.`
              : "Calls will use Wi-Fi whenever you’re here, on this network."}
          </Text>
        </View>
        <CardSection footer="Your network’s name and location stay on this phone.">
          <NetworkRow query={wifiQuery} />
          <PositionRow query={positionQuery} />
        </CardSection>
      </ScreenScrollView>
    </Screen>
  );
}
