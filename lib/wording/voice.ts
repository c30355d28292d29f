import type { Phrases } from "./phrase";

export const voice = {} as const satisfies Phrases;
