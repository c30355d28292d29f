import { createContext, use, useCallback } from "react";

import { phraseIn, type Language, type PhraseKey, type PhraseValues } from "@/lib/wording";

export const LanguageContext = createContext<Language>("en");

export function useLanguage(): Language {
  return use(LanguageContext);
}

export type Say = (key: PhraseKey, values?: PhraseValues) => string;

export function useSay(): Say {
  const language = useLanguage();
  return useCallback((key, values) => phraseIn(language, key, values), [language]);
}
