import type { Phrases } from "./phrase";

export const scan = {} as const satisfies Phrases;
