import type { Phrases } from "./phrase";

export const settings = {} as const satisfies Phrases;
