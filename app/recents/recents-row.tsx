import { View } from "react-native";

import { CallerRow } from "@/components/caller-row";
import { SwipeableRow } from "@/components/swipe-to-delete";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { CallGroup } from "@/lib/call-log/grouping";
import { getOutcome, getStoppingRule, OUTCOME_DETAILS } from "@/lib/call-log/outcome";
import type { CallLogEntry } from "@/lib/call-log/tables";
import type { Caller } from "@/lib/callers/caller";
import { getCallerKind } from "@/lib/callers/labels";
import { TRANSPORT_LABELS } from "@/lib/calls/status";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { formatCount, formatDuration, formatTime, joinDetails } from "@/lib/text/format";

import { StoppedCallAction } from "./stopped-call-action";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

function describeEntry(entry: CallLogEntry, caller: Caller, simLabel: string | undefined): string {
  const outcome = getOutcome(entry);
  const { label } = OUTCOME_DETAILS[outcome];
  if (outcome === "in" || outcome === "out") {
    const kind = TRANSPORT_LABELS[entry.transport] ?? getCallerKind(caller) ?? label;
    return joinDetails(
      kind,
      entry.durationSec > 0 && formatDuration(entry.durationSec),
      entry.recordingId && "Recorded",
      simLabel,
    );
  }
  const reports = caller.spam?.reportCount ? formatCount(caller.spam.reportCount, "report") : null;
  return joinDetails(
    label,
    getStoppingRule(entry) ?? reports ?? TRANSPORT_LABELS[entry.transport] ?? getCallerKind(caller),
    simLabel,
  );
}

function SelectedMark() {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
      <Icon name="check" color="on-fill" />
    </View>
  );
}

export interface RecentsRowHandlers {
  onOpen(caller: Caller): void;
  onCall(group: CallGroup, caller: Caller): void;
  onSelect(group: CallGroup): void;
  onDelete(group: CallGroup): void;
}

interface RecentsRowProps extends RecentsRowHandlers {
  group: CallGroup;
  caller: Caller;
  simLabel: string | undefined;
  isSelecting: boolean;
  isSelected: boolean;
}

export function RecentsRow({
  group,
  caller,
  simLabel,
  isSelecting,
  isSelected,
  onOpen,
  onCall,
  onSelect,
  onDelete,
}: RecentsRowProps) {
  const { entry, entryIds } = group;
  const outcome = OUTCOME_DETAILS[getOutcome(entry)];
  const description = describeEntry(entry, caller, simLabel);
  const time = formatTime(entry.startedAt);
  const warning = caller.spam && SPAM_CATEGORY_DETAILS[caller.spam.category].warning;
  const spokenParts = [
    isSelected && "Selected",
    caller.title,
    warning,
    entryIds.length > 1 && `${entryIds.length} calls`,
    !description.startsWith(outcome.label) && outcome.label,
    description,
    time,
  ];

  function renderAction() {
    if (caller.isHidden || isSelecting) return <View className="w-12" />;
    const callButton = (
      <IconButton
        icon="call"
        label={`Call ${caller.title}`}
        color="primary"
        onPress={() => onCall(group, caller)}
      />
    );
    return getStoppingRule(entry) ? (
      <StoppedCallAction caller={caller} callButton={callButton} />
    ) : (
      callButton
    );
  }

  return (
    <SwipeableRow itemKey={group.key} onDelete={() => onDelete(group)}>
      <CallerRow
        caller={caller}
        {...(isSelected && { leading: <SelectedMark /> })}
        action={renderAction()}
        titleSuffix={entryIds.length > 1 && <Text color="muted">({entryIds.length})</Text>}
        subtitlePrefix={
          <Icon
            name={entry.transport === "video" ? "videocam" : outcome.icon}
            size={15}
            color={outcome.tone}
          />
        }
        subtitle={description}
        meta={time}
        className={isSelected ? "bg-primary-tint" : undefined}
        accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(group)}
        onPress={() => (isSelecting ? onSelect(group) : onOpen(caller))}
        onLongPress={() => onSelect(group)}
      />
    </SwipeableRow>
  );
}
