import { ATTRACTION_ICONS } from '@majung/common/content/attractionIcons.js';
import { getCountryName } from '@majung/common/rules/countryNames.js';
import { EMERGENCY_KINDS, VISA_REQUIREMENTS } from '@majung/common/schemas/countryInfoSchemas.js';
import { describeVisaRule } from '../../../utils/describeVisaRule.js';
import { joinLabels } from '../../../utils/joinLabels.js';
import Flag from '../../ui/Flag.js';
import Illustration from '../../ui/Illustration.js';
import AttractionIconField from '../fields/AttractionIconField.js';
import ListField from '../fields/ListField.js';
import NationalityField from '../fields/NationalityField.js';
import PlainTextField from '../fields/PlainTextField.js';
import PlugTypesField from '../fields/PlugTypesField.js';
import {
  defineChoice,
  defineInteger,
  defineLocalizedText,
  defineParagraph,
  defineSwitch,
  defineText,
  defineUrl,
  defineVerification,
  LITERAL_INPUT,
  OPTIONAL,
} from './fieldDefinitions.js';

const defineDialNumber = (name, props) => defineText(name, { inputMode: 'tel', ...props });

const NOTE_FIELD = defineParagraph('note', OPTIONAL);
const TIME_ZONES_FIELD = {
  name: 'timeZones',
  component: ListField,
  itemComponent: PlainTextField,
  blankItem: '',
  ...LITERAL_INPUT,
};
// The decimal keypad has no minus sign.
const POSITION_FIELDS = ['lat', 'lng'].map((name) =>
  defineText(name, { keyboardType: 'numbers-and-punctuation' }),
);

export const COUNTRY_PARTS = {
  newCountry: {
    fields: [defineParagraph('visaText'), defineUrl('visaUrl', OPTIONAL), TIME_ZONES_FIELD],
  },
  visa: {
    illustration: 'passport-control',
    summarizeData: ({ visaUrl }) => visaUrl,
    fields: [
      defineParagraph('visaText'),
      defineUrl('visaUrl', OPTIONAL),
      defineVerification('visaVerification'),
    ],
  },
  visaRules: {
    illustration: 'globe-showing-asia-australia',
    listKey: 'visaRules',
    blankItem: { requirement: 'visaFree', isCountedFromEntry: true },
    describeItem: (rule, { t, language }) => ({
      leading: <Flag countryCode={rule.nationality} size={32} />,
      title: getCountryName(rule.nationality, language),
      subtitle: describeVisaRule(t, rule),
    }),
    fields: [
      { name: 'nationality', component: NationalityField },
      defineChoice('requirement', 'countryInfo.visa.requirements', VISA_REQUIREMENTS),
      defineInteger('permittedDayCount', OPTIONAL),
      defineSwitch('isCountedFromEntry'),
      defineText('validUntil', {
        ...OPTIONAL,
        keyboardType: 'numbers-and-punctuation',
        placeholder: 'YYYY-MM-DD',
      }),
      defineUrl('officialUrl', OPTIONAL),
      NOTE_FIELD,
      defineVerification(),
    ],
  },
  passportRule: {
    illustration: 'identification-card',
    objectKey: 'passportRule',
    summarizeData: ({ passportRule }, { t }) =>
      passportRule && t('countryInfo.visa.validity', { count: passportRule.minimumMonthCount }),
    fields: [defineInteger('minimumMonthCount'), NOTE_FIELD, defineVerification()],
  },
  time: {
    illustration: 'alarm-clock',
    summarizeData: ({ timeZones }) => timeZones.join(', '),
    fields: [TIME_ZONES_FIELD, defineVerification('timeZoneVerification')],
  },
  power: {
    illustration: 'electric-plug',
    summarizeData: ({ voltage, plugTypes }) => joinLabels([voltage, plugTypes.join(', ')]),
    fields: [
      defineText('voltage', { ...OPTIONAL, keyboardType: 'numbers-and-punctuation' }),
      defineChoice('frequencyHz', 'countryAdmin.frequencies', [50, 60, null]),
      { name: 'plugTypes', component: PlugTypesField },
      defineParagraph('powerNote', OPTIONAL),
      defineVerification('powerVerification'),
    ],
  },
  emergency: {
    illustration: 'police-car-light',
    listKey: 'emergency',
    blankItem: { kind: 'police' },
    describeItem: ({ service, number, alternateNumber }, { language }) => ({
      icon: 'call-outline',
      title: service[language],
      subtitle: [number, alternateNumber].filter(Boolean).join(' / '),
    }),
    fields: [
      defineChoice('kind', 'countryAdmin.emergencyKinds', EMERGENCY_KINDS),
      defineLocalizedText('service'),
      defineDialNumber('number'),
      defineDialNumber('alternateNumber', OPTIONAL),
      NOTE_FIELD,
      defineVerification(),
    ],
  },
  missions: {
    illustration: 'classical-building',
    listKey: 'missions',
    hasPosition: true,
    blankItem: {},
    describeItem: ({ name, officeNumber }, { language }) => ({
      icon: 'business-outline',
      title: name[language],
      subtitle: officeNumber,
    }),
    fields: [
      defineLocalizedText('name'),
      defineDialNumber('officeNumber'),
      defineDialNumber('consularNumber', OPTIONAL),
      defineDialNumber('emergencyNumber', OPTIONAL),
      defineText('address', OPTIONAL),
      NOTE_FIELD,
      defineVerification(),
      defineVerification('locationVerification'),
      ...POSITION_FIELDS,
    ],
  },
  attractions: {
    illustration: 'hindu-temple',
    listKey: 'attractions',
    hasPosition: true,
    blankItem: { icon: ATTRACTION_ICONS[0] },
    describeItem: ({ name, description, icon }, { language }) => ({
      leading: <Illustration name={icon} size={36} />,
      title: name[language],
      subtitle: description?.[language],
    }),
    fields: [
      defineLocalizedText('name'),
      defineLocalizedText('description', OPTIONAL),
      { name: 'icon', component: AttractionIconField },
      defineVerification(),
      ...POSITION_FIELDS,
    ],
  },
};
