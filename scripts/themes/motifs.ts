import { createRange, formatPath, HEIGHT, sampleCurve, WIDTH, type Canvas, type Point } from "./canvas";

const GLOW_ALPHAS = ["FF", "D9", "8C", "47", "17", "00"];

/** `color` is `#RRGGBB`. */
export function drawGlow(
  canvas: Canvas,
  center: Point,
  radius: number,
  color: string,
  opacity = 1,
  aspectRatio = 1,
) {
  const fill = canvas.createRadialGradient(GLOW_ALPHAS.map((alpha) => color + alpha));
  canvas.drawEllipse(center, radius, radius * aspectRatio, { fill, opacity });
}

export function drawStars(canvas: Canvas, count: number, maxY: number) {
  for (let index = 0; index < count; index += 1) {
    const y = canvas.getRandom(0, maxY);
    const opacity = canvas.getRandom(0.25, 0.95) * (1 - (y / maxY) ** 3);
    canvas.drawCircle([canvas.getRandom(0, WIDTH), y], 0.3 + canvas.getRandom() ** 6 * 0.8, {
      fill: "#FFFFFF",
      opacity,
    });
  }
}

/** Returns a smooth random function with values of about -1 to 1. More octaves add finer detail. */
export function createNoise(canvas: Canvas, wavelength: number, octaveCount: number) {
  const phases = createRange(octaveCount).map(() => canvas.getRandom(0, 2 * Math.PI));
  return (x: number) =>
    phases.reduce(
      (sum, phase, octave) =>
        sum + 0.7 * 0.48 ** octave * Math.sin((2 * Math.PI * x * 1.93 ** octave) / wavelength + phase),
      0,
    );
}

/** Fills everything below the curve `getY`. */
export function fillBelow(canvas: Canvas, getY: (x: number) => number, stops: string[]): string {
  const outline = formatPath(sampleCurve(WIDTH, (fraction) => [fraction * WIDTH, getY(fraction * WIDTH)]));
  canvas.fillPath(`${outline}V${HEIGHT}H0Z`, canvas.createGradient(stops));
  return outline;
}

interface RidgeOptions {
  y: number;
  amplitude: number;
  wavelength?: number;
  octaveCount?: number;
  stops: string[];
}

/** Draws a line of hills, and returns the function of its height. */
export function drawRidge(
  canvas: Canvas,
  { y, amplitude, wavelength = 300, octaveCount = 6, stops }: RidgeOptions,
) {
  const getNoise = createNoise(canvas, wavelength, octaveCount);
  const getY = (x: number) => y + amplitude * getNoise(x);
  fillBelow(canvas, getY, stops);
  return getY;
}

export function drawConifer(canvas: Canvas, [x, y]: Point, height: number, color: string) {
  const tierCount = 10;
  const createSide = (direction: number) =>
    createRange(tierCount).flatMap((tier): Point[] => {
      const depth = (tier + 1) / tierCount;
      const halfWidth = direction * height * 0.2 * depth * canvas.getRandom(0.8, 1.15);
      const tierY = y - height * (1 - depth);
      return [
        [x + halfWidth, tierY],
        [x + halfWidth * 0.4, tierY - height * 0.015],
      ];
    });
  const outline: Point[] = [[x, y - height], ...createSide(1), [x, y + height], ...createSide(-1).reverse()];
  canvas.fillPath(`${formatPath(outline)}Z`, color);
}

/** Draws the broken reflection of a light at `[x, y]` on the water below it. */
export function drawReflection(canvas: Canvas, [x, y]: Point, width: number, length: number, color: string) {
  const rippleCount = Math.round(length / 2.2);
  for (const index of createRange(rippleCount)) {
    const depth = index / rippleCount;
    const center: Point = [
      x + canvas.getRandom(-0.4, 0.4) * width * (0.3 + depth),
      y + 1 + length * depth ** 1.35,
    ];
    const opacity = 0.85 * (1 - depth) ** 1.6;
    canvas.drawEllipse(center, width * canvas.getRandom(0.15, 0.6), 0.35 + depth, { fill: color, opacity });
  }
}

export function drawBirds(canvas: Canvas, positions: Point[], color: string) {
  for (const [x, y] of positions) {
    const transform = `translate(${x} ${y}) rotate(${canvas.getRandom(-16, 16)}) scale(${canvas.getRandom(0.6, 1.1)})`;
    canvas.fillPath("M-7-2Q-3-4 0 0Q3-4 7-2Q3-2.4 0 1.6Q-3-2.4-7-2Z", color, { transform });
  }
}

/** Draws a pointed leaf or petal from `[x, y]` in the direction of `angleDeg`. */
export function drawLeaf(
  canvas: Canvas,
  [x, y]: Point,
  length: number,
  width: number,
  angleDeg: number,
  fill: string,
) {
  const path = `M0 0Q${length * 0.35} ${-width} ${length} 0Q${length * 0.35} ${width} 0 0Z`;
  canvas.fillPath(path, fill, { transform: `translate(${x} ${y}) rotate(${angleDeg})` });
}
