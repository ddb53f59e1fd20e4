import { PLUG_TYPES } from '@majung/common/rules/power.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { toggleItem } from '../../../utils/toggleItem.js';
import PlugShape from '../../country/PlugShape.js';
import AppText from '../../ui/AppText.js';
import LabeledField from '../../ui/LabeledField.js';
import Row from '../../ui/Row.js';
import PictureOption from './PictureOption.js';

export default function PlugTypesField({ label, value: types, onChange }) {
  const { t } = useLocale();

  function toggleType(type) {
    onChange(toggleItem(types, type).sort());
  }

  return (
    <LabeledField label={label}>
      <Row wraps>
        {PLUG_TYPES.map((type) => (
          <PictureOption
            key={type}
            role="checkbox"
            aria-label={t('countryInfo.power.plugType', { type })}
            isSelected={types.includes(type)}
            onPress={() => toggleType(type)}
          >
            <PlugShape type={type} size={44} />
            <AppText variant="captionStrong">{type}</AppText>
          </PictureOption>
        ))}
      </Row>
    </LabeledField>
  );
}
