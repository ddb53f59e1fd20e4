import {
  DECLARATION_DATE_FORMATS,
  DECLARATION_INPUT_TYPES,
  DECLARATION_TRIP_KEYS,
} from '@majung/common/schemas/declarationSchemas.js';
import { PASSPORT_KEYS } from '@majung/common/schemas/passportSchemas.js';
import AnswerOptionField from '../fields/AnswerOptionField.js';
import ChoiceField from '../fields/ChoiceField.js';
import ListField from '../fields/ListField.js';
import NationalityListField from '../fields/NationalityListField.js';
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

// Travelers' saved answers refer to a key, so it cannot change later.
const KEY_FIELD = defineText('key', { ...LITERAL_INPUT, isShown: ({ isNewItem }) => isNewItem });

function listSectionOptions({ sections }, language) {
  return sections.map(({ key, title }) => ({ value: key, label: title[language] }));
}

export const DECLARATION_PARTS = {
  portal: {
    illustration: 'link',
    summarizeData: ({ officialUrl }) => officialUrl,
    fields: [
      defineLocalizedText('title'),
      defineText('portalName', OPTIONAL),
      defineUrl('officialUrl'),
      defineParagraph('note', OPTIONAL),
    ],
  },
  questions: {
    illustration: 'memo',
    listKey: 'fields',
    blankItem: { inputType: 'text', options: [] },
    groupKey: 'sectionKey',
    listGroups: listSectionOptions,
    describeItem: ({ label, help }, { language }) => ({
      title: label[language],
      subtitle: help[language],
    }),
    fields: [
      defineLocalizedText('label'),
      defineParagraph('help'),
      KEY_FIELD,
      {
        name: 'sectionKey',
        component: ChoiceField,
        getProps: ({ data, language }) => ({ options: listSectionOptions(data, language) }),
      },
      defineText('portalLabel', OPTIONAL),
      defineText('example', OPTIONAL),
      defineChoice('inputType', 'countryAdmin.inputTypes', DECLARATION_INPUT_TYPES),
      {
        name: 'options',
        component: ListField,
        itemComponent: AnswerOptionField,
        blankItem: {},
        isShown: ({ item }) => item.inputType === 'choice' || item.options.length > 0,
        getProps: ({ item }) => ({ hasPassportValue: item.passportKey === 'sex' }),
      },
      defineChoice('passportKey', 'countryAdmin.autofillSources', [null, ...PASSPORT_KEYS]),
      defineChoice('tripKey', 'countryAdmin.autofillSources', [null, ...DECLARATION_TRIP_KEYS]),
      defineInteger('maxLength', OPTIONAL),
      defineSwitch('isOptional'),
    ],
  },
  sections: {
    illustration: 'books',
    listKey: 'sections',
    blankItem: {},
    describeItem: ({ key, title }, { t, language }, { fields }) => ({
      icon: 'albums-outline',
      title: title[language],
      subtitle: t('countryAdmin.itemCount', {
        count: fields.filter(({ sectionKey }) => sectionKey === key).length,
      }),
    }),
    fields: [defineLocalizedText('title'), KEY_FIELD, defineSwitch('isReferenceOnly')],
  },
  format: {
    illustration: 'clipboard',
    summarizeData: ({ dateFormat }) => dateFormat,
    fields: [
      {
        name: 'dateFormat',
        component: ChoiceField,
        options: DECLARATION_DATE_FORMATS.map((format) => ({ value: format, label: format })),
      },
      defineSwitch('isEnglishOnly'),
      defineSwitch('allowsNamePunctuation'),
      defineChoice('singleNameKey', 'countryAdmin.autofillSources', [
        null,
        'surname',
        'givenNames',
      ]),
      defineVerification('fieldVerification'),
      defineVerification('wordingVerification'),
    ],
  },
  filingWindow: {
    illustration: 'spiral-calendar',
    objectKey: 'filingWindow',
    summarizeData: ({ filingWindow }, { t }) =>
      filingWindow && t('countryAdmin.opensBefore', { count: filingWindow.opensDaysBefore }),
    fields: [
      defineInteger('opensDaysBefore'),
      defineParagraph('note', OPTIONAL),
      defineVerification(),
    ],
  },
  exemptions: {
    illustration: 'busts-in-silhouette',
    summarizeData: ({ exemptionText }, { language }) => exemptionText?.[language],
    fields: [
      { name: 'exemptNationalities', component: NationalityListField },
      defineParagraph('exemptionText', OPTIONAL),
      defineVerification('exemptionVerification'),
    ],
  },
};
