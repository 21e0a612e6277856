import { useStore } from "zustand";

import { MenuSheet } from "@/components/ui/menu-sheet";
import { useAction } from "@/hooks/use-action";
import type { Call } from "@/lib/calls/call";
import { declineAndCompose, declineWithReply } from "@/lib/messages/send-message";
import { useRuntime } from "@/lib/runtime/context";

export function QuickReplySheet({ call, onClose }: { call: Call; onClose(): void }) {
  const runtime = useRuntime();
  const replies = useStore(runtime.contacts.quickReplies.store, (state) => state.replies);
  const runAction = useAction();

  return (
    <MenuSheet
      title="Decline with a message"
      onClose={onClose}
      items={[
        ...replies.map(({ text }) => ({
          icon: "chat" as const,
          title: text,
          onPress: () => runAction(declineWithReply(runtime, call, text)),
        })),
        {
          icon: "edit",
          tone: "muted",
          title: "Write your own",
          onPress: () => runAction(declineAndCompose(runtime, call)),
        },
      ]}
    />
  );
}
