export interface Transcript {
  /** Finished sentences. */
  heard: string;
  /** The sentence in progress, which the recogniser may still rewrite. */
  partial: string;
}

export const NOTHING_HEARD: Transcript = { heard: "", partial: "" };

export function wholeText({ heard, partial }: Transcript): string {
  return heard === "" || partial === "" ? heard + partial : `${heard} ${partial}`;
}

/** Ends the sentence in progress as `final`, or as it stands. */
export function settle({ heard, partial }: Transcript, final = ""): Transcript {
  return { heard: wholeText({ heard, partial: final || partial }), partial: "" };
}

/** Whether `next` is a new sentence rather than `previous` continued or corrected. */
export function startsOver(previous: string, next: string): boolean {
  if (next.startsWith(previous)) return false;
  const before = previous.split(" ");
  const after = new Set(next.split(" "));
  return before.filter((word) => after.has(word)).length * 2 <= before.length;
}
