/**
 * Curly quotes are श् or ष्, in two opposite conventions. Spelling decides first, by a logistic
 * model of the letters around the quote; where it is unsure, the rest of the document does, and
 * then the variant.
 */
import model from "../../assets/sibilant-model.json";
import { ANY_QUOTE_LETTER, DOUBLE_QUOTE_LETTER, SINGLE_QUOTE_LETTER } from "./glyphs";
import { entriesFor } from "./mapping";
import { memoize } from "./memo";
import type { Variant } from "./types";
import { unpackWeights, WEIGHT_STEP } from "./weights";

export interface Sibilant {
  /** Its offset in the output. */
  at: number;
  /** Typed as “ or ”, rather than ‘ or ’. */
  double: boolean;
  /** By spelling alone, the log-odds of श against ष. */
  odds: number;
}

/** The log-odds of श that a document adds to its single and double quotes. */
export interface Habit {
  single: number;
  double: number;
}

/** How many letters to the left and right each feature looks at. */
// prettier-ignore
const WINDOWS = [
  [1, 0], [2, 0], [3, 0], [4, 0], [0, 1], [0, 2], [0, 3], [0, 4],
  [1, 1], [2, 1], [1, 2], [2, 2], [3, 1], [1, 3], [3, 2], [2, 3], [4, 2], [4, 4],
].flat();
const REACH = 4;
export const SIBILANT_FEATURES = 1 << 14;

/** Spelling surer than this is never overruled, and counts as evidence of the habit. */
const SURE = 3;

/** A run with more curly quotes than this has no spelling to go by. */
const MOST_IN_A_WORD = 24;
const QUOTE_LETTERS = [SINGLE_QUOTE_LETTER, DOUBLE_QUOTE_LETTER];

const weights = unpackWeights(model.weights);

/** Hashes of the first 0 to `REACH` letters on one side. Other sibilants all count as श. */
function hashSide(word: string, at: number, step: number): number[] {
  const hashes = [0];
  let hash = step + 2;
  let inWord = true;
  for (let distance = 1; distance <= REACH; distance++) {
    let code = word.charCodeAt(at + step * distance);
    if (code === 0x937 || code === 0xfdd0 || code === 0xfdd1) code = 0x936;
    inWord &&= code > 0x900 && code < 0x964;
    hashes[distance] = hash = (hash * 131 + (inWord ? code - 0x8ff : 1)) & 0xfffffff;
  }
  return hashes;
}

/** @param features collects the weights used, for training */
export function spellingOdds(word: string, at: number, features?: number[]): number {
  const left = hashSide(word, at, -1);
  const right = hashSide(word, at, 1);
  let sum = 0;
  for (let index = 0, end = WINDOWS.length; index < end; index += 2) {
    const hash = left[WINDOWS[index]!]! * 40503 + right[WINDOWS[index + 1]!]! * 9973;
    const feature = (hash ^ (hash >>> 14)) & (SIBILANT_FEATURES - 1);
    features?.push(feature);
    sum += weights[feature]!;
  }
  return sum * WEIGHT_STEP;
}

function withLetter(text: string, at: number, odds: number): string {
  return text.slice(0, at) + (odds > 0 ? "श" : "ष") + text.slice(at + 1);
}

/** Gives each curly quote of a word the letter that spelling favours, and lists them. */
export function spellSibilants(word: string, found: Sibilant[]): string {
  let text = word;
  for (const standIn of QUOTE_LETTERS) {
    for (let at = word.indexOf(standIn); at >= 0; at = word.indexOf(standIn, at + 1)) {
      if (found.length === MOST_IN_A_WORD) return text.replace(ANY_QUOTE_LETTER, "श");
      const odds = spellingOdds(word, at);
      found.push({ at, double: standIn === DOUBLE_QUOTE_LETTER, odds });
      text = withLetter(text, at, odds);
    }
  }
  return text;
}

/** How many quotes of each kind spelling is sure of. */
export interface Votes {
  singleSha: number;
  singleSsa: number;
  doubleSha: number;
  doubleSsa: number;
}

export function isDoubtful({ odds }: Sibilant): boolean {
  return odds > -SURE && odds < SURE;
}

export function voteOf({ double, odds }: Sibilant): keyof Votes {
  if (double) return odds > 0 ? "doubleSha" : "doubleSsa";
  return odds > 0 ? "singleSha" : "singleSsa";
}

const singleIsSha = memoize((variant: Variant) =>
  entriesFor(variant).some(({ kruti, unicode }) => kruti === "’" && unicode === "श्"),
);

export function habitOf(votes: Votes, variant: Variant): Habit {
  // Each convention gives the two kinds of quote opposite letters, so one kind hints at the other.
  const lean = (sha: number, ssa: number, otherSha: number, otherSsa: number, prefers: boolean) => {
    const forSha = sha + Math.min(otherSsa, 2) / 4 + (prefers ? 0.2 : 0.1);
    const forSsa = ssa + Math.min(otherSha, 2) / 4 + (prefers ? 0.1 : 0.2);
    return Math.max(-SURE, Math.min(SURE, Math.log(forSha / forSsa)));
  };
  const { singleSha, singleSsa, doubleSha, doubleSsa } = votes;
  return {
    single: lean(singleSha, singleSsa, doubleSha, doubleSsa, singleIsSha(variant)),
    double: lean(doubleSha, doubleSsa, singleSha, singleSsa, !singleIsSha(variant)),
  };
}

/** Settles the letters that spelling left in doubt. */
export function applyHabit(output: string, doubts: readonly Sibilant[], habit: Habit): string {
  let text = output;
  for (const { at, double, odds } of doubts) {
    const settled = odds + (double ? habit.double : habit.single);
    if (settled > 0 !== odds > 0) text = withLetter(text, at, settled);
  }
  return text;
}
