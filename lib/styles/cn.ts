import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { FONT_SIZES } from "@/constants/tokens";

const mergeClasses = extendTailwindMerge({
  extend: { classGroups: { "font-size": [{ text: Object.keys(FONT_SIZES) }] } },
});

/** Joins class names. Of two that set the same property, the later one wins. */
export function cn(...classNames: ClassValue[]): string {
  return mergeClasses(clsx(classNames));
}
