import type { FileService, PickedFile, PickedImage } from "@/lib/services/files";

/** The pickers return what `nextPick` holds; null is a cancelled picker. */
export function createFakeFiles() {
  const nextPick = { file: null as PickedFile | null, image: null as PickedImage | null };
  const sharedFiles: { mimeType: string; uri?: string; name?: string; text?: string }[] = [];
  const service: FileService = {
    pickFile: async () => nextPick.file,
    pickImage: async () => nextPick.image,
    shareFile: async (uri, mimeType) => void sharedFiles.push({ uri, mimeType }),
    shareText: async (file) => void sharedFiles.push(file),
  };
  return { ...service, nextPick, sharedFiles };
}
