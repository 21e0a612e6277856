import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";

import type { RouteProps } from "@/app/navigation/area";
import { SignInLayout } from "@/app/sign-in/sign-in-layout";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/text-field";
import { useToast } from "@/components/ui/toast";
import { getOperatorErrorMessage } from "@/lib/operator/operator-api";
import { useRuntime } from "@/lib/runtime/context";
import { CODE_LENGTH, codeFormSchema } from "@/lib/session/sign-in-form";

import { useOwnNumber } from "./use-own-number";

export function VerificationCodeScreen({ navigation }: RouteProps<"SubscriberCode">) {
  const { operator } = useRuntime();
  const ownNumber = useOwnNumber();
  const showToast = useToast();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: "" } });
  const showError = (error: unknown) => form.setError("code", { message: getOperatorErrorMessage(error) });

  const submission = useMutation({
    mutationFn: operator.submitVerificationCode,
    onError: showError,
    onSuccess() {
      showToast({ message: "Verified. You can turn Wi-Fi back on." });
      navigation.goBack();
    },
  });
  const resend = useMutation({
    mutationFn: operator.requestVerificationCode,
    onError: showError,
    onSuccess() {
      form.reset();
      showToast({ message: "We sent a new code." });
    },
  });
  const submitCode = form.handleSubmit(({ code }) => submission.mutate(code));

  return (
    <SignInLayout
      icon="sms"
      title="Enter your code"
      message={`We texted it to ${ownNumber}. Stay on mobile data until you’re done.`}
      footer={<Button label="Verify" isLoading={submission.isPending} onPress={submitCode} />}
    >
      <FormField
        control={form.control}
        name="code"
        label="Verification code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={CODE_LENGTH}
        onSubmitEditing={submitCode}
        className="text-center text-[28px] tracking-[8px]"
      />
      <Button
        label="Send again"
        variant="plain"
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </SignInLayout>
  );
}
