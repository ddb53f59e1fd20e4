import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { COUNTRY_BUNDLE } from './countryBundle.js';

// Installed apps download changed content only from a server with a higher revision. After a
// change, raise `revision` in countryBundle.js and add its checksum here.
const CHECKSUM_BY_REVISION = {
  1: 'eea417e4e134',
  2: '064c05747309',
  3: 'bc2bf139fa2e',
  4: '3e6efb09e88e',
};

test('changed country content has a new revision', () => {
  const checksum = createHash('sha256').update(JSON.stringify(COUNTRY_BUNDLE)).digest('hex');
  assert.equal(checksum.slice(0, 12), CHECKSUM_BY_REVISION[COUNTRY_BUNDLE.revision]);
});
