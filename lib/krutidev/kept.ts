/**
 * Finds what is not KrutiDev. Around each word that might not be, the parts of its neighbours
 * form a chain, and the likeliest labelling of the chain wins (Viterbi): each part that is kept
 * earns its odds, and each change of font costs a little.
 */
import { partReaderFor, type Part, type PartReader } from "./parts";
import { SURE } from "./shapes";
import { isLineEnd } from "./text";
import type { Variant } from "./types";
import { canTakeSign, wordReaderFor, type Word, type WordReader } from "./words";

export interface KeptRange {
  start: number;
  end: number;
  /** Latin text, which the user may flip. Otherwise Unicode Hindi or its punctuation. */
  latin: boolean;
}

/** A block cut into words. */
export interface Words {
  source: string;
  words: readonly Word[];
  starts: readonly number[];
  /** The indexes of the words that are not plain. */
  unusual: readonly number[];
}

/** The cost of a change of font, in log-odds. */
const CHANGE = { atSpace: 3, inWord: 4, atSeparator: 1.5, atLineEnd: 2.5 };
/** No neighbours can make English of a word below this. */
const SURELY_HINDI = -2 * CHANGE.atSpace - 1;
/** A line with this many English words, and no sure Hindi, is taken to be English to its ends. */
const ENGLISH_LINE = 3;

interface Link {
  part: Part;
  start: number;
  odds: number;
  /** The cost of changing font just before it. */
  change: number;
}

export function findKept(text: Words, variant: Variant, guessing: boolean): KeptRange[] {
  const { source, words, starts } = text;
  const read = wordReaderFor(variant);
  const parts = partReaderFor(variant);
  const startsLine = (index: number) => isLineEnd(source, (starts[index] ?? Infinity) - 1);
  const mayBeKept = ({ plain, odds, keys }: Word) =>
    !plain || odds > SURELY_HINDI || keys.length < 2 || odds === -Infinity;

  const ranges: KeptRange[] = [];
  let last = -1;
  for (const index of text.unusual) {
    if (index <= last || !parts.whole(words[index]!.keys).some(({ odds }) => odds > 0)) continue;
    let first = index;
    while (!startsLine(first) && mayBeKept(words[first - 1]!)) first--;
    for (last = index; !startsLine(last + 1) && mayBeKept(words[last + 1]!);) last++;

    const chain = linkParts(text, first, last, parts, read);
    if (!guessing) keepUnicodeOnly(chain);
    const isLine = startsLine(first) && startsLine(last + 1);
    const lineEnd = isLine && isEnglishLine(chain) ? -CHANGE.atLineEnd : CHANGE.atLineEnd;
    chain[0]!.change = startsLine(first) ? lineEnd : CHANGE.atSpace;
    const kept = likeliest(chain, startsLine(last + 1) ? lineEnd : CHANGE.atSpace);
    collectRanges(chain, kept, ranges);
  }
  return ranges;
}

function linkParts(text: Words, first: number, last: number, parts: PartReader, read: WordReader) {
  const { source, words, starts } = text;
  const chain: Link[] = [];
  let previous: Part | undefined;
  for (let index = first; index <= last; index++) {
    const word = words[index]!;
    let start = starts[index]!;
    const isOpen = isLineEnd(source, start + word.keys.length);
    let change = CHANGE.atSpace;
    for (const part of isOpen ? parts.open(word.keys) : parts.whole(word.keys)) {
      let odds = part.odds;
      if (word.headless && start === starts[index] && index > 0 && !isLineEnd(source, start - 1)) {
        odds = Math.min(odds, strayOdds(words[index - 1]!, part, read));
      }
      if (part.odds === -SURE || previous?.odds === -SURE) change = CHANGE.atSeparator;
      chain.push({ part, start, odds, change });
      previous = part;
      start += part.keys.length;
      change = CHANGE.inWord;
    }
  }
  return chain;
}

/** The odds that a part is English, rather than the end of the word before a stray space. */
function strayOdds(before: Word, part: Part, read: WordReader): number {
  if (!canTakeSign(before) || before.odds > 5) return SURE;
  const joined = read(before.keys + part.keys);
  if (joined.faults > 0) return SURE;
  return joined.odds - Math.min(before.odds, 0) + 4;
}

function keepUnicodeOnly(chain: Link[]) {
  for (const link of chain) {
    if (link.part.kind === "letters") link.odds = -SURE;
    else if (link.part.kind !== "unicode") link.odds = Math.min(link.odds, 0);
  }
}

function isEnglishLine(chain: readonly Link[]): boolean {
  let count = 0;
  for (const { odds } of chain) if (odds > CHANGE.atSpace) count++;
  return count >= ENGLISH_LINE;
}

/** Which links to keep. `exit` is the cost of the change of font after the last one. */
function likeliest(chain: readonly Link[], exit: number): boolean[] {
  // Forwards: how much better the best labelling is if this link is kept than if it is not.
  const leads: number[] = [];
  let lead = 0;
  chain.forEach(({ odds, change }, index) => {
    lead = odds + (index === 0 ? -change : Math.max(-change, Math.min(change, lead)));
    leads[index] = lead;
  });
  // Backwards: follow the next link, unless the lead pays for a change.
  const kept = new Array<boolean>(chain.length);
  let pull = -exit;
  for (let index = chain.length - 1; index >= 0; index--) {
    kept[index] = leads[index]! + pull > 0;
    pull = kept[index] ? chain[index]!.change : -chain[index]!.change;
  }
  return kept;
}

function collectRanges(chain: readonly Link[], kept: readonly boolean[], ranges: KeptRange[]) {
  const hasUnicode = chain.some(({ part }) => part.kind === "unicode");
  let range: KeptRange | undefined;
  chain.forEach(({ part, start }, index) => {
    if (!kept[index]) {
      range = undefined;
      return;
    }
    const latin = !hasUnicode || part.kind === "letters";
    const end = start + part.keys.length;
    if (range?.latin === latin) range.end = end;
    else ranges.push((range = { start, end, latin }));
  });
}
