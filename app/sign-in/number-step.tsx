import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/text-field";
import { getErrorMessage } from "@/lib/api/error-message";
import { useRuntime } from "@/lib/runtime/context";
import { createNumberFormSchema, SIGN_IN_ERROR_MESSAGES } from "@/lib/session/sign-in-form";

import { SignInLayout } from "./sign-in-layout";

interface NumberStepProps {
  initialNumber: string;
  onCodeSent(number: string): void;
}

export function NumberStep({ initialNumber, onCodeSent }: NumberStepProps) {
  const { api, services } = useRuntime();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createNumberFormSchema(services.config.homeRegion)),
    defaultValues: { number: initialNumber },
  });

  const sendCode = handleSubmit(async ({ number }) => {
    try {
      await api.POST("/auth/code", { body: { number } });
      onCodeSent(number);
    } catch (error) {
      setError("number", { message: getErrorMessage(error, SIGN_IN_ERROR_MESSAGES) });
    }
  });

  return (
    <SignInLayout
      icon="verified-user"
      title="Sign in with your number"
      message="Share your spam reports, make video calls and leave voice messages. We’ll text you a code."
      footer={<Button label="Send code" isLoading={formState.isSubmitting} onPress={sendCode} />}
    >
      <FormField
        control={control}
        name="number"
        label="Mobile number"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={sendCode}
      />
    </SignInLayout>
  );
}
