import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useConfirm, type DialogOptions } from "@/components/ui/dialog";

export const DISCARD_DIALOG: DialogOptions = {
  title: "Discard changes?",
  message: "What you entered hasn’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** Asks before the user leaves a form that `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean, dialog = DISCARD_DIALOG): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirm(dialog)) navigation.dispatch(data.action);
  });
}
