import type { Phrases } from "./phrase";

export const convert = {} as const satisfies Phrases;
