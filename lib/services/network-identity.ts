/** Which networks the phone is on. */
export interface NetworkIdentityService {
  /** The SSID. Null off Wi-Fi, and without precise location access. */
  getWifiName(): Promise<string | null>;
  /** The ISO 3166-1 code of the mobile network's country. Null without a mobile network, and on iOS. */
  getMobileRegion(): Promise<string | null>;
}
