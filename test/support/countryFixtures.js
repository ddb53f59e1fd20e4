export const BANGKOK_CITY_ID = '1609350';

/** The least that a new country requires. */
export const CAMBODIA = {
  code: 'KH',
  visaText: { ko: '도착 비자를 받아요.', en: 'Get a visa when you land.' },
  timeZones: ['Asia/Phnom_Penh'],
};

export function buildAppLink(countryCode) {
  return {
    countryCode,
    kind: 'local',
    name: { ko: '기차 예매', en: 'Train tickets' },
    webUrl: 'https://trains.example',
  };
}
