import { listListingTexts } from './listings.js';
import { normalizeSearchText } from './searchText.js';

// Korean patterns run on text without spaces or punctuation, which also defeats "텔.레.그.램".
// English patterns run on lowercase text and stay within one sentence.
const KOREAN_PASSPORT = '여권(?!사본|복사본|사진|번호|소지|유효|지참)';
const KOREAN_FLIGHT =
  '(항공(권|료|편|비|숙[식소])|(비행기|뱅기)(표|티켓|값)?|(왕복|편도)티켓|티[켓케]팅|출국(비용|경비))';
const KOREAN_OFFER =
  '(제공|(?<!고객)지원(?!자|서|방법|가능|업무)|무료|공짜|선지급|선결제|선불|대납|끊어|(보내|발권해|예매해|예약해|준비해|잡아)(드|줍)|(회사|당사|저희).{0,4}(부담|냅|내드))';
// Normalization turns the initials ㅌㄹ, a common abbreviation, into \u1110\u1105.
const KOREAN_TELEGRAM = '(텔레(?!마케|비|콤|세일)|텔래그램|텔그|\u1110\u1105)';
const KOREAN_MESSENGER = `(텔레그램|${KOREAN_TELEGRAM}|카카오톡|카톡|오픈(채팅|톡)|(?<!온|프|생산|조립|가이드|데드|에어)라인|위챗|왓츠앱|잘로|시그널|메신저|telegram)`;
const ENGLISH_FLIGHT =
  '(flights?(?! attendant)|air ?fares?|(air|airline|plane|one-way|round-trip) tickets?|tickets?(?=(,| and) visa))';
const ENGLISH_MESSENGER =
  '(telegram|whats ?app|wechat|kakao( ?talk)?|(?<=\\b(on|via|by|through|over) )line|line(?= id| app| only|:? ?@)|zalo|signal|messenger)';

/** Matches `first` and then `second` as whole words, with at most `maxGap` words between them. */
function buildPhrasePattern(first, second, maxGap) {
  return new RegExp(`\\b${first}([ ,:&/-]+[\\w'’@]+){0,${maxGap}}[ ,:&/(-]+${second}\\b`);
}

const PATTERNS_BY_SIGNAL = {
  passportCustody: {
    korean: [
      new RegExp(
        `${KOREAN_PASSPORT}.{0,16}(보관|맡[기겨아길깁습]|수거|압수|회수|담보|예치|반납|걷[습어]|관리[해합함])`,
      ),
      new RegExp(`${KOREAN_PASSPORT}.{0,12}(회사|사무실|저희).{0,3}(가지고|갖고|들고|관리)`),
      /여권(원본|은|을)(?!사본|복사본).{0,6}제출/,
    ],
    english: [
      buildPhrasePattern(
        '(keep|hold|retain|collect|store|surrender|hand over|hand in|leave)(s|ing)?',
        '(your|their|the|all|staff|employee|original) passports?(?! valid)',
        2,
      ),
      buildPhrasePattern('(we|will) take', 'passports?(?! (copy|copies|photo))', 1),
      buildPhrasePattern('(submit|give)', 'original passports?', 2),
      buildPhrasePattern('(keep|hold|retain|collect|store|take)(s|ing)?', 'passports', 0),
      buildPhrasePattern(
        'passports?(?! (copy|copies|photo))',
        '(kept|held|retained|collected|stored|handed|surrendered|deposit(ed)?|custody|safekeeping|(stays?|remains?|be) with)',
        4,
      ),
    ],
  },
  prepaidFlight: {
    korean: [
      new RegExp(`${KOREAN_FLIGHT}(.{0,12}${KOREAN_OFFER}|해드|사드)`),
      new RegExp(`무료(왕복|편도)?${KOREAN_FLIGHT}`),
    ],
    english: [
      buildPhrasePattern(
        '(free|paid|prepaid|pays?|covers?|provides?|buys?|sponsors?|shoulders?)',
        ENGLISH_FLIGHT,
        4,
      ),
      /\bfly you\b/,
      buildPhrasePattern('(we|will) (book|arrange|send)', `your? (an? )?${ENGLISH_FLIGHT}`, 0),
      buildPhrasePattern(
        ENGLISH_FLIGHT,
        '(paid|prepaid|provided|covered|included|sponsored|free|on us)',
        4,
      ),
    ],
  },
  messengerOnly: {
    korean: [
      new RegExp(`${KOREAN_MESSENGER}(으?로|문의|연락|상담|지원)?만(?!족|들)`),
      new RegExp(`(오직|전화.{0,4}(사절|불가|안받).{0,8})${KOREAN_MESSENGER}`),
    ],
    english: [
      buildPhrasePattern(ENGLISH_MESSENGER, 'only', 1),
      buildPhrasePattern('only', `(on|via|by|through|over) ${ENGLISH_MESSENGER}`, 2),
    ],
  },
};

// Telegram counts on any mention, and another messenger when it is given as a contact.
const MESSENGER_CONTACT_PATTERNS = {
  korean: [
    new RegExp(`${KOREAN_TELEGRAM}|telegram`),
    new RegExp(`${KOREAN_MESSENGER}(으?로)?(아이디|문의(?!응대)|연락|주세요|추가|[a-z]\\w{3})`),
  ],
  english: [
    /\bt\.me\/|\btg ?[:@]/,
    new RegExp(`\\b${ENGLISH_MESSENGER}( id\\b| me\\b| ?[:@])`),
    buildPhrasePattern('(dm|message|contact|add|apply)', `(on|via) ${ENGLISH_MESSENGER}`, 2),
  ],
};
const PHONE_OR_EMAIL_PATTERN = /(\+|\b0)\d([ -]?\d){7}|\w@[\w-]+\.[a-z]/;

/**
 * Returns the warning signs that a job listing mentions: `passportCustody`, `prepaidFlight` and
 * `messengerOnly`. A denial counts as a mention. An empty result says nothing about safety.
 */
export function findJobScamSignals(listing) {
  if (listing.type !== 'job') return [];
  const text = listListingTexts(listing).join('\n').normalize('NFKC').toLowerCase();
  const compactText = normalizeSearchText(text);
  const matchesPatterns = ({ korean, english }) =>
    korean.some((pattern) => pattern.test(compactText)) ||
    english.some((pattern) => pattern.test(text));
  const signals = Object.keys(PATTERNS_BY_SIGNAL).filter((signal) =>
    matchesPatterns(PATTERNS_BY_SIGNAL[signal]),
  );

  const isMessengerSoleContact =
    matchesPatterns(MESSENGER_CONTACT_PATTERNS) && !PHONE_OR_EMAIL_PATTERN.test(text);
  return isMessengerSoleContact ? [...new Set([...signals, 'messengerOnly'])] : signals;
}
