/**
 * How much likelier a run of keys is as English than as KrutiDev, in log-odds: a logistic model
 * over pairs and triples of keys, trained by scripts/engine-data.
 */
import model from "../../assets/key-model.json";
import { INVISIBLES } from "./text";
import { unpackWeights, WEIGHT_STEP } from "./weights";

/** Keys that draw punctuation. The model takes them for word ends. */
export const SEPARATORS = "¼½ßÞ¿À¾&@]\\^*%$-";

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

const TRIPLES = 16381;
const FIRST_TRIPLE = WIDTH * WIDTH;
const FIRST_FAULT = FIRST_TRIPLE + TRIPLES;
const MOST_FAULTS = 3;
export const KEY_FEATURES = FIRST_FAULT + MOST_FAULTS + 1;

const groupOf = new Int8Array(0x2070).fill(OTHER);
GROUPS.forEach((keys, group) => [...keys].forEach((key) => (groupOf[key.charCodeAt(0)] = group)));
for (const char of INVISIBLES) groupOf[char.charCodeAt(0)] = SKIPPED;

const weights = unpackWeights(model.weights);

/**
 * The odds of the most English-looking part of `keys`.
 * @param faults from reading the keys as KrutiDev
 * @param open whether the word may be half-typed
 * @param features collects the weights used, for training
 */
export function englishOdds(keys: string, faults: number, open = false, features?: number[]) {
  const fault = FIRST_FAULT + (faults < MOST_FAULTS ? faults : MOST_FAULTS);
  features?.push(fault);
  let best = -Infinity;
  let sum = 0;
  let last = END;
  let lastPair = 0;
  for (let at = 0, end = keys.length; at <= end; at++) {
    const group = at < end ? (groupOf[keys.charCodeAt(at)] ?? OTHER) : open ? OPEN_END : END;
    if (group <= OPEN_END && (last === END || group === SKIPPED)) continue;
    const pair = last * WIDTH + group;
    const triple = FIRST_TRIPLE + ((lastPair * 7919 + group * 104729) % TRIPLES);
    features?.push(pair, triple);
    sum += weights[pair]! + weights[triple]!;
    last = group;
    lastPair = pair;
    if (group > OPEN_END) continue;
    if (sum > best) best = sum;
    sum = lastPair = 0;
  }
  return (best + weights[fault]!) * WEIGHT_STEP;
}

const listed = new Map<string, number>();
for (const [odds, words] of Object.entries<string>(model.words)) {
  for (const word of words.split(" ")) listed.set(word, Number(odds));
}

/** The odds of a known word that the model misjudges, or that reads well both ways. */
export function listedOdds(keys: string): number | undefined {
  return listed.get(keys);
}
