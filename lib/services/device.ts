import type { Unsubscribe } from "./subscription";

export interface DeviceService {
  generateUuid(): string;
  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Calls `listener` with each link that opens the app, the one that launched it included. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe;
  /** Until it is unsubscribed, Android's Back button calls only the latest `listener`. */
  interceptBackButton(listener: () => void): Unsubscribe;
}
