import { randomUUID } from 'node:crypto';
import { addDays, MINUTE_MS } from '@majung/common/rules/dates.js';
import { MINUTES_PER_DAY } from '@majung/common/rules/stores/openingHours.js';
import { getZonedDate, getZonedInstant } from '@majung/common/rules/timeZones.js';
import { renderProductPicture } from '../../artwork/productPictures.js';
import { DEMO_STORES } from '../demoStores.js';
import { uploadDemoMedia } from '../uploadDemoMedia.js';

const TIME_ZONE = 'Asia/Bangkok';
const ACCEPTANCE = { status: 'accepted', estimateMinutes: 25 };
const COMPLETION = [ACCEPTANCE, { status: 'ready' }, { status: 'delivered' }];
const MINUTES_AFTER_PLACING = {
  createdAt: 0,
  acceptedAt: 2,
  readyAt: 24,
  estimatedReadyAt: 27,
  closedAt: 31,
};

const PAST_ORDERS = [
  {
    customer: 'traveler',
    store: 'myKheSeafood',
    ageMinutes: 12 * MINUTES_PER_DAY,
    dishes: { 'Garlic butter lobster': 2, 'Tamarind crab': 1 },
  },
  {
    customer: 'traveler',
    store: 'baanNoodle',
    ageMinutes: 3 * MINUTES_PER_DAY,
    dishes: { 'Mango sticky rice': 2 },
    changes: [{ status: 'rejected', statusReason: 'soldOut' }],
  },
  {
    customer: 'traveler',
    store: 'roasters',
    ageMinutes: MINUTES_PER_DAY,
    dishes: { 'Flat white': 2, 'Butter croissant': 1 },
  },
  {
    customer: 'somchai',
    ageMinutes: 170,
    dishes: { Bibimbap: 1 },
    changes: [{ status: 'rejected', statusReason: 'tooBusy' }],
  },
  { customer: 'haneul', ageMinutes: 140, dishes: { 'Bulgogi lunch box': 8, 'Barley tea': 8 } },
  { customer: 'emma', ageMinutes: 95, dishes: { Bibimbap: 2, 'Fried dumplings': 1 } },
  { customer: 'taeyang', ageMinutes: 50, dishes: { 'Kimchi stew': 3, 'Seafood pancake': 1 } },
];

const ACTIVE_ORDERS = [
  {
    customer: 'traveler',
    ageMinutes: 8,
    dishes: { 'Kimchi stew': 2, 'Fried dumplings': 1 },
    paymentMethod: 'card',
    changes: [ACCEPTANCE],
  },
  {
    customer: 'jiwoo',
    ageMinutes: 1,
    dishes: { Bibimbap: 1, 'Seafood pancake': 2 },
    changes: [],
    details: {
      mode: 'delivery',
      address: 'Asok Garden Residence, Sukhumvit Soi 16',
      deliveryPosition: { lat: 13.7338, lng: 100.5609 },
      phone: '081 000 0128',
      note: 'Room 1204. Please call from the lobby.',
      requestPhraseIds: ['allergic-to.peanut'],
    },
  },
];

const RESERVATIONS = [
  {
    customer: 'traveler',
    store: 'seoulTable',
    dayOffset: 1,
    time: '19:00',
    partySize: 4,
    isConfirmed: true,
    note: '창가 자리면 좋겠어요.',
  },
  { customer: 'traveler', store: 'lotusSpa', dayOffset: 3, time: '15:30', partySize: 2 },
  {
    customer: 'haneul',
    store: 'seoulTable',
    dayOffset: 2,
    time: '18:30',
    partySize: 8,
    note: '아기 의자 두 개 부탁드려요.',
  },
  {
    customer: 'emma',
    store: 'seoulTable',
    dayOffset: 1,
    time: '12:30',
    partySize: 2,
    isConfirmed: true,
  },
];

function createRecord(user, path, fields) {
  return user.api.post(path, { body: { clientId: randomUUID(), ...fields } });
}

function getDateFromToday({ clock }, dayOffset) {
  return addDays(getZonedDate(clock.now(), TIME_ZONE), dayOffset);
}

async function seedStore(context, users, demoStore) {
  const { fields, palette, illustrations, menu, promotion, popularity, bankQr } = demoStore;
  const owner = users[demoStore.owner];
  async function uploadPicture(options) {
    const bytes = await renderProductPicture({ palette, ...options });
    return (await uploadDemoMedia(context, owner, bytes)).id;
  }

  const photoId = await uploadPicture({ illustrations, shape: 'banner' });
  const { id } = await createRecord(owner, '/businesses', { ...fields, photoId, hours: null });
  const menuItemByName = {};
  for (const [section, dishes] of Object.entries(menu)) {
    for (const [name, localName, price, illustration, description] of dishes) {
      menuItemByName[name] = await createRecord(owner, `/businesses/${id}/menu-items`, {
        name,
        localName,
        price,
        description,
        section,
        available: name !== demoStore.soldOutName,
        photoId: await uploadPicture({ illustrations: [illustration] }),
      });
    }
  }
  if (promotion) {
    await createRecord(owner, `/businesses/${id}/promotions`, {
      text: promotion,
      startDate: getDateFromToday(context, -1),
      endDate: getDateFromToday(context, 6),
    });
  }
  if (!demoStore.isPending)
    await users.admin.api.patch(`/admin/businesses/${id}`, { body: { status: 'approved' } });
  // The API asks for a mailed code before it stores a bank QR.
  await context
    .database('businesses')
    .where({ id })
    .update({ popularity, bankQr, lastOrderSequenceNumber: 22 });
  return { id, owner, menuItemByName, hours: fields.hours };
}

async function seedOrder(context, { users, stores }, demoOrder) {
  const { dishes, details, ageMinutes, paymentMethod = 'cash', changes = COMPLETION } = demoOrder;
  const customer = users[demoOrder.customer];
  const { id: businessId, owner, menuItemByName } = stores[demoOrder.store ?? 'seoulTable'];
  const items = Object.entries(dishes).map(([name, qty]) => ({
    menuItemId: menuItemByName[name].id,
    qty,
  }));
  const { id } = await createRecord(customer, '/orders', {
    businessId,
    items,
    mode: 'takeout',
    ...details,
  });
  let order = await customer.api.post(`/orders/${id}/pay`, { body: { paymentMethod } });
  for (const body of changes) order = await owner.api.patch(`/orders/${id}`, { body });

  const instants = Object.entries(MINUTES_AFTER_PLACING)
    .filter(([column]) => order[column])
    .map(([column, minutes]) => [
      column,
      new Date(context.clock.now() - (ageMinutes - minutes) * MINUTE_MS),
    ]);
  await context.database('orders').where({ id }).update(Object.fromEntries(instants));
}

async function seedReservation(context, { users, stores }, demoReservation) {
  const { customer, store, dayOffset, time, isConfirmed, ...fields } = demoReservation;
  const { id: businessId, owner } = stores[store];
  const at = getZonedInstant(getDateFromToday(context, dayOffset), time, TIME_ZONE);
  const { id } = await createRecord(users[customer], '/reservations', {
    businessId,
    at,
    ...fields,
  });
  if (isConfirmed) await owner.api.patch(`/reservations/${id}`, { body: { status: 'confirmed' } });
}

export default {
  name: 'stores',

  async seedData({ context, users }) {
    const storeEntries = await Promise.all(
      Object.entries(DEMO_STORES).map(async ([key, demoStore]) => [
        key,
        await seedStore(context, users, demoStore),
      ]),
    );
    const records = { users, stores: Object.fromEntries(storeEntries) };
    for (const order of PAST_ORDERS) await seedOrder(context, records, order);
    // The hours come after the past orders, which a store that is closed now would refuse.
    for (const { id, owner, hours } of Object.values(records.stores)) {
      await owner.api.patch(`/businesses/${id}`, { body: { hours } });
    }
    // Past orders would otherwise fill the demo inboxes with entries dated today.
    await context.database('notifications').whereLike('kind', 'order%').delete();
    for (const reservation of RESERVATIONS) await seedReservation(context, records, reservation);
    for (const order of ACTIVE_ORDERS) await seedOrder(context, records, order);
  },
};
