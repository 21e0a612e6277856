import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { getErrorMessage } from "@/lib/api/error-message";
import {
  DECISION_ERROR_MESSAGES,
  getDecisionTexts,
  MAX_NOTE_LENGTH,
  sendDecision,
  type Decision,
  type QueueItem,
} from "@/lib/moderation/queue";
import { useRuntime } from "@/lib/runtime/context";

interface DecisionSheetProps {
  item: QueueItem;
  decision: Decision;
  onClose(): void;
}

export function DecisionSheet({ item, decision, onClose }: DecisionSheetProps) {
  const runtime = useRuntime();
  const [note, setNote] = useState("");
  const { question, consequence } = getDecisionTexts(item)[decision];
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sendDecision(runtime, item.id, { decision, note }),
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={question}
      subtitle={consequence}
      onClose={onClose}
      footer={<Button label="Confirm" isLoading={isPending} onPress={() => mutate()} />}
    >
      <View className="px-4">
        <TextField
          label="Note (optional)"
          hint="Only moderators see it."
          error={error ? getErrorMessage(error, DECISION_ERROR_MESSAGES) : undefined}
          value={note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </View>
    </Sheet>
  );
}
