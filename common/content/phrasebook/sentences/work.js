export const WORK_SENTENCES = [
  {
    id: 'looking-for-work',
    ko: ['일자리(를) 찾고 있어요.', '일(을) 구하고 있어요.'],
    en: ["I'm looking for a job.", "I'm looking for work."],
    th: ['{I} (กำลัง) หา งาน', '{I} kam-lang hǎa ngaan'],
    lo: ['(ຂ້ອຍ) (ກຳລັງ) ຊອກ ວຽກ', 'khɔ̀ɔi kǎm-láng sɔ̂ɔk wîak'],
    vi: ['Tôi đang tìm việc.'],
    example: ['looking-for-work', 'are-you-hiring'],
    explanations: {
      th: ['หา는 ‘찾다’, งาน은 ‘일’이에요.', 'หา is “look for” and งาน is “work”.'],
      lo: ['ວຽກ은 ‘일’, ເຮັດວຽກ은 ‘일하다’예요.', 'ວຽກ is “work”, and ເຮັດວຽກ is “to work”.'],
      vi: ['“tìm”은 ‘찾다’, “việc”은 ‘일’이에요.', '“Tìm” is “look for” and “việc” is “work”.'],
    },
  },
  {
    id: 'are-you-hiring',
    ko: ['직원(을) 구하세요?', '채용 중인가요?'],
    en: ['Are you hiring?'],
    th: ['(ที่นี่) รับสมัคร พนักงาน ไหม', 'thîi-nîi ráp-sà-màk phá-nák-ngaan mái'],
    lo: ['(ຢູ່ ນີ້) ຮັບສະໝັກ ພະນັກງານ ບໍ່', 'yuu nîi hap-sá-mák pha-nak-ngáan bɔɔ'],
    vi: ['(Ở đây) có tuyển nhân_viên không?'],
    example: ['hello', 'are-you-hiring'],
    explanations: {
      th: [
        'รับสมัคร은 ‘모집하다’예요. 구인 공고의 첫 단어예요.',
        'รับสมัคร (accepting applications) heads most job ads.',
      ],
      lo: [
        'ຮັບສະໝັກ은 ‘모집하다’, ພະນັກງານ은 ‘직원’이에요.',
        'ຮັບສະໝັກ is “recruit” and ພະນັກງານ is “staff”.',
      ],
      vi: [
        '“tuyển”은 ‘뽑다’, “nhân viên”은 ‘직원’이에요.',
        '“Tuyển” is “recruit” and “nhân viên” is “staff”.',
      ],
    },
  },
  {
    id: 'salary',
    ko: ['월급(이) 얼마예요?', '월급은 얼마예요?', '급여(가) 얼마예요?'],
    en: ['How much is the salary?', "What's the salary?"],
    th: ['เงินเดือน เท่าไหร่', 'ngən-dʉan thâo-rài'],
    lo: ['ເງິນເດືອນ ເທົ່າໃດ', 'ngə́n-dʉ̌an thao-dǎi'],
    vi: ['Lương (một tháng) (là) bao_nhiêu?'],
    example: ['salary', 'work-start-time'],
    explanations: {
      th: [
        'เงิน(돈)과 เดือน(달)을 합치면 ‘월급’이에요.',
        'เงิน (money) plus เดือน (month) makes “salary”.',
      ],
      lo: [
        'ເງິນເດືອນ은 ‘월급’이에요. 대답의 ລ້ານ은 100만이에요.',
        'ເງິນເດືອນ is “monthly pay”. In the reply, ລ້ານ is a million.',
      ],
      vi: [
        '“lương”은 ‘급여’, “một tháng”은 ‘한 달’이에요.',
        '“Lương” is “pay” and “một tháng” is “one month”.',
      ],
    },
  },
  {
    id: 'work-start-time',
    ko: ['몇 시에 일(을) 시작해요?', '몇 시에 출근해요?'],
    en: ['What time does work start?'],
    th: ['เริ่ม งาน กี่ โมง', 'rə̂əm ngaan kìi moong'],
    lo: ['ເຂົ້າ ວຽກ ຈັກ ໂມງ', 'khào wîak ják móong'],
    vi: ['Mấy giờ bắt_đầu làm_việc?'],
    example: ['may-i-ask', 'work-start-time'],
    explanations: {
      th: [
        'เริ่ม งาน은 업무 시작, เลิกงาน은 퇴근이에요.',
        'เริ่ม งาน is “start work” and เลิกงาน is “finish work”.',
      ],
      lo: [
        'ເຂົ້າ ວຽກ은 출근, ເລີກວຽກ은 퇴근이에요.',
        'ເຂົ້າ ວຽກ is “start work” and ເລີກວຽກ is “finish work”.',
      ],
      vi: [
        '“bắt đầu”는 ‘시작하다’, “làm việc”은 ‘일하다’예요.',
        '“Bắt đầu” is “begin” and “làm việc” is “to work”.',
      ],
    },
  },
  {
    id: 'have-work-permit',
    ko: ['취업 허가증(이) 있어요.', '워크퍼밋(이) 있어요.', '노동 허가증(이) 있어요.'],
    en: ['I have a work permit.'],
    th: ['{I} มี ใบอนุญาต ทำงาน', '{I} mii bai-à-nú-yâat tham-ngaan'],
    lo: ['(ຂ້ອຍ) ມີ ໃບອະນຸຍາດ ເຮັດວຽກ', 'khɔ̀ɔi míi bǎi-á-nu-nyâat het-wîak'],
    vi: ['Tôi có giấy_phép lao_động.'],
    example: ['looking-for-work', 'have-work-permit'],
    explanations: {
      th: ['ใบ는 증서, อนุญาต은 ‘허가하다’예요.', 'ใบ is a document and อนุญาต is “to permit”.'],
      lo: ['서류 이름은 대부분 ໃບ(장)로 시작해요.', 'Most document names start with ໃບ (sheet).'],
      vi: [
        '“giấy phép”은 ‘허가증’, “lao động”은 한자어 ‘노동’이에요.',
        '“Giấy phép” is “permit” and “lao động” is “labor”.',
      ],
    },
  },
  {
    id: 'which-documents',
    ko: ['무슨 서류(가) 필요해요?', '어떤 서류(가) 필요해요?'],
    en: ['What documents do I need?', 'Which documents do I need?'],
    th: ['ต้อง ใช้ เอกสาร อะไร (บ้าง)', 'tɔ̂ng chái èek-kà-sǎan à-rai bâang'],
    lo: ['ຕ້ອງ ໃຊ້ ເອກະສານ ຫຍັງ ແດ່', 'tɔ̂ɔng sâi ěe-ká-sǎan nyǎng dɛɛ'],
    vi: ['(Tôi) cần (những) giấy_tờ gì?'],
    example: ['extend-visa', 'which-documents'],
    explanations: {
      th: [
        '의문사 뒤의 บ้าง은 여러 개를 나열해 달라는 뜻이에요.',
        'บ้าง after a question word asks for a list.',
      ],
      lo: [
        '의문사 뒤의 ແດ່는 부탁이 아니라 ‘어떤 것들’이에요.',
        'After a question word, ແດ່ asks for a list instead of a favor.',
      ],
      vi: [
        '“giấy tờ”는 ‘서류’, “những”은 복수를 나타내요.',
        '“Giấy tờ” is “papers”, and “những” marks the plural.',
      ],
    },
  },
  {
    id: 'extend-visa',
    ko: ['비자(를) 연장하고 싶어요.'],
    en: ["I'd like to extend my visa.", 'I want to extend my visa.'],
    th: ['{I} อยาก ต่อ วีซ่า', '{I} yàak tɔ̀ɔ wii-sâa'],
    lo: ['(ຂ້ອຍ) ຢາກ ຕໍ່ ວີຊາ', 'khɔ̀ɔi yàak tɔɔ wíi-sáa'],
    vi: ['Tôi muốn gia_hạn visa.'],
    example: ['extend-visa', 'here-is-passport'],
    explanations: {
      th: [
        'ต่อ는 ‘잇다’로, 비자나 계약을 연장할 때 써요.',
        'ต่อ (join on) is used for extending visas and contracts.',
      ],
      lo: [
        'ຕໍ່는 ‘연장하다’예요. 계약 연장은 ຕໍ່ສັນຍາ예요.',
        'ຕໍ່ is “extend”. Renewing a contract is ຕໍ່ສັນຍາ.',
      ],
      vi: [
        '“gia hạn”은 ‘기한을 더하다’라는 한자어예요.',
        '“Gia hạn” literally means “add to the time limit”.',
      ],
    },
  },
  {
    id: 'meeting-time',
    ko: ['회의(가) 몇 시예요?', '회의는 몇 시예요?'],
    en: ['What time is the meeting?'],
    th: ['ประชุม กี่ โมง', 'prà-chum kìi moong'],
    lo: ['ປະຊຸມ ຈັກ ໂມງ', 'pá-súm ják móong'],
    vi: ['Mấy giờ họp?'],
    example: ['may-i-ask', 'meeting-time'],
    explanations: {
      th: [
        'ประชุม은 ‘회의’와 ‘회의하다’에 모두 써요.',
        'ประชุม is the verb “to hold a meeting”, so no “is” is needed.',
      ],
      lo: [
        'ປະຊຸມ은 ‘회의하다’, ຫ້ອງປະຊຸມ은 ‘회의실’이에요.',
        'ປະຊຸມ is “to meet”, and ຫ້ອງປະຊຸມ is the meeting room.',
      ],
      vi: [
        '“họp”은 ‘회의하다’예요. 짧고 낮게 끊어 읽어요.',
        '“Họp” is “to hold a meeting”. Say it short and low.',
      ],
    },
  },
  {
    id: 'running-late',
    ko: ['조금 늦을 것 같아요.', '(좀) 늦을 것 같아요.'],
    en: ["I'll be a little late.", "I'm running late.", "I'll be late."],
    th: ['{I} จะ ไป สาย นิดหน่อย', '{I} jà pai sǎai nít-nɔ̀i'],
    lo: ['(ຂ້ອຍ) ຊິ ໄປ ຊ້າ ໜ້ອຍໜຶ່ງ', 'khɔ̀ɔi si pǎi sâa nɔ̀ɔi-nʉng'],
    vi: ['Tôi sẽ đến muộn một_chút.', 'Tôi sẽ đến trễ một chút.'],
    example: ['running-late', 'on-my-way'],
    explanations: {
      th: [
        'สาย는 약속에 늦는 것, ช้า는 속도가 느린 거예요.',
        'สาย is late for an appointment, while ช้า is slow.',
      ],
      lo: ['ຊ້າ는 ‘느리다’와 ‘늦다’를 모두 뜻해요.', 'ຊ້າ means both “slow” and “late”.'],
      vi: [
        '‘늦다’는 북부에서 “muộn”, 남부에서 “trễ”예요.',
        '“Late” is “muộn” in the north and “trễ” in the south.',
      ],
    },
  },
  {
    id: 'day-off',
    ko: ['내일 하루 쉬고 싶어요.', '내일 휴가(를) 내고 싶어요.'],
    en: ["I'd like to take tomorrow off."],
    th: ['พรุ่งนี้ ขอ ลา หนึ่ง วัน', 'phrûng-níi khɔ̌ɔ laa nʉ̀ng wan'],
    lo: ['ມື້ອື່ນ ຂໍ ລາພັກ ມື້ ໜຶ່ງ', 'mʉ̂ʉ-ʉʉn khɔ̌ɔ láa-phak mʉ̂ʉ nʉng'],
    vi: ['(Ngày_)mai tôi xin nghỉ một ngày.'],
    example: ['feel-unwell', 'day-off'],
    explanations: {
      th: ['ลา는 ‘휴가를 내다’예요. 병가는 ลาป่วย예요.', 'ลา is “take leave”; sick leave is ลาป่วย.'],
      lo: [
        'ລາພັກ은 ‘휴가를 내다’, ມື້ ໜຶ່ງ은 ‘하루’예요.',
        'ລາພັກ is “take leave” and ມື້ ໜຶ່ງ is “one day”.',
      ],
      vi: [
        '“xin nghỉ”는 ‘쉬겠다고 청하다’예요. “nghỉ việc”은 퇴사예요.',
        '“Xin nghỉ” asks for time off; “nghỉ việc” would mean quitting.',
      ],
    },
  },
  {
    id: 'wait-a-moment',
    ko: ['잠시만 기다려 주세요.', '잠깐만 기다려 주세요.', '잠시만요.', '잠깐만요.'],
    en: ['(Please) wait a moment.', 'Just a moment (please).', 'One moment (please).'],
    th: ['รอ สักครู่ นะ', 'rɔɔ sàk-khrûu ná'],
    lo: ['ຖ້າ ບຶດ ໜຶ່ງ ເດີ', 'thàa bʉ́t nʉng də̌ə'],
    vi: ['(Xin) chờ một_chút.', '(Xin) đợi một chút.'],
    example: ['sorry', 'wait-a-moment'],
    explanations: {
      th: [
        'รอ는 ‘기다리다’예요. 친구에게는 แป๊บนึง이라고 해요.',
        'รอ is “wait”. Among friends, people say แป๊บนึง.',
      ],
      lo: ['ຖ້າ는 ‘기다리다’, ບຶດ ໜຶ່ງ은 ‘잠깐’이에요.', 'ຖ້າ is “wait” and ບຶດ ໜຶ່ງ is “a moment”.'],
      vi: ['“chờ”와 “đợi”는 모두 ‘기다리다’예요.', '“Chờ” and “đợi” both mean “wait”.'],
    },
  },
  {
    id: 'work-finished',
    ko: ['(다) 끝났어요.', '다 했어요.'],
    en: ["It's finished.", "It's done."],
    th: ['เสร็จ แล้ว', 'sèt lɛ́ɛo'],
    lo: ['ແລ້ວ ແລ້ວ', 'lɛ̂ɛo lɛ̂ɛo', 'ແລ້ວໆ', 'ສຳເລັດແລ້ວ'],
    vi: ['Xong rồi.'],
    example: ['work-finished', 'see-you-tomorrow'],
    explanations: {
      th: ['เสร็จ은 ‘끝나다’예요. 가운데 ร는 읽지 않아요.', 'เสร็จ is “finished”. Its ร is silent.'],
      lo: [
        '앞의 ແລ້ວ는 ‘끝나다’, 뒤의 ແລ້ວ는 ‘이미’예요.',
        'The first ແລ້ວ is the verb “finish”; the second is “already”.',
      ],
      vi: [
        '“xong”은 ‘끝나다’예요. 아직이면 “chưa xong”이라고 해요.',
        '“Xong” is “finished”. If not yet, say “chưa xong”.',
      ],
    },
  },
];
