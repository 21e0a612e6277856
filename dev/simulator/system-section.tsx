import { useStore } from "zustand";

import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import type { Fakes } from "@/dev/fakes/fakes";
import { EXTENSION_BEHAVIORS } from "@/dev/fakes/system/call-directory";
import { getPlatform, switchPlatform } from "@/dev/stand-ins/system/platform";
import { runInBackground } from "@/lib/runtime/background";
import { formatCount } from "@/lib/text/format";

import { ChoiceRow } from "./choice-row";

const MISSED_NUMBER = "+16465550187";

function ExtensionRow({ fakes: { callDirectoryExtension, device } }: { fakes: Fakes }) {
  const { behavior } = useStore(callDirectoryExtension.store);
  return (
    <ChoiceRow
      title="Call Directory extension"
      values={EXTENSION_BEHAVIORS}
      selectedValue={behavior}
      onSelect={(newBehavior) => {
        callDirectoryExtension.store.setState({ behavior: newBehavior });
        device.simulateResume();
      }}
    />
  );
}

function SystemLogRows({ fakes: { systemCallLog } }: { fakes: Fakes }) {
  const { rows } = useStore(systemCallLog.store);
  return (
    <>
      <CardRow
        title="Log a missed call while the app was closed"
        onPress={() => systemCallLog.addRows([{ dialString: MISSED_NUMBER, startedAt: Date.now() }])}
      />
      <CardRow
        title="Clear the system’s log in another app"
        subtitle={formatCount(rows.length, "call")}
        onPress={() => runInBackground(systemCallLog.deleteRows(rows.map((row) => row.id)))}
      />
    </>
  );
}

export function SystemSection({ fakes }: { fakes: Fakes }) {
  const platform = getPlatform();
  return (
    <CardSection title="Platform" footer="Switching the platform reloads the page.">
      <ChoiceRow values={["android", "ios"]} selectedValue={platform} onSelect={switchPlatform} />
      {platform === "ios" ? <ExtensionRow fakes={fakes} /> : <SystemLogRows fakes={fakes} />}
      <CardRow
        title="Run the background refresh"
        onPress={() => runInBackground(fakes.backgroundRefresh.simulateRun())}
      />
    </CardSection>
  );
}
