import { Platform } from "react-native";

import { fileUploader } from "@/adapters/recordings/file-uploader";

const MEBIBYTE = 1024 * 1024;

// Each library answers with its own name. A file's name is its size in bytes.
jest.mock("react-native-blob-util", () => {
  const response = { info: () => ({ status: 201, headers: {} }), text: () => "react-native-blob-util" };
  return { wrap: String, config: () => ({ fetch: () => ({ uploadProgress: async () => response }) }) };
});
jest.mock("expo-file-system", () => ({
  UploadType: {},
  File: function File(uri) {
    const upload = async () => ({ status: 201, headers: {}, body: "expo-file-system" });
    return { uri, size: Number(uri.replace("file:///", "")), upload };
  },
}));

const request = new Request("http://api.test/media", { method: "POST" });

afterEach(() => jest.restoreAllMocks());

test.each([
  { platform: "android", sizeBytes: 400 * MEBIBYTE, expected: "react-native-blob-util" },
  { platform: "ios", sizeBytes: 2 * MEBIBYTE, expected: "react-native-blob-util" },
  { platform: "ios", sizeBytes: 400 * MEBIBYTE, expected: "expo-file-system" },
])("uploads $sizeBytes bytes on $platform with $expected", async ({ platform, sizeBytes, expected }) => {
  jest.replaceProperty(Platform, "OS", platform);

  const response = await fileUploader.sendFile(request, `file:///${sizeBytes}`, {});

  expect(await response.text()).toBe(expected);
});

test("rejects an upload that was aborted before it started", async () => {
  const controller = new AbortController();
  controller.abort();

  const upload = fileUploader.sendFile(request, "file:///1", { signal: controller.signal });

  await expect(upload).rejects.toThrow("aborted");
});
