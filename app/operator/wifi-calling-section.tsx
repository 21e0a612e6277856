import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { CardSection } from "@/components/ui/card";
import { CardRow, SwitchRow } from "@/components/ui/card-row";
import { useAction } from "@/hooks/use-action";
import { useRuntime } from "@/lib/runtime/context";

const EMERGENCY_NOTE = "Emergency calls always use the mobile network.";
const IOS_NOTE =
  "iPhone doesn’t tell apps when you’re abroad, so roaming calls apply on any Wi-Fi while they’re on.";

function describeRoaming(hasFreeDomesticCalls: boolean | undefined): string {
  if (hasFreeDomesticCalls === undefined) return "Call over Wi-Fi while you’re abroad";
  return hasFreeDomesticCalls
    ? "Abroad on Wi-Fi, calls home are free and unlimited on your plan"
    : "Abroad on Wi-Fi, calls home aren’t free on your plan";
}

/** `hasFreeDomesticCalls` is undefined until the plan has loaded. */
export function WifiCallingSection({ hasFreeDomesticCalls }: { hasFreeDomesticCalls: boolean | undefined }) {
  const { operator, permissions, services } = useRuntime();
  const { isRoamingEnabled, isHomeEnabled, homeNetwork } = useStore(operator.settings);
  const navigation = useNavigation();
  const runAction = useAction();
  const openHomeSetup = () => navigation.navigate("HomeWifi");

  async function saveSwitch(name: "isRoamingEnabled" | "isHomeEnabled", isOn: boolean) {
    await operator.settings.save({ [name]: isOn });
    if (isOn) await permissions.requestPermission("microphone");
  }

  return (
    <CardSection
      title="Calls over Wi-Fi"
      footer={services.capabilities.controlsCellularCalls ? EMERGENCY_NOTE : `${EMERGENCY_NOTE} ${IOS_NOTE}`}
    >
      <SwitchRow
        icon="flight"
        title="Roaming calls"
        subtitle={describeRoaming(hasFreeDomesticCalls)}
        isOn={isRoamingEnabled}
        onChange={(isOn) => runAction(saveSwitch("isRoamingEnabled", isOn))}
      />
      <SwitchRow
        icon="home"
        title="Home Wi-Fi calling"
        subtitle="Clear calls in rooms where the signal is weak"
        isOn={isHomeEnabled}
        onChange={(isOn) => (homeNetwork ? runAction(saveSwitch("isHomeEnabled", isOn)) : openHomeSetup())}
      />
      {homeNetwork && (
        <CardRow icon="router" title="Home network" subtitle={homeNetwork.wifiName} onPress={openHomeSetup} />
      )}
    </CardSection>
  );
}
