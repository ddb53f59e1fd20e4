// Each table maps a status to its next statuses, and each of those to the parties that may set it.
// The party `system` is an expiry job or an account deletion.

export const ORDER_TRANSITIONS = {
  placed: { accepted: ['owner'], rejected: ['owner', 'system'], cancelled: ['customer', 'system'] },
  accepted: { ready: ['owner'], cancelled: ['owner', 'system'] },
  ready: { delivered: ['owner'], cancelled: ['owner', 'system'] },
  delivered: {},
  rejected: {},
  cancelled: {},
};

export const RESERVATION_TRANSITIONS = {
  requested: {
    confirmed: ['owner'],
    declined: ['owner', 'system'],
    cancelled: ['customer', 'system'],
  },
  confirmed: { cancelled: ['customer', 'owner', 'system'] },
  declined: {},
  cancelled: {},
};

export function canTransition(transitions, { fromStatus, toStatus, party }) {
  return transitions[fromStatus][toStatus]?.includes(party) ?? false;
}

/** Returns whether `party` may set `toStatus` from at least one status. */
export function canEverSetStatus(transitions, { toStatus, party }) {
  return Object.keys(transitions).some((fromStatus) =>
    canTransition(transitions, { fromStatus, toStatus, party }),
  );
}
