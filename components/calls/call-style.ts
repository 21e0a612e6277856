import { createContext, use } from "react";

import { FIXED_COLORS } from "@/constants/tokens";

export interface CallStyle {
  /** A six-digit hex colour. Translucent fills and borders are derived from it. */
  textColor: string;
  buttonStyle: "round" | "square";
}

export const DEFAULT_CALL_STYLE: CallStyle = { textColor: FIXED_COLORS.white, buttonStyle: "round" };

export const CallStyleContext = createContext(DEFAULT_CALL_STYLE);

export function useCallStyle() {
  const { textColor, buttonStyle } = use(CallStyleContext);
  const isLightText = parseInt(textColor.slice(3, 5), 16) > 0x80;
  return {
    textColor,
    /** Readable on a fill of `textColor`. */
    inverseColor: isLightText ? FIXED_COLORS.ink : FIXED_COLORS.white,
    glass: { backgroundColor: `${textColor}1F`, borderColor: `${textColor}2E` },
    /** A button's corner radius as a share of its size. */
    radiusRatio: buttonStyle === "round" ? 0.5 : 0.28,
  };
}
