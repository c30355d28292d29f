import type { Phrases } from "./phrase";

export const formula = {
  "formula.search": { en: "Search keys or Hindi", hi: "कुंजी या अक्षर खोजें" },
  "formula.variant": { en: "KrutiDev {variant}", hi: "कृतिदेव {variant}" },
  "formula.hint": {
    en: "Tap a row to copy its Unicode.",
    hi: "यूनिकोड कॉपी करने के लिए पंक्ति पर टैप करें।",
  },
  "formula.noMatch": {
    en: "Nothing matches. Try one letter, or another category. Capital and small keys differ.",
    hi: "कुछ नहीं मिला। एक अक्षर या दूसरी श्रेणी आज़माएँ। अंग्रेज़ी के बड़े और छोटे अक्षर अलग कुंजियाँ हैं।",
  },
  "formula.category": { en: "Category", hi: "श्रेणी" },
  "formula.category.all": { en: "All", hi: "सभी" },
  "formula.category.vowel": { en: "Vowel", hi: "स्वर" },
  "formula.category.consonant": { en: "Consonant", hi: "व्यंजन" },
  "formula.category.matra": { en: "Matra", hi: "मात्रा" },
  "formula.category.conjunct": { en: "Conjunct", hi: "संयुक्ताक्षर" },
  "formula.category.symbol": { en: "Symbol", hi: "चिह्न" },
  "formula.category.digit": { en: "Digit", hi: "अंक" },
} as const satisfies Phrases;
