import type { Phrases } from "./phrase";

export const scan = {
  "scan.open": { en: "Scan", hi: "स्कैन" },
  "scan.title.choose": { en: "Scan text", hi: "पाठ स्कैन करें" },
  "scan.title.crop": { en: "Crop", hi: "क्रॉप करें" },
  "scan.title.result": { en: "Check the text", hi: "पाठ जाँचें" },
  "scan.camera": { en: "Camera", hi: "कैमरा" },
  "scan.cameraHint": { en: "Photograph a printed page", hi: "छपे हुए पन्ने की फ़ोटो लें" },
  "scan.gallery": { en: "Gallery", hi: "गैलरी" },
  "scan.galleryHint": { en: "Choose a photo or a screenshot", hi: "फ़ोटो या स्क्रीनशॉट चुनें" },
  "scan.tips": {
    en: "Printed Hindi on a flat, well-lit page reads best. The picture is read on this device, and the app keeps no copy.",
    hi: "सपाट पन्ने पर छपी हिंदी अच्छी रोशनी में सबसे सही पढ़ी जाती है। तस्वीर इसी डिवाइस पर पढ़ी जाती है और ऐप उसकी कोई कॉपी नहीं रखता।",
  },
  "scan.problem.denied": {
    en: "Camera permission is off. Allow it in the settings to photograph a page, or use Gallery.",
    hi: "कैमरे की अनुमति बंद है। पन्ने की फ़ोटो लेने के लिए सेटिंग में अनुमति दें, या गैलरी इस्तेमाल करें।",
  },
  "scan.problem.noCamera": {
    en: "The camera gave no picture. Try again, or use Gallery.",
    hi: "कैमरे से तस्वीर नहीं मिली। फिर कोशिश करें, या गैलरी इस्तेमाल करें।",
  },
  "scan.problem.unreadable": {
    en: "That file could not be opened as a picture. Try a JPEG or PNG.",
    hi: "यह फ़ाइल तस्वीर के रूप में नहीं खुली। JPEG या PNG आज़माएँ।",
  },
  "scan.opening": { en: "Opening the picture…", hi: "तस्वीर खुल रही है…" },
  "scan.cropHint": {
    en: "Drag the frame around the text.",
    hi: "फ़्रेम को खींचकर पाठ के चारों ओर लाएँ।",
  },
  "scan.picture": { en: "The picture to read", hi: "पढ़ी जाने वाली तस्वीर" },
  "scan.edge.left": { en: "Left edge of the crop", hi: "क्रॉप का बायाँ किनारा" },
  "scan.edge.right": { en: "Right edge of the crop", hi: "क्रॉप का दायाँ किनारा" },
  "scan.edge.top": { en: "Top edge of the crop", hi: "क्रॉप का ऊपरी किनारा" },
  "scan.edge.bottom": { en: "Bottom edge of the crop", hi: "क्रॉप का निचला किनारा" },
  "scan.rotate": { en: "Rotate 90°", hi: "90° घुमाएँ" },
  "scan.confirm": { en: "Confirm", hi: "पुष्टि करें" },
  "scan.reading": { en: "Reading the text…", hi: "पाठ पढ़ा जा रहा है…" },
  "scan.noText": {
    en: "No text detected; try a tighter crop",
    hi: "कोई पाठ नहीं मिला; और पास से क्रॉप करें",
  },
  "scan.failed": { en: "The text could not be read.", hi: "पाठ पढ़ा नहीं जा सका।" },
  "scan.cropAgain": { en: "Crop again", hi: "फिर क्रॉप करें" },
  "scan.resultLabel": { en: "Recognized text", hi: "पढ़ा गया पाठ" },
  "scan.resultHint": {
    en: "Scans can misread. Check names and numbers, and correct them here.",
    hi: "स्कैन में गलती हो सकती है। नाम और संख्याएँ जाँचकर यहीं सुधारें।",
  },
  "scan.replaces": {
    en: "“Use as input” replaces the text in Convert. You can undo that.",
    hi: "“इनपुट बनाएँ” से पहले का पाठ हट जाएगा। उसे वापस लाया जा सकता है।",
  },
  "scan.use": { en: "Use as input", hi: "इनपुट बनाएँ" },
  "scan.add": { en: "Add below the input", hi: "इनपुट के नीचे जोड़ें" },
  "scan.discardTitle": { en: "Discard this text?", hi: "यह पाठ हटा दें?" },
  "scan.discardMessage": {
    en: "The scanned text and your corrections will be lost.",
    hi: "स्कैन किया गया पाठ और आपके सुधार मिट जाएँगे।",
  },
  "scan.discard": { en: "Discard", hi: "हटा दें" },
} as const satisfies Phrases;
