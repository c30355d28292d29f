/** What each direction reads and writes. */
export const ENCODING_NAMES = {
  k2u: { input: "encoding.krutidev", output: "encoding.unicode" },
  u2k: { input: "encoding.unicode", output: "encoding.krutidev" },
} as const;
