/**
 * Sentence patterns, in the notation of sentences/index.js. `{word}` is replaced by each word whose
 * group lists the pattern, `{a word}` by the English noun with its indefinite article, and a pair
 * such as `{이/가}` by the Korean particle that fits the word.
 */
export const PATTERNS = [
  {
    id: 'where-is',
    category: 'transport',
    ko: [
      '{word}({이/가}) 어디예요?',
      '{word}{은/는} 어디예요?',
      '{word}({이/가}) 어디(에) 있어요?',
      '{word}{은/는} 어디(에) 있어요?',
      '{word} 어딨어요?',
    ],
    en: ['Where is (the) {word}?', 'Where can I find the {word}?'],
    th: ['{word} อยู่ ที่ไหน', '{word} yùu thîi-nǎi', '{word} อยู่ ไหน'],
    lo: ['{word} ຢູ່ ໃສ', '{word} yuu sǎi'],
    vi: ['{word} ở đâu?', '{word} ở đâu vậy?'],
    explanations: {
      th: [
        '장소를 먼저 말하고 อยู่(있다), ที่ไหน(어디)를 붙여요.',
        'Name the place first, then add อยู่ (is at) and ที่ไหน (where).',
      ],
      lo: [
        '장소 뒤에 ຢູ່(있다), ໃສ(어디)를 붙여요.',
        'Put ຢູ່ (is at) and ໃສ (where) after the place.',
      ],
      vi: [
        '“ở đâu”는 ‘어디에’라는 뜻이고 문장 끝에 와요.',
        '“Ở đâu” means “at where” and ends the question.',
      ],
    },
  },
  {
    id: 'is-there-nearby',
    category: 'transport',
    ko: ['(이) 근처에 {word}({이/가}) 있어요?'],
    en: ['Is there {a word} nearby?', 'Is there {a word} near here?'],
    th: ['แถวนี้ มี {word} ไหม', 'thɛ̌ɛo-níi mii {word} mái'],
    lo: ['ແຖວນີ້ ມີ {word} ບໍ່', 'thɛ̌ɛo-nîi míi {word} bɔɔ'],
    vi: ['Gần đây có {word} không?'],
    explanations: {
      th: [
        'แถวนี้는 ‘이 근처’, มี … ไหม는 ‘있어요?’예요.',
        'แถวนี้ is “around here”; มี … ไหม asks “is there?”.',
      ],
      lo: [
        'ແຖວນີ້는 ‘이 근처’예요. 끝의 ບໍ່가 질문을 만들어요.',
        'ແຖວນີ້ is “around here”. The final ບໍ່ makes it a question.',
      ],
      vi: [
        '“gần đây”는 ‘이 근처’, “có … không”은 ‘있어요?’예요.',
        '“Gần đây” is “near here”; “có … không” asks “is there?”.',
      ],
    },
  },
  {
    id: 'want-to-go',
    category: 'transport',
    ko: ['{word}(에) 가고 싶어요.'],
    en: ['I want to go to (the) {word}.', "I'd like to go to (the) {word}."],
    th: ['{I} อยาก ไป {word}', '{I} yàak pai {word}'],
    lo: ['(ຂ້ອຍ) ຢາກ ໄປ {word}', 'khɔ̀ɔi yàak pǎi {word}'],
    vi: ['(Tôi) muốn đến {word}.', '(Tôi) muốn đi {word}.'],
    explanations: {
      th: [
        'อยาก(~하고 싶다)은 동사 ไป(가다) 앞에 와요.',
        'อยาก (want to) comes before the verb ไป (go).',
      ],
      lo: [
        'ຢາກ ໄປ(가고 싶다) 뒤에 조사 없이 장소를 말해요.',
        'The place follows ຢາກ ໄປ (want to go) with no word for “to”.',
      ],
      vi: [
        '“muốn”(원하다) 뒤에 동사 “đến”(~에 가다)이 와요.',
        '“Muốn” (want) is followed directly by the verb “đến” (go to).',
      ],
    },
  },
  {
    id: 'take-me-to',
    category: 'transport',
    ko: [
      '{word}({으로/로}) 가 주세요.',
      '{word}까지 가 주세요.',
      '{word}(에) 데려다주세요.',
      '{word}{으로/로} 데려다주세요.',
    ],
    en: ['(Please) take me to (the) {word}.', '(Please) take me to {a word}.'],
    th: ['ช่วย พา ไป {word} หน่อย', 'chûai phaa pai {word} nɔ̀i'],
    lo: ['ພາ (ຂ້ອຍ) ໄປ {word} ແດ່', 'pháa khɔ̀ɔi pǎi {word} dɛɛ'],
    vi: ['(Làm_ơn) đưa tôi đến {word}.'],
    explanations: {
      th: [
        'พา ไป는 ‘데려가다’, ช่วย … หน่อย는 ‘좀 해 주세요’예요.',
        'พา ไป is “take someone to”; ช่วย … หน่อย makes it a request.',
      ],
      lo: [
        'ພາ … ໄປ는 ‘데려가다’예요. 끝의 ແດ່가 부탁을 나타내요.',
        'ພາ … ໄປ is “take someone to”; the final ແດ່ means “please”.',
      ],
      vi: [
        '“đưa tôi đến”은 ‘저를 ~로 데려가다’예요.',
        '“Đưa tôi đến” is “bring me to”; “làm ơn” adds “please”.',
      ],
    },
  },
  {
    id: 'request',
    category: 'food',
    ko: ['{word} 주세요.', '{word}{을/를} 주세요.'],
    en: ['{a word}, please.', 'Can I have {a word} (please)?', '(Please) give me {a word}.'],
    th: ['ขอ {word} (หน่อย)', 'khɔ̌ɔ {word} nɔ̀i'],
    lo: ['ຂໍ {word} (ແດ່)', 'khɔ̌ɔ {word} dɛɛ'],
    vi: ['Cho tôi (xin) {word}.'],
    explanations: {
      th: [
        'ขอ와 หน่อย 사이에 원하는 것을 넣으면 돼요.',
        'Put what you want between ขอ (ask for) and หน่อย (a little).',
      ],
      lo: ['ຂໍ … ແດ່는 ‘~ 좀 주세요’예요.', 'ຂໍ … ແດ່ is the polite frame for asking for a thing.'],
      vi: [
        '“cho tôi”는 ‘저에게 주세요’예요. “xin”을 넣으면 더 공손해요.',
        '“Cho tôi” is “give me”; “xin” makes it polite.',
      ],
    },
  },
  {
    id: 'do-you-have',
    category: 'bargaining',
    ko: ['{word} 있어요?', '{word}{이/가} 있어요?'],
    en: ['Do you have {a word}?'],
    th: ['มี {word} ไหม', 'mii {word} mái'],
    lo: ['ມີ {word} ບໍ່', 'míi {word} bɔɔ'],
    vi: ['(Bạn) có {word} không?'],
    explanations: {
      th: ['있으면 มี, 없으면 ไม่มี라고 대답해요.', 'The answer is มี (have) or ไม่มี (do not have).'],
      lo: ['있으면 ມີ, 없으면 ບໍ່ມີ라고 대답해요.', 'The answer is ມີ (have) or ບໍ່ມີ (do not have).'],
      vi: [
        '있으면 “có”, 다 떨어졌으면 “hết rồi”라고 대답해요.',
        'The answer is “có” (yes) or “hết rồi” (sold out).',
      ],
    },
  },
  {
    id: 'without',
    category: 'allergies',
    ko: [
      '{word} 빼 주세요.',
      '{word}{은/는} 빼 주세요.',
      '{word}{을/를} 빼 주세요.',
      '{word}({은/는}) 넣지 마세요.',
    ],
    en: ['No {word}, (please).', 'Without {word} (please).'],
    th: ['ไม่ ใส่ {word}', 'mâi sài {word}', 'ไม่ เอา {word}'],
    lo: ['ບໍ່ ໃສ່ {word} (ເດີ)', 'bɔɔ sai {word} də̌ə'],
    vi: ['Đừng cho {word} nhé.', 'Không (cho) {word}.'],
    explanations: {
      th: [
        'ไม่ ใส่는 ‘넣지 않다’예요. 음식 이름 뒤에 붙여 주문해요.',
        'ไม่ ใส่ is “not put in”. Say it right after the name of the dish.',
      ],
      lo: [
        'ບໍ່ ໃສ່는 ‘넣지 않다’예요. ເດີ가 말투를 부드럽게 해요.',
        'ບໍ່ ໃສ່ is “not put in”; ເດີ softens the request.',
      ],
      vi: [
        '“đừng”은 ‘~하지 마세요’, 여기서 “cho”는 ‘넣다’예요.',
        '“Đừng” is “do not”, and “cho” here means “add”.',
      ],
    },
  },
  {
    id: 'allergic-to',
    category: 'allergies',
    ko: ['(저는) {word} 알레르기(가) 있어요.', '{word} 알러지(가) 있어요.'],
    en: [
      "I'm allergic to {word}.",
      'I have an allergy to {word}.',
      'I have (a) {word} allergy.',
      'I have an {word} allergy.',
    ],
    th: ['{I} แพ้ {word}', '{I} phɛ́ɛ {word}'],
    lo: ['(ຂ້ອຍ) ແພ້ {word}', 'khɔ̀ɔi phɛ̂ɛ {word}'],
    vi: ['Tôi (bị) dị_ứng (với) {word}.'],
    explanations: {
      th: [
        'แพ้는 ‘지다’라는 뜻인데, 음식 앞에서는 알레르기를 말해요.',
        'แพ้ means “to lose”, and before a food “to be allergic to”.',
      ],
      lo: [
        'ແພ້ 뒤에 알레르기가 있는 음식이나 약을 말해요.',
        'Name the food or medicine right after ແພ້ (allergic to).',
      ],
      vi: [
        '“dị ứng”은 알레르기예요. 나쁜 일에는 “bị”를 붙여요.',
        '“Dị ứng” is “allergy”; “bị” marks something unwelcome.',
      ],
    },
  },
  {
    id: 'price-of',
    category: 'bargaining',
    ko: ['{word}({은/는}) 얼마예요?', '{word}{이/가} 얼마예요?'],
    en: ['How much is (the) {word}?', 'How much is {a word}?'],
    th: ['{word} (ราคา) เท่าไหร่', '{word} raa-khaa thâo-rài'],
    lo: ['{word} (ລາຄາ) ເທົ່າໃດ', '{word} láa-kháa thao-dǎi'],
    vi: ['{word} bao_nhiêu (tiền)?', '{word} giá bao nhiêu?'],
    explanations: {
      th: [
        '물건 뒤에 ราคา(가격), เท่าไหร่(얼마)를 붙여요.',
        'Name the item, then ราคา (price) and เท่าไหร่ (how much).',
      ],
      lo: [
        '물건 뒤에 ລາຄາ(가격), ເທົ່າໃດ(얼마)를 붙여요.',
        'Name the item, then ລາຄາ (price) and ເທົ່າໃດ (how much).',
      ],
      vi: [
        '물건 뒤에 “bao nhiêu”(얼마), “tiền”(돈)을 붙여요.',
        'Name the item, then “bao nhiêu” (how much) and “tiền” (money).',
      ],
    },
  },
  {
    id: 'lost',
    category: 'emergency',
    ko: ['{word}({을/를}) 잃어버렸어요.', '{word}({을/를}) 분실했어요.'],
    en: ['I lost my {word}.', 'I have lost my {word}.'],
    th: ['{I} ทำ {word} หาย', '{I} tham {word} hǎai', '{word} หาย'],
    lo: ['(ຂ້ອຍ) ເຮັດ {word} ເສຍ', 'khɔ̀ɔi het {word} sǐa'],
    vi: ['Tôi (bị) mất {word}.'],
    explanations: {
      th: [
        'ทำ(하다)과 หาย(사라지다) 사이에 잃어버린 물건을 넣어요.',
        'The lost item goes between ทำ (make) and หาย (disappear).',
      ],
      lo: [
        '라오어 ເສຍ는 ‘없어지다’예요. 물건은 ເຮັດ과 ເສຍ 사이에 넣어요.',
        'In Lao ເສຍ means “go missing”. The item goes between ເຮັດ and ເສຍ.',
      ],
      vi: [
        '“bị mất”은 ‘잃어버리다’예요. 물건은 그 뒤에 와요.',
        '“Bị mất” is “suffer the loss of”; the item follows it.',
      ],
    },
  },
  {
    id: 'hurts',
    category: 'health',
    ko: ['{word}({이/가}) 아파요.', '{word}({이/가}) 아픕니다.'],
    en: ['My {word} hurts.', 'I have (a) {word} ache.'],
    th: ['{I} ปวด {word}', '{I} pùat {word}'],
    lo: ['(ຂ້ອຍ) ເຈັບ {word}', 'khɔ̀ɔi jép {word}'],
    vi: ['(Tôi) (bị) đau {word}.'],
    explanations: {
      th: [
        'ปวด은 쑤시는 통증, เจ็บ은 날카로운 통증이에요.',
        'ปวด is a dull ache; for a sharp pain say เจ็บ.',
      ],
      lo: ['ເຈັບ(아프다)을 먼저 말하고 부위를 붙여요.', 'Say ເຈັບ (hurt) first, then the body part.'],
      vi: ['“đau”(아프다) 뒤에 아픈 부위를 말해요.', 'The body part comes after “đau” (hurt).'],
    },
  },
  {
    id: 'broken',
    category: 'renting',
    ko: ['{word}({이/가}) 고장 났어요.', '{word}({이/가}) 안 돼요.'],
    en: ['(The) {word} is broken.', "(The) {word} doesn't work.", "(The) {word} isn't working."],
    th: ['{word} เสีย', '{word} sǐa'],
    lo: ['{word} ເພ', '{word} phée'],
    vi: ['{word} (bị) hỏng (rồi).', '{word} (bị) hư (rồi).'],
    explanations: {
      th: [
        'เสีย는 기계가 고장 나거나 음식이 상했을 때 써요.',
        'เสีย describes a broken machine, and also spoiled food.',
      ],
      lo: [
        '라오어로 ‘고장 나다’는 ເພ예요. 물건 뒤에 붙여요.',
        'ເພ is the Lao word for “broken”; it follows the thing.',
      ],
      vi: [
        '‘고장 나다’는 북부에서 “hỏng”, 남부에서 “hư”예요.',
        '“Broken” is “hỏng” in the north and “hư” in the south.',
      ],
    },
  },
];
