import { Dimensions, type TextProps } from "react-native";

/** The part of React's internal node that holds a component's props. */
interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = "[dir=auto], input, textarea";
const SCALED_TEXT_RULE = `[data-scaled-text] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}`;

let stopSimulation = () => {};

/** react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React. */
function findMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(styleElement: HTMLStyleElement, fontScale: number): void {
  styleElement.textContent = "";
  const measurements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR), (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(fontScale, findMaxFontScale(element)) };
  });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.dataset.scaledText = "";
    element.style.setProperty("--font-size", `calc(${fontSize} * ${scale})`);
    element.style.setProperty("--line-height", `calc(${lineHeight} * ${scale})`);
  }
  styleElement.textContent = SCALED_TEXT_RULE;
}

function startSimulation(fontScale: number): () => void {
  const styleElement = document.head.appendChild(document.createElement("style"));
  const observer = new MutationObserver(() => scaleText(styleElement, fontScale));
  const subscription = Dimensions.addEventListener("change", ({ window }) => (window.fontScale = fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
  scaleText(styleElement, fontScale);
  return () => {
    observer.disconnect();
    subscription.remove();
    styleElement.remove();
  };
}

/** Simulates the system's font scale in a browser, which has no such setting. */
export function setFontScale(fontScale: number): void {
  stopSimulation();
  stopSimulation = fontScale === 1 ? () => {} : startSimulation(fontScale);
  // Makes `useWindowDimensions` read the scale.
  visualViewport?.dispatchEvent(new Event("resize"));
}
