import * as Clipboard from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { AppState, BackHandler, Linking } from "react-native";

import { runInBackground } from "@/lib/runtime/background";
import type { DeviceService } from "@/lib/services/device";

export const device: DeviceService = {
  generateUuid: () => randomUUID(),
  readClipboard: () => Clipboard.getStringAsync(),
  writeClipboard: async (text) => void (await Clipboard.setStringAsync(text)),
  openUrl: (url) => Linking.openURL(url),
  subscribeToLinks(listener) {
    runInBackground(Linking.getInitialURL().then((url) => url && listener(url)));
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
  subscribeToResume(listener) {
    const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
    return () => subscription.remove();
  },
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
