export const CONVERSATION_SENTENCES = [
  {
    id: 'yes',
    ko: ['네, 맞아요.', '네.', '예.', '맞아요.'],
    en: ["Yes, that's right.", 'Yes.', "That's right."],
    th: ['ใช่', 'châi'],
    lo: ['ແມ່ນ (ແລ້ວ)', 'mɛɛn lɛ̂ɛo'],
    vi: ['Vâng, đúng rồi.', 'Vâng.', 'Dạ.', 'Đúng rồi.'],
    example: ['yes', 'i-am-korean'],
    explanations: {
      th: [
        '‘맞다’는 뜻이에요. 부름에 답할 때는 ค่ะ나 ครับ만 말해요.',
        'It means “correct”. To answer a call, say only ค่ะ or ครับ.',
      ],
      lo: [
        'ແມ່ນ은 ‘맞다’예요. 어른께는 ເຈົ້າ나 ໂດຍ라고 답해요.',
        'ແມ່ນ is “correct”. To elders, answer ເຈົ້າ or ໂດຍ.',
      ],
      vi: [
        '공손한 ‘네’는 북부에서 “vâng”, 남부에서 “dạ”예요.',
        'A polite yes is “vâng” in the north and “dạ” in the south.',
      ],
    },
  },
  {
    id: 'no',
    ko: ['아니에요.', '아니요.', '아뇨.', '아닙니다.'],
    en: ["No, it isn't.", 'No.'],
    th: ['ไม่ ใช่', 'mâi châi'],
    lo: ['ບໍ່ ແມ່ນ', 'bɔɔ mɛɛn'],
    vi: ['Không phải.', 'Không.'],
    example: ['no', 'this-one-please'],
    explanations: {
      th: [
        '사실이 아닐 때 써요. 사양할 때는 ไม่เอา라고 해요.',
        'It denies a fact. To turn something down, say ไม่เอา.',
      ],
      lo: [
        'ແມ່ນ(맞다) 앞에 부정어 ບໍ່를 붙인 말이에요.',
        'It is ແມ່ນ (correct) with the negative ບໍ່ in front.',
      ],
      vi: [
        '“phải”는 ‘맞다’예요. 명사를 부정할 때도 이 말을 써요.',
        '“Phải” is “correct”. The same phrase negates a noun.',
      ],
    },
  },
  {
    id: 'ok',
    ko: ['네, 좋아요.', '좋아요.', '좋습니다.', '(네) 알겠어요.'],
    en: ['OK.', 'Okay.', 'Sure.'],
    th: ['ได้', 'dâai', 'โอเค', 'ตกลง', 'ได้เลย'],
    lo: ['ໄດ້ (ເລີຍ)', 'dâi lə́əi', 'ໂອເຄ', 'ຕົກລົງ'],
    vi: ['Được.', 'Đồng ý.'],
    example: ['ok', 'see-you-tomorrow'],
    explanations: {
      th: [
        'ได้는 ‘된다’는 뜻으로, 부탁이나 제안을 받아들일 때 써요.',
        'ได้ means “can” and accepts a request or an offer.',
      ],
      lo: [
        'ໄດ້(된다)에 ເລີຍ를 붙이면 흔쾌한 승낙이에요.',
        'ເລີຍ after ໄດ້ (can) makes it “go right ahead”.',
      ],
      vi: [
        '“được”은 ‘된다’예요. 윗사람에게는 끝에 “ạ”를 붙여요.',
        '“Được” is “can do”. Add “ạ” when speaking to an elder.',
      ],
    },
  },
  {
    id: 'understand',
    ko: ['이해했어요.'],
    en: ['I understand.', 'I see.'],
    th: ['{I} เข้าใจ (แล้ว)', '{I} khâo-jai lɛ́ɛo'],
    lo: ['(ຂ້ອຍ) ເຂົ້າໃຈ (ແລ້ວ)', 'khɔ̀ɔi khào-jǎi lɛ̂ɛo'],
    vi: ['(Tôi) hiểu (rồi).'],
    example: ['understand', 'thank-you'],
    explanations: {
      th: [
        'เข้าใจ는 ‘마음(ใจ)에 들어가다(เข้า)’라는 뜻이에요.',
        'เข้าใจ is literally “enter” (เข้า) “the heart” (ใจ).',
      ],
      lo: [
        'ແລ້ວ를 붙이면 ‘이제 알겠다’는 변화를 나타내요.',
        'ແລ້ວ shows a change: now you understand.',
      ],
      vi: [
        '“hiểu”는 ‘이해하다’, “rồi”는 완료를 나타내요.',
        '“Hiểu” is “understand” and “rồi” is “already”.',
      ],
    },
  },
  {
    id: 'do-not-understand',
    ko: ['이해하지 못했어요.', '이해가 안 돼요.', '이해 못 했어요.', '못 알아들었어요.'],
    en: ["I don't understand."],
    th: ['{I} ไม่ เข้าใจ', '{I} mâi khâo-jai'],
    lo: ['(ຂ້ອຍ) ບໍ່ ເຂົ້າໃຈ', 'khɔ̀ɔi bɔɔ khào-jǎi'],
    vi: ['(Tôi) không hiểu.'],
    example: ['do-not-understand', 'speak-slowly'],
    explanations: {
      th: ['부정어 ไม่는 동사 바로 앞에 와요.', 'The negative ไม่ goes right before the verb.'],
      lo: [
        '못 알아들을 때 써요. 사실을 모를 때는 ບໍ່ຮູ້예요.',
        'Use it when you cannot follow. “I don’t know” is ບໍ່ຮູ້.',
      ],
      vi: [
        '“không”은 동사 앞에서 부정, 문장 끝에서 질문이에요.',
        '“Không” negates before a verb and asks at the end of a sentence.',
      ],
    },
  },
  {
    id: 'speak-slowly',
    ko: ['천천히 말해 주세요.', '천천히 말씀해 주세요.'],
    en: ['(Please) speak slowly.', '(Please) speak more slowly.'],
    th: ['(ช่วย) พูด ช้าๆ หน่อย', 'chûai phûut cháa-cháa nɔ̀i'],
    lo: ['ເວົ້າ ຊ້າໆ ແດ່', 'wâo sâa-sâa dɛɛ'],
    vi: ['(Làm_ơn) nói chậm hơn.'],
    example: ['sorry', 'speak-slowly'],
    explanations: {
      th: [
        'ๆ는 앞 단어를 한 번 더 읽으라는 표시예요.',
        'The sign ๆ tells you to say the word before it twice.',
      ],
      lo: [
        'ເວົ້າ는 ‘말하다’예요. ໆ는 앞 단어를 반복해요.',
        'ເວົ້າ is “speak”. The sign ໆ repeats the word before it.',
      ],
      vi: [
        '“chậm”(느리다) 뒤의 “hơn”은 ‘더’라는 뜻이에요.',
        '“Hơn” after “chậm” (slow) makes it “slower”.',
      ],
    },
  },
  {
    id: 'say-again',
    ko: ['다시 (한번) 말해 주세요.', '다시 (한번) 말씀해 주세요.'],
    en: ['(Please) say that again.', '(Please) repeat that.'],
    th: ['(ช่วย) พูด อีก ครั้ง หน่อย', 'chûai phûut ìik khráng nɔ̀i'],
    lo: ['ເວົ້າ ອີກ ເທື່ອ ໜຶ່ງ ແດ່', 'wâo ìik thʉa nʉng dɛɛ'],
    vi: ['(Làm_ơn) nói lại.'],
    example: ['do-not-understand', 'say-again'],
    explanations: {
      th: ['อีก ครั้ง은 ‘한 번 더’이고 동사 뒤에 와요.', 'อีก ครั้ง (one more time) follows the verb.'],
      lo: ['ເທື່ອ는 횟수를 세는 ‘번’이에요.', 'ເທື່ອ counts times, so ເທື່ອ ໜຶ່ງ is “once”.'],
      vi: ['동사 뒤에 “lại”를 붙이면 ‘다시’가 돼요.', '“Lại” after a verb means “again”.'],
    },
  },
  {
    id: 'write-it-down',
    ko: ['적어 주세요.', '써 주세요.'],
    en: ['(Please) write it down.'],
    th: ['(ช่วย) เขียน ให้ หน่อย', 'chûai khǐan hâi nɔ̀i'],
    lo: ['ຂຽນ ໃຫ້ ແດ່', 'khǐan hài dɛɛ'],
    vi: ['(Làm_ơn) viết ra giúp tôi.'],
    example: ['do-not-understand', 'write-it-down'],
    explanations: {
      th: [
        '동사 뒤의 ให้(주다)는 우리말 ‘~해 주다’와 같아요.',
        'ให้ (give) after a verb means doing it for someone.',
      ],
      lo: [
        'ຂຽນ은 ‘쓰다’, ໃຫ້ ແດ່는 ‘~해 주세요’예요.',
        'ຂຽນ is “write” and ໃຫ້ ແດ່ is “for me, please”.',
      ],
      vi: [
        '동사 뒤에 “giúp tôi”를 붙이면 부드러운 부탁이에요.',
        '“Giúp tôi” (help me) after a verb makes a gentle request.',
      ],
    },
  },
  {
    id: 'may-i-ask',
    ko: ['말씀 좀 여쭐게요.', '말씀 좀 묻겠습니다.'],
    en: ['Excuse me, I have a question.', 'I have a question.'],
    th: ['ขอ ถาม หน่อย', 'khɔ̌ɔ thǎam nɔ̀i'],
    lo: ['ຂໍ ຖາມ ແດ່', 'khɔ̌ɔ thǎam dɛɛ'],
    vi: ['Cho tôi hỏi một_chút.'],
    example: ['may-i-ask', 'where-is.toilet'],
    explanations: {
      th: [
        'ขอ 뒤에 동사가 오면 ‘제가 ~할게요’라고 양해를 구해요.',
        'ขอ before a verb asks leave to do it; ถาม is “ask”.',
      ],
      lo: [
        'ຖາມ은 ‘묻다’, ແດ່는 우리말 ‘좀’과 비슷해요.',
        'ຖາມ is “ask”, and ແດ່ works like “please”.',
      ],
      vi: [
        '“cho tôi” 뒤에 동사가 오면 ‘~하게 해 주세요’예요.',
        '“Cho tôi” before a verb means “let me”.',
      ],
    },
  },
  {
    id: 'speak-english',
    ko: ['영어(를) 할 줄 아세요?', '영어(를) 할 수 있어요?', '영어 하세요?'],
    en: ['Do you speak English?', 'Can you speak English?'],
    th: ['(คุณ) พูด (ภาษา) อังกฤษ ได้ ไหม', 'khun phûut phaa-sǎa ang-krìt dâai mái'],
    lo: ['(ເຈົ້າ) ເວົ້າ ພາສາ ອັງກິດ ໄດ້ ບໍ່', 'jâo wâo pháa-sǎa ǎng-kít dâi bɔɔ'],
    vi: ['Bạn (có) nói được tiếng Anh không?'],
    example: ['may-i-ask', 'speak-english'],
    explanations: {
      th: ['끝의 ได้ ไหม는 ‘할 수 있어요?’예요.', 'The closing ได้ ไหม asks “can you?”.'],
      lo: [
        'ພາສາ(언어) 뒤에 나라 이름을 붙여요. 한국어는 ພາສາເກົາຫຼີ예요.',
        'ພາສາ (language) precedes the country: Korean is ພາສາເກົາຫຼີ.',
      ],
      vi: [
        '“tiếng Anh”은 영어, “tiếng Hàn”은 한국어예요.',
        '“Tiếng Anh” is English and “tiếng Hàn” is Korean.',
      ],
    },
  },
  {
    id: 'what-is-this',
    ko: ['이게 뭐예요?', '이거 뭐예요?', '이건 뭐예요?', '이것은 무엇입니까?'],
    en: ['What is this?'],
    th: ['นี่ (คือ) อะไร', 'nîi khʉʉ à-rai', 'อันนี้(คือ)อะไร'],
    lo: ['ອັນນີ້ ແມ່ນ ຫຍັງ', 'ǎn-nîi mɛɛn nyǎng'],
    vi: ['Cái này là (cái) gì?', 'Đây là (cái) gì?'],
    example: ['what-is-this', 'is-it-spicy'],
    explanations: {
      th: [
        'คือ는 무엇인지 밝힐 때 쓰는 ‘이다’예요.',
        'คือ is the “is” used to identify or define a thing.',
      ],
      lo: ['ແມ່ນ ຫຍັງ만 말해도 ‘뭐예요?’가 돼요.', 'ແມ່ນ ຫຍັງ on its own asks “what is it?”.'],
      vi: [
        '“là gì” 앞에 궁금한 것을 넣어 물어요.',
        'Put whatever you wonder about before “là gì” (is what).',
      ],
    },
  },
  {
    id: 'are-you-okay',
    ko: ['괜찮아요?', '괜찮으세요?'],
    en: ['Are you okay?', 'Are you OK?', 'Are you all right?'],
    th: ['เป็น อะไร ไหม', 'pen à-rai mái'],
    lo: ['(ເຈົ້າ) ເປັນ ຫຍັງ ບໍ່', 'jâo pěn nyǎng bɔɔ'],
    vi: ['(Bạn) có sao không?'],
    example: ['sorry', 'are-you-okay'],
    explanations: {
      th: [
        '‘무슨 일 있어요?’라는 뜻이라, 괜찮으면 ไม่เป็นไร라고 답해요.',
        'It asks “is anything wrong?”. If not, answer ไม่เป็นไร.',
      ],
      lo: [
        'ບໍ່를 빼면 ‘왜 그래요?’가 되니 끝까지 말해요.',
        'Keep ບໍ່: without it you ask “what is wrong with you?”.',
      ],
      vi: [
        '괜찮으면 순서를 바꿔 “không sao”라고 답해요.',
        'If all is well, the answer reverses the words: “không sao”.',
      ],
    },
  },
  {
    id: 'what-time-is-it',
    ko: ['(지금) 몇 시예요?'],
    en: ['What time is it (now)?'],
    th: ['(ตอนนี้) กี่ โมง (แล้ว)', 'tɔɔn-níi kìi moong lɛ́ɛo'],
    lo: ['(ດຽວນີ້) ຈັກ ໂມງ (ແລ້ວ)', 'dǐao-nîi ják móong lɛ̂ɛo'],
    vi: ['(Bây_giờ) (là) mấy giờ (rồi)?'],
    example: ['may-i-ask', 'what-time-is-it'],
    explanations: {
      th: ['กี่는 ‘몇’, โมง은 ‘시’예요.', 'กี่ is “how many” and โมง is “o’clock”.'],
      lo: [
        'ຈັກ은 ‘몇’이고 단위 ໂມງ(시) 앞에 와요.',
        'ຈັກ (how many) comes before the unit ໂມງ (o’clock).',
      ],
      vi: [
        '“mấy”는 작은 수를 물을 때 쓰는 ‘몇’이에요.',
        '“Mấy” asks for a small number, and “giờ” is “hour”.',
      ],
    },
  },
];
