/** The parts of neighbouring words in a row, each with its odds in that company. */
import { englishOdds, listedOdds } from "./key-model";
import type { Part, PartReader } from "./parts";
import { LIKELY, shapeOdds, SURE } from "./shapes";
import { isDigit, isLineEnd } from "./text";
import { canTakeSign, type Word, type WordReader } from "./words";

/** A block cut into words. */
export interface Words {
  source: string;
  words: readonly Word[];
  starts: Int32Array;
  /** The indexes of the words that are not plain. */
  unusual: readonly number[];
}

export interface Link {
  part: Part;
  start: number;
  odds: number;
  /** The cost of changing font just before it. */
  change: number;
}

/** The cost of a change of font, in log-odds. */
export const CHANGE = { atSpace: 3, inWord: 4, atBreak: 1.5, atLineEnd: 2.5 };
/** How much rarer a stray space is than a real one. */
const STRAY_SPACE = 4;
/** A word with these odds is English enough to lend its reading to a letter beside it. */
const ENGLISH = 4;
/** Listed or shaped this surely, a word is Latin though it begins with a sign: `S/o`, `SBIN0042`. */
const KNOWN = 8;

const AMPERSAND = /(?:\s&\s|\b[A-Z]{1,2}&[A-Z])$/;

/** The odds that a word and the next are English, rather than one word with a stray space. */
function strayOdds({ source, words, starts }: Words, index: number, read: WordReader): number {
  const head = words[index];
  const tail = words[index + 1];
  if (!tail?.headless || !head || isLineEnd(source, starts[index + 1]! - 1)) return SURE;
  if (!canTakeSign(head) || (head.odds > ENGLISH && head.keys.length > 2)) return SURE;
  if (tail.odds > 2 * CHANGE.atSpace && tail.keys.length > 4) return SURE;
  if (tail.keys.length > 2 && (listedOdds(tail.keys) ?? shapeOdds(tail.keys) ?? 0) >= KNOWN)
    return SURE;
  const joined = read(head.keys + tail.keys);
  if (joined.faults > 0) return SURE;
  // What the tail adds counts too: a Hindi head must not carry an English word in.
  const odds = englishOdds(joined.keys, 0, {});
  return Math.max(odds + STRAY_SPACE, odds - englishOdds(head.keys, 0, {}));
}

/** Keys that mean one thing or another by what is beside them. */
function oddsInPlace(part: Part, start: number, source: string, chain: readonly Link[]): number {
  const previous = chain[chain.length - 1];
  switch (part.keys) {
    case "A": // A danda, unless it labels something or begins a sentence.
      if (previous?.part.keys === "¼" || previous?.part.keys === "&") return LIKELY;
      if (source[start + 1] === "-" && isDigit(source.charCodeAt(start + 2))) return ENGLISH;
      if (isLineEnd(source, start - 1) || previous?.part.keys === "-") return 1;
      return source[start - 1]!.trim() === "" &&
        previous?.part.kind === "letters" &&
        previous.odds > ENGLISH
        ? 1
        : -LIKELY;
    case "&": // A hyphen, unless it stands alone or between initials: R&D.
      return AMPERSAND.test(source.slice(Math.max(0, start - 3), start + 2)) ? part.odds : -SURE;
    case "%": // A colon, unless it stands alone.
      return source[start - 1] === " " ? part.odds : -SURE;
    case "x": // Times, between numbers.
    case "X":
      return isDigit(source.charCodeAt(start - 2)) && isDigit(source.charCodeAt(start + 2))
        ? LIKELY
        : part.odds;
    case "]": // A comma, unless it closes a Latin bracket.
      for (let at = chain.length - 1; at >= 0 && chain[at]!.part.keys !== "]"; at--) {
        if (chain[at]!.odds > ENGLISH && chain[at]!.part.keys.startsWith("[")) return LIKELY;
      }
      return part.odds;
    default:
      return part.odds;
  }
}

export function linkParts(
  text: Words,
  first: number,
  last: number,
  parts: PartReader,
  read: WordReader,
): Link[] {
  const { source, words, starts } = text;
  const chain: Link[] = [];
  let afterBreak = false;
  let asTail = strayOdds(text, first - 1, read);
  for (let index = first; index <= last; index++) {
    const { keys } = words[index]!;
    const asHead = strayOdds(text, index, read);
    const most = Math.min(asTail, asHead);
    asTail = asHead;

    let start = starts[index]!;
    let change = CHANGE.atSpace;
    for (const part of isLineEnd(source, start + keys.length)
      ? parts.open(keys)
      : parts.whole(keys)) {
      const odds = part.keys.length === 1 ? oddsInPlace(part, start, source, chain) : part.odds;
      if (afterBreak || part.kind === "break") change = CHANGE.atBreak;
      chain.push({ part, start, odds: most < odds && odds < SURE ? most : odds, change });
      afterBreak = part.kind === "break";
      start += part.keys.length;
      change = CHANGE.inWord;
    }
  }
  return chain;
}
