import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config.js';

const VALID_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/majung',
  JWT_SECRET: 'a-secret-with-more-than-32-characters',
  PUBLIC_URL: 'https://api.majung.test/',
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: 'smtp://mail.majung.test',
  MAIL_FROM: 'hello@majung.test',
  TRUST_PROXY_HOPS: '1',
};

for (const name of Object.keys(VALID_SETTINGS)) {
  test(`names ${name} when it is missing`, () => {
    assert.throws(
      () => readConfig({ ...VALID_SETTINGS, [name]: '' }),
      new RegExp(`${name}: is required`),
    );
  });
}

test('refuses a short JWT_SECRET without printing it', () => {
  assert.throws(
    () => readConfig({ ...VALID_SETTINGS, JWT_SECRET: 'hunter2' }),
    ({ message }) => message.includes('JWT_SECRET') && !message.includes('hunter2'),
  );
});

test('refuses an http PUBLIC_URL beyond loopback', () => {
  const settings = { ...VALID_SETTINGS, PUBLIC_URL: 'http://api.majung.test' };
  assert.throws(() => readConfig(settings), /PUBLIC_URL: must use https/);
});

test("drops PUBLIC_URL's trailing slash", () => {
  assert.equal(readConfig(VALID_SETTINGS).publicUrl, 'https://api.majung.test');
});
