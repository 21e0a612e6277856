import { doublePrecision, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { defineTimestamp } from "../database/columns";
import { media } from "../media/tables";

export const buttonStyle = pgEnum("button_style", ["round", "square"]);

/** The themes that users made. The built-in ones are part of the app. */
export const themes = pgTable(
  "themes",
  {
    id: uuid("id").primaryKey(),
    ownerId: uuid("owner_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    name: text("name").notNull(),
    mediaId: uuid("media_id")
      .notNull()
      .references(() => media.id),
    textColor: text("text_color").notNull(),
    buttonStyle: buttonStyle("button_style").notNull(),
    scrimOpacity: doublePrecision("scrim_opacity").notNull(),
    ringingScrimOpacity: doublePrecision("ringing_scrim_opacity").notNull(),
    createdAt: defineTimestamp("created_at").notNull(),
  },
  (table) => [
    index("themes_owner_id_index").on(table.ownerId),
    index("themes_media_id_index").on(table.mediaId),
  ],
);

export type Theme = typeof themes.$inferSelect;
