import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSPORT } from '../support/entryPrepFixtures.js';
import { waitUntil } from '../support/waitUntil.js';
import { VIEWPORTS } from './support/browserApp.js';
import { setUpBrowserTests } from './support/browserEnvironment.js';

const { server, launchApp } = await setUpBrowserTests({ seeds: ['feeds'] });

async function signUp(app, email) {
  await app.pressControl('Continue with e-mail');
  await app.pressControl('Thailand', 'radio');
  await app.pressControl('Continue');
  await app.enterText('E-mail', email);
  await app.pressControl('Send code');
  await app.waitForText('Enter your code');
  await app.enterText('6-digit code', server.findSignInCode(email));
  await app.enterText('Display name', 'Gilsoon');
  await app.pressControl(/agree to the terms/, 'checkbox');
  await app.pressControl('Get started');
}

async function addPassport(app, changes) {
  const passport = { ...PASSPORT, ...changes };
  await app.pressControl('Add a passport');
  await app.enterText('Surname', passport.surname);
  await app.enterText('Given names', passport.givenNames);
  await app.enterText('Date of birth', passport.birthDate);
  await app.pressControl('Female');
  await app.enterText('Passport number', passport.number);
  await app.enterText('Date of issue', passport.issueDate);
  await app.enterText('Date of expiry', passport.expiryDate);
  await app.pressControl('Save passport');
  await app.page
    .getByRole('button', { name: `${passport.surname} ${passport.givenNames}` })
    .waitFor();
}

async function autofillForm(app) {
  await app.pressControl('Autofill');
  await app.waitForText('6 of 6 filled');
}

const getAnswer = (app, label) => app.page.getByLabel(label, { exact: true }).inputValue();

test("acceptance check 1: a fresh install signs in, sees Home and autofills Thailand's card", async () => {
  const app = await launchApp({ isFreshInstall: true });
  await signUp(app, 'gilsoon@majung.test');
  await app.waitForText(/^฿\d+\.\d\d$/);
  await app.page.getByRole('button', { name: /^Bangkok: low/ }).waitFor();

  await app.pressControl('Entry Prep');
  await addPassport(app);
  await app.pressControl(/Thailand arrival card/);
  await autofillForm(app);
  assert.equal(await getAnswer(app, 'Family name'), 'HONG');
  assert.equal(await getAnswer(app, 'Passport expiry date'), '2033/05/22');

  await app.pressControl('Help: Passport number');
  await app.pressControl('Copy my answer');
  await app.waitForText('Copied');
  assert.equal(await app.page.evaluate(() => navigator.clipboard.readText()), 'M123A4567');
});

test('a birth date saved in Seoul, in any spelling, is unchanged in Bangkok', async () => {
  const passports = [
    { givenNames: 'ARA', number: 'M11111111', birthDate: '19900101' },
    { givenNames: 'BORA', number: 'M22222222', birthDate: '1990.1.1' },
    { givenNames: 'SORA', number: 'M33333333', birthDate: '01 JAN 1990' },
  ];
  const app = await launchApp({ timezoneId: undefined });
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Seoul' });
  await app.openLink('/entry');
  for (const passport of passports) await addPassport(app, passport);

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Bangkok' });
  await app.openLink('/entry/forms/TH');
  assert.equal(await app.page.evaluate(() => new Date().getTimezoneOffset()), -420);
  for (const { givenNames } of passports) {
    await app.pressControl(`HONG ${givenNames}`);
    await autofillForm(app);
    assert.equal(await getAnswer(app, 'Date of birth'), '1990/01/01');
  }
});

test("the preview's sample trip leads to a filled form", async () => {
  const { page } = await launchApp({ isFreshInstall: true, viewport: { width: 900, height: 900 } });
  await page.goto(new URL('/preview.html', page.url()).href);
  const phone = page.frameLocator('iframe');
  await phone.getByText('Look around first').waitFor();
  await page.getByText('Load sample passports and trip').click();
  await phone.getByText('Prepare your answers').click();
  await phone.getByRole('button', { name: 'Autofill' }).click();
  await phone.getByText('6 of 6 filled').waitFor();
  assert.equal(await phone.getByLabel('Family name', { exact: true }).inputValue(), 'KIM');
});

test('saving scrolls to an invalid field that cannot take focus', async () => {
  const app = await launchApp({ link: '/entry/trip', viewport: VIEWPORTS.small });
  await app.enterText(app.t('trip.accommodationAddress'), '12 Sukhumvit Road');
  await app.pressControl(app.t('trip.save'));

  const label = app.page.getByText(app.t('trip.arrivalDate'), { exact: true }).first();
  await waitUntil(async () => (await label.boundingBox()).y > 0);
  assert.ok((await label.boundingBox()).y < VIEWPORTS.small.height / 4);
});
