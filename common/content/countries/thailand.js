import { createVerification, SOURCES } from '../sources.js';
import { AMBULANCE, FIRE, POLICE } from './emergencyServices.js';
import { createVisaRules } from './visaRules.js';

const verification = createVerification('sourced', SOURCES.readyPort);

export const THAILAND = {
  code: 'TH',
  visaText: {
    ko: '관광이라면 여러 나라 여권으로 비자 없이 입국할 수 있어요. 일반 무비자 체류 기간은 2026년 9월 15일에 60일에서 30일로 줄었고, 한국 여권은 양국 협정에 따라 그대로 90일이에요. 외국인은 도착 전에 디지털 입국카드(TDAC)를 내야 해요.',
    en: 'Tourists from many countries need no visa. On 15 September 2026 the general visa-free stay was cut from 60 days to 30; Korean passports keep 90 under a separate agreement. Foreign visitors file the digital arrival card (TDAC) before they arrive.',
  },
  visaUrl: 'https://www.thaievisa.go.th',
  visaVerification: createVerification('sourced', SOURCES.readyPort, SOURCES.houseOfJars),
  visaRules: [
    ...createVisaRules('KR', {
      requirement: 'visaFree',
      permittedDayCount: 90,
      note: {
        ko: '육로 무비자 입국을 연 2회로 제한하는 규정이 한국 여권에도 적용되는지는 확인되지 않았어요. 육로로 자주 오간다면 대사관에 먼저 물어보세요.',
        en: 'We could not confirm whether the limit of two visa-free land entries a year applies to Korean passports. Ask the embassy if you cross often.',
      },
      verification: createVerification('sourced', SOURCES.passportIndex, SOURCES.readyPort),
    }),
    ...createVisaRules('US CA GB DE FR IT ES NL AU NZ JP CN TW SG MY PH ID IN RU LA VN', {
      requirement: 'visaFree',
      permittedDayCount: 30,
      note: {
        ko: '일반 무비자로는 육로 입국이 연 2회까지예요. 국적에 따라 다를 수 있으니 공식 사이트에서 확인하세요.',
        en: 'The general exemption allows two land entries a year. Check the official site for the terms for your passport.',
      },
    }),
  ],
  passportRule: {
    minimumMonthCount: 6,
    verification: createVerification('sourced', SOURCES.entryCardGuide),
  },
  timeZones: ['Asia/Bangkok'],
  timeZoneVerification: createVerification('sourced', SOURCES.timeZoneDatabase),
  voltage: '220/230 V',
  frequencyHz: 50,
  plugTypes: ['A', 'B', 'C', 'F', 'O'],
  powerNote: {
    ko: '자료에 따라 220V 또는 230V로 나와요. 한국식 F형 플러그는 꽂히더라도 접지가 되지 않아요.',
    en: 'Sources give either 220 V or 230 V. A Korean or European type F plug may go in, but it is not grounded.',
  },
  powerVerification: createVerification('disputed', SOURCES.worldStandards, SOURCES.worldPlugs),
  emergency: [
    { ...POLICE, number: '191', verification },
    { ...AMBULANCE, number: '1669', verification },
    { ...FIRE, number: '199', verification },
    {
      kind: 'touristHelp',
      service: { ko: '관광경찰', en: 'Tourist police' },
      number: '1155',
      note: { ko: '한국어 통역을 요청할 수 있어요.', en: 'You can ask for a Korean interpreter.' },
      verification,
    },
  ],
  missions: [
    {
      name: { ko: '주태국 대한민국 대사관', en: 'Korean Embassy in Bangkok' },
      officeNumber: '+66-2-481-6000',
      emergencyNumber: '+66-81-914-5803',
      verification,
      address: '23 Thiam-Ruammit Road, Ratchadaphisek, Huai Khwang, Bangkok',
      lat: 13.767,
      lng: 100.575,
      locationVerification: createVerification('unconfirmed'),
    },
  ],
  attractions: [
    {
      name: { ko: '방콕 왕궁', en: 'Grand Palace' },
      description: {
        ko: '에메랄드 사원을 품은 궁전이에요. 어깨와 무릎을 가려야 해요.',
        en: 'Home of the Emerald Buddha. Cover your shoulders and knees.',
      },
      icon: 'crown',
      lat: 13.7501,
      lng: 100.492,
      verification,
    },
    {
      name: { ko: '왓 포', en: 'Wat Pho' },
      description: {
        ko: '거대한 황금 와불과 전통 마사지로 유명해요.',
        en: 'Known for its giant reclining Buddha and Thai massage.',
      },
      icon: 'lotus',
      lat: 13.7464,
      lng: 100.4936,
      verification,
    },
    {
      name: { ko: '왓 아룬', en: 'Wat Arun' },
      description: {
        ko: '강 건너에서 보는 노을이 아름다운 새벽 사원이에요.',
        en: 'The Temple of Dawn, best seen across the river at sunset.',
      },
      icon: 'hindu-temple',
      lat: 13.7437,
      lng: 100.4889,
      verification,
    },
    {
      name: { ko: '짜뚜짝 주말시장', en: 'Chatuchak Weekend Market' },
      description: {
        ko: '옷, 공예품, 먹거리 가게가 끝없이 이어져요.',
        en: 'Lane after lane of clothes, crafts and street food.',
      },
      icon: 'shopping-bags',
      lat: 13.8008,
      lng: 100.5514,
      verification,
    },
    {
      name: { ko: '왓 프라탓 도이수텝', en: 'Doi Suthep' },
      description: {
        ko: '치앙마이가 내려다보이는 산 위의 황금 사원이에요.',
        en: 'A golden mountain temple that looks over Chiang Mai.',
      },
      icon: 'mountain',
      lat: 18.8052,
      lng: 98.9216,
      verification,
    },
    {
      name: { ko: '빠통 해변', en: 'Patong Beach' },
      description: {
        ko: '낮에도 밤에도 활기찬 푸껫의 대표 해변이에요.',
        en: 'Phuket’s liveliest beach, by day and by night.',
      },
      icon: 'beach-with-umbrella',
      lat: 7.8966,
      lng: 98.2954,
      verification,
    },
  ],
};
