/** KrutiDev punctuation whose meaning depends on the word that it stands in. */
import { isDigit } from "./text";

const oneOf = (words: string) => `(?:${words.split(" ").join("|")})`;
const WORD_START = "(?:^|[^\u0900-\u0963])";

/** Words that end in a visarga, and that also begin compounds (पुनःस्थापना). */
const TAKES_VISARGA = new RegExp(
  WORD_START +
    oneOf("अत पुन प्रात प्राय स्वत अंत अन्त छ नम शनै अध बहि मन दु नि भूय भुव स्व यजु मुहु नमोनम") +
    "$",
);
/** Beginnings that keep their visarga inside a word (दुःख, तपःपूत), wherever they stand. */
const BEGINS_COMPOUND = new RegExp(
  oneOf("दु नि अंत अन्त ांत ान्त चतु तप यश तेज वय पय रज उष आयु धनु पुर पौन सद्य वक्ष") + "$",
);
/** Adverbs are made with -तः (मूलतः, वस्तुतः) and -शः (क्रमशः). */
const ADVERB = new RegExp(
  "(?:[क-ह]़?त|" +
    oneOf("वस्तु प्रकृति विधि जाति रूढ़ि सिद्धां सिद्धान्") +
    "त|" +
    oneOf("क्रम अक्षर शब्द शत ंड ण्ड कोटि बहु अनेक सहस्र प्राय व्यक्ति अंश पद भाग अल्प") +
    "श)$",
);
/** Nouns and participles that only look like such adverbs, and may head a list. */
const NOT_ADVERB = new RegExp(
  oneOf(
    "गत रत मत ायत ियत ीयत शत हत चत नत खत पत बत सत औरत ज़रूरत दालत हालत ौलत गलत जत दत ावत " +
      "निम्नवत पूर्ववत विधिवत पर्वत संवत सम्वत",
  ) + "$",
);
/** Adverbs that end like those. */
const ADVERB_AFTER_ALL = new RegExp(
  oneOf(
    "भाव प्रथम नियम क्रम जन्म धर्म न्यूनतम अधिकतम परिणाम नाम न्याय प्राय संक्षेप रूप स्वरूप प्रसंग अंग " +
      "प्रधान अनुमान ज्ञान व्यवहार प्रकार अनुसार ानुसार आधार अधिकार सार अंश ांश वंश अपवाद वाद सहज पर",
  ) + "त$",
);
const LETTER = /[\u0904-\u0939]/;
/** The longest word end that the rules above look at. */
const TAIL = 12;

function isVisarga(before: string, next: string): boolean {
  if (TAKES_VISARGA.test(before)) return true;
  if (LETTER.test(next)) return BEGINS_COMPOUND.test(before);
  if (!ADVERB.test(before) || next === "-" || next === "ः") return false;
  return !NOT_ADVERB.test(before) || ADVERB_AFTER_ALL.test(before);
}

function readDots(word: string, at: number): string {
  const next = word.charAt(at + 1);
  const previous = word.charCodeAt(at - 1);
  if (isDigit(previous)) return isDigit(next.charCodeAt(0)) ? ":" : "%";
  return isVisarga(word.slice(Math.max(0, at - TAIL), at), next) ? "ः" : ":";
}

/** The two quote keys look alike, and typists use either at either end. */
function readQuote(word: string, at: number): string {
  const textBefore = /[^(‘{-]/.test(word.charAt(at - 1));
  const textAfter = /[\u0904-\u0939\d‘]/.test(word.charAt(at + 1));
  if (textBefore === textAfter) return word[at]!;
  return textAfter ? "“" : "”";
}

export function settlePunctuation(word: string): string {
  // Most words come here for a danda alone.
  if (!/।।|[ः“”]/.test(word)) return word;
  return word.replace(/।।|[ः“”]/g, (mark, at: number) => {
    if (mark === "ः") return readDots(word, at);
    return mark === "।।" ? "॥" : readQuote(word, at);
  });
}
