import { AR_ITEM_BOUNDS } from "@/lib/video/effects/item-geometry";
import { FRAGMENT_SHADER, VERTEX_SHADER } from "@/lib/video/effects/shaders";

/** The `eyes` uniform of the shaders. */
export type Eyes = [leftX: number, leftY: number, rightX: number, rightY: number];

export const NO_EYES: Eyes = [0, 0, 0, 0];

const TEXTURE_UNITS = { frameTexture: 0, itemTexture: 1 };

function createProgram(gl: WebGLRenderingContext, fragmentShader: string): WebGLProgram {
  const program = gl.createProgram();
  const sources = [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, fragmentShader],
  ] as const;
  for (const [type, source] of sources) {
    const shader = gl.createShader(type);
    if (!shader) throw new Error("The WebGL context is lost");
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`The effects shaders failed to link: ${gl.getProgramInfoLog(program)}`);
  }
  return program;
}

/** The WebGL counterpart of the Android module's EffectsRenderer, with the same shaders. */
export function createEffectsRenderer(fragmentShader = FRAGMENT_SHADER) {
  const canvas = new OffscreenCanvas(1, 1);
  const context = canvas.getContext("webgl", { alpha: false, antialias: false, depth: false });
  if (!context) throw new Error("Video effects need WebGL, which this browser does not provide");
  const gl = context;
  const program = createProgram(gl, fragmentShader);
  const getUniform = (name: string) => gl.getUniformLocation(program, name);
  gl.useProgram(program);

  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, new Float32Array([-1, -1, 1, -1, -1, 1, 1, 1]), gl.STATIC_DRAW);
  const positionAttribute = gl.getAttribLocation(program, "position");
  gl.enableVertexAttribArray(positionAttribute);
  gl.vertexAttribPointer(positionAttribute, 2, gl.FLOAT, false, 0, 0);
  gl.uniform4fv(getUniform("itemBounds"), AR_ITEM_BOUNDS);
  gl.pixelStorei(gl.UNPACK_PREMULTIPLY_ALPHA_WEBGL, true);

  for (const [name, unit] of Object.entries(TEXTURE_UNITS)) {
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    gl.uniform1i(getUniform(name), unit);
  }

  function uploadTexture(unit: number, image: TexImageSource): void {
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.pixelStorei(gl.UNPACK_FLIP_Y_WEBGL, unit === TEXTURE_UNITS.frameTexture);
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, image);
  }

  return {
    setItemImage: (image: HTMLImageElement) => uploadTexture(TEXTURE_UNITS.itemTexture, image),

    /** Returns a new frame. The caller closes both. */
    renderFrame(frame: VideoFrame, beauty: number, eyes: Eyes): VideoFrame {
      const { displayWidth: width, displayHeight: height, timestamp } = frame;
      if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
      uploadTexture(TEXTURE_UNITS.frameTexture, frame);
      gl.viewport(0, 0, width, height);
      gl.uniform2f(getUniform("frameSize"), width, height);
      gl.uniform1f(getUniform("beauty"), beauty);
      gl.uniform4fv(getUniform("eyes"), eyes);
      gl.drawArrays(gl.TRIANGLE_STRIP, 0, 4);
      return new VideoFrame(canvas, { timestamp });
    },
  };
}
