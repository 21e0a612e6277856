import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { users } from "../../src/auth/tables";
import type { Dependencies } from "../../src/dependencies";
import { runInTemporaryDirectory } from "../../src/media/temporary-directory";
import { saveUpload } from "../../src/media/uploads";
import { deliverVoiceMessage } from "../../src/voice-messages/delivery";
import { DEV_MODERATOR_NUMBER } from "../logins";
import { createSampleWav } from "../media/sample-audio";

const SAMPLE_MESSAGES = [
  { senderNumber: "+14155550171", durationSec: 21 },
  { senderNumber: "+14155550172", durationSec: 8 },
];

/** Each sample sender leaves the dev moderator one message, when the sender's account is created. */
export async function seedVoiceMessages(dependencies: Dependencies): Promise<void> {
  const now = dependencies.getCurrentTime();
  for (const { senderNumber, durationSec } of SAMPLE_MESSAGES) {
    const [sender] = await dependencies.database
      .insert(users)
      .values({ authSubject: senderNumber, numberHeldSince: now, lastActiveAt: now, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!sender) continue;

    const clip = createSampleWav({ durationSec });
    const upload = await runInTemporaryDirectory(async (directory) => {
      const filePath = join(directory, "clip");
      await writeFile(filePath, clip);
      return saveUpload(dependencies, sender.id, filePath, {
        contentType: "audio/wav",
        sizeBytes: clip.length,
      });
    });
    await deliverVoiceMessage(dependencies, sender, DEV_MODERATOR_NUMBER, upload.id);
  }
}
