import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PASSPORT } from '../../test/support/entryPrepFixtures.js';
import { listIssueReasons } from '../../test/support/listIssueReasons.js';
import { assertProperty } from '../../test/support/propertyTest.js';
import { COUNTRY_CODES, toAlpha3Code } from '../rules/countryNames.js';
import { passportSchema } from './passportSchemas.js';

for (const [field, input, expected] of [
  ['surname', ' hong ', 'HONG'],
  ['surname', 'Nguyễn Đặng', 'NGUYEN DANG'],
  ['surname', 'o’brien', "O'BRIEN"],
  ['surname', 'Weiß', 'WEISS'],
  ['surname', '', ''],
  ['givenNames', undefined, ''],
  ['givenNames', 'gil – soon', 'GIL-SOON'],
  ['givenNames', 'John  F., Jr.', 'JOHN F JR'],
  ['number', 'm123 a-4567', 'M123A4567'],
  ['number', 'Ｍ１２３４５６７８', 'M12345678'],
  ['nationality', 'kor', 'KOR'],
  ['nationality', '대한민국', 'KOR'],
  ['nationality', 'REPUBLIC OF KOREA', 'KOR'],
  ['nationality', 'D', 'DEU'],
  ['birthDate', '19900101', '1990-01-01'],
  ['birthDate', '1990.1.1', '1990-01-01'],
  ['birthDate', '01 JAN 1990', '1990-01-01'],
  ['sex', 'male', 'M'],
  ['sex', '여', 'F'],
]) {
  test(`reads ${field} "${input}" as "${expected}"`, () => {
    assert.equal(passportSchema.parse({ ...PASSPORT, [field]: input })[field], expected);
  });
}

for (const [changes, expected] of [
  [{ surname: '홍' }, 'surname: passportNameHangul'],
  [{ givenNames: 'GILㅅ' }, 'givenNames: passportNameHangul'],
  [{ surname: 'H0NG' }, 'surname: passportNameInvalid'],
  [{ surname: '-' }, 'surname: passportNameInvalid'],
  [{ surname: ' ', givenNames: '' }, 'surname: passportNameRequired'],
  [{ surname: 'A'.repeat(61) }, 'surname: tooLong'],
  [{ number: 'M12' }, 'number: passportNumberInvalid'],
  [{ nationality: 'Atlantis' }, 'nationality: countryUnknown'],
  [{ birthDate: '03/04/1990' }, 'birthDate: dateAmbiguous'],
  [{ issueDate: '' }, 'issueDate: required'],
  [{ expiryDate: '' }, 'expiryDate: required'],
  [{ issueDate: '1990-01-01' }, 'issueDate: issueBeforeBirth'],
  [{ expiryDate: PASSPORT.issueDate }, 'expiryDate: expiryNotAfterIssue'],
]) {
  test(`refuses ${JSON.stringify(changes)} with only ${expected}`, () => {
    assert.deepEqual(listIssueReasons(passportSchema, { ...PASSPORT, ...changes }), [expected]);
  });
}

test('reads every alpha-2 code as its alpha-3 nationality', () => {
  for (const code of COUNTRY_CODES) {
    assert.equal(
      passportSchema.parse({ ...PASSPORT, nationality: code }).nationality,
      toAlpha3Code(code),
    );
  }
});

test('a saved passport is unchanged by a second save', () => {
  const suffixArbitrary = fc.string({ unit: fc.constantFrom(..."abZéễđøß .,-–'’"), maxLength: 20 });
  assertProperty(suffixArbitrary, (suffix) => {
    const saved = passportSchema.parse({ ...PASSPORT, surname: `a${suffix}` });
    assert.deepEqual(passportSchema.parse(saved), saved);
  });
});
