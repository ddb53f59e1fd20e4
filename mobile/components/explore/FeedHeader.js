import { POST_CATEGORIES } from '@majung/common/schemas/postSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { sizes, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import ChipGroup from '../ui/ChipGroup.js';
import Column from '../ui/Column.js';
import HeaderButton from '../ui/HeaderButton.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import ReelHeader from './ReelHeader.js';
import { reelStyles } from './reelStyles.js';

/** The sort tabs and category chips, with notices as `children`. */
export default function FeedHeader({ filters, onChange, onFiltersPress, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  // Popular is chosen in the filter sheet, and then replaces Latest.
  const sorts = [filters.sort === 'popular' ? 'popular' : 'latest', 'distance'];
  const categoryOptions = [
    { value: null, label: t('common.all') },
    ...POST_CATEGORIES.map((value) => ({ value, label: t(`feed.categories.${value}`) })),
  ];

  return (
    <ReelHeader>
      <Row gap="none" style={styles.bar}>
        <Row flex={1} gap="none" role="tablist">
          {sorts.map((sort) => (
            <Touchable
              key={sort}
              role="tab"
              aria-selected={sort === filters.sort}
              onPress={() => onChange({ sort })}
              style={styles.tab}
            >
              <AppText
                variant="heading"
                weight={sort === filters.sort ? 'bold' : 'semibold'}
                color={sort === filters.sort ? 'onDark' : 'onDarkSecondary'}
                numberOfLines={1}
                style={reelStyles.textShadow}
              >
                {t(`feed.sorts.${sort}`)}
              </AppText>
            </Touchable>
          ))}
        </Row>
        <HeaderButton
          icon="options-outline"
          color="onDark"
          label={t('feed.filters')}
          badgeCount={filters.radiusKm ? 1 : 0}
          onPress={onFiltersPress}
        />
        <HeaderButton
          icon="add-circle-outline"
          color="onDark"
          label={t('createMenu.NewPost.title')}
          onPress={() => navigation.navigate('NewPost')}
        />
      </Row>
      <Column style={styles.content}>
        <ChipGroup
          isScrollable
          variant="overlay"
          options={categoryOptions}
          value={filters.category}
          onChange={(category) => onChange({ category })}
        />
      </Column>
      {children}
    </ReelHeader>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.header, paddingLeft: spacing.sm, paddingRight: spacing.xs },
  tab: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
