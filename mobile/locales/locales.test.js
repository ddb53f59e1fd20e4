import { HTTP_STATUS_BY_ERROR_CODE } from '@majung/common/errorCodes/index.js';
import en from './en/index.js';
import ko from './ko/index.js';

function listEntries(messages, keyPrefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

const listKeys = (featureMessages) =>
  featureMessages.flatMap((messages) => listEntries(messages)).map(([key]) => key);
const listBaseKeys = (featureMessages) =>
  [
    ...new Set(listKeys(featureMessages).map((key) => key.replace(/_(zero|one|other)$/, ''))),
  ].sort();

test('Korean and English have the same messages', () => {
  expect(listBaseKeys(ko)).toEqual(listBaseKeys(en));
});

test('no two features define the same message', () => {
  const keys = listKeys(en);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every API error code has a message', () => {
  const keys = listBaseKeys(en);
  expect(
    Object.keys(HTTP_STATUS_BY_ERROR_CODE).filter((code) => !keys.includes(`errors.${code}`)),
  ).toEqual([]);
});
