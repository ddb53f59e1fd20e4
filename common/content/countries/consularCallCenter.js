import { createVerification, SOURCES } from '../sources.js';

/** The Korean foreign ministry's line, in the shape of a country's `emergency` entry. */
export const CONSULAR_CALL_CENTER = {
  kind: 'other',
  service: { ko: '영사콜센터', en: 'Korean consular call center' },
  number: '+82-2-3210-0404',
  note: {
    ko: '해외에서 사건이나 사고를 당했을 때 24시간 한국어로 상담할 수 있어요.',
    en: 'Help for Korean citizens abroad, 24 hours a day.',
  },
  verification: createVerification('sourced', SOURCES.readyPort),
};
