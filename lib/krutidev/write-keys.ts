import { entriesFor } from "./mapping";
import { memoize } from "./memo";
import { HALANT, isConsonant, NUKTA, RAKAR, REPH } from "./syllable";
import type { Variant } from "./types";

/** The keys that a variant's typists use for each piece of Unicode. */
export type Spellings = ReadonlyMap<string, string>;

/** Marks that the font lacks, and the nearest that it has. */
const STAND_INS = { "–": "-", "—": "-", "‐": "-", "‑": "-", "−": "-", "…": "..." };
/** These have no stem, so the rakar is a caret beneath them. */
const ROUND_LETTERS = /[टठडढछ]़?$/;
/** The most letters that one entry of the table holds (स्त्र). */
const LONGEST_CONJUNCT = 3;

export const spellingsFor = memoize((variant: Variant): Spellings => {
  const spellings = new Map<string, string>();
  for (const { unicode, kruti } of entriesFor(variant)) {
    if (!spellings.has(unicode)) spellings.set(unicode, kruti);
  }
  for (const [mark, nearest] of Object.entries(STAND_INS)) {
    spellings.set(mark, [...nearest].map((char) => spellings.get(char)).join(""));
  }
  return spellings;
});

function spellLetter(letter: string, half: boolean, spellings: Spellings): string | undefined {
  const halfForm = half ? spellings.get(letter + HALANT) : undefined;
  if (halfForm) return halfForm;
  const full = spellings.get(letter);
  return full && (half ? full + "~" : full);
}

function spellCluster(cluster: string, spellings: Spellings): string {
  const letters = cluster.normalize("NFD").split(HALANT);
  let keys = "";
  let tail = "";
  for (let end = letters.length; end > 0;) {
    const half = keys !== "" && tail === "";
    let size = Math.min(LONGEST_CONJUNCT, end);
    let piece: string | undefined;
    for (; size > 1; size--) {
      piece = spellLetter(letters.slice(end - size, end).join(HALANT), half, spellings);
      if (piece) break;
    }
    const letter = letters[end - 1]!;
    if (!piece && HALANT + letter === RAKAR && end > 1 && !tail) {
      tail = (ROUND_LETTERS.test(letters[end - 2]!) ? "ª" : "z") + (half ? "~" : "");
      end--;
      continue;
    }
    piece ??= spellLetter(letter[0]!, half, spellings)! + (letter.includes(NUKTA) ? "+" : "");
    keys = piece + tail + keys;
    tail = "";
    end -= size;
  }
  return keys;
}

/** Writes Unicode as KrutiDev keys in one pass, a syllable at a time. */
export function writeKeys(text: string, spellings: Spellings): string {
  let keys = "";
  for (let at = 0; at < text.length;) {
    if (!isConsonant(text.charCodeAt(at))) {
      keys += spellings.get(text[at]!) ?? text[at];
      at++;
      continue;
    }
    const reph = text.startsWith(REPH, at) && isConsonant(text.charCodeAt(at + 2));
    const start = reph ? at + 2 : at;
    for (at = start + 1; ; at += 2) {
      if (text[at] === NUKTA) at++;
      if (text[at] !== HALANT || !isConsonant(text.charCodeAt(at + 1))) break;
    }
    const cluster = text.slice(start, at);
    const matra = /[ा-ौ]/.test(text.charAt(at)) ? text[at++]! : "";
    const body = spellCluster(cluster, spellings);
    const sign = spellings.get(matra) ?? matra;
    keys += matra === "ि" ? sign + body : (spellings.get(cluster + matra) ?? body + sign);
    if (reph) keys += "Z";
  }
  return keys;
}
