import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { FormField } from "@/components/ui/text-field";
import { getErrorMessage } from "@/lib/api/error-message";
import { useRuntime } from "@/lib/runtime/context";
import { createNumberEntrySchema, createPrefixEntrySchema } from "@/lib/screening/block-entry";
import type { ListName } from "@/lib/screening/tables";

const SHEET_TEXTS: Record<ListName, { title: string; label: string; hint: string; action: string }> = {
  blockedNumbers: {
    title: "Block a number",
    label: "Phone number",
    hint: "Its calls are rejected without ringing.",
    action: "Block",
  },
  blockedPrefixes: {
    title: "Block a prefix",
    label: "Numbers that start with",
    hint: "For example 900, or +44 for a country. Your contacts still ring.",
    action: "Block",
  },
  allowedNumbers: {
    title: "Always allow a number",
    label: "Phone number",
    hint: "Its calls ring with no warning.",
    action: "Allow",
  },
};

export function AddEntrySheet({ list, onClose }: { list: ListName; onClose(): void }) {
  const { lists, services } = useRuntime();
  const { title, label, hint, action } = SHEET_TEXTS[list];
  const createSchema = list === "blockedPrefixes" ? createPrefixEntrySchema : createNumberEntrySchema;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createSchema(services.config.homeRegion)),
    defaultValues: { entry: "" },
  });

  const saveEntry = handleSubmit(({ entry }) =>
    lists
      .addNumbers(list, [entry])
      .then(onClose, (error: unknown) => setError("entry", { message: getErrorMessage(error) })),
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={action} isLoading={formState.isSubmitting} onPress={saveEntry} />}
    >
      <View className="px-4">
        <FormField
          control={control}
          name="entry"
          label={label}
          hint={hint}
          inputMode="tel"
          autoFocus
          onSubmitEditing={saveEntry}
        />
      </View>
    </Sheet>
  );
}
