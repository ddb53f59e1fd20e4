export const BARGAINING_SENTENCES = [
  {
    id: 'how-much',
    ko: ['얼마예요?', '이거 얼마예요?', '이건 얼마예요?', '가격이 얼마예요?'],
    en: ['How much is it?', 'How much?', 'How much is this?', 'How much does it cost?'],
    th: ['เท่าไหร่', 'thâo-rài', '(อันนี้)(ราคา)เท่าไหร่', 'กี่บาท'],
    lo: ['(ລາຄາ) ເທົ່າໃດ', 'láa-kháa thao-dǎi', 'ອັນນີ້(ລາຄາ)ເທົ່າໃດ'],
    vi: ['Bao_nhiêu (tiền)?', 'Cái này bao nhiêu (tiền)?', 'Giá bao nhiêu?'],
    example: ['may-i-ask', 'how-much'],
    explanations: {
      th: [
        '물건을 가리키며 말해요. กี่บาท(몇 밧)이라고 해도 돼요.',
        'Say it while pointing. กี่บาท (how many baht) works too.',
      ],
      lo: [
        '대답은 보통 ພັນ(천) 단위예요. ຊາວພັນ은 2만 낍이에요.',
        'Prices come in ພັນ (thousands): ຊາວພັນ is 20,000 kip.',
      ],
      vi: [
        '“bao nhiêu”는 ‘얼마’, “tiền”은 ‘돈’이에요.',
        '“Bao nhiêu” is “how much” and “tiền” is “money”.',
      ],
    },
  },
  {
    id: 'too-expensive',
    ko: ['너무 비싸요.', '너무 비쌉니다.'],
    en: ["(It's) too expensive.", "That's too expensive."],
    th: ['แพง (เกิน) ไป', 'phɛɛng kəən pai'],
    lo: ['ແພງ ໂພດ', 'phɛ́ɛng phôot'],
    vi: ['Đắt quá!', 'Mắc quá!'],
    example: ['too-expensive', 'discount'],
    explanations: {
      th: ['형용사 뒤의 เกิน ไป는 ‘지나치게’예요.', 'เกิน ไป after an adjective means “too”.'],
      lo: ['ແພງ은 ‘비싸다’, ໂພດ은 ‘지나치게’예요.', 'ແພງ is “expensive” and ໂພດ is “excessively”.'],
      vi: [
        '‘비싸다’는 북부에서 “đắt”, 남부에서 “mắc”이에요.',
        '“Expensive” is “đắt” in the north and “mắc” in the south.',
      ],
    },
  },
  {
    id: 'discount',
    ko: ['(좀) 깎아 주실 수 있어요?', '(좀) 깎아 주세요.', '할인돼요?', '네고 가능해요?'],
    en: ['Can you lower the price?', 'Can you give me a discount?', 'Can I get a discount?'],
    th: ['ลด (หน่อย) ได้ ไหม', 'lót nɔ̀i dâai mái'],
    lo: ['ຫຼຸດ (ໃຫ້ ແດ່) ໄດ້ ບໍ່', 'lút hài dɛɛ dâi bɔɔ', 'ຫຼຸດລາຄາໄດ້ບໍ່'],
    vi: ['Giảm giá (một_chút) được không?', 'Bớt (một chút) được không?'],
    example: ['too-expensive', 'discount'],
    explanations: {
      th: [
        'ลด은 ‘줄이다’예요. 할인 안내문에도 쓰여요.',
        'ลด is “reduce”; you will also see it on sale signs.',
      ],
      lo: ['ຫຼຸດ은 값을 ‘내리다’예요.', 'ຫຼຸດ is “to lower” a price.'],
      vi: [
        '“giảm giá”는 한자어 ‘감가’, 곧 할인이에요.',
        '“Giảm” is “reduce” and “giá” is “price”.',
      ],
    },
  },
  {
    id: 'will-buy',
    ko: ['(이걸로) 살게요.', '이거 살게요.', '구매할게요.'],
    en: ["I'll take it.", "I'll buy it."],
    th: ['ตกลง ซื้อ', 'tòk-long sʉ́ʉ'],
    lo: ['ຕົກລົງ ຊື້', 'tók-lóng sʉ̂ʉ'],
    vi: ['Tôi mua cái này.', 'Tôi lấy cái này.'],
    example: ['will-buy', 'pay-by-card'],
    explanations: {
      th: ['ตกลง은 ‘합의하다’, ซื้อ는 ‘사다’예요.', 'ตกลง is “agreed” and ซื้อ is “buy”.'],
      lo: [
        'ຕົກລົງ(합의하다)으로 흥정을 마무리해요. ຊື້는 ‘사다’예요.',
        'ຕົກລົງ (agreed) closes the deal, and ຊື້ is “buy”.',
      ],
      vi: ['“mua”는 ‘사다’, 반대말은 “bán”이에요.', '“Mua” is “buy”; its opposite is “bán”.'],
    },
  },
  {
    id: 'just-looking',
    ko: ['그냥 구경하는 거예요.', '그냥 구경할게요.', '그냥 둘러볼게요.'],
    en: ["(I'm) just looking."],
    th: ['(ขอ) ดู เฉยๆ', 'khɔ̌ɔ duu chə̌əi-chə̌əi'],
    lo: ['(ຂໍ) ເບິ່ງ ຊື່ໆ', 'khɔ̌ɔ bəng sʉʉ-sʉʉ'],
    vi: ['Tôi chỉ xem thôi.'],
    example: ['just-looking', 'thank-you'],
    explanations: {
      th: ['동사 뒤의 เฉยๆ은 ‘그냥’이에요.', 'เฉยๆ after a verb means “just, nothing more”.'],
      lo: ['ເບິ່ງ은 ‘보다’, 여기서 ຊື່ໆ는 ‘그냥’이에요.', 'ເບິ່ງ is “look”, and ຊື່ໆ here means “just”.'],
      vi: ['“chỉ … thôi”는 ‘~할 뿐이다’예요.', '“Chỉ … thôi” around a verb means “only”.'],
    },
  },
  {
    id: 'do-not-want',
    ko: ['필요 없어요.'],
    en: ["I don't want it.", "I don't need it.", 'No, thank you.', 'No, thanks.'],
    th: ['ไม่ เอา', 'mâi ao'],
    lo: ['ບໍ່ ເອົາ', 'bɔɔ ǎo'],
    vi: ['(Tôi) không cần.'],
    example: ['thank-you', 'do-not-want'],
    explanations: {
      th: [
        'เอา(가지다)의 부정으로, 권유를 거절할 때 써요.',
        'The negative of เอา (take) turns down an offer.',
      ],
      lo: ['뒤에 ຂອບໃຈ를 붙이면 부드러운 거절이 돼요.', 'Follow it with ຂອບໃຈ to refuse gently.'],
      vi: [
        '“cần”은 ‘필요하다’예요. “cảm ơn”을 덧붙이면 부드러워요.',
        '“Cần” is “need”. Add “cảm ơn” to soften the refusal.',
      ],
    },
  },
  {
    id: 'try-on',
    ko: ['입어 봐도 돼요?', '입어 볼 수 있어요?'],
    en: ['Can I try it on?', 'Can I try this on?'],
    th: ['(ขอ) ลอง (ใส่) ได้ ไหม', 'khɔ̌ɔ lɔɔng sài dâai mái'],
    lo: ['(ຂໍ) ລອງ (ນຸ່ງ) ໄດ້ ບໍ່', 'khɔ̌ɔ lɔ́ɔng nung dâi bɔɔ'],
    vi: ['(Tôi) mặc thử được không?'],
    example: ['try-on', 'bigger-size'],
    explanations: {
      th: [
        'ลอง은 ‘~해 보다’예요. ใส่는 옷과 신발에 모두 써요.',
        'ลอง is “try”; ใส่ (wear) covers clothes and shoes.',
      ],
      lo: ['ລອງ은 ‘~해 보다’, ນຸ່ງ은 ‘입다’예요.', 'ລອງ is “try” and ນຸ່ງ is “wear”.'],
      vi: [
        '동사 뒤의 “thử”는 우리말 ‘~해 보다’와 같아요.',
        '“Thử” after a verb means trying it out.',
      ],
    },
  },
  {
    id: 'bigger-size',
    ko: ['(더) 큰 사이즈(가) 있어요?', '더 큰 거 있어요?'],
    en: ['Do you have a bigger size?', 'Do you have a larger size?'],
    th: ['มี ไซซ์ ใหญ่ กว่า นี้ ไหม', 'mii sái yài kwàa níi mái'],
    lo: ['ມີ ເບີ ໃຫຍ່ ກວ່າ ນີ້ ບໍ່', 'míi bə̌ə nyai kwaa nîi bɔɔ'],
    vi: ['Có cỡ lớn hơn không?'],
    example: ['bigger-size', 'other-color'],
    explanations: {
      th: [
        'กว่า는 ‘~보다’예요. 작은 것은 ใหญ่ 대신 เล็ก을 써요.',
        'กว่า is “more than”. For smaller, replace ใหญ่ with เล็ก.',
      ],
      lo: [
        'ເບີ는 ‘치수’예요. 작은 것은 ໃຫຍ່ 대신 ນ້ອຍ를 써요.',
        'ເບີ is “size number”. For smaller, replace ໃຫຍ່ with ນ້ອຍ.',
      ],
      vi: [
        '“cỡ”는 ‘치수’예요. 더 작은 것은 “nhỏ hơn”이에요.',
        '“Cỡ” is “size”. Smaller is “nhỏ hơn”.',
      ],
    },
  },
  {
    id: 'other-color',
    ko: ['다른 색(도) 있어요?', '다른 색깔(도) 있어요?'],
    en: ['Do you have another color?', 'Do you have other colors?'],
    th: ['มี สี อื่น ไหม', 'mii sǐi ʉ̀ʉn mái'],
    lo: ['ມີ ສີ ອື່ນ ບໍ່', 'míi sǐi ʉʉn bɔɔ'],
    vi: ['Có màu khác không?'],
    example: ['other-color', 'how-much'],
    explanations: {
      th: ['สี는 ‘색’이고 อื่น(다른)은 그 뒤에 와요.', 'สี is “color”, and อื่น (other) follows it.'],
      lo: [
        '색 이름은 ສີ로 시작해요. 검정은 ສີດຳ, 흰색은 ສີຂາວ예요.',
        'Color names start with ສີ: ສີດຳ is black and ສີຂາວ is white.',
      ],
      vi: [
        '“màu”는 ‘색’이고 “khác”(다른)은 그 뒤에 와요.',
        '“Màu” is “color”, and “khác” (other) follows it.',
      ],
    },
  },
  {
    id: 'pay-by-card',
    ko: ['카드로 결제할 수 있어요?', '카드 돼요?', '카드 결제 돼요?', '카드로 계산할 수 있어요?'],
    en: ['Can I pay by (credit) card?', 'Do you take (credit) cards?'],
    th: ['จ่าย (ด้วย) บัตร ได้ ไหม', 'jàai dûai bàt dâai mái', 'รับบัตรไหม'],
    lo: ['ຈ່າຍ (ດ້ວຍ) ບັດ ໄດ້ ບໍ່', 'jaai dûai bát dâi bɔɔ'],
    vi: ['(Tôi) trả bằng thẻ được không?'],
    example: ['pay-by-card', 'request.receipt'],
    explanations: {
      th: [
        'จ่าย는 ‘지불하다’, 명사 앞의 ด้วย는 ‘~로’예요.',
        'จ่าย is “pay”, and ด้วย before a noun means “with”.',
      ],
      lo: ['ບັດ은 ‘카드’, ເງິນສົດ은 ‘현금’이에요.', 'ບັດ is “card”; cash is ເງິນສົດ.'],
      vi: [
        '“bằng”은 수단을 나타내는 ‘~로’, “thẻ”는 ‘카드’예요.',
        '“Bằng” is “by means of” and “thẻ” is “card”.',
      ],
    },
  },
  {
    id: 'pay-by-qr',
    ko: ['큐알로 결제할 수 있어요?', 'QR로 결제할 수 있어요?', 'QR (결제) 돼요?'],
    en: ['Can I pay by QR (code)?'],
    th: ['สแกน จ่าย ได้ ไหม', 'sà-kɛɛn jàai dâai mái'],
    lo: ['ສະແກນ ຈ່າຍ ໄດ້ ບໍ່', 'sá-kɛ̌ɛn jaai dâi bɔɔ'],
    vi: ['(Tôi) quét mã QR được không?'],
    example: ['will-buy', 'pay-by-qr'],
    explanations: {
      th: [
        'QR 결제는 ‘스캔(สแกน)해서 낸다’고 말해요.',
        'Paying by QR code is called “scan and pay”.',
      ],
      lo: [
        'ສະແກນ은 ‘스캔’이에요. 가게에서는 ໂອນ(이체)이라고도 해요.',
        'ສະແກນ is “scan”. Shops also call it ໂອນ (transfer).',
      ],
      vi: [
        '“quét”은 ‘쓸다, 스캔하다’, “mã”는 ‘코드’예요.',
        '“Quét” is “sweep” or “scan”, and “mã” is “code”.',
      ],
    },
  },
  {
    id: 'refund',
    ko: ['환불할 수 있어요?', '환불돼요?', '환불 가능해요?'],
    en: ['Can I get a refund?'],
    th: ['ขอ เงิน คืน ได้ ไหม', 'khɔ̌ɔ ngən khʉʉn dâai mái', 'ขอคืนเงินได้ไหม'],
    lo: ['ຂໍ ເງິນ ຄືນ ໄດ້ ບໍ່', 'khɔ̌ɔ ngə́n khʉ́ʉn dâi bɔɔ'],
    vi: ['Có hoàn tiền được không?'],
    example: ['sorry', 'refund'],
    explanations: {
      th: ['เงิน은 ‘돈’, คืน은 ‘돌려주다’예요.', 'เงิน is “money” and คืน is “give back”.'],
      lo: [
        'ຄືນ은 ‘돌려주다’예요. ‘밤’과 철자가 같아요.',
        'ຄືນ is “back”, spelled just like the word for “night”.',
      ],
      vi: ['“hoàn tiền”은 ‘돈을 돌려주다’예요.', '“Hoàn tiền” is “return the money”.'],
    },
  },
];
