import type { Caster } from "@/lib/cast/server";
import { accentOf } from "@/lib/settings/settings";

import type { Core } from "./core";

/** The longest wait for a conversion that is running in slices, before it is made to finish. */
const SLICED_WAIT_MS = 200;

/** The converter and the settings, as a cast reads and changes them. */
export function castSource(core: Core): Pick<Caster, "shown" | "look" | "revise"> {
  const converter = core.converter.getState;
  return {
    shown() {
      const { input, output, direction, variant } = converter().snapshot();
      return { input, output, direction, variant, kept: converter().result.kept };
    },
    look: () => ({ language: core.language(), accent: accentOf(core.settings.getState().values) }),
    revise({ input, replaced, direction, variant }) {
      const { draft } = converter();
      const everything = replaced.end - replaced.start === draft.input.length;
      // Undo then brings the old text back, with its own direction. One key is not worth an Undo.
      if (everything && draft.input.length > 1) {
        return converter().replace(input, { direction, variant });
      }
      converter().setDirection(direction);
      converter().setVariant(variant);
      converter().type(input, replaced);
    },
  };
}

/** Reports each finished conversion. Returns a function that stops. */
export function onConverted({ converter }: Core, converted: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function report() {
    clearTimeout(timer);
    timer = undefined;
    converted();
  }

  const unsubscribe = converter.subscribe(({ draft, result }, before) => {
    if (result !== before.result) report();
    else if (draft !== before.draft) timer ??= setTimeout(report, SLICED_WAIT_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
