import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/ui/empty-state";
import type { RecentsFilter } from "@/lib/call-log/queries";
import { useRuntime } from "@/lib/runtime/context";

interface RecentsEmptyStateProps {
  filter: RecentsFilter;
  searchText: string;
  onShowAll(): void;
}

export function RecentsEmptyState({ filter, searchText, onShowAll }: RecentsEmptyStateProps) {
  const navigation = useNavigation();
  const { controlsCellularCalls } = useRuntime().services.capabilities;
  const showAllAction = { label: "Show all calls", onPress: onShowAll };

  if (searchText)
    return (
      <EmptyState
        icon="search-off"
        title="No matching calls"
        message={`No name or number contains “${searchText}”.`}
        action={showAllAction}
      />
    );
  if (filter === "missed")
    return (
      <EmptyState
        icon="done-all"
        tone="success"
        title="No missed calls"
        message="You’re all caught up."
        action={showAllAction}
      />
    );
  if (filter === "recorded")
    return (
      <EmptyState
        icon="graphic-eq"
        title="No recorded calls"
        message="Tap Record during a call to keep it."
        action={showAllAction}
      />
    );
  return (
    <EmptyState
      icon="history"
      title="No calls yet"
      message={
        controlsCellularCalls
          ? "Calls appear here, with spam labeled."
          : "Calls that you start in Ringwell appear here. iOS keeps the others in its Phone app."
      }
      action={{ label: "Make a call", onPress: () => navigation.navigate("Tabs", { screen: "Keypad" }) }}
    />
  );
}
