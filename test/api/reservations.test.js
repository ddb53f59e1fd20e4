import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { fetchAllIds } from '../support/pagedLists.js';
import {
  buildDailyHours,
  buildReservationBody,
  createReservation,
  setUpStore,
} from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { listNotificationKinds } from '../support/userFixtures.js';

const server = await setUpTestServer();

const toBangkokInstant = (time) => `2027-03-01T${time}:00+07:00`;
const setStatus = (user, { id }, status) => user.patch(`/reservations/${id}`).send({ status });

beforeEach(() => server.clock.setTime(toBangkokInstant('11:31')));

async function requestReservation(fields, storeFields) {
  const store = await setUpStore(server, {
    hours: buildDailyHours('11:00', '22:00'),
    ...storeFields,
  });
  return (
    await store.customer.post('/reservations').send(buildReservationBody(server, store, fields))
  ).body;
}

async function setUpReservation(time) {
  const store = await setUpStore(server);
  return {
    ...store,
    reservation: await createReservation(server, store.customer, store, {
      at: toBangkokInstant(time),
    }),
  };
}

test('at 11:31 in Bangkok, 12:00 sent in Seoul time is refused', async () => {
  assert.equal(
    (await requestReservation({ at: '2027-03-01T14:00:00+09:00' })).code,
    'RESERVATION_TOO_SOON',
  );
});

test('at 11:31 in Bangkok, 12:01 sent in Seoul time is accepted', async () => {
  assert.equal((await requestReservation({ at: '2027-03-01T14:01:00+09:00' })).status, 'requested');
});

test('the closing time cannot be booked', async () => {
  assert.equal(
    (await requestReservation({ at: toBangkokInstant('22:00') })).code,
    'RESERVATION_OUTSIDE_HOURS',
  );
});

test('a store without reservations refuses one', async () => {
  assert.equal(
    (await requestReservation({}, { offers: { takeout: true } })).code,
    'STORE_SERVICE_NOT_OFFERED',
  );
});

for (const partySize of [0, 21]) {
  test(`a party of ${partySize} is refused`, async () => {
    assert.equal((await requestReservation({ partySize })).code, 'VALIDATION_FAILED');
  });
}

test("today's slots begin 30 minutes ahead and end before closing", async () => {
  const { business } = await setUpStore(server, { hours: buildDailyHours('11:00', '14:00') });
  const { body } = await server.guest.get(
    `/businesses/${business.id}/reservation-slots?date=2027-03-01`,
  );
  assert.deepEqual(
    body.items.map(({ time }) => time),
    ['12:30', '13:00', '13:30'],
  );
});

test('a repeated request stores and notifies once', async () => {
  const store = await setUpStore(server);
  const body = buildReservationBody(server, store);
  await Promise.all([1, 2].map(() => store.customer.post('/reservations').send(body).expect(201)));
  assert.equal((await fetchAllIds(store.customer, '/reservations')).length, 1);
  assert.deepEqual(await listNotificationKinds(store.owner), ['reservationRequested']);
});

test('an unconfirmed reservation can be cancelled within 2 hours of its time', async () => {
  const { customer, reservation } = await setUpReservation('12:30');
  await setStatus(customer, reservation, 'cancelled').expect(200);
});

for (const [time, expectedStatus] of [
  ['16:59', 200],
  ['17:01', 409],
]) {
  test(`cancelling a confirmed 19:00 reservation at ${time} answers ${expectedStatus}`, async () => {
    const { owner, customer, reservation } = await setUpReservation('19:00');
    await setStatus(owner, reservation, 'confirmed').expect(200);
    server.clock.setTime(toBangkokInstant(time));
    await setStatus(customer, reservation, 'cancelled').expect(expectedStatus);
  });
}

test('an unanswered reservation is declined at its time', async () => {
  const { customer } = await setUpReservation('19:00');
  server.clock.setTime(toBangkokInstant('19:00'));
  await server.runJob('expire-reservations');
  assert.deepEqual(await listNotificationKinds(customer), ['reservationDeclined']);
});

test("a store's upcoming reservations come soonest first", async () => {
  const store = await setUpReservation('19:00');
  const lunch = await createReservation(server, store.customer, store, {
    at: toBangkokInstant('13:00'),
  });
  const ids = await fetchAllIds(store.owner, `/businesses/${store.business.id}/reservations`, {
    group: 'upcoming',
    limit: 1,
  });
  assert.deepEqual(ids, [lunch.id, store.reservation.id]);
});
