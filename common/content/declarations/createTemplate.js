import { formatDatePattern } from '../../rules/dates.js';

const SECTION_TITLES = {
  passport: { ko: '여권', en: 'Passport' },
  personal: { ko: '인적 사항', en: 'About you' },
  contact: { ko: '연락처', en: 'Contact' },
  visa: { ko: '비자', en: 'Visa' },
  arrival: { ko: '입국', en: 'Arrival' },
  trip: { ko: '여행 정보', en: 'Trip' },
  departure: { ko: '출국', en: 'Departure' },
  stay: { ko: '체류 정보', en: 'Your stay' },
  health: { ko: '건강', en: 'Health' },
  reference: { ko: '참고용', en: 'For reference' },
};

// This section holds values for which the portal has no field.
const REFERENCE_SECTION_KEY = 'reference';

function completeField(field, sectionKey, dateFormat) {
  return {
    sectionKey,
    inputType: 'text',
    options: [],
    isOptional: false,
    maxLength: 100,
    ...field,
    portalLabel: sectionKey === REFERENCE_SECTION_KEY ? null : field.portalLabel,
    example:
      field.inputType === 'date' ? formatDatePattern(field.example, dateFormat) : field.example,
  };
}

/** Expands `fieldsBySection`, written in the portal's order, to a template's `sections` and `fields`. */
export function createTemplate({ fieldsBySection, ...template }) {
  const entries = Object.entries(fieldsBySection);
  return {
    ...template,
    sections: entries.map(([key]) => ({
      key,
      title: SECTION_TITLES[key],
      isReferenceOnly: key === REFERENCE_SECTION_KEY,
    })),
    fields: entries.flatMap(([sectionKey, fields]) =>
      fields.map((field) => completeField(field, sectionKey, template.dateFormat)),
    ),
  };
}
