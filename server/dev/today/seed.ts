import type { Dependencies } from "../../src/dependencies";
import { refreshFeeds } from "../../src/today/refresh-feeds";

export async function seedToday(dependencies: Dependencies): Promise<void> {
  await refreshFeeds(dependencies);
}
