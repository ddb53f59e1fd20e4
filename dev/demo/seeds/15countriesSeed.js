// Adds a country through the admin API, as an operator would. docs/content-sources.md names the sources.
import { AMBULANCE, FIRE, POLICE } from '@majung/common/content/countries/emergencyServices.js';
import { createVisaRules } from '@majung/common/content/countries/visaRules.js';
import { createVerification, SOURCES } from '@majung/common/content/sources.js';

const CAMBODIA = {
  code: 'KH',
  visaText: {
    ko: '대부분 도착해서 비자를 받아요. 전자 입국신고서(e-Arrival)는 비자와 별개이고, 도착 6일 전부터 낼 수 있어요.',
    en: 'Most visitors get a visa on arrival. The e-Arrival card is separate, and you can file it from 6 days before you arrive.',
  },
  visaUrl: 'https://arrival.gov.kh',
  visaRules: createVisaRules('KR US', { requirement: 'visaOnArrival', permittedDayCount: 30 }),
  timeZones: ['Asia/Phnom_Penh'],
  timeZoneVerification: createVerification('sourced', SOURCES.timeZoneDatabase),
  voltage: '230',
  frequencyHz: 50,
  plugTypes: ['A', 'C', 'G'],
  powerVerification: createVerification('sourced', SOURCES.worldPlugs),
  emergency: [
    { ...POLICE, number: '117' },
    { ...AMBULANCE, number: '119' },
    { ...FIRE, number: '118' },
  ],
  attractions: [
    {
      name: { ko: '앙코르 와트', en: 'Angkor Wat' },
      description: {
        ko: '해 뜰 무렵이 가장 아름다운 크메르 사원이에요.',
        en: 'The great Khmer temple, at its best at sunrise.',
      },
      icon: 'hindu-temple',
      lat: 13.4125,
      lng: 103.867,
    },
  ],
};

export default {
  name: 'countries',
  seedData: ({ users }) => users.admin.api.put('/admin/countries/KH', { body: CAMBODIA }),
};
