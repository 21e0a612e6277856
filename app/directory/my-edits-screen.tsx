import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { View } from "react-native";

import { SignedOutState } from "@/components/signed-out-state";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useConfirm } from "@/components/ui/dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useLiveUpdates } from "@/hooks/use-live-updates";
import { useUser } from "@/hooks/use-user";
import { FALLBACK_CATEGORY } from "@/lib/directory/categories";
import { describeChanges } from "@/lib/directory/changes";
import { getEditsQueryOptions, withdrawEdit, type DirectoryEdit } from "@/lib/directory/edits";
import { useRuntime } from "@/lib/runtime/context";
import { formatDay, joinDetails } from "@/lib/text/format";

import { CardHeading } from "./card-heading";
import { CardListSkeleton } from "./card-list-skeleton";
import { CategoryAvatar } from "./category-avatar";
import { ChangeList } from "./change-list";
import { PagedList } from "./paged-list";

const STATUS_BADGES = {
  pending: { label: "Pending", icon: "schedule", tone: "warning" },
  approved: { label: "Approved", icon: "check", tone: "success" },
  rejected: { label: "Not accepted", icon: "close", tone: "muted" },
} as const;

function EditCard({ edit }: { edit: DirectoryEdit }) {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const runAction = useAction();
  const { name = "Removed business", category = FALLBACK_CATEGORY } = edit.business ?? edit.proposed;

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      title: "Withdraw this suggestion?",
      message: "It will no longer count toward changing the directory.",
      confirmLabel: "Withdraw",
      isDestructive: true,
    });
    if (isConfirmed) runAction(withdrawEdit(runtime, edit.id));
  }

  return (
    <Card className="mb-3">
      <CardHeading
        avatar={<CategoryAvatar category={category} />}
        title={name}
        subtitle={joinDetails(edit.previous ? "Edit" : "New listing", formatDay(new Date(edit.createdAt)))}
        businessId={edit.businessId}
      />
      <ChangeList
        changes={describeChanges(edit.previous, edit.proposed, runtime.services.config.homeRegion)}
      />
      <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 border-t border-border py-1 pl-4 pr-1">
        <Badge {...STATUS_BADGES[edit.status]} />
        {edit.status === "pending" && (
          <>
            <Text variant="detail" color="muted" className="grow">
              {`${edit.authorCount} of ${edit.requiredAuthorCount} people`}
            </Text>
            <Button label="Withdraw" variant="plain" isCompact onPress={confirmWithdrawal} />
          </>
        )}
      </View>
    </Card>
  );
}

function EditList() {
  const navigation = useNavigation();
  const { api } = useRuntime();
  const query = useInfiniteQuery({ ...getEditsQueryOptions(api), ...useLiveUpdates({}) });
  const pendingEdits =
    query.data?.pages.flatMap((page) => page.items).filter((edit) => edit.status === "pending") ?? [];
  useLiveUpdates({
    businessIds: pendingEdits.flatMap((edit) => edit.businessId ?? []),
    numbers: pendingEdits.flatMap((edit) => edit.proposed.number ?? []),
  });

  const emptyState = (
    <EmptyState
      icon="edit-location-alt"
      title="No suggestions yet"
      message="Fix a listing or add a missing business, and follow it here."
      action={{ label: "Add a business", onPress: () => navigation.navigate("BusinessEdit", {}) }}
    />
  );
  return (
    <PagedList
      query={query}
      renderItem={(edit) => <EditCard edit={edit} />}
      emptyState={emptyState}
      skeleton={<CardListSkeleton />}
    />
  );
}

export function MyEditsScreen() {
  return (
    <Screen title="My edits">
      {useUser() ? (
        <EditList />
      ) : (
        <SignedOutState
          icon="edit-location-alt"
          message="Your directory suggestions are kept with your account."
        />
      )}
    </Screen>
  );
}
