import type { Dependencies } from "../../src/dependencies";
import { seedModerationQueue } from "../moderation/seed";
import { importListings } from "./import-listings";
import { listTownBusinesses } from "./town-businesses";

export async function seedDirectory(dependencies: Dependencies): Promise<void> {
  const { addedCount, unchangedCount } = await importListings(dependencies, listTownBusinesses());
  const isFirstImport = addedCount > 0 && unchangedCount === 0;
  if (isFirstImport) await seedModerationQueue(dependencies);
}
