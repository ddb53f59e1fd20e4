import { useMutation } from '@tanstack/react-query';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';
import { formatCoordinates } from '../../utils/formatCoordinates.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';
import PermissionNotice from '../ui/PermissionNotice.js';
import Row from '../ui/Row.js';
import FactCard from './FactCard.js';

export default function PositionCard() {
  const { t } = useLocale();
  const { copyText } = useExternalActions();
  const { position, status, requestPosition } = usePosition();
  const positionRequest = useMutation({ mutationFn: requestPosition });
  const coordinates = position && formatCoordinates(position);

  return (
    <FactCard illustration="round-pushpin" title={t('emergency.position.title')}>
      {coordinates && (
        <AppText variant="title" isNumeric selectable>
          {coordinates}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('emergency.position.hint')}
      </AppText>
      {status === 'unavailable' && <Notice message={t('map.locationUnavailable')} />}
      {status === 'denied' ? (
        <PermissionNotice message={t('emergency.position.denied')} />
      ) : (
        <Row>
          {coordinates && (
            <Button
              isSmall
              flex={1}
              variant="secondary"
              icon="copy-outline"
              label={t('common.copy')}
              aria-label={t('map.copyCoordinates')}
              onPress={() => copyText(coordinates)}
            />
          )}
          <Button
            isSmall
            flex={1}
            variant="secondary"
            icon="locate"
            label={t(coordinates ? 'emergency.position.update' : 'emergency.position.find')}
            isLoading={status === 'loading' || positionRequest.isPending}
            onPress={positionRequest.mutate}
          />
        </Row>
      )}
    </FactCard>
  );
}
