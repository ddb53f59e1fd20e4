import { getAvailability } from '@majung/common/rules/listings.js';
import { useLocale } from '../../hooks/useLocale.js';
import { getSectionText } from '../../utils/listingLabels.js';
import Tag from '../ui/Tag.js';

const TONE_BY_AVAILABILITY = { active: 'primary', reserved: 'strong' };

/** An active listing has a tag only with `showsActive`. */
export default function ListingStatusTag({ listing, now, showsActive }) {
  const { t } = useLocale();
  const availability = getAvailability(listing, now);
  if (listing.moderationState === 'hidden')
    return <Tag tone="warning" icon="eye-off-outline" label={t('listings.underReview')} />;
  if (availability === 'active' && !showsActive) return null;
  return (
    <Tag
      tone={TONE_BY_AVAILABILITY[availability] ?? 'neutral'}
      label={getSectionText(t, listing.type, `statuses.${availability}`)}
    />
  );
}
