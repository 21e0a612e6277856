import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { CallDirectoryBanner } from "@/app/system/call-directory-banner";
import { Button } from "@/components/ui/button";
import { Illustration } from "@/components/ui/illustration";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { useRuntime } from "@/lib/runtime/context";
import { createNumberEntrySchema } from "@/lib/screening/block-entry";

import { CheckResult } from "./check-result";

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
        <CallDirectoryBanner />
        <View className="px-4 pt-2">
          <FormField
            control={control}
            name="entry"
            label="Phone number"
            inputMode="tel"
            autoFocus
            onSubmitEditing={checkNumber}
          />
        </View>
        {checkedNumber ? (
          <CheckResult key={checkedNumber} dialString={checkedNumber} />
        ) : (
          <View className="items-center gap-3 px-10 pt-6">
            <Illustration icon="manage-search" tone="primary" />
            <Text color="muted" className="text-center">
              See what would happen if this number called you now, and why.
            </Text>
          </View>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
