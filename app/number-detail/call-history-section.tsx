import { useState } from "react";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { getSimLabel, useSims } from "@/hooks/use-sims";
import { getOutcome, getStoppingRule, OUTCOME_DETAILS } from "@/lib/call-log/outcome";
import type { CallLogEntry } from "@/lib/call-log/tables";
import { TRANSPORT_LABELS } from "@/lib/calls/status";
import { formatDayAndTime, formatDuration, joinDetails } from "@/lib/text/format";

const COLLAPSED_ROW_COUNT = 4;

export function CallHistorySection({ entries }: { entries: CallLogEntry[] }) {
  const sims = useSims();
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;

  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <CardSection title="Calls">
      {shownEntries.map((entry) => {
        const { label, icon, tone } = OUTCOME_DETAILS[getOutcome(entry)];
        return (
          <CardRow
            key={entry.id}
            icon={icon}
            tone={tone}
            title={joinDetails(label, getStoppingRule(entry) ?? TRANSPORT_LABELS[entry.transport])}
            subtitle={joinDetails(formatDayAndTime(entry.startedAt), getSimLabel(sims, entry.simId))}
            value={entry.durationSec > 0 ? formatDuration(entry.durationSec) : undefined}
          />
        );
      })}
      {shownEntries.length < entries.length && (
        <Button
          label={`Show ${entries.length - shownEntries.length} more`}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </CardSection>
  );
}
