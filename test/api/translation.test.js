import assert from 'node:assert/strict';
import { beforeEach, mock, test } from 'node:test';
import { ApiError } from '@majung/common/ApiError.js';
import { DAY_MS } from '@majung/common/rules/dates.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createHttpClient, setUpTestServer } from '../support/testServer.js';
import { createTestSettings } from '../support/testSettings.js';

const MODEL_ANSWER = {
  translatedText: 'ร้อนมาก',
  romanization: 'rɔ́ɔn mâak',
  example: {
    text: 'วันนี้ร้อน',
    romanization: 'wan-níi rɔ́ɔn',
    sourceText: 'It is hot today.',
    explanation: { ko: 'ร้อน은 ‘덥다’예요.', en: 'ร้อน means hot.' },
  },
};
const translateText = mock.fn(async () => MODEL_ANSWER);
const server = await setUpTestServer({ adapters: { translator: { translateText } } });

beforeEach(async () => {
  translateText.mock.resetCalls();
  await server.database.raw('TRUNCATE translations, phrase_totals, phrase_uses CASCADE');
});

function requestTranslation(text, fields, client = server.guest) {
  return client.post('/translate').send({ sourceLang: 'en', targetLang: 'th', text, ...fields });
}

const fetchPhrase = async (...request) => (await requestTranslation(...request).expect(200)).body;
const fetchBytes = async (url, options) =>
  Buffer.from(await (await fetch(url, options)).arrayBuffer());

/** Returns how long the 16-bit WAV file at `url` is above the level of silence. */
async function measureAudibleSeconds(url) {
  const bytes = await fetchBytes(url);
  const samples = new Int16Array(bytes.buffer, 44);
  return samples.filter((sample) => Math.abs(sample) > 500).length / bytes.readUInt32LE(24);
}

test('the production server without a model', async (t) => {
  const { settings, cleanUp } = await createTestSettings();
  const production = await startServerProcess({ ...settings, TRANSLATION_URL: '' });
  t.after(() => production.stop().then(cleanUp));
  const client = createHttpClient(production.url);
  const expectedTexts = { th: 'สถานีอยู่ที่ไหนคะ', lo: 'ສະຖານີຢູ່ໃສ', vi: 'Nhà ga ở đâu?' };

  for (const [sourceLang, text] of Object.entries({
    en: 'Where is the station?',
    ko: '역이 어디예요?',
  })) {
    for (const [targetLang, expected] of Object.entries(expectedTexts)) {
      await t.test(`translates and speaks "${text}" in ${targetLang}`, async () => {
        const phrase = await fetchPhrase(text, { sourceLang, targetLang }, client);
        assert.equal(phrase.translatedText, expected);
        assert.equal(phrase.translationSource, 'phrasebook');
        assert.ok((await measureAudibleSeconds(phrase.audioUrl)) > 0.4);
      });
    }
  }

  await t.test('refuses an unknown sentence and suggests the nearest phrase', async () => {
    const { body } = await requestTranslation('Where is the old station?', {}, client).expect(422);
    assert.equal(body.code, 'TRANSLATION_NOT_FOUND');
    assert.equal(body.details.suggestions[0].sourceText, 'Where is the station?');
  });
});

test('the phrasebook answers without the model', async () => {
  assert.equal((await fetchPhrase('  WHERE’S the station ')).phoneticHangul, '싸타니 유 티나이 카');
  assert.equal(translateText.mock.callCount(), 0);
});

test('the speaker selects the Thai polite ending', async () => {
  assert.equal((await fetchPhrase('Thanks', { speaker: 'male' })).translatedText, 'ขอบคุณครับ');
});

test("the model's translation and example get a Hangul pronunciation", async () => {
  const { phoneticHangul, examples } = await fetchPhrase('Very hot');
  assert.deepEqual([phoneticHangul, examples[0].phoneticHangul], ['런 막', '완니 런']);
});

test('an invalid romanization leaves a translation without pronunciation or audio', async () => {
  translateText.mock.mockImplementationOnce(async () => ({ ...MODEL_ANSWER, romanization: 'xq' }));
  const { translatedText, phonetic, audioUrl } = await fetchPhrase('Very hot');
  assert.deepEqual([translatedText, phonetic, audioUrl], ['ร้อนมาก', null, null]);
});

test('a cache hit is reported as the model', async () => {
  await fetchPhrase('Very hot');
  assert.equal((await fetchPhrase('Very  hot')).translationSource, 'model');
  assert.equal(translateText.mock.callCount(), 1);
});

test('the cache distinguishes 2.5 from 25', async () => {
  assert.notEqual((await fetchPhrase('Take 2.5 mg')).id, (await fetchPhrase('Take 25 mg')).id);
});

test('parallel requests for one text share a cache entry', async () => {
  const phrases = await Promise.all(Array.from({ length: 4 }, () => fetchPhrase('Very hot')));
  assert.equal(new Set(phrases.map(({ id }) => id)).size, 1);
});

test('the model is asked again after 30 days', async () => {
  await fetchPhrase('Very hot');
  server.clock.advanceTime(30 * DAY_MS);
  await fetchPhrase('Very hot');
  assert.equal(translateText.mock.callCount(), 2);
});

test('free text and its audio are deleted after 30 days', async () => {
  assert.ok((await measureAudibleSeconds((await fetchPhrase('Very hot')).audioUrl)) > 0.2);
  server.clock.advanceTime(30 * DAY_MS);
  await server.runJob('delete-expired-translations');
  for (const table of ['translations', 'audioClips'])
    assert.deepEqual(await server.database(table), []);
});

test('a timeout is reported and not cached', async () => {
  translateText.mock.mockImplementationOnce(() =>
    Promise.reject(new ApiError('TRANSLATION_TIMEOUT', 'No answer')),
  );
  await requestTranslation('Very hot').expect(504);
  await requestTranslation('Very hot').expect(200);
});

test('private text leaves no record and gets no audio', async () => {
  const phrase = await fetchPhrase(
    'Very hot',
    { isPrivate: true, lat: 13, lng: 100 },
    await server.createUser(),
  );
  assert.equal(phrase.audioUrl, null);
  for (const table of ['translations', 'phraseUses'])
    assert.deepEqual(await server.database(table), []);
});

test('the limit on model calls leaves the phrasebook available', async () => {
  const user = await server.createUser();
  for (let index = 0; index < 40; index += 1)
    await fetchPhrase(`Room ${index}`, { isPrivate: true }, user);
  await requestTranslation('Room 40', {}, user).expect(429);
  await requestTranslation('Hello', {}, user).expect(200);
});

for (const [description, fields] of Object.entries({
  'text over 500 characters': { text: 'a'.repeat(501) },
  'blank text': { text: ' ' },
  'equal languages': { targetLang: 'en' },
  'an unsupported language': { targetLang: 'fr' },
  'a latitude without a longitude': { lat: 13 },
})) {
  test(`refuses ${description}`, () => requestTranslation('Hello', fields).expect(400));
}

test('audio is synthesized once', async (t) => {
  const synthesis = t.mock.method(server.context.adapters.speechSynthesizer, 'synthesizeSpeech');
  const { audioUrl } = await fetchPhrase('Hello');
  assert.deepEqual(await fetchBytes(audioUrl), await fetchBytes(audioUrl));
  assert.equal(synthesis.mock.callCount(), 1);
});

test('audio serves a byte range', async () => {
  const response = await fetch((await fetchPhrase('Hello')).audioUrl, {
    headers: { Range: 'bytes=8-11' },
  });
  assert.deepEqual([response.status, await response.text()], [206, 'WAVE']);
});

test('a range past the end of the audio is refused', async () => {
  await server.guest
    .get('/phrases/hello/audio.wav?targetLang=lo')
    .set('Range', 'bytes=9999999-')
    .expect(416);
});

test('a sequence of sentences is spoken but not stored', async () => {
  assert.ok((await measureAudibleSeconds((await fetchPhrase('Hello. Thanks.')).audioUrl)) > 0.4);
  assert.deepEqual(await server.database('audioClips'), []);
});

test('an id outside the phrasebook has no audio', async () => {
  await server.guest.get('/phrases/any-other-words/audio.wav?targetLang=en').expect(404);
});
