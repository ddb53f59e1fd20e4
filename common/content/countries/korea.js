import { createVerification, SOURCES } from '../sources.js';
import { AMBULANCE, FIRE, POLICE } from './emergencyServices.js';
import { createVisaRules } from './visaRules.js';

const K_ETA_URL = 'https://www.k-eta.go.kr';

const verification = createVerification('sourced', SOURCES.korevium);
const attractionVerification = createVerification('unconfirmed', SOURCES.unattributedFiles);

const visaFreeRule = {
  requirement: 'visaFree',
  officialUrl: K_ETA_URL,
  note: {
    ko: '전자여행허가(K-ETA) 면제는 2026년 12월 31일까지였고, 연장 여부는 확인되지 않았어요. 출발 전에 K-ETA 사이트에서 꼭 확인하세요.',
    en: 'You may need a K-ETA. The waiver ran until 31 December 2026 and we could not confirm an extension, so check the K-ETA site before you fly.',
  },
};

const travelAuthorizationRule = {
  requirement: 'travelAuthorization',
  officialUrl: K_ETA_URL,
  note: {
    ko: '탑승 전에 전자여행허가(K-ETA)를 받아야 해요.',
    en: 'Get your K-ETA approved before you board.',
  },
};

export const KOREA = {
  code: 'KR',
  visaText: {
    ko: '짧은 관광이라면 여러 나라 여권으로 비자 없이 입국할 수 있어요. 무비자라도 전자여행허가(K-ETA)가 필요할 수 있으니 출발 전에 확인하세요.',
    en: 'Visitors from many countries need no visa for a short trip. You may still need a K-ETA travel authorization, so check before you fly.',
  },
  visaUrl: 'https://www.visa.go.kr',
  visaVerification: createVerification('sourced', SOURCES.passportIndex, SOURCES.seoulist),
  visaRules: [
    ...createVisaRules('US GB DE FR IT ES NL AU NZ JP TW SG', {
      ...visaFreeRule,
      permittedDayCount: 90,
    }),
    ...createVisaRules('CA', { ...visaFreeRule, permittedDayCount: 180 }),
    ...createVisaRules('MY TH', { ...travelAuthorizationRule, permittedDayCount: 90 }),
    ...createVisaRules('RU', { ...travelAuthorizationRule, permittedDayCount: 60 }),
    ...createVisaRules('CN PH ID IN LA VN', {
      requirement: 'visaRequired',
      note: {
        ko: '신청 방법과 체류 기간은 비자 종류마다 달라요. 비자포털에서 확인하세요.',
        en: 'How to apply and how long you can stay depend on the visa. See the visa portal.',
      },
    }),
  ],
  passportRule: {
    minimumMonthCount: 6,
    note: {
      ko: '외국 여권은 입국일에 유효하기만 하면 된다는 자료도 있어요. 6개월 이상 남겨 두면 안전해요.',
      en: 'Some sources say a foreign passport only has to be valid on the day you arrive. Six months is the safe choice.',
    },
    verification: createVerification('disputed', SOURCES.visaGov, SOURCES.travelVisaPro),
  },
  timeZones: ['Asia/Seoul'],
  timeZoneVerification: createVerification('sourced', SOURCES.timeZoneDatabase),
  voltage: '220 V',
  frequencyHz: 60,
  plugTypes: ['C', 'F'],
  powerVerification: createVerification('sourced', SOURCES.worldPlugs),
  emergency: [
    { ...POLICE, number: '112', verification },
    { ...AMBULANCE, number: '119', verification },
    { ...FIRE, number: '119', verification },
    {
      kind: 'touristHelp',
      service: { ko: '관광통역안내', en: 'Travel helpline' },
      number: '1330',
      verification,
    },
  ],
  missions: [],
  attractions: [
    {
      name: { ko: '경복궁', en: 'Gyeongbokgung Palace' },
      description: {
        ko: '수문장 교대식이 열리는 조선의 으뜸 궁궐이에요.',
        en: 'The main Joseon palace, with a changing of the guard.',
      },
      icon: 'crown',
      lat: 37.5796,
      lng: 126.977,
      verification: attractionVerification,
    },
    {
      name: { ko: 'N서울타워', en: 'N Seoul Tower' },
      description: {
        ko: '남산 꼭대기에서 서울 야경을 볼 수 있어요.',
        en: 'Seoul’s night skyline from the top of Namsan.',
      },
      icon: 'cityscape',
      lat: 37.5512,
      lng: 126.9882,
      verification: attractionVerification,
    },
    {
      name: { ko: '해운대해수욕장', en: 'Haeundae Beach' },
      description: {
        ko: '도심과 바다가 맞닿은 부산의 대표 해변이에요.',
        en: 'Busan’s best-known beach, right in the city.',
      },
      icon: 'beach-with-umbrella',
      lat: 35.1587,
      lng: 129.1604,
      verification: attractionVerification,
    },
    {
      name: { ko: '불국사', en: 'Bulguksa Temple' },
      description: {
        ko: '다보탑과 석가탑이 있는 경주의 신라 사찰이에요.',
        en: 'A Silla temple in Gyeongju with two famous stone pagodas.',
      },
      icon: 'lotus',
      lat: 35.7893,
      lng: 129.3318,
      verification: attractionVerification,
    },
    {
      name: { ko: '전주한옥마을', en: 'Jeonju Hanok Village' },
      description: {
        ko: '한옥 골목을 걷고 비빔밥을 맛보세요.',
        en: 'Lanes of traditional houses in the home of bibimbap.',
      },
      icon: 'houses',
      lat: 35.815,
      lng: 127.153,
      verification: attractionVerification,
    },
    {
      name: { ko: '성산일출봉', en: 'Seongsan Ilchulbong' },
      description: {
        ko: '해돋이로 유명한 제주 동쪽의 분화구예요.',
        en: 'A seaside crater on Jeju, famous for its sunrise.',
      },
      icon: 'sunrise-over-mountains',
      lat: 33.4581,
      lng: 126.9425,
      verification: attractionVerification,
    },
  ],
};
