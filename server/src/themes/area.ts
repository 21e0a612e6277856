import { z } from "zod";

import type { Area } from "../area";
import { defineRoute } from "../http/route";
import { createPageSchema } from "../http/schemas";
import { serializeTheme, themeInputSchema, themeSchema } from "./schemas";
import { deleteTheme, listThemes, saveTheme } from "./themes";

const themeParamsSchema = z.object({ id: z.uuid().toLowerCase() });

const listThemesRoute = defineRoute(
  {
    operationId: "listThemes",
    summary: "List the user's own call themes, newest first, in one page",
    method: "get",
    path: "/themes",
    access: "user",
    response: createPageSchema(themeSchema),
  },
  ({ database }) =>
    async ({ user }) => ({
      items: (await listThemes(database, user)).map(serializeTheme),
      nextCursor: null,
    }),
);

const saveThemeRoute = defineRoute(
  {
    operationId: "saveTheme",
    summary: "Create or replace a call theme. The client chooses id, so a retry makes no duplicate",
    method: "put",
    path: "/themes/{id}",
    access: "user",
    params: themeParamsSchema,
    body: themeInputSchema,
    response: themeSchema,
  },
  (dependencies) =>
    async ({ user, params, body }) =>
      serializeTheme(await saveTheme(dependencies, user, params.id, body)),
);

const deleteThemeRoute = defineRoute(
  {
    operationId: "deleteTheme",
    summary: "Delete a call theme and its background",
    method: "delete",
    path: "/themes/{id}",
    access: "user",
    params: themeParamsSchema,
    status: 204,
  },
  (dependencies) =>
    ({ user, params }) =>
      deleteTheme(dependencies, { id: params.id, ownerId: user.id }),
);

export const themesArea: Area = { routes: [listThemesRoute, saveThemeRoute, deleteThemeRoute] };
