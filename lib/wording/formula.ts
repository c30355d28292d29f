import type { Phrases } from "./phrase";

export const formula = {} as const satisfies Phrases;
