import { expect, test } from "@jest/globals";

import { portFrom } from "./settings";

test.each([
  ["8765", 8765],
  [" 1024 ", 1024],
  ["65535", 65_535],
  ["९०००", 9000],
  ["", null],
  ["1023", null],
  ["65536", null],
  ["8e3", null],
  ["8765.5", null],
  ["-8765", null],
])("the port %j is %p", (text, port) => expect(portFrom(text)).toBe(port));
