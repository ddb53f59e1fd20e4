import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildListingBody } from '../../test/support/listingFixtures.js';
import { listIssueReasons } from '../../test/support/listIssueReasons.js';
import { assertProperty } from '../../test/support/propertyTest.js';
import { groupDigits } from '../rules/money.js';
import {
  createListingFormSchema,
  createRangeFormSchema,
  listingCreationSchema,
} from './listingSchemas.js';

const parseListing = (fields) => listingCreationSchema.parse(buildListingBody(fields));
const listReasons = (fields) => listIssueReasons(listingCreationSchema, buildListingBody(fields));

test('commas, dots and spaces group a dong price alike', () => {
  assertProperty(fc.nat(), fc.constantFrom(',', '.', ' '), (amount, separator) => {
    const price = groupDigits(amount).replaceAll(',', separator);
    assert.equal(parseListing({ price, currency: 'VND' }).price, String(amount));
  });
});

test('a parsed listing parses to itself, as an edit requires', () => {
  assertProperty(fc.integer({ min: 100, max: 100_000_000 }), (hundredths) => {
    const amount = (hundredths / 100).toFixed(2);
    const listing = parseListing({
      type: 'realEstate',
      price: amount,
      deposit: amount,
      areaSqm: amount,
    });
    assert.deepEqual(parseListing(listing), listing);
  });
});

test('an ambiguous price is refused with the reason', () => {
  assert.deepEqual(listReasons({ price: '1.500', currency: 'THB' }), ['price: amountAmbiguous']);
});

test("the currency defaults to the country's", () => {
  assert.equal(parseListing({ countryCode: 'LA', price: '50,000' }).currency, 'LAK');
});

test('mileage is read as typed', () => {
  for (const mileageKm of [62000, '62,000', '62.000 KM', '6.2만']) {
    assert.equal(parseListing({ type: 'usedCar', mileageKm }).mileageKm, 62000, mileageKm);
  }
});

test('a sale has no deposit', () => {
  assert.equal(
    parseListing({ type: 'realEstate', dealType: 'sale', deposit: 'two months' }).deposit,
    null,
  );
});

test('a free item is not negotiable', () => {
  assert.equal(parseListing({ price: '0.00', isNegotiable: true }).isNegotiable, null);
});

test('a city in another country is refused', () => {
  assert.deepEqual(listReasons({ countryCode: 'LA', cityId: '1609350' }), [
    'cityId: cityNotInCountry',
  ]);
});

test('the form requires fields that the API leaves optional', () => {
  const values = buildListingBody({
    type: 'usedCar',
    price: '',
    make: '',
    model: 'HR-V',
    year: '',
  });
  assert.deepEqual(listIssueReasons(createListingFormSchema('usedCar'), values), [
    'price: required',
    'make: required',
    'year: required',
  ]);
});

test('a range whose maximum is below its minimum is refused', () => {
  const schema = createRangeFormSchema({ kind: 'amount' }, 'THB');
  assert.deepEqual(listIssueReasons(schema, { min: '1,000', max: '900' }), ['max: rangeReversed']);
});
