import { useIsOnline } from '../../../hooks/useConnection.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useReservationTransition } from '../../../services/businessConsoleService.js';
import { joinLabels } from '../../../utils/joinLabels.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Column from '../../ui/Column.js';
import Notice from '../../ui/Notice.js';
import QueryState from '../../ui/QueryState.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import CustomerRow from './CustomerRow.js';
import QueueCard from './QueueCard.js';
import ReservationRefusalButton from './ReservationRefusalButton.js';

function ReservationRequestCard({ reservation }) {
  const { t, formatInstant } = useLocale();
  const isOnline = useIsOnline();
  const { id, at, timeZone, partySize, note } = reservation;
  const transition = useReservationTransition(id);

  return (
    <QueueCard isNew>
      <Row align="flex-start">
        <Column gap="xxs" flex={1}>
          <AppText variant="captionStrong" color="primaryText">
            {formatInstant(at, 'weekdayMonthDay', timeZone)}
          </AppText>
          <AppText variant="heading">
            {joinLabels([
              formatInstant(at, 'time', timeZone),
              t('reservations.party', { count: partySize }),
            ])}
          </AppText>
        </Column>
        <Tag label={t('queue.stages.placed')} tone="danger" />
      </Row>
      <CustomerRow request={reservation} />
      {Boolean(note) && <Notice icon="chatbox-ellipses-outline" message={note} />}
      <Row>
        <ReservationRefusalButton reservationId={id} status="declined" variant="secondary" />
        <Button
          isSmall
          flex={1}
          label={t('queue.reservations.confirm')}
          disabled={!isOnline}
          isLoading={transition.isPending}
          onPress={() => transition.mutate({ status: 'confirmed' })}
        />
      </Row>
    </QueueCard>
  );
}

/** The soonest page of a store's unanswered requests. Each answer makes room for a later one. */
export default function ReservationRequests({ query }) {
  const { t } = useLocale();
  return (
    <QueryState isCompact query={query} skeleton={null} errorTitle={t('reservations.errorTitle')}>
      {(reservations) =>
        reservations
          // An answered request stays in the cached list until that is refetched.
          .filter(({ status }) => status === 'requested')
          .map((reservation) => (
            <ReservationRequestCard key={reservation.id} reservation={reservation} />
          ))
      }
    </QueryState>
  );
}
