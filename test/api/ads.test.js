import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildAd,
  createAd,
  openReportCase,
  resolveReportCase,
} from '../support/moderationFixtures.js';
import { fetchAllIds } from '../support/pagedLists.js';
import { setUpTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadFixtures.js';

const server = await setUpTestServer();
const admin = await server.createUser({ role: 'admin' });

async function isAdServed(ad, query) {
  return (await fetchAllIds(server.guest, '/ads', { limit: 2, ...query })).includes(ad.id);
}

test('an ad is served only for its placement', async () => {
  const ad = await createAd(admin, { placement: 'stores' });
  assert.equal(await isAdServed(ad, { placement: 'stores', countryCode: 'VN' }), true);
  assert.equal(await isAdServed(ad, { placement: 'home' }), false);
});

test('an ad for one country is not served in another', async () => {
  const ad = await createAd(admin, { countryCode: 'LA' });
  assert.equal(await isAdServed(ad, { countryCode: 'LA' }), true);
  assert.equal(await isAdServed(ad, { countryCode: 'TH' }), false);
});

test('a paused ad is not served', async () => {
  const ad = await createAd(admin);
  await admin
    .put(`/admin/ads/${ad.id}`)
    .send({ ...ad, active: false })
    .expect(200);
  assert.equal(await isAdServed(ad), false);
});

test('an ad removed after a report is not served', async () => {
  const ad = await createAd(admin);
  const { caseId } = await openReportCase(server, { targetType: 'ad', targetId: ad.id });
  await resolveReportCase(admin, caseId, 'removed').expect(200);
  assert.equal(await isAdServed(ad), false);
});

test("a guest can load an ad's imageUrl", async () => {
  const { imageUrl } = await createAd(admin, { mediaIds: [(await uploadPhoto(server, admin)).id] });
  assert.equal((await server.guest.get(new URL(imageUrl).pathname)).status, 200);
});

test('a repeated clientId returns the first ad', async () => {
  const clientId = randomUUID();
  const { id } = await createAd(admin, { clientId });
  assert.equal((await createAd(admin, { clientId })).id, id);
});

for (const targetUrl of ['http://example.com', 'javascript:alert(1)', '//example.com', 'tel:191']) {
  test(`the target ${targetUrl} is refused`, async () => {
    const { body } = await admin.post('/admin/ads').send(buildAd({ targetUrl }));
    assert.equal(body.details.issues[0].reason, 'adTargetInvalid');
  });
}
