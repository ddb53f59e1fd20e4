import { BUSINESS_CATEGORIES, BUSINESS_SERVICES } from '@majung/common/schemas/businessSchemas.js';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import OptionChip from '../form/OptionChip.js';
import Chip from '../ui/Chip.js';
import HorizontalScroller from '../ui/HorizontalScroller.js';

/** `filters` holds `service`, `openNow` and `category`, each undefined when it is off. */
export default function StoreFilterBar({ filters, onChange }) {
  const { t } = useLocale();
  const { service, openNow, category } = filters;
  const toggleFilter = (name, value) =>
    onChange({ ...filters, [name]: filters[name] === value ? undefined : value });

  return (
    <View style={styles.bar}>
      <HorizontalScroller>
        <Chip
          label={t('common.all')}
          isSelected={!service && !openNow && !category}
          onPress={() => onChange({})}
        />
        {BUSINESS_SERVICES.map((value) => (
          <Chip
            key={value}
            label={t(`storeServices.${value}`)}
            isSelected={service === value}
            onPress={() => toggleFilter('service', value)}
          />
        ))}
        <Chip
          label={t('stores.openNow')}
          isSelected={Boolean(openNow)}
          onPress={() => toggleFilter('openNow', true)}
        />
        <OptionChip
          label={t(category ? `storeCategories.${category}` : 'stores.category')}
          isSelected={Boolean(category)}
          title={t('stores.category')}
          options={[
            { value: undefined, label: t('stores.allCategories') },
            ...BUSINESS_CATEGORIES.map((value) => ({
              value,
              label: t(`storeCategories.${value}`),
            })),
          ]}
          value={category}
          onChange={(value) => onChange({ ...filters, category: value })}
        />
      </HorizontalScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
