import { AppState } from "react-native";

import type { MessageNotifier } from "@/lib/services/message-notifier";
import { messageNotificationsModule } from "@/modules/message-notifications";

export const messageNotifier: MessageNotifier = {
  async showNotification(title, text, link) {
    if (AppState.currentState !== "active")
      await messageNotificationsModule?.showNotification(title, text, link);
  },
  async clearNotifications() {
    await messageNotificationsModule?.clearNotifications();
  },
};
