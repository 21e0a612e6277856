/** Lower-case letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
  "&": " and ",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'’‘`ʼ]/g;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+|[\p{S}%_#@*\\]/gu;

/** Splits `text` into lower-case words without accents or apostrophes. A symbol such as `%` is a word. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, "")
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Puts a space before every word, the first included, so that `% word%` matches the start of any word. */
export function buildSearchName(name: string): string {
  return ` ${splitWords(name).join(" ")}`;
}
