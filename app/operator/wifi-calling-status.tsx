import { useStore } from "zustand";

import { PermissionRow } from "@/components/permission-notice";
import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { useNetworkType } from "@/hooks/use-network-type";
import { usePermission } from "@/hooks/use-permission";
import { useRuntime } from "@/lib/runtime/context";

function StatusRow() {
  const { operator } = useRuntime();
  const { isHomeEnabled, isRoamingEnabled } = useStore(operator.settings);
  const { mode } = useStore(operator.wifiCalling);
  const { status } = useStore(operator.sipStatus);
  const isOnWifi = useNetworkType() === "wifi";
  const microphone = usePermission("microphone");
  const location = usePermission("location");
  const isEnabled = isHomeEnabled || isRoamingEnabled;

  if (isEnabled && !microphone.isGranted) {
    return <PermissionRow permission="microphone" message="Allow the microphone to call over Wi-Fi" />;
  }
  if (!mode && isHomeEnabled && !location.isGranted) {
    return (
      <PermissionRow permission="location" message="Allow location so Ringwell can tell when you’re home" />
    );
  }
  if (!mode) {
    const reason = isOnWifi ? "Wi-Fi calling doesn’t apply where you are" : "You’re not on Wi-Fi";
    const subtitle = isEnabled ? reason : "Wi-Fi calling is off";
    return (
      <CardRow icon="cell-tower" tone="muted" title="Calls use the mobile network" subtitle={subtitle} />
    );
  }
  if (status === "failed") {
    return (
      <CardRow
        icon="wifi-off"
        tone="warning"
        title="Can’t connect over Wi-Fi"
        subtitle="This network may not allow calls"
        trailing={<Button label="Try again" variant="plain" isCompact onPress={operator.retryRegistration} />}
      />
    );
  }
  const subtitle =
    mode === "home" ? "You’re on your home network" : "You’re away from your operator’s network";
  if (status === "registered")
    return <CardRow icon="wifi-calling-3" tone="success" title="Calls use Wi-Fi" subtitle={subtitle} />;
  return <CardRow icon="sync" title="Connecting…" subtitle={subtitle} />;
}

/** Says how the next call will go, and why. */
export function WifiCallingStatus() {
  return (
    <CardSection>
      <StatusRow />
    </CardSection>
  );
}
