import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/support/propertyTest.js';
import {
  computeOrderTotals,
  countMinutesToAnswer,
  findDeliveryRefusal,
  formatOrderNumber,
} from './orders.js';

const BUSINESS = { currency: 'THB', deliveryFee: '30.00', deliveryMinimum: '300.00' };

test('order numbers move to the next letter after 99', () => {
  assert.deepEqual([1, 99, 100].map(formatOrderNumber), ['A-1', 'A-99', 'B-1']);
});

test('an order placed ten and a half minutes ago has five minutes to be answered', () => {
  const order = { createdAt: '2027-01-08T12:00:00Z' };
  assert.equal(countMinutesToAnswer(order, new Date('2027-01-08T12:10:30Z')), 5);
});

test('an overdue order has one minute until the job rejects it', () => {
  const order = { createdAt: '2027-01-08T12:00:00Z' };
  assert.equal(countMinutesToAnswer(order, new Date('2027-01-08T12:15:30Z')), 1);
});

test('a takeout total equals the sum of its lines in satang', () => {
  const lines = fc.array(fc.record({ satang: fc.nat(1e7), qty: fc.integer({ min: 1, max: 99 }) }));
  assertProperty(lines, (records) => {
    const items = records.map(({ satang, qty }) => ({ price: (satang / 100).toFixed(2), qty }));
    const { total } = computeOrderTotals(BUSINESS, { items, mode: 'takeout' });
    assert.equal(
      Number(total.replace('.', '')),
      records.reduce((sum, { satang, qty }) => sum + satang * qty, 0),
    );
  });
});

test('a subtotal equal to the minimum is delivered', () => {
  assert.equal(findDeliveryRefusal(BUSINESS, { subtotal: '300.00' }), null);
});

test('a subtotal below the minimum names the shortfall', () => {
  assert.equal(findDeliveryRefusal(BUSINESS, { subtotal: '220.00' }).details.shortfall, '฿80');
});
