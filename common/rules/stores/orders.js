import Big from 'big.js';
import { ApiError } from '../../ApiError.js';
import { MINUTE_MS } from '../dates.js';
import { getDistanceKm } from '../geo.js';
import { formatPrice, roundAmount } from '../money.js';
import { getOpeningStatus } from './openingHours.js';

export const ORDER_ANSWER_TIMEOUT_MINUTES = 15;
export const ACTIVE_ORDER_STATUSES = ['placed', 'accepted', 'ready'];
export const ABORTED_ORDER_STATUSES = ['rejected', 'cancelled'];

const ORDER_NUMBER_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const ORDER_NUMBERS_PER_LETTER = 99;

/** Returns the number that a store calls out for its nth order, then B-1. */
export function formatOrderNumber(sequenceNumber) {
  const index = sequenceNumber - 1;
  const letterIndex = Math.floor(index / ORDER_NUMBERS_PER_LETTER) % ORDER_NUMBER_LETTERS.length;
  return `${ORDER_NUMBER_LETTERS[letterIndex]}-${(index % ORDER_NUMBERS_PER_LETTER) + 1}`;
}

/** Returns the minutes until a placed order is rejected: at least 1, as the job runs each minute. */
export function countMinutesToAnswer({ createdAt }, now) {
  const ageMinutes = Math.floor((now - new Date(createdAt)) / MINUTE_MS);
  return Math.max(ORDER_ANSWER_TIMEOUT_MINUTES - ageMinutes, 1);
}

export function offersOrders({ offers }) {
  return offers.takeout || offers.delivery;
}

export function computeLineTotal({ price, qty }) {
  return new Big(price).times(qty).toFixed();
}

/** Returns `{ subtotal, deliveryFee, total }` for `items`, each with `price` and `qty`. */
export function computeOrderTotals({ currency, deliveryFee }, { items, mode }) {
  const subtotal = items.reduce((sum, item) => sum.plus(computeLineTotal(item)), new Big(0));
  const fee = mode === 'delivery' ? deliveryFee : 0;
  return {
    subtotal: roundAmount(subtotal, currency),
    deliveryFee: roundAmount(fee, currency),
    total: roundAmount(subtotal.plus(fee), currency),
  };
}

/** Returns the ApiError for a store that takes no order at `now`, or null. */
export function findStoreRefusal(business, now) {
  if (!getOpeningStatus(business, now).isOpen) {
    return new ApiError('STORE_CLOSED', `Business ${business.id} is outside its opening hours`);
  }
  return business.isPaused
    ? new ApiError('STORE_PAUSED', `Business ${business.id} has paused orders`)
    : null;
}

export function findServiceRefusal({ id, offers }, service) {
  if (offers[service]) return null;
  return new ApiError('STORE_SERVICE_NOT_OFFERED', `Business ${id} does not offer ${service}`);
}

/** Returns the ApiError for a delivery below the minimum or, given a pin, out of range, or null. */
export function findDeliveryRefusal(business, { subtotal, deliveryPosition }) {
  const { currency, deliveryMinimum, deliveryRadiusKm: radiusKm } = business;
  if (new Big(subtotal).lt(deliveryMinimum)) {
    return new ApiError(
      'DELIVERY_BELOW_MINIMUM',
      `subtotal ${subtotal} is below deliveryMinimum ${deliveryMinimum}`,
      {
        minimum: formatPrice(deliveryMinimum, currency),
        shortfall: formatPrice(new Big(deliveryMinimum).minus(subtotal), currency),
      },
    );
  }
  if (radiusKm && deliveryPosition && getDistanceKm(business, deliveryPosition) > radiusKm) {
    const message = `deliveryPosition is farther than deliveryRadiusKm ${radiusKm}`;
    return new ApiError('DELIVERY_OUT_OF_RANGE', message, { radiusKm });
  }
  return null;
}

function priceLine({ menuItemId, qty, price: expectedPrice }, menuItems, currency) {
  const menuItem = menuItems.find(({ id }) => id === menuItemId);
  if (!menuItem) {
    throw new ApiError(
      'MENU_ITEM_REMOVED',
      `menuItemId ${menuItemId} is not on this store's menu`,
      { menuItemId },
    );
  }
  const { name, localName, price, available } = menuItem;
  if (!available) {
    throw new ApiError(
      'MENU_ITEM_UNAVAILABLE',
      `menuItemId ${menuItemId} (${name}) is unavailable`,
      { menuItemId, name },
    );
  }
  if (expectedPrice !== undefined && !new Big(price).eq(expectedPrice)) {
    throw new ApiError(
      'MENU_PRICE_CHANGED',
      `menuItemId ${menuItemId} costs ${price}, not ${expectedPrice}`,
      {
        menuItemId,
        name,
        price: formatPrice(price, currency),
      },
    );
  }
  return { menuItemId, qty, name, localName, price };
}

/** Returns the priced `items` and the totals of an order `request`, or throws why it is refused. */
export function priceOrder({ business, menuItems, request, now }) {
  const { mode, deliveryPosition, expectedTotal } = request;
  const storeRefusal = findServiceRefusal(business, mode) ?? findStoreRefusal(business, now);
  if (storeRefusal) throw storeRefusal;

  const items = request.items.map((item) => priceLine(item, menuItems, business.currency));
  const totals = computeOrderTotals(business, { items, mode });
  const deliveryRefusal =
    mode === 'delivery' && findDeliveryRefusal(business, { ...totals, deliveryPosition });
  if (deliveryRefusal) throw deliveryRefusal;
  if (expectedTotal !== undefined && !new Big(totals.total).eq(expectedTotal)) {
    throw new ApiError(
      'ORDER_TOTAL_CHANGED',
      `total is ${totals.total}, not expectedTotal ${expectedTotal}`,
      {
        total: formatPrice(totals.total, business.currency),
      },
    );
  }
  return { items, ...totals };
}
