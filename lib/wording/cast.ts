import type { Phrases } from "./phrase";

export const cast = {} as const satisfies Phrases;
