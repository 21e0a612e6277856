import { createFakeApi } from "@/dev/fakes/api/fake-api";
import { createFakes } from "@/dev/fakes/fakes";
import { createIosServices } from "@/dev/fakes/system/ios-services";
import { completeOnboarding } from "@/lib/onboarding/complete-onboarding";
import { startRuntime } from "@/lib/runtime/runtime";

import { openSqlJsConnection } from "./sql-js-connection";

const runtimes = [];

afterEach(() => {
  for (const runtime of runtimes.splice(0)) {
    runtime.stop();
    runtime.queryClient.clear();
  }
});

/**
 * Starts the runtime on fakes, a fake API and an empty database. The result has each fake by name.
 * `user` is `true` or a user's fields; `prepare` receives `{ api, connection, ...fakes }` before the runtime starts.
 */
export async function startTestPhone({
  contacts = [],
  permissions = {},
  user = null,
  platform = "android",
  skipsOnboarding = true,
  prepare = (_phone) => {},
} = {}) {
  const api = createFakeApi();
  const fakes = createFakes(api.connection);
  const connection = await openSqlJsConnection();
  const services = {
    ...fakes,
    ...(platform === "ios" && createIosServices(fakes)),
    config: { apiUrl: "http://api.test", homeRegion: "US", appVersion: "1.0.0" },
    openDatabase: async () => connection,
  };
  fakes.contacts.setContacts(contacts);
  fakes.permissions.store.setState(permissions);
  if (user)
    await fakes.secureStorage.setItem(
      "session",
      JSON.stringify(api.createCredentials(user === true ? {} : user)),
    );
  await prepare({ api, connection, ...fakes });

  async function launchRuntime() {
    const runtime = await startRuntime(services);
    runtimes.push(runtime);
    runtime.queryClient.setDefaultOptions({
      queries: { ...runtime.queryClient.getDefaultOptions().queries, retry: false, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: Infinity },
    });
    await runtime.addressBook.firstLoad;
    return runtime;
  }

  const runtime = await launchRuntime();
  if (skipsOnboarding) await completeOnboarding(runtime);

  /** Stops the runtime, and returns a new one on the same storage and database. */
  function restartRuntime() {
    runtimes.forEach((previous) => previous.stop());
    return launchRuntime();
  }

  return { ...fakes, fakes, api, connection, runtime, restartRuntime };
}
