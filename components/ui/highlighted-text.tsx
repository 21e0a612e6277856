import { Text as NativeText } from "react-native";

export interface TextRange {
  start: number;
  end: number;
}

/** Renders inside a `Text`, with `range` in the primary colour. */
export function HighlightedText({ text, range }: { text: string; range: TextRange | null }) {
  if (!range) return text;
  return (
    <>
      {text.slice(0, range.start)}
      <NativeText className="font-semibold text-primary">{text.slice(range.start, range.end)}</NativeText>
      {text.slice(range.end)}
    </>
  );
}
