import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { useRuntime } from "@/lib/runtime/context";

/** Requests a code, and opens the screen that takes it. */
export function useStartVerification() {
  const { operator } = useRuntime();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: operator.requestVerificationCode,
    onSuccess: () => navigation.navigate("SubscriberCode"),
  });
}
