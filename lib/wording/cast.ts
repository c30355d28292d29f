import type { Phrases } from "./phrase";

const onPhone = {
  "cast.title": { en: "Cast", hi: "कास्ट" },
  "cast.live": { en: "Live · {count}", hi: "चालू · {count}" },
  "cast.liveLabel": { en: "Cast: live, viewers: {count}", hi: "कास्ट चालू है, दर्शक: {count}" },
  "cast.state.stopped": { en: "Stopped", hi: "बंद" },
  "cast.state.starting": { en: "Starting", hi: "शुरू हो रहा है" },
  "cast.state.running": { en: "Running", hi: "चालू" },
  "cast.state.error": { en: "Error", hi: "गड़बड़ी" },
  "cast.address": { en: "Wi-Fi address", hi: "वाई-फ़ाई पता" },
  "cast.port": { en: "Port", hi: "पोर्ट" },
  "cast.viewers": { en: "Viewers", hi: "दर्शक" },
  "cast.start": { en: "Start", hi: "शुरू करें" },
  "cast.stop": { en: "Stop", hi: "रोकें" },
  "cast.noWifi": { en: "Connect to Wi-Fi to cast", hi: "कास्ट करने के लिए वाई-फ़ाई से जुड़ें" },
  "cast.noWifiHint": {
    en: "Use the same network as the PC. It needs no internet.",
    hi: "उसी नेटवर्क से जुड़ें जिस पर PC है। इंटरनेट ज़रूरी नहीं है।",
  },
  "cast.intro": {
    en: "See the output on a PC as you type, and copy it there.",
    hi: "टाइप करते ही नतीजा PC पर देखें और वहीं कॉपी करें।",
  },
  "cast.introHint": {
    en: "The PC needs only a browser and the same Wi-Fi. No internet is used.",
    hi: "PC पर बस ब्राउज़र और यही वाई-फ़ाई चाहिए। इंटरनेट नहीं लगता।",
  },
  "cast.openThis": { en: "Open this in the PC's browser", hi: "इसे PC के ब्राउज़र में खोलें" },
  "cast.copyLink": { en: "Copy link", hi: "लिंक कॉपी करें" },
  "cast.qr": { en: "QR code of the link", hi: "लिंक का QR कोड" },
  "cast.unencrypted": {
    en: "The link is not encrypted. Cast only on a network that you trust.",
    hi: "यह लिंक एन्क्रिप्टेड नहीं है। भरोसे के नेटवर्क पर ही कास्ट करें।",
  },
  "cast.typing": { en: "Type from the PC", hi: "PC से टाइप करें" },
  "cast.typingHint": {
    en: "A PC that has the code can see and change the input.",
    hi: "जिस PC के पास कोड है, वह इनपुट देख और बदल सकेगा।",
  },
  "cast.open": { en: "Allow reading without the code", hi: "बिना कोड के पढ़ने दें" },
  "cast.openHint": {
    en: "Anyone on this network can read the output.",
    hi: "इस नेटवर्क पर कोई भी नतीजा पढ़ सकेगा।",
  },
  "cast.fault.ports": {
    en: "Ports {first} to {last} are all in use. Close other apps that share over Wi-Fi, then start again.",
    hi: "पोर्ट {first} से {last} तक सब व्यस्त हैं। वाई-फ़ाई पर शेयर करने वाले दूसरे ऐप बंद करके फिर शुरू करें।",
  },
  "cast.fault.wifiLost": {
    en: "The cast ended because Wi-Fi was lost.",
    hi: "वाई-फ़ाई टूटने से कास्ट बंद हो गया।",
  },
  "cast.fault.moved": {
    en: "The cast ended because the Wi-Fi address changed. Start again for a new link.",
    hi: "वाई-फ़ाई का पता बदलने से कास्ट बंद हो गया। नए लिंक के लिए फिर शुरू करें।",
  },
  "cast.fault.other": { en: "Could not cast: {cause}", hi: "कास्ट नहीं हो सका: {cause}" },
  "cast.timedOut": {
    en: "The cast ended after 5 minutes in the background.",
    hi: "ऐप 5 मिनट बैकग्राउंड में रहा, इसलिए कास्ट बंद हो गया।",
  },
} as const satisfies Phrases;

const onPc = {
  "cast.gate.label": { en: "Enter the code", hi: "कोड लिखें" },
  "cast.gate.hint": {
    en: "It is the six digits at the end of the link on the phone's Cast screen.",
    hi: "फ़ोन की कास्ट स्क्रीन पर दिख रहे लिंक के आख़िरी छह अंक ही कोड हैं।",
  },
  "cast.gate.open": { en: "Open", hi: "खोलें" },
  "cast.gate.wrong": {
    en: "That is not the code. Each cast has a new one.",
    hi: "यह कोड सही नहीं है। हर कास्ट का कोड नया होता है।",
  },
  "cast.gate.tooMany": {
    en: "Too many wrong codes. Wait 5 minutes, or stop and start the cast on the phone.",
    hi: "कई बार ग़लत कोड डाला गया। 5 मिनट रुकें, या फ़ोन पर कास्ट रोककर फिर शुरू करें।",
  },
  "cast.page.title": { en: "Live cast", hi: "लाइव कास्ट" },
  "cast.page.connecting": { en: "Connecting", hi: "जुड़ रहा है" },
  "cast.page.live": { en: "Live", hi: "चालू" },
  "cast.page.reconnecting": { en: "Reconnecting", hi: "फिर जुड़ रहा है" },
  "cast.page.ended": { en: "Ended", hi: "समाप्त" },
  "cast.page.lost": {
    en: "The phone is not answering, so this text may be out of date. Keep the app open and on the same Wi-Fi.",
    hi: "फ़ोन जवाब नहीं दे रहा, इसलिए यह पाठ पुराना हो सकता है। ऐप खुला और इसी वाई-फ़ाई पर रखें।",
  },
  "cast.page.unreached": {
    en: "The phone is not answering. Check that it is casting, on the same Wi-Fi.",
    hi: "फ़ोन जवाब नहीं दे रहा। देखें कि वह इसी वाई-फ़ाई पर कास्ट कर रहा है।",
  },
  "cast.page.stopped": {
    en: "The phone stopped the cast, and the text has been cleared. The next cast will have a new code.",
    hi: "फ़ोन ने कास्ट रोक दिया है और पाठ हटा दिया गया है। अगले कास्ट का कोड नया होगा।",
  },
  "cast.page.needsCode": {
    en: "The text has been cleared. To read on, enter the code that the phone shows now.",
    hi: "पाठ हटा दिया गया है। आगे पढ़ने के लिए फ़ोन पर अभी दिख रहा कोड लिखें।",
  },
  "cast.page.needsCookies": {
    en: "This browser did not keep the code. Allow cookies for this address, then enter it again.",
    hi: "ब्राउज़र ने कोड याद नहीं रखा। इस पते के लिए कुकी चालू करके कोड फिर लिखें।",
  },
  "cast.page.needsScript": {
    en: "Turn on JavaScript to see the text.",
    hi: "पाठ देखने के लिए JavaScript चालू करें।",
  },
  "cast.page.rejoin": { en: "Enter a new code", hi: "नया कोड लिखें" },
  "cast.page.smaller": { en: "Smaller text", hi: "छोटे अक्षर" },
  "cast.page.larger": { en: "Larger text", hi: "बड़े अक्षर" },
  "cast.page.dark": { en: "Dark", hi: "गहरा" },
  "cast.page.light": { en: "Light", hi: "हल्का" },
  "cast.page.output": { en: "Output", hi: "नतीजा" },
  "cast.page.variant": { en: "Variant {variant}", hi: "संस्करण {variant}" },
  "cast.page.length": { en: "Characters: {count}", hi: "अक्षर: {count}" },
  "cast.page.empty": {
    en: "Converted text appears here as it is typed.",
    hi: "टाइप करते ही बदला हुआ पाठ यहाँ दिखेगा।",
  },
  "cast.page.copyByKeys": { en: "Press Ctrl+C", hi: "Ctrl+C दबाएँ" },
  "cast.page.font": {
    en: "Shown in {font}. Copy carries the font into Word.",
    hi: "{font} में दिख रहा है। कॉपी करने पर फ़ॉन्ट भी Word में जाएगा।",
  },
  "cast.page.fontAndLatin": {
    en: "Shown in {font}, which cannot draw English or some signs. Copy gives those a Latin font.",
    hi: "{font} में दिख रहा है, जिसमें अंग्रेज़ी और कुछ चिह्न नहीं बनते। कॉपी में उन्हें रोमन फ़ॉन्ट मिलेगा।",
  },
  "cast.page.fontMissing": {
    en: "{font} was not found on this PC, so the keys are shown. They read as Hindi in that font.",
    hi: "इस PC पर {font} नहीं मिला, इसलिए कुंजियाँ दिख रही हैं। उस फ़ॉन्ट में ये हिंदी दिखेंगी।",
  },
  "cast.page.typeHere": { en: "Paste or type here", hi: "यहाँ पेस्ट या टाइप करें" },
  "cast.page.typingNeedsCode": {
    en: "To type here, open the link with its code, as the phone shows it.",
    hi: "यहाँ टाइप करने के लिए फ़ोन पर दिख रहा कोड वाला लिंक खोलें।",
  },
  "cast.page.truncated": {
    en: "Text truncated at {limit} characters.",
    hi: "पाठ {limit} अक्षरों की सीमा पर काटा गया।",
  },
  "cast.page.tooLong": {
    en: "Not sent. Shorten the text to {limit} characters.",
    hi: "पाठ नहीं भेजा गया। इसे {limit} अक्षरों तक छोटा करें।",
  },
  "cast.page.conflict": {
    en: "The text on the phone changed before your edit reached it.",
    hi: "आपका बदलाव पहुँचने से पहले फ़ोन पर पाठ बदल गया।",
  },
  "cast.page.takeTheirs": { en: "Use the phone's", hi: "फ़ोन वाला लें" },
  "cast.page.keepMine": { en: "Keep mine", hi: "मेरा रखें" },
} as const satisfies Phrases;

export const cast = { ...onPhone, ...onPc } as const;
