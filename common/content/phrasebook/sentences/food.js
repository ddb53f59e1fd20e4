export const FOOD_SENTENCES = [
  {
    id: 'have-reservation',
    ko: ['예약했어요.', '예약을 했어요.', '예약했는데요.'],
    en: ['I have a reservation.', 'I have a booking.', 'I made a reservation.'],
    th: ['{I} จอง ไว้ แล้ว', '{I} jɔɔng wái lɛ́ɛo'],
    lo: ['(ຂ້ອຍ) ຈອງ ໄວ້ ແລ້ວ', 'khɔ̀ɔi jɔ̌ɔng wâi lɛ̂ɛo'],
    vi: ['Tôi đã đặt chỗ (rồi).'],
    example: ['hello', 'have-reservation'],
    explanations: {
      th: [
        'จอง은 ‘예약하다’, ไว้는 ‘~해 두다’예요.',
        'จอง is “book”, and ไว้ shows it was done in advance.',
      ],
      lo: [
        '동사는 변하지 않고 ແລ້ວ(이미)로 완료를 나타내요.',
        'Verbs never change; ແລ້ວ (already) shows it is done.',
      ],
      vi: [
        '“đã”는 과거를 나타내고 “đặt chỗ”는 ‘자리를 예약하다’예요.',
        '“Đã” marks the past, and “đặt chỗ” is “book a place”.',
      ],
    },
  },
  {
    id: 'pick-up-food',
    ko: [
      '(주문한) 음식(을) 찾으러 왔어요.',
      '포장 찾으러 왔어요.',
      '(주문한) 음식(을) 가지러 왔어요.',
    ],
    en: ["I'm here to pick up my food.", "I'm here to pick up my order."],
    th: ['มา รับ อาหาร ที่ สั่ง ไว้', 'maa ráp aa-hǎan thîi sàng wái'],
    lo: ['(ຂ້ອຍ) ມາ ເອົາ ອາຫານ ທີ່ ສັ່ງ ໄວ້', 'khɔ̀ɔi máa ǎo ǎa-hǎan thii sang wâi'],
    vi: ['Tôi đến lấy đồ_ăn đã đặt.'],
    example: ['hello', 'pick-up-food'],
    explanations: {
      th: [
        'มา รับ은 ‘받으러 오다’, สั่ง은 ‘주문하다’예요.',
        'มา รับ is “come to collect” and สั่ง is “to order”.',
      ],
      lo: [
        'ມາ(오다)와 ເອົາ(가지다)를 이어 ‘가지러 오다’가 돼요.',
        'Two verbs in a row, ມາ (come) and ເອົາ (take), show purpose.',
      ],
      vi: [
        '“đến lấy”는 ‘가지러 오다’, “đồ ăn”은 ‘음식’이에요.',
        '“Đến lấy” is “come to take” and “đồ ăn” is “food”.',
      ],
    },
  },
  {
    id: 'table-for-two',
    ko: ['두 명 자리 주세요.', '2명 자리 주세요.'],
    en: ['(A) table for two, (please).'],
    th: ['ขอ โต๊ะ สำหรับ สอง คน', 'khɔ̌ɔ tó sǎm-ràp sɔ̌ɔng khon'],
    lo: ['ຂໍ ໂຕະ ສຳລັບ ສອງ ຄົນ', 'khɔ̌ɔ tó sǎm-lap sɔ̌ɔng khón'],
    vi: ['Cho tôi bàn hai người.'],
    example: ['table-for-two', 'request.menu'],
    explanations: {
      th: [
        '숫자 뒤에 คน(명)을 붙여요. 세 명은 สามคน이에요.',
        'คน counts people and follows the number: three is สามคน.',
      ],
      lo: [
        'ສອງ은 2예요. 3은 ສາມ, 4는 ສີ່로 바꿔 말해요.',
        'ສອງ is two. Swap in ສາມ for three or ສີ່ for four.',
      ],
      vi: [
        '“bàn”은 ‘테이블’, “hai người”는 ‘두 명’이에요.',
        '“Bàn” is “table” and “hai người” is “two people”.',
      ],
    },
  },
  {
    id: 'recommendation',
    ko: ['추천 메뉴(가) 뭐예요?', '뭐가 맛있어요?'],
    en: ['What do you recommend?'],
    th: ['มี อะไร แนะนำ ไหม', 'mii à-rai nɛ́-nam mái'],
    lo: ['ມີ ຫຍັງ ແນະນຳ ບໍ່', 'míi nyǎng nɛ-nám bɔɔ'],
    vi: ['Ở đây có món gì ngon không?'],
    example: ['may-i-ask', 'recommendation'],
    explanations: {
      th: [
        'แนะนำ은 ‘추천하다’예요. 메뉴판에서도 볼 수 있어요.',
        'แนะนำ is “recommend”; look for it on menus too.',
      ],
      lo: [
        'ບໍ່로 묻는 문장에서 ຫຍັງ은 ‘뭔가’라는 뜻이에요.',
        'In a ບໍ່ question, ຫຍັງ means “anything”.',
      ],
      vi: [
        '“món”은 ‘요리’예요. 맛있는 요리가 있는지 묻는 말이에요.',
        '“Món” is “dish”: you ask whether any dish here is tasty.',
      ],
    },
  },
  {
    id: 'this-one-please',
    ko: ['이거 주세요.', '이것(을) 주세요.', '이걸로 주세요.'],
    en: ['This one, please.', "I'll have this (one)."],
    th: ['เอา อันนี้', 'ao an-níi'],
    lo: ['ເອົາ ອັນນີ້', 'ǎo ǎn-nîi'],
    vi: ['Cho tôi cái này.'],
    example: ['this-one-please', 'not-spicy'],
    explanations: {
      th: [
        'เอา는 ‘가지다’로, 주문할 때 가장 흔히 써요.',
        'เอา (take) is the everyday verb for ordering.',
      ],
      lo: ['ອັນນີ້는 ‘이것’, ອັນນັ້ນ은 ‘저것’이에요.', 'ອັນນີ້ is “this one” and ອັນນັ້ນ is “that one”.'],
      vi: [
        '“cái này”는 ‘이것’이에요. 요리는 “món này”라고도 해요.',
        '“Cái này” is “this one”; for a dish you can say “món này”.',
      ],
    },
  },
  {
    id: 'delicious',
    ko: ['정말 맛있어요.', '맛있어요.', '너무 맛있어요.'],
    en: ["(It's) delicious.", "It's very tasty."],
    th: ['อร่อย (มาก)', 'à-rɔ̀i mâak'],
    lo: ['ແຊບ (ຫຼາຍ)', 'sɛ̂ɛp lǎai'],
    vi: ['Ngon (quá)!', 'Rất ngon.', 'Ngon lắm.'],
    example: ['delicious', 'bill-please'],
    explanations: {
      th: ['มาก(매우)은 형용사 뒤에 와요.', 'มาก (very) follows the adjective.'],
      lo: ['ແຊບ은 ‘맛있다’, ຫຼາຍ는 ‘매우’예요.', 'ແຊບ is “tasty” and ຫຼາຍ is “very”.'],
      vi: [
        '형용사 뒤의 “quá”는 감탄을 나타내요.',
        '“Quá” after an adjective makes an exclamation.',
      ],
    },
  },
  {
    id: 'bill-please',
    ko: ['계산해 주세요.', '계산서 주세요.', '계산할게요.'],
    en: ['(The) bill, please.', 'Check, please.'],
    th: ['เช็กบิล ด้วย', 'chék-bin dûai', 'เช็คบิล(ด้วย)', 'เก็บเงินด้วย'],
    lo: ['ໄລ່ ເງິນ ແດ່', 'lai ngə́n dɛɛ'],
    vi: ['Tính_tiền (giúp tôi).'],
    example: ['bill-please', 'pay-by-card'],
    explanations: {
      th: [
        '영어 check와 bill에서 왔어요. 노점에서는 เก็บเงิน이라고 해요.',
        'It comes from “check” and “bill”. At stalls say เก็บเงิน.',
      ],
      lo: ['ໄລ່ ເງິນ은 ‘돈을 셈하다’라는 뜻이에요.', 'ໄລ່ ເງິນ literally means “add up the money”.'],
      vi: [
        '“tính”은 ‘계산하다’예요. 젊은 직원은 “em ơi”라고 불러요.',
        '“Tính” is “calculate”. Call a young waiter with “em ơi”.',
      ],
    },
  },
  {
    id: 'takeout',
    ko: ['포장해 주세요.', '테이크아웃이요.'],
    en: ['To go, please.', 'Takeaway, please.', 'Takeout, please.'],
    th: ['ห่อ กลับ บ้าน', 'hɔ̀ɔ klàp bâan'],
    lo: ['ຫໍ່ ເມືອ ບ້ານ ແດ່', 'hɔɔ mʉ́a bâan dɛɛ'],
    vi: ['(Cho tôi) mang về.'],
    example: ['this-one-please', 'takeout'],
    explanations: {
      th: ['직역하면 ‘싸서 집에 가다’예요.', 'Literally “wrap, return home”.'],
      lo: ['ຫໍ່는 ‘싸다’, ເມືອ ບ້ານ은 ‘집에 가다’예요.', 'ຫໍ່ is “wrap” and ເມືອ ບ້ານ is “go home”.'],
      vi: ['“mang về”는 ‘가지고 돌아가다’예요.', '“Mang về” is literally “carry back”.'],
    },
  },
  {
    id: 'eat-here',
    ko: ['여기서 먹을게요.', '먹고 갈게요.'],
    en: ['For here, (please).', "I'll eat here."],
    th: ['ทาน ที่นี่', 'thaan thîi-nîi', 'กินที่นี่'],
    lo: ['ກິນ ຢູ່ ນີ້', 'kǐn yuu nîi'],
    vi: ['(Tôi) ăn ở đây.'],
    example: ['request.fried-rice', 'eat-here'],
    explanations: {
      th: ['ทาน은 กิน(먹다)보다 공손한 말이에요.', 'ทาน is a more polite word than กิน (eat).'],
      lo: ['ກິນ은 ‘먹다’, ຢູ່ ນີ້는 ‘여기에서’예요.', 'ກິນ is “eat” and ຢູ່ ນີ້ is “here”.'],
      vi: [
        '장소 “ở đây”(여기에서)는 동사 뒤에 와요.',
        'The place, “ở đây” (here), follows the verb.',
      ],
    },
  },
  {
    id: 'one-more',
    ko: ['하나 더 주세요.', '한 개 더 주세요.'],
    en: ['One more, (please).'],
    th: ['ขอ อีก อัน หนึ่ง', 'khɔ̌ɔ ìik an nʉ̀ng'],
    lo: ['ຂໍ ຕື່ມ ອີກ ອັນ ໜຶ່ງ', 'khɔ̌ɔ tʉʉm ìik ǎn nʉng'],
    vi: ['Cho tôi thêm một cái (nữa).'],
    example: ['delicious', 'one-more'],
    explanations: {
      th: ['อีก은 ‘더’, อัน은 물건을 세는 ‘개’예요.', 'อีก is “more”, and อัน counts small things.'],
      lo: ['ຕື່ມ은 ‘더하다’, ໜຶ່ງ은 ‘하나’예요.', 'ຕື່ມ is “add” and ໜຶ່ງ is “one”.'],
      vi: [
        '“thêm … nữa”는 ‘~ 더’라는 뜻이에요.',
        '“Thêm … nữa” goes around the amount you want more of.',
      ],
    },
  },
  {
    id: 'cheers',
    ko: ['건배!'],
    en: ['Cheers!'],
    th: ['ชน แก้ว', 'chon kɛ̂ɛo'],
    lo: ['ຕຳ ຈອກ', 'tǎm jɔ̀ɔk'],
    vi: ['Một, hai, ba, dô!'],
    example: ['nice-to-meet-you', 'cheers'],
    explanations: {
      th: ['ชน은 ‘부딪치다’, แก้ว는 ‘잔’이에요.', 'ชน is “bump” and แก้ว is “glass”.'],
      lo: ['ຕຳ은 ‘부딪치다’, ຈອກ은 ‘잔’이에요.', 'ຕຳ is “knock” and ຈອກ is “glass”.'],
      vi: [
        '‘하나, 둘, 셋’을 다 함께 세고 “dô”를 외쳐요.',
        'Everyone counts “one, two, three” and shouts “dô”.',
      ],
    },
  },
];
