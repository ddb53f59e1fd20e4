import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import loadCountryBundle from '@majung/backend/contentLoaders/countryLoader.js';
import { THAILAND } from '@majung/common/content/countries/thailand.js';
import { COUNTRY_BUNDLE } from '@majung/common/content/countryBundle.js';
import { THAILAND_DECLARATION } from '@majung/common/content/declarations/thailand.js';
import { CAMBODIA, buildAppLink } from '../support/countryFixtures.js';
import { fetchBody } from '../support/fetchBody.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const admin = await server.createUser({ role: 'admin' });

const fetchAsGuest = (path) => fetchBody(server.guest, path);
const fetchLinkIds = async (code) =>
  (await fetchAsGuest(`/countries/${code}/app-links`)).items.map(({ id }) => id);
const saveVoltage = (voltage, query = {}) =>
  admin
    .put('/admin/countries/TH')
    .query(query)
    .send({ ...THAILAND, voltage });
const loadBundle = (changes) =>
  loadCountryBundle(server.database, { ...COUNTRY_BUNDLE, ...changes });

afterEach(async () => {
  await server.database('countryRecords').delete();
  await loadBundle();
});

test('a guest reads a bundled country, in any letter case', async () => {
  assert.deepEqual((await fetchAsGuest('/countries/th')).plugTypes, THAILAND.plugTypes);
});

test('a guest reads a bundled declaration template', async () => {
  const listKeys = ({ fields }) => fields.map(({ key }) => key);
  const template = await fetchAsGuest('/countries/TH/declaration-template');
  assert.deepEqual(listKeys(template), listKeys(THAILAND_DECLARATION));
});

test("a country's app links keep the order of the bundle", async () => {
  const expectedLinks = COUNTRY_BUNDLE.appLinks.filter(({ countryCode }) => countryCode === 'LA');
  assert.deepEqual(
    await fetchLinkIds('LA'),
    expectedLinks.map(({ id }) => id),
  );
});

test('a country without info is not found', async () => {
  await server.guest.get('/countries/FR').expect(404);
});

test('an app with the current bundle downloads no content', async () => {
  const update = await fetchAsGuest(`/country-content?bundleRevision=${COUNTRY_BUNDLE.revision}`);
  assert.deepEqual(update, { bundle: null, edits: [] });
});

test("an app with an older bundle receives the server's", async () => {
  const update = await fetchAsGuest(
    `/country-content?bundleRevision=${COUNTRY_BUNDLE.revision - 1}`,
  );
  assert.deepEqual(update.bundle, COUNTRY_BUNDLE);
});

test('an edit is stored in clean form and sent to phones', async () => {
  await saveVoltage(' 110v / 220V').expect(200);
  assert.deepEqual((await fetchAsGuest('/country-content')).edits, [
    { collection: 'countries', id: 'TH', data: { ...THAILAND, voltage: '110/220 V' } },
  ]);
});

test('an edit survives an upgrade', async () => {
  await saveVoltage('110').expect(200);
  await loadBundle({ countries: [{ ...THAILAND, voltage: '240 V' }] });
  assert.equal((await fetchAsGuest('/countries/TH')).voltage, '110 V');
});

test('an unedited record follows an upgrade', async () => {
  await loadBundle({ countries: [{ ...THAILAND, voltage: '240 V' }] });
  assert.equal((await fetchAsGuest('/countries/TH')).voltage, '240 V');
});

test('an upgrade that drops records keeps only the edited and added ones', async () => {
  await admin.put('/admin/app-links/th-grab').send(buildAppLink('TH')).expect(200);
  await admin.put('/admin/app-links/th-train').send(buildAppLink('TH')).expect(200);
  await loadBundle({ appLinks: [] });
  assert.deepEqual((await fetchLinkIds('TH')).sort(), ['th-grab', 'th-train']);
});

test('a deletion survives a restart', async () => {
  await admin.delete('/admin/declaration-templates/TH').expect(204);
  await loadBundle();
  await server.guest.get('/countries/TH/declaration-template').expect(404);
});

test('a deletion is sent to phones', async () => {
  await admin.delete('/admin/app-links/th-grab').expect(204);
  assert.deepEqual((await fetchAsGuest('/country-content')).edits, [
    { collection: 'appLinks', id: 'th-grab', data: null },
  ]);
});

test('a restored record has the data of the latest bundle', async () => {
  await saveVoltage('110').expect(200);
  await loadBundle({ countries: [{ ...THAILAND, voltage: '240 V' }] });
  const { body } = await admin.post('/admin/countries/TH/restore').expect(200);
  assert.deepEqual([body.state, body.data.voltage], ['bundled', '240 V']);
});

test('an added record cannot be restored', async () => {
  await admin.put('/admin/countries/KH').send(CAMBODIA).expect(200);
  await admin.post('/admin/countries/KH/restore').expect(404);
});

test("a new country's facts are unconfirmed by default", async () => {
  await admin.put('/admin/countries/KH').send(CAMBODIA).expect(200);
  assert.deepEqual((await fetchAsGuest('/countries/KH')).visaVerification, {
    status: 'unconfirmed',
  });
});

test('an added country is deleted with its links', async () => {
  await admin.put('/admin/countries/KH').send(CAMBODIA).expect(200);
  await admin.put('/admin/app-links/kh-train').send(buildAppLink('KH')).expect(200);
  await admin.delete('/admin/countries/KH').expect(204);
  assert.deepEqual((await fetchAsGuest('/country-content')).edits, []);
});

test('a bundled destination cannot be deleted', async () => {
  const { body } = await admin.delete('/admin/countries/TH');
  assert.equal(body.code, 'DESTINATION_REQUIRED');
});

test('a link for a country without info is refused', async () => {
  await admin.put('/admin/app-links/fr-train').send(buildAppLink('FR')).expect(404);
});

test('a body for another country than the path is refused', async () => {
  await admin.put('/admin/countries/LA').send(THAILAND).expect(400);
});

test('of two concurrent edits of one version, one is refused', async () => {
  const responses = await Promise.all(
    ['110', '120'].map((voltage) => saveVoltage(voltage, { version: 1 })),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a repeated save is no conflict', async () => {
  await saveVoltage('110', { version: 1 }).expect(200);
  await saveVoltage('110', { version: 1 }).expect(200);
});

test("the admin list gives each record's state", async () => {
  await admin.put('/admin/app-links/th-tdac').send(buildAppLink('TH'));
  await admin.delete('/admin/app-links/th-thim');
  await admin.put('/admin/app-links/th-train').send(buildAppLink('TH'));
  const { body } = await admin.get('/admin/app-links?countryCode=TH');
  const states = body.items.map(({ state }) => state);
  assert.deepEqual(
    [...states.slice(0, 3), states.at(-1)],
    ['edited', 'deleted', 'bundled', 'added'],
  );
});

test('only a successful write is in the audit log', async () => {
  const otherAdmin = await server.createUser({ role: 'admin' });
  await otherAdmin.delete('/admin/countries/TH').expect(409);
  await otherAdmin.delete('/admin/app-links/th-grab').expect(204);
  const entries = await server
    .database('auditEntries')
    .where({ adminId: otherAdmin.id })
    .select('action', 'targetId');
  assert.deepEqual(entries, [{ action: 'appLinkDeleted', targetId: 'th-grab' }]);
});
