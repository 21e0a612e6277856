import { makeZip } from "client-zip";
import { and, eq, gte, type Column } from "drizzle-orm";

import type { User } from "../auth/tables";
import { serializeUser } from "../auth/user";
import { selectUserNumber } from "../auth/user-number";
import type { Dependencies } from "../dependencies";
import { media, type Media, type MediaContentType } from "../media/tables";
import { directoryEdits, disputes, moderationCases, moderationDecisions } from "../moderation/tables";
import { serializeReport } from "../reputation/serialize";
import { spamReports } from "../reputation/tables";
import { listThemes } from "../themes/themes";
import { transcriptions } from "../transcripts/tables";
import { isInInboxOf } from "../voice-messages/inbox";
import { voiceMessages } from "../voice-messages/tables";

const FILE_EXTENSIONS: Record<MediaContentType, string> = {
  "image/jpeg": "jpg",
  "audio/mp4": "m4a",
  "audio/wav": "wav",
};

/** Selects the user's rows, without those that an earlier holder of a recycled number created. */
function isCreatedBy(user: User, userIdColumn: Column, timeColumn: Column) {
  return and(eq(userIdColumn, user.id), gte(timeColumn, user.numberHeldSince));
}

async function readRecords({ database, getCurrentTime }: Dependencies, user: User) {
  const selectVoiceMessages = () =>
    database
      .select({
        senderNumber: selectUserNumber(voiceMessages.senderId),
        recipientNumber: voiceMessages.recipientNumber,
        mediaId: voiceMessages.mediaId,
        durationSec: voiceMessages.durationSec,
        createdAt: voiceMessages.createdAt,
      })
      .from(voiceMessages);
  const reports = await database
    .select()
    .from(spamReports)
    .where(isCreatedBy(user, spamReports.reporterId, spamReports.receivedAt));

  return {
    exportedAt: getCurrentTime(),
    account: { ...serializeUser(user, getCurrentTime()), lastActiveAt: user.lastActiveAt },
    spamReports: reports.map(serializeReport),
    disputes: await database
      .select({
        number: moderationCases.subject,
        note: disputes.note,
        status: moderationCases.status,
        createdAt: disputes.createdAt,
      })
      .from(disputes)
      .innerJoin(moderationCases, eq(moderationCases.id, disputes.caseId))
      .where(isCreatedBy(user, disputes.authorId, disputes.createdAt)),
    directoryEdits: await database
      .select()
      .from(directoryEdits)
      .where(isCreatedBy(user, directoryEdits.authorId, directoryEdits.createdAt)),
    moderationDecisions: await database
      .select()
      .from(moderationDecisions)
      .where(isCreatedBy(user, moderationDecisions.moderatorId, moderationDecisions.createdAt)),
    themes: await listThemes(database, user),
    sentVoiceMessages: await selectVoiceMessages().where(
      isCreatedBy(user, voiceMessages.senderId, voiceMessages.createdAt),
    ),
    receivedVoiceMessages: await selectVoiceMessages().where(isInInboxOf(user)),
    transcriptions: await database
      .select()
      .from(transcriptions)
      .where(isCreatedBy(user, transcriptions.ownerId, transcriptions.expiresAt)),
  };
}

async function listFiles({ database }: Dependencies, user: User): Promise<Media[]> {
  const receivedFiles = await database
    .select({ media })
    .from(voiceMessages)
    .innerJoin(media, eq(media.id, voiceMessages.mediaId))
    .where(isInInboxOf(user));
  const ownFiles = await database
    .select()
    .from(media)
    .where(isCreatedBy(user, media.ownerId, media.createdAt));
  return [...ownFiles, ...receivedFiles.map((row) => row.media).filter((file) => file.ownerId !== user.id)];
}

/** Returns a ZIP of `account.json` and `files/<mediaId>.<extension>`. It reads one file at a time. */
export async function createExportArchive(dependencies: Dependencies, user: User) {
  const records = await readRecords(dependencies, user);
  const files = await listFiles(dependencies, user);

  async function* listEntries() {
    yield { name: "account.json", input: JSON.stringify(records, null, 2) };
    for (const { id, contentType, createdAt } of files) {
      const name = `files/${id}.${FILE_EXTENSIONS[contentType]}`;
      const content = await dependencies.mediaStore.readFile(id);
      try {
        yield { name, lastModified: createdAt, input: content };
      } finally {
        // Closes the file if the client has disconnected.
        content.destroy();
      }
    }
  }
  return makeZip(listEntries());
}
