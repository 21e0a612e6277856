import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";

import { CardListSkeleton } from "@/app/directory/card-list-skeleton";
import { PagedList } from "@/app/directory/paged-list";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { getDecisionTexts } from "@/lib/moderation/decision-texts";
import { getItemTitle, getQueueQueryOptions, type Decision, type QueueItem } from "@/lib/moderation/queue";
import { useRuntime } from "@/lib/runtime/context";

import { DecisionSheet } from "./decision-sheet";
import { DisputeEvidence } from "./dispute-evidence";
import { ListingEvidence } from "./listing-evidence";
import { RestrictedScreen } from "./restricted-screen";

function QueueCard({ item, onDecide }: { item: QueueItem; onDecide(decision: Decision): void }) {
  const title = getItemTitle(item, useRuntime().services.config.homeRegion);
  const { approve, reject } = getDecisionTexts(item);
  return (
    <View role="group" aria-label={title}>
      <Card className="mb-3">
        {item.kind === "dispute" ? (
          <DisputeEvidence item={item} title={title} />
        ) : (
          <ListingEvidence item={item} title={title} />
        )}
        <View className="flex-row gap-2 px-4 pb-4">
          <Button
            label={reject.label}
            variant="tinted"
            className="flex-1 px-2"
            onPress={() => onDecide("reject")}
          />
          <Button label={approve.label} className="flex-1 px-2" onPress={() => onDecide("approve")} />
        </View>
      </Card>
    </View>
  );
}

function Queue() {
  const { api } = useRuntime();
  const query = useInfiniteQuery(getQueueQueryOptions(api));
  const [choice, setChoice] = useState<{ item: QueueItem; decision: Decision }>();
  const emptyState = (
    <EmptyState
      icon="task-alt"
      tone="success"
      title="All caught up"
      message="No disputes or edits are waiting."
      action={{ label: "Check again", onPress: () => void query.refetch() }}
    />
  );
  return (
    <>
      <PagedList
        query={query}
        renderItem={(item) => (
          <QueueCard item={item} onDecide={(decision) => setChoice({ item, decision })} />
        )}
        emptyState={emptyState}
        skeleton={<CardListSkeleton />}
      />
      {choice && <DecisionSheet {...choice} onClose={() => setChoice(undefined)} />}
    </>
  );
}

export function ModerationScreen() {
  const navigation = useNavigation();
  return (
    <RestrictedScreen
      title="Moderation"
      actions={
        <IconButton icon="history" label="Past decisions" onPress={() => navigation.navigate("AuditLog")} />
      }
    >
      <Queue />
    </RestrictedScreen>
  );
}
