import { ATTRACTION_ICONS } from '@majung/common/content/attractionIcons.js';
import { useLocale } from '../../../hooks/useLocale.js';
import Illustration from '../../ui/Illustration.js';
import LabeledField from '../../ui/LabeledField.js';
import Row from '../../ui/Row.js';
import PictureOption from './PictureOption.js';

export default function AttractionIconField({ label, value, onChange }) {
  const { t } = useLocale();
  return (
    <LabeledField label={label}>
      <Row wraps>
        {ATTRACTION_ICONS.map((icon) => (
          <PictureOption
            key={icon}
            role="radio"
            aria-label={t(`countryAdmin.icons.${icon}`)}
            isSelected={icon === value}
            onPress={() => onChange(icon)}
          >
            <Illustration name={icon} size={32} />
          </PictureOption>
        ))}
      </Row>
    </LabeledField>
  );
}
