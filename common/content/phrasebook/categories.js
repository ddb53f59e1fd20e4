/** Phrasebook categories in display order. */
export const PHRASE_CATEGORIES = [
  { id: 'greetings', name: { ko: '인사', en: 'Greetings' } },
  { id: 'conversation', name: { ko: '기본 대화', en: 'Conversation' } },
  { id: 'airport', name: { ko: '공항', en: 'Airport' } },
  { id: 'transport', name: { ko: '교통', en: 'Transport' } },
  { id: 'hotel', name: { ko: '숙소', en: 'Hotel' } },
  { id: 'food', name: { ko: '식당', en: 'Eating out' } },
  { id: 'allergies', name: { ko: '입맛과 알레르기', en: 'Diet and allergies' } },
  { id: 'bargaining', name: { ko: '쇼핑과 흥정', en: 'Shopping' } },
  { id: 'secondHand', name: { ko: '중고 거래', en: 'Second-hand' } },
  { id: 'health', name: { ko: '병원과 약국', en: 'Health' } },
  { id: 'emergency', name: { ko: '긴급 상황', en: 'Emergency' } },
  { id: 'renting', name: { ko: '집 구하기', en: 'Renting' } },
  { id: 'bankAndPhone', name: { ko: '은행과 통신', en: 'Bank and phone' } },
  { id: 'work', name: { ko: '직장', en: 'Work' } },
];
