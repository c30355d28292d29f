export const FONT_FAMILIES = {
  regular: "NotoSansDevanagari_400Regular",
  strong: "NotoSansDevanagari_600SemiBold",
} as const;

const sized = (fontSize: number, ratio = 1.5) => ({
  fontSize,
  lineHeight: Math.ceil(fontSize * ratio),
});

/** Lines are at least 1.5 times the size, so that matras above and below are not clipped. */
export const TYPE_SCALE = {
  caption: sized(12),
  small: sized(14),
  body: sized(16),
  reading: sized(18, 1.65),
  title: sized(22),
  display: sized(28),
} as const;

export type TypeSize = keyof typeof TYPE_SCALE;
