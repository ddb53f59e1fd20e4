import { createVerification, SOURCES } from '../sources.js';
import { createTemplate } from './createTemplate.js';
import { createOption, OTHER_OPTION } from './options.js';
import { PASSPORT_FIELDS } from './passportFields.js';
import { PERSONAL_FIELDS } from './personalFields.js';
import { TRIP_FIELDS } from './tripFields.js';

export const VIETNAM_DECLARATION = createTemplate({
  countryCode: 'VN',
  title: { ko: '베트남 사전 입국 신고', en: 'Vietnam arrival form' },
  portalName: 'Vietnam pre-arrival declaration',
  officialUrl: 'https://prearrival.immigration.gov.vn',
  note: {
    ko: '비자와는 별개예요. 사이트에서 안내 사항에 동의하고 이메일로 받은 인증 번호를 입력하면 QR 코드가 나와요. 여권 사진은 올리지 않아도 돼요.',
    en: 'This is not a visa. On the site you accept a notice and enter a code sent by e-mail, then get a QR code. The passport image is optional.',
  },
  dateFormat: 'DD/MM/YYYY',
  isEnglishOnly: false,
  allowsNamePunctuation: true,
  singleNameKey: 'givenNames',
  filingWindow: {
    opensDaysBefore: 2,
    note: {
      ko: '안내문에는 3일이라고 나오지만, 사이트에서는 도착 2일 전부터 접수돼요.',
      en: 'Notices say three days, but the site accepts it from 2 days before you arrive.',
    },
    verification: createVerification('sourced', SOURCES.entryCardGuide),
  },
  exemptNationalities: ['VN'],
  exemptionText: {
    ko: '외국인에게 의무라는 안내와 주요 공항에서 권장한다는 안내가 엇갈려요. 미리 내 두는 편이 안전해요.',
    en: 'One embassy calls it mandatory for foreign visitors, and another only recommends it at the main airports. It is safest to file.',
  },
  exemptionVerification: createVerification('disputed', SOURCES.entryCardGuide, SOURCES.vizaForms),
  fieldVerification: createVerification('sourced', SOURCES.vizaForms),
  wordingVerification: createVerification('unconfirmed'),
  fieldsBySection: {
    arrival: [TRIP_FIELDS.arrivalDate],
    passport: [
      {
        key: 'passportType',
        label: { ko: '여권 종류', en: 'Passport type' },
        portalLabel: 'Passport Type',
        help: {
          ko: '표지에 외교관이나 관용이라고 적혀 있지 않다면 일반 여권이에요.',
          en: 'Yours is an ordinary passport unless the cover says diplomatic or official.',
        },
        example: 'Ordinary',
        inputType: 'choice',
        options: [
          createOption('Ordinary', '일반'),
          createOption('Official', '관용'),
          createOption('Diplomatic', '외교관'),
          OTHER_OPTION,
        ],
      },
      PASSPORT_FIELDS.number,
      PASSPORT_FIELDS.expiryDate,
      PASSPORT_FIELDS.sex,
      { ...PASSPORT_FIELDS.surname, isOptional: true },
      PASSPORT_FIELDS.givenNames,
      PASSPORT_FIELDS.birthDate,
      PASSPORT_FIELDS.nationality,
    ],
    contact: [
      PERSONAL_FIELDS.phoneCode,
      PERSONAL_FIELDS.phone,
      {
        ...PERSONAL_FIELDS.email,
        help: {
          ko: '제출할 때 이 주소로 인증 번호가 와요. 그 자리에서 열어 볼 수 있는 주소를 쓰세요.',
          en: 'The site sends a code here before it accepts the form, so use an address you can open right away.',
        },
      },
    ],
    visa: [
      {
        key: 'visaType',
        label: { ko: '비자 종류', en: 'Visa type' },
        portalLabel: 'Visa Type',
        help: {
          ko: '한국 여권으로 45일 이내 무비자 여행을 한다면 비자 면제(exemption) 항목을 고르세요. 비자나 거주증이 있다면 그 종류를 골라요.',
          en: 'Choose the exemption if you enter without a visa. Otherwise pick the visa or residence card you hold.',
        },
        example: 'Visa exemption',
        inputType: 'choice',
        options: [
          createOption('Visa exemption', '무비자'),
          createOption('E-visa', '전자비자'),
          createOption('Visa', '일반 비자'),
          createOption('Residence card', '거주증'),
          OTHER_OPTION,
        ],
      },
      {
        ...PERSONAL_FIELDS.visaNumber,
        help: {
          ko: '비자나 거주증이 있다면 꼭 써야 해요. 신청 접수 번호가 아니라 발급된 문서의 번호예요. 무비자라면 사이트 안내를 따르세요.',
          en: 'Required with a visa or residence card: use the number on the document, not your application code. Without one, follow the site’s prompt.',
        },
      },
      {
        key: 'visaIssueDate',
        label: { ko: '비자 발급일', en: 'Visa issue date' },
        portalLabel: 'Date of Issue',
        help: {
          ko: '여권이 아니라 비자나 거주증이 발급된 날짜예요. 무비자라면 비워 두세요.',
          en: 'When your visa or residence card was issued, not your passport. Leave it blank if you have neither.',
        },
        example: '2027-02-20',
        inputType: 'date',
        isOptional: true,
      },
      {
        key: 'visaExpiryDate',
        label: { ko: '비자 만료일', en: 'Visa expiry date' },
        portalLabel: 'Date of Expiry',
        help: {
          ko: '비자나 거주증이 있다면 유효 기간의 마지막 날을 꼭 쓰세요. 무비자라면 사이트 안내를 따르세요.',
          en: 'Required with a visa or residence card: its last valid day. Without one, follow the site’s prompt.',
        },
        example: '2027-05-30',
        inputType: 'date',
        isOptional: true,
      },
      {
        key: 'visaIssuePlace',
        label: { ko: '비자 발급 기관', en: 'Visa issued by' },
        portalLabel: 'Place of Issue',
        help: {
          ko: '비자에 적힌 발급 기관이에요. 전자비자는 베트남 출입국관리국에서 발급해요.',
          en: 'The office named on your visa. E-visas come from the Vietnam Immigration Department.',
        },
        example: 'Immigration Department',
        isOptional: true,
      },
    ],
    trip: [
      TRIP_FIELDS.originCountry,
      TRIP_FIELDS.purpose,
      TRIP_FIELDS.arrivalMode,
      { ...TRIP_FIELDS.arrivalFlight, example: 'VN431' },
      {
        key: 'borderGate',
        label: { ko: '입국 공항·국경', en: 'Airport or border gate' },
        portalLabel: 'Border Gate',
        help: {
          ko: '입국 심사를 받는 곳이에요. 하노이는 Noi Bai, 호치민은 Tan Son Nhat, 나트랑은 Cam Ranh 공항이에요.',
          en: 'Where you pass immigration. Hanoi’s airport is Noi Bai, Ho Chi Minh City’s is Tan Son Nhat and Nha Trang’s is Cam Ranh.',
        },
        example: 'Da Nang International Airport',
      },
    ],
    stay: [
      {
        ...TRIP_FIELDS.accommodationType,
        options: [
          createOption('Hotel', '호텔'),
          createOption('Residential', '일반 주택', 'Private home'),
          OTHER_OPTION,
        ],
      },
      {
        key: 'province',
        label: { ko: '성·시', en: 'Province or city' },
        portalLabel: 'Province/City',
        help: {
          ko: '2025년에 행정 구역이 합쳐져서 예약 확인서와 다를 수 있어요. 호이안은 Da Nang, 나트랑은 Khanh Hoa, 푸꾸옥은 An Giang에서 찾아보세요.',
          en: 'Provinces merged in 2025, so your booking may show an old name. Look for Hoi An under Da Nang, Nha Trang under Khanh Hoa and Phu Quoc under An Giang.',
        },
        example: 'Da Nang',
      },
      {
        key: 'ward',
        label: { ko: '동 (프엉)', en: 'Ward' },
        portalLabel: 'Ward/Commune',
        help: {
          ko: '주소에서 Phường, Xã, Ward가 붙은 부분이에요. 목록에 없으면 숙소에 바뀐 이름을 물어보세요.',
          en: 'The part of the address marked Phường, Xã or Ward. If it is not listed, ask your host for its current name.',
        },
        example: 'An Hai',
      },
      { ...TRIP_FIELDS.address, example: '123 Vo Nguyen Giap' },
      {
        key: 'workplace',
        label: { ko: '근무처', en: 'Workplace' },
        portalLabel: 'Workplace',
        help: {
          ko: '베트남에서 일하거나 출장으로 방문하는 회사예요. 관광이라면 비워 두세요.',
          en: 'The company you will work at or visit in Vietnam. Leave it blank for a holiday.',
        },
        example: 'ABC Vietnam Co., Ltd.',
        isOptional: true,
      },
      TRIP_FIELDS.departureDate,
    ],
    reference: [PASSPORT_FIELDS.issueDate, TRIP_FIELDS.accommodationName],
  },
});
