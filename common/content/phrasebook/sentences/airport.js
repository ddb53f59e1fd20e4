export const AIRPORT_SENTENCES = [
  {
    id: 'here-on-vacation',
    ko: ['여행하러 왔어요.', '관광하러 왔어요.', '여행 왔어요.'],
    en: ["I'm here on vacation.", "I'm here on holiday."],
    th: ['{I} มา เที่ยว', '{I} maa thîao'],
    lo: ['(ຂ້ອຍ) ມາ ທ່ຽວ', 'khɔ̀ɔi máa thiao'],
    vi: ['Tôi đến (đây) du_lịch.'],
    example: ['here-on-vacation', 'staying-one-week'],
    explanations: {
      th: [
        'มา(오다) 뒤에 목적인 เที่ยว(여행하다)를 바로 붙여요.',
        'The purpose, เที่ยว (travel for fun), directly follows มา (come).',
      ],
      lo: [
        'ທ່ຽວ는 ‘놀러 다니다’예요. 서류에는 ທ່ອງທ່ຽວ라고 써요.',
        'ທ່ຽວ is “travel for fun”; forms use the longer ທ່ອງທ່ຽວ.',
      ],
      vi: [
        '“du lịch”은 ‘여행’이에요. 비자 종류에도 쓰여요.',
        '“Du lịch” is “tourism”, and also names the visa type.',
      ],
    },
  },
  {
    id: 'here-on-business',
    ko: ['출장 왔어요.', '일하러 왔어요.'],
    en: ["I'm here on business."],
    th: ['{I} มา ติดต่อ ธุรกิจ', '{I} maa tìt-tɔ̀ɔ thú-rá-kìt'],
    lo: ['(ຂ້ອຍ) ມາ ຕິດຕໍ່ ທຸລະກິດ', 'khɔ̀ɔi máa tít-tɔɔ thu-la-kít'],
    vi: ['Tôi đến (đây) công_tác.'],
    example: ['here-on-business', 'have-visa'],
    explanations: {
      th: [
        'ธุรกิจ은 ‘사업’이에요. ทำงาน이라고 하면 취업으로 들려요.',
        'ธุรกิจ is “business”. Saying ทำงาน would suggest taking a job.',
      ],
      lo: [
        'ຕິດຕໍ່는 ‘연락하다’, ທຸລະກິດ은 ‘사업’이에요.',
        'ຕິດຕໍ່ is “make contact” and ທຸລະກິດ is “business”.',
      ],
      vi: ['“công tác”은 ‘출장’이라는 뜻이에요.', '“Công tác” is a trip for your employer.'],
    },
  },
  {
    id: 'staying-one-week',
    ko: ['일주일 (동안) 머물 거예요.', '일주일 (동안) 있을 거예요.'],
    en: ["I'm staying for one week.", "I'm staying for a week."],
    th: ['{I} จะ อยู่ หนึ่ง อาทิตย์', '{I} jà yùu nʉ̀ng aa-thít'],
    lo: ['(ຂ້ອຍ) ຊິ ຢູ່ ໜຶ່ງ ອາທິດ', 'khɔ̀ɔi si yuu nʉng ǎa-thit'],
    vi: ['Tôi (sẽ) ở (lại) một tuần.'],
    example: ['staying-one-week', 'have-return-ticket'],
    explanations: {
      th: ['จะ는 미래를 나타내요. อาทิตย์은 ‘주’예요.', 'จะ marks the future, and อาทิตย์ is “week”.'],
      lo: [
        '말할 때는 미래를 ຊິ로 나타내요. 글에서는 ຈະ를 써요.',
        'Spoken Lao marks the future with ຊິ; writing uses ຈະ.',
      ],
      vi: [
        '“sẽ”는 미래를 나타내요. “tuần”은 ‘주’예요.',
        '“Sẽ” marks the future, and “tuần” is “week”.',
      ],
    },
  },
  {
    id: 'here-is-passport',
    ko: ['(제) 여권 여기 있어요.', '여기 (제) 여권이에요.'],
    en: ['Here is my passport.'],
    th: ['นี่ พาสปอร์ต ของ {I}', 'nîi pháat-sà-pɔ̀ɔt khɔ̌ɔng {I}'],
    lo: ['ນີ້ ແມ່ນ ໜັງສືຜ່ານແດນ ຂອງ ຂ້ອຍ', 'nîi mɛɛn nǎng-sʉ̌ʉ-phaan-dɛ̌ɛn khɔ̌ɔng khɔ̀ɔi'],
    vi: ['Đây là hộ_chiếu của tôi.'],
    example: ['hello', 'here-is-passport'],
    explanations: {
      th: [
        'ของ은 ‘~의’예요. 물건이 먼저, 주인이 나중에 와요.',
        'ของ is “of”: the thing comes first, then its owner.',
      ],
      lo: [
        'ໜັງສືຜ່ານແດນ은 ‘국경을 지나는 문서’라는 뜻이에요.',
        'ໜັງສືຜ່ານແດນ is literally “document for crossing borders”.',
      ],
      vi: ['“của tôi”(저의)는 명사 뒤에 와요.', '“Của tôi” (my) follows the noun.'],
    },
  },
  {
    id: 'have-visa',
    ko: ['비자가 있어요.', '비자 있어요.'],
    en: ['I have a visa.'],
    th: ['{I} มี วีซ่า', '{I} mii wii-sâa'],
    lo: ['(ຂ້ອຍ) ມີ ວີຊາ', 'khɔ̀ɔi míi wíi-sáa'],
    vi: ['Tôi có visa.', 'Tôi có thị thực.'],
    example: ['here-is-passport', 'have-visa'],
    explanations: {
      th: [
        '태국어에는 v 소리가 없어서 ‘위싸’라고 해요.',
        'Thai has no v sound, so “visa” starts with w.',
      ],
      lo: ['ມີ는 ‘가지고 있다’예요. 없으면 ບໍ່ມີ라고 해요.', 'ມີ is “have”. If you have none, say ບໍ່ມີ.'],
      vi: ['서류에서는 비자를 “thị thực”이라고 써요.', 'Official forms call a visa “thị thực”.'],
    },
  },
  {
    id: 'have-return-ticket',
    ko: ['돌아가는 항공권(이) 있어요.', '귀국 항공권(이) 있어요.'],
    en: ['I have a return ticket.'],
    th: ['{I} มี ตั๋ว ขากลับ', '{I} mii tǔa khǎa-klàp'],
    lo: ['(ຂ້ອຍ) ມີ ປີ້ ຂາກັບ', 'khɔ̀ɔi míi pîi khǎa-káp'],
    vi: ['Tôi có vé khứ_hồi.'],
    example: ['here-on-vacation', 'have-return-ticket'],
    explanations: {
      th: [
        'ขากลับ은 오는 편, ขาไป는 가는 편이에요.',
        'ขากลับ is the return leg and ขาไป the outbound one.',
      ],
      lo: ['ປີ້는 ‘표’, ກັບ은 ‘돌아가다’예요.', 'ປີ້ is “ticket” and ກັບ is “return”.'],
      vi: [
        '“khứ hồi”는 ‘왕복’, “một chiều”는 ‘편도’예요.',
        '“Khứ hồi” is “round trip”; “một chiều” is “one way”.',
      ],
    },
  },
  {
    id: 'nothing-to-declare',
    ko: ['신고할 물건(이) 없어요.', '신고할 게 없어요.'],
    en: ['(I have) nothing to declare.'],
    th: ['ไม่ มี ของ ต้อง สำแดง', 'mâi mii khɔ̌ɔng tɔ̂ng sǎm-dɛɛng'],
    lo: ['(ຂ້ອຍ) ບໍ່ ມີ ເຄື່ອງ ຕ້ອງ ແຈ້ງ ພາສີ', 'khɔ̀ɔi bɔɔ míi khʉang tɔ̂ɔng jɛ̂ɛng pháa-sǐi'],
    vi: ['Tôi không có gì để khai_báo.'],
    example: ['nothing-to-declare', 'where-is.exit'],
    explanations: {
      th: [
        '세관의 초록색 통로 표지판에 적힌 말이에요.',
        'These words are on the sign over the green customs channel.',
      ],
      lo: ['ແຈ້ງ은 ‘신고하다’, ພາສີ는 ‘관세’예요.', 'ແຈ້ງ is “declare” and ພາສີ is “customs duty”.'],
      vi: [
        '“không có gì để …”는 ‘~할 것이 없다’예요.',
        '“Không có gì để …” is “have nothing to …”.',
      ],
    },
  },
  {
    id: 'where-baggage-claim',
    ko: ['짐(은) 어디(에)서 찾아요?', '수하물(은) 어디(에)서 찾아요?'],
    en: ['Where do I collect my luggage?', 'Where is (the) baggage claim?'],
    th: ['รับ กระเป๋า (ได้) ที่ไหน', 'ráp krà-pǎo dâai thîi-nǎi'],
    lo: ['ຮັບ ກະເປົາ ຢູ່ ໃສ', 'hap ká-pǎo yuu sǎi'],
    vi: ['(Tôi) lấy hành_lý ở đâu?'],
    example: ['may-i-ask', 'where-baggage-claim'],
    explanations: {
      th: [
        '행동 뒤에 ได้ ที่ไหน를 붙이면 ‘어디서 할 수 있어요?’예요.',
        'ได้ ที่ไหน after an action asks where you can do it.',
      ],
      lo: [
        'ຮັບ은 ‘받다’예요. 동사 뒤의 ຢູ່ ໃສ는 ‘어디에서’예요.',
        'ຮັບ is “receive”; ຢູ່ ໃສ after a verb asks where it happens.',
      ],
      vi: [
        '“lấy”는 ‘찾다, 가져가다’, “hành lý”는 ‘짐’이에요.',
        '“Lấy” is “take” and “hành lý” is “luggage”.',
      ],
    },
  },
  {
    id: 'luggage-missing',
    ko: ['(제) 짐(이) 안 나왔어요.', '(제) 가방(이) 안 나왔어요.'],
    en: ["My luggage hasn't arrived.", "My luggage didn't arrive."],
    th: ['กระเป๋า {I} ยัง ไม่ มา', 'krà-pǎo {I} yang mâi maa'],
    lo: ['ກະເປົາ ຂ້ອຍ ຍັງ ບໍ່ທັນ ມາ', 'ká-pǎo khɔ̀ɔi nyáng bɔɔ-thán máa'],
    vi: ['Hành_lý của tôi chưa đến.'],
    example: ['luggage-missing', 'here-is-passport'],
    explanations: {
      th: ['ยัง ไม่는 ‘아직 ~않다’예요.', 'ยัง ไม่ before a verb means “not yet”.'],
      lo: ['ບໍ່ທັນ은 ‘아직 ~않다’이고 동사 앞에 와요.', 'ບໍ່ທັນ before a verb means “not yet”.'],
      vi: ['“chưa”는 ‘아직 ~않다’이고 동사 앞에 와요.', '“Chưa” before a verb means “not yet”.'],
    },
  },
  {
    id: 'where-check-in-flight',
    ko: ['탑승 수속(은) 어디(에)서 해요?', '체크인 카운터(가) 어디예요?'],
    en: ['Where is the check-in counter?'],
    th: ['เคาน์เตอร์ เช็กอิน อยู่ ที่ไหน', 'kháo-tə̂ə chék-in yùu thîi-nǎi'],
    lo: ['ບ່ອນ ແຈ້ງ ປີ້ ຢູ່ ໃສ', 'bɔɔn jɛ̂ɛng pîi yuu sǎi'],
    vi: ['Quầy làm thủ_tục ở đâu?'],
    example: ['may-i-ask', 'where-check-in-flight'],
    explanations: {
      th: [
        '영어에서 온 말도 성조를 넣어 읽어야 잘 통해요.',
        'English loanwords take Thai tones too, so follow the marks.',
      ],
      lo: [
        'ບ່ອນ은 ‘곳’, ແຈ້ງ ປີ້는 ‘표를 신고하다’, 곧 탑승 수속이에요.',
        'ບ່ອນ is “place”; ແຈ້ງ ປີ້ (declare the ticket) is checking in.',
      ],
      vi: [
        '“quầy”는 ‘창구’, “thủ tục”은 한자어 ‘수속’이에요.',
        '“Quầy” is “counter” and “làm thủ tục” is “do the formalities”.',
      ],
    },
  },
  {
    id: 'window-seat',
    ko: ['창가 자리(로) 주세요.', '창가 좌석(으로) 주세요.'],
    en: ['(A) window seat, please.'],
    th: ['ขอ ที่นั่ง ริม หน้าต่าง', 'khɔ̌ɔ thîi-nâng rim nâa-tàang'],
    lo: ['ຂໍ ບ່ອນນັ່ງ ແຄມ ປ່ອງຢ້ຽມ ແດ່', 'khɔ̌ɔ bɔɔn-nang khɛ́ɛm pɔɔng-yîam dɛɛ'],
    vi: ['Cho tôi ghế cạnh cửa_sổ.'],
    example: ['here-is-passport', 'window-seat'],
    explanations: {
      th: [
        'ริม은 ‘가장자리’예요. 통로 쪽은 ริมทางเดิน이에요.',
        'ริม is “beside”. An aisle seat is ริมทางเดิน.',
      ],
      lo: ['ແຄມ은 ‘~가’, ປ່ອງຢ້ຽມ은 ‘창문’이에요.', 'ແຄມ is “beside” and ປ່ອງຢ້ຽມ is “window”.'],
      vi: [
        '“cạnh”은 ‘옆’, “cửa sổ”는 ‘창문’이에요.',
        '“Cạnh” is “beside” and “cửa sổ” is “window”.',
      ],
    },
  },
  {
    id: 'missed-flight',
    ko: ['비행기(를) 놓쳤어요.'],
    en: ['I missed my flight.'],
    th: ['{I} ตก เครื่อง', '{I} tòk khrʉ̂ang'],
    lo: ['(ຂ້ອຍ) ມາ ບໍ່ ທັນ ຍົນ', 'khɔ̀ɔi máa bɔɔ thán nyón'],
    vi: ['Tôi (bị) lỡ chuyến_bay.'],
    example: ['missed-flight', 'where-is.ticket-office'],
    explanations: {
      th: [
        'ตก은 ‘떨어지다’인데 탈것 앞에서는 ‘놓치다’예요.',
        'ตก means “fall”, but before a vehicle it means “miss”.',
      ],
      lo: ['ທັນ은 ‘제때 닿다’, ຍົນ은 ‘비행기’예요.', 'ທັນ is “in time for” and ຍົນ is “plane”.'],
      vi: [
        '“lỡ”는 ‘놓치다’, “chuyến bay”는 ‘항공편’이에요.',
        '“Lỡ” is “miss” and “chuyến bay” is “flight”.',
      ],
    },
  },
];
