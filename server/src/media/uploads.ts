import { and, eq, sum } from "drizzle-orm";

import { lockUser } from "../auth/user-lock";
import type { QueryExecutor } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import type { Dependencies } from "../dependencies";
import { ProblemError } from "../http/problem";
import { inspectFile } from "./inspect-file";
import { USER_QUOTA_BYTES } from "./limits";
import type { ReceivedFile } from "./receive-file";
import { releaseMedia } from "./removal";
import { media, type Media } from "./tables";

export function getMediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}

export async function requireQuota(
  executor: QueryExecutor,
  userId: string,
  sizeBytes: number,
): Promise<void> {
  const { usedBytes } = getOnlyRow(
    await executor
      .select({ usedBytes: sum(media.sizeBytes) })
      .from(media)
      .where(eq(media.ownerId, userId)),
  );
  if (Number(usedBytes) + sizeBytes <= USER_QUOTA_BYTES) return;
  const detail = `A user's files must total at most ${USER_QUOTA_BYTES} bytes; ${Number(usedBytes)} are in use`;
  throw new ProblemError(413, "quota_exceeded", detail);
}

/** Checks the local file at `filePath`, and stores it as an upload of `ownerId`. */
export async function saveUpload(
  { database, mediaStore, getCurrentTime }: Dependencies,
  ownerId: string,
  filePath: string,
  file: ReceivedFile,
): Promise<Media> {
  const properties = await inspectFile(filePath, file);
  // The row comes first, so that a crash cannot leave a stored file that no row names.
  const upload = await database.transaction(async (transaction) => {
    await lockUser(transaction, ownerId);
    await requireQuota(transaction, ownerId, file.sizeBytes);
    const values = { ownerId, ...file, ...properties, createdAt: getCurrentTime() };
    return getOnlyRow(await transaction.insert(media).values(values).returning());
  });
  try {
    await mediaStore.saveFile(upload.id, filePath, file.sizeBytes);
  } catch (error) {
    await releaseMedia(database, [upload.id]);
    throw error;
  }
  return upload;
}

/** Returns an upload of `userId`, or throws a 404. In a transaction, it cannot be removed until the end. */
export async function requireOwnedMedia(
  executor: QueryExecutor,
  userId: string,
  mediaId: string,
): Promise<Media> {
  const [upload] = await executor
    .select()
    .from(media)
    .where(and(eq(media.id, mediaId), eq(media.ownerId, userId)))
    .for("update");
  if (upload) return upload;
  throw new ProblemError(
    404,
    "media_not_found",
    `mediaId must name an upload of this user, received ${mediaId}`,
  );
}

/** Throws a 415 unless the upload is audio. */
export function requireAudioDurationMs({ durationMs, contentType }: Media): number {
  if (durationMs !== null) return durationMs;
  throw new ProblemError(415, "unsupported_media_type", `mediaId must name audio, received ${contentType}`);
}
