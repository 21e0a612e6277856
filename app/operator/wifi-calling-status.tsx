import { useStore } from "zustand";

import { PermissionRow } from "@/components/permission-notice";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { useNetworkType } from "@/hooks/use-network-type";
import { usePermission } from "@/hooks/use-permission";
import { useRuntime } from "@/lib/runtime/context";

import { RetryRow } from "./retry-row";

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
      <RetryRow
        icon="wifi-off"
        title="Can’t connect over Wi-Fi"
        subtitle="This network may not allow calls"
        onRetry={operator.retryRegistration}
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
