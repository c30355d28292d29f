import { LIMITS } from "@/lib/cast/limits";
import { INPUT_LIMIT } from "@/lib/editor/draft";
import { CATALOGUE, type Language } from "@/lib/wording";

import { COPYING } from "./script-copying";
import { POLLING } from "./script-polling";
import { PREFERENCES, THEME } from "./script-preferences";
import { SHARED } from "./script-shared";
import { SHOWING } from "./script-showing";
import { TYPING } from "./script-typing";

// The page's script is kept as text, since Hermes does not keep the source of functions. It is ES5,
// for old office PCs, and its parts share one scope. page.test.ts lints it as a whole.

const SPOKEN_BY_SCRIPT = /^(cast\.page\.|encoding\.|direction\.|action\.copy|clipboard\.)/;

const wrap = (...parts: string[]) => `(function () {\n"use strict";\n${parts.join("")}})();`;

function constants(language: Language): string {
  const phrases = Object.entries(CATALOGUE)
    .filter(([key]) => SPOKEN_BY_SCRIPT.test(key))
    .map(([key, phrase]) => [key, phrase[language]]);
  return Object.entries({
    PHRASES: Object.fromEntries(phrases),
    INPUT_LIMIT,
    HOLD_MS: LIMITS.holdMs,
    TRANSFER_MS: LIMITS.transferMs,
    SILENCE_MS: LIMITS.silenceMs,
  })
    .map(([name, value]) => `var ${name} = ${JSON.stringify(value).replace(/</g, "\\u003c")};\n`)
    .join("");
}

export const gateScript = wrap(THEME);

export function viewerScript(language: Language): string {
  return wrap(constants(language), THEME, SHARED, PREFERENCES, SHOWING, COPYING, TYPING, POLLING);
}
