import { DAY_MS } from '@majung/common/rules/dates.js';
import { listPhrases } from '@majung/common/rules/language/phrases.js';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { pressControl } from './support/userActions.js';

const PRACTICE_LINK = '/language?section=practice';
const LAO_PHRASES = listPhrases({ sourceLang: 'en', targetLang: 'lo' });

const server = setUpAppTestServer();

async function startGameOffline(title, user) {
  const app = await launchApp(server, {
    user,
    link: PRACTICE_LINK,
    conditions: { connectionType: 'none' },
  });
  await pressControl('Lao');
  await pressControl(title);
  return app;
}

function listShownPhrases(field = 'translatedText') {
  const texts = screen.getAllByText(/./).flatMap((element) => element.props.children);
  return LAO_PHRASES.filter((phrase) => texts.includes(phrase[field]));
}

async function chooseAnswer({ isCorrect }) {
  const [phrase] = listShownPhrases();
  const labels = screen.getAllByRole('radio').map((choice) => choice.props.accessibilityLabel);
  await pressControl(
    labels.find((label) => (label === phrase.sourceText) === isCorrect),
    'radio',
  );
  await screen.findByText(isCorrect ? 'Correct!' : 'Not quite');
  await pressControl('Continue');
  return phrase;
}

async function matchAllPairs() {
  for (const phrase of listShownPhrases()) {
    await pressControl(phrase.translatedText);
    await pressControl(phrase.sourceText);
  }
  await pressControl('Continue');
}

test("a mistake appears with the score and in the next day's review", async () => {
  const app = await startGameOffline('Meaning quiz');
  const missedPhrase = await chooseAnswer({ isCorrect: false });
  for (let index = 0; index < 9; index += 1) await chooseAnswer({ isCorrect: true });
  expect(await screen.findByText('9 / 10')).toBeVisible();
  expect(screen.getByText(missedPhrase.sourceText)).toBeVisible();

  await app.restart({ clockOffsetMs: 1.1 * DAY_MS });
  await app.openLink(PRACTICE_LINK);
  await pressControl('Review');
  expect(await screen.findByText(missedPhrase.sourceText)).toBeVisible();
});

test('a matching round played offline reaches the account later', async () => {
  const user = await server.createUser();
  const app = await startGameOffline('Match pairs', user);
  const [first, second] = listShownPhrases();
  await pressControl(first.translatedText);
  await pressControl(second.sourceText);
  await matchAllPairs();
  await matchAllPairs();

  await app.restart({ connectionType: 'wifi' });
  await waitFor(async () =>
    expect((await user.get('/me/study')).body.quizResults).toMatchObject([
      { lang: 'lo', mode: 'matching', score: 9, total: 10 },
    ]),
  );
});

test('words in the right order are correct', async () => {
  await startGameOffline('Build a sentence');
  for (const { text } of listShownPhrases('sourceText')[0].words) await pressControl(text);
  await pressControl('Check');
  expect(await screen.findByText('Correct!')).toBeVisible();
});

test('the listening quiz shows the text when nothing can play', async () => {
  await startGameOffline('Listening quiz');
  await screen.findByText(/Audio isn’t available/);
  expect(listShownPhrases()).toHaveLength(1);
});

test('reviewing a saved phrase starts a streak', async () => {
  const app = await launchApp(server, { link: '/phrases/hello' });
  await pressControl('Save phrase');
  await app.openLink(PRACTICE_LINK);
  for (const name of ['Review', 'Show answer', 'I knew it', 'Done']) await pressControl(name);
  await screen.findByText(/Nothing due/);
  expect(screen.getByText('1-day streak')).toBeVisible();
});

test('leaving a started round asks first', async () => {
  await startGameOffline('Meaning quiz');
  await chooseAnswer({ isCorrect: true });
  await pressControl('Close');
  expect(await screen.findByText('Leave this round?')).toBeVisible();
});
