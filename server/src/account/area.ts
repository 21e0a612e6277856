import { secondsInHour } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Area } from "../area";
import { users } from "../auth/tables";
import { serializeUser, userSchema } from "../auth/user";
import { defineRoute } from "../http/route";
import { createTextSchema } from "../http/schemas";
import { sendStream } from "../http/send-stream";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { deleteAccount } from "./deletion";
import { createExportArchive } from "./export";

const MAX_DISPLAY_NAME_LENGTH = 50;

const updateAccountRoute = defineRoute(
  {
    operationId: "updateAccount",
    summary: "Set the user's display name",
    method: "patch",
    path: "/me",
    access: "user",
    body: z.object({ displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH) }),
    response: userSchema,
  },
  ({ database, getCurrentTime }) =>
    async ({ user, body }) => {
      await database.update(users).set(body).where(eq(users.id, user.id));
      return serializeUser({ ...user, ...body }, getCurrentTime());
    },
);

const exportAccountRoute = defineRoute(
  {
    operationId: "exportAccount",
    summary: "Download the user's records and files",
    method: "get",
    path: "/me/export",
    access: "user",
    responseContentType: "application/zip",
  },
  (dependencies) => {
    const rateLimiter = createRateLimiter(dependencies, {
      name: "exports",
      maxCount: 10,
      windowSec: secondsInHour,
    });
    return async ({ user, response }) => {
      await rateLimiter.countUse(user.authSubject);
      const archive = await createExportArchive(dependencies, user);
      response.attachment("ringwell-data.zip").set("Cache-Control", "private, no-store");
      await sendStream(response, archive);
    };
  },
);

const deleteAccountRoute = defineRoute(
  {
    operationId: "deleteAccount",
    summary: "Delete the user's account, content and files, and anonymise their spam reports",
    method: "delete",
    path: "/me",
    access: "user",
    status: 204,
  },
  ({ database }) =>
    ({ user }) =>
      deleteAccount(database, user),
);

export const accountArea: Area = { routes: [updateAccountRoute, exportAccountRoute, deleteAccountRoute] };
