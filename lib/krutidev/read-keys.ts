/**
 * Reads KrutiDev keys as Unicode in one pass, taking the longest run of keys that makes a syllable.
 * Text has few distinct syllables, so each is built by the grammar once and then found in a trie.
 */
import { addGlyph, rolesTaken, spell, type Draft } from "./build-syllable";
import { glyphsFor, Note, Role, type Glyphs } from "./glyphs";
import { memoize } from "./memo";
import { LONGEST_SYLLABLE } from "./syllable";
import type { Variant } from "./types";

export interface Reading {
  text: string;
  /** How many of its syllables are broken. Hindi has few of those, English many. */
  faults: number;
  /** The `Note` bits of all its keys. */
  notes: number;
}

interface Syllable {
  draft: Draft;
  /** Its role as one bit, and the bits of the roles that it takes. */
  role: number;
  takes: number;
  text: string;
  /** Its `Note` bits, and whether it is broken. */
  notes: number;
  /** Added to a key's code, the place in the trie of the syllable that the key makes of this one. */
  branch: number;
}

export interface Syllabary {
  glyphs: Glyphs;
  /** The syllables of one key, by its code. */
  roots: readonly (Syllable | undefined)[];
  trie: Map<number, Syllable>;
  empty: Syllable;
}

/** The trie starts afresh at this size. */
const MOST_SYLLABLES = 4096;
const BRANCH_WIDTH = 0x10000;

let branches = 0;

function syllableOf(draft: Draft): Syllable {
  const { text, broken } = spell(draft);
  const notes = broken ? draft.notes | Note.broken : draft.notes;
  return {
    draft,
    role: 1 << draft.role,
    takes: text.length < LONGEST_SYLLABLE ? rolesTaken(draft) : 0,
    text,
    notes,
    branch: (branches += BRANCH_WIDTH),
  };
}

/** Any other character passes through, and ends a syllable as punctuation does. */
const passing = (letters: string, notes: number) =>
  syllableOf({ role: Role.symbol, letters, signs: 0, notes });

const isSame = (a: Draft, b: Draft) =>
  a.signs === b.signs &&
  a.role === b.role &&
  a.letters === b.letters &&
  a.invisibles === b.invisibles;

function grow({ glyphs, trie }: Syllabary, from: Syllable, code: number): Syllable {
  const draft = addGlyph(from.draft, glyphs[code]!);
  // A doubled mark changes nothing, so a run of them stays in one place.
  const syllable = isSame(draft, from.draft) ? from : syllableOf(draft);
  if (trie.size === MOST_SYLLABLES) trie.clear();
  trie.set(from.branch + code, syllable);
  return syllable;
}

export function readKeys(keys: string, syllabary: Syllabary): Reading {
  const { roots, trie, empty } = syllabary;
  const reading = { text: "", faults: 0, notes: 0 };
  let text = "";
  let syllable = empty;
  for (let at = 0, end = keys.length; at < end; at++) {
    const code = keys.charCodeAt(at);
    const key = roots[code] || passing(keys[at]!, Note.foreign);
    if (syllable.takes & key.role) {
      syllable = trie.get(syllable.branch + code) || grow(syllabary, syllable, code);
      continue;
    }
    text += syllable.text;
    if (syllable.notes) addNotes(reading, syllable.notes);
    syllable = key;
  }
  reading.text = text + syllable.text;
  if (syllable.notes) addNotes(reading, syllable.notes);
  return reading;
}

function addNotes(reading: Reading, notes: number) {
  reading.notes |= notes;
  if (notes & Note.broken) reading.faults++;
}

/** The syllables of these letters with these signs are built in advance. */
const COMMON_LETTERS =
  "d [k x ?k p N t V B M .k r Fk n /k u i Q c Hk e ; j y o 'k \"k l g = iz v , m b";
const COMMON_SIGNS = "k h q w s S ks kS a ka sa ksa Z";

export const syllabaryFor = memoize((variant: Variant): Syllabary => {
  const glyphs = glyphsFor(variant);
  const roots = glyphs.map((glyph) => glyph && syllableOf(glyph));
  const syllabary = { glyphs, roots, trie: new Map<number, Syllable>(), empty: passing("", 0) };
  const signs = COMMON_SIGNS.split(" ");
  for (const letter of COMMON_LETTERS.split(" ")) {
    readKeys(`f${letter}${letter}${signs.join(letter)}`, syllabary);
  }
  return syllabary;
});
