import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

import type { RouteProps } from "@/app/navigation/area";
import { SignedOutState } from "@/components/signed-out-state";
import { Avatar } from "@/components/ui/avatar";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { useConfirm } from "@/components/ui/dialog";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { useAction } from "@/hooks/use-action";
import { usePalette } from "@/hooks/use-palette";
import { useUser } from "@/hooks/use-user";
import { exportAccountData } from "@/lib/account/account";
import { getErrorMessage } from "@/lib/api/error-message";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

import { DeletionSheet } from "./deletion-sheet";
import { NameSheet } from "./name-sheet";

export function ProfileScreen({ navigation }: RouteProps<"Profile">) {
  const runtime = useRuntime();
  const user = useUser();
  const palette = usePalette();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useAction();
  const [openSheet, setOpenSheet] = useState<"name" | "deletion" | null>(null);
  const dataExport = useMutation({
    mutationFn: () => exportAccountData(runtime),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });

  async function confirmSignOut() {
    const message =
      "Calls and spam warnings keep working. Your themes and voice messages return when you sign in again.";
    if (!(await confirm({ title: "Sign out?", message, confirmLabel: "Sign out" }))) return;
    navigation.goBack();
    runAction(runtime.session.signOut(), { message: "You’re signed out" });
  }

  function handleDeleted() {
    navigation.goBack();
    showToast({ message: "Your account is deleted" });
  }

  if (!user) {
    return (
      <Screen title="Your profile">
        <SignedOutState
          icon="person"
          message="Use your phone number to see and manage your profile and data."
        />
      </Screen>
    );
  }

  const formattedNumber = formatNumber(user.authSubject, runtime.services.config.homeRegion);
  return (
    <Screen title="Your profile">
      <ScreenScrollView>
        <View className="items-center px-6 pb-2">
          <Avatar name={user.displayName} tone="primary" size={88} />
          <Text variant="title" className="self-stretch pt-3 text-center" maxFontSizeMultiplier={1.5}>
            {user.displayName || formattedNumber}
          </Text>
          {user.displayName !== "" && <Text color="muted">{formattedNumber}</Text>}
        </View>
        <CardSection>
          <CardRow
            icon="badge"
            title="Display name"
            subtitle={user.displayName || "Add your name"}
            onPress={() => setOpenSheet("name")}
          />
          <CardRow icon="logout" tone="muted" title="Sign out" trailing={null} onPress={confirmSignOut} />
        </CardSection>
        <CardSection title="Your data">
          <CardRow
            icon="download"
            tone="success"
            title="Export my data"
            subtitle={
              dataExport.isPending ? "Preparing your file…" : "A ZIP file of everything in your account"
            }
            trailing={
              dataExport.isPending ? <ActivityIndicator color={palette.primary} aria-hidden /> : undefined
            }
            onPress={dataExport.isPending ? undefined : () => dataExport.mutate()}
          />
          <CardRow
            icon="delete-outline"
            tone="danger"
            title="Delete account"
            onPress={() => setOpenSheet("deletion")}
          />
        </CardSection>
      </ScreenScrollView>
      {openSheet === "name" && (
        <NameSheet displayName={user.displayName} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "deletion" && (
        <DeletionSheet onClose={() => setOpenSheet(null)} onDeleted={handleDeleted} />
      )}
    </Screen>
  );
}
