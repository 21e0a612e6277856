/** Drawings use these units. Tall phones crop about 32 of them from each side. */
export const WIDTH = 360;
export const HEIGHT = 640;

export type Point = [x: number, y: number];

/** SVG attributes, named in camelCase. */
export type Attributes = Record<string, string | number>;

export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Returns `stepCount + 1` points, for fractions from 0 to 1. */
export function sampleCurve(stepCount: number, getPoint: (fraction: number) => Point): Point[] {
  return createRange(stepCount + 1).map((index) => getPoint(index / stepCount));
}

export function formatPath(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`;
}

export function convertFromPolar([x, y]: Point, radius: number, angle: number): Point {
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

/** Returns the colour at `fraction` (0 to 1) of a gradient through evenly spaced `#RRGGBB` colours. */
export function mixColors(colors: string[], fraction: number): string {
  const position = Math.min(Math.max(fraction, 0), 0.9999) * (colors.length - 1);
  const index = Math.floor(position);
  const channels = [1, 3, 5].map((offset) => {
    const [start = 0, end = 0] = colors
      .slice(index)
      .map((color) => parseInt(color.slice(offset, offset + 2), 16));
    return Math.round(start + (end - start) * (position - index));
  });
  return `rgb(${channels.join()})`;
}

function formatElement(tag: string, attributes: Attributes, content = ""): string {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => `${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}="${value}"`,
  );
  return `<${tag} ${pairs.join(" ")}>${content}</${tag}>`;
}

/** Each stop is `"COLOR"` or `"COLOR OFFSET"`. Stops without an offset are spaced evenly. */
function formatStops(stops: string[]): string {
  const elements = stops.map((stop, index) => {
    const [stopColor = "", offset = index / (stops.length - 1)] = stop.split(" ");
    return formatElement("stop", { offset, stopColor });
  });
  return elements.join("");
}

/** Builds one SVG picture. Its random numbers are seeded, so a drawing gives the same picture on every run. */
export class Canvas {
  private definitions: string[] = [];
  private elements: string[] = [];
  private randomState = 20_270_111;

  getRandom(min = 0, max = 1): number {
    this.randomState = (this.randomState * 48_271) % 2_147_483_647;
    return min + (this.randomState / 2_147_483_647) * (max - min);
  }

  pickRandom<Item>(items: Item[]): Item {
    return items[Math.floor(this.getRandom(0, items.length))] as Item;
  }

  private addDefinition(tag: string, rawAttributes: string, content: string): string {
    const id = `definition${this.definitions.length}`;
    this.definitions.push(`<${tag} id="${id}" ${rawAttributes}>${content}</${tag}>`);
    return `url(#${id})`;
  }

  /** `start` and `end` are fractions of the filled shape's bounds. */
  createGradient(stops: string[], [x1, y1]: Point = [0, 0], [x2, y2]: Point = [0, 1]): string {
    return this.addDefinition(
      "linearGradient",
      `x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}"`,
      formatStops(stops),
    );
  }

  createRadialGradient(stops: string[], [x, y]: Point = [0.5, 0.5], radius = 0.5): string {
    return this.addDefinition("radialGradient", `cx="${x}" cy="${y}" r="${radius}"`, formatStops(stops));
  }

  createFilter(primitives: string): string {
    const region = `filterUnits="userSpaceOnUse" x="-100" y="-100" width="${WIDTH + 200}" height="${HEIGHT + 200}"`;
    return this.addDefinition("filter", `${region} color-interpolation-filters="sRGB"`, primitives);
  }

  createBlur(radius: number | string): string {
    return this.createFilter(`<feGaussianBlur stdDeviation="${radius}"/>`);
  }

  createClip(path: string): string {
    return this.addDefinition("clipPath", "", formatElement("path", { d: path }));
  }

  /** Returns a mask that is opaque where the vertical gradient of `stops` is white. */
  createFade(stops: string[]): string {
    const fill = this.createGradient(stops);
    return this.addDefinition("mask", "", formatElement("rect", { width: WIDTH, height: HEIGHT, fill }));
  }

  fillBackground(stops: string[]): void {
    this.drawRect(0, 0, WIDTH, HEIGHT, { fill: this.createGradient(stops) });
  }

  drawRect(x: number, y: number, width: number, height: number, attributes: Attributes): void {
    this.elements.push(formatElement("rect", { x, y, width, height, ...attributes }));
  }

  drawEllipse([cx, cy]: Point, rx: number, ry: number, attributes: Attributes): void {
    this.elements.push(formatElement("ellipse", { cx, cy, rx, ry, ...attributes }));
  }

  drawCircle(center: Point, radius: number, attributes: Attributes): void {
    this.drawEllipse(center, radius, radius, attributes);
  }

  fillPath(path: string, fill: string, attributes: Attributes = {}): void {
    this.elements.push(formatElement("path", { d: path, fill, ...attributes }));
  }

  strokePath(path: string, stroke: string, strokeWidth: number, attributes: Attributes = {}): void {
    this.fillPath(path, "none", {
      stroke,
      strokeWidth,
      strokeLinecap: "round",
      strokeLinejoin: "round",
      ...attributes,
    });
  }

  drawGroup(attributes: Attributes, drawContent: () => void): void {
    const startIndex = this.elements.length;
    drawContent();
    const content = this.elements.splice(startIndex).join("");
    this.elements.push(formatElement("g", attributes, content));
  }

  formatSvg(pixelWidth: number, pixelHeight: number): string {
    const root = `xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${pixelHeight}" viewBox="0 0 ${WIDTH} ${HEIGHT}"`;
    return `<svg ${root}><defs>${this.definitions.join("")}</defs>${this.elements.join("")}</svg>`;
  }
}
