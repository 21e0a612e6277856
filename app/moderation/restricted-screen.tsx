import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { SignedOutState } from "@/components/signed-out-state";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useUser } from "@/hooks/use-user";

interface RestrictedScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen that mounts `actions` and `children` only for a moderator. */
export function RestrictedScreen({ title, actions, children }: RestrictedScreenProps) {
  const navigation = useNavigation();
  const user = useUser();
  if (user?.role === "moderator") {
    return (
      <Screen title={title} actions={actions}>
        {children}
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {user ? (
        <EmptyState
          icon="lock"
          title="For moderators only"
          message="Your account can suggest edits, but not review them."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      ) : (
        <SignedOutState icon="gavel" message="Moderation needs a moderator’s account." />
      )}
    </Screen>
  );
}
