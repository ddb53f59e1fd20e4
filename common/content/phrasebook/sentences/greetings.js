export const GREETINGS_SENTENCES = [
  {
    id: 'hello',
    ko: ['안녕하세요.', '안녕하세요?', '안녕하십니까?'],
    en: ['Hello.', 'Hi.'],
    th: ['สวัสดี', 'sà-wàt-dii'],
    lo: ['ສະບາຍດີ', 'sá-bǎai-dǐi'],
    vi: ['Xin_chào.', 'Chào bạn.', 'Chào anh.', 'Chào chị.'],
    example: ['hello', 'nice-to-meet-you'],
    explanations: {
      th: [
        '하루 중 언제나 써요. 여성은 ค่ะ, 남성은 ครับ으로 끝내요.',
        'It works at any hour. Women end with ค่ะ and men with ครับ.',
      ],
      lo: ['ສະບາຍ(편안하다)와 ດີ(좋다)를 합친 말이에요.', 'It joins ສະບາຍ (at ease) and ດີ (good).'],
      vi: [
        '손위 남성에게는 “chào anh”, 여성에게는 “chào chị”라고도 해요.',
        'To an older man you can say “chào anh”, to a woman “chào chị”.',
      ],
    },
  },
  {
    id: 'thank-you',
    ko: ['감사합니다.', '고맙습니다.', '고마워(요).'],
    en: ['Thank you.', 'Thanks.'],
    th: ['ขอบคุณ', 'khɔ̀ɔp-khun'],
    lo: ['ຂອບໃຈ', 'khɔ̀ɔp-jǎi'],
    vi: ['Cảm_ơn.', 'Cám ơn.', 'Cảm ơn bạn.', 'Xin cảm ơn.'],
    example: ['delicious', 'thank-you'],
    explanations: {
      th: [
        '뒤에 มาก(많이)을 붙이면 ‘정말 감사합니다’예요.',
        'Add มาก (much) to say “thank you very much”.',
      ],
      lo: [
        'ໃຈ는 ‘마음’이에요. ຫຼາຍໆ을 붙이면 더 깊은 감사예요.',
        'ໃຈ means “heart”. Add ຫຼາຍໆ for “very much”.',
      ],
      vi: [
        '한자어 ‘감은(感恩)’이에요. “nhiều”를 붙이면 더 깊은 감사예요.',
        'It literally means “feel the favor”. Add “nhiều” for “very much”.',
      ],
    },
  },
  {
    id: 'thank-you-very-much',
    ko: ['정말 감사합니다.', '정말 고마워요.', '대단히 감사합니다.'],
    en: ['Thank you very much.', 'Thank you so much.', 'Thanks a lot.'],
    th: ['ขอบคุณ มาก', 'khɔ̀ɔp-khun mâak'],
    lo: ['ຂອບໃຈ ຫຼາຍ(ໆ)', 'khɔ̀ɔp-jǎi lǎai-lǎai'],
    vi: ['Cảm_ơn (rất) nhiều.', 'Cảm ơn bạn (rất) nhiều.'],
    example: ['thank-you-very-much', 'goodbye'],
    explanations: {
      th: [
        'มาก(많이)은 길게, 음을 떨어뜨려 읽어요.',
        'Say มาก (much) with a long vowel and a falling tone.',
      ],
      lo: ['ຫຼາຍ(많이)를 두 번 말해 강조해요.', 'Saying ຫຼາຍ (much) twice makes it stronger.'],
      vi: ['“rất”(매우)은 “nhiều”(많이) 앞에 와요.', '“Rất” (very) comes before “nhiều” (much).'],
    },
  },
  {
    id: 'you-are-welcome',
    ko: ['천만에요.', '별말씀을요.'],
    en: ["You're welcome.", 'My pleasure.'],
    th: ['ด้วย ความยินดี', 'dûai khwaam-yin-dii', 'ยินดี'],
    lo: ['ດ້ວຍ ຄວາມຍິນດີ', 'dûai khwáam-nyín-dǐi'],
    vi: ['Không có gì.', 'Không có chi.'],
    example: ['you-are-welcome', 'see-you-tomorrow'],
    explanations: {
      th: [
        '‘기쁜 마음으로’라는 뜻이에요. ยินดี만 말해도 돼요.',
        'It means “with pleasure”. ยินดี alone works too.',
      ],
      lo: [
        '격식 있는 말이에요. 편한 사이에는 ບໍ່ເປັນຫຍັງ이라고 해요.',
        'This is the formal reply. Among friends, say ບໍ່ເປັນຫຍັງ.',
      ],
      vi: [
        '직역하면 ‘아무것도 없다’예요.',
        'Literally “there is nothing”, so no thanks are needed.',
      ],
    },
  },
  {
    id: 'sorry',
    ko: ['죄송합니다.', '미안합니다.', '실례합니다.'],
    en: ["(I'm) sorry.", 'Excuse me.'],
    th: ['ขอโทษ', 'khɔ̌ɔ-thôot'],
    lo: ['ຂໍໂທດ', 'khɔ̌ɔ-thôot'],
    vi: ['Xin_lỗi.', 'Tôi xin lỗi.'],
    example: ['sorry', 'running-late'],
    explanations: {
      th: [
        '사과할 때도, 길을 비켜 달라고 할 때도 써요.',
        'Use it to apologize and also to get past someone.',
      ],
      lo: [
        'ຂໍ는 ‘청하다’예요. 사람을 부를 때도 쓸 수 있어요.',
        'ຂໍ is “to ask for”. The phrase also gets someone’s attention.',
      ],
      vi: ['“xin”은 ‘청하다’, “lỗi”는 ‘잘못’이에요.', '“Xin” is “to ask” and “lỗi” is “fault”.'],
    },
  },
  {
    id: 'no-problem',
    ko: ['괜찮아요.', '괜찮습니다.'],
    en: ["It's all right.", 'No problem.', "It's okay.", 'Never mind.'],
    th: ['ไม่เป็นไร', 'mâi-pen-rai'],
    lo: ['ບໍ່ເປັນຫຍັງ', 'bɔɔ-pěn-nyǎng'],
    vi: ['Không sao.'],
    example: ['no-problem', 'see-you-tomorrow'],
    explanations: {
      th: [
        '사과에도, 감사 인사에도 이 말로 답해요.',
        'It answers both an apology and a thank-you.',
      ],
      lo: [
        '직역하면 ‘아무것도 아니다’예요. 라오스에서 매일 듣는 말이에요.',
        'Literally “it is nothing”. You will hear it daily in Laos.',
      ],
      vi: [
        '“không”은 부정, 여기서 “sao”는 ‘문제’라는 뜻이에요.',
        '“Không” is “no”, and “sao” here means “matter”.',
      ],
    },
  },
  {
    id: 'nice-to-meet-you',
    ko: ['(만나서) 반갑습니다.', '(만나서) 반가워요.'],
    en: ['Nice to meet you.'],
    th: ['ยินดี ที่ ได้ รู้จัก', 'yin-dii thîi dâai rúu-jàk'],
    lo: ['ຍິນດີ ທີ່ ໄດ້ ຮູ້ຈັກ', 'nyín-dǐi thii dâi hûu-ják'],
    vi: ['Rất vui được gặp bạn.'],
    example: ['nice-to-meet-you', 'your-name'],
    explanations: {
      th: [
        'ยินดี는 ‘기쁘다’, รู้จัก은 ‘사람을 알다’예요.',
        'ยินดี is “glad” and รู้จัก is “to know a person”.',
      ],
      lo: [
        'ຮູ້ຈັກ은 ‘알다’예요. 첫 글자 ຍ는 ‘냐’처럼 콧소리로 내요.',
        'ຮູ້ຈັກ is “to know”. The first letter ຍ sounds like ny in “canyon”.',
      ],
      vi: [
        '“rất vui”는 ‘매우 기쁘다’, “gặp”은 ‘만나다’예요.',
        '“Rất vui” is “very glad” and “gặp” is “to meet”.',
      ],
    },
  },
  {
    id: 'how-are-you',
    ko: ['잘 지내세요?', '잘 지냈어요?', '어떻게 지내세요?'],
    en: ['How are you?'],
    th: ['สบายดี ไหม', 'sà-baai-dii mái'],
    lo: ['ສະບາຍດີ ບໍ່', 'sá-bǎai-dǐi bɔɔ'],
    vi: ['Bạn (có) khỏe không?'],
    example: ['hello', 'how-are-you'],
    explanations: {
      th: [
        '문장 끝에 ไหม를 붙이면 예/아니요 질문이 돼요.',
        'ไหม at the end turns a statement into a yes-or-no question.',
      ],
      lo: [
        '인사말에 ບໍ່만 붙이면 안부를 묻는 말이 돼요.',
        'Adding ບໍ່ to the greeting turns it into a question.',
      ],
      vi: [
        '“khỏe”(건강하다)를 “có … không”으로 감싸 질문해요.',
        '“Có … không” wraps “khỏe” (healthy) into a question.',
      ],
    },
  },
  {
    id: 'doing-well',
    ko: ['잘 지내요.', '잘 지냈어요.'],
    en: ["I'm doing well.", "I'm fine."],
    th: ['{I} สบายดี', '{I} sà-baai-dii'],
    lo: ['ຂ້ອຍ ສະບາຍດີ', 'khɔ̀ɔi sá-bǎai-dǐi'],
    vi: ['Tôi khỏe.'],
    example: ['doing-well', 'thank-you'],
    explanations: {
      th: [
        '‘저’는 여성이 ฉัน, 남성이 ผม이고 자주 생략해요.',
        '“I” is ฉัน for women and ผม for men, and is often left out.',
      ],
      lo: ['ຂ້ອຍ(저)는 성별에 상관없이 써요.', 'ຂ້ອຍ (I) is the same for women and men.'],
      vi: [
        '형용사 앞에는 ‘이다’에 해당하는 말을 쓰지 않아요.',
        'An adjective needs no verb “to be”.',
      ],
    },
  },
  {
    id: 'your-name',
    ko: ['이름(이) 뭐예요?', '성함(이) 어떻게 되세요?'],
    en: ["What's your name?"],
    th: ['(คุณ) ชื่อ อะไร', 'khun chʉ̂ʉ à-rai'],
    lo: ['(ເຈົ້າ) ຊື່ ຫຍັງ', 'jâo sʉʉ nyǎng'],
    vi: ['Bạn tên (là) gì?', 'Tên bạn là gì?'],
    example: ['hello', 'your-name'],
    explanations: {
      th: [
        'อะไร(무엇) 같은 의문사는 문장 끝에 와요.',
        'A question word such as อะไร (what) comes last.',
      ],
      lo: [
        'ເຈົ້າ는 ‘당신’, ຊື່는 ‘이름’, ຫຍັງ은 ‘무엇’이에요.',
        'ເຈົ້າ is “you”, ຊື່ is “name” and ຫຍັງ is “what”.',
      ],
      vi: [
        '“tên”은 ‘이름’이고 “gì”(무엇)는 끝에 와요.',
        '“Tên” is “name”, and “gì” (what) comes last.',
      ],
    },
  },
  {
    id: 'i-am-korean',
    ko: ['(저는) 한국 사람이에요.', '(저는) 한국인이에요.'],
    en: ["I'm Korean."],
    th: ['{I} เป็น คน เกาหลี', '{I} pen khon kao-lǐi'],
    lo: ['(ຂ້ອຍ) ເປັນ ຄົນ ເກົາຫຼີ', 'khɔ̀ɔi pěn khón kǎo-lǐi'],
    vi: ['Tôi là người Hàn_Quốc.', 'Tôi là người Hàn.'],
    example: ['hello', 'i-am-korean'],
    explanations: {
      th: [
        '꾸미는 말이 뒤에 와서 ‘사람 + 한국’ 순서예요.',
        'Modifiers follow the noun: คน (person), then เกาหลี (Korea).',
      ],
      lo: [
        'ຄົນ(사람) 뒤에 나라 이름을 붙이면 국적이 돼요.',
        'ຄົນ (person) plus a country gives a nationality.',
      ],
      vi: [
        '“là”는 ‘이다’, “người”는 ‘사람’이에요.',
        '“Là” is “to be”, and “người” plus a country is a nationality.',
      ],
    },
  },
  {
    id: 'goodbye',
    ko: ['안녕히 계세요.', '먼저 갈게요.'],
    en: ['Goodbye.', 'Bye.'],
    th: ['ไป ก่อน นะ', 'pai kɔ̀ɔn ná', 'ลาก่อน'],
    lo: ['ໄປ ກ່ອນ ເດີ', 'pǎi kɔɔn də̌ə', 'ລາກ່ອນ'],
    vi: ['Tạm_biệt.'],
    example: ['thank-you', 'goodbye'],
    explanations: {
      th: [
        '‘먼저 갈게요’라는 뜻이에요. ลาก่อน은 긴 이별에 써요.',
        'Literally “I go first”. ลาก่อน is for long farewells.',
      ],
      lo: [
        '떠나는 사람의 인사예요. 상대는 ໂຊກດີ(행운을 빌어요)라고 답해요.',
        'The person leaving says this; the reply is ໂຊກດີ (good luck).',
      ],
      vi: [
        '한자어 ‘잠별(暫別)’로, 잠시 헤어진다는 뜻이에요.',
        'It literally means “part for a while”.',
      ],
    },
  },
  {
    id: 'see-you-tomorrow',
    ko: ['내일 봐요.', '내일 만나요.', '내일 뵙겠습니다.'],
    en: ['See you tomorrow.'],
    th: ['เจอ กัน พรุ่งนี้', 'jəə kan phrûng-níi', 'พรุ่งนี้เจอกัน'],
    lo: ['ພົບ ກັນ ມື້ອື່ນ', 'phop kǎn mʉ̂ʉ-ʉʉn'],
    vi: ['Hẹn mai gặp lại.', 'Mai gặp (lại).'],
    example: ['goodbye', 'see-you-tomorrow'],
    explanations: {
      th: ['เจอ는 ‘만나다’, กัน은 ‘서로’예요.', 'เจอ is “meet” and กัน is “each other”.'],
      lo: [
        'ມື້는 ‘날’이에요. 내일은 ມື້ອື່ນ, 오늘은 ມື້ນີ້예요.',
        'ມື້ is “day”: ມື້ອື່ນ is tomorrow and ມື້ນີ້ is today.',
      ],
      vi: [
        '“hẹn”은 ‘약속하다’, “gặp lại”는 ‘다시 만나다’예요.',
        '“Hẹn” is “to arrange” and “gặp lại” is “meet again”.',
      ],
    },
  },
];
