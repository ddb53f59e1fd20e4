import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KOREA } from '../content/countries/korea.js';
import { VIETNAM } from '../content/countries/vietnam.js';
import { getVisaRule } from './visa.js';

const ENTRY_DATE = '2027-03-01';

test('returns the rule for the nationality', () => {
  assert.equal(getVisaRule(VIETNAM, 'KR', ENTRY_DATE).permittedDayCount, 45);
});

test('returns only the official link for a nationality without a rule', () => {
  assert.deepEqual(getVisaRule(VIETNAM, 'BR', ENTRY_DATE), {
    requirement: 'unknown',
    officialUrl: 'https://evisa.gov.vn',
  });
});

test('prefers the link of the rule to that of the country', () => {
  assert.equal(getVisaRule(KOREA, 'US', ENTRY_DATE).officialUrl, 'https://www.k-eta.go.kr');
});

test('recognizes a citizen', () => {
  assert.equal(getVisaRule(KOREA, 'KR', ENTRY_DATE).requirement, 'citizen');
});

test('a rule applies through its validUntil date only', () => {
  assert.equal(getVisaRule(VIETNAM, 'KR', '2028-03-14').requirement, 'visaFree');
  assert.equal(getVisaRule(VIETNAM, 'KR', '2028-03-15').requirement, 'unknown');
});
