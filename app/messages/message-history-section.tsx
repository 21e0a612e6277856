import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { PermissionRow } from "@/components/permission-notice";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { usePermission } from "@/hooks/use-permission";
import type { Caller } from "@/lib/callers/caller";
import { getSmsAddress } from "@/lib/messages/send-message";
import { useRuntime } from "@/lib/runtime/context";

import { MessageBubble } from "./message-bubble";
import { useMessages } from "./use-messages";

const PREVIEW_MESSAGE_COUNT = 3;
const PREVIEW_LINE_COUNT = 4;

function MessageHistory({ number }: { number: string }) {
  const navigation = useNavigation();
  const { readsSms } = useRuntime().services.capabilities;
  const { isGranted } = usePermission("sms");
  const { data: messages = [], isError, refetch } = useMessages(number, PREVIEW_MESSAGE_COUNT);
  const hasMessages = isGranted && messages.length > 0;

  return (
    <CardSection title="Messages">
      {readsSms && !isGranted && <PermissionRow permission="sms" message="Allow SMS to see messages here" />}
      {isError && (
        <CardRow
          icon="refresh"
          tone="warning"
          title="Messages didn’t load"
          subtitle="Try again"
          onPress={() => refetch()}
        />
      )}
      {hasMessages && (
        <View className="gap-2 bg-background p-3">
          {messages.map((message) => (
            <MessageBubble key={message.id} message={message} maxLineCount={PREVIEW_LINE_COUNT} />
          ))}
        </View>
      )}
      <CardRow
        icon="chat"
        title={hasMessages ? "Open conversation" : "Send a message"}
        subtitle={readsSms ? undefined : "Earlier messages are in your messaging app"}
        onPress={() => navigation.navigate("Conversation", { number })}
      />
    </CardSection>
  );
}

export function MessageHistorySection({ caller }: { caller: Caller }) {
  const number = getSmsAddress(caller);
  return number === null ? null : <MessageHistory number={number} />;
}
