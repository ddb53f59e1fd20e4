import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listIssueReasons } from '../../test/support/listIssueReasons.js';
import { countryInfoSchema } from './countryInfoSchemas.js';

const TEXT = { ko: '안내', en: 'Notice' };
const NEW_COUNTRY = { code: 'KH', visaText: TEXT, timeZones: ['Asia/Phnom_Penh'] };
const VISA_RULE = { nationality: 'KR', requirement: 'visaOnArrival' };

test('a new country with three fields starts as unconfirmed', () => {
  assert.equal(countryInfoSchema.parse(NEW_COUNTRY).visaVerification.status, 'unconfirmed');
});

test('normalizes the separators of a typed phone number', () => {
  const emergency = [{ service: TEXT, number: '+855 (23) 211.900' }];
  assert.equal(
    countryInfoSchema.parse({ ...NEW_COUNTRY, emergency }).emergency[0].number,
    '+855-23-211-900',
  );
});

test('normalizes a typed voltage', () => {
  assert.equal(
    countryInfoSchema.parse({ ...NEW_COUNTRY, voltage: '110v / 220v' }).voltage,
    '110/220 V',
  );
});

for (const [description, changes, expected] of [
  ['an unknown time zone', { timeZones: ['Asia/Angkor'] }, 'timeZones.0: timeZoneInvalid'],
  ['a voltage that no mains has', { voltage: '2200' }, 'voltage: voltageInvalid'],
  ['a link without https', { visaUrl: 'http://example.com' }, 'visaUrl: httpsUrlRequired'],
  [
    'two rules for one nationality',
    { visaRules: [VISA_RULE, VISA_RULE] },
    'visaRules.1.nationality: duplicateValue',
  ],
  [
    'two numbers in one field',
    { emergency: [{ service: TEXT, number: '117 or 118' }] },
    'emergency.0.number: dialNumberInvalid',
  ],
  [
    'a sourced fact without a source',
    { visaVerification: { status: 'sourced', date: '2027-01-08' } },
    'visaVerification.source: required',
  ],
]) {
  test(`refuses ${description}`, () => {
    assert.deepEqual(listIssueReasons(countryInfoSchema, { ...NEW_COUNTRY, ...changes }), [
      expected,
    ]);
  });
}
