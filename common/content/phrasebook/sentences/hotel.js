export const HOTEL_SENTENCES = [
  {
    id: 'check-in',
    ko: ['체크인하고 싶어요.', '체크인할게요.', '체크인해 주세요.'],
    en: ["I'd like to check in.", 'Check in, please.', 'I want to check in.'],
    th: ['ขอ เช็กอิน', 'khɔ̌ɔ chék-in', 'ขอเช็คอิน'],
    lo: ['ຂໍ ແຈ້ງ ເຂົ້າ ພັກ ແດ່', 'khɔ̌ɔ jɛ̂ɛng khào phak dɛɛ'],
    vi: ['Tôi muốn nhận phòng.'],
    example: ['have-reservation', 'check-in'],
    explanations: {
      th: [
        'ขอ 뒤에 하고 싶은 일을 붙이면 공손한 요청이에요.',
        'ขอ before an action politely asks to do it.',
      ],
      lo: [
        'ແຈ້ງ은 ‘알리다’, ເຂົ້າ ພັກ은 ‘들어가 묵다’예요.',
        'ແຈ້ງ is “notify” and ເຂົ້າ ພັກ is “enter and stay”.',
      ],
      vi: [
        '체크인은 “nhận phòng”, 곧 ‘방을 받다’예요.',
        'Checking in is “nhận phòng”: receiving the room.',
      ],
    },
  },
  {
    id: 'check-out',
    ko: ['체크아웃하고 싶어요.', '체크아웃할게요.', '체크아웃해 주세요.'],
    en: ["I'd like to check out.", 'Check out, please.', 'I want to check out.'],
    th: ['ขอ เช็กเอาต์', 'khɔ̌ɔ chék-áo', 'ขอเช็คเอาท์'],
    lo: ['ຂໍ ແຈ້ງ ອອກ ແດ່', 'khɔ̌ɔ jɛ̂ɛng ɔ̀ɔk dɛɛ'],
    vi: ['Tôi muốn trả phòng.'],
    example: ['check-out', 'request.receipt'],
    explanations: {
      th: [
        '끝의 ต์는 묵음 표시가 붙어 있어서 ‘첵아오’가 돼요.',
        'The last letter carries a silencing mark, so there is no final t.',
      ],
      lo: [
        'ແຈ້ງ ອອກ은 ‘나간다고 알리다’라는 뜻이에요.',
        'ແຈ້ງ ອອກ is literally “notify of leaving”.',
      ],
      vi: [
        '체크아웃은 “trả phòng”, 곧 ‘방을 돌려주다’예요.',
        'Checking out is “trả phòng”: returning the room.',
      ],
    },
  },
  {
    id: 'room-available',
    ko: ['빈방(이) 있어요?', '방(이) 있어요?'],
    en: ['Do you have a room (available)?', 'Do you have any rooms (available)?'],
    th: ['มี ห้อง ว่าง ไหม', 'mii hɔ̂ng wâang mái'],
    lo: ['ມີ ຫ້ອງ ຫວ່າງ ບໍ່', 'míi hɔ̀ɔng waang bɔɔ', 'ມີຫ້ອງວ່າງບໍ່'],
    vi: ['Còn phòng (trống) không?'],
    example: ['room-available', 'price-per-night'],
    explanations: {
      th: [
        'ว่าง은 ‘비어 있다’예요. 빈 택시에도 이 글자가 켜져요.',
        'ว่าง is “vacant”. Free taxis light up the same word.',
      ],
      lo: [
        'ຫວ່າງ(비어 있다)이 ຫ້ອງ(방) 뒤에서 꾸며요.',
        'ຫວ່າງ (vacant) follows the noun ຫ້ອງ (room).',
      ],
      vi: [
        '“còn”은 ‘남아 있다’, “trống”은 ‘비어 있다’예요.',
        '“Còn” is “still have” and “trống” is “empty”.',
      ],
    },
  },
  {
    id: 'price-per-night',
    ko: ['하룻밤(에) 얼마예요?', '1박(에) 얼마예요?'],
    en: ['How much (is it) per night?'],
    th: ['คืน ละ เท่าไหร่', 'khʉʉn lá thâo-rài'],
    lo: ['ຄືນ ລະ ເທົ່າໃດ', 'khʉ́ʉn la thao-dǎi'],
    vi: ['Bao_nhiêu (tiền) một đêm?'],
    example: ['price-per-night', 'breakfast-included'],
    explanations: {
      th: [
        '단위 뒤의 ละ는 ‘~당’이에요. คืน은 ‘밤’이에요.',
        'ละ after a unit means “per”; คืน is “night”.',
      ],
      lo: [
        'ຄືນ ລະ는 ‘1박당’, ມື້ ລະ는 ‘하루당’이에요.',
        'ຄືນ ລະ is “per night” and ມື້ ລະ is “per day”.',
      ],
      vi: [
        '가격 뒤에 “một”과 단위를 붙이면 ‘~당’이에요.',
        '“Một” plus a unit after the price means “per”.',
      ],
    },
  },
  {
    id: 'breakfast-included',
    ko: ['조식(이) 포함이에요?', '조식(이) 포함돼 있어요?', '아침 식사 포함이에요?'],
    en: ['Is breakfast included?'],
    th: ['รวม อาหารเช้า (ด้วย) ไหม', 'ruam aa-hǎan-cháao dûai mái'],
    lo: ['ລວມ ອາຫານເຊົ້າ (ນຳ) ບໍ່', 'lúam ǎa-hǎan-sâo nám bɔɔ'],
    vi: ['Có bao_gồm bữa_sáng không?'],
    example: ['room-available', 'breakfast-included'],
    explanations: {
      th: ['รวม은 ‘포함하다’, เช้า는 ‘아침’이에요.', 'รวม is “include” and เช้า is “morning”.'],
      lo: ['ລວມ은 ‘포함하다’, ນຳ은 ‘~도 함께’예요.', 'ລວມ is “include” and ນຳ is “as well”.'],
      vi: [
        '“bao gồm”은 ‘포함하다’, “bữa sáng”은 ‘아침 식사’예요.',
        '“Bao gồm” is “include” and “bữa sáng” is “breakfast”.',
      ],
    },
  },
  {
    id: 'wifi-password',
    ko: ['와이파이 비밀번호(가) 뭐예요?', '와이파이 비번(이) 뭐예요?'],
    en: ["What's the Wi-Fi password?"],
    th: ['รหัส ไวไฟ (คือ) อะไร', 'rá-hàt wai-fai khʉʉ à-rai'],
    lo: ['ລະຫັດ ໄວໄຟ ແມ່ນ ຫຍັງ', 'la-hát wái-fái mɛɛn nyǎng'],
    vi: ['Mật_khẩu wifi là gì?'],
    example: ['may-i-ask', 'wifi-password'],
    explanations: {
      th: [
        'รหัส은 ‘암호’예요. 끝의 ส는 받침에서 t로 읽어요.',
        'รหัส is “code”. At the end of a syllable, ส is read as t.',
      ],
      lo: [
        'ລະຫັດ은 ‘암호’예요. 카드 비밀번호에도 써요.',
        'ລະຫັດ is “code”, and is also used for a card PIN.',
      ],
      vi: [
        '“mật khẩu”는 ‘비밀번호’예요. 줄여서 “pass”라고도 해요.',
        '“Mật khẩu” is “password”; many people just say “pass”.',
      ],
    },
  },
  {
    id: 'check-out-time',
    ko: ['체크아웃(은) 몇 시예요?', '체크아웃이 몇 시예요?'],
    en: ['What time is check-out?'],
    th: ['(ต้อง) เช็กเอาต์ กี่ โมง', 'tɔ̂ng chék-áo kìi moong'],
    lo: ['(ຕ້ອງ) ອອກ ຫ້ອງ ຈັກ ໂມງ', 'tɔ̂ɔng ɔ̀ɔk hɔ̀ɔng ják móong'],
    vi: ['Mấy giờ (phải) trả phòng?'],
    example: ['check-out-time', 'leave-luggage'],
    explanations: {
      th: [
        'ต้อง은 ‘~해야 하다’예요. 정오는 เที่ยง이라고 답해요.',
        'ต้อง is “must”. Listen for เที่ยง (noon) in the answer.',
      ],
      lo: [
        'ຕ້ອງ은 ‘~해야 하다’, ອອກ ຫ້ອງ은 ‘방을 나가다’예요.',
        'ຕ້ອງ is “must” and ອອກ ຫ້ອງ is “leave the room”.',
      ],
      vi: ['동사 앞의 “phải”는 ‘~해야 하다’예요.', '“Phải” before a verb means “must”.'],
    },
  },
  {
    id: 'leave-luggage',
    ko: ['짐(을) 맡길 수 있어요?', '짐(을) 맡겨도 돼요?'],
    en: ['Can I leave my luggage (here)?'],
    th: ['ฝาก กระเป๋า ได้ ไหม', 'fàak krà-pǎo dâai mái'],
    lo: ['ຝາກ ກະເປົາ (ໄວ້) ໄດ້ ບໍ່', 'fàak ká-pǎo wâi dâi bɔɔ'],
    vi: ['Tôi gửi hành_lý (ở đây) được không?'],
    example: ['check-out', 'leave-luggage'],
    explanations: {
      th: [
        'ฝาก은 ‘맡기다’예요. 은행에 입금할 때도 써요.',
        'ฝาก is “entrust”, and also “deposit” at a bank.',
      ],
      lo: ['ຝາກ … ໄວ້는 ‘맡겨 두다’예요.', 'ຝາກ … ໄວ້ is “leave in someone’s care”.'],
      vi: [
        '“gửi”는 ‘맡기다’와 ‘보내다’를 모두 뜻해요.',
        '“Gửi” means both “leave with someone” and “send”.',
      ],
    },
  },
  {
    id: 'clean-room',
    ko: ['방(을) 청소해 주세요.', '청소해 주세요.'],
    en: ['(Please) clean my room.', '(Please) clean the room.'],
    th: ['(ช่วย) ทำความสะอาด ห้อง (ให้) หน่อย', 'chûai tham-khwaam-sà-àat hɔ̂ng hâi nɔ̀i'],
    lo: ['ອະນາໄມ ຫ້ອງ ໃຫ້ ແດ່', 'á-náa-mái hɔ̀ɔng hài dɛɛ'],
    vi: ['(Làm_ơn) dọn phòng giúp tôi.'],
    example: ['clean-room', 'request.towel'],
    explanations: {
      th: [
        '‘청소하다’는 ‘깨끗함(ความสะอาด)을 만들다(ทำ)’라고 해요.',
        '“To clean” is ทำ (make) plus ความสะอาด (cleanliness).',
      ],
      lo: [
        'ອະນາໄມ는 ‘위생’인데 ‘청소하다’로도 써요.',
        'ອະນາໄມ means “hygiene” and is also the verb “to clean”.',
      ],
      vi: [
        '“dọn”은 ‘치우다’, “phòng”은 한자어 ‘방’이에요.',
        '“Dọn” is “tidy up” and “phòng” is “room”.',
      ],
    },
  },
  {
    id: 'change-room',
    ko: ['방(을) 바꿀 수 있어요?', '방(을) 바꿔 주실 수 있어요?'],
    en: ['Can I change rooms?', 'Can I change my room?'],
    th: ['(ขอ) เปลี่ยน ห้อง ได้ ไหม', 'khɔ̌ɔ plìan hɔ̂ng dâai mái'],
    lo: ['(ຂໍ) ປ່ຽນ ຫ້ອງ ໄດ້ ບໍ່', 'khɔ̌ɔ pian hɔ̀ɔng dâi bɔɔ'],
    vi: ['(Tôi) đổi phòng được không?'],
    example: ['broken.air-conditioner', 'change-room'],
    explanations: {
      th: [
        'ขอ … ได้ ไหม는 허락을 구하는 공손한 말이에요.',
        'ขอ … ได้ ไหม is the polite frame for “may I?”.',
      ],
      lo: ['ປ່ຽນ은 ‘바꾸다’, ໄດ້ ບໍ່는 ‘돼요?’예요.', 'ປ່ຽນ is “change” and ໄດ້ ບໍ່ is “is it possible?”.'],
      vi: [
        '끝에 “được không”을 붙이면 ‘~해도 돼요?’예요.',
        '“Được không” at the end asks “is it possible?”.',
      ],
    },
  },
  {
    id: 'no-hot-water',
    ko: ['온수(가) 안 나와요.', '뜨거운 물(이) 안 나와요.', '따뜻한 물(이) 안 나와요.'],
    en: ["There's no hot water."],
    th: ['น้ำอุ่น ไม่ ไหล', 'náam-ùn mâi lǎi'],
    lo: ['ນ້ຳອຸ່ນ ບໍ່ ອອກ', 'nâm-un bɔɔ ɔ̀ɔk'],
    vi: ['Không có nước nóng.'],
    example: ['no-hot-water', 'change-room'],
    explanations: {
      th: [
        '샤워용 온수는 น้ำอุ่น(따뜻한 물), ไหล는 ‘흐르다’예요.',
        'Shower water is น้ำอุ่น (warm water); ไหล is “flow”.',
      ],
      lo: [
        '우리말처럼 물이 ‘안 나온다’(ບໍ່ ອອກ)고 말해요.',
        'Lao says the warm water “does not come out” (ບໍ່ ອອກ).',
      ],
      vi: [
        '“không có”는 ‘없다’, “nóng”은 ‘뜨겁다’예요.',
        '“Không có” is “there is no” and “nóng” is “hot”.',
      ],
    },
  },
  {
    id: 'one-more-night',
    ko: ['하룻밤 더 묵고 싶어요.', '1박 연장하고 싶어요.'],
    en: ["I'd like to stay one more night.", 'I want to stay one more night.'],
    th: ['ขอ พัก ต่อ อีก หนึ่ง คืน', 'khɔ̌ɔ phák tɔ̀ɔ ìik nʉ̀ng khʉʉn'],
    lo: ['ຂໍ ພັກ ຕື່ມ ອີກ ຄືນ ໜຶ່ງ', 'khɔ̌ɔ phak tʉʉm ìik khʉ́ʉn nʉng'],
    vi: ['Tôi muốn ở thêm một đêm.'],
    example: ['one-more-night', 'room-available'],
    explanations: {
      th: ['พัก은 ‘묵다’, ต่อ는 ‘이어서’예요.', 'พัก is “stay” and ต่อ is “continue”.'],
      lo: [
        'ໜຶ່ງ(하나)은 다른 숫자와 달리 단위 뒤에 자주 와요.',
        'Unlike other numbers, ໜຶ່ງ (one) often follows its unit.',
      ],
      vi: ['“ở”는 ‘머물다’, “thêm”은 ‘더’예요.', '“Ở” is “stay” and “thêm” is “more”.'],
    },
  },
];
