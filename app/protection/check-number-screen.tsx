import { zodResolver } from "@hookform/resolvers/zod";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { ErrorState } from "@/components/ui/empty-state";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { useCaller } from "@/hooks/use-caller";
import { useRuntime } from "@/lib/runtime/context";
import { createNumberEntrySchema } from "@/lib/screening/block-entry";
import type { ScreeningAction } from "@/lib/screening/evaluate-call";
import { REASON_TEXTS } from "@/lib/screening/reasons";
import { formatCount, joinDetails } from "@/lib/text/format";

const RESULTS: Record<ScreeningAction, { title: string; icon: IconName; tone: Tone }> = {
  allow: { title: "It would ring", icon: "ring-volume", tone: "success" },
  warn: { title: "It would ring with a warning", icon: "gpp-maybe", tone: "warning" },
  silence: { title: "It would be silenced", icon: "notifications-off", tone: "warning" },
  block: { title: "It would be blocked", icon: "block", tone: "danger" },
};

function CheckResult({ dialString }: { dialString: string }) {
  const { screener } = useRuntime();
  const navigation = useNavigation();
  const party = { dialString, presentation: "allowed" } as const;
  const { caller, reputation, lookup } = useCaller(party);
  // The check runs again when the reputation changes, and on return from a screen that can change the rules.
  const check = useQuery({
    queryKey: ["number-check", dialString, lookup.dataUpdatedAt],
    queryFn: () => screener.checkParty(party),
    enabled: useIsFocused(),
  });

  if (check.isError) return <ErrorState error={check.error} onRetry={check.refetch} />;
  if (!check.data) return <ListSkeleton rowCount={2} />;
  const { action, reason } = check.data.decision;
  const { title, icon, tone } = RESULTS[action];
  const score =
    !caller.contactMatch &&
    reputation &&
    `Spam score ${reputation.score} · ${formatCount(reputation.reportCount, "report")}`;
  return (
    <>
      <CardSection>
        <View className="items-center gap-1 p-5" aria-live="polite">
          <Avatar icon={icon} tone={tone} size={64} />
          <Text role="heading" variant="title" className="pt-2 text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {REASON_TEXTS[reason].explanation}
          </Text>
        </View>
        <CardRow
          title={caller.title}
          subtitle={joinDetails(caller.name && caller.formattedNumber, score)}
          onPress={() => navigation.navigate("NumberDetail", { dialString })}
        />
      </CardSection>
      {lookup.isError && (
        <Banner
          icon="cloud-off"
          className="mt-3"
          message="Ringwell is out of reach, so this uses only what is on your phone."
        />
      )}
    </>
  );
}

export function CheckNumberScreen() {
  const { homeRegion } = useRuntime().services.config;
  const [checkedNumber, setCheckedNumber] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createNumberEntrySchema(homeRegion)),
    defaultValues: { entry: "" },
  });

  const checkNumber = handleSubmit(
    ({ entry }) => {
      Keyboard.dismiss();
      setCheckedNumber(entry);
    },
    () => setCheckedNumber(null),
  );

  return (
    <Screen title="Check a number" footer={<Button label="Check" onPress={checkNumber} />}>
      <ScreenScrollView>
        <View className="px-4 pt-2">
          <FormField
            control={control}
            name="entry"
            label="Phone number"
            hint="See what would happen if it called you now, and why."
            inputMode="tel"
            autoFocus
            onSubmitEditing={checkNumber}
          />
        </View>
        {checkedNumber && <CheckResult dialString={checkedNumber} />}
      </ScreenScrollView>
    </Screen>
  );
}
