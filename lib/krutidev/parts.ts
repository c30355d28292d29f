/** Cuts a word into the parts that could each be in their own font, and weighs each part. */
import { englishOdds, listedOdds, SEPARATORS } from "./key-model";
import { memoize, memoizeWords } from "./memo";
import { findAddress, shapeOdds, SURE } from "./shapes";
import { DEVANAGARI, LATIN_LETTER } from "./text";
import type { Variant } from "./types";
import { wordReaderFor, type WordReader } from "./words";

export interface Part {
  keys: string;
  kind: "letters" | "figures" | "separator" | "unicode";
  /** The log-odds that it is not KrutiDev. */
  odds: number;
}

export interface PartReader {
  whole(keys: string): readonly Part[];
  /** For the last word of a line, which may be half-typed. */
  open(keys: string): readonly Part[];
}

/** Separators that English uses too. The others, such as ¼, are always KrutiDev. */
const SEPARATOR_ODDS: Record<string, number> = { "-": -0.3, "&": -1, "%": -1, "*": -1, $: -1 };
const AT_SEPARATOR = new RegExp(`(\\d%(?!\\d)|[${SEPARATORS.replace(/[\]\\]/g, "\\$&")}])`);
/** Unicode Hindi, with the punctuation and digits that touch it. */
const AT_UNICODE = /([^A-Za-z\u00a1-\u00ff]*[\u0900-\u097f][^A-Za-z\u00a1-\u00ff]*)/;
/** One English word, with its own punctuation. */
const ONE_WORD = /^[("'“‘[]*[A-Za-z][a-z]*[.,;:!?)"'”’]*$/;
const OWN_PUNCTUATION = /^[("'“‘[]+|[.,;:!?)"'”’]+$/g;
/** Where the font may change without a separator: at Latin punctuation, or beside capitals. */
const FONT_CHANGES = /[.,:/()]|[A-Z]{2,}|\d+/g;
const LONGEST_GLUED = 48;
/** Each side of such a change must be this clear. */
const CLEAR = 5;

function wordOdds(keys: string, read: WordReader): number {
  const { odds } = read(keys);
  if (!ONE_WORD.test(keys)) return odds;
  const bare = keys.replace(OWN_PUNCTUATION, "");
  return bare === keys ? odds : Math.max(odds, (listedOdds(bare) ?? -SURE) - 3);
}

function weigh(keys: string, read: WordReader): Part {
  const kind = LATIN_LETTER.test(keys) ? "letters" : "figures";
  return { keys, kind, odds: shapeOdds(keys) ?? wordOdds(keys, read) };
}

/** English and Hindi typed with nothing between them, as in `Form.izi=` or `PDFesa`. */
function splitGlued(whole: Part, read: WordReader): Part[] {
  const { keys } = whole;
  if (whole.kind !== "letters" || keys.length < 4 || keys.length > LONGEST_GLUED) return [whole];
  if (read(keys).plain || !/[a-z]/.test(keys) || ONE_WORD.test(keys)) return [whole];

  if (/[a-z\d)]A$/.test(keys)) {
    const sentence = splitGlued(weigh(keys.slice(0, -1), read), read);
    if (sentence[sentence.length - 1]!.odds < CLEAR)
      return sentence.length > 1 ? [...sentence, danda] : [whole];
    return [...sentence, danda];
  }

  let best = [whole];
  let bestGain = Math.abs(whole.odds) + CLEAR;
  FONT_CHANGES.lastIndex = 0;
  for (let match; (match = FONT_CHANGES.exec(keys));) {
    for (const at of [match.index, match.index + match[0].length]) {
      if (at === 0 || at === keys.length) continue;
      const left = weigh(keys.slice(0, at), read);
      const right = weigh(keys.slice(at), read);
      const [hindi, english] = left.odds < right.odds ? [left, right] : [right, left];
      const gain = english.odds - hindi.odds;
      if (hindi.odds > -CLEAR || english.odds < CLEAR || gain <= bestGain) continue;
      if (read(hindi.keys).faults > 0) continue;
      best = [left, right];
      bestGain = gain;
    }
  }
  return best;
}

const danda: Part = { keys: "A", kind: "separator", odds: -SURE };

function splitKeys(keys: string, read: WordReader): Part[] {
  const address = findAddress(keys);
  if (address) {
    return [
      ...splitKeys(keys.slice(0, address.start), read),
      { keys: keys.slice(address.start, address.end), kind: "letters", odds: SURE },
      ...splitKeys(keys.slice(address.end), read),
    ];
  }
  const parts: Part[] = [];
  for (const piece of keys.split(AT_SEPARATOR)) {
    if (piece === "") continue;
    if (piece.length === 1 && SEPARATORS.includes(piece)) {
      parts.push({ keys: piece, kind: "separator", odds: SEPARATOR_ODDS[piece] ?? -SURE });
    } else {
      parts.push(...splitGlued(weigh(piece, read), read));
    }
  }
  return parts;
}

function splitWord(keys: string, read: WordReader): Part[] {
  if (!DEVANAGARI.test(keys)) return splitKeys(keys, read);
  const pieces = LATIN_LETTER.test(keys) ? keys.split(AT_UNICODE) : [keys];
  return pieces.flatMap((piece): Part[] =>
    DEVANAGARI.test(piece)
      ? [{ keys: piece, kind: "unicode", odds: SURE }]
      : splitKeys(piece, read),
  );
}

/** A beginning that Hindi could complete is not English, unless its neighbours are. */
function leaveOpen(parts: readonly Part[], read: WordReader): readonly Part[] {
  const last = parts[parts.length - 1];
  if (!last || last.odds <= 0 || last.odds >= SURE) return parts;
  const odds = last.keys.length === 1 ? 0 : englishOdds(last.keys, read(last.keys).faults, true);
  return odds < last.odds ? [...parts.slice(0, -1), { ...last, odds: Math.max(odds, 0) }] : parts;
}

export const partReaderFor = memoize((variant: Variant): PartReader => {
  const read = wordReaderFor(variant);
  const whole = memoizeWords((keys) => splitWord(keys, read));
  return { whole, open: (keys) => leaveOpen(whole(keys), read) };
});
