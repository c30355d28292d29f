import { glyphsFor, Note, Role, type Glyphs } from "./glyphs";
import { englishOdds, listedOdds } from "./key-model";
import { memoize, memoizeWords } from "./memo";
import { settlePunctuation } from "./punctuation";
import { readKeys } from "./read-keys";
import { spellSibilants, type Sibilant } from "./sibilants";
import type { Variant } from "./types";

/** Keys without a space among them, and all that can be told of them without their neighbours. */
export interface Word {
  keys: string;
  /** The keys read as KrutiDev. */
  text: string;
  faults: number;
  /** The log-odds that some part of it is English. */
  odds: number;
  /** Nearly every word is plainly Hindi, and needs no second look. */
  plain: boolean;
  /** It begins with a sign, so it may be the end of the word before. */
  headless: boolean;
  sibilants: readonly Sibilant[] | undefined;
}

export type WordReader = (keys: string) => Word;

const PLAIN_BELOW = -2;

function startsWithSign(keys: string, glyphs: Glyphs): boolean {
  const role = glyphs[keys.charCodeAt(0)]?.role;
  return role === Role.sign || role === Role.subjoined || role === Role.nukta;
}

function readWord(keys: string, glyphs: Glyphs): Word {
  let reading = readKeys(keys, glyphs);
  // Some systems store Å as A and a ring.
  const composed = reading.notes & Note.foreign ? keys.normalize("NFC") : keys;
  if (composed !== keys) reading = readKeys(composed, glyphs);

  let { text, faults, notes } = reading;
  let sibilants: Sibilant[] | undefined;
  if (notes !== 0 || faults !== 0) {
    if (notes & Note.foreign || faults !== 0) text = text.normalize("NFC");
    if (notes & Note.punctuation) text = settlePunctuation(text);
    if (notes & Note.sibilant) text = spellSibilants(text, (sibilants = []));
  }

  const odds = listedOdds(keys) ?? englishOdds(composed, faults);
  const plain = odds < PLAIN_BELOW && faults === 0 && notes < Note.figure;
  const headless = faults !== 0 && startsWithSign(keys, glyphs);
  return { keys, text, faults, odds, plain, headless, sibilants };
}

export const wordReaderFor = memoize((variant: Variant): WordReader => {
  const glyphs = glyphsFor(variant);
  return memoizeWords((keys) => readWord(keys, glyphs));
});

/** Whether a space that is followed by a sign falls inside a word, as in text copied from PDFs. */
export function canTakeSign({ text }: Word): boolean {
  const last = text.charCodeAt(text.length - 1);
  return last > 0x900 && last < 0x964;
}
