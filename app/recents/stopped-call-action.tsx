import type { ReactNode } from "react";

import { useConfirm } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { useNumberLists } from "@/hooks/use-number-lists";
import type { Caller } from "@/lib/callers/caller";

/** The button of a blocked or silenced row: "Always allow", and once the number is allowed, `callButton`. */
export function StoppedCallAction({ caller, callButton }: { caller: Caller; callButton: ReactNode }) {
  const { isAllowed, allowNumber } = useNumberLists(caller.dialString);
  const confirm = useConfirm();

  async function confirmAllowing() {
    const message = `Calls from ${caller.title} will ring, with no warning.`;
    if (await confirm({ title: "Always allow this number?", message, confirmLabel: "Always allow" }))
      allowNumber();
  }

  if (isAllowed) return callButton;
  return (
    <IconButton
      icon="add-moderator"
      label={`Always allow ${caller.title}`}
      color="success"
      onPress={confirmAllowing}
    />
  );
}
