import { createContext, use, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves one button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface DialogProps extends DialogOptions {
  onAnswer(isConfirmed: boolean): void;
}

/** Open while it is mounted. Inside a `Sheet`, render this instead of calling `useConfirm`: iOS only stacks nested modals. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onAnswer,
}: DialogProps) {
  return (
    <Overlay label={title} onBack={() => onAnswer(false)}>
      <View className="flex-1 items-center justify-center bg-black/50 px-6 py-12">
        <View className="w-full max-w-[340px] shrink gap-2 rounded-3xl bg-surface p-5">
          <ScrollView className="grow-0" contentContainerClassName="gap-2 pb-3">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
          </ScrollView>
          <Button
            label={confirmLabel}
            tone={isDestructive ? "danger" : "primary"}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel && <Button label={cancelLabel} variant="plain" onPress={() => onAnswer(false)} />}
        </View>
      </View>
    </Overlay>
  );
}

const ConfirmContext = createContext<(options: DialogOptions) => Promise<boolean>>(async () => false);

/** Returns a function that shows a dialog, and resolves to whether the user confirmed it. */
export function useConfirm() {
  return use(ConfirmContext);
}

export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<DialogProps[]>([]);
  const [confirm] = useState(() => (options: DialogOptions) => {
    return new Promise<boolean>((resolve) => {
      function handleAnswer(isConfirmed: boolean) {
        setQueue((dialogs) => dialogs.filter((dialog) => dialog.onAnswer !== handleAnswer));
        resolve(isConfirmed);
      }
      setQueue((dialogs) => [...dialogs, { ...options, onAnswer: handleAnswer }]);
    });
  });

  return (
    <ConfirmContext value={confirm}>
      {children}
      {queue[0] && <Dialog {...queue[0]} />}
    </ConfirmContext>
  );
}
