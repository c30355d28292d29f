import { Note, Role, type Glyphs } from "./glyphs";
import { memoize } from "./memo";
import { HALANT, MATRAS, NUKTA, RAKAR, REPH, Sign, spellSigns } from "./syllable";

export interface Reading {
  text: string;
  /** Syllables that break the grammar: signs with no letter, two matras, a half form left open. */
  faults: number;
  /** The `Note` bits of all its keys. */
  notes: number;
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

// Plain constants, since Hermes pays for every property that it reads in the loop below.
const { letter: LETTER, sign: SIGN, half: HALF, leadingSign: LEADING, symbol: SYMBOL } = Role;
const { vowel: VOWEL, subjoined: SUBJOINED } = Role;
const { stem: STEM, halant: VISIBLE_HALANT, reph: HAS_REPH } = Sign;
const TRAILING_MATRAS = MATRAS & ~Sign.shortI;
const NOTHING = -1;

const HAS_MATRA = /[ा-्]/;

const signsText = memoize(spellSigns);
/** Fills with the sets of signs, without reph, that the grammar allows. */
const regularSigns = new Array<string | undefined>(HAS_REPH).fill(undefined);

/** Reads KrutiDev keys as Unicode in one pass, a syllable at a time. */
export function readKeys(keys: string, glyphs: Glyphs): Reading {
  let text = "";
  let faults = 0;
  let notes = 0;
  // The syllable being built. `base` is the role of the glyph that the next sign would sit on.
  let cluster = "";
  let signs = 0;
  let base: number = NOTHING;
  let invisibles = "";

  for (let at = 0, end = keys.length; at <= end; at++) {
    const glyph = at < end ? glyphs[keys.charCodeAt(at)] : undefined;
    const role = glyph === undefined ? SYMBOL : glyph.role;

    // 1. Keys that add to the syllable.
    if (role === SIGN) {
      let added = glyph!.signs;
      if (base === HALF && added & STEM) {
        base = LETTER;
        added ^= STEM;
      } else if (base === NOTHING) base = SIGN;
      signs |= added;
      continue;
    }
    if (role === LETTER || role === HALF) {
      notes |= glyph!.notes;
      const joins = base === LETTER ? signs & VISIBLE_HALANT : base === HALF || base === LEADING;
      if (joins && !(signs & TRAILING_MATRAS)) {
        cluster += base === LEADING ? glyph!.letters : HALANT + glyph!.letters;
        signs = (signs & ~VISIBLE_HALANT) | glyph!.signs;
        base = role;
        continue;
      }
    } else if (role === SYMBOL) {
      if (at < end) notes |= glyph === undefined ? Note.foreign : glyph.notes;
    } else if (role === LEADING && base === LEADING) {
      signs |= glyph!.signs;
      continue;
    } else if (role === Role.invisible) {
      invisibles += glyph!.letters;
      continue;
    } else if ((role === SUBJOINED || role === Role.nukta) && (base === LETTER || base === HALF)) {
      cluster = role === SUBJOINED ? withSubjoined(cluster, glyph!.letters) : withNukta(cluster);
      if (glyph!.signs) base = HALF;
      continue;
    }

    // 2. Any other key ends it.
    const regular = base === LETTER ? regularSigns[signs] : undefined;
    if (regular !== undefined) {
      text += cluster + regular;
    } else if (base === VOWEL && signs === 0) {
      text += cluster;
    } else if (base !== NOTHING) {
      const syllable = spellSyllable(cluster, signs, base);
      if (base === LETTER ? !isRegular(signs) : base !== VOWEL || HAS_MATRA.test(syllable))
        faults++;
      text += syllable;
    }
    if (invisibles !== "") {
      text += invisibles;
      invisibles = "";
    }

    // 3. And begins the next.
    if (role !== SYMBOL) {
      cluster = glyph!.letters;
      signs = glyph!.signs;
      base = role;
    } else if (at < end) {
      text += glyph === undefined ? keys[at] : glyph.letters;
      cluster = "";
      signs = 0;
      base = NOTHING;
    }
  }
  return { text, faults, notes };
}

function isRegular(signs: number): boolean {
  const text = signsText(signs);
  const matras = text.length - (signs & (Sign.anusvara | Sign.candrabindu) ? 1 : 0);
  if (matras <= 1 && signs < HAS_REPH) regularSigns[signs] = text;
  return matras <= 1;
}

function spellSyllable(cluster: string, signs: number, base: number): string {
  const reph = signs & HAS_REPH ? REPH : "";
  // A matra shows that a half form was meant as the full letter.
  const staysHalf = base === HALF && !(signs & TRAILING_MATRAS);
  const tail = signsText(staysHalf ? signs | VISIBLE_HALANT : signs);
  if (base !== VOWEL) return reph + cluster + tail;
  // The hook of ई is the reph's picture.
  if (reph && (cluster === "इ" || cluster === "ई")) return "ई" + tail;
  const built = tail && BUILT_VOWELS.get(cluster + tail[0]);
  return reph + (built ? built + tail.slice(1) : cluster + tail);
}

function withSubjoined(cluster: string, letters: string): string {
  return letters === RAKAR && cluster.endsWith(RAKAR) ? cluster : cluster + letters;
}

/** The nukta belongs to the last letter that stands on the line, so not to a rakar. */
function withNukta(cluster: string): string {
  const rakar = cluster.endsWith(RAKAR) ? RAKAR : "";
  const letters = cluster.slice(0, cluster.length - rakar.length);
  const last = letters.slice(-1);
  if (last.normalize("NFD").endsWith(NUKTA)) return cluster;
  return letters.slice(0, -1) + (last + NUKTA).normalize("NFC") + rakar;
}
