import type { Phrases } from "./phrase";

export const common = {
  "app.name": { en: "Hindi Font Converter", hi: "हिंदी फ़ॉन्ट कन्वर्टर" },
  "tab.convert": { en: "Convert", hi: "बदलें" },
  "tab.history": { en: "History", hi: "इतिहास" },
  "tab.formula": { en: "Formula", hi: "सूत्र" },
  "tab.settings": { en: "Settings", hi: "सेटिंग" },
  "action.back": { en: "Back", hi: "वापस" },
  "action.cancel": { en: "Cancel", hi: "रद्द करें" },
  "action.close": { en: "Close", hi: "बंद करें" },
  "action.copy": { en: "Copy", hi: "कॉपी" },
  "action.done": { en: "Done", hi: "हो गया" },
  "action.openSettings": { en: "Open settings", hi: "सेटिंग खोलें" },
  "action.retry": { en: "Retry", hi: "फिर कोशिश करें" },
  "action.undo": { en: "Undo", hi: "वापस लें" },
  "encoding.krutidev": { en: "KrutiDev", hi: "कृतिदेव" },
  "encoding.unicode": { en: "Unicode", hi: "यूनिकोड" },
  "direction.k2u": { en: "KrutiDev→Unicode", hi: "कृतिदेव→यूनिकोड" },
  "direction.u2k": { en: "Unicode→KrutiDev", hi: "यूनिकोड→कृतिदेव" },
  "clipboard.copied": { en: "Copied", hi: "कॉपी हो गया" },
  "clipboard.copyFailed": {
    en: "Could not copy. Select the text and copy it yourself.",
    hi: "कॉपी नहीं हो सका। पाठ चुनकर स्वयं कॉपी करें।",
  },
} as const satisfies Phrases;
