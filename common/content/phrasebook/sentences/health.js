export const HEALTH_SENTENCES = [
  {
    id: 'need-doctor',
    ko: ['진료(를) 받고 싶어요.', '의사(가) 필요해요.'],
    en: ['I need to see a doctor.', 'I need a doctor.'],
    th: ['{I} ต้องการ พบ หมอ', '{I} tɔ̂ng-kaan phóp mɔ̌ɔ'],
    lo: ['(ຂ້ອຍ) ຢາກ ພົບ ທ່ານໝໍ', 'khɔ̀ɔi yàak phop thaan-mɔ̌ɔ'],
    vi: ['Tôi cần gặp bác_sĩ.'],
    example: ['have-fever', 'need-doctor'],
    explanations: {
      th: [
        '의사는 말할 때 หมอ, 안내판에는 แพทย์이라고 해요.',
        'A doctor is หมอ in speech and แพทย์ on signs.',
      ],
      lo: [
        'ໝໍ(의사)에 존칭 ທ່ານ을 붙여 불러요.',
        'Doctors are addressed with the respectful ທ່ານ before ໝໍ.',
      ],
      vi: [
        '“bác sĩ”는 한자로 ‘박사’지만 의사를 뜻해요.',
        '“Cần gặp” is “need to meet” and “bác sĩ” is “doctor”.',
      ],
    },
  },
  {
    id: 'feel-unwell',
    ko: ['몸이 안 좋아요.', '몸이 아파요.'],
    en: ["I don't feel well.", "I'm sick."],
    th: ['{I} ไม่ สบาย', '{I} mâi sà-baai'],
    lo: ['(ຂ້ອຍ) ບໍ່ ສະບາຍ', 'khɔ̀ɔi bɔɔ sá-bǎai'],
    vi: ['Tôi (thấy) không khỏe.'],
    example: ['feel-unwell', 'where-is.pharmacy'],
    explanations: {
      th: [
        '‘편안하지 않다’는 말로 몸이 아프다는 뜻이에요.',
        '“Not comfortable” is the usual way to say you are ill.',
      ],
      lo: [
        '인사말에 든 ສະບາຍ(편안하다)를 부정한 말이에요.',
        'It negates ສະບາຍ (at ease), the word inside the greeting.',
      ],
      vi: [
        '“thấy”는 ‘느끼다’, “khỏe”는 ‘건강하다’예요.',
        '“Thấy” is “feel” and “khỏe” is “healthy”.',
      ],
    },
  },
  {
    id: 'have-fever',
    ko: ['열(이) 나요.', '열(이) 있어요.'],
    en: ['I have a fever.'],
    th: ['{I} มี ไข้', '{I} mii khâi', '{I}เป็นไข้'],
    lo: ['(ຂ້ອຍ) ເປັນ ໄຂ້', 'khɔ̀ɔi pěn khài'],
    vi: ['Tôi bị sốt.'],
    example: ['have-fever', 'hurts.head'],
    explanations: {
      th: [
        'ไข้(열)는 떨어뜨려 읽어요. 낮게 읽으면 ไข่(달걀)예요.',
        'ไข้ (fever) has a falling tone; with a low one it is ไข่ (egg).',
      ],
      lo: [
        '병 이름 앞에는 ເປັນ을 써요. ໄຂ້는 ‘열’이에요.',
        'Illnesses take ເປັນ (to be); ໄຂ້ is “fever”.',
      ],
      vi: [
        '“tôi bị” 뒤에 증상을 말해요. “sốt”은 ‘열’이에요.',
        'Name the symptom after “tôi bị”; “sốt” is “fever”.',
      ],
    },
  },
  {
    id: 'have-cold',
    ko: ['감기(에) 걸렸어요.'],
    en: ['I have a cold.', 'I caught a cold.'],
    th: ['{I} เป็น หวัด', '{I} pen wàt'],
    lo: ['(ຂ້ອຍ) ເປັນ ຫວັດ', 'khɔ̀ɔi pěn wát'],
    vi: ['Tôi bị cảm.'],
    example: ['have-cold', 'sore-throat'],
    explanations: {
      th: [
        '병 이름 앞에는 เป็น을 써요. หวัด은 ‘감기’예요.',
        'Illnesses take เป็น (to be); หวัด is “a cold”.',
      ],
      lo: [
        'ຫວັດ(감기)은 높게, ວັດ(사원)은 중간 음으로 읽어요.',
        'ຫວັດ (a cold) has a high tone; ວັດ (temple) has a mid one.',
      ],
      vi: ['“cảm”은 감기, “cúm”은 독감이에요.', '“Cảm” is a cold and “cúm” is the flu.'],
    },
  },
  {
    id: 'sore-throat',
    ko: ['목(이) 따갑고 아파요.', '목(이) 아파요.'],
    en: ['I have a sore throat.', 'My throat hurts.'],
    th: ['{I} เจ็บ คอ', '{I} jèp khɔɔ'],
    lo: ['(ຂ້ອຍ) ເຈັບ ຄໍ', 'khɔ̀ɔi jép khɔ́ɔ'],
    vi: ['Tôi bị đau họng.'],
    example: ['have-fever', 'sore-throat'],
    explanations: {
      th: [
        'เจ็บ คอ는 목구멍, ปวดคอ는 목덜미가 아픈 거예요.',
        'เจ็บ คอ is a sore throat, while ปวดคอ is an aching neck.',
      ],
      lo: ['ຄໍ는 ‘목’이에요. 기침은 ໄອ라고 해요.', 'ຄໍ is “throat” or “neck”. A cough is ໄອ.'],
      vi: ['“họng”은 목구멍이고, 목덜미는 “cổ”예요.', '“Họng” is the throat; the neck is “cổ”.'],
    },
  },
  {
    id: 'have-diarrhea',
    ko: ['설사(를) 해요.'],
    en: ['I have diarrhea.', 'I have diarrhoea.'],
    th: ['{I} ท้องเสีย', '{I} thɔ́ɔng-sǐa'],
    lo: ['(ຂ້ອຍ) ຖອກທ້ອງ', 'khɔ̀ɔi thɔ̀ɔk-thɔ̂ɔng'],
    vi: ['Tôi bị tiêu_chảy.'],
    example: ['have-diarrhea', 'hurts.stomach'],
    explanations: {
      th: [
        '직역하면 ‘배(ท้อง)가 고장 났다(เสีย)’예요.',
        'Literally “stomach” (ท้อง) “out of order” (เสีย).',
      ],
      lo: ['ຖອກ(쏟다)과 ທ້ອງ(배)을 합친 말이에요.', 'It joins ຖອກ (pour out) and ທ້ອງ (stomach).'],
      vi: [
        '“tiêu chảy”는 ‘설사’예요. 약 상자에도 이렇게 적혀 있어요.',
        '“Tiêu chảy” is also the word printed on medicine boxes.',
      ],
    },
  },
  {
    id: 'feel-nauseous',
    ko: ['속이 메스꺼워요.', '토할 것 같아요.'],
    en: ['I feel nauseous.'],
    th: ['{I} คลื่นไส้', '{I} khlʉ̂ʉn-sâi'],
    lo: ['(ຂ້ອຍ) ປວດຮາກ', 'khɔ̀ɔi pùat-hâak'],
    vi: ['Tôi (thấy) buồn_nôn.'],
    example: ['feel-nauseous', 'where-is.toilet'],
    explanations: {
      th: ['คลื่น(파도)과 ไส้(창자)를 합친 말이에요.', 'It joins คลื่น (wave) and ไส้ (gut).'],
      lo: [
        'ຮາກ은 ‘토하다’, ປວດຮາກ은 토할 것 같은 느낌이에요.',
        'ຮາກ is “vomit”, and ປວດຮາກ is the urge to.',
      ],
      vi: [
        '“buồn”은 ‘슬프다’지만 여기서는 ‘~할 것 같다’예요.',
        '“Buồn” usually means “sad”, but here it is an urge.',
      ],
    },
  },
  {
    id: 'hard-to-breathe',
    ko: ['숨쉬기(가) 힘들어요.', '숨쉬기(가) 어려워요.'],
    en: ['I have trouble breathing.', "It's hard to breathe."],
    th: ['{I} หายใจ ลำบาก', '{I} hǎai-jai lam-bàak'],
    lo: ['(ຂ້ອຍ) ຫາຍໃຈ ຍາກ', 'khɔ̀ɔi hǎai-jǎi nyâak'],
    vi: ['Tôi (bị) khó thở.'],
    example: ['hard-to-breathe', 'call-ambulance'],
    explanations: {
      th: [
        'หายใจ는 ‘숨 쉬다’, ลำบาก은 ‘힘들다’예요.',
        'หายใจ is “breathe” and ลำบาก is “with difficulty”.',
      ],
      lo: [
        'ຍາກ(어렵다)은 ‘냑’, ຢາກ(원하다)은 ‘약’으로 읽어요.',
        'ຍາກ (difficult) starts with ny, unlike ຢາກ (want).',
      ],
      vi: [
        '“khó”(어렵다)를 동사 “thở”(숨 쉬다) 앞에 붙여요.',
        '“Khó” (difficult) goes before the verb “thở” (breathe).',
      ],
    },
  },
  {
    id: 'painkillers',
    ko: ['진통제(가) 있어요?'],
    en: ['Do you have (any) painkillers?'],
    th: ['มี ยา แก้ ปวด ไหม', 'mii yaa kɛ̂ɛ pùat mái'],
    lo: ['ມີ ຢາ ແກ້ ປວດ ບໍ່', 'míi yǎa kɛ̂ɛ pùat bɔɔ'],
    vi: ['Có thuốc giảm đau không?'],
    example: ['hurts.tooth', 'painkillers'],
    explanations: {
      th: [
        'ยา แก้ 뒤에 증상을 붙이면 그 증상의 약이 돼요.',
        'ยา แก้ plus a symptom names the medicine for it.',
      ],
      lo: ['ຢາ는 ‘약’, ແກ້는 ‘풀다, 낫게 하다’예요.', 'ຢາ is “medicine” and ແກ້ is “relieve”.'],
      vi: [
        '“thuốc”은 ‘약’, “giảm đau”는 ‘통증을 줄이다’예요.',
        '“Thuốc” is “medicine” and “giảm đau” is “reduce pain”.',
      ],
    },
  },
  {
    id: 'how-to-take-medicine',
    ko: ['이 약(은) 어떻게 먹어요?', '이 약(은) 어떻게 먹나요?'],
    en: ['How do I take this medicine?'],
    th: ['ยา นี้ กิน ยังไง', 'yaa níi kin yang-ngai'],
    lo: ['ຢາ ນີ້ ກິນ ແນວໃດ', 'yǎa nîi kǐn nɛ́ɛo-dǎi'],
    vi: ['Thuốc này uống (như) thế_nào?'],
    example: ['how-to-take-medicine', 'write-it-down'],
    explanations: {
      th: [
        '대답의 ก่อนอาหาร은 식전, หลังอาหาร은 식후예요.',
        'In the reply, ก่อนอาหาร is before meals and หลังอาหาร after.',
      ],
      lo: [
        'ແນວໃດ는 ‘어떻게’예요. 약은 우리말처럼 ‘먹는다’(ກິນ)고 해요.',
        'ແນວໃດ is “how”. In Lao you “eat” (ກິນ) medicine.',
      ],
      vi: [
        '베트남어로는 알약도 ‘마신다’(uống)고 해요.',
        'In Vietnamese you “drink” (uống) medicine, even pills.',
      ],
    },
  },
  {
    id: 'have-insurance',
    ko: ['여행자 보험(이) 있어요.'],
    en: ['I have travel insurance.'],
    th: ['{I} มี ประกัน (การ)เดินทาง', '{I} mii prà-kan kaan-dəən-thaang'],
    lo: ['(ຂ້ອຍ) ມີ ປະກັນໄພ ການເດີນທາງ', 'khɔ̀ɔi míi pá-kǎn-phái kǎan-də̌ən-tháang'],
    vi: ['Tôi có bảo_hiểm du_lịch.'],
    example: ['need-doctor', 'have-insurance'],
    explanations: {
      th: [
        'ประกัน은 ‘보험’, การเดินทาง은 ‘여행’이에요.',
        'ประกัน is “insurance” and การเดินทาง is “travel”.',
      ],
      lo: [
        'ປະກັນໄພ는 ‘보험’이에요. ການ은 동사를 명사로 만들어요.',
        'ປະກັນໄພ is “insurance”; ການ turns a verb into a noun.',
      ],
      vi: [
        '“bảo hiểm”은 한자어 ‘보험’이라 소리도 비슷해요.',
        '“Bảo hiểm” is “insurance”, followed by its kind.',
      ],
    },
  },
];
