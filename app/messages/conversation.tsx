import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { View } from "react-native";

import { PermissionState } from "@/components/permission-notice";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { usePermission } from "@/hooks/use-permission";
import { useRuntime } from "@/lib/runtime/context";
import type { SmsMessage } from "@/lib/services/sms";

import { MessageBubble } from "./message-bubble";
import { MessageComposer } from "./message-composer";
import { useMessages } from "./use-messages";

const MAX_MESSAGE_COUNT = 200;

function MessageList({ messages }: { messages: SmsMessage[] }) {
  return (
    <FlashList
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="px-4 py-1">
          <MessageBubble message={item} />
        </View>
      )}
      maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

function MessageHistory({ number }: { number: string }) {
  const { data, error, refetch } = useMessages(number, MAX_MESSAGE_COUNT);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) {
    return (
      <Skeleton>
        <View className="gap-2 p-4">
          <SkeletonBlock className="h-14 w-3/5 rounded-2xl" />
          <SkeletonBlock className="h-14 w-2/5 self-end rounded-2xl" />
        </View>
      </Skeleton>
    );
  }
  if (data.length === 0)
    return <EmptyState icon="chat" title="No messages yet" message="Write the first one below." />;
  return <MessageList messages={data} />;
}

/** The SMS exchanged with `number`, above a composer. Where the app cannot send, the system composer takes over. */
export function Conversation({ number }: { number: string }) {
  const { capabilities, device } = useRuntime().services;
  const { isGranted } = usePermission("sms");
  // A build that cannot read the history shows what was sent from here.
  const [sentMessages, setSentMessages] = useState<SmsMessage[]>([]);

  function addSentMessage(text: string) {
    const message: SmsMessage = { id: device.generateUuid(), direction: "out", text, sentAt: Date.now() };
    setSentMessages((messages) => [...messages, message]);
  }

  function renderContent() {
    if (!capabilities.sendsSms) {
      return (
        <EmptyState
          icon="chat"
          title="Write a message"
          message="It opens in Messages, ready to send. Your history stays there."
        />
      );
    }
    if (!isGranted) {
      return (
        <PermissionState
          permission="sms"
          message="Allow SMS to chat here. Until then, what you write opens in your messaging app."
        />
      );
    }
    if (capabilities.readsSms) return <MessageHistory number={number} />;
    if (sentMessages.length > 0) return <MessageList messages={sentMessages} />;
    return (
      <EmptyState
        icon="chat"
        title="Write a message"
        message="Replies and earlier messages are in your messaging app."
      />
    );
  }

  return (
    <View className="flex-1">
      <View className="flex-1">{renderContent()}</View>
      <MessageComposer number={number} onSent={addSentMessage} />
    </View>
  );
}
