import { mkdir } from "node:fs/promises";

import sharp from "sharp";

const OUTPUT_DIRECTORY = "assets/icons";

const BACKGROUND = `
  <linearGradient id="brand" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#0046E0"/><stop offset="0.6" stop-color="#0A72F5"/><stop offset="1" stop-color="#00C8A0"/>
  </linearGradient>
  <rect width="1024" height="1024" rx="CORNER_RADIUS" fill="url(#brand)"/>`;

/** A shield with a cut-out check mark, between two pairs of ringing waves. */
const MARK = `
  <mask id="check">
    <rect width="1024" height="1024" fill="white"/>
    <path d="M432 510l58 58 108-122" fill="none" stroke="black" stroke-width="48" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path mask="url(#check)" fill="white" stroke="white" stroke-width="36" stroke-linejoin="round"
    d="M512 312l160 60v128c0 100-64 178-160 214-96-36-160-114-160-214V372z"/>
  <g fill="none" stroke="white" stroke-width="36" stroke-linecap="round">
    <path d="M272 400a265 265 0 0 0 0 224M752 400a265 265 0 0 1 0 224"/>
    <path d="M192 350a360 360 0 0 0 0 324M832 350a360 360 0 0 1 0 324" opacity="0.55"/>
  </g>`;

function drawBackground(cornerRadius: number): string {
  return BACKGROUND.replace("CORNER_RADIUS", String(cornerRadius));
}

const ICONS = {
  "icon.png": drawBackground(0) + MARK,
  "splash.png": drawBackground(512) + MARK,
  "adaptive-background.png": drawBackground(0),
  // Launchers crop an adaptive icon to its central 61%.
  "adaptive-foreground.png": `<g transform="translate(512 512) scale(0.72) translate(-512 -512)">${MARK}</g>`,
};

async function main(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, content] of Object.entries(ICONS)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
    await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
  }
}

void main();
