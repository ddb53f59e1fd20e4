import { createVerification, SOURCES } from '../sources.js';
import { createTemplate } from './createTemplate.js';
import { AIR_OPTION, SEA_OPTION } from './options.js';
import { PASSPORT_FIELDS } from './passportFields.js';
import { PERSONAL_FIELDS } from './personalFields.js';
import { TRIP_FIELDS } from './tripFields.js';

const verification = createVerification('sourced', SOURCES.entryCardGuide, SOURCES.vizaForms);

export const KOREA_DECLARATION = createTemplate({
  countryCode: 'KR',
  title: { ko: '한국 전자입국신고서', en: 'Korea arrival card' },
  portalName: 'Korea e-Arrival Card',
  officialUrl: 'https://www.e-arrivalcard.go.kr',
  note: {
    ko: '사이트에서 약관에 먼저 동의하고, 마지막에 입력한 내용을 확인해요.',
    en: 'The site asks for your consent first, and has you confirm your answers at the end.',
  },
  dateFormat: 'YYYY-MM-DD',
  isEnglishOnly: false,
  allowsNamePunctuation: true,
  filingWindow: {
    opensDaysBefore: 2,
    note: {
      ko: '한국 시각으로 도착 2일 전부터 낼 수 있고, 제출하고 72시간이 지나면 만료돼요.',
      en: 'File from 2 days before you arrive, Korean time. The card expires 72 hours after you submit it.',
    },
    verification,
  },
  exemptNationalities: ['KR'],
  exemptionText: {
    ko: '대한민국 국민, 외국인 등록을 마친 사람, K-ETA로 입국하는 사람은 내지 않아요.',
    en: 'Korean citizens, registered foreign residents and visitors with a K-ETA do not file.',
  },
  exemptionVerification: verification,
  fieldVerification: verification,
  wordingVerification: createVerification('unconfirmed'),
  fieldsBySection: {
    contact: [
      {
        ...PERSONAL_FIELDS.email,
        help: {
          ko: '여행 중에도 열 수 있는 주소를 쓰세요. 사이트에서는 같은 주소를 두 번 입력해요.',
          en: 'Use an address you can open while traveling. The site asks for it twice, so paste it in both boxes.',
        },
      },
    ],
    passport: [
      PASSPORT_FIELDS.surname,
      PASSPORT_FIELDS.givenNames,
      PASSPORT_FIELDS.birthDate,
      { ...PASSPORT_FIELDS.nationality, example: 'USA' },
      PASSPORT_FIELDS.sex,
      PASSPORT_FIELDS.number,
      PASSPORT_FIELDS.expiryDate,
      {
        key: 'militaryId',
        label: { ko: '미군 신분증 번호', en: 'US military ID' },
        portalLabel: 'US Military ID',
        help: {
          ko: '미군 신분증이 있는 사람만 써요. 해당하지 않으면 비워 두세요.',
          en: 'Only for holders of a US military ID card. Everyone else leaves it blank.',
        },
        example: '1234567890',
        isOptional: true,
      },
    ],
    arrival: [
      { ...TRIP_FIELDS.arrivalMode, options: [AIR_OPTION, SEA_OPTION] },
      TRIP_FIELDS.arrivalDate,
      { ...TRIP_FIELDS.arrivalFlight, portalLabel: 'Flight No./Ship Name' },
      {
        ...TRIP_FIELDS.originCountry,
        help: {
          ko: '한국행 비행기나 배를 타는 나라예요. 국적과 달라도 괜찮아요.',
          en: 'The country where you board your flight or ship to Korea.',
        },
        example: 'THA',
        isOptional: true,
      },
      {
        key: 'originCity',
        label: { ko: '출발 도시', en: 'City you come from' },
        portalLabel: 'City of Departure',
        help: {
          ko: '한국행 비행기나 배를 타는 도시예요. 항공권의 출발지를 보세요.',
          en: 'The city where you board your flight or ship to Korea, as on your ticket.',
        },
        example: 'BANGKOK',
        isOptional: true,
      },
    ],
    departure: [
      { ...TRIP_FIELDS.departureMode, options: [AIR_OPTION, SEA_OPTION], isOptional: false },
      { ...TRIP_FIELDS.departureDate, isOptional: false },
      { ...TRIP_FIELDS.departureFlight, portalLabel: 'Flight No./Ship Name' },
      {
        key: 'nextCountry',
        label: { ko: '다음 행선 국가', en: 'Next country' },
        portalLabel: 'Next Destination Country',
        help: {
          ko: '한국을 떠나서 가는 나라예요. 집으로 돌아간다면 사는 나라를 고르세요.',
          en: 'Where you go after Korea. If you are heading home, pick the country you live in.',
        },
        example: 'USA',
        inputType: 'country',
        isOptional: true,
      },
      {
        key: 'nextCity',
        label: { ko: '다음 행선 도시', en: 'Next city' },
        portalLabel: 'Next Destination City',
        help: {
          ko: '한국을 떠나는 비행기나 배가 도착하는 도시예요.',
          en: 'The city where your flight or ship out of Korea arrives.',
        },
        example: 'SEATTLE',
        isOptional: true,
      },
    ],
    stay: [
      { ...TRIP_FIELDS.purpose, portalLabel: 'Purpose of Visit' },
      PERSONAL_FIELDS.occupation,
      {
        ...TRIP_FIELDS.address,
        portalLabel: 'Address in Korea',
        example: '123 Toegye-ro, Jung-gu, Seoul',
      },
      {
        ...PERSONAL_FIELDS.phone,
        label: { ko: '한국 내 연락처', en: 'Phone number in Korea' },
        portalLabel: 'Contact Number in Korea',
        help: {
          ko: '한국에서 연락받을 번호예요. 한국 번호가 없다면 숙소나 초대한 사람의 번호를 쓰세요.',
          en: 'A number that reaches you in Korea. Use your hotel’s or host’s if you have none.',
        },
        example: '0212345678',
      },
    ],
    reference: [PASSPORT_FIELDS.issueDate, TRIP_FIELDS.accommodationName],
  },
});
