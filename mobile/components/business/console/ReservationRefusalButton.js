import {
  RESERVATION_REFUSAL_REASONS,
  reservationUpdateSchema,
} from '@majung/common/schemas/reservationSchemas.js';
import { useIsOnline } from '../../../hooks/useConnection.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useLocale } from '../../../hooks/useLocale.js';
import RefusalSheet from '../../../modals/RefusalSheet.js';
import { useReservationTransition } from '../../../services/businessConsoleService.js';
import Button from '../../ui/Button.js';

/** Asks for a reason, then sets `status`, which is `declined` or `cancelled`. */
export default function ReservationRefusalButton({ reservationId, status, ...buttonProps }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const transition = useReservationTransition(reservationId, { isErrorHandled: true });

  return (
    <>
      <Button
        isSmall
        label={t(`queue.reservations.${status}.action`)}
        disabled={!isOnline}
        onPress={sheet.open}
        {...buttonProps}
      />
      {sheet.isOpen && (
        <RefusalSheet
          title={t(`queue.reservations.${status}.title`)}
          confirmLabel={t(`queue.reservations.${status}.confirm`)}
          schema={reservationUpdateSchema}
          status={status}
          reasons={RESERVATION_REFUSAL_REASONS}
          onSubmit={transition.mutateAsync}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
