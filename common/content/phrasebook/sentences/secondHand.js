export const SECOND_HAND_SENTENCES = [
  {
    id: 'is-it-available',
    ko: ['아직 있어요?', '아직 판매 중인가요?', '아직 판매하나요?', '아직 팔아요?'],
    en: ['Is it still available?', 'Is this (still) available?'],
    th: ['(ของ) ยัง อยู่ ไหม', 'khɔ̌ɔng yang yùu mái', 'ยังมี(อยู่)ไหม'],
    lo: ['(ເຄື່ອງ) ຍັງ ມີ (ຢູ່) ບໍ່', 'khʉang nyáng míi yuu bɔɔ', 'ຍັງ(ຢູ່)ບໍ່'],
    vi: ['(Vẫn) còn hàng không?', '(Vẫn) còn không?'],
    example: ['hello', 'is-it-available'],
    explanations: {
      th: ['ยัง은 ‘아직’, อยู่는 ‘있다’예요.', 'ยัง is “still” and อยู่ is “be there”.'],
      lo: ['ຍັງ … ຢູ່는 ‘아직 ~하고 있다’예요.', 'ຍັງ … ຢູ່ around a verb means “still”.'],
      vi: [
        '“còn”은 ‘남아 있다’, “hàng”은 ‘물건’이에요.',
        '“Còn” is “remain” and “hàng” is “goods”.',
      ],
    },
  },
  {
    id: 'still-available',
    ko: ['(네,) 아직 있어요.', '아직 판매 중이에요.'],
    en: ["(Yes,) it's still available.", 'Still available.'],
    th: ['ยัง อยู่', 'yang yùu', 'ยังมี(อยู่)', 'ของยังอยู่'],
    lo: ['ຍັງ ມີ (ຢູ່)', 'nyáng míi yuu', 'ຍັງຢູ່'],
    vi: ['Vẫn còn (hàng).', 'Còn (hàng).'],
    example: ['still-available', 'come-tomorrow'],
    explanations: {
      th: [
        '질문에서 ไหม만 빼면 ‘네’라는 대답이 돼요.',
        'To say yes, repeat the question without ไหม.',
      ],
      lo: ['질문에서 ບໍ່만 빼면 ‘네’라는 대답이 돼요.', 'To say yes, repeat the question without ບໍ່.'],
      vi: [
        '“vẫn”은 ‘여전히’예요. “còn” 한 단어로도 답해요.',
        '“Vẫn” is “still”. “Còn” alone is a full answer.',
      ],
    },
  },
  {
    id: 'already-sold',
    ko: ['(이미) 팔렸어요.', '판매 완료됐어요.', '판매 완료.'],
    en: ["It's (already) sold.", '(Already) sold.'],
    th: ['ขาย (ไป) แล้ว', 'khǎai pai lɛ́ɛo'],
    lo: ['ຂາຍ (ໄປ) ແລ້ວ', 'khǎai pǎi lɛ̂ɛo'],
    vi: ['(Đã) bán rồi.', 'Đã bán.'],
    example: ['sorry', 'already-sold'],
    explanations: {
      th: [
        'ขาย는 ‘팔다’, ไป แล้ว는 ‘~해 버렸다’예요.',
        'ขาย is “sell”, and ไป แล้ว shows it is gone.',
      ],
      lo: ['ຂາຍ는 ‘팔다’예요. 품절은 ໝົດແລ້ວ라고 해요.', 'ຂາຍ is “sell”. Out of stock is ໝົດແລ້ວ.'],
      vi: [
        '“đã … rồi”는 이미 끝난 일을 나타내요.',
        '“Đã … rồi” around a verb shows it is already done.',
      ],
    },
  },
  {
    id: 'come-tomorrow',
    ko: ['내일 오실 수 있어요?', '내일 올 수 있어요?'],
    en: ['Can you come tomorrow?'],
    th: ['พรุ่งนี้ มา ได้ ไหม', 'phrûng-níi maa dâai mái', 'มาพรุ่งนี้ได้ไหม'],
    lo: ['ມື້ອື່ນ ມາ ໄດ້ ບໍ່', 'mʉ̂ʉ-ʉʉn máa dâi bɔɔ'],
    vi: ['(Ngày_)mai bạn đến được không?'],
    example: ['still-available', 'come-tomorrow'],
    explanations: {
      th: [
        'พรุ่งนี้(내일) 같은 시간 표현은 맨 앞에 자주 와요.',
        'A time word such as พรุ่งนี้ (tomorrow) often comes first.',
      ],
      lo: [
        'ມື້ອື່ນ(내일)을 ມື້ຮື로 바꾸면 ‘모레’예요.',
        'Replace ມື້ອື່ນ (tomorrow) with ມື້ຮື for the day after.',
      ],
      vi: [
        '“ngày mai”(내일)는 “mai”로 줄여 말하기도 해요.',
        '“Ngày mai” (tomorrow) is often shortened to “mai”.',
      ],
    },
  },
  {
    id: 'see-it-tomorrow',
    ko: ['내일 보러 오셔도 돼요.', '내일 보러 오세요.'],
    en: ['You can come (and) see it tomorrow.'],
    th: ['พรุ่งนี้ มา ดู ได้', 'phrûng-níi maa duu dâai', 'มาดูได้พรุ่งนี้'],
    lo: ['ມື້ອື່ນ ມາ ເບິ່ງ ໄດ້', 'mʉ̂ʉ-ʉʉn máa bəng dâi'],
    vi: ['(Ngày_)mai bạn có_thể đến xem.'],
    example: ['still-available', 'see-it-tomorrow'],
    explanations: {
      th: [
        'มา ดู는 ‘보러 오다’, 끝의 ได้는 ‘~해도 된다’예요.',
        'มา ดู is “come and look”; the final ได้ gives permission.',
      ],
      lo: [
        'ມາ ເບິ່ງ은 ‘보러 오다’예요. 동사를 순서대로 이어요.',
        'ມາ ເບິ່ງ is “come and look”, with no word for “and”.',
      ],
      vi: ['“có thể”는 ‘~할 수 있다’이고 동사 앞에 와요.', '“Có thể” (can) comes before the verb.'],
    },
  },
  {
    id: 'where-to-meet',
    ko: ['어디(에)서 만날까요?', '어디(에)서 만나요?'],
    en: ['Where shall we meet?', 'Where should we meet?', 'Where can we meet?'],
    th: ['เจอ กัน ที่ไหน (ดี)', 'jəə kan thîi-nǎi dii', 'นัดรับที่ไหน'],
    lo: ['ພົບ ກັນ ຢູ່ ໃສ (ດີ)', 'phop kǎn yuu sǎi dǐi'],
    vi: ['(Mình) gặp nhau ở đâu?'],
    example: ['will-buy', 'where-to-meet'],
    explanations: {
      th: [
        '의문사 뒤의 ดี는 ‘~가 좋을까요?’라는 제안이에요.',
        'ดี after a question word asks which would be best.',
      ],
      lo: [
        'ພົບ ກັນ은 ‘서로 만나다’, 끝의 ດີ는 의견을 물어요.',
        'ພົບ ກັນ is “meet up”; the final ດີ invites a suggestion.',
      ],
      vi: [
        '여기서 “mình”은 ‘우리’, “nhau”는 ‘서로’예요.',
        '“Mình” here is a friendly “we”; “nhau” is “each other”.',
      ],
    },
  },
  {
    id: 'what-time-suits',
    ko: ['몇 시가 편하세요?', '몇 시가 좋으세요?', '몇 시가 괜찮으세요?'],
    en: ['What time works for you?', 'What time suits you?'],
    th: ['สะดวก กี่ โมง', 'sà-dùak kìi moong'],
    lo: ['(ເຈົ້າ) ສະດວກ ຈັກ ໂມງ', 'jâo sá-dùak ják móong'],
    vi: ['Mấy giờ (thì) tiện cho bạn?'],
    example: ['come-tomorrow', 'what-time-suits'],
    explanations: {
      th: [
        'สะดวก(편하다)은 약속을 잡을 때 쓰는 공손한 말이에요.',
        'สะดวก (convenient) is the polite word for arranging a time.',
      ],
      lo: [
        'ສະດວກ은 ‘편하다’예요. 대답의 ເຊົ້າ는 아침, ແລງ은 저녁이에요.',
        'ສະດວກ is “convenient”. In replies, ເຊົ້າ is morning and ແລງ evening.',
      ],
      vi: [
        '“tiện”은 한자 ‘편(便)’으로, ‘편하다’는 뜻이에요.',
        '“Tiện” is “convenient” and “cho bạn” is “for you”.',
      ],
    },
  },
  {
    id: 'more-photos',
    ko: ['사진(을) 더 보내 주세요.'],
    en: ['(Please) send more photos.'],
    th: ['ขอ (ดู) รูป เพิ่ม หน่อย', 'khɔ̌ɔ duu rûup phə̂əm nɔ̀i'],
    lo: ['ສົ່ງ ຮູບ ໃຫ້ ຕື່ມ ແດ່', 'song hûup hài tʉʉm dɛɛ'],
    vi: ['Gửi thêm ảnh cho tôi nhé.', 'Gửi thêm hình cho tôi.'],
    example: ['is-it-available', 'more-photos'],
    explanations: {
      th: ['รูป은 ‘사진’, เพิ่ม은 ‘추가로’예요.', 'รูป is “picture” and เพิ่ม is “additional”.'],
      lo: ['ສົ່ງ은 ‘보내다’, ຮູບ은 ‘사진’이에요.', 'ສົ່ງ is “send” and ຮູບ is “picture”.'],
      vi: [
        '사진은 북부에서 “ảnh”, 남부에서 “hình”이에요.',
        'A photo is “ảnh” in the north and “hình” in the south.',
      ],
    },
  },
  {
    id: 'how-long-used',
    ko: ['얼마나 사용하셨어요?', '얼마나 쓰셨어요?', '얼마나 사용했어요?'],
    en: ['How long have you used it?'],
    th: ['ใช้ มา นาน เท่าไหร่ (แล้ว)', 'chái maa naan thâo-rài lɛ́ɛo'],
    lo: ['ໃຊ້ ມາ ດົນ ປານໃດ (ແລ້ວ)', 'sâi máa dǒn pǎan-dǎi lɛ̂ɛo'],
    vi: ['(Bạn) dùng (được) bao_lâu rồi?'],
    example: ['how-long-used', 'more-photos'],
    explanations: {
      th: [
        '동사 뒤의 มา는 우리말 ‘~해 오다’와 같아요.',
        'มา after a verb shows an action lasting until now.',
      ],
      lo: [
        'ໃຊ້는 ‘쓰다’예요. 대답의 ປີ는 ‘년’, ເດືອນ은 ‘개월’이에요.',
        'ໃຊ້ is “use”. In the reply, ປີ is years and ເດືອນ is months.',
      ],
      vi: [
        '“bao lâu rồi”는 지금까지의 기간을 물어요.',
        '“Bao lâu rồi” asks how long it has been so far.',
      ],
    },
  },
  {
    id: 'can-you-deliver',
    ko: ['배달해 주실 수 있어요?', '배달돼요?', '배달 가능해요?'],
    en: ['Can you deliver (it)?', 'Do you deliver?'],
    th: ['(มา) ส่ง (ให้) ได้ ไหม', 'maa sòng hâi dâai mái'],
    lo: ['(ມາ) ສົ່ງ (ໃຫ້) ໄດ້ ບໍ່', 'máa song hài dâi bɔɔ'],
    vi: ['(Bạn) (có) giao hàng (được) không?'],
    example: ['will-buy', 'can-you-deliver'],
    explanations: {
      th: [
        'ส่ง은 ‘보내다, 배달하다’예요. 배송비는 ค่าส่ง이에요.',
        'ส่ง is “send” or “deliver”; the delivery fee is ค่าส่ง.',
      ],
      lo: ['ມາ ສົ່ງ은 ‘가져다주러 오다’예요.', 'ມາ ສົ່ງ is “come and deliver”.'],
      vi: [
        '“giao hàng”은 ‘배달하다’예요. 채팅에서는 “ship”도 써요.',
        '“Giao hàng” is “deliver”; in chats people also write “ship”.',
      ],
    },
  },
  {
    id: 'on-my-way',
    ko: ['(지금) 가고 있어요.', '(지금) 가는 중이에요.'],
    en: ["(I'm) on my way."],
    th: ['กำลัง ไป', 'kam-lang pai'],
    lo: ['ກຳລັງ ໄປ', 'kǎm-láng pǎi'],
    vi: ['(Tôi) đang đến.', '(Tôi) đang tới.'],
    example: ['on-my-way', 'wait-a-moment'],
    explanations: {
      th: ['동사 앞의 กำลัง은 ‘~하는 중’이에요.', 'กำลัง before a verb works like English “-ing”.'],
      lo: [
        'ກຳລັງ은 ‘~하는 중’이에요. 거의 다 왔으면 ໃກ້ຮອດແລ້ວ예요.',
        'ກຳລັງ marks an action under way. “Almost there” is ໃກ້ຮອດແລ້ວ.',
      ],
      vi: [
        '동사 앞의 “đang”은 ‘~하는 중’이에요.',
        '“Đang” before a verb works like English “-ing”.',
      ],
    },
  },
  {
    id: 'arrived',
    ko: ['도착했어요.'],
    en: ["I've arrived.", "I'm here."],
    th: ['(มา) ถึง แล้ว', 'maa thʉ̌ng lɛ́ɛo'],
    lo: ['(ມາ) ຮອດ ແລ້ວ', 'máa hɔ̂ɔt lɛ̂ɛo'],
    vi: ['(Tôi) đến (nơi) rồi.', '(Tôi) tới rồi.'],
    example: ['arrived', 'where-to-meet'],
    explanations: {
      th: [
        'ถึง은 ‘도착하다’, แล้ว는 완료를 나타내요.',
        'ถึง is “arrive”, and แล้ว shows it has happened.',
      ],
      lo: ['라오어로 ‘도착하다’는 ຮອດ이에요.', 'ຮອດ is the everyday Lao verb for “arrive”.'],
      vi: [
        '“đến nơi”는 ‘그곳에 닿다’예요. 남부에서는 “tới”를 많이 써요.',
        '“Đến nơi” is “reach the place”. Southerners often say “tới”.',
      ],
    },
  },
];
