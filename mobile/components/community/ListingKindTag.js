import { useLocale } from '../../hooks/useLocale.js';
import Tag from '../ui/Tag.js';

const FIELD_NAME_BY_TYPE = { travelInfo: 'topic', job: 'jobKind' };
const REQUEST_VALUES = ['question', 'seeking'];

/** The topic of a Travel Info post, or whether a job is offered or sought. */
export default function ListingKindTag({ listing }) {
  const { t } = useLocale();
  const fieldName = FIELD_NAME_BY_TYPE[listing.type];
  const value = listing[fieldName];
  if (!value) return null;
  return (
    <Tag
      tone={REQUEST_VALUES.includes(value) ? 'info' : 'primary'}
      label={t(`listingFields.${fieldName}.values.${value}`)}
    />
  );
}
