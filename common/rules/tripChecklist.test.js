import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TRIP } from '../../test/support/entryPrepFixtures.js';
import { VIETNAM } from '../content/countries/vietnam.js';
import { VIETNAM_DECLARATION } from '../content/declarations/vietnam.js';
import { checkTraveler, summarizeChecks } from './tripChecklist.js';

const VIETNAM_TRIP = {
  trip: { ...TRIP, destination: 'VN' },
  country: VIETNAM,
  template: VIETNAM_DECLARATION,
};

const checkKorean = (changes) =>
  checkTraveler(VIETNAM_TRIP, { nationality: 'KR', expiryDate: '2033-05-22', ...changes });
const summarizeGroup = (...travelers) => summarizeChecks(travelers.map(checkKorean));

test('a passport with five months left on arrival is flagged', () => {
  assert.equal(checkKorean({ expiryDate: '2027-08-01' }).passportValidity, 'expiringSoon');
});

for (const [passportRule, expiryDate, expected] of [
  [{ minimumMonthCount: 0 }, '2027-03-01', 'valid'],
  [{ minimumMonthCount: 3 }, '2027-08-01', 'valid'],
  [{ minimumMonthCount: 12 }, '2027-12-01', 'expiringSoon'],
  [null, '2027-08-01', 'expiringSoon'],
]) {
  test(`expiry on ${expiryDate} is ${expected} under the rule ${JSON.stringify(passportRule)}`, () => {
    const country = { ...VIETNAM, passportRule };
    const check = checkTraveler({ ...VIETNAM_TRIP, country }, { nationality: 'KR', expiryDate });
    assert.equal(check.passportValidity, expected);
  });
}

test('a citizen needs no six months of validity', () => {
  const summary = summarizeGroup({ nationality: 'VN', expiryDate: '2027-08-01' });
  assert.equal(summary.passportValidity, 'valid');
});

test('a form filed for another arrival date is outdated', () => {
  assert.equal(checkKorean({ filedArrivalDate: '2026-11-02' }).filingState, 'outdated');
});

test('nobody files for a country without a form', () => {
  const check = checkTraveler({ ...VIETNAM_TRIP, template: null }, { nationality: 'KR' });
  assert.equal(check.filingState, 'exempt');
});

test("the summary has the group's worst passport validity", () => {
  assert.equal(summarizeGroup({}, { expiryDate: '2027-02-01' }).passportValidity, 'expired');
});

test('filing is incomplete while one traveler has not filed', () => {
  assert.equal(summarizeGroup({ filedArrivalDate: TRIP.arrivalDate }, {}).isFilingComplete, false);
});

test('an exempt traveler does not keep filing incomplete', () => {
  const summary = summarizeGroup({ filedArrivalDate: TRIP.arrivalDate }, { nationality: 'VN' });
  assert.equal(summary.isFilingComplete, true);
});

for (const [companion, nationality, expected] of [
  ['a companion with a shorter stay', 'PH', 21],
  ['a citizen', 'VN', 45],
  ['a companion whose visa has fixed dates', 'US', null],
  ['a companion without a known rule', 'BR', null],
]) {
  test(`the permitted day count of a Korean with ${companion} is ${expected}`, () => {
    assert.equal(summarizeGroup({}, { nationality }).stayRule.permittedDayCount, expected);
  });
}
