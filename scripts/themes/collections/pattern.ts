import { convertFromPolar, createRange, formatPath, mixColors, type Canvas, type Point } from "../canvas";
import type { Drawing } from "../drawing";
import { drawGlow, drawLeaf } from "../motifs";

/** Returns 1 at the height that no text covers, falling to 0 above and below it. */
function calculateEmphasis(y: number, spread: number): number {
  return Math.exp(-(((y - 386) / spread) ** 2));
}

function drawIndigo(canvas: Canvas) {
  canvas.fillBackground(["#0A1433", "#16295C 0.6"]);
  drawGlow(canvas, [180, 380], 150, "#E5533D", 0.3);
  canvas.drawCircle([180, 378], 62, { fill: canvas.createGradient(["#FF7A52", "#D93A34"]) });
  for (const row of createRange(20)) {
    for (const column of createRange(8)) {
      const center: Point = [column * 60 - (row % 2) * 30, 424 + row * 15];
      if (row === 0 && Math.abs(center[0] - 180) < 70) continue;
      const stroke = mixColors(["#F2E6C9", "#5F7FC2", "#2A4386", "#1A2C61"], row / 11);
      const fill = mixColors(["#1C3675", "#0A1433"], row / 16);
      for (const radius of [30, 23, 16, 9])
        canvas.drawCircle(center, radius, { fill, stroke, strokeWidth: 1.3 });
    }
  }
}

function drawDeco(canvas: Canvas) {
  const center: Point = [180, 446];
  const gold = "#E3BC6B";
  canvas.fillBackground(["#06201E", "#0A302B 0.65", "#041514"]);
  canvas.drawGroup({ mask: canvas.createFade(["#222222", "#555555 0.42", "#FFFFFF 0.62"]) }, () => {
    for (const index of createRange(37)) {
      const angle = Math.PI * (1 + index / 36);
      canvas.strokePath(
        formatPath([convertFromPolar(center, 116, angle), convertFromPolar(center, 520, angle)]),
        gold,
        index % 2 ? 0.35 : 0.9,
      );
    }
  });
  for (const radius of [116, 110])
    canvas.strokePath(`M${180 - radius} 446a${radius} ${radius} 0 0 1 ${2 * radius} 0`, gold, 1);
  const fill = canvas.createGradient(["#7A5A22", "#F7DE9B"], [0, 0], [1, 0]);
  for (const index of createRange(15))
    drawLeaf(canvas, center, index % 2 ? 104 : 84, 13, -174 + index * 12, index % 2 ? fill : "#17594C");
  canvas.fillPath("M152 446a28 28 0 0 1 56 0Z", "#06201E", { stroke: gold, strokeWidth: 1.4 });
  canvas.fillPath("M164 446a16 16 0 0 1 32 0Z", gold);
  canvas.drawRect(0, 446, 360, 194, { fill: "#041716" });
  canvas.strokePath("M0 446H360M0 452H360", gold, 1);
  for (const index of createRange(14)) {
    canvas.strokePath(`M0 ${340 + index * 22}l180 130l180-130`, gold, 0.5, {
      opacity: 0.3,
      clipPath: canvas.createClip("M0 453H360V640H0Z"),
    });
  }
}

function drawBauhaus(canvas: Canvas) {
  const shapes = [
    "M-30-30H30A60 60 0 0 1-30 30Z",
    "M-30 0a30 30 0 0 1 60 0ZM-30 30a30 30 0 0 1 60 0Z",
    "M-30-30L30 30H-30Z",
    "M-22 0a22 22 0 1 0 44 0a22 22 0 1 0-44 0Z",
    "M-30-30Q30-30 30 30Q-30 30-30-30Z",
  ];
  for (const row of createRange(12)) {
    const colors =
      row === 6 || row === 7
        ? ["#F2B134", "#E8503A", "#F3EBDD", "#2A66D9", "#161B2E"]
        : ["#161B2E", "#1B2239", "#212A46", "#131728"];
    for (const column of createRange(6)) {
      const backgroundColor = colors[(column * 2 + row * 3) % colors.length] as string;
      const transform = `translate(${column * 60 + 30} ${row * 60 - 4}) rotate(${canvas.pickRandom([0, 90, 180, 270])})`;
      canvas.drawRect(-30, -30, 60, 60, { fill: backgroundColor, transform });
      const color = canvas.pickRandom(colors.filter((candidate) => candidate !== backgroundColor));
      canvas.fillPath(shapes[(column + row * 2) % shapes.length] as string, color, { transform });
    }
  }
}

function drawCubes(canvas: Canvas) {
  canvas.fillBackground(["#0C1226", "#0C1226"]);
  for (const row of createRange(50)) {
    for (const column of createRange(9)) {
      const [x, baseY] = [column * 48 - (row % 2) * 24, row * 14];
      const strength = calculateEmphasis(baseY - 26 + (x - 180) * 0.15, 62) * canvas.getRandom(0.35, 1);
      const transform = `translate(${x} ${baseY - strength * 34 - canvas.getRandom(0, 9)})`;
      canvas.fillPath("M-24 0L0 14V90L-24 76Z", mixColors(["#111935", "#27409E", "#C9508C"], strength), {
        transform,
      });
      canvas.fillPath("M24 0L0 14V90L24 76Z", mixColors(["#0A0F22", "#182565", "#6B2C7A"], strength), {
        transform,
      });
      canvas.fillPath(
        "M-24 0L0-14L24 0L0 14Z",
        mixColors(["#18224A", "#4F7BF0", "#FFB199"], strength + canvas.getRandom(0, 0.04)),
        { transform },
      );
    }
  }
}

function drawHalftone(canvas: Canvas) {
  canvas.fillBackground(["#2A0A3D", "#4A0D48 0.6", "#1E0730"]);
  for (const row of createRange(84)) {
    for (const column of createRange(42)) {
      const [x, y] = [column * 9 - (row % 2) * 4.5, row * 7.8];
      const strength = calculateEmphasis(y + 34 * Math.sin(x / 56), 66);
      canvas.drawCircle([x, y], 0.6 + 3.7 * strength, {
        fill: mixColors(["#8A2A8F", "#FF4F8B", "#FFC24B"], strength * (0.55 + x / 700)),
      });
    }
  }
}

function drawMandala(canvas: Canvas) {
  const center: Point = [180, 386];
  canvas.fillBackground(["#2A0716", "#4A0C24 0.6", "#1E0510"]);
  for (const radius of [400, 330, 268, 214, 168, 130, 98, 76, 56, 38, 22]) {
    const petalCount = radius > 100 ? 32 : 16;
    const isInner = radius < 80;
    const fill = isInner
      ? mixColors(["#FFE0A1", "#F08A3C", "#B82E45"], (radius - 22) / 54)
      : mixColors(["#7A1533", "#3D0A1F", "#260614"], (radius - 98) / 260);
    canvas.drawGroup(
      { stroke: isInner ? "#5C0F2A" : "#E8A857", strokeWidth: 0.6, strokeOpacity: Math.min(1, 70 / radius) },
      () => {
        for (const index of createRange(petalCount)) {
          const angle = ((index + (radius % 4 ? 0.5 : 0)) / petalCount) * 2 * Math.PI;
          const base = convertFromPolar(center, radius * 0.5, angle);
          for (const scale of [1, 0.84])
            drawLeaf(
              canvas,
              base,
              radius * 0.5 * scale,
              (radius * 5 * scale ** 4) / petalCount,
              (angle * 180) / Math.PI,
              fill,
            );
        }
      },
    );
  }
  canvas.drawCircle(center, 9, { fill: "#17A398", stroke: "#FFE0A1", strokeWidth: 2 });
}

export const patternDrawings: Drawing[] = [
  { name: "Indigo", draw: drawIndigo },
  { name: "Deco", textColor: "#FFE9B0", buttonStyle: "square", draw: drawDeco },
  { name: "Bauhaus", buttonStyle: "square", draw: drawBauhaus },
  { name: "Cubes", buttonStyle: "square", draw: drawCubes },
  { name: "Halftone", draw: drawHalftone },
  { name: "Mandala", textColor: "#FFF4E0", draw: drawMandala },
];
