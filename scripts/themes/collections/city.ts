import { createRange, formatPath, mixColors, sampleCurve, WIDTH, type Canvas, type Point } from "../canvas";
import type { Drawing } from "../drawing";
import { drawGlow, drawReflection, drawRidge, drawStars } from "../motifs";

function drawTower(canvas: Canvas, [x, y]: Point, width: number, color: string, litFraction: number) {
  canvas.drawRect(x, y, width, 640 - y, { fill: color });
  if (canvas.getRandom() < 0.5) canvas.drawRect(x + width * 0.25, y - 7, width * 0.5, 8, { fill: color });
  if (canvas.getRandom() < 0.3) canvas.drawRect(x + width / 2 - 0.5, y - 24, 1, 24, { fill: color });
  for (let windowY = y + 6; windowY < 640; windowY += 6.5) {
    for (let windowX = x + 3.5; windowX < x + width - 4; windowX += 5) {
      if (canvas.getRandom() > litFraction) continue;
      const opacity = canvas.getRandom(0.4, 1) * Math.max(0.12, Math.min(1, (560 - windowY) / 130));
      canvas.drawRect(windowX, windowY, 2.2, 3, {
        fill: canvas.pickRandom(["#FFD98A", "#FFD98A", "#A8DCFF"]),
        opacity,
      });
    }
  }
}

function drawSkyline(canvas: Canvas) {
  canvas.fillBackground(["#0D1238", "#33297A 0.34", "#8E4590 0.5", "#FF9A7A 0.66"]);
  drawStars(canvas, 60, 240);
  for (const [layer, color] of ["#8A4C8E", "#452C70", "#1D1848", "#0B0B28"].entries()) {
    for (let x = -8; x < WIDTH;) {
      const width = canvas.getRandom(17, 28) + layer * 7;
      const y = 340 + layer * 38 + canvas.getRandom(0, 62) - (layer === 1 && Math.abs(x - 210) < 36 ? 56 : 0);
      drawTower(canvas, [x, y], width, color, layer === 0 ? 0 : 0.3);
      x += width + canvas.getRandom(-2, 4);
    }
  }
}

function drawHarbor(canvas: Canvas) {
  const deckY = 426;
  canvas.fillBackground(["#061A30", "#124260 0.38", "#3E8496 0.56", "#F3C795 0.7"]);
  drawStars(canvas, 70, 260);
  drawRidge(canvas, { y: 408, amplitude: 16, stops: ["#4C7C8C", "#2A5670 0.12"] });
  canvas.drawRect(0, 450, WIDTH, 190, {
    fill: canvas.createGradient(["#2C6078", "#0C2C46 0.25", "#04101F"]),
  });
  const getCableY = (x: number) => {
    if (x < 92) return 312 + 104 * Math.sin(((92 - x) / 130) * (Math.PI / 2));
    if (x > 284) return 348 + 70 * Math.sin(((x - 284) / 100) * (Math.PI / 2));
    const fraction = (x - 92) / 192;
    return 312 + 36 * fraction + 330 * fraction * (1 - fraction);
  };
  canvas.strokePath(
    formatPath(sampleCurve(180, (fraction) => [fraction * WIDTH, getCableY(fraction * WIDTH)])),
    "#C8402E",
    1.6,
  );
  for (let x = 2; x < WIDTH; x += 6) canvas.strokePath(`M${x} ${getCableY(x)}V${deckY}`, "#A5362C", 0.45);
  for (const [x, y, width] of [
    [92, 308, 18],
    [284, 345, 13],
  ] as const) {
    const crossbars = createRange(4).map(
      (index) => `M${x - width / 2} ${y + 5 + (index * (deckY - y)) / 4.2}h${width}`,
    );
    const path = `M${x - width / 2} ${y}V452M${x + width / 2} ${y}V452${crossbars.join("")}`;
    canvas.strokePath(path, "#D9482F", width / 4.4, { strokeLinecap: "butt" });
    drawReflection(canvas, [x, 452], width * 1.4, 70, "#D9482F");
  }
  canvas.drawRect(0, deckY, WIDTH, 5, { fill: "#6E211F" });
  for (let x = 8; x < WIDTH; x += 24) {
    drawGlow(canvas, [x, deckY - 2], 6, "#FFD98A", 0.7);
    canvas.drawCircle([x, deckY - 2], 1, { fill: "#FFF8E0" });
    drawReflection(canvas, [x, 452], 7, 60, "#FFCF85");
  }
}

function drawLanterns(canvas: Canvas) {
  canvas.fillBackground(["#0F0A2A", "#2E1240 0.45", "#6B2440 0.75", "#1A0A20"]);
  drawStars(canvas, 60, 300);
  const fill = canvas.createRadialGradient(["#FFF6CF", "#FFB547 0.4", "#D9482A"], [0.5, 0.92], 0.95);
  const drawLantern = (x: number, y: number, scale: number, opacity: number) => {
    drawGlow(canvas, [x, y], scale * 34, "#FF8A30", 0.4 * opacity);
    canvas.drawGroup(
      { transform: `translate(${x} ${y}) rotate(${canvas.getRandom(-11, 11)}) scale(${scale})`, opacity },
      () => {
        canvas.fillPath("M-7 14C-9 6-13-4-11-10C-9-17 9-17 11-10C13-4 9 6 7 14Z", fill);
        canvas.strokePath("M-2.6 13Q-6-6-3-15M2.6 13Q6-6 3-15", "#C2481F", 0.3, { opacity: 0.5 });
        canvas.drawEllipse([0, 14], 7, 1.9, { fill: "#FFF3C4", stroke: "#C9662A", strokeWidth: 0.5 });
      },
    );
  };
  for (let index = 0; index < 90; index += 1) {
    const y = 500 - 490 * canvas.getRandom() ** 1.5;
    drawLantern(canvas.getRandom(0, WIDTH), y, canvas.getRandom(0.1, 0.32), 0.25 + y / 900);
  }
  const nearLanterns = [
    [52, 340, 0.8],
    [300, 330, 0.7],
    [170, 440, 0.65],
    [318, 430, 1],
    [112, 408, 1.45],
    [228, 378, 2.1],
  ] as const;
  for (const [x, y, scale] of nearLanterns) drawLantern(x, y, scale, 1);
  drawRidge(canvas, { y: 520, amplitude: 18, stops: ["#240C28", "#0D0518"] });
}

function drawOutrun(canvas: Canvas) {
  const horizonY = 436;
  canvas.fillBackground(["#0A0524", "#2A0A54 0.4", "#9A1580 0.68"]);
  drawStars(canvas, 120, 360);
  drawGlow(canvas, [180, 400], 170, "#FF2E93", 0.55, 0.75);
  const stripes = createRange(7).map((index) => `M0 ${372 + index * 9.5}H360v${8.6 - index * 0.8}H0Z`);
  const clipPath = canvas.createClip(`M0 0H360V370.6H0Z${stripes.join("")}`);
  canvas.drawCircle([180, 388], 72, {
    fill: canvas.createGradient(["#FFF06B", "#FF8A4C 0.45", "#FF2E93 0.8"]),
    clipPath,
  });
  const mountains =
    "M-5 436V396L30 372L58 408L76 394L124 436ZM365 436V384L336 402L312 378L278 416L264 408L236 436Z";
  canvas.fillPath(mountains, "#1B0842", { stroke: "#39D8FF", strokeWidth: 0.8 });
  canvas.strokePath(
    "M30 372L38 436L58 408M76 394L72 436M312 378L304 436L278 416M336 402L344 436",
    "#39D8FF",
    0.4,
    { opacity: 0.6 },
  );
  canvas.drawRect(0, horizonY, WIDTH, 204, { fill: canvas.createGradient(["#3A0A66", "#0A0524 0.6"]) });
  const columns = createRange(41).map(
    (index) => `M${180 + (index - 20) * 11} ${horizonY}L${180 + (index - 20) * 78} 640`,
  );
  const rows = createRange(12).map((index) => `M0 ${horizonY + 204 * (index / 11) ** 2.3}H360`);
  canvas.strokePath([...columns, ...rows].join(""), "#FF4FC3", 0.8, {
    mask: canvas.createFade(["#FFFFFF 0.68", "#555555"]),
  });
}

function drawRain(canvas: Canvas) {
  canvas.fillBackground(["#070F1E", "#10263C 0.6", "#070C18"]);
  for (const [count, radius, blurRadius, opacity] of [
    [26, 44, 12, 0.2],
    [34, 22, 2.4, 0.26],
    [22, 12, 0.8, 0.5],
  ] as const) {
    canvas.drawGroup({ filter: canvas.createBlur(blurRadius) }, () => {
      for (let index = 0; index < count; index += 1) {
        const center: Point = [
          canvas.getRandom(0, WIDTH),
          388 + canvas.getRandom(-1, 1) * canvas.getRandom(1, 4.4) * (radius + 6),
        ];
        const fill = canvas.pickRandom(["#FFB648", "#FFB648", "#FF5A5F", "#35D0E0", "#FFE2A8"]);
        canvas.drawCircle(center, radius * canvas.getRandom(0.6, 1.2), {
          fill,
          opacity,
          style: "mix-blend-mode:screen",
        });
      }
    });
  }
  const fill = canvas.createGradient(["#02060EB3", "#7FA8C933 0.55", "#E6F4FFB3"]);
  for (let index = 0; index < 260; index += 1) {
    const [x, y, radius] = [
      canvas.getRandom(0, WIDTH),
      canvas.getRandom(0, 640),
      0.6 + 2.4 * canvas.getRandom() ** 4,
    ];
    if (radius > 2.2)
      canvas.strokePath(`M${x} ${y}q2-20 0-36t0-30`, "#BFDFFF", radius * 0.6, { opacity: 0.06 });
    canvas.drawEllipse([x, y], radius, radius * 1.25, { fill });
  }
}

function drawMetro(canvas: Canvas) {
  canvas.fillBackground(["#12161F", "#171C28"]);
  for (const index of createRange(33))
    canvas.strokePath(`M${index * 20} 0V640M0 ${index * 20}H360`, "#FFFFFF", 0.3, { opacity: 0.07 });
  canvas.strokePath("M-10 560H90L170 480H260L370 370", "#16304A", 26);
  const lines: { color: string; points: Point[] }[] = [
    {
      color: "#FF5D5D",
      points: [
        [40, -10],
        [40, 280],
        [120, 360],
        [240, 360],
        [320, 440],
        [320, 650],
      ],
    },
    {
      color: "#FFC53D",
      points: [
        [-10, 400],
        [80, 400],
        [112, 368],
        [236, 368],
        [280, 412],
        [370, 412],
      ],
    },
    {
      color: "#3DD6A3",
      points: [
        [40, 650],
        [40, 480],
        [80, 440],
        [160, 440],
        [320, 280],
        [320, -10],
      ],
    },
    {
      color: "#5B9DFF",
      points: [
        [-10, 320],
        [140, 320],
        [180, 360],
        [180, 420],
        [220, 460],
        [370, 460],
      ],
    },
  ];
  canvas.drawGroup(
    { mask: canvas.createFade(["#444444 0.3", "#FFFFFF 0.5", "#FFFFFF 0.72", "#444444 0.82"]) },
    () => {
      for (const { color, points } of lines) {
        canvas.strokePath(formatPath(points), "#151A25", 9);
        canvas.strokePath(formatPath(points), color, 5.5);
      }
      const stations: Point[] = [
        [80, 320],
        [48, 400],
        [120, 440],
        [280, 320],
        [292, 412],
        [260, 460],
        [40, 200],
        [320, 140],
        [180, 420],
      ];
      for (const station of stations)
        canvas.drawCircle(station, 4.6, { fill: "#151A25", stroke: "#FFFFFF", strokeWidth: 2.2 });
      for (const x of [174, 230])
        canvas.drawRect(x, 353, 12, 22, { rx: 6, fill: "#FFFFFF", stroke: "#151A25", strokeWidth: 2 });
    },
  );
}

function drawLighthouse(canvas: Canvas) {
  const lamp: Point = [262, 344];
  canvas.fillBackground(["#08122B", "#1B3563 0.45", "#5273A1 0.7"]);
  drawStars(canvas, 160, 400);
  const beam = canvas.createGradient(["#FFF0B800", "#FFF0B8CC"], [0, 0], [1, 0]);
  canvas.fillPath("M262 342L-40 306V404L262 346Z", beam, { filter: canvas.createBlur(2) });
  canvas.drawRect(0, 446, WIDTH, 194, { fill: canvas.createGradient(["#27487A", "#0C1C3E 0.3", "#050B1E"]) });
  drawReflection(canvas, [110, 446], 110, 60, "#7F9CC9");
  canvas.drawGroup({ clipPath: canvas.createClip("M255 354H269L276 432H248Z") }, () => {
    for (const index of createRange(5))
      canvas.drawRect(246, 354 + index * 16, 32, 16, { fill: index % 2 ? "#D9483F" : "#F2EDE4" });
    canvas.drawRect(248, 354, 28, 80, {
      fill: canvas.createGradient(["#0A143000", "#0A1430B3"], [0.2, 0], [1, 0]),
    });
  });
  canvas.drawRect(256, 338, 12, 13, { fill: "#FFF3C2" });
  canvas.fillPath(
    "M253 338L262 328L271 338ZM251 351H273V355H251ZM276 434V420L290 411L304 420V434Z",
    "#101A36",
  );
  canvas.drawRect(287, 421, 5, 6, { fill: "#FFD37A" });
  drawGlow(canvas, lamp, 34, "#FFE9A6", 0.7);
  for (const index of createRange(3)) {
    const transform = `translate(${index * 26 - 14} ${index * 2})`;
    canvas.fillPath(
      "M130 640L168 520L196 492L204 460L230 446L244 430H330L390 420V640Z",
      mixColors(["#14213F", "#050A1A"], index / 2),
      { transform },
    );
  }
}

export const cityDrawings: Drawing[] = [
  { name: "Skyline", buttonStyle: "square", draw: drawSkyline },
  { name: "Harbor", draw: drawHarbor },
  { name: "Lanterns", textColor: "#FFF4E0", draw: drawLanterns },
  { name: "Outrun", buttonStyle: "square", draw: drawOutrun },
  { name: "Rain", draw: drawRain },
  { name: "Metro", buttonStyle: "square", draw: drawMetro },
  { name: "Lighthouse", draw: drawLighthouse },
];
