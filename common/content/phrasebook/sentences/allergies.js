export const ALLERGIES_SENTENCES = [
  {
    id: 'not-spicy',
    ko: ['안 맵게 해 주세요.', '맵지 않게 해 주세요.'],
    en: ['Not spicy, (please).'],
    th: ['ไม่ เผ็ด', 'mâi phèt', '(ขอ)ไม่เผ็ด', 'เอาไม่เผ็ด'],
    lo: ['(ເອົາ) ບໍ່ ເຜັດ (ເດີ)', 'ǎo bɔɔ phét də̌ə'],
    vi: ['Đừng làm cay nhé.', 'Không cay.'],
    example: ['not-spicy', 'without.cilantro'],
    explanations: {
      th: [
        'ไม่를 형용사 앞에 붙이면 부정이에요. เผ็ด은 ‘맵다’예요.',
        'ไม่ before an adjective negates it; เผ็ด is “spicy”.',
      ],
      lo: [
        'ບໍ່는 단어 앞에서는 부정, 문장 끝에서는 질문이에요.',
        'ບໍ່ means “not” before a word and asks a question at the end.',
      ],
      vi: [
        '“cay”는 ‘맵다’예요. 짧게 “không cay”라고 해도 돼요.',
        '“Cay” is “spicy”. The short form is “không cay”.',
      ],
    },
  },
  {
    id: 'a-little-spicy',
    ko: ['조금만 맵게 해 주세요.', '약간 맵게 해 주세요.'],
    en: ['(Just) a little spicy, (please).'],
    th: ['(ขอ) เผ็ด นิดหน่อย', 'khɔ̌ɔ phèt nít-nɔ̀i'],
    lo: ['(ເອົາ) ເຜັດ ໜ້ອຍໜຶ່ງ', 'ǎo phét nɔ̀ɔi-nʉng'],
    vi: ['Cay một_chút thôi.'],
    example: ['request.papaya-salad', 'a-little-spicy'],
    explanations: {
      th: ['นิดหน่อย(조금)는 형용사 뒤에 와요.', 'นิดหน่อย (a little) follows the adjective.'],
      lo: [
        'ໜ້ອຍໜຶ່ງ은 ‘조금’이에요. 고추 개수로 말하기도 해요.',
        'ໜ້ອຍໜຶ່ງ is “a little”. Locals also order by number of chilies.',
      ],
      vi: [
        '“một chút”은 ‘조금’, “thôi”는 ‘~만’이에요.',
        '“Một chút” is “a little” and “thôi” is “only”.',
      ],
    },
  },
  {
    id: 'is-it-spicy',
    ko: ['(이거) 매워요?', '(이거) 맵나요?'],
    en: ['Is this spicy?', 'Is it spicy?'],
    th: ['(อันนี้) เผ็ด ไหม', 'an-níi phèt mái'],
    lo: ['(ອັນນີ້) ເຜັດ ບໍ່', 'ǎn-nîi phét bɔɔ'],
    vi: ['(Món này) có cay không?'],
    example: ['may-i-ask', 'is-it-spicy'],
    explanations: {
      th: [
        '매우면 เผ็ด, 안 매우면 ไม่เผ็ด이라고 답해요.',
        'The answer repeats the adjective: เผ็ด or ไม่เผ็ด.',
      ],
      lo: [
        'ເຜັດ ບໍ່는 질문이고, 순서를 바꾼 ບໍ່ ເຜັດ은 ‘안 맵다’예요.',
        'ເຜັດ ບໍ່ asks; the reverse order, ບໍ່ ເຜັດ, says “not spicy”.',
      ],
      vi: [
        '“có … không” 사이에 형용사를 넣어 물어요.',
        'Put an adjective inside “có … không” to ask about it.',
      ],
    },
  },
  {
    id: 'less-sweet',
    ko: ['덜 달게 해 주세요.'],
    en: ['Less sweet, (please).', 'Less sugar, (please).'],
    th: ['(ขอ) หวาน น้อย', 'khɔ̌ɔ wǎan nɔ́ɔi'],
    lo: ['(ເອົາ) ຫວານ ໜ້ອຍ', 'ǎo wǎan nɔ̀ɔi'],
    vi: ['(Làm) ít ngọt nhé.', '(Cho) ít đường.'],
    example: ['request.iced-coffee', 'less-sweet'],
    explanations: {
      th: ['หวาน은 ‘달다’, น้อย는 ‘적게’예요.', 'หวาน is “sweet” and น้อย is “little”.'],
      lo: [
        '맛 뒤에 ໜ້ອຍ(적게)를 붙이면 ‘덜’이 돼요.',
        'ໜ້ອຍ (little) after a taste asks for less of it.',
      ],
      vi: ['“ít”(적게)은 “ngọt”(달다) 앞에 와요.', '“Ít” (little) comes before “ngọt” (sweet).'],
    },
  },
  {
    id: 'less-salty',
    ko: ['덜 짜게 해 주세요.'],
    en: ['Less salty, (please).', 'Less salt, (please).'],
    th: ['(ขอ) เค็ม น้อย', 'khɔ̌ɔ khem nɔ́ɔi'],
    lo: ['(ເອົາ) ເຄັມ ໜ້ອຍ', 'ǎo khém nɔ̀ɔi'],
    vi: ['(Làm) bớt mặn nhé.'],
    example: ['request.noodle-soup', 'less-salty'],
    explanations: {
      th: ['เค็ม은 ‘짜다’예요. 모음을 짧게 발음해요.', 'เค็ม is “salty”. Keep its vowel short.'],
      lo: [
        'ເຄັມ은 ‘짜다’예요. 싱거운 맛은 ຈາງ이에요.',
        'ເຄັມ is “salty”; its opposite is ຈາງ (bland).',
      ],
      vi: ['“bớt”은 ‘줄이다’, “mặn”은 ‘짜다’예요.', '“Bớt” is “reduce” and “mặn” is “salty”.'],
    },
  },
  {
    id: 'no-cutlery',
    ko: ['수저(는) 필요 없어요.', '수저(는) 빼 주세요.', '일회용 수저(는) 필요 없어요.'],
    en: ['No cutlery needed.', 'No cutlery, (please).', "I don't need cutlery."],
    th: ['ไม่ รับ ช้อนส้อม', 'mâi ráp chɔ́ɔn-sɔ̂m'],
    lo: ['ບໍ່ ເອົາ ບ່ວງ ສ້ອມ', 'bɔɔ ǎo buang sɔ̀ɔm'],
    vi: ['Không cần thìa đũa.', 'Không cần muỗng đũa.'],
    example: ['takeout', 'no-cutlery'],
    explanations: {
      th: [
        'ไม่ รับ(받지 않다)은 공손하게 사양하는 말이에요.',
        'ไม่ รับ (not receive) is the polite way to decline.',
      ],
      lo: ['ບ່ວງ은 숟가락, ສ້ອມ은 포크예요.', 'ບ່ວງ is a spoon and ສ້ອມ is a fork.'],
      vi: [
        '“không cần”은 ‘필요 없다’, “thìa đũa”는 ‘수저’예요.',
        '“Không cần” is “no need”; “thìa đũa” is spoon and chopsticks.',
      ],
    },
  },
  {
    id: 'vegetarian',
    ko: ['(저는) 채식주의자예요.', '(저는) 채식(을) 해요.'],
    en: ["I'm (a) vegetarian."],
    th: ['{I} กิน มังสวิรัติ', '{I} kin mang-sà-wí-rát'],
    lo: ['(ຂ້ອຍ) ກິນ ເຈ', 'khɔ̀ɔi kǐn jěe'],
    vi: ['Tôi ăn chay.'],
    example: ['vegetarian', 'without.fish-sauce'],
    explanations: {
      th: [
        '달걀, 우유, 마늘까지 빼는 채식은 เจ라고 해요.',
        'For food that also omits egg, milk and garlic, ask for เจ.',
      ],
      lo: [
        'ກິນ ເຈ는 ‘채식하다’예요. 젓갈(ປາແດກ)이 드는지도 확인하세요.',
        'ກິນ ເຈ is “eat vegetarian”. Also check for ປາແດກ, fermented fish.',
      ],
      vi: [
        '간판에 “chay”가 있으면 채식 식당이에요.',
        '“Chay” on a sign marks a vegetarian restaurant.',
      ],
    },
  },
  {
    id: 'no-pork-diet',
    ko: ['(저는) 돼지고기(를) 안 먹어요.'],
    en: ["I don't eat pork."],
    th: ['{I} ไม่ กิน หมู', '{I} mâi kin mǔu'],
    lo: ['(ຂ້ອຍ) ບໍ່ ກິນ ຊີ້ນໝູ', 'khɔ̀ɔi bɔɔ kǐn sîin-mǔu'],
    vi: ['Tôi không ăn thịt_lợn.', 'Tôi không ăn thịt heo.'],
    example: ['no-pork-diet', 'do-you-have.chicken'],
    explanations: {
      th: ['หมู는 돼지와 돼지고기를 모두 뜻해요.', 'หมู means both the pig and its meat.'],
      lo: [
        'ຊີ້ນ(고기) 뒤에 동물 이름을 붙여요.',
        'ຊີ້ນ (meat) is followed by the animal, here ໝູ (pig).',
      ],
      vi: [
        '돼지는 북부에서 “lợn”, 남부에서 “heo”예요.',
        'A pig is “lợn” in the north and “heo” in the south.',
      ],
    },
  },
  {
    id: 'contains-peanuts',
    ko: ['(여기에) 땅콩(이) 들어가요?', '(여기에) 땅콩(이) 들어 있어요?'],
    en: ['Does this contain peanuts?', 'Are there peanuts in this?'],
    th: ['อันนี้ ใส่ ถั่วลิสง ไหม', 'an-níi sài thùa-lí-sǒng mái'],
    lo: ['ອັນນີ້ ໃສ່ ຖົ່ວດິນ ບໍ່', 'ǎn-nîi sai thua-dǐn bɔɔ'],
    vi: ['Món này có đậu_phộng không?', 'Món này có lạc không?'],
    example: ['allergic-to.peanut', 'contains-peanuts'],
    explanations: {
      th: [
        'ถั่ว는 콩과 견과 전체, ถั่วลิสง은 땅콩이에요.',
        'ถั่ว covers all beans and nuts; ถั่วลิสง is the peanut.',
      ],
      lo: [
        'ຖົ່ວ(콩)와 ດິນ(땅)을 합쳐 우리말처럼 ‘땅콩’이에요.',
        'ຖົ່ວດິນ (peanut) is literally “earth bean”.',
      ],
      vi: [
        '땅콩은 남부에서 “đậu phộng”, 북부에서 “lạc”이에요.',
        'Peanuts are “đậu phộng” in the south and “lạc” in the north.',
      ],
    },
  },
  {
    id: 'severe-allergy',
    ko: ['알레르기(가) 심해요.', '알러지(가) 심해요.'],
    en: ['My allergy is severe.', 'I have a severe allergy.'],
    th: ['{I} แพ้ รุนแรง มาก', '{I} phɛ́ɛ run-rɛɛng mâak'],
    lo: ['(ຂ້ອຍ) ແພ້ ຮຸນແຮງ ຫຼາຍ', 'khɔ̀ɔi phɛ̂ɛ hún-hɛ́ɛng lǎai'],
    vi: ['Tôi bị dị_ứng (rất) nặng.'],
    example: ['allergic-to.shrimp', 'severe-allergy'],
    explanations: {
      th: ['รุนแรง은 증상이 ‘심하다’는 뜻이에요.', 'รุนแรง describes a severe reaction.'],
      lo: [
        'ຮຸນແຮງ은 ‘심하다’이고 ຫຼາຍ(매우)로 강조해요.',
        'ຮຸນແຮງ is “severe”, and ຫຼາຍ (very) stresses it.',
      ],
      vi: [
        '“nặng”은 ‘무겁다’인데 증상에는 ‘심하다’로 써요.',
        '“Nặng” means “heavy”, and “severe” for an illness.',
      ],
    },
  },
  {
    id: 'cannot-eat-spicy',
    ko: ['매운 음식(을) 못 먹어요.', '매운 거 못 먹어요.'],
    en: ["I can't eat spicy food."],
    th: ['{I} กิน เผ็ด ไม่ ได้', '{I} kin phèt mâi dâai'],
    lo: ['(ຂ້ອຍ) ກິນ ເຜັດ ບໍ່ ໄດ້', 'khɔ̀ɔi kǐn phét bɔɔ dâi'],
    vi: ['Tôi không ăn cay được.', 'Tôi không ăn được cay.'],
    example: ['cannot-eat-spicy', 'without.chili'],
    explanations: {
      th: [
        '‘못 하다’는 문장 끝에 ไม่ ได้를 붙여요.',
        '“Cannot” is ไม่ ได้, placed after the verb phrase.',
      ],
      lo: ['끝의 ບໍ່ ໄດ້가 ‘할 수 없다’는 뜻이에요.', 'The closing ບໍ່ ໄດ້ means “cannot”.'],
      vi: ['“không … được”은 ‘~할 수 없다’예요.', '“Không … được” around a verb means “cannot”.'],
    },
  },
];
