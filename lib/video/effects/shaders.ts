/*
 * GLSL ES 1.00, compiled by the Android frame processor and by the browser stand-in.
 *
 * Draw a full-screen triangle strip through `position`, with these uniforms:
 *   frameTexture  the upright camera frame, bottom row first
 *   frameSize     its width and height in pixels
 *   beauty        0 to 1
 *   itemTexture   the AR item with premultiplied alpha, top row first
 *   itemBounds    AR_ITEM_BOUNDS
 *   eyes          x and y of the eye on the frame's left, then of the other, as fractions of the frame from
 *                 its top left corner; all zero hides the item
 */

export type SampleOffset = [x: number, y: number];

const SAMPLE_COUNT = 10;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A Vogel spiral covers the unit disc evenly, so a few samples approximate a dense kernel without banding. */
const SPIRAL_OFFSETS = Array.from({ length: SAMPLE_COUNT }, (_, index): SampleOffset => {
  const radius = Math.sqrt((index + 0.5) / SAMPLE_COUNT);
  return [radius * Math.cos(index * GOLDEN_ANGLE), radius * Math.sin(index * GOLDEN_ANGLE)];
});

export const VERTEX_SHADER = `
attribute vec2 position;
uniform vec2 frameSize;
uniform vec4 eyes;
uniform vec4 itemBounds;
varying vec2 frameCoordinate;
varying vec2 itemCoordinate;
varying vec2 kernelRadius;

const float KERNEL_RADIUS_FRACTION = 0.012;

vec2 getItemCoordinate(vec2 pixel) {
  vec2 eyeLine = (eyes.zw - eyes.xy) * frameSize;
  float squaredEyeDistance = dot(eyeLine, eyeLine);
  if (squaredEyeDistance < 1.0) return vec2(-1.0);

  vec2 offset = pixel - 0.5 * (eyes.xy + eyes.zw) * frameSize;
  vec2 facePoint = vec2(dot(offset, eyeLine), dot(offset, vec2(-eyeLine.y, eyeLine.x))) / squaredEyeDistance;
  return (facePoint - itemBounds.xy) / itemBounds.zw;
}

void main() {
  frameCoordinate = 0.5 * position + 0.5;
  itemCoordinate = getItemCoordinate(vec2(frameCoordinate.x, 1.0 - frameCoordinate.y) * frameSize);
  kernelRadius = KERNEL_RADIUS_FRACTION * min(frameSize.x, frameSize.y) / frameSize;
  gl_Position = vec4(position, 0.0, 1.0);
}
`;

/** A bilateral filter over `sampleOffsets` in the unit disc, applied to skin only, under the AR item. */
export function createFragmentShader(sampleOffsets: SampleOffset[]): string {
  const sampleStatements = sampleOffsets.map(
    ([x, y]) => `sum += getWeightedSample(color, vec2(${x.toFixed(4)}, ${y.toFixed(4)}));`,
  );
  return `
precision highp float;
uniform sampler2D frameTexture;
uniform sampler2D itemTexture;
uniform float beauty;
varying vec2 frameCoordinate;
varying vec2 itemCoordinate;
varying vec2 kernelRadius;

// Samples that differ from the center by this RGB distance have no weight, which keeps eyes and lips sharp.
const float EDGE_DISTANCE = 0.3;
const float GLOW_STRENGTH = 0.22;
// Skin tones differ mostly in luma, and share this ellipse of the CbCr plane.
const vec2 SKIN_CHROMA_CENTER = vec2(-0.085, 0.095);
const vec2 SKIN_CHROMA_RADIUS = vec2(0.11, 0.095);

float getSkinProbability(vec3 color) {
  vec2 chroma = vec2(dot(color, vec3(-0.169, -0.331, 0.5)), dot(color, vec3(0.5, -0.419, -0.081)));
  return 1.0 - smoothstep(0.85, 1.1, length((chroma - SKIN_CHROMA_CENTER) / SKIN_CHROMA_RADIUS));
}

vec4 getWeightedSample(vec3 centerColor, vec2 offset) {
  vec3 color = texture2D(frameTexture, frameCoordinate + offset * kernelRadius).rgb;
  vec3 difference = color - centerColor;
  return vec4(color, 1.0) * max(0.0, 1.0 - dot(difference, difference) / (EDGE_DISTANCE * EDGE_DISTANCE));
}

vec3 retouchSkin(vec3 color) {
  vec4 sum = vec4(color, 1.0);
  ${sampleStatements.join("\n  ")}
  vec3 smoothColor = sum.rgb / sum.a;
  return smoothColor + GLOW_STRENGTH * smoothColor * (1.0 - smoothColor);
}

void main() {
  vec3 color = texture2D(frameTexture, frameCoordinate).rgb;
  float strength = beauty * getSkinProbability(color);
  if (strength > 0.0) color = mix(color, retouchSkin(color), strength);

  if (itemCoordinate == clamp(itemCoordinate, 0.0, 1.0)) {
    vec4 item = texture2D(itemTexture, itemCoordinate);
    color = item.rgb + color * (1.0 - item.a);
  }
  gl_FragColor = vec4(color, 1.0);
}
`;
}

export const FRAGMENT_SHADER = createFragmentShader(SPIRAL_OFFSETS);
