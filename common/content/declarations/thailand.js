import { createVerification, SOURCES } from '../sources.js';
import { createTemplate } from './createTemplate.js';
import { createOption, OTHER_OPTION, YES_NO_OPTIONS } from './options.js';
import { BINARY_SEX_OPTIONS, PASSPORT_FIELDS } from './passportFields.js';
import { PERSONAL_FIELDS } from './personalFields.js';
import { TRIP_FIELDS } from './tripFields.js';

const transportField = {
  portalLabel: 'Mode of Transport',
  help: {
    ko: '일반 항공권으로 탄다면 저비용 항공사도 Commercial Flight예요. 사이트의 목록은 바로 앞에서 고른 방법에 따라 바뀌어요.',
    en: 'Any airline ticket, budget or not, is a Commercial Flight. The site’s list changes with the mode you picked just before.',
  },
  example: 'Commercial Flight',
  inputType: 'choice',
  options: [
    createOption('Commercial Flight', '일반 항공편'),
    createOption('Car', '자동차'),
    createOption('Train', '기차'),
    createOption('Cruise', '크루즈'),
    OTHER_OPTION,
  ],
};

export const THAILAND_DECLARATION = createTemplate({
  countryCode: 'TH',
  title: { ko: '태국 입국카드', en: 'Thailand arrival card' },
  portalName: 'Thailand Digital Arrival Card (TDAC)',
  officialUrl: 'https://tdac.immigration.go.th',
  note: {
    ko: '영어로만 쓸 수 있고, 한 번에 10명까지 낼 수 있어요. 이름, 여권 번호, 국적, 생년월일은 제출 후에 고칠 수 없어서 틀리면 새로 내야 해요.',
    en: 'Answer in English, for up to 10 travelers at once. A mistake in a name, passport number, nationality or birth date means filing a new card.',
  },
  dateFormat: 'YYYY/MM/DD',
  isEnglishOnly: true,
  allowsNamePunctuation: false,
  filingWindow: {
    opensDaysBefore: 2,
    note: {
      ko: '도착 2일 전부터 낼 수 있어요. 3일 전부터 접수된다는 자료도 있어요.',
      en: 'File from 2 days before you arrive. One source says the site accepts it 3 days before.',
    },
    verification: createVerification('disputed', SOURCES.readyPort, SOURCES.entryCardGuide),
  },
  exemptNationalities: ['TH'],
  exemptionText: {
    ko: '태국 국적자는 내지 않아요. 외국인은 아이도 한 명씩 모두 필요해요.',
    en: 'Thai citizens do not file. Every foreign visitor needs one, children too.',
  },
  exemptionVerification: createVerification('sourced', SOURCES.readyPort),
  fieldVerification: createVerification(
    'sourced',
    SOURCES.entryCardGuide,
    SOURCES.readyPort,
    SOURCES.vizaForms,
  ),
  wordingVerification: createVerification('unconfirmed'),
  fieldsBySection: {
    passport: [
      { ...PASSPORT_FIELDS.surname, portalLabel: 'Family Name' },
      {
        ...PASSPORT_FIELDS.givenNames,
        label: { ko: '이름', en: 'First name' },
        portalLabel: 'First Name',
        help: {
          ko: '성을 뺀 영문 이름이에요. 영문자와 띄어쓰기만 쓸 수 있어서 GIL-SOON은 GIL SOON으로 써요.',
          en: 'Your given names as on your passport. The site takes only letters and spaces, so GIL-SOON becomes GIL SOON.',
        },
      },
      {
        key: 'middleName',
        label: { ko: '미들 네임', en: 'Middle name' },
        portalLabel: 'Middle Name',
        help: {
          ko: '한국 이름에는 없으니 비워 두세요. 이름의 두 번째 글자를 여기에 나눠 쓰지 않아요.',
          en: 'Autofill puts all your given names in First name. If you move a middle name here, remove it there. Korean names have none.',
        },
        example: 'MARIE',
        isOptional: true,
        maxLength: 60,
      },
      { ...PASSPORT_FIELDS.number, portalLabel: 'Passport No.' },
      { ...PASSPORT_FIELDS.nationality, portalLabel: 'Nationality/Citizenship' },
      PASSPORT_FIELDS.birthDate,
      {
        ...PASSPORT_FIELDS.sex,
        options: [
          ...BINARY_SEX_OPTIONS,
          { ...createOption('Undefined', '미지정', 'Unspecified'), passportValue: 'X' },
        ],
      },
    ],
    personal: [
      PERSONAL_FIELDS.occupation,
      PERSONAL_FIELDS.visaNumber,
      {
        key: 'residenceCountry',
        label: { ko: '거주 국가', en: 'Country of residence' },
        portalLabel: 'Country/Territory of Residence',
        help: {
          ko: '지금 살고 있는 나라예요. 해외에 산다면 국적과 달라도 괜찮아요.',
          en: 'The country you live in now. It can differ from your nationality.',
        },
        example: 'KOR',
        inputType: 'country',
      },
      {
        key: 'residenceCity',
        label: { ko: '거주 도시', en: 'City of residence' },
        portalLabel: 'City/State of Residence',
        help: {
          ko: '거주 국가를 먼저 고르면 목록이 나와요. 사는 도시가 없으면 GYEONGGI처럼 도 이름으로 찾아보세요.',
          en: 'The list appears once you pick the country. If your city is missing, try your state or province.',
        },
        example: 'SEOUL',
      },
      { ...PERSONAL_FIELDS.phoneCode, portalLabel: 'Phone No. (Code)' },
      { ...PERSONAL_FIELDS.phone, portalLabel: 'Phone No.' },
    ],
    arrival: [
      TRIP_FIELDS.arrivalDate,
      { ...TRIP_FIELDS.originCountry, portalLabel: 'Country/Territory where you Boarded' },
      {
        ...TRIP_FIELDS.purpose,
        example: 'Holiday',
        options: [
          createOption('Holiday', '관광·휴가'),
          createOption('Business', '출장'),
          createOption('Meeting', '회의'),
          createOption('Education', '유학'),
          createOption('Employment', '취업'),
          OTHER_OPTION,
        ],
      },
      TRIP_FIELDS.arrivalMode,
      {
        ...transportField,
        key: 'arrivalTransport',
        label: { ko: '입국 교통편', en: 'Arrival transport' },
      },
      TRIP_FIELDS.arrivalFlight,
    ],
    departure: [
      TRIP_FIELDS.departureDate,
      TRIP_FIELDS.departureMode,
      {
        ...transportField,
        key: 'departureTransport',
        label: { ko: '출국 교통편', en: 'Departure transport' },
        isOptional: true,
      },
      TRIP_FIELDS.departureFlight,
    ],
    stay: [
      {
        key: 'isTransit',
        label: { ko: '환승 여부', en: 'In transit' },
        portalLabel: 'I am a transit passenger',
        help: {
          ko: '태국에서 묵지 않고 바로 떠날 때만 체크하세요. 하룻밤이라도 묵는다면 숙소 정보를 써요.',
          en: 'Tick this only if you leave without staying in Thailand. For even one night, fill in your accommodation.',
        },
        example: 'No',
        inputType: 'choice',
        options: YES_NO_OPTIONS,
        isOptional: true,
      },
      {
        ...TRIP_FIELDS.accommodationType,
        options: [
          createOption('Hotel', '호텔'),
          createOption('Youth Hostel', '호스텔'),
          createOption('Guest House', '게스트하우스'),
          createOption("Friend's House", '지인 집'),
          createOption('Apartment', '아파트·콘도'),
          OTHER_OPTION,
        ],
      },
      {
        key: 'province',
        label: { ko: '주 (짱왓)', en: 'Province' },
        portalLabel: 'Province',
        help: {
          ko: '숙소가 있는 주예요. 파타야는 CHON BURI, 코사무이는 SURAT THANI에 속해요.',
          en: 'The province of your stay. Pattaya is in CHON BURI, and Ko Samui is in SURAT THANI.',
        },
        example: 'BANGKOK',
      },
      {
        key: 'district',
        label: { ko: '구·군', en: 'District' },
        portalLabel: 'District, Area',
        help: {
          ko: '주소에서 주 이름 바로 앞에 나와요. 방콕에서는 Khet, 다른 곳에서는 Amphoe라고 해요.',
          en: 'It comes just before the province in an address, and is called Khet in Bangkok and Amphoe elsewhere.',
        },
        example: 'BANG RAK',
        isOptional: true,
      },
      {
        key: 'subdistrict',
        label: { ko: '동·면', en: 'Subdistrict' },
        portalLabel: 'Sub-District, Sub-Area',
        help: {
          ko: '주소에서 구·군 바로 앞에 나와요. 방콕에서는 Khwaeng, 다른 곳에서는 Tambon이라고 해요.',
          en: 'It comes just before the district in an address, and is called Khwaeng in Bangkok and Tambon elsewhere.',
        },
        example: 'SI LOM',
        isOptional: true,
      },
      {
        key: 'postcode',
        label: { ko: '우편번호', en: 'Postcode' },
        portalLabel: 'Post Code',
        help: {
          ko: '우리 집이 아니라 숙소의 우편번호예요. 숙소 주소 끝에 있는 숫자 5자리를 쓰세요.',
          en: 'The five digits at the end of your Thai address, not your postcode at home.',
        },
        example: '10500',
        isOptional: true,
        maxLength: 5,
      },
      { ...TRIP_FIELDS.address, example: '123 SILOM ROAD' },
    ],
    health: [
      {
        key: 'visitedCountries',
        label: { ko: '최근 2주간 머문 나라', en: 'Countries in the last two weeks' },
        portalLabel: 'Countries/Territories where you stayed within two weeks before arrival',
        help: {
          ko: '살고 있는 나라까지 모두 고르세요. 한국에만 있었다면 KOR 하나예요. 고른 나라에 따라 건강 질문이 더 나올 수 있어요.',
          en: 'List them all, including the one you live in. Some countries bring up extra health questions.',
        },
        example: 'KOR',
        maxLength: 200,
      },
    ],
    contact: [PERSONAL_FIELDS.email],
    reference: [
      PASSPORT_FIELDS.issueDate,
      PASSPORT_FIELDS.expiryDate,
      TRIP_FIELDS.accommodationName,
    ],
  },
});
