import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listIssueReasons } from '../../test/support/listIssueReasons.js';
import { appLinkSchema } from './appLinkSchemas.js';

const LINK = { countryCode: 'TH', kind: 'local', name: { ko: '그랩', en: 'Grab' }, iosUrl: '' };

test('refuses a link without any URL', () => {
  assert.deepEqual(listIssueReasons(appLinkSchema, LINK), ['webUrl: appLinkUrlRequired']);
});

test('accepts a link with only a website', () => {
  assert.deepEqual(listIssueReasons(appLinkSchema, { ...LINK, webUrl: 'https://example.com' }), []);
});
