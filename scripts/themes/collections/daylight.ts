import {
  convertFromPolar,
  createRange,
  formatPath,
  mixColors,
  WIDTH,
  type Canvas,
  type Point,
} from "../canvas";
import type { Drawing } from "../drawing";
import { createNoise, drawBirds, drawGlow, drawLeaf, drawRidge, fillBelow } from "../motifs";

function drawFlower(canvas: Canvas, [x, y]: Point, scale: number, color: string) {
  const rotationDeg = canvas.getRandom(0, 72);
  const fill = canvas.createGradient([color, "#EE6A93"]);
  for (const index of createRange(5)) {
    const transform = `translate(${x} ${y}) rotate(${rotationDeg + index * 72}) scale(${scale})`;
    canvas.fillPath("M0 0C-7-4-5-11-1.4-11L0-9.6L1.4-11C5-11 7-4 0 0Z", fill, { transform });
  }
  canvas.drawCircle([x, y], scale * 1.3, { fill: "#FFE08A" });
}

function drawBlossom(canvas: Canvas) {
  canvas.fillBackground(["#DCEBFA", "#FDEFF2 0.55", "#FBD9E2"]);
  canvas.drawCircle([236, 372], 74, { fill: "#FFFFFF", opacity: 0.8 });
  const flowerPositions: Point[] = [];
  const drawBranch = (start: Point, angle: number, length: number, depth: number) => {
    const end = convertFromPolar(start, length, angle);
    canvas.strokePath(formatPath([start, end]), "#5A3640", 0.7 + depth * 1.15);
    if (depth < 4) flowerPositions.push(end);
    if (depth === 0) return;
    drawBranch(end, angle * 0.6 + canvas.getRandom(-0.4, 0.15), length * 0.84, depth - 1);
    drawBranch(end, angle + (depth % 2 ? 0.75 : -0.7), length * 0.62, Math.max(0, depth - 2));
  };
  drawBranch([-10, 432], -0.3, 84, 5);
  for (const [x, y] of flowerPositions) {
    drawFlower(
      canvas,
      [x + canvas.getRandom(-12, 12), y + canvas.getRandom(-10, 10)],
      canvas.getRandom(0.5, 0.8),
      "#FFB8CE",
    );
    drawFlower(canvas, [x, y], canvas.getRandom(0.75, 1.15), "#FFDCE7");
  }
  for (let index = 0; index < 46; index += 1) {
    drawLeaf(
      canvas,
      [canvas.getRandom(0, WIDTH), canvas.getRandom(20, 640)],
      canvas.getRandom(5, 10),
      5,
      canvas.getRandom(0, 360),
      "#F9B9CD",
    );
  }
}

function drawCloud(canvas: Canvas, x: number, y: number, scale: number) {
  const fill = canvas.createGradient(["#FFFFFF", "#FFFFFF66"]);
  canvas.fillPath("M-50 0a13 13 0 0 1 18-12a20 20 0 0 1 37-8a15 15 0 0 1 24 8a13 13 0 0 1 21 12Z", fill, {
    transform: `translate(${x} ${y}) scale(${scale})`,
  });
}

function drawBalloon(canvas: Canvas, x: number, y: number, scale: number, colors: string[]) {
  const createOutline = (width: number) =>
    `M${-6 * width} 36C${-14 * width} 24 ${-30 * width} 14 ${-30 * width}-4A${30 * width} 30 0 0 1 ${30 * width}-4C${30 * width} 14 ${14 * width} 24 ${6 * width} 36Z`;
  canvas.drawGroup({ transform: `translate(${x} ${y}) scale(${scale})` }, () => {
    for (const [index, width] of [1, 0.82, 0.54, 0.2].entries())
      canvas.fillPath(createOutline(width), colors[index % colors.length] as string);
    canvas.fillPath(
      createOutline(1),
      canvas.createRadialGradient(["#FFFFFF40", "#FFFFFF00 0.4", "#3A1C5A4D"], [0.3, 0.25], 0.85),
    );
    canvas.strokePath("M-5.5 36L-3.5 44M5.5 36L3.5 44", "#6B4A3A", 0.5);
    canvas.drawRect(-4.5, 44, 9, 6.5, { rx: 1.5, fill: "#8A5A3C" });
  });
}

function drawBalloons(canvas: Canvas) {
  canvas.fillBackground(["#A9D8F7", "#DDF0FA 0.45", "#FFE9D1 0.75"]);
  for (const [x, y, scale] of [
    [40, 130, 0.9],
    [330, 220, 1],
    [90, 440, 1.2],
    [290, 400, 0.8],
  ] as const)
    drawCloud(canvas, x, y, scale);
  for (const [index, color] of ["#D5DFD0", "#BFDDB4", "#A5D3A0"].entries()) {
    drawRidge(canvas, {
      y: 490 + index * 46,
      amplitude: 22,
      wavelength: 380,
      octaveCount: 2,
      stops: [color, "#E3F0CF"],
    });
  }
  drawBalloon(canvas, 296, 336, 0.42, ["#7C6BE0", "#FFF6E8"]);
  drawBalloon(canvas, 76, 356, 0.72, ["#17A8A0", "#FFF6E8"]);
  drawBalloon(canvas, 140, 440, 0.28, ["#FFB020", "#FFF6E8"]);
  drawBalloon(canvas, 206, 372, 1.6, ["#F2543F", "#FFF6E8", "#FFB020"]);
}

function drawInk(canvas: Canvas) {
  canvas.fillBackground(["#F6F1E6", "#EFE8D8"]);
  canvas.drawCircle([246, 342], 30, { fill: "#D9452F" });
  const peaks = [
    { x: 310, y: 360, width: 60, color: "#A9B0B0" },
    { x: 180, y: 356, width: 46, color: "#8B9598" },
    { x: 84, y: 312, width: 52, color: "#39454E" },
    { x: 286, y: 398, width: 58, color: "#252F38" },
    { x: 10, y: 410, width: 70, color: "#4E5A62" },
  ];
  for (const { x: peakX, y, width, color } of peaks) {
    const getNoise = createNoise(canvas, 54, 4);
    const getY = (x: number) =>
      y + 170 * (1 - Math.exp(-(((x - peakX) / (width * 1.25)) ** 2))) + 7 * getNoise(x);
    fillBelow(canvas, getY, [color, `#F1EADB ${(486 - y) / (640 - y)}`]);
  }
  drawBirds(
    canvas,
    [
      [182, 320],
      [198, 312],
      [206, 328],
    ],
    "#252F38",
  );
  canvas.fillPath("M152 458q18 5 38-1q-6 7-19 7t-19-6ZM166 459l1.5-8l-4-1l6-4l6 4l-4 1l1.5 8Z", "#252F38");
  canvas.strokePath("M172 453l24-10v18M140 469h48M160 474h42", "#252F38", 0.4, { opacity: 0.6 });
}

function drawArches(canvas: Canvas) {
  canvas.fillBackground(["#FAEBDA", "#F6DCC3"]);
  canvas.drawCircle([330, 70], 120, { fill: "#F5D6B5" });
  canvas.drawCircle([-10, 250], 80, { fill: "#F7DCC8" });
  for (const [index, color] of ["#B5482E", "#DE7F4A", "#EDB458", "#E9A79A", "#6E8B74"].entries()) {
    const radius = 106 - index * 20;
    canvas.strokePath(`M${180 - radius} 462V428a${radius} ${radius} 0 0 1 ${2 * radius} 0V462`, color, 16, {
      strokeLinecap: "butt",
    });
  }
  canvas.drawRect(0, 462, WIDTH, 178, { fill: canvas.createGradient(["#EEC9A5", "#F3D8BC"]) });
  for (const [x, leanDeg] of [
    [50, -10],
    [310, 12],
  ] as const) {
    canvas.drawGroup({ transform: `translate(${x} 462) rotate(${leanDeg})` }, () => {
      canvas.strokePath("M0 0V-84", "#45634F", 1.2);
      drawLeaf(canvas, [0, -82], 22, 10, -90, "#45634F");
      for (const index of createRange(9))
        drawLeaf(canvas, [0, -12 - index * 8], 27 - index, 11, index % 2 ? -38 : -142, "#45634F");
    });
  }
}

function drawFish(canvas: Canvas, transform: string, patchColor: string) {
  const body = "M0-40C13-38 15-12 10 6S-2 36-14 46C-6 30-6 18-10 2S-13-38 0-40Z";
  canvas.drawGroup({ transform }, () => {
    canvas.fillPath(body, "#3C8F8C", {
      transform: "translate(5 7)",
      opacity: 0.3,
      filter: canvas.createBlur(3),
    });
    for (const [x, y, angleDeg] of [
      [9, -18, 38],
      [-9, -18, 142],
      [-12, 43, 96],
      [-12, 43, 158],
    ] as const)
      drawLeaf(canvas, [x, y], 22, 11, angleDeg, "#FFF4EAD9");
    canvas.fillPath(body, "#FFFDF8");
    canvas.drawGroup({ clipPath: canvas.createClip(body) }, () => {
      for (const [x, y, radius] of [
        [0, -31, 6],
        [7, -10, 10],
        [-6, -3, 7],
        [2, 20, 8],
      ] as const)
        canvas.drawEllipse([x, y], radius, radius * 1.2, { fill: patchColor });
    });
    for (const x of [-7.4, 7.4]) canvas.drawCircle([x, -31], 1.1, { fill: "#22303A" });
  });
}

function drawKoi(canvas: Canvas) {
  canvas.fillBackground(["#D6F0EA", "#8FD3CB 0.6", "#BFE8DF"]);
  for (const index of createRange(8)) {
    canvas.drawCircle([180, 386], 30 + index ** 1.5 * 18, {
      fill: "none",
      stroke: "#FFFFFF",
      strokeWidth: 1,
      opacity: 0.55 - index * 0.05,
    });
  }
  drawFish(canvas, "translate(214 392) rotate(-16) scale(1.15)", "#F0512E");
  drawFish(canvas, "translate(146 380) rotate(164) scale(1.15)", "#F7A21B");
  for (const [x, y, scale] of [
    [40, 330, 1.1],
    [66, 446, 0.7],
    [322, 440, 1.2],
    [306, 322, 0.6],
    [20, 60, 1.3],
    [350, 150, 0.9],
    [10, 600, 1.2],
  ] as const) {
    const transform = `translate(${x} ${y}) rotate(${canvas.getRandom(0, 360)}) scale(${scale})`;
    canvas.fillPath("M0 0L29-7A30 30 0 1 0 29 7Z", canvas.createRadialGradient(["#A9DC9A", "#6DBB85"]), {
      transform,
    });
    canvas.strokePath("M0 0L-26 0M0 0L-14 22M0 0L-14-22M0 0L12 23M0 0L12-23", "#D6F2C4", 0.6, { transform });
  }
  for (const [length, color] of [
    [22, "#F7A8C2"],
    [15, "#FFE3EC"],
  ] as const) {
    for (const index of createRange(9)) drawLeaf(canvas, [310, 432], length, 10, index * 40 + length, color);
  }
  canvas.drawCircle([310, 432], 4, { fill: "#FFCE4A" });
}

function drawCitrus(canvas: Canvas) {
  canvas.fillBackground(["#FFF6CF", "#FFE9B3"]);
  drawGlow(canvas, [180, 390], 220, "#FFFFFF", 0.6);
  for (const [x, y, angleDeg] of [
    [130, 370, -128],
    [140, 372, -82],
    [250, 410, 52],
    [250, 396, -62],
    [90, 420, 150],
  ] as const)
    drawLeaf(canvas, [x, y], 76, 32, angleDeg, mixColors(["#2F8F55", "#6BB85A"], canvas.getRandom()));
  const slices = [
    [20, 50, 62, "#FFD23F"],
    [352, 170, 44, "#FFC56B"],
    [0, 610, 54, "#FFC56B"],
    [356, 560, 40, "#C4E06B"],
    [62, 372, 40, "#9CCB3B"],
    [284, 380, 48, "#FF9A1F"],
    [168, 398, 64, "#FF6B57"],
  ] as const;
  for (const [x, y, radius, color] of slices) {
    canvas.drawCircle([x, y], radius, { fill: "#FFFBEA", stroke: color, strokeWidth: radius * 0.08 });
    const fill = canvas.createGradient([`${color}A6`, color], [0, 0], [1, 0]);
    for (const index of createRange(10)) {
      const transform = `translate(${x} ${y}) rotate(${index * 36 + radius}) scale(${radius / 50})`;
      canvas.fillPath("M6 0L37-10Q42-11 43-5V5Q42 11 37 10Z", fill, { transform });
      canvas.strokePath("M24-2l8-1.500M30 3l7 1.5", "#FFFFFF", 0.8, { transform, opacity: 0.55 });
    }
  }
}

export const daylightDrawings: Drawing[] = [
  { name: "Blossom", textColor: "#3B1024", draw: drawBlossom },
  { name: "Balloons", textColor: "#0E2148", draw: drawBalloons },
  { name: "Ink", textColor: "#0D0F14", buttonStyle: "square", draw: drawInk },
  { name: "Arches", textColor: "#3B1024", draw: drawArches },
  { name: "Koi", textColor: "#0E2148", draw: drawKoi },
  { name: "Citrus", textColor: "#0D0F14", draw: drawCitrus },
];
