/** Text that is known by its shape rather than by its letters. */

/** Log-odds that no neighbour can outweigh. */
export const SURE = 100;

const ENDINGS =
  "com|org|net|in|gov|edu|info|co|io|pdf|docx?|xlsx?|pptx?|jpe?g|png|txt|csv|zip|html?|exe";
const PATH = "(?:[\\w./:?=&%#~+@-]*[\\w/])";
// In Hindi a dot is half of ण, so the letter after it is k or a capital.
const ADDRESS = new RegExp(
  `(?:https?://|www\\.)${PATH}` +
    `|\\w[\\w.+-]{0,40}@[\\w.-]{1,40}\\.[a-jl-z][a-z]+` +
    `|\\w[\\w.-]{0,40}\\.(?:${ENDINGS})(?:/${PATH}?|(?![\\w'"\`;[{/=+~])|(?=A$))`,
  "i",
);

/** The first web address, mail address or file name in a word. */
export function findAddress(keys: string): { start: number; end: number } | undefined {
  const match = /\.[a-jl-z][a-z]|\.[A-Z]{2}|:\/\/|www\./.test(keys) ? ADDRESS.exec(keys) : null;
  if (!match) return undefined;
  const endsInDanda = /[a-z/]A$/.test(match[0]);
  return { start: match.index, end: match.index + match[0].length - (endsInDanda ? 1 : 0) };
}

const ROMAN = "(?:x{1,3}(?:ix|iv|v?i{0,3})|ix|iv|vi{0,3}|i{1,3})";
const UNITS = "st|nd|rd|th|[kmc]m|[km]g|gms?|ml|[ap]\\.?m|hrs?|ft|[kmg]b|kw|mw|kv|hp";

/** Tried in order. Beside each is what KrutiDev would make of an example. */
const SHAPES: readonly (readonly [RegExp, number])[] = [
  [/^\d+%?$/, 0],
  [/^[([]?\d+(?:[.,:/]\d+)+[.,:;/)]*$/, 12], // 10.5 → 10ण्5
  [/^(?:\(\d+\)?|\d+[.)/])[.,:;)\d(]*$/, 12], // (1) → ;1द्ध
  [/^\d+[,:;]$/, 2], // 2, → 2ए
  [new RegExp(`^\\d*\\((?:[a-z]|${ROMAN})\\)[.,:;]?$`, "i"), 12], // (a) → ;ंद्ध
  [new RegExp(`^${ROMAN}\\.$|^[a-j][.)]$`), 8], // iv. → पअण्
  [/^(?:ii|iii|iv|vi|vii|viii|xii|xiii|xiv|xv|xvi)\)?$/, 8], // ii → पप
  [new RegExp(`^(?=..)${ROMAN.toUpperCase()}$`), 10], // IV → प्ट
  [new RegExp(`^\\(?\\d[\\d.]*(?:${UNITS})[.,)]*$`, "i"), 9], // 5cm → 5बउ
  [/^[._…]{3,}$/, 12], // a line to write on
  [/^[^\w]$/, 0],
];

export function shapeOdds(keys: string): number | undefined {
  return SHAPES.find(([shape]) => shape.test(keys))?.[1];
}
