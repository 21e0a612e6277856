import { startCallLogger } from "@/lib/call-log/call-logger";
import { purgeEntries } from "@/lib/call-log/deletion";
import { startContacts } from "@/lib/contacts/start";
import { startDirectory } from "@/lib/directory/start";
import { startOperator } from "@/lib/operator/start";
import { startRecordings } from "@/lib/recordings/start";
import type { Services } from "@/lib/services/services";
import { startSystem } from "@/lib/system/start";
import { startToday } from "@/lib/today/start";
import { startVideo } from "@/lib/video/start";

import { runInBackground } from "./background";
import { loadCore } from "./core";
import { startDeviceSync } from "./device-sync";
import { startServerSync } from "./server-sync";

/** Starts everything that runs outside React, once. The main root and the call root share the result. */
export async function startRuntime(services: Services) {
  const core = await loadCore(services);
  core.addCleanup(startCallLogger(core));

  const [system, contacts, directory, recordings, video, today] = await Promise.all([
    startSystem(core),
    startContacts(core),
    startDirectory(core),
    startRecordings(core),
    startVideo(core),
    startToday(core),
  ]);
  const areas = { system, contacts, directory, recordings, video, today };
  const operator = await startOperator({ ...core, ...areas });

  core.addCleanup(await core.calls.registerTransport("cellular", services.telephony));
  startDeviceSync(core);
  startServerSync(core);
  runInBackground(purgeEntries(core));
  return { ...core, ...areas, operator };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
