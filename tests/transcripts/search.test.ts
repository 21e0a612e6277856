import { createSnippet, findMatches } from "@/lib/transcripts/search";

test.each([
  { text: "Thursday, or next thursday", query: "THURSDAY", expected: ["Thursday", "thursday"] },
  { text: "Meet at the café", query: "cafe", expected: ["café"] },
  { text: "Meet at the cafe\u0301 today", query: "café", expected: ["cafe\u0301"] },
  { text: "Œuvre and more", query: "more", expected: ["more"] },
  { text: "I’ll bring it", query: "i'll", expected: ["I’ll"] },
  { text: "🎉 party time", query: " party   time ", expected: ["party time"] },
  { text: "It costs $5 (or so)", query: "$5 (", expected: ["$5 ("] },
  { text: "목요일에 만나요", query: "목요일", expected: ["목요일"] },
  { text: "Anything", query: "  ", expected: [] },
])("finds $expected for $query in $text", ({ text, query, expected }) => {
  expect(findMatches([{ text }], query).map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

test("starts a snippet at a word shortly before the match", () => {
  const { text, range } = createSnippet(
    [{ text: "Hello" }, { text: "I can book a table for seven people" }],
    "seven",
  );

  expect([text, text.slice(range.start, range.end)]).toEqual(["…a table for seven people", "seven"]);
});
