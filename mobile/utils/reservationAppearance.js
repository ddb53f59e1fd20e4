export const APPEARANCE_BY_RESERVATION_STATUS = {
  requested: { illustration: 'bellhop-bell', tone: 'warning' },
  confirmed: { illustration: 'party-popper', tone: 'primary' },
  declined: { illustration: 'folded-hands', tone: 'danger' },
  cancelled: { illustration: 'spiral-calendar', tone: 'neutral' },
};
