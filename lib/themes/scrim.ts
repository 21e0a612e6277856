/** WCAG AA asks for 4.5. The margin covers details that are finer than the measured pixels. */
const TARGET_CONTRAST = 5;
const OPACITY_STEP_COUNT = 50;

/** The fractions of the screen's height between which a ringing call has no text. */
const TEXT_FREE_BAND = { start: 30 / 64, end: 47 / 64 };

/** Red, green and blue, each from 0 to 255. */
export type Rgb = [number, number, number];

export function parseHexColor(hexColor: string): Rgb {
  const value = parseInt(hexColor.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

/** WCAG relative luminance, plus the 0.05 that the contrast formula adds to both sides. */
function calculateLuminance([red, green, blue]: Rgb): number {
  return (
    0.2126 * linearizeChannel(red) + 0.7152 * linearizeChannel(green) + 0.0722 * linearizeChannel(blue) + 0.05
  );
}

/** Whether `textColor` contrasts more with black than with white. */
export function isLightColor(textColor: string): boolean {
  const luminance = calculateLuminance(parseHexColor(textColor));
  return luminance / 0.05 > 1.05 / luminance;
}

export function getScrimColor(textColor: string): string {
  return isLightColor(textColor) ? "#000000" : "#FFFFFF";
}

/** Returns the lowest opacity of `getScrimColor(textColor)` at which the text is readable on all `pixels`. */
function calculateScrimOpacity(pixels: Rgb[], textColor: string): number {
  const textLuminance = calculateLuminance(parseHexColor(textColor));
  const isLightText = isLightColor(textColor);
  const scrimChannel = isLightText ? 0 : 255;

  function isReadable(pixel: Rgb, opacity: number): boolean {
    const luminance = calculateLuminance(
      pixel.map((channel) => channel + (scrimChannel - channel) * opacity) as Rgb,
    );
    return (isLightText ? textLuminance / luminance : luminance / textLuminance) >= TARGET_CONTRAST;
  }

  let step = 0;
  for (const pixel of pixels) {
    while (step < OPACITY_STEP_COUNT && !isReadable(pixel, step / OPACITY_STEP_COUNT)) step += 1;
  }
  return step / OPACITY_STEP_COUNT;
}

/** The scrims of a picture whose `pixels` are listed row by row. */
export function calculateScrimOpacities(pixels: Rgb[], textColor: string) {
  const pixelsUnderText = [
    ...pixels.slice(0, TEXT_FREE_BAND.start * pixels.length),
    ...pixels.slice(TEXT_FREE_BAND.end * pixels.length),
  ];
  return {
    scrimOpacity: calculateScrimOpacity(pixels, textColor),
    ringingScrimOpacity: calculateScrimOpacity(pixelsUnderText, textColor),
  };
}

/** Splits decoded RGBA bytes into pixels. */
export function listPixels(rgbaBytes: Uint8Array): Rgb[] {
  return Array.from(
    { length: rgbaBytes.length / 4 },
    (_, index) => [...rgbaBytes.subarray(index * 4, index * 4 + 3)] as Rgb,
  );
}
