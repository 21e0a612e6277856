import { View } from "react-native";
import { useStore } from "zustand";

import { PERMISSION_TEXTS } from "@/app/permissions/permission-texts";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Illustration } from "@/components/ui/illustration";
import { useAction } from "@/hooks/use-action";
import { requestPermissions } from "@/lib/onboarding/steps";
import { useRuntime } from "@/lib/runtime/context";
import type { PermissionName } from "@/lib/services/permissions";

import { OnboardingLayout } from "./onboarding-layout";
import { useIsCompact } from "./use-is-compact";

/** Covers the app while a required permission is missing. */
export function BlockingScreen({ missingNames }: { missingNames: PermissionName[] }) {
  const { permissions, services } = useRuntime();
  const canPrompt = useStore(permissions.store, (statuses) =>
    missingNames.some((name) => statuses[name] !== "blocked"),
  );
  const isCompact = useIsCompact();
  const runAction = useAction();

  return (
    <OnboardingLayout
      title="Ringwell needs access"
      message="It can’t work without what’s listed below. Allow it in system settings, then come back."
      picture={
        <View className={isCompact ? "px-6 pt-5" : "items-center pt-20"}>
          {isCompact ? <Avatar icon="lock" tone="warning" /> : <Illustration icon="lock" tone="warning" />}
        </View>
      }
      footer={
        <>
          <Button
            label="Open system settings"
            onPress={() => runAction(services.permissions.openSystemSettings())}
          />
          {canPrompt && (
            <Button
              variant="plain"
              label="Ask again"
              onPress={() => runAction(requestPermissions(permissions, missingNames))}
            />
          )}
        </>
      }
    >
      <View className="px-2">
        <CardSection>
          {missingNames.map((permission) => {
            const { icon, name, features } = PERMISSION_TEXTS[permission];
            return <CardRow key={permission} icon={icon} tone="warning" title={name} subtitle={features} />;
          })}
        </CardSection>
      </View>
    </OnboardingLayout>
  );
}
