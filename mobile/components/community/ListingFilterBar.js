import { getCountryCurrency } from '@majung/common/content/currencies.js';
import { LISTING_SECTIONS } from '@majung/common/content/listingSections.js';
import { isRangeField, listFilterFields } from '@majung/common/rules/listings.js';
import { useCityOptions } from '../../hooks/useCityOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCommunityArea } from '../../state/communityCityStore.js';
import { getFieldLabel, getSectionText, listFieldOptions } from '../../utils/listingLabels.js';
import Chip from '../ui/Chip.js';
import HorizontalScroller from '../ui/HorizontalScroller.js';
import OptionFilterChip from './OptionFilterChip.js';
import RangeFilterChip from './RangeFilterChip.js';

function FieldFilter({ type, field, currency, filters, onChange }) {
  const { t } = useLocale();
  const { name } = field;
  const label = getFieldLabel(t, field, { type });

  if (isRangeField(field)) {
    return (
      <RangeFilterChip
        title={label}
        field={field}
        currency={currency}
        range={{ min: filters[`${name}Min`], max: filters[`${name}Max`] }}
        onChange={({ min, max }) => onChange({ [`${name}Min`]: min, [`${name}Max`]: max })}
      />
    );
  }
  if (field.kind === 'boolean') {
    const isSelected = Boolean(filters[name]);
    return (
      <Chip
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ [name]: isSelected ? undefined : true })}
      />
    );
  }
  return (
    <OptionFilterChip
      title={label}
      defaultLabel={label}
      options={[{ value: undefined, label: t('common.all') }, ...listFieldOptions(t, field)]}
      value={filters[name]}
      onChange={(value) => onChange({ [name]: value })}
    />
  );
}

/** `filters` are query parameters of `GET /listings`. `onChange` receives those that change. */
export default function ListingFilterBar({ type, filters, sort, onChange, onSortChange }) {
  const { t } = useLocale();
  const { countryCode, cityId, setCityId } = useCommunityArea();
  const cityOptions = useCityOptions(countryCode);
  const { sorts } = LISTING_SECTIONS[type];
  const [mainFilter, ...otherFilters] = listFilterFields(type).map((field) => (
    <FieldFilter
      key={field.name}
      type={type}
      field={field}
      currency={getCountryCurrency(countryCode)}
      filters={filters}
      onChange={onChange}
    />
  ));

  return (
    <HorizontalScroller>
      <OptionFilterChip
        title={t('listingForm.city')}
        options={[{ value: null, label: t('listings.allCities') }, ...cityOptions]}
        value={cityId}
        onChange={setCityId}
      />
      {mainFilter}
      {sorts.length > 1 && (
        <OptionFilterChip
          title={t('listings.sort')}
          options={sorts.map((value) => ({ value, label: t(`listings.sorts.${value}`) }))}
          value={sort}
          onChange={onSortChange}
        />
      )}
      {type !== 'travelInfo' && (
        <Chip
          label={getSectionText(t, type, 'activeOnly')}
          isSelected={Boolean(filters.status)}
          onPress={() => onChange({ status: filters.status ? undefined : 'active' })}
        />
      )}
      {otherFilters}
    </HorizontalScroller>
  );
}
