import { glyphsFor } from "@/lib/krutidev/glyphs";
import { englishOdds, KEY_FEATURES } from "@/lib/krutidev/key-model";
import { readKeys } from "@/lib/krutidev/read-keys";
import { packWeights, unpackWeights, WEIGHT_STEP } from "@/lib/krutidev/weights";
import { chance, fit, type Example } from "./learning";
import {
  capitalised,
  commonEnglish,
  englishSample,
  halfTyped,
  hindiSample,
  hindiWords,
  rarerEnglish,
} from "./samples";

const faultsOf = (keys: string) => readKeys(keys, glyphsFor("010")).faults;

function featuresOf(keys: string, open = false): number[] {
  const features: number[] = [];
  englishOdds(keys, faultsOf(keys), open, features);
  return features;
}

function draw(): Example {
  const positive = chance(0.5);
  const open = chance(0.15);
  const keys = positive ? englishSample() : open ? halfTyped() : hindiSample();
  return { features: featuresOf(keys, open), positive };
}

/** The known words that the weights misjudge, under the odds that they should have. */
function listWords(weights: Int8Array): Record<string, string> {
  const oddsOf = (keys: string) =>
    featuresOf(keys).reduce((sum, at) => sum + weights[at]!, 0) * WEIGHT_STEP;
  const listed = new Map<string, number>();
  const hindi = new Set(hindiWords);
  const english = new Set(
    [...commonEnglish, ...rarerEnglish].flatMap((word) => [word, capitalised(word)]),
  );
  const common = new Set(commonEnglish);

  for (const word of english) {
    if (word.length < 2) continue;
    const isCommon = common.has(word.toLowerCase());
    const wanted = word.length > 3 ? (isCommon ? 8 : 4) : isCommon ? 4 : 1;
    if (hindi.has(word)) listed.set(word, isCommon ? -1 : -3);
    else if (oddsOf(word) < wanted - 1.5) listed.set(word, wanted);
  }
  for (const word of hindi) {
    if (!english.has(word) && word.length > 1 && faultsOf(word) === 0 && oddsOf(word) > -2)
      listed.set(word, -4);
  }

  const words: Record<string, string> = {};
  for (const [word, odds] of [...listed].sort())
    words[odds] = words[odds] ? `${words[odds]} ${word}` : word;
  return words;
}

export function buildKeyModel() {
  const weights = packWeights(
    fit(draw, { size: KEY_FEATURES, examples: 6_000_000, rate: 0.2, decay: 0.00005 }),
  );
  return { weights, words: listWords(unpackWeights(weights)) };
}
