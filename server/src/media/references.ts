import { and, eq, notExists, type SQL } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/pg-core";

import { themes } from "../themes/tables";
import { transcriptions } from "../transcripts/tables";
import { voiceMessages } from "../voice-messages/tables";
import { media } from "./tables";

/** Every foreign key to `media.id`. A file that one of them names is kept. */
export const MEDIA_REFERENCES = [voiceMessages.mediaId, transcriptions.mediaId, themes.mediaId];

export const isUnreferenced: SQL | undefined = and(
  ...MEDIA_REFERENCES.map((column) =>
    notExists(new QueryBuilder().select({ column }).from(column.table).where(eq(column, media.id))),
  ),
);
