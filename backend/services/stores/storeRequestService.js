// What orders and reservations share: two parties, a transition table and notices to the other side.
import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { canEverSetStatus, canTransition } from '@majung/common/rules/stores/transitions.js';
import { mapPage } from '../../models/fragments/pagination.js';
import { sendSocketEvent } from '../socketEventService.js';

export const OWNER_ALERT_JOB = 'alert-store-owner';

/** An owner who orders from their own store is both parties. */
function listViewerParties({ userId, ownerId }, viewer) {
  return [ownerId === viewer.id && 'owner', userId === viewer.id && 'customer'].filter(Boolean);
}

/** Returns `record`, or throws NOT_FOUND for a third party, and FORBIDDEN for one other than `party`. */
export function requireParty(record, viewer, { description, party }) {
  const parties = record ? listViewerParties(record, viewer) : [];
  requireRecord(parties.length > 0, description);
  if (party && !parties.includes(party))
    throw new ApiError('FORBIDDEN', `${description} allows this only to its ${party}`);
  return record;
}

/**
 * Returns the party as which `viewer` moves `record` to `toStatus`, or null when it already has that
 * status, as after a lost response. Throws FORBIDDEN or `conflictCode` otherwise.
 */
export function resolveTransitionParty(record, viewer, { transitions, toStatus, conflictCode }) {
  const fromStatus = record.status;
  const parties = listViewerParties(record, viewer).filter((party) =>
    canEverSetStatus(transitions, { toStatus, party }),
  );
  if (parties.length === 0)
    throw new ApiError('FORBIDDEN', `The caller may not set status ${toStatus}`);
  if (fromStatus === toStatus) return null;

  const permittedParty = parties.find((party) =>
    canTransition(transitions, { fromStatus, toStatus, party }),
  );
  if (!permittedParty) {
    throw new ApiError(
      conflictCode,
      `The ${parties[0]} cannot change status ${fromStatus} to ${toStatus}`,
      { status: fromStatus },
    );
  }
  return permittedParty;
}

/** Returns the columns that say why `party` ended a request early. */
export function getRefusalColumns({ party, statusReason = 'other', statusNote = null }) {
  return party === 'customer'
    ? { statusReason: 'customerCancelled' }
    : { statusReason, statusNote };
}

/** Tells both parties' apps to reload `record`. */
export function announceChange(transaction, type, { id, userId, ownerId, businessId, status }) {
  return sendSocketEvent(transaction, {
    userIds: [userId, ownerId].filter(Boolean),
    type,
    data: { id, businessId, status },
  });
}

export function serializeStoreRequest(row) {
  const { chargeKey: _chargeKey, chargeStartedAt: _chargeStartedAt, ...fields } = row;
  return fields;
}

export function serializeStoreRequestPage(page) {
  return mapPage(page, serializeStoreRequest);
}
