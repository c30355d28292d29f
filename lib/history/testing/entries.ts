import type { Entry } from "@/lib/history/entry";
import { encodeEntry, keyFor } from "@/lib/history/format";

/** Entry number `n`; a greater number is newer. */
export function entryNumber(n: number, fields: Partial<Entry> = {}): Entry {
  const id = `entry-${n}`;
  const createdAt = 1_700_000_000_000 + n * 60_000;
  return {
    input: `i= ${n}`,
    output: `पत्र ${n}`,
    direction: "k2u",
    variant: "010",
    source: "typed",
    keepEnglish: true,
    choices: [],
    id,
    createdAt,
    key: keyFor(id, createdAt),
    ...fields,
  };
}

/** What storage holds for entries 1 to `count`. */
export function storedEntries(count: number, fieldsOf = (_n: number): Partial<Entry> => ({})) {
  const entries = Array.from({ length: count }, (_, n) => entryNumber(n + 1, fieldsOf(n + 1)));
  return Object.fromEntries(entries.map((entry) => [entry.key, encodeEntry(entry)]));
}
