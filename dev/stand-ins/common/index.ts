import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { readAppConfig } from "@/adapters/common/config";
import { device } from "@/adapters/common/device";
import { files } from "@/adapters/common/files";
import { openSqliteDatabase } from "@/adapters/common/sqlite";
import type { Fakes } from "@/dev/fakes/fakes";
import { devOptions } from "@/dev/options";

import { browserFiles } from "./browser-files";

export function createCommonStandIns(fakes: Fakes) {
  const isBrowser = Platform.OS === "web";
  const { readClipboard, writeClipboard, openUrl, interceptBackButton } = device;
  return {
    config: readAppConfig(devOptions.apiUrl),
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    openDatabase: openSqliteDatabase,
    files: isBrowser ? browserFiles : files,
    device: {
      ...fakes.device,
      readClipboard,
      writeClipboard,
      openUrl,
      ...(!isBrowser && { interceptBackButton }),
    },
  };
}
