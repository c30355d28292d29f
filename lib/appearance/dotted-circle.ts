const STARTS_WITH_MARK = /^[\u0900-\u0903\u093a-\u093c\u093e-\u094f]/;

/** Gives a lone Devanagari mark a dotted circle to sit on. */
export function onDottedCircle(text: string): string {
  return STARTS_WITH_MARK.test(text) ? `\u25cc${text}` : text;
}
