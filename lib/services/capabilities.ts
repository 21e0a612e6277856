/** What the platform and the build allow. Screens read this instead of the platform's name. */
export interface Capabilities {
  /** The app screens, shows and controls cellular calls. Otherwise the system's phone app does. */
  controlsCellularCalls: boolean;
  readsSms: boolean;
  /** The app sends SMS itself. Otherwise it opens the system composer. */
  sendsSms: boolean;
  /** The system labels and blocks cellular calls from a list that the app prepares. */
  hasCallDirectory: boolean;
}

export const ANDROID_CAPABILITIES: Capabilities = {
  controlsCellularCalls: true,
  readsSms: true,
  sendsSms: true,
  hasCallDirectory: false,
};

export const IOS_CAPABILITIES: Capabilities = {
  controlsCellularCalls: false,
  readsSms: false,
  sendsSms: false,
  hasCallDirectory: true,
};
