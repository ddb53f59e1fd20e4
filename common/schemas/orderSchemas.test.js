import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCheckoutFormSchema } from './orderSchemas.js';

function listInvalidFields({ mode, deliveryRadiusKm }) {
  const schema = createCheckoutFormSchema({ countryCode: 'TH', deliveryRadiusKm }, 'KR');
  const values = { mode, address: 'Room 1204', phone: '081 000 0001', paymentMethod: 'cash' };
  return schema.safeParse(values).error?.issues.flatMap(({ path }) => path) ?? [];
}

test('a delivery within a radius needs a pin', () => {
  assert.deepEqual(listInvalidFields({ mode: 'delivery', deliveryRadiusKm: 5 }), [
    'deliveryPosition',
  ]);
});

test('a delivery without a radius needs no pin', () => {
  assert.deepEqual(listInvalidFields({ mode: 'delivery', deliveryRadiusKm: null }), []);
});

test('takeout needs no pin', () => {
  assert.deepEqual(listInvalidFields({ mode: 'takeout', deliveryRadiusKm: 5 }), []);
});
