import { useStore } from "zustand";

import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import type { Fakes } from "@/dev/fakes/fakes";
import { HANDSET_TYPES } from "@/dev/fakes/recordings/cellular-capture";

import { ChoiceRow } from "./choice-row";

export function RecordingsSection({ fakes: { cellularCapture } }: { fakes: Fakes }) {
  const { handsetType } = useStore(cellularCapture.store);
  return (
    <CardSection title="Recording" footer="The moderator’s inbox has sample voice messages.">
      <ChoiceRow
        title="Call audio on this handset"
        values={HANDSET_TYPES}
        selectedValue={handsetType}
        onSelect={(type) => cellularCapture.store.setState({ handsetType: type })}
      />
      <CardRow
        title="Fill the storage during a recording"
        onPress={() => cellularCapture.simulateInterruption("storageFull")}
      />
    </CardSection>
  );
}
