import { loadMapInfo } from "@/lib/maps/map-info";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";

import { getBusinessQueryOptions, invalidateBusiness, type Business } from "./businesses";
import { EDITS_QUERY_KEY } from "./edits";
import { loadRecentBusinesses } from "./recent-businesses";

export async function startDirectory(core: Core) {
  const { api, events, queryClient, services } = core;
  const [recentBusinesses, mapInfo] = await Promise.all([
    loadRecentBusinesses(services.storage),
    loadMapInfo(core),
  ]);

  function applyUpdate(business: Business): void {
    queryClient.setQueryData(getBusinessQueryOptions(api, business.id).queryKey, business);
    invalidateBusiness(core, business);
    void queryClient.invalidateQueries({ queryKey: EDITS_QUERY_KEY });
  }

  core.addCleanup(
    events.onEvent("business.updated", applyUpdate),
    events.onEvent("business.removed", (business) => {
      invalidateBusiness(core, business);
      runInBackground(recentBusinesses.removeBusiness(business.id));
    }),
  );
  return { recentBusinesses, mapInfo, applyUpdate };
}
