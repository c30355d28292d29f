import { Role, type Glyphs } from "./glyphs";
import { HALANT, MATRAS, NUKTA, RAKAR, REPH, Sign, spellSigns } from "./syllable";

export interface Reading {
  text: string;
  /** How often the keys break the syllable grammar. Hindi has few faults, English many. */
  faults: number;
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
const { letter: LETTER, sign: SIGN, half: HALF, leadingSign: LEADING, vowel: VOWEL } = Role;
const { stem: STEM, halant: VISIBLE_HALANT, reph: HAS_REPH } = Sign;
const TRAILING_MATRAS = MATRAS & ~Sign.shortI;

const spelled: (string | undefined)[] = new Array(HAS_REPH).fill(undefined);
const signsText = (signs: number) => (spelled[signs] ??= spellSigns(signs));

/** Reads KrutiDev keys as Unicode in one pass, a syllable at a time. */
export function readKeys(keys: string, glyphs: Glyphs): Reading {
  let text = "";
  let faults = 0;
  // The syllable being built, and the role of the glyph that last gave it a letter.
  let cluster = "";
  let signs = 0;
  let base: number = SIGN;

  const length = keys.length;
  for (let at = 0; at <= length; at++) {
    const glyph = at < length ? glyphs[keys.charCodeAt(at)] : undefined;
    const role = glyph === undefined ? Role.symbol : glyph.role;

    // 1. Keys that add to the syllable.
    if (glyph !== undefined) {
      if (role === SIGN) {
        let added = glyph.signs;
        if (base === HALF && added & STEM) {
          base = LETTER;
          added ^= STEM;
        }
        signs |= added;
        continue;
      }
      if (role === LETTER || role === HALF) {
        const joins = base === HALF || (signs & VISIBLE_HALANT && base === LETTER);
        if (
          cluster === ""
            ? !(signs & TRAILING_MATRAS) && (signs === 0 || base === LEADING)
            : joins && !(signs & TRAILING_MATRAS)
        ) {
          cluster = cluster === "" ? glyph.letters : cluster + HALANT + glyph.letters;
          signs = (signs & ~VISIBLE_HALANT) | glyph.signs;
          base = role;
          continue;
        }
      } else if (role === Role.subjoined || role === Role.nukta) {
        if (base !== LETTER && base !== HALF) faults++;
        cluster = role === Role.nukta ? withNukta(cluster) : withSubjoined(cluster, glyph.letters);
        if (glyph.signs) base = HALF;
        continue;
      } else if (role === LEADING && base === LEADING) {
        signs |= glyph.signs;
        continue;
      }
    }

    // 2. Any other key ends it.
    if (base === LETTER && signs === 0) {
      text += cluster;
    } else if (base === VOWEL) {
      text += spellVowel(cluster, signs);
    } else if (signs !== 0 || cluster !== "") {
      if (base !== LETTER) faults++;
      if (base === HALF && !(signs & TRAILING_MATRAS)) signs |= VISIBLE_HALANT;
      text += (signs & HAS_REPH ? REPH + cluster : cluster) + signsText(signs & ~HAS_REPH);
    }

    // 3. And begins the next.
    if (glyph !== undefined && role !== Role.symbol) {
      cluster = glyph.letters;
      signs = glyph.signs;
      base = role;
    } else if (at < length) {
      text += glyph === undefined ? keys[at] : glyph.letters;
      cluster = "";
      signs = 0;
      base = SIGN;
    }
  }
  return { text, faults };
}

function spellVowel(vowel: string, signs: number): string {
  if (signs === 0) return vowel;
  const tail = signsText(signs & ~HAS_REPH);
  // The hook of ई is the reph's picture.
  if (signs & HAS_REPH && (vowel === "इ" || vowel === "ई")) return "ई" + tail;
  const built = BUILT_VOWELS.get(vowel + tail.charAt(0));
  return (signs & HAS_REPH ? REPH : "") + (built ? built + tail.slice(1) : vowel + tail);
}

function withSubjoined(cluster: string, letters: string): string {
  return letters === RAKAR && cluster.endsWith(RAKAR) ? cluster : cluster + letters;
}

/** The nukta belongs to the last letter that stands on the line, so not to a rakar. */
function withNukta(cluster: string): string {
  const rakar = cluster.endsWith(RAKAR) ? RAKAR : "";
  const letters = cluster.slice(0, cluster.length - rakar.length);
  if (letters.normalize("NFD").endsWith(NUKTA)) return cluster;
  return (letters + NUKTA).normalize("NFC") + rakar;
}
