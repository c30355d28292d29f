/** Cuts a word into the parts that could each be in their own font, and weighs each part. */
import { SEPARATORS } from "./glyphs";
import { englishOdds, listedOdds } from "./key-model";
import { memoize, memoizeWords } from "./memo";
import { findAddress, isLoneMark, latinEnds, LIKELY, shapeOdds, SURE } from "./shapes";
import { DEVANAGARI, isDigit, LATIN_LETTER } from "./text";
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
const PIECE = new RegExp(PIECES.join("|"), "g");
/** Unicode Hindi, with the punctuation and digits that touch it. */
const AT_UNICODE =
  /((?:^|(?<=[A-Za-z\u00a1-\u00ff]))[^A-Za-z\u00a1-\u00ff\u0900-\u097f]*[\u0900-\u097f][^A-Za-z\u00a1-\u00ff]*)/;

/** The commonest parts, which need none of the finer rules. */
const BARE = /^(?:[A-Za-z][a-z]+|\d+)$/;
const SMALL_LETTER = /[a-z]/;
const ENDS_IN_DANDA = /[a-z\d)]A$/;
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

function weighBare(keys: string, read: WordReader): Part {
  if (isDigit(keys.charCodeAt(0))) return { keys, kind: "figures", odds: 0 };
  return { keys, kind: "letters", odds: read(keys).odds };
}

function weigh(keys: string, read: WordReader): Part {
  const kind = LATIN_LETTER.test(keys) ? "letters" : "figures";
  const byShape = shapeOdds(keys);
  if (byShape !== undefined) return { keys, kind, odds: byShape };
  const { odds } = read(keys);
  const bare = odds < LIKELY ? ONE_WORD.exec(keys)?.[1] : undefined;
  const listed = bare && bare !== keys ? listedOdds(bare) : undefined;
  return { keys, kind, odds: listed === undefined ? odds : Math.max(odds, listed + PUNCTUATED) };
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
      // In `and/or`, the slash is no half of ध.
      if (!ownsChange && weigh(hindi.keys.replace(change, ""), read).odds > 0) continue;
      const gain = english.odds - hindi.odds + (ownsChange ? CLEAR : 0);
      if (gain <= bestGain) continue;
      best = [left, right];
      bestGain = gain;
    }
  }
  return best;
}

/** Keys with no separator among them. */
function splitRun(keys: string, read: WordReader, parts: Part[]) {
  if (BARE.test(keys)) {
    parts.push(weighBare(keys, read));
    return;
  }
  const whole = weigh(keys, read);
  const isOneFont =
    whole.odds === LIKELY ||
    keys.length > LONGEST_GLUED ||
    read(keys).plain ||
    (whole.odds > CLEAR && (ONE_WORD.test(keys) || !SMALL_LETTER.test(keys)));
  if (isOneFont) parts.push(whole);
  else parts.push(...splitMixed(whole, read));
}

function splitMixed(whole: Part, read: WordReader): Part[] {
  const { keys } = whole;
  const inside: Part[] = [];
  if (ENDS_IN_DANDA.test(keys)) {
    splitRun(keys.slice(0, -1), read, inside);
    return inside.some(({ odds }) => odds > 0) ? [...inside, ...mark("A", -SURE)] : [whole];
  }
  const { before, after } = latinEnds(keys);
  if (before + after === 0) return keys.length > 3 ? splitGlued(whole, read) : [whole];
  const end = keys.length - after;
  if (before < end) splitRun(keys.slice(before, end), read, inside);
  return [...mark(keys.slice(0, before), LIKELY), ...inside, ...mark(keys.slice(end), LIKELY)];
}

function weighPiece(piece: string): Part {
  if (SHARED_SEPARATORS.includes(piece)) return { keys: piece, kind: "figures", odds: -0.5 };
  if (piece.endsWith("%")) return { keys: piece, kind: "figures", odds: 0 };
  return { keys: piece, kind: "break", odds: "._–—".includes(piece[0]!) ? LIKELY : -SURE };
}

/** Keys with no address among them. */
function splitAtPieces(keys: string, read: WordReader, parts: Part[]) {
  let from = 0;
  PIECE.lastIndex = 0;
  for (let match; (match = PIECE.exec(keys)); from = PIECE.lastIndex) {
    if (match.index > from) splitRun(keys.slice(from, match.index), read, parts);
    parts.push(weighPiece(match[0]));
  }
  if (from < keys.length) splitRun(keys.slice(from), read, parts);
}

function splitKeys(keys: string, read: WordReader): Part[] {
  const parts: Part[] = [];
  let rest = keys;
  for (let address; (address = findAddress(rest)); rest = rest.slice(address.end)) {
    splitAtPieces(rest.slice(0, address.start), read, parts);
    parts.push({ keys: rest.slice(address.start, address.end), kind: "letters", odds: SURE });
  }
  splitAtPieces(rest, read, parts);
  return parts;
}

function splitWord(keys: string, read: WordReader): Part[] {
  if (BARE.test(keys)) return [weighBare(keys, read)];
  if (isLoneMark(keys)) return [{ keys, kind: "figures", odds: LIKELY }];
  if (!DEVANAGARI.test(keys)) return splitKeys(keys, read);
  const pieces = LATIN_LETTER.test(keys) ? keys.split(AT_UNICODE) : [keys];
  return pieces.flatMap((piece): Part[] =>
    DEVANAGARI.test(piece)
      ? [{ keys: piece, kind: "unicode", odds: SURE }]
      : splitKeys(piece, read),
  );
}

/** Labels such as `Name` and `Marks` fill whole lines of forms, and few Hindi words begin so. */
const LABEL = /^(?:[A-Z][a-z]{3,}|A[a-z]+)$/;
/** Below these odds as a half-typed word, it is left to its neighbours. */
const HINDI_BEGINNING = 3.5;
const UNDECIDED = 0.5;

function openOdds({ keys, kind, odds }: Part, read: WordReader): number {
  if (keys.length === 1 && kind !== "break") return UNDECIDED;
  if (kind !== "letters" || /[\d()]/.test(keys) || (odds > CLEAR + 1 && LABEL.test(keys)))
    return odds;
  const { faults } = read(keys);
  const asBeginning = englishOdds(keys, faults, { open: true });
  if (asBeginning < HINDI_BEGINNING) return UNDECIDED;
  return faults > 0 ? odds : asBeginning;
}

/** A beginning that Hindi could complete is not English, unless its neighbours are. */
function leaveOpen(parts: readonly Part[], read: WordReader): readonly Part[] {
  const last = parts[parts.length - 1];
  if (!last || last.odds <= UNDECIDED || last.odds === SURE) return parts;
  const odds = openOdds(last, read);
  return odds < last.odds ? [...parts.slice(0, -1), { ...last, odds }] : parts;
}

export const partReaderFor = memoize((variant: Variant): PartReader => {
  const read = wordReaderFor(variant);
  const whole = memoizeWords((keys) => splitWord(keys, read));
  return { whole, open: memoizeWords((keys) => leaveOpen(whole(keys), read)) };
});
