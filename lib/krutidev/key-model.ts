/**
 * How much likelier a run of keys is as English than as KrutiDev, in log-odds: a logistic model
 * over pairs and triples of keys, trained by scripts/engine-data.
 */
import model from "../../assets/key-model.json";
import { SEPARATORS } from "./glyphs";
import { INVISIBLES } from "./text";
import { unpackWeights, WEIGHT_STEP } from "./weights";

/** Keys of one group count as the same. Group 0 ends a word, group 1 ends a half-typed one. */
const GROUPS = [
  SEPARATORS,
  "",
  "123456789",
  "‘’\x91\x92",
  "“”\x93\x94",
  ..."0abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ!\"#'()+,./:;<=>?[_`{|}~",
];
const END = 0;
const OPEN_END = 1;
const OTHER = GROUPS.length;
const SKIPPED = -1;
const WIDTH = OTHER + 1;

const TRIPLES = 1 << 14;
const FIRST_TRIPLE = WIDTH * WIDTH;
const FIRST_FAULT = FIRST_TRIPLE + TRIPLES;
const MOST_FAULTS = 3;
export const KEY_FEATURES = FIRST_FAULT + MOST_FAULTS + 1;

const groupOf = new Int8Array(0x10000).fill(OTHER);
GROUPS.forEach((keys, group) => [...keys].forEach((key) => (groupOf[key.charCodeAt(0)] = group)));
for (const char of INVISIBLES) groupOf[char.charCodeAt(0)] = SKIPPED;

const weights = unpackWeights(model.weights);

export interface Weighing {
  /** The word may be half-typed. */
  open?: boolean;
  /** Stop at these odds: the rest of a word would not make up for them. */
  floor?: number;
  /** Collects the weights used, for training. */
  features?: number[];
}

/** The odds of the most English-looking part of `keys`, which have `faults` read as KrutiDev. */
export function englishOdds(keys: string, faults: number, how: Weighing): number {
  const { open, floor = -Infinity, features } = how;
  // Locals, since this runs for every key of every new word.
  const groups = groupOf;
  const table = weights;
  const width = WIDTH;
  const firstTriple = FIRST_TRIPLE;
  const mask = TRIPLES - 1;
  const lowest = floor / WEIGHT_STEP;

  const fault = FIRST_FAULT + (faults < MOST_FAULTS ? faults : MOST_FAULTS);
  if (features) features.push(fault);
  let best = -Infinity;
  for (let at = 0, end = keys.length; at < end; at++) {
    // One part, up to a separator or the end.
    let sum = table[fault]!;
    let pair = 0;
    let last = 0;
    for (; sum > lowest; at++) {
      const group = at < end ? groups[keys.charCodeAt(at)]! : open ? OPEN_END : END;
      if (group < 0) continue;
      if (last === 0 && group <= 1) break;
      const triple = firstTriple + ((pair * 2731 + group * 7919) & mask);
      pair = last * width + group;
      if (features) features.push(pair, triple);
      sum += table[pair]! + table[triple]!;
      if (group <= 1) break;
      last = group;
    }
    if (last !== 0 && sum > best) best = sum;
    if (sum <= lowest) break;
  }
  return best * WEIGHT_STEP;
}

const listed = new Map<string, number>();
for (const [odds, words] of Object.entries<string>(model.words)) {
  for (const word of words.split(" ")) listed.set(word, Number(odds));
}

/** The odds of a known word that the model misjudges, or that reads well both ways. */
export function listedOdds(keys: string): number | undefined {
  return listed.get(keys);
}
