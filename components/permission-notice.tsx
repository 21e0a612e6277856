import { Button } from "@/components/ui/button";
import { CardRow } from "@/components/ui/card-row";
import { EmptyState } from "@/components/ui/empty-state";
import { usePermission } from "@/hooks/use-permission";
import type { PermissionName } from "@/lib/services/permissions";

interface PermissionNoticeProps {
  permission: PermissionName;
  /** What the permission gives: "Allow SMS to see messages here". */
  message: string;
}

/** Stands in a `CardSection` for content that needs a permission. */
export function PermissionRow({ permission, message }: PermissionNoticeProps) {
  const { status, requestPermission } = usePermission(permission);
  const label = status === "blocked" ? "Settings" : "Allow";
  return (
    <CardRow
      icon="lock"
      tone="muted"
      title="Permission needed"
      subtitle={message}
      trailing={<Button label={label} variant="plain" isCompact onPress={requestPermission} />}
    />
  );
}

/** Stands for a whole screen that needs a permission. */
export function PermissionState({ permission, message }: PermissionNoticeProps) {
  const { status, requestPermission } = usePermission(permission);
  const label = status === "blocked" ? "Open system settings" : "Allow";
  return (
    <EmptyState
      icon="lock"
      title="Permission needed"
      message={message}
      action={{ label, onPress: requestPermission }}
    />
  );
}
