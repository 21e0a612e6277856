import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useToast } from "@/components/ui/toast";
import { DISCARD_DIALOG } from "@/hooks/use-discard-guard";
import { getErrorMessage } from "@/lib/api/error-message";
import { getDecisionTexts } from "@/lib/moderation/decision-texts";
import {
  DECISION_ERROR_MESSAGES,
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
  const showToast = useToast();
  const [note, setNote] = useState("");
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { question, consequence } = getDecisionTexts(item)[decision];
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sendDecision(runtime, item.id, { decision, note }),
    onSuccess() {
      showToast({ message: "Decision saved" });
      onClose();
    },
  });

  function handleClose() {
    if (note.trim() === "") onClose();
    else setIsConfirmingDiscard(true);
  }

  const footer = (
    <>
      {error && (
        <Banner
          icon="error-outline"
          tone="danger"
          className="mx-0"
          message={getErrorMessage(error, DECISION_ERROR_MESSAGES)}
        />
      )}
      <Button label="Confirm" isLoading={isPending} onPress={() => mutate()} />
    </>
  );

  return (
    <Sheet title={question} subtitle={consequence} onClose={handleClose} footer={footer}>
      <View className="px-4">
        <TextField
          label="Note (optional)"
          hint="Only moderators see it."
          value={note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          multiline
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
