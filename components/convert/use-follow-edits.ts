import { useCallback, useEffect, useRef } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { useSelected, useStores } from "@/components/hooks/stores";
import { locateOutput } from "@/lib/editor/locate";

/** How far down the viewport the edited line ends, which leaves some of what follows in view. */
const LINE_POSITION = 0.75;

/**
 * Scrolls the output to the latest edit. No platform says where a character lies in a text, so the
 * caller draws an unseen ruler: the edited block up to that word, whose height is the answer.
 */
export function useFollowEdits(following: boolean) {
  const { converter } = useStores();
  const scroller = useRef<ScrollView>(null);
  const sizes = useRef({ blocks: new Map<number, number>(), ruler: 0, viewport: 0, index: 0 });
  const { index, leading } = useSelected(
    "converter",
    useShallow(({ draft, result, editedAt }) => locateOutput(draft.input, result.blocks, editedAt)),
  );

  const follow = useCallback(() => {
    const { blocks, ruler, viewport, index } = sizes.current;
    const above = converter.getState().result.blocks.slice(0, index);
    const lineEnd = above.reduce((sum, { id }) => sum + (blocks.get(id) ?? 0), ruler);
    scroller.current?.scrollTo({
      y: Math.max(0, lineEnd - viewport * LINE_POSITION),
      animated: false,
    });
  }, [converter]);

  useEffect(() => {
    sizes.current.index = index;
    follow();
  }, [index, leading, follow]);

  const noteHeight = useCallback((id: number, height: number | null) => {
    if (height === null) sizes.current.blocks.delete(id);
    else sizes.current.blocks.set(id, height);
  }, []);

  function noteViewport(height: number) {
    sizes.current.viewport = height;
    if (following) follow();
  }

  function noteRuler({ nativeEvent }: LayoutChangeEvent) {
    sizes.current.ruler = nativeEvent.layout.height;
    follow();
  }

  // The joiner gives an empty last line its height.
  return { scroller, noteHeight, noteViewport, noteRuler, rulerText: `${leading}\u200d` };
}
