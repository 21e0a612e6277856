import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { View } from "react-native";

import { CardHeading } from "@/app/directory/card-heading";
import { CardListSkeleton } from "@/app/directory/card-list-skeleton";
import { CategoryAvatar } from "@/app/directory/category-avatar";
import { ChangeList } from "@/app/directory/change-list";
import { PagedList } from "@/app/directory/paged-list";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-user";
import {
  describeAuditRecord,
  describeModerator,
  getAuditLogQueryOptions,
  type AuditRecord,
} from "@/lib/moderation/audit-log";
import { useRuntime } from "@/lib/runtime/context";
import { formatDayAndTime, joinDetails } from "@/lib/text/format";

import { RestrictedScreen } from "./restricted-screen";

const KIND_LABELS = {
  dispute: "Disputed label",
  edit: "Suggestion",
  review: "Change by three people",
  verification: "Verification",
} satisfies Record<AuditRecord["kind"], string>;

const DECISION_BADGES = {
  approve: { icon: "check", tone: "success" },
  reject: { icon: "close", tone: "muted" },
} as const;

function AuditCard({ record }: { record: AuditRecord }) {
  const { homeRegion } = useRuntime().services.config;
  const user = useUser();
  const { title, outcome, businessId, category, changes, scoreChange } = describeAuditRecord(
    record,
    homeRegion,
  );
  return (
    <Card className="mb-3">
      <CardHeading
        avatar={category ? <CategoryAvatar category={category} /> : <Avatar icon="gavel" tone="warning" />}
        title={title}
        subtitle={joinDetails(KIND_LABELS[record.kind], formatDayAndTime(new Date(record.createdAt)))}
        businessId={businessId}
      />
      <ChangeList changes={changes} />
      {scoreChange && <Text className="px-4 pb-3">{scoreChange}</Text>}
      {record.note ? (
        <Text className="mx-4 mb-4 rounded-xl bg-background px-3 py-2">{`“${record.note}”`}</Text>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 border-t border-border px-4 py-3.5">
        <Badge label={outcome} {...DECISION_BADGES[record.decision]} />
        <Text variant="detail" color="muted">
          {describeModerator(record, user?.id)}
        </Text>
      </View>
    </Card>
  );
}

function AuditList() {
  const navigation = useNavigation();
  const { api } = useRuntime();
  const query = useInfiniteQuery(getAuditLogQueryOptions(api));
  const emptyState = (
    <EmptyState
      icon="history"
      title="No decisions yet"
      message="Every moderator’s decisions are listed here."
      action={{ label: "Go to the queue", onPress: () => navigation.goBack() }}
    />
  );
  return (
    <PagedList
      query={query}
      renderItem={(record) => <AuditCard record={record} />}
      emptyState={emptyState}
      skeleton={<CardListSkeleton />}
    />
  );
}

export function AuditLogScreen() {
  return (
    <RestrictedScreen title="Past decisions">
      <AuditList />
    </RestrictedScreen>
  );
}
