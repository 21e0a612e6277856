import { useMutation } from "@tanstack/react-query";
import { TextInput, View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { usePalette } from "@/hooks/use-palette";
import { sendOrComposeMessage } from "@/lib/messages/send-message";
import { useRuntime } from "@/lib/runtime/context";

interface MessageComposerProps {
  number: string;
  onSent(text: string): void;
}

/** The draft is kept for each number until it is sent, so closing the conversation loses nothing. */
export function MessageComposer({ number, onSent }: MessageComposerProps) {
  const runtime = useRuntime();
  const palette = usePalette();
  const { messageDrafts } = runtime.contacts;
  const draft = useStore(messageDrafts, (drafts) => drafts[number] ?? "");
  const setDraft = (text: string) => messageDrafts.setState({ [number]: text });

  const send = useMutation({
    mutationFn: (text: string) => sendOrComposeMessage(runtime, number, text),
    onSuccess(result, text) {
      // The user can have typed on while the message was being sent.
      const currentDraft = messageDrafts.getState()[number] ?? "";
      if (result !== "cancelled") setDraft(currentDraft.replace(text, "").trimStart());
      if (result === "sent") onSent(text);
    },
  });

  return (
    <View className="gap-2 py-2">
      {send.isError && (
        <Banner icon="error-outline" tone="danger" message="Not sent. Check your signal and try again." />
      )}
      <View className="flex-row items-end gap-2 px-4">
        <TextInput
          aria-label="Text message"
          placeholder="Text message"
          placeholderTextColor={palette.muted}
          value={draft}
          onChangeText={setDraft}
          multiline
          numberOfLines={draft === "" ? 1 : undefined}
          className="max-h-40 min-h-12 min-w-0 flex-1 rounded-3xl border border-border bg-surface px-4 py-3.5 text-[15px] text-foreground placeholder:text-muted"
        />
        <IconButton
          icon="send"
          size={20}
          color="on-fill"
          label="Send"
          isDisabled={draft.trim() === "" || send.isPending}
          onPress={() => send.mutate(draft.trim())}
          className="bg-primary"
        />
      </View>
    </View>
  );
}
