import { z } from "zod/v3";

import type { KeyValueStorage } from "@/lib/services/storage";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

import type { Business } from "./businesses";

const MAX_RECENT_COUNT = 30;

const storedSchema = z.object({ businesses: z.array(z.custom<Business>()).catch([]) });

/** The businesses whose pages the user opened last. Offline, they can still be called and shown on the map. */
export async function loadRecentBusinesses(storage: KeyValueStorage) {
  const store = await loadPersistedStore(storage, "recent-businesses", storedSchema);
  const listOthers = (id: string) => store.getState().businesses.filter((business) => business.id !== id);

  return {
    store,
    findBusiness: (id: string) => store.getState().businesses.find((business) => business.id === id),
    /** The distance is left out, because it holds only where the search was made. */
    addBusiness: ({ distanceM, ...business }: Business) =>
      store.save({ businesses: [business, ...listOthers(business.id)].slice(0, MAX_RECENT_COUNT) }),
    removeBusiness: (id: string) => store.save({ businesses: listOthers(id) }),
    clearBusinesses: () => store.save({ businesses: [] }),
  };
}
