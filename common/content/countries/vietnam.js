import { createVerification, SOURCES } from '../sources.js';
import { AMBULANCE, FIRE, POLICE } from './emergencyServices.js';
import { createVisaRules } from './visaRules.js';

const verification = createVerification('sourced', SOURCES.readyPort);
const missionVerification = createVerification('sourced', SOURCES.inTheWorld);

export const VIETNAM = {
  code: 'VN',
  visaText: {
    ko: '한국 등 일부 나라 여권은 비자 없이 입국할 수 있어요. 무비자 대상이 아니거나 더 오래 머문다면 최대 90일짜리 전자비자를 미리 받으세요. 수수료는 단수 25달러, 복수 50달러예요.',
    en: 'Korean and some other passports need no visa. If yours does, or you want to stay longer, get an e-visa for up to 90 days before you travel. It costs USD 25 for one entry or USD 50 for several.',
  },
  visaUrl: 'https://evisa.gov.vn',
  visaVerification: createVerification('sourced', SOURCES.entryCardGuide, SOURCES.passportIndex),
  visaRules: [
    ...createVisaRules('KR GB DE FR IT ES JP RU', {
      requirement: 'visaFree',
      permittedDayCount: 45,
      validUntil: '2028-03-14',
      note: {
        ko: '2028년 3월 14일까지 시행되는 제도예요. 긴급여권은 대상이 아닐 수 있으니 출발 전에 베트남 대사관에 확인하세요.',
        en: 'This exemption runs until 14 March 2028. It may not cover emergency passports, so ask a Vietnamese embassy if you hold one.',
      },
      verification: createVerification('sourced', SOURCES.passportIndex, SOURCES.vietnamVisaNews),
    }),
    ...createVisaRules('NL', { requirement: 'visaFree', permittedDayCount: 45 }),
    ...createVisaRules('SG MY ID TH LA', { requirement: 'visaFree', permittedDayCount: 30 }),
    ...createVisaRules('PH', { requirement: 'visaFree', permittedDayCount: 21 }),
    ...createVisaRules('US CA AU NZ CN TW IN', {
      requirement: 'eVisa',
      permittedDayCount: 90,
      isCountedFromEntry: false,
      note: {
        ko: '비자에 적힌 종료일까지만 머물 수 있어요. 늦게 입국해도 종료일은 그대로예요.',
        en: 'You can stay until the end date on the visa. Arriving later does not move that date.',
      },
    }),
  ],
  passportRule: {
    minimumMonthCount: 6,
    verification: createVerification('sourced', SOURCES.entryCardGuide),
  },
  timeZones: ['Asia/Ho_Chi_Minh'],
  timeZoneVerification: createVerification('sourced', SOURCES.timeZoneDatabase),
  voltage: '220 V',
  frequencyHz: 50,
  plugTypes: ['A', 'C', 'F'],
  powerVerification: createVerification('sourced', SOURCES.worldPlugs),
  emergency: [
    { ...POLICE, number: '113', verification },
    {
      ...AMBULANCE,
      number: '115',
      note: {
        ko: '대부분 베트남어로만 통화할 수 있고, 이용료가 있을 수 있어요.',
        en: 'Most operators speak only Vietnamese, and there may be a fee.',
      },
      verification: createVerification('sourced', SOURCES.readyPort, SOURCES.inTheWorld),
    },
    { ...FIRE, number: '114', verification },
    {
      kind: 'other',
      service: { ko: '재난·구조', en: 'Disaster and rescue' },
      number: '112',
      verification: createVerification('sourced', SOURCES.vietnamRescueNews),
    },
  ],
  missions: [
    {
      name: { ko: '주베트남 대한민국 대사관', en: 'Korean Embassy in Hanoi' },
      officeNumber: '+84-24-3771-0404',
      emergencyNumber: '+84-90-402-6126',
      verification: createVerification('sourced', SOURCES.readyPort, SOURCES.inTheWorld),
      address: 'SQ4, Do Nhuan, Khu Ngoai Giao Doan, Xuan Tao, Bac Tu Liem, Hanoi',
      lat: 21.066,
      lng: 105.797,
      locationVerification: createVerification('unconfirmed'),
    },
    {
      name: { ko: '주다낭 대한민국 총영사관', en: 'Korean Consulate General in Da Nang' },
      officeNumber: '+84-236-356-6100',
      emergencyNumber: '+84-93-112-0404',
      verification: missionVerification,
      address: 'Tang 3-4, Lo A1-2 Chuong Duong, Khue My, Ngu Hanh Son, Da Nang',
      lat: 16.033,
      lng: 108.237,
      locationVerification: createVerification('unconfirmed'),
    },
    {
      name: {
        ko: '주호치민 대한민국 총영사관',
        en: 'Korean Consulate General in Ho Chi Minh City',
      },
      officeNumber: '+84-28-3822-5757',
      emergencyNumber: '+84-93-850-0238',
      verification: missionVerification,
      address: '107 Nguyen Du, District 1, Ho Chi Minh City',
      lat: 10.7741,
      lng: 106.6954,
      locationVerification: createVerification('unconfirmed', SOURCES.unattributedFiles),
    },
  ],
  attractions: [
    {
      name: { ko: '호안끼엠 호수', en: 'Hoan Kiem Lake' },
      description: {
        ko: '거북 전설이 깃든 하노이 구시가 옆 호수예요.',
        en: 'The lake of the turtle legend, beside Hanoi’s Old Quarter.',
      },
      icon: 'turtle',
      lat: 21.0289,
      lng: 105.8525,
      verification,
    },
    {
      name: { ko: '하롱베이', en: 'Ha Long Bay' },
      description: {
        ko: '석회암 섬 사이를 배로 누벼요. 지도는 선착장 위치예요.',
        en: 'Cruise among limestone islands. The pin marks the pier.',
      },
      icon: 'sailboat',
      lat: 20.9311,
      lng: 106.9866,
      verification,
    },
    {
      name: { ko: '미케 해변', en: 'My Khe Beach' },
      description: {
        ko: '다낭 시내 바로 옆에 펼쳐진 긴 백사장이에요.',
        en: 'A long sandy beach minutes from central Da Nang.',
      },
      icon: 'beach-with-umbrella',
      lat: 16.0703,
      lng: 108.2464,
      verification,
    },
    {
      name: { ko: '바나힐', en: 'Ba Na Hills' },
      description: {
        ko: '케이블카로 골든 브리지에 올라요. 지도는 탑승장 위치예요.',
        en: 'Ride up to the Golden Bridge. The pin marks the cable car.',
      },
      icon: 'mountain-cableway',
      lat: 16.0258,
      lng: 108.035,
      verification,
    },
    {
      name: { ko: '호이안 구시가', en: 'Hoi An Old Town' },
      description: {
        ko: '밤마다 등불이 켜지는 옛 무역항이에요.',
        en: 'An old trading port lit by lanterns every night.',
      },
      icon: 'red-paper-lantern',
      lat: 15.8771,
      lng: 108.3286,
      verification,
    },
    {
      name: { ko: '벤탄 시장', en: 'Ben Thanh Market' },
      description: {
        ko: '커피, 기념품, 먹거리가 모인 호치민의 대표 시장이에요.',
        en: 'Coffee, gifts and food stalls in central Ho Chi Minh City.',
      },
      icon: 'shopping-bags',
      lat: 10.7725,
      lng: 106.698,
      verification,
    },
  ],
};
