import { UserFacingError } from "@/lib/api/error-message";
import type { Core } from "@/lib/runtime/core";
import type { PickedImage } from "@/lib/services/files";

import { measurePixels } from "./theme-image";

/** Resolves to null if the user cancels, and rejects at once for a file that could not be saved later. */
export async function pickThemePhoto({ services }: Pick<Core, "services">): Promise<PickedImage | null> {
  try {
    const photo = await services.files.pickImage();
    if (photo) await measurePixels(services.imageEditor, photo.uri);
    return photo;
  } catch (error) {
    throw new UserFacingError("That photo can’t be opened. Choose another one.", { cause: error });
  }
}
