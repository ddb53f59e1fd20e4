import { createVerification, SOURCES } from '../sources.js';
import { AMBULANCE, FIRE, POLICE } from './emergencyServices.js';
import { createVisaRules } from './visaRules.js';

const verification = createVerification('sourced', SOURCES.laosGuide);
const attractionVerification = createVerification('unconfirmed', SOURCES.unattributedFiles);

const disputedNumber = {
  note: {
    ko: '자료마다 번호가 달라요. 연결되지 않으면 다른 번호로 걸어 보세요.',
    en: 'Sources disagree. If one number does not connect, try the other.',
  },
  verification: createVerification('disputed', SOURCES.laosGuide, SOURCES.finnishTravelAdvice),
};

export const LAOS = {
  code: 'LA',
  visaText: {
    ko: '한국 등 일부 나라 여권은 비자 없이 입국할 수 있고, 그 밖에는 비자가 필요해요. 전자비자는 도착 60일 전부터 5일 전까지 신청해요. 디지털 출입국 신고서(LDIF)는 비자와 별개이고, 입국할 때와 출국할 때 각각 내요.',
    en: 'Korean and some other passports need no visa; everyone else does. Apply for an e-visa 5 to 60 days ahead. The digital immigration form (LDIF) is separate from the visa, and you file it once to enter and once to leave.',
  },
  visaUrl: 'https://laoevisa.gov.la',
  visaVerification: createVerification('sourced', SOURCES.entryCardGuide, SOURCES.jetro),
  visaRules: [
    ...createVisaRules('KR SG MY PH ID RU TH VN', {
      requirement: 'visaFree',
      permittedDayCount: 30,
    }),
    ...createVisaRules('JP', {
      requirement: 'visaFree',
      permittedDayCount: 30,
      note: {
        ko: '관광 목적은 2025년 6월부터 30일로 늘었지만 15일로 안내하는 자료도 있어요. 입국 도장을 확인하세요.',
        en: 'Tourist stays rose to 30 days in June 2025, but one source still lists 15. Check your entry stamp.',
      },
      verification: createVerification('disputed', SOURCES.asiaTravelNote, SOURCES.passportIndex),
    }),
    ...createVisaRules('US CA GB DE FR IT ES NL AU NZ CN TW IN', {
      requirement: 'eVisa',
      permittedDayCount: 30,
      note: {
        ko: '늦어도 도착 5일 전에는 공식 사이트에서 신청하세요.',
        en: 'Apply on the official site at least 5 days before you arrive.',
      },
    }),
  ],
  passportRule: { minimumMonthCount: 6, verification },
  timeZones: ['Asia/Vientiane'],
  timeZoneVerification: createVerification('sourced', SOURCES.timeZoneDatabase),
  voltage: '220/230 V',
  frequencyHz: 50,
  plugTypes: ['A', 'B', 'C', 'E', 'F'],
  powerNote: {
    ko: '자료에 따라 220V 또는 230V로 나와요. 콘센트 모양은 건물마다 다를 수 있어요.',
    en: 'Sources give either 220 V or 230 V. Sockets can differ from building to building.',
  },
  powerVerification: createVerification('disputed', SOURCES.worldPlugs, SOURCES.frommers),
  emergency: [
    { ...POLICE, number: '1191', alternateNumber: '191', ...disputedNumber },
    { ...AMBULANCE, number: '1195', alternateNumber: '195', ...disputedNumber },
    { ...FIRE, number: '1190', alternateNumber: '190', ...disputedNumber },
    {
      kind: 'ambulance',
      service: { ko: '비엔티안 구조대', en: 'Vientiane Rescue' },
      number: '1623',
      verification,
    },
    {
      kind: 'touristHelp',
      service: { ko: '비엔티안 관광경찰', en: 'Vientiane tourist police' },
      number: '+856-21-251-128',
      verification: createVerification('sourced', SOURCES.laosGuide, SOURCES.usEmbassyVientiane),
    },
  ],
  missions: [
    {
      name: { ko: '주라오스 대한민국 대사관', en: 'Korean Embassy in Vientiane' },
      officeNumber: '+856-21-352-031',
      consularNumber: '+856-21-255-770',
      emergencyNumber: '+856-20-5839-0080',
      verification: createVerification('sourced', SOURCES.laosGuide, SOURCES.aseanKoreaCentre),
      lat: 17.94,
      lng: 102.62,
      locationVerification: createVerification('unconfirmed'),
      note: {
        ko: '주소가 자료에 따라 왓낙(Watnak) 마을 또는 삼센타이 로드의 로열 스퀘어 빌딩으로 나와요. 방문 전에 전화로 확인하세요.',
        en: 'Sources give two addresses: Watnak Village, and the Royal Square building on Samsenthai Road. Call before you go.',
      },
    },
  ],
  attractions: [
    {
      name: { ko: '빠뚜싸이', en: 'Patuxai' },
      description: {
        ko: '비엔티안 시내가 한눈에 보이는 개선문이에요.',
        en: 'A victory arch with a view across Vientiane.',
      },
      icon: 'classical-building',
      lat: 17.9706,
      lng: 102.6186,
      verification: attractionVerification,
    },
    {
      name: { ko: '탓루앙', en: 'Pha That Luang' },
      description: {
        ko: '라오스를 상징하는 황금 불탑이에요.',
        en: 'The golden stupa that is the symbol of Laos.',
      },
      icon: 'hindu-temple',
      lat: 17.977,
      lng: 102.636,
      verification: attractionVerification,
    },
    {
      name: { ko: '부다 파크', en: 'Buddha Park' },
      description: {
        ko: '메콩강 옆에 불교와 힌두교 조각상이 가득해요.',
        en: 'Buddhist and Hindu statues beside the Mekong.',
      },
      icon: 'lotus',
      lat: 17.9124,
      lng: 102.765,
      verification: attractionVerification,
    },
    {
      name: { ko: '왓 씨엥통', en: 'Wat Xieng Thong' },
      description: {
        ko: '유리 모자이크가 빛나는 루앙프라방의 왕실 사원이에요.',
        en: 'Luang Prabang’s royal temple, bright with glass mosaics.',
      },
      icon: 'crown',
      lat: 19.8975,
      lng: 102.1431,
      verification: attractionVerification,
    },
    {
      name: { ko: '꽝시 폭포', en: 'Kuang Si Falls' },
      description: {
        ko: '숲속에 에메랄드빛 물웅덩이가 층층이 이어져요.',
        en: 'Tiers of turquoise pools in the forest.',
      },
      icon: 'national-park',
      lat: 19.7492,
      lng: 101.9917,
      verification: attractionVerification,
    },
    {
      name: { ko: '왓푸', en: 'Vat Phou' },
      description: {
        ko: '참파삭 산기슭에 남은 크메르 사원 유적이에요.',
        en: 'Khmer temple ruins on a mountainside in Champasak.',
      },
      icon: 'mountain',
      lat: 14.8483,
      lng: 105.8222,
      verification: attractionVerification,
    },
  ],
};
