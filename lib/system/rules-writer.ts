import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { NativeScreening } from "@/lib/services/native-screening";

import { coalesceRuns } from "./coalesce-runs";
import { formatRulesFile } from "./rules-file";

/** Keeps the rules file of native screening current. Returns a function that resolves once it is. */
export function startRulesWriter(core: Core, screening: NativeScreening): () => Promise<void> {
  const { services, rules, screeningSettings, offlineList } = core;
  let isStale = true;

  const writeIfStale = coalesceRuns(async () => {
    if (!isStale) return;
    isStale = false;
    const text = formatRulesFile({
      apiUrl: services.config.apiUrl,
      homeRegion: services.config.homeRegion,
      lastEmergencyCallAt: screeningSettings.getState().lastEmergencyCallAt,
      rules: rules.getState(),
      reputations: offlineList.store.getState().reputationsByNumber.values(),
    });
    await screening.writeRules(text).catch((error: unknown) => {
      isStale = true;
      throw error;
    });
  });

  function handleChange(): void {
    isStale = true;
    runInBackground(writeIfStale());
  }

  core.addCleanup(
    rules.subscribe(handleChange),
    offlineList.store.subscribe(handleChange),
    services.device.subscribeToResume(() => runInBackground(writeIfStale())),
  );
  handleChange();
  return writeIfStale;
}
