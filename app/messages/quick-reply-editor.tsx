import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Sheet } from "@/components/ui/sheet";
import { FormField } from "@/components/ui/text-field";
import { DISCARD_DIALOG } from "@/hooks/use-discard-guard";
import { MAX_QUICK_REPLY_LENGTH, quickReplyFormSchema, type QuickReply } from "@/lib/messages/quick-replies";

interface QuickReplyEditorProps {
  /** Null for a new reply. */
  reply: QuickReply | null;
  onSave(text: string): void;
  onDelete(reply: QuickReply): void;
  onClose(): void;
}

export function QuickReplyEditor({ reply, onSave, onDelete, onClose }: QuickReplyEditorProps) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: reply?.text ?? "" },
    resolver: zodResolver(quickReplyFormSchema),
    mode: "onChange",
  });
  const { isDirty } = formState;
  const text = useWatch({ control, name: "text" });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // One row leaves the field visible above the keyboard on a small phone.
  const footer = (
    <View className="flex-row gap-2">
      {reply && (
        <Button
          label="Delete"
          variant="tinted"
          tone="danger"
          className="flex-1"
          onPress={() => onDelete(reply)}
        />
      )}
      <Button label="Save" className="flex-1" onPress={handleSubmit((values) => onSave(values.text))} />
    </View>
  );

  return (
    <Sheet
      title={reply ? "Edit reply" : "New reply"}
      footer={footer}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <View className="px-4">
        <FormField
          control={control}
          name="text"
          label="Reply"
          hint={`${text.trim().length} of ${MAX_QUICK_REPLY_LENGTH}`}
          autoFocus
          multiline
          className="min-h-20"
        />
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
