import { useCountryOptions } from '../../../hooks/useCountryOptions.js';
import ChoiceField from './ChoiceField.js';

export default function NationalityField(fieldProps) {
  return <ChoiceField options={useCountryOptions()} {...fieldProps} />;
}
