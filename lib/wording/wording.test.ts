import { expect, test } from "@jest/globals";

import { CATALOGUE, groupDigits, phraseIn } from ".";

test("every phrase has the same placeholders in both languages", () => {
  const marks = (text) => [...new Set(text.match(/\{\w+\}/g))].sort().join();
  const uneven = Object.entries(CATALOGUE).filter(([, { en, hi }]) => marks(en) !== marks(hi));
  expect(uneven).toEqual([]);
});

test("values are inserted as they are", () => {
  expect(phraseIn("en", "convert.looksLike", { encoding: "$& {encoding}" })).toBe(
    "This looks like $& {encoding}.",
  );
});

test("digits are grouped the Indian way", () => {
  expect([999, 20_000, 1_234_567].map(groupDigits)).toEqual(["999", "20,000", "12,34,567"]);
});
