export const RENTING_SENTENCES = [
  {
    id: 'looking-to-rent',
    ko: ['월세방(을) 찾고 있어요.', '방(을) 구하고 있어요.'],
    en: ["I'm looking for a room to rent."],
    th: ['{I} (กำลัง) หา ห้องเช่า', '{I} kam-lang hǎa hɔ̂ng-châo'],
    lo: ['(ຂ້ອຍ) (ກຳລັງ) ຊອກ ຫ້ອງເຊົ່າ', 'khɔ̀ɔi kǎm-láng sɔ̂ɔk hɔ̀ɔng-sao'],
    vi: ['Tôi đang tìm phòng cho thuê.'],
    example: ['looking-to-rent', 'monthly-rent'],
    explanations: {
      th: [
        'เช่า는 ‘빌리다’예요. 임대 안내문에는 ให้เช่า라고 적혀 있어요.',
        'เช่า is “rent”. Look for ให้เช่า (for rent) on signs.',
      ],
      lo: [
        'ຊອກ은 ‘찾다’예요. 셋집은 ເຮືອນເຊົ່າ라고 해요.',
        'ຊອກ is “look for”. A house to rent is ເຮືອນເຊົ່າ.',
      ],
      vi: [
        '“thuê”는 ‘빌리다’, “cho thuê”는 ‘세놓다’예요.',
        '“Thuê” is “to rent”, and “cho thuê” is “for rent”.',
      ],
    },
  },
  {
    id: 'monthly-rent',
    ko: ['월세(가) 얼마예요?', '월세는 얼마예요?'],
    en: ['How much is the (monthly) rent?'],
    th: ['ค่าเช่า (เดือน ละ) เท่าไหร่', 'khâa-châo dʉan lá thâo-rài'],
    lo: ['ຄ່າເຊົ່າ (ເດືອນ ລະ) ເທົ່າໃດ', 'khaa-sao dʉ̌an la thao-dǎi'],
    vi: ['Tiền thuê (một tháng) (là) bao_nhiêu?'],
    example: ['monthly-rent', 'utilities-included'],
    explanations: {
      th: [
        'ค่าเช่า는 ‘임대료’, เดือน ละ는 ‘한 달에’예요.',
        'ค่าเช่า is “rent” and เดือน ละ is “per month”.',
      ],
      lo: [
        'ເດືອນ ລະ는 ‘한 달에’, ປີ ລະ는 ‘1년에’예요.',
        'ເດືອນ ລະ is “per month” and ປີ ລະ is “per year”.',
      ],
      vi: [
        '“tháng”은 ‘달’이에요. 대답의 “triệu”는 100만 동이에요.',
        '“Tháng” is “month”. In the reply, “triệu” is a million dong.',
      ],
    },
  },
  {
    id: 'deposit',
    ko: ['보증금(은) 얼마예요?', '보증금이 얼마예요?'],
    en: ['How much is the deposit?'],
    th: ['เงินประกัน เท่าไหร่', 'ngən-prà-kan thâo-rài', '(ค่า)มัดจำเท่าไหร่'],
    lo: ['ເງິນມັດຈຳ ເທົ່າໃດ', 'ngə́n-mat-jǎm thao-dǎi'],
    vi: ['Tiền (đặt) cọc (là) bao_nhiêu?'],
    example: ['monthly-rent', 'deposit'],
    explanations: {
      th: [
        'เงินประกัน은 보증금, มัดจำ은 계약금에 주로 써요.',
        'เงินประกัน is a security deposit; มัดจำ usually holds a booking.',
      ],
      lo: [
        'ເງິນ(돈)에 ມັດຈຳ을 붙이면 미리 맡기는 돈이에요.',
        'ເງິນ (money) with ມັດຈຳ is money put down in advance.',
      ],
      vi: ['“đặt cọc”은 ‘보증금을 걸다’예요.', '“Đặt cọc” is “put down a deposit”.'],
    },
  },
  {
    id: 'utilities-included',
    ko: ['수도세와 전기세(가) 포함이에요?', '공과금(이) 포함이에요?'],
    en: ['Does it include water and electricity?'],
    th: ['รวม ค่าน้ำ ค่าไฟ ไหม', 'ruam khâa-náam khâa-fai mái'],
    lo: ['ລວມ ຄ່ານ້ຳ ຄ່າໄຟ (ນຳ) ບໍ່', 'lúam khaa-nâm khaa-fái nám bɔɔ'],
    vi: ['Có bao_gồm (tiền) điện nước không?'],
    example: ['monthly-rent', 'utilities-included'],
    explanations: {
      th: [
        'ค่าน้ำ은 수도 요금, ค่าไฟ는 전기 요금이에요.',
        'ค่าน้ำ is the water bill and ค่าไฟ the electricity bill.',
      ],
      lo: [
        'ນ້ຳ(물)은 떨어뜨려서, ນຳ(~도)은 높게 읽어요.',
        'ນ້ຳ (water) has a falling tone, and ນຳ (too) a high one.',
      ],
      vi: [
        '“điện nước”(전기, 물)을 묶어 공과금을 말해요.',
        '“Điện nước” (electricity, water) is the set phrase for utilities.',
      ],
    },
  },
  {
    id: 'see-room',
    ko: ['방(을) 볼 수 있어요?', '방(을) 봐도 돼요?'],
    en: ['Can I see the room?'],
    th: ['(ขอ) ดู ห้อง ได้ ไหม', 'khɔ̌ɔ duu hɔ̂ng dâai mái'],
    lo: ['(ຂໍ) ເບິ່ງ ຫ້ອງ ໄດ້ ບໍ່', 'khɔ̌ɔ bəng hɔ̀ɔng dâi bɔɔ'],
    vi: ['(Tôi) xem phòng được không?'],
    example: ['room-available', 'see-room'],
    explanations: {
      th: ['ขอ ดู 뒤에 보고 싶은 것을 넣어요.', 'Put whatever you want to see after ขอ ดู.'],
      lo: [
        'ຂໍ ເບິ່ງ은 ‘보여 주세요’예요. 집 전체는 ເຮືອນ이에요.',
        'ຂໍ ເບິ່ງ is “let me see”. For a whole house say ເຮືອນ.',
      ],
      vi: [
        '“xem”은 ‘살펴보다’예요. 아파트는 “căn hộ”예요.',
        '“Xem” is “have a look”. An apartment is “căn hộ”.',
      ],
    },
  },
  {
    id: 'furnished',
    ko: ['가구(가) 있어요?', '가구(가) 포함이에요?'],
    en: ['Is it furnished?'],
    th: ['มี เฟอร์นิเจอร์ (ให้) ไหม', 'mii fəə-ní-jə̂ə hâi mái'],
    lo: ['ມີ ເຄື່ອງເຮືອນ (ໃຫ້) ບໍ່', 'míi khʉang-hʉ́an hài bɔɔ'],
    vi: ['Có (sẵn) nội_thất không?'],
    example: ['furnished', 'see-room'],
    explanations: {
      th: [
        'มี … ให้는 ‘제공되다’예요. 광고에서는 เฟอร์로 줄여 써요.',
        'มี … ให้ is “is provided”. Ads shorten furniture to เฟอร์.',
      ],
      lo: [
        'ເຄື່ອງ(물건)과 ເຮືອນ(집)을 합치면 ‘가구’예요.',
        'ເຄື່ອງ (things) plus ເຮືອນ (house) makes “furniture”.',
      ],
      vi: [
        '“có sẵn”은 ‘갖춰져 있다’, “nội thất”은 ‘가구’예요.',
        '“Có sẵn” is “already there” and “nội thất” is “furnishings”.',
      ],
    },
  },
  {
    id: 'lease-length',
    ko: ['계약 기간(이) 얼마나 돼요?', '계약 기간(이) 어떻게 돼요?'],
    en: ['How long is the lease?', 'How long is the contract?'],
    th: ['สัญญา (เช่า) นาน เท่าไหร่', 'sǎn-yaa châo naan thâo-rài'],
    lo: ['ສັນຍາ (ເຊົ່າ) ດົນ ປານໃດ', 'sǎn-nyáa sao dǒn pǎan-dǎi'],
    vi: ['Hợp_đồng (thuê) (trong) bao_lâu?'],
    example: ['lease-length', 'deposit'],
    explanations: {
      th: ['สัญญา는 ‘계약’과 ‘약속’을 모두 뜻해요.', 'สัญญา means both “contract” and “promise”.'],
      lo: [
        'ສັນຍາ는 ‘계약’, ດົນ ປານໃດ는 ‘얼마나 오래’예요.',
        'ສັນຍາ is “contract” and ດົນ ປານໃດ is “how long”.',
      ],
      vi: [
        '“hợp đồng”은 한자로 ‘합동’이지만 계약을 뜻해요.',
        '“Hợp đồng” is “contract” and “bao lâu” is “how long”.',
      ],
    },
  },
  {
    id: 'move-in-date',
    ko: ['언제 입주할 수 있어요?', '언제 입주 가능해요?'],
    en: ['When can I move in?'],
    th: ['ย้าย เข้า ได้ เมื่อไหร่', 'yáai khâo dâai mʉ̂a-rài'],
    lo: ['ຍ້າຍ ເຂົ້າ ໄດ້ ມື້ໃດ', 'nyâai khào dâi mʉ̂ʉ-dǎi'],
    vi: ['Khi_nào tôi có_thể dọn vào?'],
    example: ['lease-length', 'move-in-date'],
    explanations: {
      th: ['ย้าย เข้า는 입주, ย้ายออก은 퇴거예요.', 'ย้าย เข้า is “move in” and ย้ายออก is “move out”.'],
      lo: ['ມື້ໃດ는 ‘어느 날’로, 날짜를 물을 때 써요.', 'ມື້ໃດ (which day) asks for a date.'],
      vi: [
        '“khi nào”가 앞에 오면 미래, 끝에 오면 과거를 물어요.',
        '“Khi nào” asks about the future at the start, the past at the end.',
      ],
    },
  },
  {
    id: 'pets-allowed',
    ko: ['반려동물(을) 키워도 돼요?', '반려동물(을) 키울 수 있어요?'],
    en: ['Can I keep a pet?', 'Are pets allowed?'],
    th: ['เลี้ยง สัตว์ ได้ ไหม', 'líang sàt dâai mái'],
    lo: ['ລ້ຽງ ສັດ ໄດ້ ບໍ່', 'lîang sát dâi bɔɔ'],
    vi: ['Có được nuôi thú_cưng không?'],
    example: ['looking-to-rent', 'pets-allowed'],
    explanations: {
      th: ['เลี้ยง은 ‘기르다’, สัตว์은 ‘동물’이에요.', 'เลี้ยง is “raise” and สัตว์ is “animal”.'],
      lo: [
        'ສັດ(동물) 대신 ໝາ(개)나 ແມວ(고양이)를 넣어도 돼요.',
        'Replace ສັດ (animal) with ໝາ (dog) or ແມວ (cat).',
      ],
      vi: [
        '동사 앞의 “được”은 허락, “thú cưng”은 반려동물이에요.',
        '“Được” before a verb is “be allowed”; “thú cưng” is “pet”.',
      ],
    },
  },
  {
    id: 'water-leak',
    ko: ['물(이) 새요.'],
    en: ["There's a water leak.", '(The) water is leaking.'],
    th: ['น้ำ รั่ว', 'náam rûa'],
    lo: ['ນ້ຳ ຮົ່ວ', 'nâm hua'],
    vi: ['Nước bị rò_rỉ.'],
    example: ['water-leak', 'send-repairer'],
    explanations: {
      th: [
        'รั่ว는 ‘새다’예요. 타이어 바람이 샐 때도 써요.',
        'รั่ว is “leak”, for tires as well as pipes.',
      ],
      lo: [
        'ຮົ່ວ(새다)는 평평하게 읽어요. 올리면 ຫົວ(머리)가 돼요.',
        'Keep ຮົ່ວ (leak) level; with a rising tone it is ຫົວ (head).',
      ],
      vi: [
        '“rò rỉ”는 배관이 새는 것, “dột”은 지붕이 새는 거예요.',
        '“Rò rỉ” is for pipes; a leaking roof is “dột”.',
      ],
    },
  },
  {
    id: 'power-out',
    ko: ['전기(가) 나갔어요.', '정전됐어요.', '정전이에요.'],
    en: ['The power is out.', "There's a power cut."],
    th: ['ไฟ ดับ', 'fai dàp'],
    lo: ['ໄຟ ມອດ', 'fái mɔ̂ɔt'],
    vi: ['Mất điện (rồi).', 'Cúp điện (rồi).'],
    example: ['power-out', 'send-repairer'],
    explanations: {
      th: ['ไฟ는 불과 전기, ดับ은 ‘꺼지다’예요.', 'ไฟ is fire or electricity, and ดับ is “go out”.'],
      lo: [
        'ມອດ은 ‘꺼지다’예요. 순서를 바꾼 ມອດໄຟ는 ‘불을 끄다’예요.',
        'ມອດ is “go out”. Reversed, ມອດໄຟ is “turn off the light”.',
      ],
      vi: [
        '‘전기를 잃다’라는 뜻이에요. 남부에서는 “cúp điện”이라고 해요.',
        'Literally “lost electricity”. Southerners say “cúp điện”.',
      ],
    },
  },
  {
    id: 'send-repairer',
    ko: ['수리 기사(를) 보내 주세요.', '수리 기사(를) 불러 주세요.'],
    en: ['(Please) send someone to fix it.'],
    th: ['(ช่วย) ส่ง ช่าง มา ซ่อม หน่อย', 'chûai sòng châang maa sɔ̂m nɔ̀i'],
    lo: ['ເອີ້ນ ຊ່າງ ມາ ແປງ ໃຫ້ ແດ່', 'ə̂ən saang máa pɛ̌ɛng hài dɛɛ'],
    vi: ['(Làm_ơn) gọi thợ đến sửa.'],
    example: ['broken.washing-machine', 'send-repairer'],
    explanations: {
      th: [
        'ช่าง(기사)은 떨어뜨려 읽어요. 높게 읽으면 ช้าง(코끼리)이에요.',
        'ช่าง (technician) falls; with a high tone it is ช้าง (elephant).',
      ],
      lo: ['ຊ່າງ은 ‘기사’, ແປງ은 ‘고치다’예요.', 'ຊ່າງ is “technician” and ແປງ is “repair”.'],
      vi: [
        '“thợ”는 ‘기사’, “sửa”는 ‘고치다’예요.',
        '“Thợ” is “tradesperson” and “sửa” is “repair”.',
      ],
    },
  },
];
