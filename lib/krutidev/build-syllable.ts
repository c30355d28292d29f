/** The syllable grammar for reading: which keys a syllable can still take, and what they do to it. */
import { Role, type Glyph } from "./glyphs";
import { memoize } from "./memo";
import { HALANT, MATRAS, NUKTA, RAKAR, REPH, Sign, spellSigns } from "./syllable";

/** A syllable as far as it has been typed. One glyph alone is the shortest. */
export interface Draft extends Glyph {
  /** Characters without a picture that fell inside it. They pass through after it. */
  invisibles?: string;
}

const TRAILING_MATRAS = MATRAS & ~Sign.shortI;

const only = (...roles: number[]) => roles.reduce((bits, role) => bits | (1 << role), 0);
const MARKS = [Role.sign, Role.invisible];
const TAKES = {
  nothing: only(),
  signs: only(...MARKS),
  afterLetter: only(...MARKS, Role.subjoined, Role.nukta),
  afterHalf: only(...MARKS, Role.subjoined, Role.nukta, Role.letter, Role.half),
  afterShortI: only(...MARKS, Role.leadingSign, Role.letter, Role.half),
};

/** One bit for each role whose keys add to the syllable. Any other key begins the next one. */
export function rolesTaken({ role, signs }: Draft): number {
  const hasMatra = signs & TRAILING_MATRAS;
  if (role === Role.letter)
    return signs & Sign.halant && !hasMatra ? TAKES.afterHalf : TAKES.afterLetter;
  if (role === Role.half) return hasMatra ? TAKES.afterLetter : TAKES.afterHalf;
  if (role === Role.leadingSign && !hasMatra) return TAKES.afterShortI;
  return role === Role.symbol || role === Role.invisible ? TAKES.nothing : TAKES.signs;
}

export function addGlyph(draft: Draft, glyph: Glyph): Draft {
  let { role, letters, signs, invisibles } = draft;
  switch (glyph.role) {
    case Role.letter:
    case Role.half:
      letters = letters === "" ? glyph.letters : letters + HALANT + glyph.letters;
      signs = (signs & ~Sign.halant) | glyph.signs;
      role = glyph.role;
      break;
    case Role.subjoined:
      if (glyph.letters !== RAKAR || !letters.endsWith(RAKAR)) letters += glyph.letters;
      if (glyph.signs & Sign.halant) role = Role.half;
      break;
    case Role.nukta:
      letters = withNukta(letters);
      break;
    case Role.invisible:
      invisibles = (invisibles ?? "") + glyph.letters;
      break;
    default:
      // A stem completes a half form, and only otherwise is the sign ा.
      if (role === Role.half && glyph.signs & Sign.stem) {
        role = Role.letter;
        signs |= glyph.signs & ~Sign.stem;
      } else signs |= glyph.signs;
  }
  return { role, letters, signs, notes: draft.notes | glyph.notes, invisibles };
}

/** The nukta belongs to the last letter that stands on the line, so not to a rakar. */
function withNukta(cluster: string): string {
  const rakar = cluster.endsWith(RAKAR) ? RAKAR : "";
  const letters = cluster.slice(0, cluster.length - rakar.length);
  const hasOne = letters.slice(-1).normalize("NFD").endsWith(NUKTA);
  return hasOne ? cluster : (letters + NUKTA).normalize("NFC") + rakar;
}

/** The vowels that the font builds from another vowel and a sign. */
const BUILT_VOWELS = new Map([
  ["अा", "आ"],
  ["अो", "ओ"],
  ["अौ", "औ"],
  ["अॉ", "ऑ"],
  ["अॅ", "ॲ"],
  ["एे", "ऐ"],
  ["एॅ", "ऍ"],
]);

const signsText = memoize(spellSigns);

/** The syllable in Unicode. It is broken if it lacks a letter or a stem, or has a matra too many. */
export function spell({ role, letters, signs, invisibles = "" }: Draft): {
  text: string;
  broken: boolean;
} {
  // A matra shows that a half form was meant as the full letter.
  const staysHalf = role === Role.half && !(signs & TRAILING_MATRAS);
  let tail = signsText(staysHalf ? signs | Sign.halant : signs);
  let head = signs & Sign.reph ? REPH + letters : letters;
  if (role === Role.vowel) {
    // The hook of ई is the reph's picture.
    if (head === "र्इ" || head === "र्ई") head = "ई";
    const built = head === letters ? BUILT_VOWELS.get(letters + tail.charAt(0)) : undefined;
    if (built) [head, tail] = [built, tail.slice(1)];
  }
  const matras = tail.length - (signs & (Sign.anusvara | Sign.candrabindu) ? 1 : 0);
  const isWhole = role === Role.vowel || role === Role.symbol || role === Role.invisible;
  const broken = role === Role.letter ? matras > 1 : !isWhole || matras > 0;
  return { text: head + tail + invisibles, broken };
}
