import type { Phrases } from "./phrase";

/** Each sentence is a claim that docs/privacy.md backs. Change them together. */
export const privacy = {
  "privacy.statement": {
    en: "Your text is converted and kept on this device, and leaves it only when you copy, share or cast it. The app has no account, no ads and no analytics of its own. A cast is not encrypted: while it runs, others on the same network may be able to read it.",
    hi: "आपका पाठ इसी डिवाइस पर बदला और रखा जाता है, और तभी बाहर जाता है जब आप उसे कॉपी, शेयर या कास्ट करें। ऐप में न खाता है, न विज्ञापन, न अपना कोई एनालिटिक्स। कास्ट एन्क्रिप्ट नहीं होता: जब तक वह चलता है, उसी नेटवर्क के दूसरे लोग उसे पढ़ सकते हैं।",
  },
  "privacy.android": {
    en: "Speech and pictures are read on the phone and not kept. History is left out of backups and of a move to a new phone. Scan uses Google's ML Kit, which normally sends Google usage figures; the app removes the service that sends them. None of this has been checked on a phone yet.",
    hi: "आवाज़ और तस्वीरें फ़ोन पर ही पढ़ी जाती हैं और रखी नहीं जातीं। इतिहास न बैकअप में जाता है, न नए फ़ोन पर। स्कैन Google के ML Kit से होता है, जो आम तौर पर Google को उपयोग के आँकड़े भेजता है; ऐप उन्हें भेजने वाली सेवा हटा देता है। इनमें से कुछ भी अभी फ़ोन पर जाँचा नहीं गया है।",
  },
  "privacy.ios": {
    en: "Speech and pictures are read on this device and not kept. History is left out of backups. Scan uses Google's ML Kit, which normally sends Google usage figures; the app shuts both ways it is known to send them. None of this has been checked on an iPhone or iPad yet.",
    hi: "आवाज़ और तस्वीरें इसी डिवाइस पर पढ़ी जाती हैं और रखी नहीं जातीं। इतिहास बैकअप में नहीं जाता। स्कैन Google के ML Kit से होता है, जो आम तौर पर Google को उपयोग के आँकड़े भेजता है; ऐप उन्हें भेजने के दोनों ज्ञात रास्ते बंद कर देता है। इनमें से कुछ भी अभी iPhone या iPad पर जाँचा नहीं गया है।",
  },
  "privacy.web": {
    en: "History and settings stay in this browser, and pictures are read in it and not kept. The page talks only to the program that serves it on this computer.",
    hi: "इतिहास और सेटिंग इसी ब्राउज़र में रहते हैं, और तस्वीरें इसी में पढ़ी जाती हैं, रखी नहीं जातीं। यह पेज केवल इसी कंप्यूटर पर चल रहे अपने प्रोग्राम से जुड़ता है।",
  },
} as const satisfies Phrases;
