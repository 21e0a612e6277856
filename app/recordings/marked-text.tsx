import { Fragment } from "react";
import { Text as NativeText } from "react-native";

import type { TextRange } from "@/lib/transcripts/search";

/** Renders inside a `Text`, with each of the ordered `ranges` highlighted. */
export function MarkedText({ text, ranges }: { text: string; ranges: TextRange[] }) {
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <NativeText testID="search-match" className="rounded bg-highlight text-ink">
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}
