/** Signs that a text is not what the user said it is. */
import type { Tally } from "./block";
import { englishOdds, listedOdds } from "./key-model";
import { DEVANAGARI, LATIN_LETTER, splitWords } from "./text";
import type { Suspicion } from "./types";
import type { Word } from "./words";

/**
 * Chanakya fonts draw क and फ as व and प with a hook typed Q after the matra, and ध in one key.
 * Each sign is found by its rarest keys first, which is quicker than by its pattern.
 */
const CHANAKYA_SIGNS = [
  ["Q", /(?:o[sSqw`]a?|i)Q/],
  ["f/", /f\/[dlr]/],
] as const;
/** Unlike any English word: a capital or one of the upper keys after a small letter. */
const NOT_ENGLISH = /[a-z][A-Z[\]{}|]|[\u00a1-\u00bb\u00c0-\u00ff]/;

export function countChanakya(source: string): number {
  let count = 0;
  for (const [keys, sign] of CHANAKYA_SIGNS) {
    for (let at = source.indexOf(keys); at >= 0; at = source.indexOf(keys, at + 1)) {
      if (sign.test(source.slice(Math.max(0, at - 3), at + 3))) count++;
    }
  }
  return count;
}

/** Counts a word of KrutiDev input that was not plainly Hindi. */
export function countUnusual({ keys, faults }: Word, tally: Tally) {
  if (DEVANAGARI.test(keys)) tally.otherDirection++;
  else if (faults > 0 && NOT_ENGLISH.test(keys)) tally.garbled++;
}

const SAMPLE = 160;
const KRUTIDEV_BELOW = -7;

/** Of the first words of a Latin text, the share that look like KrutiDev. */
export function shareOfKrutiDev(source: string): number {
  const words = splitWords(source.trimStart().slice(0, SAMPLE)).filter((word) =>
    LATIN_LETTER.test(word),
  );
  const hindi = words.filter(
    (word) => (listedOdds(word) ?? englishOdds(word, 0, {})) <= KRUTIDEV_BELOW,
  );
  return hindi.length / (words.length || 1);
}

export function suspicionOf({ size, otherDirection, garbled, chanakya }: Tally): Suspicion | null {
  if (otherDirection > size / 2) return "other-direction";
  if (chanakya > size / 60 || (garbled >= 3 && garbled > size / 5)) return "other-font";
  return null;
}
