import assert from 'node:assert/strict';
import { once } from 'node:events';
import { json as readJson } from 'node:stream/consumers';
import { test } from 'node:test';
import { startMockHttpServer } from '../../test/support/mockHttpServer.js';
import { createModelTranslator } from './modelTranslator.js';

const REQUEST = { text: 'Very hot', sourceLang: 'en', targetLang: 'lo', speaker: 'female' };
const ANSWER = {
  translatedText: 'ຮ້ອນຫຼາຍ',
  romanization: 'hɔ̂ɔn lǎai',
  example: {
    text: 'ມື້ນີ້ຮ້ອນ',
    romanization: 'mʉ̂ʉ-nîi hɔ̂ɔn',
    sourceText: 'It is hot today.',
    explanation: { ko: 'ຮ້ອນ은 ‘덥다’예요.', en: 'ຮ້ອນ means hot.' },
  },
};

const createReply = (content, finishReason = 'stop') => ({
  status: 200,
  body: { choices: [{ finish_reason: finishReason, message: { content } }] },
});
const createAnswerReply = (fields) => createReply(JSON.stringify({ ...ANSWER, ...fields }));

async function translateThrough(t, handleRequest, { request, timeoutMs, signal = t.signal } = {}) {
  const config = {
    translationUrl: await startMockHttpServer(t, handleRequest),
    translationModel: 'own-model',
    translationApiKey: 'test-key',
  };
  return createModelTranslator(config, timeoutMs).translateText({ ...REQUEST, ...request }, signal);
}

/** Resolves to the adapter's `answer`, and the `url`, `headers` and `body` that it sent. */
async function translateWithReply(t, reply, request) {
  let received;
  async function handleRequest(incoming, response) {
    received = { url: incoming.url, headers: incoming.headers, body: await readJson(incoming) };
    response.writeHead(reply.status).end(JSON.stringify(reply.body));
  }
  return { answer: await translateThrough(t, handleRequest, { request }), ...received };
}

test('returns a valid answer', async (t) => {
  assert.deepEqual((await translateWithReply(t, createAnswerReply())).answer, ANSWER);
});

test('calls the configured model with its key', async (t) => {
  const { url, headers, body } = await translateWithReply(t, createAnswerReply());
  assert.deepEqual(
    [url, headers.authorization, body.model],
    ['/v1/chat/completions', 'Bearer test-key', 'own-model'],
  );
});

test('sends the text only as the user message', async (t) => {
  const { body } = await translateWithReply(t, createAnswerReply());
  assert.deepEqual(
    body.messages.filter(({ content }) => content.includes(REQUEST.text)),
    [{ role: 'user', content: REQUEST.text }],
  );
});

test('sends a schema without patterns or length bounds', async (t) => {
  const { body } = await translateWithReply(t, createAnswerReply());
  const { schema } = body.response_format.json_schema;
  assert.deepEqual(schema.required, ['translatedText', 'romanization', 'example']);
  assert.doesNotMatch(JSON.stringify(schema), /pattern|Length/);
});

test('asks only for the translation into Korean', async (t) => {
  const { answer } = await translateWithReply(t, createReply('{"translatedText":"더워요"}'), {
    targetLang: 'ko',
  });
  assert.deepEqual(answer, { translatedText: '더워요' });
});

const INVALID_REPLIES = {
  'partial JSON at the length limit': createReply('{"translatedText":"private', 'length'),
  'complete JSON at the length limit': createReply(JSON.stringify(ANSWER), 'length'),
  'empty content': createReply(''),
  'null content': createReply(null),
  'content that is not JSON': createReply('private'),
  'a missing field': createAnswerReply({ translatedText: undefined }),
  'an echo of the source text': createAnswerReply({ translatedText: REQUEST.text }),
  'Thai letters in Lao': createAnswerReply({ translatedText: 'ຮ້ອນมาก' }),
  'a body without choices': { status: 200, body: {} },
  ...Object.fromEntries(
    [400, 401, 404, 500, 503].map((status) => [
      `HTTP ${status}`,
      { status, body: { error: { message: 'private', type: 'error', code: status } } },
    ]),
  ),
};

for (const [description, reply] of Object.entries(INVALID_REPLIES)) {
  test(`fails on ${description} without quoting the reply`, async (t) => {
    await assert.rejects(translateWithReply(t, reply), {
      code: 'TRANSLATION_FAILED',
      message: /^(?!.*private)/,
    });
  });
}

test('times out when the server never answers', async (t) => {
  await assert.rejects(
    translateThrough(t, () => {}, { timeoutMs: 50 }),
    { code: 'TRANSLATION_TIMEOUT' },
  );
});

test('times out when the body never ends', async (t) => {
  await assert.rejects(
    translateThrough(t, (_request, response) => response.write('{'), { timeoutMs: 50 }),
    { code: 'TRANSLATION_TIMEOUT' },
  );
});

test('closes the connection when the caller aborts', async (t) => {
  const controller = new AbortController();
  let closePromise;
  function handleRequest(_request, response) {
    closePromise = once(response, 'close');
    controller.abort();
  }
  await assert.rejects(translateThrough(t, handleRequest, { signal: controller.signal }), {
    code: 'TRANSLATION_FAILED',
  });
  await closePromise;
});
