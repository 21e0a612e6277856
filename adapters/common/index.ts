import AsyncStorage from "@react-native-async-storage/async-storage";

import type { CommonServices } from "@/lib/services/common-services";

import { readAppConfig } from "./config";
import { device } from "./device";
import { files } from "./files";
import { location } from "./location";
import { network } from "./network";
import { createSocketPushGateway } from "./push";
import { secureStorage } from "./secure-storage";
import { openSqliteDatabase } from "./sqlite";

export function createCommonAdapters(): CommonServices {
  return {
    config: readAppConfig(),
    storage: AsyncStorage,
    secureStorage,
    openDatabase: openSqliteDatabase,
    network,
    device,
    files,
    location,
    createPushGateway: createSocketPushGateway,
  };
}
