import {
  RESERVATION_REFUSAL_REASONS,
  reservationUpdateSchema,
} from '@majung/common/schemas/reservationSchemas.js';
import { useIsOnline } from '../../../hooks/useConnection.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useLocale } from '../../../hooks/useLocale.js';
import RefusalSheet from '../../../modals/RefusalSheet.js';
import { useReservationTransition } from '../../../services/businessConsoleService.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Column from '../../ui/Column.js';
import Notice from '../../ui/Notice.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import CustomerRow from './CustomerRow.js';
import QueueCard from './QueueCard.js';
import RefusalNotice from './RefusalNotice.js';

const TONE_BY_STATUS = { requested: 'danger', confirmed: 'primary' };
const REFUSAL_STATUS = { requested: 'declined', confirmed: 'cancelled' };

function ReservationActions({ reservation: { id, status } }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const refusalSheet = useDisclosure();
  const confirmation = useReservationTransition(id);
  const refusal = useReservationTransition(id, { isErrorHandled: true });
  const refusalStatus = REFUSAL_STATUS[status];
  if (!refusalStatus) return null;

  return (
    <Row>
      <Button
        isSmall
        flex={1}
        variant={status === 'requested' ? 'secondary' : 'text'}
        label={t(`queue.reservations.${refusalStatus}.action`)}
        disabled={!isOnline}
        onPress={refusalSheet.open}
      />
      {status === 'requested' && (
        <Button
          isSmall
          flex={2}
          label={t('queue.reservations.confirm')}
          disabled={!isOnline}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate({ status: 'confirmed' })}
        />
      )}
      {refusalSheet.isOpen && (
        <RefusalSheet
          title={t(`queue.reservations.${refusalStatus}.title`)}
          confirmLabel={t(`queue.reservations.${refusalStatus}.confirm`)}
          schema={reservationUpdateSchema}
          status={refusalStatus}
          reasons={RESERVATION_REFUSAL_REASONS}
          onSubmit={refusal.mutateAsync}
          onClose={refusalSheet.close}
        />
      )}
    </Row>
  );
}

export default function QueueReservationCard({ reservation, isUpcoming }) {
  const { t, formatInstant } = useLocale();
  const { at, timeZone, partySize, status, note } = reservation;
  const isNew = status === 'requested';

  return (
    <QueueCard isNew={isNew}>
      <Row align="flex-start">
        <Column gap="xxs" flex={1}>
          <AppText variant="captionStrong" color="primaryText">
            {formatInstant(at, 'weekdayMonthDay', timeZone)}
          </AppText>
          <AppText variant="heading">
            {`${formatInstant(at, 'time', timeZone)} · ${t('reservations.party', { count: partySize })}`}
          </AppText>
        </Column>
        <Tag
          label={t(isNew ? 'queue.stages.placed' : `reservations.statuses.${status}`)}
          tone={TONE_BY_STATUS[status] ?? 'neutral'}
        />
      </Row>
      <CustomerRow request={reservation} />
      {Boolean(note) && <Notice icon="chatbox-ellipses-outline" message={note} />}
      <RefusalNotice request={reservation} />
      {isUpcoming && <ReservationActions reservation={reservation} />}
    </QueueCard>
  );
}
