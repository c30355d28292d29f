/** Cuts a word into the parts that could each be in their own font, and weighs each part. */
import { englishOdds, listedOdds, SEPARATORS } from "./key-model";
import { memoize, memoizeWords } from "./memo";
import { findAddress, isLoneMark, latinEnds, LIKELY, shapeOdds, SURE } from "./shapes";
import { DEVANAGARI, LATIN_LETTER } from "./text";
import type { Variant } from "./types";
import { wordReaderFor, type WordReader } from "./words";

export interface Part {
  keys: string;
  /** A `break` is punctuation beside which typists often change font. */
  kind: "letters" | "figures" | "break" | "unicode";
  /** The log-odds that it is not KrutiDev. */
  odds: number;
}

export interface PartReader {
  whole(keys: string): readonly Part[];
  /** For the last word of a line, which may be half-typed. */
  open(keys: string): readonly Part[];
}

/** Separators that English uses too. The others, such as ¼, are always KrutiDev. */
const SHARED_SEPARATORS = "-&%*$";
const PIECES = [
  "\\d+%(?!\\d)", // a percentage
  "A+\\d+A+$", // a verse number between dandas
  "[._]{3,}[._…]*", // a line to write on
  "[–—](?=\\d)|(?<=\\d)[–—](?![a-z])", // a dash beside a number
  `[${SEPARATORS.replace(/[\]\\]/g, "\\$&")}]`,
];
const AT_PIECE = new RegExp(`(${PIECES.join("|")})`);
/** Unicode Hindi, with the punctuation and digits that touch it. */
const AT_UNICODE =
  /((?:^|(?<=[A-Za-z\u00a1-\u00ff]))[^A-Za-z\u00a1-\u00ff\u0900-\u097f]*[\u0900-\u097f][^A-Za-z\u00a1-\u00ff]*)/;

/** One English word, with its own punctuation. */
const ONE_WORD = /^[("'“‘[]*([A-Za-z][a-z]*)[.,;:!?)"'”’]*$/;
/** That punctuation also spells Hindi, so a listed word is less sure with it. */
const PUNCTUATED = -3;

/** Where the font may change without a separator: at Latin punctuation, capitals or digits. */
const FONT_CHANGES = /[.,:/()]+|[A-Z]{3,}|\d+/g;
/** Words with faults are tried at all of those; others not at the keys that Hindi is full of. */
const RARE_IN_HINDI = /^(?:[.,:/()]+|[^SWZ\d]+)$/;
const LONGEST_GLUED = 48;
/** Each side of such a change must be this clear. */
const CLEAR = 5;

function weigh(keys: string, read: WordReader): Part {
  const kind = LATIN_LETTER.test(keys) ? "letters" : "figures";
  const { odds } = read(keys);
  const bare = ONE_WORD.exec(keys)?.[1] ?? keys;
  const listed = bare === keys ? undefined : listedOdds(bare);
  return { keys, kind, odds: shapeOdds(keys) ?? Math.max(odds, (listed ?? -SURE) + PUNCTUATED) };
}

const mark = (keys: string, odds: number): Part[] => (keys ? [{ keys, kind: "break", odds }] : []);

/** English and Hindi typed with nothing between them, as in `Form.izi=` or `PDFesa`. */
function splitGlued(whole: Part, read: WordReader): Part[] {
  const { keys } = whole;
  const isWellFormed = read(keys).faults === 0;
  let best = [whole];
  let bestGain = 0;
  for (const { 0: change, index } of keys.matchAll(FONT_CHANGES)) {
    if (isWellFormed && !RARE_IN_HINDI.test(change)) continue;
    for (const at of [index, index + change.length]) {
      if (at === 0 || at === keys.length) continue;
      const left = weigh(keys.slice(0, at), read);
      const right = weigh(keys.slice(at), read);
      const [hindi, english] = left.odds < right.odds ? [left, right] : [right, left];
      if (hindi.odds > -CLEAR || english.odds < CLEAR || read(hindi.keys).faults > 0) continue;
      // What marks the change belongs to the English. Only a faulty word may have it otherwise.
      const ownsChange = english.keys.includes(change);
      if (english.keys.length < 3 || (isWellFormed && !ownsChange)) continue;
      const gain = english.odds - hindi.odds + (ownsChange ? CLEAR : 0);
      if (gain <= bestGain) continue;
      best = [left, right];
      bestGain = gain;
    }
  }
  return best;
}

/** Keys with no separator among them. */
function splitRun(keys: string, read: WordReader): Part[] {
  const whole = weigh(keys, read);
  const isSimple =
    read(keys).plain || (whole.odds > CLEAR && (ONE_WORD.test(keys) || !/[a-z]/.test(keys)));
  if (isSimple || whole.odds === LIKELY || keys.length > LONGEST_GLUED) return [whole];

  if (/[a-z\d)]A$/.test(keys)) {
    const sentence = splitRun(keys.slice(0, -1), read);
    return sentence.some(({ odds }) => odds > 0) ? [...sentence, ...mark("A", -SURE)] : [whole];
  }
  const { before, after } = latinEnds(keys);
  if (before + after > 0) {
    const end = keys.length - after;
    const inside = splitRun(keys.slice(before, end), read);
    return [...mark(keys.slice(0, before), LIKELY), ...inside, ...mark(keys.slice(end), LIKELY)];
  }
  return keys.length > 3 ? splitGlued(whole, read) : [whole];
}

function weighPiece(piece: string): Part {
  if (SHARED_SEPARATORS.includes(piece)) return { keys: piece, kind: "figures", odds: -0.5 };
  if (piece.endsWith("%")) return { keys: piece, kind: "figures", odds: 0 };
  return { keys: piece, kind: "break", odds: /^[._–—]/.test(piece) ? LIKELY : -SURE };
}

function splitKeys(keys: string, read: WordReader): Part[] {
  const parts: Part[] = [];
  let rest = keys;
  for (;;) {
    const address = findAddress(rest);
    rest
      .slice(0, address?.start)
      .split(AT_PIECE)
      .forEach((piece, at) => {
        if (at % 2 === 1) parts.push(weighPiece(piece));
        else if (piece !== "") parts.push(...splitRun(piece, read));
      });
    if (!address) return parts;
    parts.push({ keys: rest.slice(address.start, address.end), kind: "letters", odds: SURE });
    rest = rest.slice(address.end);
  }
}

function splitWord(keys: string, read: WordReader): Part[] {
  if (isLoneMark(keys)) return [{ keys, kind: "figures", odds: LIKELY }];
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
  if (!last || last.odds <= 0 || last.odds === SURE) return parts;
  const isOneKey = last.keys.length === 1 && last.kind !== "break";
  if (!isOneKey && (last.kind !== "letters" || /[\d()]/.test(last.keys))) return parts;
  const odds = isOneKey ? 0 : englishOdds(last.keys, read(last.keys).faults, true);
  return odds < last.odds ? [...parts.slice(0, -1), { ...last, odds: Math.max(odds, 0.1) }] : parts;
}

export const partReaderFor = memoize((variant: Variant): PartReader => {
  const read = wordReaderFor(variant);
  const whole = memoizeWords((keys) => splitWord(keys, read));
  return { whole, open: (keys) => leaveOpen(whole(keys), read) };
});
