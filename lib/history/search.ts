import type { Entry } from "./entry";

/** Evens out what looks the same: normal forms, joiners, curly quotes and runs of spaces. */
function plain(text: string): string {
  return text
    .replace(/[\u200b-\u200d\ufeff]/g, "")
    .normalize("NFC")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s{2,}|[^\S ]/g, " ");
}

const searchTexts = new WeakMap<Entry, { keys: string; unicode: string }>();

/** Worked out once for an entry. Call it ahead of time to make the first search quick too. */
export function searchTextOf(entry: Entry) {
  let text = searchTexts.get(entry);
  if (!text) {
    const { direction, input, output } = entry;
    const [keys, unicode] = direction === "k2u" ? [input, output] : [output, input];
    text = { keys: plain(keys), unicode: plain(unicode).toLowerCase() };
    searchTexts.set(entry, text);
  }
  return text;
}

/** Case counts on the KrutiDev side, where `d` and `D` are different letters. */
export function searchEntries(entries: readonly Entry[], query: string): readonly Entry[] {
  const wanted = plain(query).trim();
  if (wanted === "") return entries;
  const anyCase = wanted.toLowerCase();
  return entries.filter((entry) => {
    const { keys, unicode } = searchTextOf(entry);
    return keys.includes(wanted) || unicode.includes(anyCase);
  });
}
