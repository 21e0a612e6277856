import {
  convertFromPolar,
  createRange,
  formatPath,
  HEIGHT,
  mixColors,
  sampleCurve,
  WIDTH,
  type Canvas,
  type Point,
} from "../canvas";
import type { Drawing } from "../drawing";
import { createNoise, drawConifer, drawGlow, drawRidge, drawStars } from "../motifs";

function drawSparkle(canvas: Canvas, [x, y]: Point, radius: number) {
  drawGlow(canvas, [x, y], radius, "#FFFFFF", 0.35);
  const transform = `translate(${x} ${y}) scale(${radius})`;
  canvas.fillPath("M0-1Q.03-.03 1 0Q.03 .03 0 1Q-.03 .03-1 0Q-.03-.03 0-1Z", "#FFFFFF", { transform });
}

/** Draws fractal clouds of `color`. */
function drawClouds(
  canvas: Canvas,
  color: string,
  frequency: number,
  fadeStops: string[],
  rotationDeg: number,
) {
  const filter = canvas.createFilter(
    `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="6" seed="${Math.round(canvas.getRandom(1, 99))}"/>
     <feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 2.6 0 0 0 -0.85"/>
     <feComposite in="SourceGraphic" operator="in"/>`,
  );
  const fill = canvas.createGradient(fadeStops.map((stop) => color + stop));
  canvas.drawGroup({ filter }, () =>
    canvas.drawRect(-200, 0, WIDTH + 400, HEIGHT, { fill, transform: `rotate(${rotationDeg} 180 380)` }),
  );
}

function drawBorealis(canvas: Canvas) {
  canvas.fillBackground(["#040A22", "#08203F 0.45", "#0B4A52 0.75"]);
  drawStars(canvas, 220, 460);
  const fill = canvas.createGradient([
    "#7A3CFF00",
    "#6A4CF033 0.35",
    "#1FD6A866 0.72",
    "#8DFFC4 0.96",
    "#8DFFC400",
  ]);
  for (const { y, slope, opacity } of [
    { y: 330, slope: 0.28, opacity: 0.36 },
    { y: 440, slope: -0.26, opacity: 0.8 },
  ]) {
    const getFold = createNoise(canvas, 210, 2);
    const getRay = createNoise(canvas, 46, 4);
    canvas.drawGroup({ filter: canvas.createBlur("0.9 2"), opacity }, () => {
      for (const x of createRange(WIDTH)) {
        const height = 170 + 46 * getRay(x);
        canvas.drawRect(x, y + slope * x + 22 * getFold(x) - height, 1.4, height, {
          fill,
          opacity: 0.75 + 0.2 * getRay(x),
        });
      }
    });
  }
  drawRidge(canvas, { y: 474, amplitude: 28, wavelength: 210, stops: ["#143C55", "#07182C 0.45"] });
  const getY = drawRidge(canvas, { y: 560, amplitude: 14, octaveCount: 2, stops: ["#030B18", "#030B18"] });
  for (let x = 0; x < WIDTH; x += canvas.getRandom(6, 16)) {
    drawConifer(canvas, [x, getY(x) + 3], canvas.getRandom(20, 40) + Math.abs(x - 180) ** 2 / 420, "#030B18");
  }
}

function drawOrbit(canvas: Canvas) {
  canvas.fillBackground(["#070818", "#171440 0.6", "#070818"]);
  drawStars(canvas, 300, 800);
  drawGlow(canvas, [190, 388], 190, "#6242D6", 0.4);
  const drawRings = (sweep: number) => {
    for (const index of createRange(26).filter((ring) => ring !== 16 && ring !== 17)) {
      const radius = 92 + index * 2.5;
      const path = `M${-radius} 0A${radius} ${radius * 0.22} 0 0 ${sweep} ${radius} 0`;
      canvas.strokePath(path, mixColors(["#B77BB0", "#FFD9B0", "#8C7AD6"], index / 26), 1.1, {
        opacity: canvas.getRandom(0.35, 0.95),
        strokeLinecap: "butt",
      });
    }
  };
  canvas.drawGroup({ transform: "translate(186 388) rotate(-18)" }, () => {
    drawRings(1);
    canvas.drawGroup({ clipPath: canvas.createClip("M-68 0a68 68 0 1 0 136 0a68 68 0 1 0-136 0Z") }, () => {
      for (const index of createRange(26)) {
        const color = mixColors(["#FFE2B8", "#F5A27A", "#D9708A"], canvas.getRandom());
        canvas.fillPath(`M-70 ${index * 6 - 84}q70 22 140 0V70H-70Z`, color);
      }
      canvas.drawCircle([0, 0], 69, {
        fill: canvas.createRadialGradient(["#2A156000 0.3", "#2A1560B3 0.7", "#0D0A2E"], [0.28, 0.22], 0.86),
      });
    });
    drawRings(0);
  });
  canvas.drawCircle([72, 330], 8, {
    fill: canvas.createRadialGradient(["#D9F0FF", "#3A3C8C"], [0.3, 0.25], 0.8),
  });
  drawSparkle(canvas, [300, 452], 7);
}

function drawEclipse(canvas: Canvas) {
  const center: Point = [180, 384];
  canvas.fillBackground(["#050506", "#170C08 0.6", "#050506"]);
  drawStars(canvas, 90, 800);
  drawGlow(canvas, center, 240, "#C2470F", 0.5);
  canvas.drawGroup({ filter: canvas.createBlur(1.6) }, () => {
    for (const index of createRange(420)) {
      const angle = (index / 420) * 2 * Math.PI;
      const length = 68 + canvas.getRandom() ** 2 * (22 + 60 * Math.cos(angle + 0.3) ** 4);
      canvas.strokePath(formatPath([center, convertFromPolar(center, length, angle)]), "#FFB45C", 0.8, {
        opacity: 0.3,
      });
    }
  });
  canvas.drawCircle(center, 65, { fill: "#FFD699", filter: canvas.createBlur(4) });
  canvas.drawCircle(center, 62.5, { fill: "#FFF8E8" });
  canvas.drawCircle([179.4, 384.5], 62, { fill: "#060506" });
  drawGlow(canvas, [226, 342], 30, "#FFE9C2", 0.9);
  drawSparkle(canvas, [226, 342], 34);
}

function drawNebula(canvas: Canvas) {
  canvas.fillBackground(["#08051C", "#1A0B3A 0.6", "#060418"]);
  drawClouds(canvas, "#4326C9", 0.006, ["00", "CC 0.5", "CC 0.7", "00"], -24);
  drawClouds(canvas, "#F0389B", 0.009, ["00 0.36", "E6 0.6", "00 0.82"], -30);
  drawClouds(canvas, "#38C9F5", 0.012, ["00 0.54", "B3 0.66", "00 0.78"], -18);
  drawClouds(canvas, "#FFD0A1", 0.016, ["00 0.5", "D9 0.6", "00 0.68"], -28);
  drawClouds(canvas, "#0B0620", 0.02, ["00 0.3", "B3 0.62", "00 0.9"], -24);
  drawStars(canvas, 600, 900);
  drawSparkle(canvas, [236, 356], 14);
  drawSparkle(canvas, [96, 430], 9);
  drawSparkle(canvas, [306, 96], 6);
}

function drawStarTrails(canvas: Canvas) {
  const pole: Point = [250, 330];
  canvas.fillBackground(["#060B26", "#122259 0.5", "#5A3F86 0.72", "#E08A6A 0.8"]);
  for (let index = 0; index < 520; index += 1) {
    const radius = 4 + 440 * canvas.getRandom() ** 0.8;
    const startAngle = canvas.getRandom(0, 2 * Math.PI);
    const path = formatPath(
      sampleCurve(24, (fraction) => convertFromPolar(pole, radius, startAngle + fraction * 0.6)),
    );
    const color = canvas.pickRandom(["#9CC4FF", "#FFFFFF", "#FFD1A6", "#7C9CFF"]);
    canvas.strokePath(path, color, canvas.getRandom(0.25, 0.8), { opacity: canvas.getRandom(0.12, 0.6) });
  }
  canvas.drawCircle(pole, 1.3, { fill: "#FFFFFF" });
  const mesas =
    "M0 462L26 454L36 416L42 412H84L90 420L96 452L130 470L196 474L214 462L218 430H224L227 446L232 436H237L242 462L274 472L300 460L308 440H360V640H0Z";
  canvas.fillPath(mesas, canvas.createGradient(["#1B1233", "#07061A 0.5"]));
}

function drawMeteors(canvas: Canvas) {
  canvas.fillBackground(["#050C24", "#0F2C5C 0.45", "#2A7396 0.72"]);
  drawClouds(canvas, "#7FA6F0", 0.02, ["00 0.3", "4D 0.48", "00 0.66"], 52);
  drawStars(canvas, 520, 480);
  const fill = canvas.createGradient(["#FFFFFF", "#8FDCFF99 0.2", "#8FDCFF00"], [0, 0], [1, 0]);
  const meteors = [
    [96, 392, 150],
    [226, 372, 96],
    [282, 420, 60],
    [46, 190, 80],
    [286, 120, 70],
    [60, 326, 46],
  ] as const;
  for (const [x, y, length] of meteors) {
    drawGlow(canvas, [x, y], length / 14, "#BDEBFF", 0.7);
    canvas.fillPath(`M0-1A1 1 0 0 0 0 1L${length} 0Z`, fill, {
      transform: `translate(${x} ${y}) rotate(-36)`,
    });
  }
  drawRidge(canvas, { y: 446, amplitude: 16, stops: ["#123760", "#0A1E3E 0.3"] });
  canvas.fillPath("M0 486Q120 452 220 466T360 462V640H0Z", "#040B1E");
  drawGlow(canvas, [180, 460], 60, "#FF9A3C", 0.4, 0.5);
  canvas.fillPath("M158 465L174 438H192L208 466Z", "#E8742A");
  canvas.fillPath("M158 465L174 438L188 466Z", "#FFC15E");
  canvas.fillPath("M169 465L174 447L179 466Z", "#FFF3C9");
  for (const x of [26, 48, 66, 288, 310, 336])
    drawConifer(canvas, [x, 478], canvas.getRandom(40, 74), "#040B1E");
}

export const spaceDrawings: Drawing[] = [
  { name: "Borealis", draw: drawBorealis },
  { name: "Orbit", draw: drawOrbit },
  { name: "Eclipse", textColor: "#FFF4E0", draw: drawEclipse },
  { name: "Nebula", draw: drawNebula },
  { name: "Star Trails", draw: drawStarTrails },
  { name: "Meteors", draw: drawMeteors },
];
