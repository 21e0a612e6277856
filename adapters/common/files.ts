import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";

import type { FileService } from "@/lib/services/files";

export const files: FileService = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },
  async pickImage({ cropToSquare = false } = {}) {
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsEditing: cropToSquare,
      aspect: [1, 1],
    });
    return result.assets?.[0] ?? null;
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
