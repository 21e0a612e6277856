import { useStore } from "zustand";

import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { useAction } from "@/hooks/use-action";
import { OPTIONAL_PERMISSIONS, REQUIRED_PERMISSIONS } from "@/lib/onboarding/steps";
import { useRuntime } from "@/lib/runtime/context";
import type { PermissionName } from "@/lib/services/permissions";

import { PermissionStatusRow } from "./permission-status-row";

const SECTIONS: { title: string; names: readonly PermissionName[] }[] = [
  { title: "Phone app", names: ["dialerRole"] },
  { title: "Required", names: REQUIRED_PERMISSIONS },
  { title: "Optional", names: OPTIONAL_PERMISSIONS },
];

export function PermissionsScreen() {
  const { permissions, services } = useRuntime();
  const statuses = useStore(permissions.store);
  const runAction = useAction();

  return (
    <Screen title="Permissions">
      <ScreenScrollView>
        {SECTIONS.map(({ title, names }) => {
          const availableNames = names.filter((name) => statuses[name] !== "unavailable");
          if (availableNames.length === 0) return null;
          return (
            <CardSection key={title} title={title}>
              {availableNames.map((name) => (
                <PermissionStatusRow key={name} permission={name} />
              ))}
            </CardSection>
          );
        })}
        <CardSection footer="To turn a permission off, use system settings.">
          <CardRow
            icon="settings"
            tone="muted"
            title="Open system settings"
            onPress={() => runAction(services.permissions.openSystemSettings())}
          />
        </CardSection>
      </ScreenScrollView>
    </Screen>
  );
}
