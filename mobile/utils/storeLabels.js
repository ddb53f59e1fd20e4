import { addDays } from '@majung/common/rules/dates.js';
import { formatPrice } from '@majung/common/rules/money.js';
import { BUSINESS_SERVICES } from '@majung/common/schemas/businessSchemas.js';
import { joinLabels } from './joinLabels.js';

const STAGE_BY_MODE_AND_STATUS = {
  takeout: { delivered: 'pickedUp' },
  delivery: { ready: 'dispatched' },
};
export const ICON_BY_SERVICE = {
  delivery: 'bicycle-outline',
  takeout: 'bag-handle-outline',
  reservation: 'calendar-outline',
};
const ICON_BY_PAYMENT_METHOD = {
  cash: 'cash-outline',
  bankQr: 'qr-code-outline',
  card: 'card-outline',
};

/** A stage is a status as the customer experiences it, and a key under `orders.stages`. */
export function getOrderStage({ mode, status }) {
  return STAGE_BY_MODE_AND_STATUS[mode][status] ?? status;
}

export function describeOrderItem({ qty, name }) {
  return `${qty}\u00a0×\u00a0${name}`;
}

/** Returns "Today" or "Tomorrow" for `date`, or null for any other date. */
export function findRelativeDayName(t, date, today) {
  if (date === today) return t('reservations.today');
  return date === addDays(today, 1) ? t('reservations.tomorrow') : null;
}

export function listServiceLabels(t, offers) {
  return BUSINESS_SERVICES.filter((service) => offers[service]).map((service) =>
    t(`storeServices.${service}`),
  );
}

export function describeStoreKind(t, { specialty, category }) {
  return specialty ?? t(`storeCategories.${category}`);
}

export function describeDeliveryFee(t, { deliveryFee, currency }) {
  if (Number(deliveryFee) === 0) return t('stores.freeDelivery');
  return t('stores.deliveryFee', { fee: formatPrice(deliveryFee, currency) });
}

export function describeDeliveryTerms(t, business) {
  const { deliveryMinimum, deliveryRadiusKm: radiusKm, currency } = business;
  return joinLabels([
    describeDeliveryFee(t, business),
    Number(deliveryMinimum) > 0 &&
      t('stores.deliveryMinimum', { amount: formatPrice(deliveryMinimum, currency) }),
    radiusKm && t('stores.deliveryRadius', { radiusKm }),
  ]);
}

export function listPaymentOptions(t, paymentMethods) {
  return paymentMethods.map((value) => ({
    value,
    icon: ICON_BY_PAYMENT_METHOD[value],
    label: t(`payments.methods.${value}`),
    description: t(`payments.methodHints.${value}`),
  }));
}
