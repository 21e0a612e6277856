import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { useToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api/error-message";
import { useRuntime } from "@/lib/runtime/context";
import { formatCount, formatDayAndTime } from "@/lib/text/format";

export function OfflineListSection() {
  const { offlineList } = useRuntime();
  const { updatedAt, reputationsByNumber } = useStore(offlineList.store);
  const showToast = useToast();
  const refresh = useMutation({
    mutationFn: offlineList.refreshList,
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });
  return (
    <CardSection
      title="Offline list"
      footer="The most reported numbers are saved every day, so warnings work without a connection."
    >
      <CardRow
        icon="cloud-done"
        title={updatedAt ? formatCount(reputationsByNumber.size, "number") : "Not downloaded yet"}
        subtitle={updatedAt ? `Last updated: ${formatDayAndTime(updatedAt)}` : undefined}
        trailing={
          <Button
            label="Update"
            variant="plain"
            isCompact
            isLoading={refresh.isPending}
            onPress={() => refresh.mutate()}
          />
        }
      />
    </CardSection>
  );
}
