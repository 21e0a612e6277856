import { UserFacingError } from "@/lib/api/error-message";
import { pickImage } from "@/lib/permissions/pick-image";
import type { Core } from "@/lib/runtime/core";
import type { PickedImage } from "@/lib/services/files";

import { createFullCrop, measurePixels } from "./theme-image";

/** Resolves to null if the user cancels, and rejects at once for a file that could not be saved later. */
export async function pickThemePhoto(
  core: Pick<Core, "services" | "permissions">,
): Promise<PickedImage | null> {
  try {
    const photo = await pickImage(core);
    if (photo) await measurePixels(core.services, photo.uri, createFullCrop(photo));
    return photo;
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError("That photo can’t be opened. Choose another one.", { cause: error });
  }
}
