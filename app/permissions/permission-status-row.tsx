import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { CardRow } from "@/components/ui/card-row";
import { useAction } from "@/hooks/use-action";
import { usePermission } from "@/hooks/use-permission";
import type { PermissionName } from "@/lib/services/permissions";

import { PERMISSION_TEXTS } from "./permission-texts";

export function PermissionStatusRow({ permission }: { permission: PermissionName }) {
  const { status, isGranted, requestPermission } = usePermission(permission);
  const runAction = useAction();
  const { icon, name, features } = PERMISSION_TEXTS[permission];

  if (isGranted) {
    return (
      <CardRow
        icon={icon}
        tone="success"
        title={name}
        subtitle={features}
        trailing={<Badge tone="success" icon="check" label="On" />}
      />
    );
  }
  const label = status === "blocked" ? "Settings" : "Allow";
  return (
    <CardRow
      icon={icon}
      tone="warning"
      title={name}
      subtitle={`Off. Limits ${features.charAt(0).toLowerCase()}${features.slice(1)}`}
      trailing={
        <Button
          variant="tinted"
          isCompact
          label={label}
          accessibilityLabel={`${label}: ${name}`}
          onPress={() => runAction(requestPermission())}
        />
      }
    />
  );
}
