import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/constants/icons";

/** Stands for a screen that needs an account. Sign-in returns to that screen. */
export function SignedOutState({ icon, message }: { icon: IconName; message: string }) {
  const navigation = useNavigation();
  const action = { label: "Sign in", onPress: () => navigation.navigate("SignIn") };
  return <EmptyState icon={icon} title="Sign in to continue" message={message} action={action} />;
}
