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

const styleSheet = new CSSStyleSheet();
let fontScale = 1;

/** react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React. */
function findMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(): void {
  styleSheet.replaceSync("");
  if (fontScale === 1) return;
  const measurements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR), (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(fontScale, findMaxFontScale(element)) };
  });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.dataset.scaledText = "";
    element.style.setProperty("--font-size", `calc(${fontSize} * ${scale})`);
    element.style.setProperty("--line-height", `calc(${lineHeight} * ${scale})`);
  }
  styleSheet.replaceSync(SCALED_TEXT_RULE);
}

/** Returns a function that sets the system's font scale, which a browser does not have. Call before the first render. */
export function startFontScaleSimulation(): (scale: number) => void {
  document.adoptedStyleSheets.push(styleSheet);
  new MutationObserver(() => fontScale !== 1 && scaleText()).observe(document.body, {
    childList: true,
    subtree: true,
  });
  Dimensions.addEventListener("change", ({ window }) => (window.fontScale = fontScale));

  return function setFontScale(scale) {
    fontScale = scale;
    visualViewport?.dispatchEvent(new Event("resize"));
    scaleText();
  };
}
