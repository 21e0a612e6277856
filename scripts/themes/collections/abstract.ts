import {
  convertFromPolar,
  createRange,
  formatPath,
  mixColors,
  sampleCurve,
  WIDTH,
  type Canvas,
  type Point,
} from "../canvas";
import type { Drawing } from "../drawing";
import { createNoise, drawGlow } from "../motifs";

function drawAurora(canvas: Canvas) {
  canvas.fillBackground(["#0A2630", "#0A1030 0.55", "#04060F"]);
  drawGlow(canvas, [50, 110], 330, "#0F8468", 0.9);
  drawGlow(canvas, [350, 370], 300, "#5F3BE0", 0.95);
  drawGlow(canvas, [-20, 420], 190, "#0B4FA8", 0.45);
}

function drawEmber(canvas: Canvas) {
  canvas.fillBackground(["#1C0616", "#2E081E"]);
  drawGlow(canvas, [0, 170], 280, "#A3124F", 0.8);
  const folds = [
    { path: "M-10 430C90 450 190 326 370 304V650H-10Z", stops: ["#FF4F6D", "#7A0F45 0.3", "#2E081E 0.6"] },
    { path: "M-10 350C110 330 190 470 370 380V650H-10Z", stops: ["#FFB347", "#E8432F 0.2", "#4A0B2C 0.55"] },
    { path: "M-10 500C120 400 230 440 370 490V650H-10Z", stops: ["#D92E4C", "#5C0C36 0.35", "#1C0616"] },
  ];
  for (const { path, stops } of folds) {
    canvas.fillPath(path, "#14030F", { filter: canvas.createBlur(14), opacity: 0.6 });
    canvas.fillPath(path, canvas.createGradient(stops));
  }
}

function drawSilk(canvas: Canvas) {
  canvas.fillBackground(["#070A24", "#120E3C 0.6", "#060718"]);
  drawGlow(canvas, [180, 390], 260, "#3326A8", 0.55, 0.7);
  for (const index of createRange(110)) {
    const strand = index / 110;
    const points = sampleCurve(90, (fraction) => [
      fraction * WIDTH,
      450 -
        90 * fraction +
        62 * Math.sin(fraction * 5.2 + strand * 2.9) +
        (strand - 0.5) * 130 * Math.cos(fraction * 3.6 + 0.3),
    ]);
    canvas.strokePath(
      formatPath(points),
      mixColors(["#2FE3FF", "#6F6BFF", "#FF5FC8", "#FFB98A"], strand),
      0.5,
      { opacity: 0.7 },
    );
  }
}

function drawPulse(canvas: Canvas) {
  canvas.fillBackground(["#06120F", "#06120F"]);
  for (const index of createRange(66)) {
    const baseY = 10 + index * 10;
    const strength = Math.exp(-(((baseY - 416) / 74) ** 2));
    const getNoise = createNoise(canvas, 84, 3);
    const points = sampleCurve(180, (fraction) => {
      const envelope = Math.exp(-(((fraction - 0.5) / 0.22) ** 2));
      const noise = getNoise(fraction * WIDTH);
      return [fraction * WIDTH, baseY - noise * 1.4 - strength * envelope * 34 * (1.15 + noise)];
    });
    canvas.fillPath(`${formatPath(points)}V660H0Z`, "#06120F");
    canvas.strokePath(
      formatPath(points),
      mixColors(["#0F3A33", "#1BB58A", "#C4FF8A"], strength),
      0.7 + strength * 0.5,
    );
  }
}

function drawPrism(canvas: Canvas) {
  const cellSize = 52;
  const grid = createRange(15).map((row) =>
    createRange(10).map((column): Point => [
      (column - 1) * cellSize + canvas.getRandom(-18, 18),
      (row - 1) * cellSize + canvas.getRandom(-18, 18),
    ]),
  );
  const colors = ["#0B1038", "#1A2478", "#3A35B8", "#8A35C9", "#F25C8F", "#8A2378", "#34124E", "#120A2A"];
  for (const row of createRange(14)) {
    for (const column of createRange(9)) {
      const corners = grid.slice(row, row + 2).flatMap((points) => points.slice(column, column + 2));
      for (const triangle of [corners.slice(0, 3), corners.slice(1)]) {
        const position =
          triangle.reduce((sum, [x, y]) => sum + y + (x - 180) * 0.25, 0) / 3 / 670 +
          canvas.getRandom(-0.035, 0.035);
        const fill = canvas.createGradient([
          mixColors(colors, position - 0.02),
          mixColors(colors, position + 0.02),
        ]);
        canvas.fillPath(`${formatPath(triangle)}Z`, fill, {
          stroke: mixColors(colors, position),
          strokeWidth: 0.5,
        });
      }
    }
  }
}

function drawLagoon(canvas: Canvas) {
  const layerCount = 11;
  const colors = ["#04202E", "#063F52", "#086A78", "#17B0A6", "#C6F7D9"];
  canvas.fillBackground(["#031824", "#031824"]);
  for (const index of createRange(layerCount)) {
    const depth = index / (layerCount - 1);
    const radius = 14 + 350 * (1 - depth) ** 1.7;
    const points = sampleCurve(200, (fraction) => {
      const angle = fraction * 2 * Math.PI;
      const wobble =
        0.16 * Math.sin(2 * angle + 2.2 + depth) +
        0.11 * Math.sin(3 * angle + depth * 3) +
        0.05 * Math.sin(5 * angle - depth * 4);
      return convertFromPolar([170 + 44 * depth, 380 + 10 * depth], radius * (1 + wobble), angle);
    });
    const outline = `${formatPath(points)}Z`;
    canvas.fillPath(outline, mixColors(colors, depth));
    canvas.drawGroup({ clipPath: canvas.createClip(outline) }, () =>
      canvas.strokePath(outline, "#01121C", 6, {
        filter: canvas.createBlur(3.5),
        opacity: 0.6,
        transform: "translate(1 2)",
      }),
    );
  }
}

export const abstractDrawings: Drawing[] = [
  { name: "Aurora", draw: drawAurora },
  { name: "Ember", draw: drawEmber },
  { name: "Silk", draw: drawSilk },
  { name: "Pulse", buttonStyle: "square", draw: drawPulse },
  { name: "Prism", buttonStyle: "square", draw: drawPrism },
  { name: "Lagoon", draw: drawLagoon },
];
