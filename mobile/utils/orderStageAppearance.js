export const APPEARANCE_BY_ORDER_STAGE = {
  placed: { illustration: 'bellhop-bell', tone: 'warning' },
  accepted: { illustration: 'cooking', tone: 'info' },
  ready: { illustration: 'takeout-box', tone: 'strong' },
  dispatched: { illustration: 'motor-scooter', tone: 'strong' },
  pickedUp: { illustration: 'party-popper', tone: 'primary' },
  delivered: { illustration: 'party-popper', tone: 'primary' },
  rejected: { illustration: 'folded-hands', tone: 'danger' },
  cancelled: { illustration: 'receipt', tone: 'neutral' },
};
