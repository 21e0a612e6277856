import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { useAction } from "@/hooks/use-action";
import { getReminder } from "@/lib/operator/subscriber-status";
import { useRuntime } from "@/lib/runtime/context";

import { useSubscriberStatus } from "./use-subscriber-status";

/** Shown before and after a subscriber's verification expires, until each is dismissed. */
export function VerificationReminder() {
  const { settings } = useRuntime().operator;
  const dismissedReminderId = useStore(settings, (state) => state.dismissedReminderId);
  const reminder = getReminder(useSubscriberStatus());
  const navigation = useNavigation();
  const runAction = useAction();
  if (!reminder || reminder.id === dismissedReminderId) return null;

  return (
    <View className="mx-4 my-2 flex-row items-center rounded-xl bg-warning-tint">
      <Banner
        icon="schedule"
        message={reminder.message}
        action={{ label: "Verify", onPress: () => navigation.navigate("OperatorServices") }}
        className="mx-0 flex-1 pr-0"
      />
      <IconButton
        icon="close"
        label="Dismiss reminder"
        color="warning"
        size={18}
        onPress={() => runAction(settings.save({ dismissedReminderId: reminder.id }))}
      />
    </View>
  );
}
