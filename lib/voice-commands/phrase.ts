import { splitSearchWords } from "@/lib/contacts/contact-search";

/** Each spelled-out form and its contraction, without the apostrophe that `splitSearchWords` drops. */
const CONTRACTIONS: [RegExp, string][] = [
  [/\bi am\b/g, "im"],
  [/\b(i|we|you) will\b/g, "$1ll"],
  [/\b(i|we|you) have\b/g, "$1ve"],
  [/\b(we|you|they) are\b/g, "$1re"],
  [/\b(it|that|what|who|there) is\b/g, "$1s"],
  [/\bcan ?not\b/g, "cant"],
  [/\bwill not\b/g, "wont"],
  [/\b(do|does|did|is|could) not\b/g, "$1nt"],
  [/\bokay\b/g, "ok"],
];

/** The form in which phrases are compared: no case, accents or punctuation, and every contraction applied. */
export function normalizePhrase(text: string): string {
  const words = splitSearchWords(text.replace(/[.…](?=\p{L}{2})/gu, " ").replace(/&/g, " and "));
  const phrase = words
    .map((word) => word.replace(/[^\p{L}\p{M}\p{N}]/gu, ""))
    .filter(Boolean)
    .join(" ");
  return CONTRACTIONS.reduce(
    (result, [pattern, contraction]) => result.replace(pattern, contraction),
    phrase,
  );
}

/** `name` and `reply` are normalized. */
export type VoiceCommand =
  { type: "call"; name: string } | { type: "answer" } | { type: "decline"; reply: string };

/** Returns null unless the whole utterance is a command, so that a word in passing does nothing. */
export function parseCommand(utterance: string): VoiceCommand | null {
  const phrase = normalizePhrase(utterance);
  if (phrase === "answer") return { type: "answer" };
  const name = phrase.match(/^call (.+)$/)?.[1];
  if (name) return { type: "call", name };
  const reply = phrase.match(/^declined? with (.+)$/)?.[1];
  return reply ? { type: "decline", reply } : null;
}
