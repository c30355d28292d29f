import type { Draft } from "@/lib/editor/draft";

import type { ConverterStore } from "./converter";

const IDLE_MS = 3_000;

interface IdleListeners {
  onFirstEdit(): void;
  onIdle(): void;
}

/** Reports each draft that stands unchanged for three seconds, once. */
export function watchIdleDrafts(converter: ConverterStore, { onFirstEdit, onIdle }: IdleListeners) {
  /** Undo and Swap bring back the same object, which must not bring back a deleted entry. */
  const dealtWith = new WeakSet<Draft>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let edited = false;

  function stop() {
    clearTimeout(timer);
    timer = undefined;
  }

  function dismiss() {
    stop();
    dealtWith.add(converter.getState().draft);
  }

  function report() {
    dismiss();
    onIdle();
  }

  converter.subscribe(({ draft }, before) => {
    if (draft === before.draft) return;
    stop();
    if (draft.input === "" || dealtWith.has(draft)) return;
    timer = setTimeout(report, IDLE_MS);
    if (!edited) onFirstEdit();
    edited = true;
  });

  return {
    /** The current draft will not be reported. */
    dismiss,
    /** Reports a waiting draft now. */
    hurry() {
      if (timer !== undefined) report();
    },
  };
}
