import { z } from "zod/v3";

import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

const settingsSchema = z.object({ isEnabled: z.boolean().catch(false) });

/** Runs the background connection while the user has chosen it and is signed in, since only then can invites come. */
export async function startBackgroundCalls({ services, session, events, addCleanup }: Core) {
  const settings = await loadPersistedStore(services.storage, "background-calls", settingsSchema);
  const service = services.backgroundConnection;
  if (!service) return settings;

  const applySettings = () =>
    runInBackground(
      service.setEnabled(settings.getState().isEnabled && session.store.getState().user !== null),
    );

  addCleanup(
    settings.subscribe(applySettings),
    session.store.subscribe(({ user }, previous) => user?.id !== previous.user?.id && applySettings()),
    service.subscribeToHeartbeat(() => !events.store.getState().isConnected && events.connect()),
  );
  applySettings();
  return settings;
}
