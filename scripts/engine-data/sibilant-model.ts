import { SIBILANT_FEATURES, spellingOdds } from "@/lib/krutidev/sibilants";
import { packWeights } from "@/lib/krutidev/weights";
import { anyOf, chance, fit, mixture, type Example } from "./learning";
import { caseWords, devanagariWords } from "./sources";

/** A sibilant that is typed as a half form, so not the ones inside क्ष and श्र. */
const SIBILANT = /(?<!क्)ष|श(?!्र)/g;

export function buildSibilantModel() {
  const from = (words: string[]) => {
    const usable = words.filter((word) => word.match(SIBILANT));
    return () => anyOf(usable);
  };
  const hindi = from([...devanagariWords("hin"), ...caseWords().map(({ unicode }) => unicode)]);
  // Marathi adds names and loan words, and Sanskrit the learned words that Hindi spells alike.
  const word = mixture(
    [4, hindi],
    [3, from(devanagariWords("mar"))],
    [3, from(devanagariWords("san"))],
  );

  const draw = (): Example => {
    // Hindi compounds freely, so a word must be known inside a longer one too.
    const [head, stem, tail] = [chance(0.1) ? hindi() : "", word(), chance(0.1) ? hindi() : ""];
    const at = anyOf([...stem.matchAll(SIBILANT)]).index;
    const features: number[] = [];
    spellingOdds(head + stem + tail, head.length + at, features);
    return { features, positive: stem[at] === "श" };
  };
  const training = { size: SIBILANT_FEATURES, examples: 2_000_000, rate: 0.12, decay: 0.0005 };
  return { weights: packWeights(fit(draw, training)) };
}
