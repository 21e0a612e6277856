import { useState } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import type { QuickReply } from "@/lib/messages/quick-replies";
import { useRuntime } from "@/lib/runtime/context";

import { QuickReplyEditor } from "./quick-reply-editor";

export function QuickRepliesScreen() {
  const { quickReplies } = useRuntime().contacts;
  const replies = useStore(quickReplies.store, (state) => state.replies);
  const runAction = useAction();
  const [editor, setEditor] = useState<{ reply: QuickReply | null } | null>(null);
  const moveReply = (reply: QuickReply, index: number) => runAction(quickReplies.insertReply(reply, index));

  function saveReply(reply: QuickReply | null, text: string) {
    setEditor(null);
    runAction(reply ? quickReplies.updateReply(reply.id, text) : quickReplies.addReply(text));
  }

  function deleteReply(reply: QuickReply) {
    const index = replies.indexOf(reply);
    setEditor(null);
    runAction(quickReplies.deleteReply(reply.id), {
      message: "Reply deleted",
      action: { label: "Undo", onPress: () => moveReply(reply, index) },
    });
  }

  return (
    <Screen
      title="Quick replies"
      footer={<Button icon="add" label="Add a reply" onPress={() => setEditor({ reply: null })} />}
    >
      {replies.length === 0 ? (
        <EmptyState
          icon="quickreply"
          title="No quick replies"
          message="Add one to decline a call with a message."
        />
      ) : (
        <ScreenScrollView>
          <CardSection
            footer={`Tap a reply to edit it. To send one, tap Message on a ringing call or say “decline with ${replies[0]?.text}”.`}
          >
            {replies.map((reply, index) => (
              <View key={reply.id} className="flex-row items-center pr-1">
                <Pressable
                  role="button"
                  aria-label={`Edit ${reply.text}`}
                  onPress={() => setEditor({ reply })}
                  className="min-h-[60px] flex-1 justify-center py-2.5 pl-4 active:opacity-60"
                >
                  <Text className="font-medium">{reply.text}</Text>
                </Pressable>
                <IconButton
                  icon="arrow-upward"
                  size={20}
                  color="muted"
                  label={`Move up ${reply.text}`}
                  isDisabled={index === 0}
                  onPress={() => moveReply(reply, index - 1)}
                />
                <IconButton
                  icon="arrow-downward"
                  size={20}
                  color="muted"
                  label={`Move down ${reply.text}`}
                  isDisabled={index === replies.length - 1}
                  onPress={() => moveReply(reply, index + 1)}
                />
              </View>
            ))}
          </CardSection>
        </ScreenScrollView>
      )}
      {editor && (
        <QuickReplyEditor
          reply={editor.reply}
          onSave={(text) => saveReply(editor.reply, text)}
          onDelete={deleteReply}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}
