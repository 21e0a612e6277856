import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/text-field";
import { useToast } from "@/components/ui/toast";
import { useNow } from "@/hooks/use-now";
import { readData } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/api/error-message";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { CODE_LENGTH, codeFormSchema, SIGN_IN_ERROR_MESSAGES } from "@/lib/session/sign-in-form";

import { SignInLayout } from "./sign-in-layout";

const RESEND_DELAY_SEC = 30;

function ResendButton({ onResend }: { onResend(): void }) {
  const now = useNow(1_000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSec = RESEND_DELAY_SEC - Math.floor((now - sentAt) / 1_000);

  function resendCode() {
    setSentAt(now);
    onResend();
  }

  return (
    <Button
      label={remainingSec > 0 ? `Send again in ${remainingSec} s` : "Send again"}
      variant="plain"
      isCompact
      isDisabled={remainingSec > 0}
      onPress={resendCode}
    />
  );
}

interface CodeStepProps {
  number: string;
  onChangeNumber(): void;
  onSignedIn(): void;
}

export function CodeStep({ number, onChangeNumber, onSignedIn }: CodeStepProps) {
  const { api, session, services } = useRuntime();
  const showToast = useToast();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: "" },
  });
  const showError = (error: unknown) =>
    setError("code", { message: getErrorMessage(error, SIGN_IN_ERROR_MESSAGES) });

  const verifyCode = handleSubmit(({ code }) =>
    readData(api.POST("/auth/verify", { body: { number, code } }))
      .then(session.saveCredentials)
      .then(onSignedIn, showError),
  );

  function resendCode() {
    api
      .POST("/auth/code", { body: { number } })
      .then(() => showToast({ message: "We sent a new code." }), showError);
  }

  return (
    <SignInLayout
      icon="sms"
      title="Enter your code"
      message={`We texted it to ${formatNumber(number, services.config.homeRegion)}. It works for 10 minutes.`}
      footer={<Button label="Verify" isLoading={formState.isSubmitting} onPress={verifyCode} />}
    >
      <FormField
        control={control}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxLength={CODE_LENGTH}
        onSubmitEditing={verifyCode}
        className="text-center text-[28px] tracking-[8px]"
      />
      <View className="-mx-3 flex-row flex-wrap justify-between">
        <Button label="Change number" variant="plain" isCompact onPress={onChangeNumber} />
        <ResendButton onResend={resendCode} />
      </View>
    </SignInLayout>
  );
}
