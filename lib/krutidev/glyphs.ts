import { entriesFor, type VariantEntry } from "./mapping";
import { memoize } from "./memo";
import { HALANT, NUKTA, REPH, Sign, signBits } from "./syllable";
import { INVISIBLES } from "./text";
import type { Variant } from "./types";

/** The part that a key plays in a syllable. */
export const Role = {
  /** A full consonant or conjunct. */
  letter: 0,
  /** Signs typed after their cluster. */
  sign: 1,
  /** A consonant without its stem. */
  half: 2,
  /** The short i, alone or with other signs, typed before its cluster. */
  leadingSign: 3,
  vowel: 4,
  /** The rakar or the joining ya, hung on the letter before. */
  subjoined: 5,
  nukta: 6,
  /** Digits and punctuation. */
  symbol: 7,
  /** Has no picture, so it does not end a syllable. */
  invisible: 8,
} as const;

/** Bits for keys that the syllable grammar cannot settle alone. */
export const Note = {
  /** A curly quote, which is श् or ष्. */
  sibilant: 1,
  /** Punctuation that depends on its place in the word. */
  punctuation: 2,
  digit: 4,
  /** Opens or closes a list marker or an aside, which is often English. */
  bracket: 8,
  /** No key of the font. */
  foreign: 16,
  /** Punctuation at which the font may change. */
  separator: 32,
  /** Set on a syllable that breaks the grammar. */
  broken: 64,
} as const;

/** Keys that draw punctuation, and are no part of a word in either font. */
export const SEPARATORS = "¼½ßÞ¿À¾&@]\\^*%$-";

/** Noncharacters that hold a curly quote's place until spelling decides its letter. */
export const SINGLE_QUOTE_LETTER = "\ufdd0";
export const DOUBLE_QUOTE_LETTER = "\ufdd1";
export const ANY_QUOTE_LETTER = /[\ufdd0\ufdd1]/g;

export interface Glyph {
  role: (typeof Role)[keyof typeof Role];
  /** What it adds to the cluster, without a final halant. */
  letters: string;
  signs: number;
  notes: number;
}

/** What each key draws, by character code. */
export type Glyphs = readonly (Glyph | undefined)[];

/** Windows-1252 from 0x80 to 0x9F. Text decoded as Latin-1 has control codes in their place. */
const WINDOWS_1252 = "€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ";
const CODES = 0x2220;

function describe({ unicode, category }: VariantEntry): Omit<Glyph, "notes"> {
  if (unicode === NUKTA) return { role: Role.nukta, letters: NUKTA, signs: 0 };
  if (category === "symbol" || category === "digit" || unicode === "ः") {
    return { role: Role.symbol, letters: unicode, signs: 0 };
  }
  if (category === "vowel") return { role: Role.vowel, letters: unicode, signs: 0 };

  const hasReph = category === "matra" && unicode.startsWith(REPH);
  let letters = hasReph ? unicode.slice(REPH.length) : unicode;
  let signs = hasReph ? Sign.reph : 0;
  for (let bits; (bits = signBits(letters.slice(-1))); letters = letters.slice(0, -1)) {
    signs |= bits;
  }
  if (!letters) return { role: signs & Sign.shortI ? Role.leadingSign : Role.sign, letters, signs };
  if (letters.startsWith(HALANT)) return { role: Role.subjoined, letters, signs };
  return signs === Sign.halant
    ? { role: Role.half, letters, signs: 0 }
    : { role: Role.letter, letters, signs };
}

function glyphOf(entry: VariantEntry): Glyph {
  const { role, letters, signs } = describe(entry);
  const key = entry.kruti;
  if ("‘’“”".includes(key)) {
    const standIn = "‘’".includes(key) ? SINGLE_QUOTE_LETTER : DOUBLE_QUOTE_LETTER;
    return { role, letters: standIn, signs, notes: Note.sibilant };
  }
  let notes = entry.category === "digit" ? Note.digit : 0;
  if ("%AßÞ".includes(key)) notes |= Note.punctuation;
  if ("()¼½".includes(key)) notes |= Note.bracket;
  if (SEPARATORS.includes(key)) notes |= Note.separator;
  return { role, letters, signs, notes };
}

/** Sequences of several keys need no entry: the syllable grammar builds them from these. */
export const glyphsFor = memoize((variant: Variant): Glyphs => {
  const glyphs = new Array<Glyph | undefined>(CODES).fill(undefined);
  // A key that the variant has no use for keeps its meaning from 010.
  for (const entry of [...entriesFor(variant), ...entriesFor("010")]) {
    if (entry.kruti.length === 1) glyphs[entry.kruti.charCodeAt(0)] ??= glyphOf(entry);
  }
  for (let byte = 0; byte < WINDOWS_1252.length; byte++) {
    glyphs[0x80 + byte] = glyphs[WINDOWS_1252.charCodeAt(byte)];
  }
  for (const letters of INVISIBLES) {
    glyphs[letters.charCodeAt(0)] ??= { role: Role.invisible, letters, signs: 0, notes: 0 };
  }
  return glyphs;
});
