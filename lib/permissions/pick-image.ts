import { UserFacingError } from "@/lib/api/error-message";
import type { Core } from "@/lib/runtime/core";

/** Opens the photo picker, after requesting the storage permission where the platform has one. */
export async function pickImage(
  { services, permissions }: Pick<Core, "services" | "permissions">,
  options?: { cropToSquare?: boolean },
) {
  const isAllowed =
    permissions.store.getState().storage === "unavailable" ||
    (await permissions.requestPermission("storage"));
  if (!isAllowed) throw new UserFacingError("Allow storage to choose a photo.");
  return services.files.pickImage(options);
}
