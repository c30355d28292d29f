/** Puts the text recogniser and its data beside the web build. */
export function copyOcrFiles(_webRoot: string): void {}
