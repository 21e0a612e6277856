import { and, desc, eq, gte } from "drizzle-orm";

import type { User } from "../auth/tables";
import { lockUser } from "../auth/user-lock";
import type { QueryExecutor } from "../database/connection";
import type { Dependencies } from "../dependencies";
import { ProblemError } from "../http/problem";
import { releaseMedia } from "../media/removal";
import { requireOwnedMedia } from "../media/uploads";
import { assertThemeImage } from "./image";
import type { ThemeInput } from "./schemas";
import { themes, type Theme } from "./tables";

const MAX_THEME_COUNT = 30;

/** A later holder of a recycled number must not see the photos of an earlier one. */
export function listThemes(executor: QueryExecutor, owner: User): Promise<Theme[]> {
  return executor
    .select()
    .from(themes)
    .where(and(eq(themes.ownerId, owner.id), gte(themes.createdAt, owner.numberHeldSince)))
    .orderBy(desc(themes.createdAt), themes.id);
}

/** Creates the theme `id`, or replaces it. A background that it no longer uses is deleted. */
export async function saveTheme(
  { database, mediaStore, getCurrentTime }: Dependencies,
  owner: User,
  id: string,
  input: ThemeInput,
): Promise<Theme> {
  const ownerId = owner.id;
  // The file is read before the transaction, so that a hung media store holds no database connection.
  await assertThemeImage(mediaStore, await requireOwnedMedia(database, ownerId, input.mediaId));
  return database.transaction(async (transaction) => {
    await lockUser(transaction, ownerId);
    const ownThemes = await listThemes(transaction, owner);
    const previous = ownThemes.find((theme) => theme.id === id);
    if (!previous && ownThemes.length >= MAX_THEME_COUNT) {
      throw new ProblemError(409, "too_many_themes", `A user can have at most ${MAX_THEME_COUNT} themes`);
    }
    await requireOwnedMedia(transaction, ownerId, input.mediaId);

    const [theme] = await transaction
      .insert(themes)
      .values({ ...input, id, ownerId, createdAt: getCurrentTime() })
      .onConflictDoUpdate({ target: themes.id, set: input, setWhere: eq(themes.ownerId, ownerId) })
      .returning();
    if (!theme) throw new ProblemError(404, "theme_not_found", `This user has no theme with id ${id}`);
    if (previous && previous.mediaId !== theme.mediaId) await releaseMedia(transaction, [previous.mediaId]);
    return theme;
  });
}

/** Does nothing when the user has no such theme, so a retry is safe. */
export function deleteTheme({ database }: Dependencies, { id, ownerId }: Pick<Theme, "id" | "ownerId">) {
  return database.transaction(async (transaction) => {
    const [theme] = await transaction
      .delete(themes)
      .where(and(eq(themes.id, id), eq(themes.ownerId, ownerId)))
      .returning();
    if (theme) await releaseMedia(transaction, [theme.mediaId]);
  });
}
