import { LIMITS } from "./limits";

/** Counts who has polled lately. */
export function createViewers(onCount: (count: number) => void) {
  const lastSeen = new Map<string, number>();
  return {
    saw(viewer: string) {
      const known = lastSeen.has(viewer);
      if (!known && lastSeen.size >= LIMITS.viewers) return;
      lastSeen.set(viewer, Date.now());
      if (!known) onCount(lastSeen.size);
    },
    expire() {
      const before = lastSeen.size;
      for (const [viewer, at] of lastSeen) {
        if (Date.now() - at >= LIMITS.viewerMs) lastSeen.delete(viewer);
      }
      if (lastSeen.size !== before) onCount(lastSeen.size);
    },
  };
}
