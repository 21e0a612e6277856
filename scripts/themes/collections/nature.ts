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
import {
  drawBirds,
  drawConifer,
  drawGlow,
  drawLeaf,
  drawReflection,
  drawRidge,
  drawStars,
  fillBelow,
} from "../motifs";

function drawDusk(canvas: Canvas) {
  canvas.fillBackground(["#1D1250", "#4B1D74 0.26", "#9A2F77 0.45", "#EE6471 0.56", "#FFB877 0.64"]);
  drawStars(canvas, 70, 220);
  drawGlow(canvas, [180, 402], 170, "#FFB066", 0.7, 0.6);
  canvas.drawCircle([180, 392], 50, { fill: canvas.createGradient(["#FFF6D6", "#FFC37A"]) });
  const clouds = [
    [70, 338, 80],
    [120, 350, 60],
    [290, 322, 70],
    [250, 368, 64],
    [40, 380, 56],
    [330, 358, 40],
  ] as const;
  for (const [x, y, radius] of clouds) {
    canvas.drawEllipse([x, y], radius, 2.6, {
      fill: "#A93678",
      opacity: 0.55,
      filter: canvas.createBlur("4 0.9"),
    });
  }
  canvas.drawRect(0, 408, WIDTH, 232, {
    fill: canvas.createGradient(["#B8466F", "#4A1C5E 0.22", "#160C30"]),
  });
  canvas.fillPath("M0 388Q22 380 44 394T104 409H0ZM360 394Q330 390 310 401T268 409H360Z", "#47195A");
  drawReflection(canvas, [180, 408], 70, 104, "#FFC98A");
  drawBirds(
    canvas,
    [
      [252, 338],
      [268, 346],
      [276, 332],
    ],
    "#3A1550",
  );
}

function drawTide(canvas: Canvas) {
  canvas.fillBackground(["#04204A", "#0A4C8C 0.38", "#49B4D8 0.62"]);
  drawStars(canvas, 60, 260);
  drawGlow(canvas, [262, 348], 70, "#C9F4FF", 0.45);
  canvas.drawCircle([262, 348], 21, { fill: "#F2FDFF" });
  for (const index of createRange(7)) {
    const getY = (x: number) =>
      384 + index * 33 + (13 + index * 3) * Math.sin(x / (46 + index * 7) + index * 2.2);
    const colors = ["#2FA3D6", "#0E66AE", "#073C7C", "#03204C"];
    const crest = fillBelow(canvas, getY, [
      mixColors(colors, index / 6),
      `${mixColors(colors, (index + 2.5) / 6)} 0.35`,
    ]);
    canvas.strokePath(crest, "#BDF1FF", 0.9, { opacity: 0.7 - index * 0.09 });
  }
}

function drawPine(canvas: Canvas) {
  canvas.fillBackground(["#082C2A", "#175A4C 0.36", "#5FA583 0.52", "#DCEBB4 0.62"]);
  drawGlow(canvas, [120, 372], 90, "#FFF8CF", 0.6, 0.7);
  drawRidge(canvas, { y: 368, amplitude: 26, stops: ["#6BAA8B", "#B7D8AC 0.25"] });
  for (const index of createRange(5)) {
    const color = mixColors(["#4E9478", "#216350", "#0E3D34", "#041C1B"], index / 4);
    const mistColor = mixColors(["#9CCBA2", "#3C8266", "#16493D", "#041C1B"], index / 4);
    const getY = drawRidge(canvas, {
      y: 410 + index * 46,
      amplitude: 22,
      wavelength: 420,
      octaveCount: 2,
      stops: [`${color} 0.06`, `${mistColor} 0.3`],
    });
    canvas.drawGroup(
      {
        clipPath: canvas.createClip(
          `M0 0H360${formatPath(createRange(37).map((step) => [360 - step * 10, getY(360 - step * 10) + 4])).replace("M", "L")}Z`,
        ),
      },
      () => {
        for (let x = -4; x < WIDTH + 10; x += canvas.getRandom(3, 8) * (1 + index * 0.7)) {
          drawConifer(canvas, [x, getY(x) + 3], canvas.getRandom(13, 24) * (1 + index * 0.65), color);
        }
      },
    );
  }
  drawBirds(
    canvas,
    [
      [226, 330],
      [242, 322],
      [252, 334],
    ],
    "#12473D",
  );
}

function drawDunes(canvas: Canvas) {
  canvas.fillBackground(["#141B4D", "#44357A 0.32", "#A2506F 0.48", "#F6A268 0.6"]);
  drawStars(canvas, 110, 280);
  canvas.fillPath("M84 322a15 15 0 1 0 14 23a13 13 0 0 1-14-23Z", "#FFF1D0");
  const dunes = [
    { x: 80, y: 374, scale: 0.6, lit: "#F7A46B", shaded: "#B85C66" },
    { x: 262, y: 364, scale: 1, lit: "#F58F52", shaded: "#8C3B5A" },
    { x: 96, y: 424, scale: 1.35, lit: "#D9633F", shaded: "#5E2449" },
    { x: 290, y: 506, scale: 1.8, lit: "#8F3439", shaded: "#351535" },
  ];
  for (const { x, y, scale, lit, shaded } of dunes) {
    canvas.drawGroup({ transform: `translate(${x} ${y}) scale(${scale})` }, () => {
      canvas.fillPath(
        "M-300 80C-120 70-60 8 0 0C50 10 110 60 500 70V300H-300Z",
        canvas.createGradient([lit, `${shaded} 0.36`]),
      );
      canvas.fillPath("M0 0C34 20-44 36-12 62S70 96 20 150V300H500V70C110 60 50 10 0 0Z", shaded);
    });
  }
}

function drawPeaks(canvas: Canvas) {
  canvas.fillPath(
    "M-20 430L40 362L70 384L104 356L170 430ZM200 430L288 350L316 376L346 360L400 430Z",
    "#4B5596",
  );
  canvas.fillPath("M40 430L116 364L134 368L186 308L222 352L240 350L330 430Z", "#27306B");
  canvas.fillPath(
    "M40 430L116 364L134 368L186 308L178 350L194 378L170 430Z",
    canvas.createGradient(["#E58A94", "#5C4C8E"]),
  );
  canvas.fillPath("M186 308L146 354L162 348L164 364L178 350Z", "#FFE3DA");
  canvas.fillPath("M186 308L222 352L206 346L204 366L190 352L184 361L178 350Z", "#9DA5DE");
  for (let x = 0; x < WIDTH; x += 3.5) {
    const height = canvas.getRandom(5, 10) + Math.abs(x - 180) ** 2 / 900;
    drawConifer(canvas, [x, 430], height * canvas.getRandom(0.7, 1.1), "#0E1538");
  }
}

function drawSummit(canvas: Canvas) {
  canvas.fillBackground([
    "#0C1740",
    "#2B3F84 0.34",
    "#7A68A8 0.5",
    "#F7B2A4 0.64",
    "#F7B2A4 0.67",
    "#4C4C92 0.82",
    "#0C1740",
  ]);
  drawStars(canvas, 120, 290);
  const clipPath = canvas.createClip("M0 0H360V430H0Z");
  canvas.drawGroup({ clipPath }, () => drawPeaks(canvas));
  canvas.drawGroup(
    { clipPath, transform: "matrix(1 0 0 -1 0 860)", filter: canvas.createBlur("2 0.6") },
    () => drawPeaks(canvas),
  );
  canvas.drawRect(0, 430, WIDTH, 210, {
    fill: canvas.createGradient(["#1A246040", "#121A4CB3 0.35", "#080E2C"]),
  });
  for (let index = 0; index < 22; index += 1) {
    const center: Point = [canvas.getRandom(0, WIDTH), canvas.getRandom(431, 500)];
    canvas.drawEllipse(center, canvas.getRandom(10, 40), 0.35, { fill: "#FFD9D2", opacity: 0.25 });
  }
}

function drawFireflies(canvas: Canvas) {
  canvas.fillBackground(["#04131F", "#082E38 0.4", "#14584C 0.72", "#06201F"]);
  drawGlow(canvas, [180, 430], 220, "#5FAE5A", 0.35, 0.6);
  for (const [layer, color] of ["#0E4540", "#082C2B", "#03161A"].entries()) {
    for (let index = 0; index < 90; index += 1) {
      const x = canvas.getRandom(-20, WIDTH + 20);
      const tipY = canvas.getRandom(400, 520) + layer * 40 - Math.abs(x - 180) * 0.45;
      const lean = canvas.getRandom(-46, 46);
      canvas.fillPath(
        `M${x} 640Q${x} ${tipY + 60} ${x + lean} ${tipY}Q${x + 4} ${tipY + 64} ${x + 6} 640Z`,
        color,
      );
    }
    for (let index = 0; index < 20; index += 1) {
      const center: Point = [
        canvas.getRandom(10, 350),
        390 + canvas.getRandom(-1, 1) * canvas.getRandom(20, 150),
      ];
      const radius = canvas.getRandom(0.5, 1.1 + layer * 0.5);
      drawGlow(canvas, center, radius * 9, "#D8F55A", 0.4);
      canvas.drawCircle(center, radius, { fill: "#FAFFC4" });
    }
  }
}

function drawFrond(
  canvas: Canvas,
  base: Point,
  angle: number,
  length: number,
  curl: number,
  colors: string[],
) {
  const leafletCount = 24;
  const stem = [base];
  let point = base;
  for (const index of createRange(leafletCount)) {
    const fraction = index / leafletCount;
    const direction = angle + curl * fraction;
    point = convertFromPolar(point, length / leafletCount, direction);
    stem.push(point);
    const leafletLength = length * 0.3 * Math.sin(Math.PI * (0.2 + 0.72 * fraction));
    for (const side of [-1, 1]) {
      const angleDeg = (direction * 180) / Math.PI + side * (66 - 48 * fraction);
      drawLeaf(
        canvas,
        point,
        leafletLength,
        length * 0.03,
        angleDeg,
        mixColors(colors, fraction + side * 0.15),
      );
    }
  }
  canvas.strokePath(formatPath(stem), mixColors(colors, 0.9), 1.2);
}

function drawCanopy(canvas: Canvas) {
  canvas.fillBackground(["#03191A", "#06302B 0.6", "#021213"]);
  const distantColors = ["#062B28", "#0B4238"];
  drawFrond(canvas, [380, 60], 2.9, 250, -0.7, distantColors);
  drawFrond(canvas, [-30, 250], -0.7, 220, 0.8, distantColors);
  drawFrond(canvas, [150, 680], -1.6, 280, 0.5, distantColors);
  drawFrond(canvas, [-30, -10], 0.3, 210, 0.8, ["#0A4236", "#14704E"]);
  drawFrond(canvas, [400, 330], 3.3, 190, -1, ["#0B4D3E", "#1E8C62"]);
  drawFrond(canvas, [400, 600], -2.3, 250, -0.6, ["#083A32", "#17795A"]);
  drawFrond(canvas, [-40, 540], -1.05, 270, 1.05, ["#0B4D3A", "#1F9160", "#7AD67A"]);
}

export const natureDrawings: Drawing[] = [
  { name: "Dusk", draw: drawDusk },
  { name: "Tide", draw: drawTide },
  { name: "Pine", draw: drawPine },
  { name: "Dunes", textColor: "#FFF4E0", draw: drawDunes },
  { name: "Summit", draw: drawSummit },
  { name: "Fireflies", draw: drawFireflies },
  { name: "Canopy", draw: drawCanopy },
];
