import { getDistanceKm } from '@majung/common/rules/geo.js';
import VerificationTag from '../../components/country/VerificationTag.js';
import PlaceMap from '../../components/map/PlaceMap.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Column from '../../components/ui/Column.js';
import IllustrationTile from '../../components/ui/IllustrationTile.js';
import Notice from '../../components/ui/Notice.js';
import Row from '../../components/ui/Row.js';
import Screen from '../../components/ui/Screen.js';
import Tag from '../../components/ui/Tag.js';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';
import { formatCoordinates } from '../../utils/formatCoordinates.js';

const MARKER_ID = 'place';
const APPROXIMATE_AREA_ZOOM = 14;

function PlaceSummary({ place }) {
  const {
    title,
    description,
    address,
    illustration = 'round-pushpin',
    verification,
    isApproximate,
  } = place;
  const { t, formatDistance } = useLocale();
  const { copyText } = useExternalActions();
  const { position } = usePosition();
  const coordinates = formatCoordinates(place);
  const subtitle = description ?? address;

  return (
    <Column gap="md">
      <Row gap="md">
        <IllustrationTile name={illustration} size={56} />
        <Column gap="xxs" flex={1}>
          <AppText variant="subheading" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </Column>
      </Row>
      {isApproximate ? (
        <Notice message={t('map.approximate')} />
      ) : (
        <>
          <Row gap="xs" wraps>
            {position && (
              <Tag
                icon="navigate"
                label={t('map.distance', {
                  distance: formatDistance(getDistanceKm(position, place)),
                })}
              />
            )}
            <Tag tone="neutral" label={coordinates} />
            {verification && <VerificationTag verification={verification} />}
          </Row>
          <Button
            isSmall
            variant="secondary"
            icon="copy-outline"
            label={t('map.copyCoordinates')}
            onPress={() => copyText(coordinates)}
          />
        </>
      )}
      {Boolean(address) && (
        <Button
          isSmall
          variant="secondary"
          icon="copy-outline"
          label={t('map.copyAddress')}
          onPress={() => copyText(address)}
        />
      )}
    </Column>
  );
}

/**
 * Parameters: `title`, `lat` and `lng`, and optionally `description`, `address`, `illustration`,
 * `verification` and `isApproximate`, which withholds the pin, the distance and the coordinates.
 */
export default function PlaceMapScreen({ route: { params: place } }) {
  const { t } = useLocale();
  return (
    <Screen title={t('map.title')} footer={<PlaceSummary place={place} />}>
      <PlaceMap
        center={place}
        zoom={place.isApproximate ? APPROXIMATE_AREA_ZOOM : undefined}
        markers={[{ ...place, id: MARKER_ID }]}
        selectedId={MARKER_ID}
      />
    </Screen>
  );
}
