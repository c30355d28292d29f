import { Note, Role } from "./glyphs";
import { englishOdds, listedOdds } from "./key-model";
import { memoize, memoizeWords, type WordCache } from "./memo";
import { settlePunctuation } from "./punctuation";
import { readKeys, syllabaryFor, type Syllabary } from "./read-keys";
import { spellSibilants, type Sibilant } from "./sibilants";
import { LATIN_LETTER } from "./text";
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

export type WordReader = WordCache<Word>;

const PLAIN_BELOW = -2;
const TO_THE_END = {};
/** No common English word sinks this low part of the way through. */
const UNTIL_SETTLED = { floor: -10.5 };
/** Beside a digit, these may be Latin: `1,000`, `10:30`, `5cm`, `B2`, `No.2`. */
const LATIN_BY_DIGIT = /\d[,:–—A-Za-z]|[B-Z.–—][1-9]/;

function startsWithSign(keys: string, { glyphs }: Syllabary): boolean {
  const role = glyphs[keys.charCodeAt(0)]?.role;
  return role === Role.sign || role === Role.subjoined || role === Role.nukta;
}

function readWord(keys: string, syllabary: Syllabary): Word {
  let { text, faults, notes } = readKeys(keys, syllabary);
  const mayChangeFont = notes & ~(Note.sibilant | Note.punctuation);
  let odds = englishOdds(keys, faults, mayChangeFont ? TO_THE_END : UNTIL_SETTLED);
  if (odds > UNTIL_SETTLED.floor || keys.length < 4) odds = listedOdds(keys) ?? odds;
  let plain = odds < PLAIN_BELOW;
  let headless = false;
  let sibilants: Sibilant[] | undefined;

  if (notes !== 0 && notes !== Note.separator) {
    // Some systems store Å as A and a ring.
    const composed = notes & Note.foreign ? keys.normalize("NFC") : keys;
    if (composed !== keys) return { ...readWord(composed, syllabary), keys };

    if (notes & (Note.foreign | Note.broken)) text = text.normalize("NFC");
    if (notes & Note.punctuation) text = settlePunctuation(text);
    if (notes & Note.sibilant) text = spellSibilants(text, (sibilants = []));
    headless = faults !== 0 && startsWithSign(keys, syllabary);
    if (notes & (Note.bracket | Note.foreign | Note.broken)) {
      plain = false;
    } else if (notes & Note.digit) {
      // A number goes with its neighbours.
      const isNumber = !LATIN_LETTER.test(keys);
      if (isNumber) odds = 0;
      plain = (plain || isNumber) && !LATIN_BY_DIGIT.test(keys);
    }
  }
  return { keys, text, faults, odds, plain, headless, sibilants };
}

export const wordReaderFor = memoize((variant: Variant): WordReader => {
  const syllabary = syllabaryFor(variant);
  return memoizeWords((keys) => readWord(keys, syllabary));
});

/** Whether a space that is followed by a sign falls inside a word, as in text copied from PDFs. */
export function canTakeSign({ text }: Word): boolean {
  const last = text.charCodeAt(text.length - 1);
  return last > 0x900 && last < 0x964;
}
