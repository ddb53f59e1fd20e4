export const BANK_AND_PHONE_SENTENCES = [
  {
    id: 'exchange-money',
    ko: ['환전하고 싶어요.', '환전해 주세요.'],
    en: ["I'd like to exchange money.", 'I want to exchange money.'],
    th: ['ขอ แลก เงิน', 'khɔ̌ɔ lɛ̂ɛk ngən'],
    lo: ['ຂໍ ແລກ ເງິນ ແດ່', 'khɔ̌ɔ lɛ̂ɛk ngə́n dɛɛ', 'ຂໍປ່ຽນເງິນແດ່'],
    vi: ['Tôi muốn đổi tiền.'],
    example: ['exchange-money', 'exchange-rate'],
    explanations: {
      th: ['แลก은 ‘교환하다’, เงิน은 ‘돈’이에요.', 'แลก is “exchange” and เงิน is “money”.'],
      lo: [
        'ແລກ은 ‘교환하다’예요. 라오스 돈은 ເງິນກີບ이에요.',
        'ແລກ is “exchange”. Lao money is ເງິນກີບ.',
      ],
      vi: ['“đổi”는 ‘바꾸다’, “tiền”은 ‘돈’이에요.', '“Đổi” is “change” and “tiền” is “money”.'],
    },
  },
  {
    id: 'exchange-rate',
    ko: ['(오늘) 환율(이) 얼마예요?', '(오늘) 환율(이) 어떻게 돼요?'],
    en: ["What's the exchange rate (today)?"],
    th: ['(วันนี้) อัตรา แลกเปลี่ยน เท่าไหร่', 'wan-níi àt-traa lɛ̂ɛk-plìan thâo-rài'],
    lo: ['(ມື້ນີ້) ອັດຕາ ແລກປ່ຽນ ເທົ່າໃດ', 'mʉ̂ʉ-nîi át-tǎa lɛ̂ɛk-pian thao-dǎi'],
    vi: ['Tỷ_giá (hôm_nay) (là) bao_nhiêu?'],
    example: ['exchange-rate', 'is-there-fee'],
    explanations: {
      th: [
        'อัตรา는 ‘비율’이에요. 환전소에서는 เรท이라고도 해요.',
        'อัตรา is “rate”; money changers also say เรท.',
      ],
      lo: [
        '환율표의 ຊື້는 은행이 살 때, ຂາຍ는 팔 때 값이에요.',
        'On the rate board, ຊື້ is the buying and ຂາຍ the selling rate.',
      ],
      vi: [
        '“tỷ giá”는 ‘환율’, “hôm nay”는 ‘오늘’이에요.',
        '“Tỷ giá” is “exchange rate” and “hôm nay” is “today”.',
      ],
    },
  },
  {
    id: 'open-account',
    ko: ['계좌(를) 개설하고 싶어요.', '계좌(를) 만들고 싶어요.', '통장(을) 만들고 싶어요.'],
    en: [
      "I'd like to open an account.",
      'I want to open a bank account.',
      "I'd like to open a bank account.",
    ],
    th: ['{I} อยาก เปิด บัญชี', '{I} yàak pə̀ət ban-chii'],
    lo: ['(ຂ້ອຍ) ຢາກ ເປີດ ບັນຊີ', 'khɔ̀ɔi yàak pə̀ət bǎn-síi'],
    vi: ['Tôi muốn mở tài_khoản.'],
    example: ['open-account', 'which-documents'],
    explanations: {
      th: ['เปิด은 ‘열다’, บัญชี는 ‘계좌’예요.', 'เปิด is “open” and บัญชี is “account”.'],
      lo: [
        'ບັນຊີ는 ‘계좌’, ເລກບັນຊີ는 ‘계좌 번호’예요.',
        'ບັນຊີ is “account”, and ເລກບັນຊີ is its number.',
      ],
      vi: [
        '“tài khoản”은 은행 계좌와 앱 계정에 모두 써요.',
        '“Tài khoản” is an account at a bank or in an app.',
      ],
    },
  },
  {
    id: 'send-money-korea',
    ko: ['한국으로 송금하고 싶어요.', '한국에 송금하고 싶어요.'],
    en: ["I'd like to send money to Korea.", 'I want to send money to Korea.'],
    th: ['{I} อยาก โอน เงิน ไป เกาหลี(ใต้)', '{I} yàak oon ngən pai kao-lǐi-tâai'],
    lo: ['(ຂ້ອຍ) ຢາກ ໂອນ ເງິນ ໄປ ເກົາຫຼີ(ໃຕ້)', 'khɔ̀ɔi yàak ǒon ngə́n pǎi kǎo-lǐi-tâi'],
    vi: ['Tôi muốn chuyển tiền về Hàn_Quốc.'],
    example: ['send-money-korea', 'is-there-fee'],
    explanations: {
      th: [
        'โอน은 ‘이체하다’, ไป는 여기서 ‘~로’예요.',
        'โอน is “transfer”, and ไป (go) here means “to”.',
      ],
      lo: [
        'ໂອນ ເງິນ ໄປ 뒤에 받을 곳을 말해요.',
        'Name the destination after ໂອນ ເງິນ ໄປ (transfer money to).',
      ],
      vi: [
        '고국으로 보낼 때는 “về”(돌아가다)를 써요.',
        '“Về” (back to) is used when the destination is home.',
      ],
    },
  },
  {
    id: 'is-there-fee',
    ko: ['수수료(가) 있어요?'],
    en: ['Is there a fee?'],
    th: ['มี ค่าธรรมเนียม ไหม', 'mii khâa-tham-niam mái'],
    lo: ['ມີ ຄ່າທຳນຽມ ບໍ່', 'míi khaa-thám-níam bɔɔ'],
    vi: ['Có mất phí không?'],
    example: ['pay-by-card', 'is-there-fee'],
    explanations: {
      th: [
        'ค่าธรรมเนียม은 은행과 관공서의 수수료예요.',
        'ค่าธรรมเนียม is a fee at a bank or a government office.',
      ],
      lo: [
        'ຄ່າທຳນຽມ은 ‘수수료’예요. ATM 화면에서도 볼 수 있어요.',
        'ຄ່າທຳນຽມ is “fee”; you will see it on ATM screens.',
      ],
      vi: [
        '“mất phí”는 ‘비용이 들다’, “miễn phí”는 ‘무료’예요.',
        '“Mất phí” is “cost a fee”; “miễn phí” is “free”.',
      ],
    },
  },
  {
    id: 'atm-kept-card',
    ko: [
      '현금 인출기에서 카드(가) 안 나와요.',
      'ATM에서 카드(가) 안 나와요.',
      'ATM이 카드를 먹었어요.',
    ],
    en: ['The ATM kept my card.', 'The ATM swallowed my card.'],
    th: ['บัตร ติด อยู่ ใน ตู้เอทีเอ็ม', 'bàt tìt yùu nai tûu-ee-thii-em'],
    lo: ['ຕູ້ເອທີເອັມ ກືນ ບັດ (ຂ້ອຍ)', 'tûu-ěe-thíi-ěm kʉ̌ʉn bát khɔ̀ɔi'],
    vi: ['Máy ATM nuốt thẻ của tôi (rồi).'],
    example: ['atm-kept-card', 'where-is.bank'],
    explanations: {
      th: ['ติด은 ‘끼이다’, ใน는 ‘~ 안에’예요.', 'ติด is “stuck” and ใน is “inside”.'],
      lo: [
        '기계가 카드를 ‘삼켰다’(ກືນ)고 말해요.',
        'Lao says the machine “swallowed” (ກືນ) the card.',
      ],
      vi: ['“nuốt”은 ‘삼키다’, “thẻ”는 ‘카드’예요.', '“Nuốt” is “swallow” and “thẻ” is “card”.'],
    },
  },
  {
    id: 'small-bills',
    ko: ['잔돈으로 바꿔 주세요.'],
    en: ['(Please) change this into small bills.', 'Small bills, please.'],
    th: ['ขอ แลก แบงก์ ย่อย หน่อย', 'khɔ̌ɔ lɛ̂ɛk bɛ́ng yɔ̂i nɔ̀i'],
    lo: ['ຂໍ ແລກ ເງິນ ນ້ອຍ ແດ່', 'khɔ̌ɔ lɛ̂ɛk ngə́n nɔ̂ɔi dɛɛ'],
    vi: ['(Làm_ơn) đổi cho tôi tiền_lẻ.'],
    example: ['exchange-money', 'small-bills'],
    explanations: {
      th: [
        'แบงก์은 ‘지폐’, ย่อย는 ‘잘게 나눈’이에요.',
        'แบงก์ is “banknote” and ย่อย is “broken down small”.',
      ],
      lo: [
        '잔돈은 ເງິນ ນ້ອຍ, 곧 ‘작은 돈’이에요.',
        'Small change is ເງິນ ນ້ອຍ, literally “small money”.',
      ],
      vi: ['“tiền lẻ”는 ‘잔돈’이에요.', '“Tiền lẻ” is small change.'],
    },
  },
  {
    id: 'top-up',
    ko: ['휴대폰 요금(을) 충전하고 싶어요.', '핸드폰 요금(을) 충전하고 싶어요.'],
    en: ["I'd like to top up my phone.", 'I want to top up my phone.'],
    th: ['ขอ เติม เงิน มือถือ', 'khɔ̌ɔ təəm ngən mʉʉ-thʉ̌ʉ'],
    lo: ['ຂໍ ເຕີມ ເງິນ ໂທລະສັບ ແດ່', 'khɔ̌ɔ tə̌əm ngə́n thóo-la-sáp dɛɛ'],
    vi: ['Tôi muốn nạp tiền điện_thoại.'],
    example: ['hello', 'top-up'],
    explanations: {
      th: [
        'เติม은 ‘채우다’예요. 기름을 넣을 때도 써요.',
        'เติม is “fill up”, for fuel as well as credit.',
      ],
      lo: [
        'ເຕີມ ເງິນ은 ‘돈을 채우다’, 충전 카드는 ບັດເຕີມເງິນ이에요.',
        'ເຕີມ ເງິນ is “add money”; a top-up card is ບັດເຕີມເງິນ.',
      ],
      vi: [
        '요금 충전은 “nạp tiền”, 배터리 충전은 “sạc”이에요.',
        '“Nạp tiền” adds credit; charging a battery is “sạc”.',
      ],
    },
  },
  {
    id: 'unlimited-data',
    ko: ['데이터 무제한 요금제(가) 있어요?', '무제한 요금제(가) 있어요?'],
    en: ['Do you have an unlimited data plan?'],
    th: ['มี แพ็กเกจ เน็ต ไม่อั้น ไหม', 'mii phɛ́k-kèet nét mâi-ân mái'],
    lo: ['ມີ ເນັດ ແບບ ບໍ່ ຈຳກັດ ບໍ່', 'míi net bɛ̀ɛp bɔɔ jǎm-kát bɔɔ'],
    vi: ['Có gói dữ_liệu không giới_hạn không?'],
    example: ['request.sim-card', 'unlimited-data'],
    explanations: {
      th: [
        'ไม่อั้น은 ‘무제한’이에요. 뷔페 광고에도 쓰여요.',
        'ไม่อั้น is “unlimited”; buffets advertise with it too.',
      ],
      lo: [
        '앞의 ບໍ່는 ຈຳກັດ(제한)을 부정하고, 끝의 ບໍ່는 질문이에요.',
        'The first ບໍ່ negates ຈຳກັດ (limit); the last one asks.',
      ],
      vi: [
        '“gói”는 ‘요금제’, “không giới hạn”은 ‘무제한’이에요.',
        '“Gói” is “package” and “không giới hạn” is “unlimited”.',
      ],
    },
  },
  {
    id: 'no-internet',
    ko: ['인터넷(이) 안 돼요.'],
    en: ["(The) internet isn't working.", "(The) internet doesn't work."],
    th: ['เน็ต ใช้ ไม่ ได้', 'nét chái mâi dâai'],
    lo: ['ເນັດ ໃຊ້ ບໍ່ ໄດ້', 'net sâi bɔɔ dâi'],
    vi: ['Không vào được mạng.'],
    example: ['no-internet', 'wifi-password'],
    explanations: {
      th: [
        'ใช้ ไม่ ได้는 ‘쓸 수 없다’예요. 인터넷은 เน็ต으로 줄여요.',
        'ใช้ ไม่ ได้ is “cannot be used”; เน็ต is short for internet.',
      ],
      lo: [
        '안 되는 것 뒤에 ໃຊ້ ບໍ່ ໄດ້(쓸 수 없다)를 붙여요.',
        'Put ໃຊ້ ບໍ່ ໄດ້ (cannot be used) after whatever has failed.',
      ],
      vi: [
        '“mạng”은 ‘망’이에요. ‘망에 들어갈 수 없다’고 말해요.',
        '“Mạng” is “network”: literally “cannot enter the network”.',
      ],
    },
  },
  {
    id: 'phone-number',
    ko: ['전화번호(가) 어떻게 되세요?', '전화번호(가) 뭐예요?'],
    en: ["What's your phone number?"],
    th: ['(คุณ) เบอร์(โทร) อะไร', 'khun bəə-thoo à-rai'],
    lo: ['ເບີໂທ (ຂອງ) (ເຈົ້າ) ແມ່ນ ຫຍັງ', 'bə̌ə-thóo khɔ̌ɔng jâo mɛɛn nyǎng'],
    vi: ['Số điện_thoại của bạn là gì?', 'Số điện thoại của bạn là bao nhiêu?'],
    example: ['phone-number', 'write-it-down'],
    explanations: {
      th: [
        'เบอร์는 영어 number의 끝부분에서 온 말이에요.',
        'เบอร์ comes from the end of the English word “number”.',
      ],
      lo: ['ເບີ는 ‘번호’, ໂທ는 ‘전화하다’예요.', 'ເບີ is “number” and ໂທ is “to phone”.'],
      vi: [
        '“số”는 ‘번호’, “điện thoại”는 한자어 ‘전화’예요.',
        '“Số” is “number” and “điện thoại” is “telephone”.',
      ],
    },
  },
  {
    id: 'charge-phone',
    ko: ['(여기서) 휴대폰(을) 충전해도 돼요?', '(여기서) 핸드폰(을) 충전해도 돼요?'],
    en: ['Can I charge my phone (here)?'],
    th: ['ขอ ชาร์จ มือถือ (ที่นี่) ได้ ไหม', 'khɔ̌ɔ cháat mʉʉ-thʉ̌ʉ thîi-nîi dâai mái'],
    lo: ['ຂໍ ສາກ ໂທລະສັບ (ຢູ່ ນີ້) ໄດ້ ບໍ່', 'khɔ̌ɔ sàak thóo-la-sáp yuu nîi dâi bɔɔ'],
    vi: ['Tôi sạc điện_thoại (ở đây) được không?'],
    example: ['charge-phone', 'do-you-have.charger'],
    explanations: {
      th: [
        'มือถือ는 ‘손(มือ)에 들다(ถือ)’, 곧 휴대폰이에요.',
        'มือถือ (mobile phone) is literally “hand held”.',
      ],
      lo: [
        'ສາກ은 ‘충전하다’, ສາຍສາກ은 충전 케이블이에요.',
        'ສາກ is “to charge”, and ສາຍສາກ is a charging cable.',
      ],
      vi: [
        '“sạc”은 프랑스어 charge에서 온 ‘충전하다’예요.',
        '“Sạc” (to charge) comes from the French word “charge”.',
      ],
    },
  },
];
