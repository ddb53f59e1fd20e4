import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../../theme/index.js';
import { getUserName } from '../../../utils/chatLabels.js';
import { APPEARANCE_BY_RESERVATION_STATUS } from '../../../utils/reservationAppearance.js';
import AppText from '../../ui/AppText.js';
import Column from '../../ui/Column.js';
import Icon from '../../ui/Icon.js';
import Notice from '../../ui/Notice.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import Touchable from '../../ui/Touchable.js';
import CustomerRow from './CustomerRow.js';
import QueueCard from './QueueCard.js';
import RefusalNotice from './RefusalNotice.js';
import ReservationRefusalButton from './ReservationRefusalButton.js';

/** An answered reservation under its date. It expands to the customer's contact and cancellation. */
export default function ReservationEntry({ reservation, canCancel }) {
  const { t, formatInstant } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const { id, at, timeZone, partySize, status, note, customer } = reservation;

  return (
    <QueueCard>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={spacing.md}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row gap="md">
          <View style={styles.time}>
            <AppText variant="subheading" color="primaryDark" isNumeric>
              {formatInstant(at, 'clock', timeZone)}
            </AppText>
          </View>
          <Column gap="none" flex={1}>
            <Row wraps gap="xs" justify="space-between">
              <AppText variant="subheading">
                {t('reservations.party', { count: partySize })}
              </AppText>
              <Tag
                label={t(`reservations.statuses.${status}`)}
                tone={APPEARANCE_BY_RESERVATION_STATUS[status].tone}
              />
            </Row>
            <AppText color="textSecondary" numberOfLines={1}>
              {getUserName(t, customer)}
            </AppText>
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="iconMuted" />
        </Row>
      </Touchable>
      {Boolean(note) && <Notice icon="chatbox-ellipses-outline" message={note} />}
      {isExpanded && (
        <>
          <CustomerRow request={reservation} />
          <RefusalNotice request={reservation} />
          {canCancel && (
            <ReservationRefusalButton reservationId={id} status="cancelled" variant="dangerTint" />
          )}
        </>
      )}
    </QueueCard>
  );
}

const styles = StyleSheet.create({
  time: { padding: spacing.md, borderRadius: radii.thumbnail, backgroundColor: colors.primaryTint },
});
