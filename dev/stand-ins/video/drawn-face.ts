export interface FacePose {
  /** The point between the eyes, as fractions of the frame. */
  x: number;
  y: number;
  rollRad: number;
}

export interface Portrait {
  skin: string;
  shadow: string;
  hair: string;
  shirt: string;
  wall: [top: string, bottom: string];
}

export const PORTRAITS = {
  front: {
    skin: "#E8B592",
    shadow: "#CF9572",
    hair: "#2B2230",
    shirt: "#1F7A6D",
    wall: ["#A9C7DE", "#5F86A8"],
  },
  back: {
    skin: "#F0C4A4",
    shadow: "#D9A584",
    hair: "#4A2C22",
    shirt: "#5B3FA0",
    wall: ["#CFC6E8", "#8579B5"],
  },
  peer: {
    skin: "#B97D55",
    shadow: "#9C6340",
    hair: "#17141C",
    shirt: "#3450A8",
    wall: ["#BFD8CE", "#5E8F86"],
  },
} satisfies Record<string, Portrait>;

/** The eye distance as a fraction of the frame's width. */
const EYE_DISTANCE_FRACTION = 0.19;

const FRECKLE_COUNT = 70;

type Context = OffscreenCanvasRenderingContext2D;

function fillPath(context: Context, color: string | CanvasGradient, pathData: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(pathData));
}

function strokePath(context: Context, color: string, lineWidth: number, pathData: string): void {
  Object.assign(context, { strokeStyle: color, lineWidth, lineCap: "round" });
  context.stroke(new Path2D(pathData));
}

function describeCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

/** Draws one eye, brow and freckled cheek. The freckles are the detail that the beauty filter removes. */
function drawHalfFace(context: Context, { hair, shadow }: Portrait): void {
  fillPath(context, "#F7F3F0", "M27 3Q48-20 74 1Q52 16 27 3Z");
  fillPath(context, "#3D2B22", describeCircle(50, 0, 10));
  fillPath(context, "#0B0909", describeCircle(50, 0, 5));
  strokePath(context, hair, 4, "M27 3Q48-21 75 1");
  strokePath(context, hair, 8, "M24-30Q52-44 82-27");
  const freckles = Array.from({ length: FRECKLE_COUNT }, (_, index) => {
    const radius = Math.sqrt(index / FRECKLE_COUNT);
    return describeCircle(
      62 + 32 * radius * Math.cos(index * 2.4),
      52 + 22 * radius * Math.sin(index * 2.4),
      1.3,
    );
  });
  fillPath(context, shadow, freckles.join(""));
}

/** Draws a head and shoulders in face space times 100. */
function drawPerson(context: Context, portrait: Portrait): void {
  const { skin, shadow, hair, shirt } = portrait;
  fillPath(
    context,
    hair,
    "M-138 0C-150-230 150-230 138 0C140 90 160 170 120 220H-120C-160 170-140 90-138 0Z",
  );
  fillPath(context, shirt, "M-340 900C-340 320-280 270-70 240H70C280 270 340 320 340 900Z");
  fillPath(context, shadow, "M-54 120V210Q-58 236-76 242Q0 330 76 242Q58 236 54 210V120Z");
  const shading = context.createRadialGradient(0, 20, 70, 0, 20, 200);
  shading.addColorStop(0, skin);
  shading.addColorStop(1, shadow);
  fillPath(context, shading, "M-112-20C-112-180 112-180 112-20C116 100 66 182 0 182S-116 100-112-20Z");
  fillPath(context, hair, "M-120 10C-140-200 140-200 120 10C108-50 70-80 34-112C-10-72-100-70-120 10Z");
  for (const side of [1, -1]) {
    context.save();
    context.scale(side, 1);
    drawHalfFace(context, portrait);
    context.restore();
  }
  strokePath(context, shadow, 5, "M-12 14Q-14 40-21 58M-20 66Q0 80 20 66");
  fillPath(context, "#A8434B", "M-42 106Q-14 96 0 101Q14 96 42 106Q0 152-42 106Z");
  fillPath(context, "#F7F3F0", "M-32 108H32Q0 127-32 108Z");
}

/** Fills the canvas with a picture that a face detector takes for a face. */
function drawFace(context: Context, portrait: Portrait, pose: FacePose): void {
  const { width, height } = context.canvas;
  const wall = context.createLinearGradient(0, 0, 0, height);
  portrait.wall.forEach((color, index) => wall.addColorStop(index, color));
  context.fillStyle = wall;
  context.fillRect(0, 0, width, height);

  const scale = (EYE_DISTANCE_FRACTION * width) / 100;
  context.save();
  context.translate(pose.x * width, pose.y * height);
  context.rotate(pose.rollRad);
  context.scale(scale, scale);
  drawPerson(context, portrait);
  context.restore();
}

/** Returns a function that draws `portrait` in a pose, as a new frame of `width` by `height` pixels. */
export function createFacePainter(width: number, height: number, portrait: Portrait) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
  if (!context) throw new Error("The browser provides no 2D canvas");
  return (pose: FacePose): VideoFrame => {
    drawFace(context, portrait, pose);
    return new VideoFrame(canvas, { timestamp: 1_000 * performance.now() });
  };
}
