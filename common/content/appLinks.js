import { createVerification, SOURCES } from './sources.js';

/** Returns one link for each country in the space-separated `countryCodes`, with ids like `th-grab`. */
function createLinks(slug, countryCodes, link) {
  return countryCodes
    .split(' ')
    .map((countryCode) => ({ id: `${countryCode.toLowerCase()}-${slug}`, countryCode, ...link }));
}

function createStoreListing(appStoreId, androidPackage) {
  return {
    iosUrl: `https://apps.apple.com/app/id${appStoreId}`,
    androidUrl: `https://play.google.com/store/apps/details?id=${androidPackage}`,
    verification: createVerification('unconfirmed', SOURCES.unattributedFiles),
  };
}

function createOfficialSite(webUrl, source = SOURCES.entryCardGuide) {
  return { kind: 'immigration', webUrl, verification: createVerification('sourced', source) };
}

const ALL_DESTINATIONS = 'TH LA VN KR';

/** In display order within each country and kind. */
export const APP_LINKS = [
  createLinks('tdac', 'TH', {
    name: { ko: '태국 디지털 입국카드 (TDAC)', en: 'Thailand Digital Arrival Card' },
    description: {
      ko: '입국카드를 무료로 내는 공식 사이트예요.',
      en: 'The official site for the free arrival card.',
    },
    ...createOfficialSite('https://tdac.immigration.go.th'),
  }),
  createLinks('thim', 'TH', {
    kind: 'immigration',
    name: { ko: 'THIM', en: 'THIM' },
    description: {
      ko: '태국 이민국의 외국인용 앱이에요.',
      en: 'The Thai Immigration Bureau’s app for visitors.',
    },
    ...createStoreListing(6759272559, 'th.go.immigration.thim'),
  }),
  createLinks('ldif', 'LA', {
    name: { ko: '라오스 디지털 출입국 신고서 (LDIF)', en: 'Lao Digital Immigration Form' },
    description: {
      ko: '출입국 신고서를 무료로 내는 공식 사이트예요.',
      en: 'The official site for the free entry and exit forms.',
    },
    ...createOfficialSite(
      'https://immigration.gov.la/en/registration/arrival/arrival-info',
      SOURCES.houseOfJars,
    ),
  }),
  createLinks('evisa', 'LA', {
    name: { ko: '라오스 전자비자', en: 'Lao e-visa' },
    description: {
      ko: '비자가 필요할 때 신청하는 공식 사이트예요.',
      en: 'The official site to apply if you need a visa.',
    },
    ...createOfficialSite('https://laoevisa.gov.la'),
  }),
  createLinks('pre-arrival', 'VN', {
    name: { ko: '베트남 사전 입국 신고', en: 'Vietnam pre-arrival declaration' },
    description: {
      ko: '입국 정보를 무료로 미리 내는 공식 사이트예요.',
      en: 'The official site for the free declaration.',
    },
    ...createOfficialSite('https://prearrival.immigration.gov.vn'),
  }),
  createLinks('evisa', 'VN', {
    name: { ko: '베트남 전자비자', en: 'Vietnam e-visa' },
    description: {
      ko: '최대 90일 비자를 신청하는 공식 사이트예요.',
      en: 'The official site for a visa of up to 90 days.',
    },
    ...createOfficialSite('https://evisa.gov.vn'),
  }),
  createLinks('e-arrival', 'KR', {
    name: { ko: '한국 전자입국신고서', en: 'Korea e-Arrival Card' },
    description: {
      ko: '외국인이 입국신고서를 무료로 내는 공식 사이트예요.',
      en: 'The official site for visitors’ free arrival card.',
    },
    ...createOfficialSite('https://www.e-arrivalcard.go.kr'),
  }),
  createLinks('k-eta', 'KR', {
    kind: 'immigration',
    name: { ko: 'K-ETA', en: 'K-ETA' },
    description: {
      ko: '전자여행허가가 필요한지 확인하고 신청해요.',
      en: 'See if you need a travel authorization, and apply.',
    },
    webUrl: 'https://www.k-eta.go.kr',
    ...createStoreListing(1562976724, 'kr.go.keta'),
  }),
  createLinks('safe-travel', 'TH LA VN', {
    kind: 'travel',
    category: 'safety',
    name: { ko: '해외안전여행', en: 'Korea Safe Travel' },
    description: {
      ko: '외교부의 여행경보와 안전 공지를 받아요.',
      en: 'Safety alerts from Korea’s foreign ministry, in Korean.',
    },
    webUrl: 'https://www.0404.go.kr',
    ...createStoreListing(1469501110, 'kr.go.mofa.safetravel'),
  }),
  createLinks('google-maps', 'TH LA VN', {
    kind: 'travel',
    category: 'maps',
    name: { ko: '구글 지도', en: 'Google Maps' },
    description: {
      ko: '길을 찾고, 지도를 미리 내려받아 둘 수 있어요.',
      en: 'Find your way, and save maps for offline use.',
    },
    webUrl: 'https://maps.google.com',
    ...createStoreListing(585027354, 'com.google.android.apps.maps'),
  }),
  createLinks('naver-map', 'KR', {
    kind: 'travel',
    category: 'maps',
    name: { ko: '네이버 지도', en: 'Naver Map' },
    description: {
      ko: '도보와 대중교통 길찾기에 좋아요.',
      en: 'Walking and transit directions across Korea.',
    },
    webUrl: 'https://map.naver.com',
    ...createStoreListing(311867728, 'com.nhn.android.nmap'),
  }),
  createLinks('papago', 'TH VN KR', {
    kind: 'travel',
    category: 'translation',
    name: { ko: '파파고', en: 'Papago' },
    description: {
      ko: '대화와 사진 속 글자를 번역해요.',
      en: 'Translate speech and photos to and from Korean.',
    },
    webUrl: 'https://papago.naver.com',
    ...createStoreListing(1147874819, 'com.naver.labs.translator'),
  }),
  createLinks('google-translate', ALL_DESTINATIONS, {
    kind: 'travel',
    category: 'translation',
    name: { ko: '구글 번역', en: 'Google Translate' },
    description: {
      ko: '태국어, 라오어, 베트남어를 모두 번역해요.',
      en: 'Covers Thai, Lao, Vietnamese and Korean.',
    },
    webUrl: 'https://translate.google.com',
    ...createStoreListing(414706506, 'com.google.android.apps.translate'),
  }),
  createLinks('agoda', ALL_DESTINATIONS, {
    kind: 'travel',
    category: 'stays',
    name: { ko: '아고다', en: 'Agoda' },
    description: { ko: '호텔과 게스트하우스를 예약해요.', en: 'Book hotels and guesthouses.' },
    webUrl: 'https://www.agoda.com',
    ...createStoreListing(440676901, 'com.agoda.mobile.consumer'),
  }),
  createLinks('klook', ALL_DESTINATIONS, {
    kind: 'travel',
    category: 'tickets',
    name: { ko: '클룩', en: 'Klook' },
    description: {
      ko: '투어, 입장권, 공항 픽업을 예약해요.',
      en: 'Book tours, tickets and airport transfers.',
    },
    webUrl: 'https://www.klook.com',
    ...createStoreListing(961850126, 'com.klook'),
  }),
  createLinks('grab', 'TH VN', {
    kind: 'local',
    category: 'rides',
    name: { ko: '그랩', en: 'Grab' },
    description: {
      ko: '요금을 미리 보고 차를 부르거나 음식을 시켜요.',
      en: 'Rides with the fare shown first, and food delivery.',
    },
    webUrl: 'https://www.grab.com',
    ...createStoreListing(647268330, 'com.grabtaxi.passenger'),
  }),
  createLinks('bolt', 'TH', {
    kind: 'local',
    category: 'rides',
    name: { ko: '볼트', en: 'Bolt' },
    description: {
      ko: '그랩과 요금을 비교해 보기 좋은 차량 호출 앱이에요.',
      en: 'Another ride app, handy for comparing fares.',
    },
    webUrl: 'https://bolt.eu',
    ...createStoreListing(675033630, 'ee.mtakso.client'),
  }),
  createLinks('line', 'TH', {
    kind: 'local',
    category: 'messenger',
    name: { ko: '라인', en: 'LINE' },
    description: {
      ko: '태국 가게나 숙소와 연락할 때 쓰는 메신저예요.',
      en: 'The messenger that Thai shops and hotels use.',
    },
    webUrl: 'https://line.me',
    ...createStoreListing(443904275, 'jp.naver.line.android'),
  }),
  createLinks('line-man', 'TH', {
    kind: 'local',
    category: 'delivery',
    name: { ko: '라인맨', en: 'LINE MAN' },
    description: {
      ko: '동네 식당 음식을 배달시켜요.',
      en: 'Delivery from neighborhood restaurants.',
    },
    ...createStoreListing(1076238296, 'com.linecorp.linemanth'),
  }),
  createLinks('loca', 'LA', {
    kind: 'local',
    category: 'rides',
    name: { ko: '로카', en: 'LOCA' },
    description: {
      ko: '그랩이 없는 라오스에서 택시를 불러요.',
      en: 'Call a taxi in Laos, where Grab does not run.',
    },
    ...createStoreListing(1374380531, 'com.loca.passenger'),
  }),
  createLinks('lcr-ticket', 'LA', {
    kind: 'local',
    category: 'tickets',
    name: { ko: 'LCR 티켓', en: 'LCR Ticket' },
    description: {
      ko: '방비엥, 루앙프라방행 기차표를 예매해요.',
      en: 'Train tickets to Vang Vieng and Luang Prabang.',
    },
    ...createStoreListing(6444795307, 'com.cars.laosticket'),
    verification: createVerification('sourced', SOURCES.houseOfJars),
  }),
  createLinks('green-sm', 'LA VN', {
    kind: 'local',
    category: 'rides',
    name: { ko: '그린 SM', en: 'Green SM' },
    description: {
      ko: '전기 택시를 불러요. 예전 이름은 Xanh SM이에요.',
      en: 'Electric taxis, formerly called Xanh SM.',
    },
    ...createStoreListing(6446425595, 'com.gsm.customer'),
  }),
  createLinks('zalo', 'VN', {
    kind: 'local',
    category: 'messenger',
    name: { ko: '잘로', en: 'Zalo' },
    description: {
      ko: '베트남 가게나 기사와 연락할 때 쓰는 메신저예요.',
      en: 'The messenger that Vietnamese shops and drivers use.',
    },
    webUrl: 'https://zalo.me',
    ...createStoreListing(579523206, 'com.zing.zalo'),
  }),
  createLinks('be', 'VN', {
    kind: 'local',
    category: 'rides',
    name: { ko: 'Be', en: 'Be' },
    description: {
      ko: '오토바이와 차를 부르는 베트남 앱이에요.',
      en: 'A Vietnamese app for motorbike and car rides.',
    },
    ...createStoreListing(1440565902, 'xyz.be.customer'),
  }),
  createLinks('kakao-t', 'KR', {
    kind: 'local',
    category: 'rides',
    name: { ko: '카카오 T', en: 'Kakao T' },
    description: { ko: '전국에서 택시를 불러요.', en: 'Call a taxi across Korea.' },
    ...createStoreListing(981110422, 'com.kakao.taxi'),
  }),
  createLinks('kakaotalk', ALL_DESTINATIONS, {
    kind: 'local',
    category: 'messenger',
    name: { ko: '카카오톡', en: 'KakaoTalk' },
    description: {
      ko: '한국인이 운영하는 가게나 숙소에 문의할 때 써요.',
      en: 'The messenger for Korean friends and businesses.',
    },
    ...createStoreListing(362057947, 'com.kakao.talk'),
  }),
].flat();
