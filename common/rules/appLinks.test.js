import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAppLinkUrl } from './appLinks.js';

const LINK = {
  iosUrl: 'https://example.com/ios',
  androidUrl: 'https://example.com/android',
  webUrl: 'https://example.com',
};

for (const platform of ['ios', 'android']) {
  test(`returns the ${platform} store URL`, () => {
    assert.equal(getAppLinkUrl(LINK, platform), `https://example.com/${platform}`);
  });
}

test('falls back to the website', () => {
  assert.equal(getAppLinkUrl({ ...LINK, iosUrl: null }, 'ios'), LINK.webUrl);
});

test('never returns the store of the other platform', () => {
  assert.equal(getAppLinkUrl({ androidUrl: LINK.androidUrl }, 'ios'), null);
});
