import { z } from "zod/v3";

import { readData } from "@/lib/api/client";
import { UserFacingError } from "@/lib/api/error-message";
import { ApiError } from "@/lib/api/errors";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import { signOutDeletedAccount } from "@/lib/session/deleted-account";

const MAX_DISPLAY_NAME_LENGTH = 50;
const EXPORT_FILE_NAME = "ringwell-data.zip";

export const profileSchema = z.object({
  displayName: z
    .string()
    .trim()
    .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`),
});

export async function saveProfile(
  { api, session }: Core,
  body: z.infer<typeof profileSchema>,
): Promise<void> {
  await session.updateUser(await readData(api.PATCH("/me", { body })));
}

/** Downloads the user's data as a ZIP file, and offers it in the share sheet. */
export async function exportAccountData({ services, api, session }: Core): Promise<void> {
  // The native download reports no problem code, so this call detects a lost connection or an ended session.
  await api.GET("/me");
  const headers = { Authorization: `Bearer ${session.store.getState().token}` };
  const uri = await services.fileDownloader
    .downloadFile(`${services.config.apiUrl}/me/export`, headers, EXPORT_FILE_NAME)
    .catch((error: unknown) => {
      throw new UserFacingError("Your data couldn’t be downloaded. Try again later.", { cause: error });
    });
  await services.files.shareFile(uri, "application/zip");
}

/** The app that receives a shared export can read it later, so the file stays until the user signs out. */
export function startExportCleanup({ services, session, addCleanup }: Core): void {
  addCleanup(
    session.store.subscribe(({ user }) => {
      if (!user) runInBackground(services.fileDownloader.deleteDownload(EXPORT_FILE_NAME));
    }),
  );
}

export async function deleteAccount(core: Core): Promise<void> {
  await core.api.DELETE("/me").catch((error: unknown) => {
    // An earlier attempt succeeded, but its response was lost.
    if (!(error instanceof ApiError && error.code === "account_deleted")) throw error;
  });
  await signOutDeletedAccount(core);
}
