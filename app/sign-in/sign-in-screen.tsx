import { useState } from "react";

import type { RouteProps } from "@/app/navigation/area";
import { useToast } from "@/components/ui/toast";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

import { CodeStep } from "./code-step";
import { NumberStep } from "./number-step";

export function SignInScreen({ navigation }: RouteProps<"SignIn">) {
  const { homeRegion } = useRuntime().services.config;
  const showToast = useToast();
  const [{ number, isCodeSent }, setProgress] = useState({ number: "", isCodeSent: false });

  function finishSignIn() {
    // The user may have left while the code was being verified.
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: "You’re signed in." });
  }

  if (!isCodeSent) {
    return (
      <NumberStep
        initialNumber={formatNumber(number, homeRegion)}
        onCodeSent={(sentNumber) => setProgress({ number: sentNumber, isCodeSent: true })}
      />
    );
  }
  return (
    <CodeStep
      number={number}
      onChangeNumber={() => setProgress({ number, isCodeSent: false })}
      onSignedIn={finishSignIn}
    />
  );
}
