import { createOption } from './options.js';

export const BINARY_SEX_OPTIONS = [
  { ...createOption('Female', '여성'), passportValue: 'F' },
  { ...createOption('Male', '남성'), passportValue: 'M' },
];

export const PASSPORT_FIELDS = {
  surname: {
    key: 'surname',
    label: { ko: '성', en: 'Family name' },
    portalLabel: 'Surname',
    help: {
      ko: '여권의 Surname 아래에 적힌 영문 성이에요. 항공권과 철자가 같은지도 확인하세요.',
      en: 'The name under Surname on your passport. If it has accents, use the spelling in the two lines at the bottom of the photo page.',
    },
    example: 'HONG',
    maxLength: 60,
    passportKey: 'surname',
  },
  givenNames: {
    key: 'givenNames',
    label: { ko: '이름', en: 'Given names' },
    portalLabel: 'Given Name',
    help: {
      ko: '성을 뺀 영문 이름이에요. 여권에 GIL SOON처럼 띄어져 있으면 똑같이 띄어 쓰세요.',
      en: 'Everything under Given names on your passport, in the same order and with the same spaces. Leave out titles such as Mr or Dr.',
    },
    example: 'GILSOON',
    maxLength: 60,
    passportKey: 'givenNames',
  },
  number: {
    key: 'passportNumber',
    label: { ko: '여권 번호', en: 'Passport number' },
    portalLabel: 'Passport Number',
    help: {
      ko: '사진이 있는 면의 오른쪽 위에 있어요. 2021년 12월 이후에 나온 한국 여권은 중간에도 영문자가 있으니 숫자와 헷갈리지 않게 확인하세요.',
      en: 'Look in the top right corner of the photo page. Korean passports issued since December 2021 have a second letter among the digits, so read it carefully.',
    },
    example: 'M123A4567',
    passportKey: 'number',
  },
  nationality: {
    key: 'nationality',
    label: { ko: '국적', en: 'Nationality' },
    portalLabel: 'Nationality',
    help: {
      ko: '사는 곳이 아니라 여권에 적힌 국적이에요. 대한민국은 KOR 또는 Republic of Korea예요. Democratic이 붙은 PRK는 북한이니 주의하세요.',
      en: 'The nationality on your passport, wherever you live. South Korea is KOR or Republic of Korea; PRK, with Democratic in its name, is North Korea.',
    },
    example: 'KOR',
    inputType: 'country',
    passportKey: 'nationality',
  },
  birthDate: {
    key: 'birthDate',
    label: { ko: '생년월일', en: 'Date of birth' },
    portalLabel: 'Date of Birth',
    help: {
      ko: '음력이나 실제 생일이 달라도 여권에 적힌 날짜를 쓰세요. 연, 월, 일 순서는 예시와 같아요.',
      en: 'Use the date printed on your passport. The example shows the order of year, month and day.',
    },
    example: '1991-03-14',
    inputType: 'date',
    passportKey: 'birthDate',
  },
  sex: {
    key: 'sex',
    label: { ko: '성별', en: 'Sex' },
    portalLabel: 'Gender',
    help: {
      ko: '여권에 적힌 대로 고르세요. F는 여성, M은 남성이에요. X라면 사이트에 별도 항목이 있는지 확인하세요.',
      en: 'Match your passport: F is female and M is male. If yours shows X, look for a third choice on the site.',
    },
    example: 'Female',
    inputType: 'choice',
    options: BINARY_SEX_OPTIONS,
    passportKey: 'sex',
  },
  issueDate: {
    key: 'passportIssueDate',
    label: { ko: '여권 발급일', en: 'Passport issue date' },
    portalLabel: 'Date of Issue',
    help: {
      ko: '여권의 Date of issue에 적힌 날짜예요. 재발급을 받았다면 지금 들고 가는 여권을 보세요.',
      en: 'Printed under Date of issue. If you have renewed your passport, use the one you are traveling with.',
    },
    example: '2023-05-22',
    inputType: 'date',
    passportKey: 'issueDate',
  },
  expiryDate: {
    key: 'passportExpiryDate',
    label: { ko: '여권 만료일', en: 'Passport expiry date' },
    portalLabel: 'Date of Expiry',
    help: {
      ko: '여권의 Date of expiry에 적힌 날짜예요. 도착일에 6개월이 남지 않으면 탑승이나 입국이 거절될 수 있어요.',
      en: 'Printed under Date of expiry. With under six months left on arrival, you may be refused boarding or entry.',
    },
    example: '2033-05-22',
    inputType: 'date',
    passportKey: 'expiryDate',
  },
};
