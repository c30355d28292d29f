const SAMPLES = 5_000;
/** Out of 255. Paper in shadow is brighter than this. */
const DARK_GROUND = 80;

/** Whether RGBA pixels show light type on a dark ground. Most pixels of a text are its ground. */
export function isLightOnDark(rgba: Uint8ClampedArray): boolean {
  const stride = 4 * Math.ceil(rgba.length / 4 / SAMPLES);
  const greens: number[] = [];
  for (let at = 1; at < rgba.length; at += stride) greens.push(rgba[at] ?? 0);
  const ground = greens.sort((a, b) => a - b)[greens.length >> 1] ?? 255;
  const mean = greens.reduce((sum, green) => sum + green, 0) / greens.length;
  return ground < DARK_GROUND && ground < mean;
}
