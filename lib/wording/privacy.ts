import type { Phrases } from "./phrase";

export const privacy = {
  "privacy.statement": {
    en: "Your text is converted and kept on this device. The app has no account and no analytics. Cast sends text, unencrypted, only to browsers on your local network.",
    hi: "आपका पाठ इसी डिवाइस पर बदला और रखा जाता है। ऐप में न कोई खाता है, न एनालिटिक्स। कास्ट पाठ को बिना एन्क्रिप्शन के केवल आपके लोकल नेटवर्क के ब्राउज़रों तक भेजता है।",
  },
  "privacy.android": {
    en: "Scan uses Google's ML Kit on the phone, which may send Google usage figures.",
    hi: "स्कैन फ़ोन पर Google के ML Kit से होता है, जो Google को उपयोग के आँकड़े भेज सकता है।",
  },
  "privacy.ios": {
    en: "Scan uses Google's ML Kit on the phone, which may send Google usage figures.",
    hi: "स्कैन फ़ोन पर Google के ML Kit से होता है, जो Google को उपयोग के आँकड़े भेज सकता है।",
  },
  "privacy.web": {
    en: "History and settings stay in this browser.",
    hi: "इतिहास और सेटिंग इसी ब्राउज़र में रहते हैं।",
  },
} as const satisfies Phrases;
