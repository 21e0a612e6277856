import type { Dependencies } from "../src/dependencies";
import { refreshFeeds } from "../src/today/refresh-feeds";
import { seedAuth } from "./auth/seed";
import { seedDirectory } from "./directory/seed";
import { seedReputation } from "./reputation/seed";
import { seedVoiceMessages } from "./voice-messages/seed";

/** Adds the sample data. Running it again changes nothing. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  await seedAuth(dependencies);
  await seedReputation(dependencies);
  await seedDirectory(dependencies);
  await seedVoiceMessages(dependencies);
  await refreshFeeds(dependencies);
}
