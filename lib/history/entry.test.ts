import { expect, test } from "@jest/globals";

import { previewOf } from "./entry";

test.each([
  ["short text stays", "ueLrs", "ueLrs"],
  ["60 characters are not cut", "d".repeat(60), "d".repeat(60)],
  ["61 are", "d".repeat(61), `${"d".repeat(60)}…`],
  ["lines and indents fold", "\n\n   lsok esa]\n\tegksn;", "lsok esa] egksn;"],
  ["a surrogate pair is one character", "🙏".repeat(61), `${"🙏".repeat(60)}…`],
])("preview: %s", (_why, input, preview) => expect(previewOf(input)).toBe(preview));
