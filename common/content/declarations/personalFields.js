export const PERSONAL_FIELDS = {
  occupation: {
    key: 'occupation',
    label: { ko: '직업', en: 'Occupation' },
    portalLabel: 'Occupation',
    help: {
      ko: '영어로 짧게 쓰거나 목록에서 가까운 것을 고르세요. 회사원은 EMPLOYEE, 학생은 STUDENT, 자영업은 SELF EMPLOYED, 주부는 HOMEMAKER, 은퇴했다면 RETIRED예요.',
      en: 'A word or two is enough, such as ENGINEER, STUDENT or RETIRED. If the site shows a list, pick the closest.',
    },
    example: 'EMPLOYEE',
  },
  phoneCode: {
    key: 'phoneCode',
    label: { ko: '국가 번호', en: 'Country calling code' },
    portalLabel: 'Country Code',
    help: {
      ko: '여행하는 나라가 아니라 내 전화번호의 국가 번호예요. 한국 번호라면 82예요.',
      en: 'The calling code of your own number: 82 for Korea, 1 for the US and Canada, 44 for the UK.',
    },
    example: '82',
    inputType: 'phone',
    maxLength: 5,
  },
  phone: {
    key: 'phone',
    label: { ko: '전화번호', en: 'Phone number' },
    portalLabel: 'Phone Number',
    help: {
      ko: '여행 중에 연락받을 번호예요. 국가 번호와 맨 앞의 0은 빼세요. 010-1234-5678이면 1012345678이에요.',
      en: 'A number that reaches you on the trip. Leave out the country code and the leading 0.',
    },
    example: '1012345678',
    inputType: 'phone',
    maxLength: 24,
  },
  email: {
    key: 'email',
    label: { ko: '이메일', en: 'E-mail' },
    portalLabel: 'Email',
    help: {
      ko: '접수 확인 메일을 받을 주소예요. 여행 중에도 열 수 있는 주소를 쓰고, 메일이 안 오면 스팸함을 확인하세요.',
      en: 'Your confirmation goes here. Use an address you can open abroad, and check the spam folder if nothing comes.',
    },
    example: 'gilsoon@example.com',
    inputType: 'email',
  },
  visaNumber: {
    key: 'visaNumber',
    label: { ko: '비자 번호', en: 'Visa number' },
    portalLabel: 'Visa No.',
    help: {
      ko: '미리 받은 비자 스티커나 전자비자 승인서에 적힌 번호예요. 무비자로 입국하면 비워 두세요.',
      en: 'The number on your visa sticker or e-visa approval. Leave it blank if you enter without a visa.',
    },
    example: 'E1234567',
    isOptional: true,
  },
};
