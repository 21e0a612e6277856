const light = {
  background: "#F6F8FE",
  surface: "#FFFFFF",
  border: "#E2E8F0",
  foreground: "#0D0F14",
  muted: "#5B6475",
  primary: "#0057FF",
  success: "#007A5A",
  warning: "#9A5200",
  danger: "#CC1F16",
  "muted-tint": "#E2E8F0",
  "primary-tint": "#E6EEFF",
  "success-tint": "#DDF6EE",
  "warning-tint": "#FFF0D9",
  "danger-tint": "#FFE9E7",
  /** Text and icons on a filled tone. */
  "on-fill": "#FFFFFF",
};

const dark: typeof light = {
  background: "#0D0F14",
  surface: "#161A24",
  border: "#232B3D",
  foreground: "#F0F4FF",
  muted: "#98A2B5",
  primary: "#6EA0FF",
  success: "#00E5A8",
  warning: "#FFB340",
  danger: "#FF7A70",
  "muted-tint": "#232B3D",
  "primary-tint": "#16264A",
  "success-tint": "#0B2E29",
  "warning-tint": "#35280F",
  "danger-tint": "#3A1A1B",
  "on-fill": "#0D0F14",
};

/** Each tone reaches a contrast of 4.5:1 on the background, the surface and its own tint. */
export const PALETTES = { light, dark };

/** The same in both schemes. `answer` and `end` go under white icons only. */
export const FIXED_COLORS = {
  white: "#FFFFFF",
  ink: "#0D0F14",
  answer: "#00A67C",
  end: "#F0382E",
  highlight: "#FFD60A",
};

export const FONT_SIZES = {
  display: ["36px", "44px"],
  headline: ["28px", "34px"],
  title: ["22px", "28px"],
  label: ["17px", "22px"],
  body: ["15px", "21px"],
  detail: ["13px", "18px"],
  caption: ["12px", "16px"],
} satisfies Record<string, [fontSize: string, lineHeight: string]>;

export type Tone = "primary" | "success" | "warning" | "danger" | "muted";
export type ColorName = keyof typeof light | keyof typeof FIXED_COLORS;
