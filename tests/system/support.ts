import { createIosServices } from "@/dev/fakes/system/ios-services";
import { startRuntime } from "@/lib/runtime/runtime";

import { startTestPhone } from "../support/test-phone";

const runtimes = [];

afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stop()));

/** A test phone with the services of iOS. `behavior` is that of its Call Directory extension. */
export async function startTestIphone({ behavior = "enabled", ...options } = {}) {
  const phone = await startTestPhone(options);
  phone.runtime.stop();
  phone.callDirectoryExtension.store.setState({ behavior });
  const runtime = await startRuntime({ ...phone.runtime.services, ...createIosServices(phone.fakes) });
  runtimes.push(runtime);
  return { ...phone, runtime, extension: phone.callDirectoryExtension };
}

export function createReputation(number, score = 90, topCategory = "scam") {
  return { number, score, reportCount: 12, topCategory };
}

/** Replaces the offline list once its first download has ended. */
export async function setOfflineList({ offlineList }, reputations) {
  await offlineList.refreshListIfStale();
  offlineList.store.setState({
    reputationsByNumber: new Map(reputations.map((item) => [item.number, item])),
  });
}
