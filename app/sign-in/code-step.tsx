import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/text-field";
import { readData } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/api/error-message";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { CODE_LENGTH, codeFormSchema, SIGN_IN_ERROR_MESSAGES } from "@/lib/session/sign-in-form";

import { ResendButton } from "./resend-button";
import { SignInLayout } from "./sign-in-layout";

interface CodeStepProps {
  number: string;
  onChangeNumber(): void;
  onSignedIn(): void;
}

export function CodeStep({ number, onChangeNumber, onSignedIn }: CodeStepProps) {
  const { api, session, services } = useRuntime();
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

  return (
    <SignInLayout
      icon="sms"
      title="Enter your code"
      message={`Sent to ${formatNumber(number, services.config.homeRegion)}.\nIt works for 10 minutes.`}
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
      <View className="-mx-3 flex-row flex-wrap items-center justify-between">
        <Button label="Change number" variant="plain" isCompact onPress={onChangeNumber} />
        <ResendButton number={number} onError={showError} />
      </View>
    </SignInLayout>
  );
}
