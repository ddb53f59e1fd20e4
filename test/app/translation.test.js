import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { playedClips } from './support/mocks/expoAudio.js';
import { signInByEmail, signOut } from './support/signInSteps.js';
import { enterText, pressControl } from './support/userActions.js';

const OFFLINE = { connectionType: 'none' };
const THAI_VOICE = { identifier: 'thai', language: 'th-TH' };

const server = setUpAppTestServer();

beforeEach(() => {
  playedClips.length = 0;
});

const openLanguageTab = (options) => launchApp(server, { link: '/language', ...options });
const waitForClip = (clip) => waitFor(() => expect(playedClips.at(-1)).toMatchObject(clip));

async function translateText(text) {
  await enterText('Text to translate', text);
  await pressControl('Translate');
}

test('acceptance check 8: a translation is pronounced and played, and opens offline once saved', async () => {
  const app = await openLanguageTab({ user: await server.createUser() });
  await pressControl('Translate to, Thai');
  await pressControl('Vietnamese', 'radio');
  await translateText('Where is the station?');
  expect(await screen.findByText('Nhà ga ở đâu?')).toBeVisible();
  expect(screen.getByText('냐 가 어 더우')).toBeVisible();
  await waitForClip({ uri: expect.stringContaining(`${server.url}/phrases/where-is.station/`) });

  await pressControl('Save phrase');
  await waitFor(() => expect(app.files.size).toBe(1));
  await app.restart(OFFLINE);
  await app.openLink('/language?section=saved');
  await pressControl('Where is the station?');
  expect(await screen.findByText('Nhà ga ở đâu?')).toBeVisible();
  await waitForClip({ uri: expect.stringMatching(/^file:/) });
});

test("offline, the phrasebook translates and the phone's voice speaks", async () => {
  const { speech } = (await openLanguageTab({ conditions: OFFLINE })).adapters;
  speech.findVoice.mockResolvedValue(THAI_VOICE);
  await translateText('역이 어디에요');
  await waitFor(() =>
    expect(speech.speakText).toHaveBeenCalledWith('สถานีอยู่ที่ไหนคะ', { voice: THAI_VOICE, rate: 1 }),
  );
});

test("the phone's voice speaks when the audio URL fails", async () => {
  jest
    .spyOn(server.context.adapters.speechSynthesizer, 'synthesizeSpeech')
    .mockRejectedValueOnce({ code: 'ENOSPC' });
  const { speech } = (await openLanguageTab()).adapters;
  speech.findVoice.mockResolvedValue(THAI_VOICE);
  await translateText('Cheers');
  await waitFor(() => expect(speech.speakText).toHaveBeenCalled());
});

test("a setting prefers the phone's voice", async () => {
  const app = await openLanguageTab({ link: '/me/languages' });
  app.adapters.speech.findVoice.mockResolvedValue(THAI_VOICE);
  await pressControl(/Use my phone’s voice/, 'switch');
  await app.openLink('/phrases/hello');
  await waitFor(() => expect(app.adapters.speech.speakText).toHaveBeenCalled());
  expect(playedClips).toEqual([]);
});

test('without automatic playback, only a button plays', async () => {
  const app = await openLanguageTab({ link: '/me/languages' });
  await pressControl(/Play automatically/, 'switch');
  await pressControl(/Use my phone’s voice/, 'switch');
  await app.openLink('/phrases/hello');
  await pressControl('Slow');
  await waitForClip({ rate: 0.65 });
  expect(app.adapters.speech.findVoice).toHaveBeenCalledTimes(1);
});

test("a copied result has the chosen speaker's ending", async () => {
  await openLanguageTab();
  await translateText('Thanks');
  await pressControl('Woman speaking');
  await pressControl('I speak as a man', 'radio');
  await pressControl('Copy');
  expect(await getStringAsync()).toBe('ขอบคุณครับ');
});

test('swapping the languages translates the result back', async () => {
  await openLanguageTab();
  await translateText('thanks');
  await screen.findByText('ขอบคุณค่ะ');
  await pressControl('Swap languages');
  expect(await screen.findByText('Thank you.')).toBeVisible();
});

test('Retry translates the kept text after a failure', async () => {
  const app = await openLanguageTab();
  app.fetch.mockRejectedValue(new TypeError('Network request failed'));
  await translateText('Can I sit here?');
  await screen.findByText('Check your connection and try again.', { role: 'alert' });
  app.fetch.mockImplementation(global.nodeRealm.fetch);
  await pressControl('Retry');
  expect(await screen.findByText('นั่งตรงนี้ได้ไหม')).toBeVisible();
});

test('a translation times out after 15 seconds and offers Retry', async () => {
  const app = await openLanguageTab();
  await enterText('Text to translate', 'Can I sit here?');
  await screen.findByText('Nothing here yet');
  app.fetch.mockImplementationOnce(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
      }),
  );
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] });
  await fireEventAsync.press(screen.getByRole('button', { name: 'Translate' }));
  await act(() => jest.advanceTimersByTimeAsync(15_001));
  jest.useRealTimers();

  await pressControl('Retry');
  expect(await screen.findByText('นั่งตรงนี้ได้ไหม')).toBeVisible();
});

test('signing out clears the translate box', async () => {
  const app = await openLanguageTab({ user: await server.createUser() });
  await translateText('I have diarrhea');
  await signOut(app);
  await app.openLink('/language');
  await waitFor(() => expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(''));
});

test('an unknown sentence gets suggestions and no translation', async () => {
  await openLanguageTab();
  await translateText('I am not allergic to peanuts');
  expect(await screen.findByText('Similar phrases')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save phrase' })).toBeNull();
});

test('Retry sends an unknown sentence again', async () => {
  jest.spyOn(server.context.adapters.translator, 'translateText').mockResolvedValueOnce(null);
  await openLanguageTab();
  await translateText('It’s very hot today.');
  await pressControl('Retry');
  expect(await screen.findByText('วันนี้ร้อนมาก')).toBeVisible();
});

test('a phrasebook search without results continues in the translator', async () => {
  await openLanguageTab({ link: '/language?section=phrases' });
  await enterText('Search phrases and words', 'Can I sit here?');
  await pressControl('Try the translator');
  expect(await screen.findByText('นั่งตรงนี้ได้ไหม')).toBeVisible();
});

test('with location denied, a used phrase is listed by popularity', async () => {
  await openLanguageTab({
    user: await server.createUser({ currentCountry: 'LA' }),
    conditions: { locationPermission: 'denied' },
  });
  await translateText('Hello');
  await pressControl('Closest');
  expect(await screen.findByText('1 use')).toBeVisible();
  expect(screen.getByText(/Location is off/)).toBeVisible();
});

test('where no phrase has been used nearby, the most used anywhere are listed', async () => {
  const distantUser = await server.createUser();
  await distantUser
    .post('/translate')
    .send({ text: 'Goodbye', sourceLang: 'en', targetLang: 'vi', lat: 16.07, lng: 108.22 });
  await openLanguageTab({
    user: await server.createUser({ currentCountry: 'VN' }),
    conditions: { position: { lat: 37.57, lng: 126.98 } },
  });
  expect(await screen.findByText('Goodbye.')).toBeVisible();
});

test("signing in merges a guest's saved translation with the account's phrases", async () => {
  const user = await server.createUser();
  await user.put('/me/saved-phrases/lo/goodbye').send({ sourceLang: 'en' });
  await openLanguageTab();
  await translateText('Can I sit here?');
  await pressControl('Save phrase');
  await pressControl('Saved', 'tab');
  await pressControl('Sign in');
  await signInByEmail(server, user.authId);
  expect(await screen.findByText('Goodbye.')).toBeVisible();
  expect(screen.getByText('Can I sit here?')).toBeVisible();
});

test('truncated audio of a saved phrase is downloaded again', async () => {
  const app = await openLanguageTab({ link: '/phrases/hello' });
  const readBody = jest.fn((response) => response.arrayBuffer());
  readBody.mockResolvedValueOnce(new ArrayBuffer(100));
  app.fetch.mockImplementation(async (url, options) => {
    const response = await global.nodeRealm.fetch(url, options);
    if (response.headers.get('Content-Type') !== 'audio/wav') return response;
    return { status: 200, headers: response.headers, arrayBuffer: () => readBody(response) };
  });
  await pressControl('Save phrase');
  await waitFor(() => expect(readBody).toHaveBeenCalled());

  await app.restart();
  await waitFor(() => expect(app.files.size).toBe(1));
  expect([...app.files.values()][0].length).toBeGreaterThan(100);
});

test('removing a saved phrase deletes its audio', async () => {
  const app = await openLanguageTab({ link: '/phrases/hello' });
  await pressControl('Save phrase');
  await waitFor(() => expect(app.files.size).toBe(1));
  await pressControl('Remove from saved');
  await pressControl('Remove');
  await waitFor(() => expect(app.files.size).toBe(0));
});
