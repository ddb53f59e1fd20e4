import { createVerification, SOURCES } from '../sources.js';
import { createTemplate } from './createTemplate.js';
import { PASSPORT_FIELDS } from './passportFields.js';
import { PERSONAL_FIELDS } from './personalFields.js';
import { TRIP_FIELDS } from './tripFields.js';

export const LAOS_DECLARATION = createTemplate({
  countryCode: 'LA',
  title: { ko: '라오스 입국 신고서', en: 'Laos arrival form' },
  portalName: 'Lao Digital Immigration Form (LDIF)',
  officialUrl: 'https://immigration.gov.la/en/registration/arrival/arrival-info',
  note: {
    ko: '출국할 때도 따로 한 번 더 내야 하고, 일부 국경에서는 종이 신고서를 받을 수 있어요.',
    en: 'You file again when you leave, and some crossings may still use paper cards.',
  },
  dateFormat: 'DD/MM/YYYY',
  isEnglishOnly: false,
  allowsNamePunctuation: true,
  filingWindow: {
    opensDaysBefore: 3,
    note: {
      ko: '도착 3일 전부터 내라는 자료와 3일 전까지 내라는 자료가 있어요. 딱 3일 전에 내면 안전해요.',
      en: 'Some sources say within 3 days of arrival, and one says at least 3 days ahead. Filing exactly 3 days before meets both.',
    },
    verification: createVerification('disputed', SOURCES.jetro, SOURCES.laoEmbassyParis),
  },
  exemptNationalities: ['LA'],
  exemptionText: {
    ko: '외국 여권으로 입국하는 사람이 내요. 여권 대신 국경 통행증을 쓰는 태국 국적자는 예외예요.',
    en: 'It is for holders of foreign passports. Thai citizens who use a border pass instead are exempt.',
  },
  exemptionVerification: createVerification('sourced', SOURCES.visaMundi),
  // The order is that of the paper card.
  fieldVerification: createVerification('unconfirmed'),
  wordingVerification: createVerification('unconfirmed'),
  fieldsBySection: {
    personal: [
      { ...PASSPORT_FIELDS.surname, portalLabel: 'Family Name' },
      PASSPORT_FIELDS.givenNames,
      PASSPORT_FIELDS.sex,
      PASSPORT_FIELDS.birthDate,
      {
        key: 'birthplace',
        label: { ko: '출생지', en: 'Place of birth' },
        portalLabel: 'Place of Birth',
        help: {
          ko: '태어난 도시를 영어로 쓰세요. 한국 여권에는 보통 적혀 있지 않아요.',
          en: 'Copy it from your passport, or give the city where you were born if it is not printed.',
        },
        example: 'SEOUL',
      },
      PASSPORT_FIELDS.nationality,
      PERSONAL_FIELDS.occupation,
    ],
    passport: [
      PASSPORT_FIELDS.number,
      PASSPORT_FIELDS.issueDate,
      PASSPORT_FIELDS.expiryDate,
      {
        key: 'passportIssuePlace',
        label: { ko: '여권 발급지', en: 'Place of issue' },
        portalLabel: 'Place of Issue',
        help: {
          ko: '여권을 발급받은 도시나 나라를 영어로 쓰세요.',
          en: 'The city or country where your passport was issued.',
        },
        example: 'SEOUL',
      },
    ],
    trip: [
      PERSONAL_FIELDS.visaNumber,
      TRIP_FIELDS.purpose,
      { ...TRIP_FIELDS.arrivalFlight, example: 'QV924' },
      { ...TRIP_FIELDS.originCountry, portalLabel: 'Traveling From' },
    ],
    stay: [
      {
        ...TRIP_FIELDS.address,
        portalLabel: 'Address in Lao PDR',
        example: '12 Setthathirath Road, Vientiane',
      },
      {
        ...PERSONAL_FIELDS.phone,
        help: {
          ko: '라오스에서 연락받을 번호를 국가 번호와 함께 쓰세요. 없다면 숙소 번호를 써요.',
          en: 'A number that reaches you in Laos, with its country code. Use your hotel’s if you have none.',
        },
        example: '+821012345678',
      },
    ],
    reference: [TRIP_FIELDS.arrivalDate, TRIP_FIELDS.departureDate, TRIP_FIELDS.accommodationName],
  },
});
