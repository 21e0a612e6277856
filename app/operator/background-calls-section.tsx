import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow, SwitchRow } from "@/components/ui/card-row";
import { useAction } from "@/hooks/use-action";
import { useUser } from "@/hooks/use-user";
import { useRuntime } from "@/lib/runtime/context";
import type { BackgroundConnectionService } from "@/lib/services/background-connection";

const SECTION_TITLE = "Video and Wi-Fi calls";

function ConnectionSettings({ service }: { service: BackgroundConnectionService }) {
  const { operator, permissions, services } = useRuntime();
  const { isEnabled } = useStore(operator.backgroundCalls);
  const runAction = useAction();
  const { data: isBatteryUseRestricted, refetch } = useQuery({
    queryKey: ["battery-restriction"],
    queryFn: service.isBatteryUseRestricted,
  });
  // The system's prompt reports no answer, so the restriction is read again on return from it.
  useEffect(() => services.device.subscribeToResume(() => void refetch()), [services, refetch]);

  async function saveSwitch(isOn: boolean) {
    await operator.backgroundCalls.save({ isEnabled: isOn });
    if (isOn) await permissions.requestPermission("notifications");
  }

  const requestExemption = () => runAction(service.requestUnrestrictedBatteryUse().then(() => refetch()));

  return (
    <CardSection title={SECTION_TITLE}>
      <SwitchRow
        icon="ring-volume"
        title="Ring when Ringwell is closed"
        subtitle="Keeps a notification showing, and uses a little more battery"
        isOn={isEnabled}
        onChange={(isOn) => runAction(saveSwitch(isOn))}
      />
      {isEnabled && isBatteryUseRestricted && (
        <CardRow
          icon="battery-alert"
          tone="warning"
          title="Calls may not ring"
          subtitle="Allow Ringwell to run while your phone sleeps"
          trailing={<Button label="Allow" variant="plain" isCompact onPress={requestExemption} />}
        />
      )}
    </CardSection>
  );
}

/** Shown to signed-in users, since only they receive video and Wi-Fi calls. */
export function BackgroundCallsSection() {
  const { backgroundConnection } = useRuntime().services;
  if (!useUser()) return null;
  if (backgroundConnection) return <ConnectionSettings service={backgroundConnection} />;
  return (
    <CardSection title={SECTION_TITLE}>
      <CardRow
        icon="info-outline"
        tone="muted"
        title="These ring only while Ringwell is open"
        subtitle="Ordinary calls always ring"
      />
    </CardSection>
  );
}
