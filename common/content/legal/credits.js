import { ISC_TEXT, MIT_TEXT, OFL_TEXT } from './licenseTexts.js';

const MIT = { name: 'MIT', text: MIT_TEXT };
const ISC = { name: 'ISC', text: ISC_TEXT };
const OFL = { name: 'OFL 1.1', text: OFL_TEXT };
const CC_BY = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const APACHE = { name: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' };

const createCredit = (name, notice, license = MIT) => ({ name, notice, license });

export const CREDIT_GROUPS = [
  {
    illustration: 'framed-picture',
    heading: { ko: '글꼴과 그림', en: 'Type and pictures' },
    credits: [
      createCredit('Pretendard', '© 2021 Kil Hyung-jin, with Reserved Font Name Pretendard', OFL),
      createCredit('Noto Sans Thai, Noto Sans Lao', '© 2022 The Noto Project Authors', OFL),
      createCredit('Fluent Emoji', '© Microsoft Corporation'),
      createCredit('circle-flags', '© 2026 HatScripts'),
      createCredit('Ionicons', '© 2015-present Ionic'),
    ],
  },
  {
    illustration: 'world-map',
    heading: { ko: '데이터', en: 'Data' },
    note: {
      ko: '도시는 일부만 골랐고 몇몇 이름을 바꿨어요. 예보 수치는 반올림해서 보여 줘요.',
      en: 'We selected the cities and changed some names. Forecast figures are rounded.',
    },
    credits: [
      createCredit('GeoNames', 'https://www.geonames.org', CC_BY),
      createCredit('Open-Meteo', 'https://open-meteo.com', CC_BY),
      createCredit('libphonenumber', '© The Libphonenumber Authors', APACHE),
    ],
  },
  {
    illustration: 'speaking-head',
    heading: { ko: '회화 문장', en: 'Phrases' },
    note: {
      ko: '회화 문장과 도움말은 AI 모델이 썼고, 아직 원어민 검수를 받지 않았어요. 서버의 음성은 eSpeak NG로 만들어요.',
      en: 'Phrases and help texts are model-written, and not yet reviewed by native speakers. Our server’s voice is made with eSpeak NG.',
    },
    credits: [],
  },
  {
    illustration: 'puzzle-piece',
    heading: { ko: '주요 라이브러리', en: 'Main libraries' },
    credits: [
      createCredit('React, React Native', '© Meta Platforms, Inc. and affiliates'),
      createCredit('Expo', '© 2015-present 650 Industries, Inc.'),
      createCredit('Expo Vector Icons', '© 2015 Joel Arvidsson, © 2020 650 Industries'),
      createCredit('React Navigation', '© 2017 React Navigation Contributors'),
      createCredit('Reanimated, Gesture Handler, Screens', '© 2016, 2018 Software Mansion'),
      createCredit('Async Storage, NetInfo', '© 2015-present Facebook, Inc.'),
      createCredit('Bottom Sheet, Portal', '© 2020 Mo Gorhom'),
      createCredit('DateTimePicker', '© 2019 React Native Community'),
      createCredit('FlashList', '© 2022-present Shopify Inc.'),
      createCredit('Keyboard Controller', '© 2021 Kiryl Ziusko'),
      createCredit('React Native Maps', '© 2015 Airbnb'),
      createCredit('React Native SVG', '© 2015-2016 Horcrux'),
      createCredit('Safe Area Context', '© 2019 Th3rd Wave'),
      createCredit('Toast Message', '© 2019 Calin Tamas'),
      createCredit('TanStack Query', '© 2021-present Tanner Linsley'),
      createCredit('React Hook Form', '© 2019-present Beier(Bill) Luo'),
      createCredit('Zustand', '© 2019 Paul Henschel'),
      createCredit('Zod', '© 2025 Colin McDonnell'),
      createCredit('i18next, react-i18next', '© 2011-present, 2015-present i18next'),
      createCredit('i18n-iso-countries', '© 2016 widdix GmbH'),
      createCredit('intl-pluralrules', '© 2015-2018 Eemeli Aro', ISC),
      createCredit('big.js', '© 2025 Michael Mclaughlin'),
      createCredit('Day.js', '© 2018-present iamkun'),
      createCredit('es-hangul', '© 2024 Viva Republica, Inc'),
      createCredit('jwt-decode', '© 2015 Auth0, Inc.'),
      createCredit('libphonenumber-js', '© 2016 @catamphetamine'),
      createCredit('PartySocket', '© 2010-2012 Joe Walnes'),
      createCredit('ts-fsrs', '© 2026 Open Spaced Repetition'),
    ],
  },
];
