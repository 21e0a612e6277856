import AsyncStorage from "@react-native-async-storage/async-storage";

import { completeOnboarding } from "@/lib/onboarding/complete-onboarding";
import { startRuntime, type Runtime } from "@/lib/runtime/runtime";

import type { Fakes } from "./fakes/fakes";
import { createUniformStatuses } from "./fakes/system/permissions";
import { devOptions } from "./options";
import { persistFake } from "./persist-fake";
import { seedCallLog } from "./sample-data/call-log";
import { seedContacts } from "./sample-data/contacts";
import { createDevServices } from "./services";

const LAUNCHED_KEY = "dev/has-launched";

/** Starts the runtime on the simulated phone, which gets its sample data on the first launch. */
export async function launchDevRuntime(fakes: Fakes): Promise<Runtime> {
  const { skipsOnboarding, permissions, hasSampleData } = devOptions;
  const isFirstLaunch = (await AsyncStorage.getItem(LAUNCHED_KEY)) === null;

  fakes.permissions.store.setState({
    ...createUniformStatuses(skipsOnboarding ? "granted" : "undetermined"),
    ...permissions,
  });
  if (isFirstLaunch && hasSampleData) await seedContacts(fakes);
  await persistFake("permissions", fakes.permissions.store);
  await persistFake("network", fakes.network.store);
  await persistFake("contacts", fakes.contacts.store);
  await persistFake("sms", fakes.sms.store);

  const runtime = await startRuntime(createDevServices(fakes));
  if (isFirstLaunch && hasSampleData) await seedCallLog(runtime);
  if (skipsOnboarding) await completeOnboarding(runtime);
  await AsyncStorage.setItem(LAUNCHED_KEY, "true");
  return runtime;
}
