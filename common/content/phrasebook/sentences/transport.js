export const TRANSPORT_SENTENCES = [
  {
    id: 'call-taxi',
    ko: ['택시(를) 불러 주세요.'],
    en: ['(Please) call a taxi.', '(Please) call me a taxi.'],
    th: ['(ช่วย) เรียก แท็กซี่ ให้ หน่อย', 'chûai rîak thɛ́k-sîi hâi nɔ̀i'],
    lo: ['ເອີ້ນ ລົດຕັກຊີ ໃຫ້ ແດ່', 'ə̂ən lot-ták-síi hài dɛɛ', 'ເອີ້ນລົດແທັກຊີໃຫ້ແດ່'],
    vi: ['(Làm_ơn) gọi taxi giúp tôi.'],
    example: ['call-taxi', 'want-to-go.airport'],
    explanations: {
      th: [
        'เรียก은 ‘부르다’예요. 앱으로 차를 부를 때도 써요.',
        'เรียก is “to call over”, including through a ride app.',
      ],
      lo: [
        '탈것 이름은 대부분 ລົດ(차)으로 시작해요.',
        'Most vehicle names start with ລົດ (vehicle).',
      ],
      vi: [
        '“gọi”는 ‘부르다’예요. 오토바이 택시는 “xe ôm”이에요.',
        '“Gọi” is “call”. A motorbike taxi is “xe ôm”.',
      ],
    },
  },
  {
    id: 'use-meter',
    ko: ['미터기(를) 켜 주세요.', '미터기로 가 주세요.'],
    en: ['(Please) use the meter.', '(Please) turn on the meter.'],
    th: ['(ช่วย) เปิด มิเตอร์ ด้วย', 'chûai pə̀ət mí-tə̂ə dûai'],
    lo: ['ເປີດ ມິເຕີ ແດ່', 'pə̀ət mi-tə̌ə dɛɛ'],
    vi: ['(Làm_ơn) bật đồng_hồ.'],
    example: ['take-me-to.hotel', 'use-meter'],
    explanations: {
      th: ['เปิด은 ‘열다’와 ‘켜다’를 모두 뜻해요.', 'เปิด means both “open” and “turn on”.'],
      lo: [
        'ເປີດ은 ‘켜다’, 비슷하게 들리는 ປິດ은 ‘끄다’예요.',
        'ເປີດ is “turn on”; the similar ປິດ is “turn off”.',
      ],
      vi: ['“đồng hồ”는 시계와 미터기를 모두 뜻해요.', '“Đồng hồ” means both a clock and a meter.'],
    },
  },
  {
    id: 'stop-here',
    ko: ['여기(서) 세워 주세요.', '여기(서) 내려 주세요.', '여기에서 세워 주세요.'],
    en: ['(Please) stop here.'],
    th: ['จอด ตรงนี้', 'jɔ̀ɔt trong-níi', 'จอดที่นี่'],
    lo: ['ຈອດ (ຢູ່) ນີ້ ແດ່', 'jɔ̀ɔt yuu nîi dɛɛ'],
    vi: ['(Làm_ơn) dừng ở đây.'],
    example: ['stop-here', 'how-much-fare'],
    explanations: {
      th: [
        'จอด은 차를 세우는 것, ตรงนี้는 ‘바로 여기’예요.',
        'จอด is stopping a vehicle; ตรงนี้ is “right here”.',
      ],
      lo: [
        'ຈອດ은 ‘정차하다’와 ‘주차하다’에 모두 써요.',
        'ຈອດ covers both pulling over and parking.',
      ],
      vi: [
        '“dừng”은 ‘멈추다’예요. d는 북부에서 ‘ㅈ’처럼 읽어요.',
        '“Dừng” is “stop”. In the north, d sounds like z.',
      ],
    },
  },
  {
    id: 'go-straight',
    ko: ['직진해 주세요.', '쭉 가 주세요.', '직진하세요.'],
    en: ['Go straight, (please).', 'Go straight ahead.'],
    th: ['ตรง ไป', 'trong pai'],
    lo: ['ໄປ ຊື່ໆ', 'pǎi sʉʉ-sʉʉ', 'ໄປຊື່'],
    vi: ['Đi thẳng.'],
    example: ['go-straight', 'turn-left'],
    explanations: {
      th: ['ตรง은 ‘곧다’, ไป는 ‘가다’예요.', 'ตรง is “straight” and ไป is “go”.'],
      lo: [
        'ຊື່는 ‘곧다’예요. ‘이름’과 철자가 같아요.',
        'ຊື່ is “straight”, spelled just like the word for “name”.',
      ],
      vi: ['“đi”는 ‘가다’, “thẳng”은 ‘곧게’예요.', '“Đi” is “go” and “thẳng” is “straight”.'],
    },
  },
  {
    id: 'turn-left',
    ko: ['좌회전해 주세요.', '왼쪽으로 가 주세요.', '좌회전(하세요).'],
    en: ['Turn left, (please).'],
    th: ['เลี้ยว ซ้าย', 'líao sáai'],
    lo: ['ລ້ຽວ ຊ້າຍ', 'lîao sâai'],
    vi: ['Rẽ trái.', 'Quẹo trái.'],
    example: ['turn-left', 'stop-here'],
    explanations: {
      th: [
        'เลี้ยว(돌다) 뒤에 방향 ซ้าย(왼쪽)를 말해요.',
        'The direction, ซ้าย (left), follows เลี้ยว (turn).',
      ],
      lo: [
        'ຊ້າຍ는 ‘왼쪽’이에요. 두 단어 모두 음을 떨어뜨려 읽어요.',
        'ຊ້າຍ is “left”. Both words have a falling tone.',
      ],
      vi: [
        '‘돌다’는 북부에서 “rẽ”, 남부에서 “quẹo”예요.',
        '“Turn” is “rẽ” in the north and “quẹo” in the south.',
      ],
    },
  },
  {
    id: 'turn-right',
    ko: ['우회전해 주세요.', '오른쪽으로 가 주세요.', '우회전(하세요).'],
    en: ['Turn right, (please).'],
    th: ['เลี้ยว ขวา', 'líao khwǎa'],
    lo: ['ລ້ຽວ ຂວາ', 'lîao khwǎa'],
    vi: ['Rẽ phải.', 'Quẹo phải.'],
    example: ['go-straight', 'turn-right'],
    explanations: {
      th: ['ขวา(오른쪽)는 낮게 시작해 올려 읽어요.', 'ขวา (right) starts low and rises.'],
      lo: [
        'ຂວາ는 ‘오른쪽’, ເບື້ອງຂວາ는 ‘오른편’이에요.',
        'ຂວາ is “right”; “on the right side” is ເບື້ອງຂວາ.',
      ],
      vi: [
        '“phải”는 ‘오른쪽’과 ‘맞다’를 모두 뜻해요.',
        'Like English “right”, “phải” also means “correct”.',
      ],
    },
  },
  {
    id: 'how-much-fare',
    ko: ['차비(가) 얼마예요?', '택시비(가) 얼마예요?', '요금(이) 얼마예요?'],
    en: ['How much is the fare?'],
    th: ['ค่ารถ เท่าไหร่', 'khâa-rót thâo-rài', 'ค่าโดยสารเท่าไหร่'],
    lo: ['ຄ່າລົດ ເທົ່າໃດ', 'khaa-lot thao-dǎi'],
    vi: ['Tiền xe (hết) bao_nhiêu?'],
    example: ['want-to-go.market', 'how-much-fare'],
    explanations: {
      th: [
        'ค่า를 명사 앞에 붙이면 ‘~비, ~요금’이 돼요.',
        'ค่า before a noun means the charge for it.',
      ],
      lo: [
        'ຄ່າ는 ‘요금’이에요. 뚝뚝은 타기 전에 물어보세요.',
        'ຄ່າ is “charge”. Ask before you get into a tuk-tuk.',
      ],
      vi: [
        '“hết bao nhiêu”는 ‘모두 얼마가 들어요?’예요.',
        '“Hết bao nhiêu” asks what it comes to in total.',
      ],
    },
  },
  {
    id: 'how-long',
    ko: ['(시간이) 얼마나 걸려요?', '얼마나 걸리나요?', '얼마나 걸립니까?'],
    en: ['How long does it take?', 'How long will it take?'],
    th: ['ใช้ เวลา (นาน) เท่าไหร่', 'chái wee-laa naan thâo-rài'],
    lo: ['ໃຊ້ ເວລາ ດົນ ປານໃດ', 'sâi wée-láa dǒn pǎan-dǎi'],
    vi: ['(Đi) mất bao_lâu?'],
    example: ['take-me-to.airport', 'how-long'],
    explanations: {
      th: [
        'ใช้ เวลา는 ‘시간을 쓰다’, 곧 ‘걸리다’예요.',
        'ใช้ เวลา (use time) is how Thai says “takes”.',
      ],
      lo: [
        'ດົນ은 ‘오래’, ປານໃດ는 ‘얼마나’예요.',
        'ດົນ is “a long time” and ປານໃດ is “to what extent”.',
      ],
      vi: [
        '“mất”은 ‘잃다’인데 시간에는 ‘걸리다’로 써요.',
        '“Mất” means “lose”, and with time it means “take”.',
      ],
    },
  },
  {
    id: 'is-it-far',
    ko: ['여기서 멀어요?', '멀어요?', '여기에서 멀어요?'],
    en: ['Is it far (from here)?'],
    th: ['ไกล (จาก ที่นี่) ไหม', 'klai jàak thîi-nîi mái'],
    lo: ['ໄກ (ຈາກ ນີ້) ບໍ່', 'kǎi jàak nîi bɔɔ'],
    vi: ['Có xa (đây) không?'],
    example: ['where-is.market', 'is-it-far'],
    explanations: {
      th: [
        'ไกล(멀다)는 평평하게, ใกล้(가깝다)는 떨어뜨려 읽어요.',
        'ไกล (far) has a level tone; ใกล้ (near) has a falling one.',
      ],
      lo: [
        'ໄກ(멀다)는 올려서, ໃກ້(가깝다)는 떨어뜨려 읽어요.',
        'ໄກ (far) rises, while ໃກ້ (near) falls.',
      ],
      vi: ['“xa”는 ‘멀다’, 반대말은 “gần”이에요.', '“Xa” is “far”; its opposite is “gần”.'],
    },
  },
  {
    id: 'departure-time',
    ko: ['차(가) 몇 시에 출발해요?', '몇 시에 출발해요?'],
    en: ['What time does it leave?', 'What time does the bus leave?'],
    th: ['(รถ) ออก กี่ โมง', 'rót ɔ̀ɔk kìi moong'],
    lo: ['(ລົດ) ອອກ ຈັກ ໂມງ', 'lot ɔ̀ɔk ják móong'],
    vi: ['Mấy giờ xe chạy?'],
    example: ['departure-time', 'how-long'],
    explanations: {
      th: [
        'ออก은 ‘나가다, 출발하다’예요. 도착은 ถึง이에요.',
        'ออก is “leave”; swap in ถึง to ask about arrival.',
      ],
      lo: [
        'ອອກ은 ‘출발하다’예요. 도착은 ຮອດ이에요.',
        'ອອກ is “leave”; swap in ຮອດ to ask about arrival.',
      ],
      vi: [
        '앞으로의 일을 물을 때는 “mấy giờ”를 앞에 둬요.',
        '“Mấy giờ” comes first when you ask about the future.',
      ],
    },
  },
  {
    id: 'drive-slowly',
    ko: ['천천히 가 주세요.', '천천히 운전해 주세요.'],
    en: ['(Please) drive slowly.', '(Please) slow down.'],
    th: ['(ช่วย) ขับ ช้าๆ หน่อย', 'chûai khàp cháa-cháa nɔ̀i'],
    lo: ['ຂັບ ຄ່ອຍໆ ແດ່', 'kháp khɔɔi-khɔɔi dɛɛ', 'ຂັບຊ້າໆແດ່'],
    vi: ['(Làm_ơn) đi chậm lại.'],
    example: ['feel-nauseous', 'drive-slowly'],
    explanations: {
      th: [
        'ขับ은 ‘운전하다’예요. ช้า(느리다)를 반복하면 ‘천천히’예요.',
        'ขับ is “drive”. Doubling ช้า (slow) makes it “slowly”.',
      ],
      lo: [
        'ຄ່ອຍໆ은 ‘살살, 천천히’예요. ຂ້ອຍ(저)와 성조가 달라요.',
        'ຄ່ອຍໆ is “gently”. Only its tone differs from ຂ້ອຍ (I).',
      ],
      vi: ['“chậm lại”는 ‘속도를 늦추다’예요.', '“Chậm lại” is “slow down”.'],
    },
  },
];
