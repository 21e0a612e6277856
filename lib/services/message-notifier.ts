/** System notifications for voice messages. */
export interface MessageNotifier {
  /** Does nothing while the app is in front. It replaces one of the same `title`; a tap opens `link`. */
  showNotification(title: string, text: string, link: string): Promise<void>;
  clearNotifications(): Promise<void>;
}
