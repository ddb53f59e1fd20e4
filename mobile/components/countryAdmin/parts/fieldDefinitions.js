// A field definition is `{ name, component }` and further props for the component, and optionally:
// - `isOptional`: says so in the label
// - `getProps(context)` and `isShown(context)`, where `context` is `{ t, language, data, item,
//   isNewItem }`: the locale, the record's data, and the object that holds the field
import ChoiceField from '../fields/ChoiceField.js';
import LocalizedTextField from '../fields/LocalizedTextField.js';
import PlainTextField from '../fields/PlainTextField.js';
import SwitchField from '../fields/SwitchField.js';
import VerificationField from '../fields/VerificationField.js';

export const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false };
export const OPTIONAL = { isOptional: true };

/** Labels each of `values` with its message under `labelKey`. Null stands for no choice. */
export function listEnumOptions(t, labelKey, values) {
  return values.map((value) => ({
    value,
    label: t(value === null ? 'countryAdmin.none' : `${labelKey}.${value}`),
  }));
}

export const defineText = (name, props) => ({ name, component: PlainTextField, ...props });
export const defineUrl = (name, props) =>
  defineText(name, { ...LITERAL_INPUT, inputMode: 'url', placeholder: 'https://', ...props });
export const defineInteger = (name, props) => defineText(name, { inputMode: 'numeric', ...props });
export const defineLocalizedText = (name, props) => ({
  name,
  component: LocalizedTextField,
  ...props,
});
export const defineParagraph = (name, props) =>
  defineLocalizedText(name, { multiline: true, ...props });
export const defineSwitch = (name) => ({ name, component: SwitchField });
export const defineVerification = (name = 'verification') => ({
  name,
  component: VerificationField,
});

export function defineChoice(name, labelKey, values) {
  return {
    name,
    component: ChoiceField,
    getProps: ({ t }) => ({ options: listEnumOptions(t, labelKey, values) }),
  };
}
