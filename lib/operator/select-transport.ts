import { isPointWithinRadius } from "geolib";
import type { CountryCode } from "libphonenumber-js";

import { isEmergencyNumber, toE164 } from "@/lib/numbers/phone-number";
import type { Position } from "@/lib/services/location";
import type { NetworkType } from "@/lib/services/network";

import type { HomeNetwork, OperatorSettings } from "./settings";

/** Covers a building and the error of an indoor position. */
export const HOME_RADIUS_M = 300;

export type WifiCallingMode = "home" | "roaming";

/** Each field is null when it cannot be read. */
export interface LocationContext {
  wifiName: string | null;
  position: Position | null;
  mobileRegion: string | null;
}

export interface CallConditions
  extends LocationContext, Pick<OperatorSettings, "isRoamingEnabled" | "isHomeEnabled" | "homeNetwork"> {
  homeRegion: CountryCode;
  isSubscriber: boolean;
  hasMicrophoneAccess: boolean;
  networkType: NetworkType;
  isRegistered: boolean;
}

/** The position tells home from another network of the same name. Indoors there is often none, and the name decides. */
function isAtHome(home: HomeNetwork, { wifiName, position }: LocationContext): boolean {
  return (
    wifiName === home.wifiName && (!position || isPointWithinRadius(position, home.position, HOME_RADIUS_M))
  );
}

export function getWifiCallingMode(conditions: CallConditions): WifiCallingMode | null {
  const { isSubscriber, hasMicrophoneAccess, networkType, homeNetwork } = conditions;
  if (!isSubscriber || !hasMicrophoneAccess || networkType !== "wifi") return null;
  if (conditions.isHomeEnabled && homeNetwork && isAtHome(homeNetwork, conditions)) return "home";
  // Travellers often use airplane mode, so an unknown region counts as abroad.
  return conditions.isRoamingEnabled && conditions.mobileRegion !== conditions.homeRegion ? "roaming" : null;
}

export function selectTransport(dialString: string, conditions: CallConditions): "cellular" | "sip" {
  // Short codes and service codes belong to the mobile network, and only a cellular call can wait at a `;`.
  const isFullNumber = toE164(dialString, conditions.homeRegion) !== null;
  if (isEmergencyNumber(dialString) || !isFullNumber || dialString.includes(";")) return "cellular";

  const mode = getWifiCallingMode(conditions);
  // Abroad, a call that fails and offers the mobile network is better than roaming charges without a question.
  return mode === "roaming" || (mode === "home" && conditions.isRegistered) ? "sip" : "cellular";
}
