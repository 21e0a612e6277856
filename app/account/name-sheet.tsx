import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Sheet } from "@/components/ui/sheet";
import { FormField } from "@/components/ui/text-field";
import { DISCARD_DIALOG } from "@/hooks/use-discard-guard";
import { profileSchema, saveProfile } from "@/lib/account/account";
import { getErrorMessage } from "@/lib/api/error-message";
import { useRuntime } from "@/lib/runtime/context";

export function NameSheet({ displayName, onClose }: { displayName: string; onClose(): void }) {
  const runtime = useRuntime();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName },
  });
  const { isDirty } = formState;
  const saving = useMutation({
    mutationFn: (profile: { displayName: string }) => saveProfile(runtime, profile),
    onSuccess: onClose,
  });
  const saveName = handleSubmit((profile) => saving.mutate(profile));

  return (
    <Sheet
      title="Your name"
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<Button label="Save" isLoading={saving.isPending} onPress={saveName} />}
    >
      <View className="gap-3 px-4">
        <FormField
          control={control}
          name="displayName"
          label="Display name"
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={saveName}
        />
        {saving.isError && (
          <Banner
            icon="error-outline"
            tone="danger"
            className="mx-0"
            message={getErrorMessage(saving.error)}
          />
        )}
      </View>
      {isConfirmingDiscard && (
        <Dialog
          {...DISCARD_DIALOG}
          onAnswer={(isConfirmed) => (isConfirmed ? onClose() : setIsConfirmingDiscard(false))}
        />
      )}
    </Sheet>
  );
}
