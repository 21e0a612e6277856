import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { SignedOutState } from "@/components/signed-out-state";
import { Banner } from "@/components/ui/banner";
import { SectionTitle } from "@/components/ui/card";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useLiveUpdates } from "@/hooks/use-live-updates";
import { useStopPlaybackOnBlur } from "@/hooks/use-playback";
import { useUser } from "@/hooks/use-user";
import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";
import { formatCount } from "@/lib/text/format";
import { useUnheardCount } from "@/lib/voice-messages/use-unheard-count";

import { MessageCard } from "./message-card";

function Inbox() {
  const { services, recordings } = useRuntime();
  const { voiceMessages } = recordings;
  const navigation = useNavigation();
  const inbox = useInfiniteQuery({ ...voiceMessages.inboxQuery, ...useLiveUpdates({}) });
  const unheardCount = useUnheardCount();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useStopPlaybackOnBlur();
  useEffect(() => runInBackground(services.messageNotifier.clearNotifications()), [services]);

  async function refreshInbox() {
    setIsRefreshing(true);
    await voiceMessages.invalidateQueries();
    setIsRefreshing(false);
  }

  const messages = inbox.data?.pages.flatMap((page) => page.items);
  if (!messages)
    return inbox.error ? (
      <ErrorState error={inbox.error} onRetry={inbox.refetch} />
    ) : (
      <ListSkeleton rowCount={4} />
    );
  if (messages.length === 0) {
    return (
      <EmptyState
        icon="voicemail"
        title="No voice messages"
        message="Messages from other Ringwell users arrive here. To send one, open a call in Recents."
        action={{
          label: "Open Recents",
          onPress: () => navigation.navigate("Tabs", { screen: "Recents" }, { pop: true }),
        }}
      />
    );
  }
  return (
    <>
      {inbox.error && (
        <Banner
          icon="cloud-off"
          message="Can’t check for new messages."
          action={{ label: "Try again", onPress: refreshInbox }}
        />
      )}
      <FlashList
        data={messages}
        keyExtractor={({ id }) => id}
        refreshing={isRefreshing}
        onRefresh={refreshInbox}
        onEndReached={() => inbox.hasNextPage && !inbox.isFetching && inbox.fetchNextPage()}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
        ListHeaderComponent={
          <SectionTitle
            title={unheardCount > 0 ? formatCount(unheardCount, "new message") : "No new messages"}
          />
        }
        ListFooterComponent={inbox.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
        renderItem={({ item }) => (
          <MessageCard
            message={item}
            isExpanded={item.id === expandedId}
            onExpandedChange={(isExpanded) => setExpandedId(isExpanded ? item.id : null)}
          />
        )}
      />
    </>
  );
}

export function InboxScreen() {
  const user = useUser();
  return (
    <Screen title="Voice messages">
      {user ? (
        <Inbox />
      ) : (
        <SignedOutState icon="voicemail" message="Sign in to send and receive voice messages." />
      )}
    </Screen>
  );
}
