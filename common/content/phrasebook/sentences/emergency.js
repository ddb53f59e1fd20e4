export const EMERGENCY_SENTENCES = [
  {
    id: 'help',
    ko: ['도와주세요!', '살려 주세요!', '도와줘!', '살려 줘!'],
    en: ['Help!', 'Help me!', 'Please help (me).', 'I need help.'],
    th: ['ช่วย ด้วย', 'chûai dûai'],
    lo: ['ຊ່ວຍ ແດ່', 'suai dɛɛ', 'ຊ່ອຍແດ່'],
    vi: ['Cứu (tôi) với!', 'Giúp tôi với!'],
    example: ['help', 'call-police'],
    explanations: {
      th: [
        '위급할 때 외치는 말이에요. 가벼운 부탁은 ช่วยหน่อย예요.',
        'Shout this in danger. For a small favor say ช่วยหน่อย.',
      ],
      lo: [
        'ຊ່ວຍ는 ‘돕다’예요. ຊ는 ‘ㅆ’ 소리로 읽어요.',
        'ຊ່ວຍ is “help”. The letter ຊ is read as s.',
      ],
      vi: [
        '“cứu”는 ‘구하다’예요. 가벼운 도움은 “giúp”이라고 해요.',
        '“Cứu” is “rescue”. For everyday help use “giúp”.',
      ],
    },
  },
  {
    id: 'call-ambulance',
    ko: ['구급차(를) 불러 주세요.', '구급차 좀 불러 주세요.', '앰뷸런스(를) 불러 주세요.'],
    en: ['(Please) call (an) ambulance.', 'I need an ambulance.'],
    th: ['ช่วย เรียก รถพยาบาล ด้วย', 'chûai rîak rót-phá-yaa-baan dûai'],
    lo: ['ຊ່ວຍ ເອີ້ນ ລົດໂຮງໝໍ ໃຫ້ ແດ່', 'suai ə̂ən lot-hóong-mɔ̌ɔ hài dɛɛ'],
    vi: ['(Làm_ơn) gọi xe_cấp_cứu.'],
    example: ['accident', 'call-ambulance'],
    explanations: {
      th: [
        'รถพยาบาล은 รถ(차)과 พยาบาล(간호)을 합친 말이에요.',
        'รถพยาบาล joins รถ (vehicle) and พยาบาล (nursing).',
      ],
      lo: [
        'ເອີ້ນ은 ‘부르다’, ລົດໂຮງໝໍ는 ‘병원 차’예요.',
        'ເອີ້ນ is “call”; ລົດໂຮງໝໍ is literally “hospital vehicle”.',
      ],
      vi: [
        '“gọi”는 ‘부르다’, “cấp cứu”는 ‘응급’이에요.',
        '“Gọi” is “call” and “cấp cứu” is “emergency care”.',
      ],
    },
  },
  {
    id: 'call-police',
    ko: ['경찰(을) 불러 주세요.', '경찰 좀 불러 주세요.', '경찰에 신고해 주세요.'],
    en: ['(Please) call (the) police.'],
    th: ['ช่วย เรียก ตำรวจ ด้วย', 'chûai rîak tam-rùat dûai'],
    lo: ['ຊ່ວຍ ເອີ້ນ ຕຳຫຼວດ ໃຫ້ ແດ່', 'suai ə̂ən tǎm-lùat hài dɛɛ'],
    vi: ['(Làm_ơn) gọi công_an.', '(Làm ơn) gọi cảnh sát.'],
    example: ['robbed', 'call-police'],
    explanations: {
      th: [
        'ตำรวจ은 경찰이에요. 관광 경찰은 ตำรวจท่องเที่ยว예요.',
        'ตำรวจ is “police”; the tourist police are ตำรวจท่องเที่ยว.',
      ],
      lo: [
        '끝의 ໃຫ້ ແດ່는 ‘저를 위해 해 주세요’라는 뜻이에요.',
        'The closing ໃຫ້ ແດ່ means “for me, please”.',
      ],
      vi: [
        '경찰은 보통 “công an”(공안)이라고 불러요.',
        'People usually call the police “công an” (public security).',
      ],
    },
  },
  {
    id: 'contact-korean-embassy',
    ko: ['한국 대사관에 연락해 주세요.'],
    en: ['(Please) contact the Korean embassy.', '(Please) call the Korean embassy.'],
    th: ['ช่วย ติดต่อ สถานทูต เกาหลีใต้ ให้ หน่อย', 'chûai tìt-tɔ̀ɔ sà-thǎan-thûut kao-lǐi-tâai hâi nɔ̀i'],
    lo: ['ຊ່ວຍ ຕິດຕໍ່ ສະຖານທູດ ເກົາຫຼີໃຕ້ ໃຫ້ ແດ່', 'suai tít-tɔɔ sá-thǎan-thûut kǎo-lǐi-tâi hài dɛɛ'],
    vi: ['(Làm_ơn) liên_hệ (với) Đại_sứ_quán Hàn_Quốc.'],
    example: ['lost.passport', 'contact-korean-embassy'],
    explanations: {
      th: [
        'ติดต่อ는 ‘연락하다’예요. ใต้(남)를 붙여 대한민국임을 밝혀요.',
        'ติดต่อ is “contact”; ใต้ (south) says which Korea you mean.',
      ],
      lo: [
        '북한 대사관과 헷갈리지 않게 ໃຕ້(남)를 꼭 붙여요.',
        'Keep ໃຕ້ (south): Vientiane has embassies of both Koreas.',
      ],
      vi: [
        '“đại sứ quán”은 한자어 ‘대사관’이라 소리도 비슷해요.',
        '“Đại sứ quán” is “embassy”; “Hàn Quốc” is South Korea only.',
      ],
    },
  },
  {
    id: 'take-me-to-address',
    ko: ['이 주소로 가 주세요.', '이 주소로 데려다주세요.'],
    en: ['(Please) take me to this address.'],
    th: ['ช่วย พา ไป ตาม ที่อยู่ นี้ หน่อย', 'chûai phaa pai taam thîi-yùu níi nɔ̀i'],
    lo: ['ພາ ຂ້ອຍ ໄປ ຕາມ ທີ່ຢູ່ ນີ້ ແດ່', 'pháa khɔ̀ɔi pǎi tǎam thii-yuu nîi dɛɛ'],
    vi: ['(Làm_ơn) đưa tôi đến địa_chỉ này.'],
    example: ['i-am-lost', 'take-me-to-address'],
    explanations: {
      th: [
        'ที่อยู่는 ‘주소’이고 นี้(이)는 명사 뒤에 와요.',
        'ที่อยู่ is “address”, and นี้ (this) follows the noun.',
      ],
      lo: [
        'ທີ່ຢູ່는 ‘주소’예요. 마을(ບ້ານ) 이름을 함께 말하면 잘 통해요.',
        'ທີ່ຢູ່ is “address”. Naming the village (ບ້ານ) helps drivers most.',
      ],
      vi: [
        '“địa chỉ”는 ‘주소’이고 “này”(이)는 명사 뒤에 와요.',
        '“Địa chỉ” is “address”, and “này” (this) follows the noun.',
      ],
    },
  },
  {
    id: 'i-am-lost',
    ko: ['길(을) 잃었어요.', '길(을) 잃어버렸어요.'],
    en: ["I'm lost."],
    th: ['{I} หลง ทาง', '{I} lǒng thaang'],
    lo: ['(ຂ້ອຍ) ຫຼົງ ທາງ', 'khɔ̀ɔi lǒng tháang'],
    vi: ['Tôi bị lạc (đường).'],
    example: ['i-am-lost', 'where-is.station'],
    explanations: {
      th: ['หลง은 ‘헤매다’, ทาง은 ‘길’이에요.', 'หลง is “to stray” and ทาง is “way”.'],
      lo: [
        'ຫຼົງ(헤매다)의 ຫ는 소리 없이 성조만 바꿔요.',
        'In ຫຼົງ (to stray) the ຫ is silent and only sets the tone.',
      ],
      vi: ['“lạc”은 ‘헤매다’, “đường”은 ‘길’이에요.', '“Lạc” is “astray” and “đường” is “road”.'],
    },
  },
  {
    id: 'accident',
    ko: ['사고(가) 났어요.'],
    en: ['There has been an accident.', "There's been an accident.", 'There was an accident.'],
    th: ['เกิด อุบัติเหตุ', 'kə̀ət ù-bàt-tì-hèet'],
    lo: ['ມີ ອຸບັດຕິເຫດ', 'míi ú-bát-tí-hèet'],
    vi: ['Có tai_nạn.'],
    example: ['accident', 'call-police'],
    explanations: {
      th: [
        'เกิด(일어나다)이 ‘사고’보다 먼저 와요.',
        'เกิด (happen) comes before the thing that happened.',
      ],
      lo: [
        'ມີ는 ‘있다’예요. 차끼리 부딪혔다면 ລົດຕຳກັນ이라고 해요.',
        'ມີ is “there is”. For a collision say ລົດຕຳກັນ.',
      ],
      vi: [
        '“tai nạn”은 한자어 ‘재난’으로, 사고를 뜻해요.',
        '“Có” is “there is” and “tai nạn” is “accident”.',
      ],
    },
  },
  {
    id: 'robbed',
    ko: ['도둑맞았어요.', '도난당했어요.'],
    en: ['My things were stolen.', 'I was robbed.'],
    th: ['{I} โดน ขโมย ของ', '{I} doon khà-mooi khɔ̌ɔng'],
    lo: ['(ຂ້ອຍ) ຖືກ ລັກ ເຄື່ອງ', 'khɔ̀ɔi thʉ̀ʉk lak khʉang'],
    vi: ['Tôi bị mất_cắp.', 'Tôi bị mất trộm.'],
    example: ['robbed', 'where-is.police-station'],
    explanations: {
      th: [
        'โดน은 ‘당하다’, ขโมย는 ‘훔치다’예요.',
        'โดน marks something done to you; ขโมย is “steal”.',
      ],
      lo: [
        'ຖືກ은 ‘당하다’, ລັກ은 ‘훔치다’, ເຄື່ອງ은 ‘물건’이에요.',
        'ຖືກ marks the passive, ລັກ is “steal” and ເຄື່ອງ is “things”.',
      ],
      vi: ['“mất”은 분실, “mất cắp”은 도난이에요.', '“Mất” alone is a loss; “mất cắp” is a theft.'],
    },
  },
  {
    id: 'fire',
    ko: ['불이야!', '불(이) 났어요.'],
    en: ['Fire!', "There's a fire."],
    th: ['ไฟ ไหม้', 'fai mâi'],
    lo: ['ໄຟ ໄໝ້', 'fái mài'],
    vi: ['Cháy (rồi)!'],
    example: ['fire', 'help'],
    explanations: {
      th: ['ไฟ는 ‘불’, ไหม้는 ‘타다’예요.', 'ไฟ is “fire” and ไหม้ is “burn”.'],
      lo: [
        'ໄຟ만 말하면 전기나 전등이라서 ໄໝ້(타다)를 붙여요.',
        'ໄຟ alone can mean a light, so add ໄໝ້ (burn).',
      ],
      vi: [
        '“cháy”는 ‘불타다’예요. 끝을 올려서 외쳐요.',
        '“Cháy” is “burn”. Shout it with a rising pitch.',
      ],
    },
  },
  {
    id: 'injured',
    ko: ['다쳤어요.'],
    en: ["I'm injured.", "I'm hurt."],
    th: ['{I} บาดเจ็บ', '{I} bàat-jèp'],
    lo: ['(ຂ້ອຍ) ບາດເຈັບ', 'khɔ̀ɔi bàat-jép'],
    vi: ['Tôi bị_thương.'],
    example: ['injured', 'take-me-to.hospital'],
    explanations: {
      th: ['บาด(베이다)과 เจ็บ(아프다)을 합친 말이에요.', 'It joins บาด (cut) and เจ็บ (hurt).'],
      lo: ['ບາດ은 ‘상처’, ເຈັບ은 ‘아프다’예요.', 'ບາດ is “wound” and ເຈັບ is “hurt”.'],
      vi: [
        '“bị”를 빼면 “thương”이 ‘사랑하다’가 되니 꼭 붙여요.',
        'Keep “bị”: on its own, “thương” means “to love”.',
      ],
    },
  },
  {
    id: 'need-interpreter',
    ko: ['한국어 통역(이) 필요해요.'],
    en: ['I need a Korean interpreter.'],
    th: ['{I} ต้องการ ล่าม ภาษา เกาหลี', '{I} tɔ̂ng-kaan lâam phaa-sǎa kao-lǐi'],
    lo: ['(ຂ້ອຍ) ຕ້ອງການ ນາຍພາສາ ເກົາຫຼີ', 'khɔ̀ɔi tɔ̂ɔng-kǎan náai-pháa-sǎa kǎo-lǐi'],
    vi: ['Tôi cần phiên_dịch tiếng Hàn.'],
    example: ['do-not-understand', 'need-interpreter'],
    explanations: {
      th: [
        'ต้องการ은 ‘필요하다’, ล่าม은 ‘통역사’예요.',
        'ต้องการ is “need” and ล่าม is “interpreter”.',
      ],
      lo: [
        '통역사는 ນາຍພາສາ예요. ພາສາ는 ‘언어’라는 뜻이에요.',
        'An interpreter is ນາຍພາສາ, literally “language master”.',
      ],
      vi: [
        '“cần”은 ‘필요하다’, “phiên dịch”은 ‘통역’이에요.',
        '“Cần” is “need” and “phiên dịch” is “interpreter”.',
      ],
    },
  },
];
