import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import type { RouteProps } from "@/app/navigation/area";
import { Button } from "@/components/ui/button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { useToast } from "@/components/ui/toast";
import { getOperatorErrorMessage } from "@/lib/operator/operator-api";
import { useRuntime } from "@/lib/runtime/context";

import { useOwnNumber } from "./use-own-number";

const formSchema = z.object({ code: z.string().regex(/^\d{6}$/, "Enter the six digits from the text.") });

export function VerificationCodeScreen({ navigation }: RouteProps<"SubscriberCode">) {
  const { operator } = useRuntime();
  const ownNumber = useOwnNumber();
  const showToast = useToast();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: "" } });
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
      showToast({ message: "We’ve sent a new code." });
    },
  });
  const submitCode = form.handleSubmit(({ code }) => submission.mutate(code));

  return (
    <Screen footer={<Button label="Verify" isLoading={submission.isPending} onPress={submitCode} />}>
      <ScreenScrollView>
        <View className="gap-2 px-5">
          <Text role="heading" variant="headline">
            Enter your code
          </Text>
          <Text color="muted" className="pb-3">
            We texted it to {ownNumber}. Stay on mobile data until you’re done.
          </Text>
          <FormField
            control={form.control}
            name="code"
            label="Verification code"
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            maxLength={6}
            onSubmitEditing={submitCode}
            className="text-center text-[28px] font-medium tracking-[8px]"
          />
          <Button
            label="Send a new code"
            variant="plain"
            isLoading={resend.isPending}
            onPress={() => resend.mutate()}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
