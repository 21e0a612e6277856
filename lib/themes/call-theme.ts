export type ButtonStyle = "round" | "square";

/** A built-in theme or one of the user's own, with its pictures on the phone. */
export interface CallTheme {
  id: string;
  name: string;
  collection: string;
  /** `#RRGGBB` */
  textColor: string;
  buttonStyle: ButtonStyle;
  /** The scrim that keeps text readable anywhere on the picture. */
  scrimOpacity: number;
  /** The scrim for a ringing call, whose screen has no text in the middle. */
  ringingScrimOpacity: number;
  /** A bundled asset's ID or a file's URI. */
  image: number | string;
  thumbnail: number | string;
}
