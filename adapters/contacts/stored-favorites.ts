import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod/v3";

import { readStoredValue } from "@/lib/storage/stored-value";

const STORAGE_KEY = "favoriteContactIds";

/** iOS does not share its favorites with apps, so the app stores its own. */
export async function readFavoriteIds(): Promise<Set<string>> {
  return new Set(await readStoredValue(AsyncStorage, STORAGE_KEY, z.array(z.string())));
}

export async function writeFavorite(contactId: string, isFavorite: boolean): Promise<void> {
  const favoriteIds = await readFavoriteIds();
  if (isFavorite) favoriteIds.add(contactId);
  else favoriteIds.delete(contactId);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...favoriteIds]));
}
