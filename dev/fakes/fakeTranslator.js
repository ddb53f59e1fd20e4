import { createLookupKey } from '@majung/common/rules/language/lookupKey.js';

// Model-written sentences that the phrasebook lacks. Thai and Lao are `[text, romanization]`.
const FIXED_SENTENCES = [
  {
    ko: ['아직 있어요. 내일 차 보러 오셔도 돼요.'],
    en: ['It’s still here. You can come and see it tomorrow.'],
    th: ['ยังอยู่ครับ มาดูรถได้พรุ่งนี้', 'yang yùu khráp maa duu rót dâai phrûng-níi'],
    lo: ['ຍັງຢູ່ ມາເບິ່ງລົດໄດ້ມື້ອື່ນ', 'nyáng yuu máa bəng lot dâi mʉ̂ʉ-ʉʉn'],
    vi: ['Vẫn còn. Ngày mai bạn có thể đến xem xe.'],
  },
  {
    ko: ['안녕하세요! 차 아직 있나요?'],
    en: ['Hello! Is the car still available?'],
    th: ['สวัสดี รถยังอยู่ไหม', 'sà-wàt-dii rót yang yùu mái'],
    lo: ['ສະບາຍດີ ລົດຍັງຢູ່ບໍ່', 'sá-bǎai-dǐi lot nyáng yuu bɔɔ'],
    vi: ['Xin chào! Xe còn không?'],
  },
  {
    ko: ['여기 앉아도 돼요?'],
    en: ['Can I sit here?'],
    th: ['นั่งตรงนี้ได้ไหม', 'nâng trong-níi dâai mái'],
    lo: ['ນັ່ງບ່ອນນີ້ໄດ້ບໍ່', 'nang bɔɔn-nîi dâi bɔɔ'],
    vi: ['Tôi ngồi đây được không?'],
  },
  {
    ko: ['오늘 정말 덥네요.'],
    en: ['It’s very hot today.'],
    th: ['วันนี้ร้อนมาก', 'wan-níi rɔ́ɔn mâak'],
    lo: ['ມື້ນີ້ຮ້ອນຫຼາຍ', 'mʉ̂ʉ-nîi hɔ̂ɔn lǎai'],
    vi: ['Hôm nay nóng quá.'],
  },
];

/** Stands in for a model server. It knows only FIXED_SENTENCES. */
export const fakeTranslator = {
  async translateText({ text, sourceLang, targetLang }) {
    const key = createLookupKey(text, sourceLang);
    const match = FIXED_SENTENCES.find(
      (sentence) => createLookupKey(sentence[sourceLang][0], sourceLang) === key,
    );
    if (!match) return null;
    const [translatedText, romanization] = match[targetLang];
    return { translatedText, romanization };
  },
};
