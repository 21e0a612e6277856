import { startTestPhone } from "../support/test-phone";

/** A test phone with the services of iOS. `behavior` is that of its Call Directory extension. */
export async function startTestIphone({ behavior = "enabled", ...options } = {}) {
  const phone = await startTestPhone({
    ...options,
    platform: "ios",
    prepare: ({ callDirectoryExtension }) => callDirectoryExtension.store.setState({ behavior }),
  });
  return { ...phone, extension: phone.callDirectoryExtension };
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
