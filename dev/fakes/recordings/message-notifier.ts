import type { MessageNotifier } from "@/lib/services/message-notifier";

/** Behaves as if the app were in the background. */
export function createFakeMessageNotifier() {
  const notifications: { title: string; text: string; link: string }[] = [];
  const notifier: MessageNotifier = {
    showNotification: async (title, text, link) => void notifications.push({ title, text, link }),
    clearNotifications: async () => void notifications.splice(0),
  };
  return { ...notifier, notifications };
}
