import { POST_SORTS } from '@majung/common/schemas/postSchemas.js';
import ChipField from '../components/form/ChipField.js';
import Button from '../components/ui/Button.js';
import { useLocale } from '../hooks/useLocale.js';
import Sheet from './Sheet.js';

const RADIUS_OPTIONS_KM = [1, 5, 25];

export default function FeedFilterSheet({ filters, locationNotice, onChange, onClose }) {
  const { t } = useLocale();
  const sortOptions = POST_SORTS.map((value) => ({ value, label: t(`feed.sorts.${value}`) }));
  const radiusOptions = [
    { value: null, label: t('feed.anyDistance') },
    ...RADIUS_OPTIONS_KM.map((value) => ({ value, label: t('feed.radius', { radiusKm: value }) })),
  ];

  return (
    <Sheet title={t('feed.filters')} onClose={onClose}>
      <ChipField
        label={t('feed.sortLabel')}
        options={sortOptions}
        value={filters.sort}
        onChange={(sort) => onChange({ sort })}
      />
      <ChipField
        label={t('feed.distanceLabel')}
        options={radiusOptions}
        value={filters.radiusKm}
        onChange={(radiusKm) => onChange({ radiusKm })}
      />
      {locationNotice}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
