import type { Draft, Snapshot } from "@/lib/editor/draft";
import { findEdit } from "@/lib/editor/edit";

export interface Entry extends Snapshot {
  id: string;
  createdAt: number;
  /** Where it is stored. A newer entry has a greater key. */
  key: string;
}

const PREVIEW_LENGTH = 60;

/** Whether `later` holds all the text of `earlier`, with at most one stretch added. */
export function continues(later: Draft, earlier: Draft): boolean {
  if (later.direction !== earlier.direction || later.variant !== earlier.variant) return false;
  const { start, end } = findEdit(earlier.input, later.input);
  return start === end;
}

export function isRepeat(later: Snapshot, earlier: Snapshot): boolean {
  return (["direction", "variant", "input", "output"] as const).every(
    (field) => later[field] === earlier[field],
  );
}

/** The first 60 characters of the input, on one line. */
export function previewOf(input: string): string {
  let preview = "";
  for (const [word] of input.matchAll(/\S+/g)) {
    preview += preview === "" ? word : ` ${word}`;
    // A character takes at most two UTF-16 units.
    if (preview.length > 2 * PREVIEW_LENGTH) break;
  }
  const characters = Array.from(preview.slice(0, 2 * PREVIEW_LENGTH + 1));
  const cut = characters.length > PREVIEW_LENGTH;
  return cut ? `${characters.slice(0, PREVIEW_LENGTH).join("")}…` : preview;
}
