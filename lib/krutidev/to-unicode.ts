import { emptyTally, type ConvertedBlock, type Tally } from "./block";
import { overrule } from "./choices";
import type { Words } from "./chain";
import { findKept, type KeptRange } from "./kept";
import { isDoubtful, voteOf, type Sibilant } from "./sibilants";
import { countChanakya, countUnusual } from "./suspicion";
import { splitWords } from "./text";
import type { Choice, Stretch, Variant } from "./types";
import { canTakeSign, wordReaderFor, type Word, type WordReader } from "./words";

/** Converts a block of KrutiDev: read each word, find what to keep, then put the output together. */
export function toUnicode(
  source: string,
  variant: Variant,
  guessing: boolean,
  choices: readonly Choice[],
): ConvertedBlock {
  const read = wordReaderFor(variant);
  const tally = emptyTally();
  const words = readWords(source, read, tally);
  const ranges = overrule(source, findKept(words, variant, guessing), choices);
  return assemble(words, ranges, read, tally);
}

function readWords(source: string, read: WordReader, tally: Tally): Words {
  const tokens = splitWords(source);
  const count = tokens.length;
  // Each word takes its token's place, since Hermes is slow to fill a new array.
  const words = tokens as unknown[] as Word[];
  const starts = new Int32Array(count);
  const unusual: number[] = [];
  const { known, learn } = read;
  let blanks = 0;
  for (let index = 0, start = 0; index < count; index++) {
    const keys = tokens[index]!;
    const word = known.get(keys) || learn(keys);
    words[index] = word;
    starts[index] = start;
    start += keys.length + 1;
    if (!keys) blanks++;
    if (word.plain) continue;
    unusual.push(index);
    countUnusual(word, tally);
  }
  tally.size = count - blanks;
  tally.chanakya = countChanakya(source);
  return { source, words, starts, unusual };
}

function assemble(text: Words, ranges: readonly KeptRange[], read: WordReader, tally: Tally) {
  const { source, words, starts } = text;
  const kept: Stretch[] = [];
  const doubts: Sibilant[] = [];
  let output = "";
  let index = 0;
  let at = 0;

  for (let done = 0; done <= ranges.length; done++) {
    const range = ranges[done];
    const limit = range ? range.start : source.length;

    // The KrutiDev up to the next kept range.
    while (starts[index + 1]! <= at) index++;
    while (at < limit) {
      let word = words[index]!;
      // Most words are whole, with nothing more to settle.
      if (at === starts[index]) {
        for (let next; (next = starts[index + 1]!) < limit; at = next) {
          const following = words[index + 1]!;
          if (following.headless || word.sibilants) break;
          output += word.text + source[next - 1];
          word = following;
          index++;
        }
      }
      const isCut = at !== starts[index];
      let end = starts[index]! + word.keys.length;
      if (isCut || end > limit) word = read(source.slice(at, (end = Math.min(end, limit))));
      index++;

      if (words[index]?.headless && canTakeSign(word)) {
        let keys = word.keys;
        for (; words[index]?.headless && end + 1 < limit && isSpace(source[end]); index++) {
          const tail = words[index]!.keys.slice(0, limit - end - 1);
          keys += tail;
          end += tail.length + 1;
        }
        word = read(keys);
      }

      if (word.sibilants) noteSibilants(word.sibilants, output.length, doubts, tally);
      output += end < limit ? word.text + source[end] : word.text;
      at = end + 1;
    }
    if (!range) break;

    const outputStart = output.length;
    const { start, end } = range;
    output += source.slice(start, end).normalize("NFC");
    if (range.latin) kept.push({ start, end, outputStart, outputEnd: output.length });
    at = end;
    index = Math.max(0, index - 1);
  }
  return { output, kept, undrawable: [], doubts, tally };
}

function isSpace(char: string | undefined): boolean {
  return char === " " || char === "\u00a0";
}

function noteSibilants(found: readonly Sibilant[], at: number, doubts: Sibilant[], tally: Tally) {
  for (const sibilant of found) {
    if (isDoubtful(sibilant)) doubts.push({ ...sibilant, at: at + sibilant.at });
    else tally[voteOf(sibilant)]++;
  }
}
