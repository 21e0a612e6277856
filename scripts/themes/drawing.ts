import type { Canvas } from "./canvas";

/**
 * One built-in theme. While a call rings, text covers y 0 to 300 and 470 to 640, so a drawing keeps its
 * highest contrast between them.
 */
export interface Drawing {
  name: string;
  /** Defaults to white. */
  textColor?: string;
  /** Defaults to round. */
  buttonStyle?: "round" | "square";
  draw(canvas: Canvas): void;
}
