import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useRuntime } from "@/lib/runtime/context";

/** Requests a code, and opens the screen that takes it. A change of network clears the last refusal. */
export function useStartVerification() {
  const { operator, network } = useRuntime();
  const navigation = useNavigation();
  const verification = useMutation({
    mutationFn: operator.requestVerificationCode,
    onSuccess: () => navigation.navigate("SubscriberCode"),
  });
  const { isError, reset } = verification;
  useEffect(() => (isError ? network.subscribe(reset) : undefined), [network, isError, reset]);
  return verification;
}
