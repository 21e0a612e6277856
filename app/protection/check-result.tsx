import { useIsFocused, useNavigation } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { ErrorState } from "@/components/ui/empty-state";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useCaller } from "@/hooks/use-caller";
import { useRuntime } from "@/lib/runtime/context";
import { REASON_TEXTS } from "@/lib/screening/reasons";
import { formatCount, joinDetails } from "@/lib/text/format";

import { ACTION_DETAILS } from "./action-details";

const CALL_DIRECTORY_NOTE =
  "iPhone checks only full numbers on the offline list, in your reports and on your block list.";

function ResultSkeleton() {
  return (
    <CardSection>
      <Skeleton>
        <View className="items-center gap-3 p-5">
          <SkeletonBlock className="h-16 w-16" />
          <SkeletonBlock className="mt-1 h-5 w-3/5" />
          <SkeletonBlock className="h-3.5 w-4/5" />
        </View>
      </Skeleton>
    </CardSection>
  );
}

/** What a call from `dialString` would get now, and why. */
export function CheckResult({ dialString }: { dialString: string }) {
  const { screener, system } = useRuntime();
  const { callDirectory } = system;
  const navigation = useNavigation();
  const party = { dialString, presentation: "allowed" } as const;
  const { caller, reputation, lookup } = useCaller(party);
  // The check runs again when the reputation changes, and on return from a screen that can change the rules.
  const check = useQuery({
    queryKey: ["number-check", dialString, lookup.dataUpdatedAt],
    queryFn: async () =>
      callDirectory ? callDirectory.checkNumber(dialString) : (await screener.checkParty(party)).decision,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  if (check.isError) return <ErrorState error={check.error} onRetry={check.refetch} />;
  if (!check.data) return <ResultSkeleton />;
  const { outcome, icon, tone } = ACTION_DETAILS[check.data.action];
  const scoreText =
    !caller.contactMatch &&
    reputation &&
    (reputation.reportCount === 0
      ? "No spam reports"
      : `Spam score ${reputation.score} · ${formatCount(reputation.reportCount, "report")}`);
  return (
    <>
      <CardSection footer={callDirectory ? CALL_DIRECTORY_NOTE : undefined}>
        <View className="items-center gap-1 p-5" aria-live="polite">
          <Avatar icon={icon} tone={tone} size={64} />
          <Text role="heading" variant="title" className="pt-2 text-center">
            {outcome}
          </Text>
          <Text color="muted" className="text-center">
            {REASON_TEXTS[check.data.reason].explanation}
          </Text>
        </View>
        <CardRow
          title={caller.title}
          subtitle={joinDetails(caller.name && caller.formattedNumber, scoreText)}
          onPress={() => navigation.navigate("NumberDetail", { dialString })}
        />
      </CardSection>
      {lookup.isError && !callDirectory && (
        <Banner
          icon="cloud-off"
          className="mt-3"
          message="Can’t reach Ringwell, so this uses only what is on your phone."
        />
      )}
    </>
  );
}
