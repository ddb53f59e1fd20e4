// Requests that an outside client may send, although the app never does.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { THAILAND } from '@majung/common/content/countries/thailand.js';
import { THAILAND_DECLARATION } from '@majung/common/content/declarations/thailand.js';
import { buildListingBody, createListing } from '../support/listingFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { postChunk } from '../support/uploadFixtures.js';

const server = await setUpTestServer();
const user = await server.createUser();

test("a country's texts are English strings by default", async () => {
  const { body } = await server.guest.get('/countries/TH').expect(200);
  assert.deepEqual(
    [body.visaText, body.emergency[0].service, body.attractions[0].name],
    [THAILAND.visaText.en, 'Police', 'Grand Palace'],
  );
});

test('language=ko selects the Korean texts of a declaration template', async () => {
  const { body } = await server.guest.get('/countries/TH/declaration-template?language=ko');
  assert.equal(body.fields[0].help, THAILAND_DECLARATION.fields[0].help.ko);
});

test('the chunks of an uploadId that is not a UUID form one media record', async () => {
  const sendChunk = (chunkIndex) =>
    postChunk(user, Buffer.from('chunk'), { uploadId: 'photo-1', chunkIndex, chunkCount: 3 });
  await sendChunk(0).expect(200);
  const { body } = await sendChunk(1).expect(200);
  assert.equal(body.receivedChunkCount, 2);
});

test('a cityId can be a JSON number', async () => {
  assert.equal((await createListing(user, { cityId: 1609350 })).cityId, '1609350');
});

test('a price can be a JSON number', async () => {
  assert.equal((await createListing(user, { price: 15.25 })).price, '15.25');
});

test('the three decimals of a JSON number are never read as thousands', async () => {
  const listing = buildListingBody({ price: 12.345, currency: 'KRW' });
  const { body } = await user.post('/listings').send(listing).expect(400);
  assert.equal(body.details.issues[0].reason, 'amountNotWhole');
});
