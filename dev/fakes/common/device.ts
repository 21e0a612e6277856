import type { DeviceService } from "@/lib/services/device";
import { createEmitter } from "@/lib/services/subscription";

export function generateFakeUuid(): string {
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

export function createFakeDevice() {
  const links = createEmitter<string>();
  const resumes = createEmitter();
  const backListeners: (() => void)[] = [];
  const openedUrls: string[] = [];
  let clipboardText = "";

  const service: DeviceService = {
    generateUuid: generateFakeUuid,
    readClipboard: async () => clipboardText,
    writeClipboard: async (text) => void (clipboardText = text),
    openUrl: async (url) => void openedUrls.push(url),
    subscribeToLinks: links.subscribe,
    subscribeToResume: resumes.subscribe,
    interceptBackButton(listener) {
      backListeners.push(listener);
      return () => void backListeners.splice(backListeners.indexOf(listener), 1);
    },
  };
  return {
    ...service,
    openedUrls,
    simulateLink: links.emit,
    simulateResume: () => resumes.emit(),
    simulateBackButton: () => backListeners.at(-1)?.(),
  };
}
