import { randomBytes } from "node:crypto";

import { describe, expect, test } from "@jest/globals";
import { Linter } from "eslint";

import { CATALOGUE, LANGUAGES } from "@/lib/wording";

import { createPages } from ".";

const OLD_BROWSERS_HAVE =
  "window document location history localStorage matchMedia XMLHttpRequest setTimeout clearTimeout";

describe.each(LANGUAGES)("in %s", (language) => {
  const pages = createPages(randomBytes, () => ({ language, accent: { h: 26, s: 90, l: 48 } }));

  describe.each([
    ["viewer", pages.viewer()],
    ["gate", pages.gate("wrong")],
  ])("the %s page", (_name, { body, headers }) => {
    const [, nonce, script] = /<script nonce="(\w+)">(.*)<\/script>/s.exec(body);

    test("is ES5, and uses only what it defines or old browsers have", () => {
      const globals = Object.fromEntries(OLD_BROWSERS_HAVE.split(" ").map((it) => [it, false]));
      const faults = new Linter({ configType: "eslintrc" }).verify(script, {
        parserOptions: { ecmaVersion: 5 },
        globals,
        rules: { "no-undef": 2, "no-redeclare": 2, "no-shadow": 2 },
      });
      expect(faults).toEqual([]);
    });

    test("names no other host, inserts no markup, and runs only its own script", () => {
      expect(body).not.toMatch(/https?:|\/\/|src=|@import|url\(|innerHTML/);
      expect(headers["Content-Security-Policy"]).toContain(`script-src 'nonce-${nonce}';`);
    });

    test("has every element and phrase that its script asks for", () => {
      for (const [, id] of script.matchAll(/(?:byId|setText|reveal)\("([\w-]+)"/g)) {
        expect(body).toContain(`id="${id}"`);
      }
      for (const [, key] of script.matchAll(/"((?:cast|action|clipboard)\.[\w.]*\w)"/g)) {
        expect(script).toContain(`"${key}":${JSON.stringify(CATALOGUE[key][language])}`);
      }
      expect(body).toContain(`<html lang="${language}"`);
    });
  });
});
