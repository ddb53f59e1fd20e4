// Variation selectors (U+FE00 to U+FE0F) follow emoji and count as marks.
const IGNORED_CHARACTERS = /[^\p{L}\p{M}\p{N}]|[\ufe00-\ufe0f]/gu;
const ZERO_WIDTH_CHARACTERS = /[\u200b-\u200d\u2060\ufeff]/g;
const CLAUSE_SEPARATOR = /[,.!?;:、。–—]|\s-|-\s/;

/**
 * Per language:
 * - `wordReplacements` apply while the text still has its spaces and punctuation;
 * - `negations` negate what follows, unless punctuation makes them a clause of their own;
 * - `questionPattern` recognizes a question without its question mark, in the unspaced text;
 * - `keyReplacements` merge equivalent wordings of the unspaced text.
 */
const LANGUAGE_RULES = {
  ko: {
    wordReplacements: [],
    negations: ['안', '아니'],
    questionPattern:
      /어디|어딨|얼마|언제|몇|뭐|무엇|무슨|어떻게|(니까|[있없하되]나요|까요|인가요)$/,
    keyReplacements: [
      [/(이?[에예]요|입니[다까]|인가요)$/, '예요'],
      [/(어디|얼마|언제|뭐)(야|죠|지요)$/, '$1예요'],
      [/([있없었겠했렸났왔쳤졌싶])(습니[다까]|나요)$/, '$1어요'],
      [/(합니[다까]|하나요)$/, '해요'],
      [/(됩니[다까]|되나요|되요)$/, '돼요'],
      [/좀?(주세요|주십시오|줘요)$/, '주세요'],
      [/께요$/, '게요'],
    ],
  },
  en: {
    wordReplacements: [
      [/['‘’`]/g, ''],
      [/\b(where|what|when|how|it|that|here|there)s\b/g, '$1 is'],
      [/\b(do|does|did|is|are|has|have)nt\b/g, '$1 not'],
      [/\bcant\b/g, 'cannot'],
      [/\bim\b/g, 'i am'],
      [/\bive\b/g, 'i have'],
      [/^\W*ill\b/, 'i will'],
      [/\bid\s+like\b/g, 'i would like'],
      [/\byoure\b/g, 'you are'],
    ],
    negations: ['no', 'not'],
    questionPattern:
      /^(wh(at|ere|en|ich)|how|is(it|th|breakfast)|are(you|we|the)|does|(do|can|could|may)(i|you|we))/,
    keyReplacements: [[/^please(.+)/, '$1please']],
  },
  th: {
    // A polite ending closes its clause.
    wordReplacements: [[/(นะ)?(ครับผม|ครับ|คับ|ค่ะ|คะ)(?![\u0e01-\u0e4e])/g, ',']],
    negations: ['ไม่'],
    questionPattern: /ไหม(?!้)|มั้ย|ไหน|ไหร่|เท่าไร|อะไร|กี่|ยังไง|หรือยัง|หรือเปล่า/,
    keyReplacements: [
      // NFKC splits sara am into nikhahit and sara aa; a tone mark is typed on either side.
      [/\u0e4d([\u0e48-\u0e4b])/g, '$1\u0e4d'],
      [/([\u0e48-\u0e4b])([\u0e31\u0e34-\u0e37])/g, '$2$1'],
      [/เเ/g, 'แ'],
      [/มั้ย/g, 'ไหม'],
      [/เท่าไร/g, 'เท่าไหร่'],
      [/ดิฉัน/g, 'ฉัน'],
      [/นะ$/, ''],
    ],
  },
  lo: {
    wordReplacements: [],
    negations: ['ບໍ່', 'ບໍ'],
    questionPattern: /.ບໍ່?$|ໃສ(?!່)|ໃດ|ແມ່ນຫຍັງ|ຊື່ຫຍັງ|ຫຍັງແດ່|ຈັກໂມງ/,
    keyReplacements: [
      // NFKC splits the vowel am into niggahita and aa; a tone mark is typed on either side.
      [/([\u0ec8-\u0ecb])([\u0eb1\u0eb4-\u0eb7\u0ebb\u0ecd])/g, '$2$1'],
      [/ເເ/g, 'ແ'],
      [/ຫຼ/g, 'ຫລ'],
      [/ບໍ່/g, 'ບໍ'],
    ],
  },
  vi: {
    wordReplacements: [[/\sạ(?![\p{L}\p{M}])/gu, '']],
    negations: ['không', 'đừng'],
    questionPattern: /.(không|chưa|đâu|(?<!khôngcó)gì|nào)$|baonhiêu|baolâu|mấy|khinào/,
    keyReplacements: [[/(nhé|nha)$/, '']],
  },
};

function applyReplacements(text, replacements) {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Merges the two accepted tone mark positions of Vietnamese: "hòa" becomes "hoà". */
function normalizeToneMarkPosition(text) {
  return text
    .normalize('NFD')
    .replace(/(o(?=.[ae])|u(?=.y))([\u0300\u0301\u0303\u0309\u0323])(.)(?!\p{M})/gu, '$1$3$2')
    .normalize('NFC');
}

/**
 * Returns the string that all equivalent wordings of `text` share. It ignores case, spacing,
 * punctuation and Unicode form, keeps every tone mark, and ends with "?" for a question. It
 * starts with "," when a negation stands alone, so that "No, ice" differs from "No ice".
 */
export function createLookupKey(text, language) {
  const { wordReplacements, negations, questionPattern, keyReplacements } =
    LANGUAGE_RULES[language];
  const spacedText = text.replace(ZERO_WIDTH_CHARACTERS, '').normalize('NFKC').toLowerCase().trim();
  const clauses = applyReplacements(spacedText, wordReplacements)
    .split(CLAUSE_SEPARATOR)
    .map((clause) => clause.replace(IGNORED_CHARACTERS, ''))
    .filter(Boolean);
  const unspacedText = normalizeToneMarkPosition(clauses.join(''));
  const hasSeparateNegation =
    clauses.length > 1 && clauses.some((clause) => negations.includes(clause));
  const isQuestion = /[?❓❔]/.test(spacedText) || questionPattern.test(unspacedText);
  const key = applyReplacements(unspacedText, keyReplacements);
  return `${hasSeparateNegation ? ',' : ''}${key}${isQuestion ? '?' : ''}`;
}
