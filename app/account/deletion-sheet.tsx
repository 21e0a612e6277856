import { useMutation } from "@tanstack/react-query";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { CardRow } from "@/components/ui/card-row";
import { Sheet } from "@/components/ui/sheet";
import { deleteAccount } from "@/lib/account/account";
import { getErrorMessage } from "@/lib/api/error-message";
import { useRuntime } from "@/lib/runtime/context";

export function DeletionSheet({ onClose, onDeleted }: { onClose(): void; onDeleted(): void }) {
  const runtime = useRuntime();
  const deletion = useMutation({ mutationFn: () => deleteAccount(runtime), onSuccess: onDeleted });

  return (
    <Sheet
      title="Delete your account?"
      subtitle="This can’t be undone."
      onClose={() => deletion.isPending || onClose()}
      footer={
        <>
          {deletion.isError && (
            <Banner
              icon="error-outline"
              tone="danger"
              className="mx-0"
              message={getErrorMessage(deletion.error)}
            />
          )}
          <Button
            label="Delete my account"
            tone="danger"
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
          <Button label="Keep my account" variant="plain" isDisabled={deletion.isPending} onPress={onClose} />
        </>
      }
    >
      <CardRow
        icon="delete-forever"
        tone="danger"
        title="Deleted for good"
        subtitle="Your name and number, themes, directory edits, and voice messages you sent or received."
      />
      <CardRow
        icon="visibility-off"
        tone="warning"
        title="Made anonymous"
        subtitle="Your spam reports leave this phone, but keep protecting others without your notes."
      />
      <CardRow
        icon="smartphone"
        tone="success"
        title="Stays on this phone"
        subtitle="Contacts, call history, recordings, and blocked and allowed numbers."
      />
    </Sheet>
  );
}
