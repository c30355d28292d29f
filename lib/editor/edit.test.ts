import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { keepableRange, shiftChoices, withChoice } from "./choices";
import { applyEdit, findEdit } from "./edit";
import { locateOutput } from "./locate";

const text = fc.string({ unit: fc.constantFrom("a", "b", " ", "क", "😀", "😁") });

test("the edit found turns the old text into the new, and splits no emoji", () => {
  fc.assert(
    fc.property(text, text, (before, after) => {
      const edit = findEdit(before, after);
      expect(applyEdit(before, edit)).toBe(after);
      expect(edit.inserted.isWellFormed()).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("the selection settles which of several edits it was", () => {
  expect(findEdit("aa", "aaa")).toEqual({ start: 2, end: 2, inserted: "a" });
  expect(findEdit("aa", "aaa", { start: 0, end: 0 })).toEqual({ start: 0, end: 0, inserted: "a" });
  expect(findEdit("abc", "ab", { start: 3, end: 3 })).toEqual({ start: 2, end: 3, inserted: "" });
});

test.each([
  ["before it", { start: 0, end: 0, inserted: "xy" }, [{ start: 6, end: 10 }]],
  ["after it", { start: 8, end: 8, inserted: "xy" }, [{ start: 4, end: 8 }]],
  ["inside it", { start: 5, end: 6, inserted: "xy" }, [{ start: 4, end: 9 }]],
  ["across its end", { start: 7, end: 9, inserted: "" }, []],
  ["of all of it", { start: 4, end: 8, inserted: "x" }, []],
])("a ruling follows an edit %s", (_where, edit, expected) => {
  expect(shiftChoices([{ start: 4, end: 8, keep: true }], edit)).toMatchObject(expected);
});

test("a new ruling wins only over what it covers", () => {
  expect(
    withChoice([{ start: 0, end: 10, keep: true }], { start: 3, end: 5, keep: false }),
  ).toEqual([
    { start: 0, end: 3, keep: true },
    { start: 3, end: 5, keep: false },
    { start: 5, end: 10, keep: true },
  ]);
});

test("only a selection with Latin letters can be kept, without its spaces", () => {
  expect(keepableRange("dk tax 12", { start: 2, end: 7 })).toEqual({ start: 3, end: 6 });
  expect(keepableRange("dk tax 12", { start: 6, end: 9 })).toBeNull();
});

test("a place in the input is found in the output", () => {
  const blocks = [
    { id: 7, inputLength: 6, output: "नमस्ते\n", kept: [] },
    { id: 8, inputLength: 13, output: "यह किताब है", kept: [] },
  ];
  const input = "ueLrs\n;g fdrkc gS";
  expect(locateOutput(input, blocks, 2)).toEqual({ index: 0, leading: "नमस्ते" });
  expect(locateOutput(input, blocks, 11)).toEqual({ index: 1, leading: "यह किताब" });
});
