import type { Phrases } from "./phrase";

export const history = {} as const satisfies Phrases;
