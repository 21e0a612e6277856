import { useNavigation } from "@react-navigation/native";
import { Pressable } from "react-native";

import { Badge } from "@/components/ui/badge";
import { usePermission } from "@/hooks/use-permission";

/** Whether Ringwell screens calls, which it does only as the default phone app. */
export function ProtectionBadge() {
  const navigation = useNavigation();
  const { status, isGranted } = usePermission("dialerRole");
  if (status === "unavailable") return null;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(isGranted ? "SpamProtection" : "Permissions")}
      className="min-h-12 justify-center px-1 active:opacity-60"
    >
      {isGranted ? (
        <Badge icon="verified-user" label="Protected" tone="success" className="px-2.5 py-1" />
      ) : (
        <Badge icon="gpp-maybe" label="Not protected" tone="warning" className="px-2.5 py-1" />
      )}
    </Pressable>
  );
}
