/**
 * Finds what is not KrutiDev. Around each word that might not be, the parts of its neighbours
 * form a chain, and the likeliest labelling of the chain wins (Viterbi): each part that is kept
 * earns its odds, and each change of font costs a little.
 */
import { CHANGE, linkParts, type Link, type Words } from "./chain";
import { partReaderFor, type Part } from "./parts";
import { SURE } from "./shapes";
import { isLineEnd } from "./text";
import type { Variant } from "./types";
import { wordReaderFor, type Word } from "./words";

export interface KeptRange {
  start: number;
  end: number;
  /** Latin text, which the user may flip. Otherwise Unicode Hindi or its punctuation. */
  latin: boolean;
}

/** No neighbours can make English of a word below this. */
const SURELY_HINDI = -2 * CHANGE.atSpace - 1;
/** A line with this many English words, and no sure Hindi, is taken to be English to its ends. */
const ENGLISH_LINE = 2;

const mayBeLatin = ({ odds }: Part) => odds > 0;

export function findKept(text: Words, variant: Variant, guessing: boolean): KeptRange[] {
  const { source, words, starts } = text;
  const read = wordReaderFor(variant);
  const parts = partReaderFor(variant);
  const startsLine = (index: number) => isLineEnd(source, (starts[index] ?? Infinity) - 1);
  const mayBeKept = ({ plain, odds }: Word) => !plain || odds > SURELY_HINDI || odds === -Infinity;

  const ranges: KeptRange[] = [];
  let last = -1;
  for (const index of text.unusual) {
    if (index <= last || !parts.whole(words[index]!.keys).some(mayBeLatin)) continue;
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
  for (let index = 0; index < chain.length; index++) {
    const { odds, change } = chain[index]!;
    if (index === 0 || lead < -change) lead = -change;
    else if (lead > change) lead = change;
    leads[index] = lead += odds;
  }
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
