import type { Dependencies } from "../src/dependencies";
import { seedAuth } from "./auth/seed";
import { seedReputation } from "./reputation/seed";
import { seedDirectory } from "./directory/seed";
import { seedVoiceMessages } from "./voice-messages/seed";
import { seedToday } from "./today/seed";

/** Adds the sample data. Running it again changes nothing. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  await seedAuth(dependencies);
  await seedReputation(dependencies);
  await seedDirectory(dependencies);
  await seedVoiceMessages(dependencies);
  await seedToday(dependencies);
}
