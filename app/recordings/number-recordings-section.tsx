import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import type { Caller } from "@/lib/callers/caller";
import { useRecordingsOfParty } from "@/lib/recordings/queries";
import { formatDayAndTime, formatDuration, joinDetails } from "@/lib/text/format";

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 20;

export function NumberRecordingsSection({ caller }: { caller: Caller }) {
  const navigation = useNavigation();
  const { data: recordings = [] } = useRecordingsOfParty(caller.number, caller.dialString);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (recordings.length === 0) return null;

  return (
    <CardSection title="Recordings">
      {recordings.slice(0, rowCount).map(({ id, createdAt, durationSec, transcriptStatus }) => (
        <CardRow
          key={id}
          icon="graphic-eq"
          title={formatDayAndTime(createdAt)}
          subtitle={joinDetails(formatDuration(durationSec), transcriptStatus === "done" && "Transcript")}
          onPress={() => navigation.navigate("Recording", { recordingId: id })}
        />
      ))}
      {recordings.length > rowCount && (
        <Button
          variant="plain"
          label="Show more recordings"
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </CardSection>
  );
}
