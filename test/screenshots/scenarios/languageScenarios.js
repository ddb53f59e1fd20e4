import { QUERY_STATES } from '../states.js';

const LONG_TEXT =
  'Excuse me, does it include water and electricity? I’m looking for a room to rent. Please send someone to fix it. Thank you very much.';
const STATION_QUESTIONS = { ko: '역이 어디예요?', en: 'Where is the station?' };

async function translateText(app, text) {
  await app.enterText(app.t('translator.inputLabel'), text);
  await app.pressControl(app.t('translator.submit'));
}

async function showFullScreen(app, text) {
  await translateText(app, text);
  await app.pressControl(app.t('phrase.show'));
}

const chooseFirstAnswer = (app) => app.page.getByRole('radio').first().click();

const defineSection = (name, section, fields) => ({
  name,
  route: 'Language',
  link: `/language?section=${section}`,
  user: 'traveler',
  ...fields,
});

const defineTranslation = (name, prepareScreen, fields) =>
  defineSection(name, 'translate', { prepareScreen, ...fields });

const defineQuiz = (name, mode, playRound, fields) =>
  defineSection(name, 'practice', {
    route: 'Quiz',
    async prepareScreen(app) {
      await app.pressControl(
        app.t(mode === 'review' ? 'practice.startReview' : `practice.modes.${mode}.title`),
      );
      await playRound?.(app);
    },
    ...fields,
  });

const findWordTiles = (app) =>
  app.page.getByRole('group', { name: app.t('phrasebook.kinds.word') }).getByRole('button');

export default {
  name: 'language',
  seeds: ['phrases'],
  scenarios: [
    defineSection('translate', 'translate', { otherStates: QUERY_STATES }),
    defineTranslation('translate-result', (app) =>
      translateText(app, STATION_QUESTIONS[app.language]),
    ),
    defineTranslation('translate-long', (app) => translateText(app, LONG_TEXT), {
      settings: { currentCountry: 'VN' },
    }),
    defineTranslation(
      'translate-model',
      async (app) => {
        await translateText(app, '여기 앉아도 돼요?');
        await app.waitForText(app.t('phrase.modelTag'));
      },
      { user: 'resident' },
    ),
    defineTranslation('translate-unknown', async (app) => {
      await translateText(app, 'Where is the old station?');
      await app.waitForText(app.t('translator.suggestions'));
    }),
    defineTranslation('nearby-closest', (app) => app.pressControl(app.t('nearbyPhrases.distance'))),
    defineSection('nearby-denied', 'translate', {
      state: 'denied',
      conditions: { locationPermission: 'denied' },
    }),
    defineSection('phrasebook', 'phrases'),
    defineSection('phrasebook-search', 'phrases', {
      prepareScreen: (app) => app.enterText(app.t('phrasebook.search'), 'spicy'),
    }),
    defineSection('phrasebook-no-matches', 'phrases', {
      prepareScreen: (app) => app.enterText(app.t('phrasebook.search'), 'zzz'),
    }),
    { name: 'phrase-category', route: 'PhraseCategory', link: '/phrasebook/transport' },
    { name: 'phrase', route: 'Phrase', link: '/phrases/allergic-to.shrimp', user: 'traveler' },
    { name: 'phrase-missing', route: 'Phrase', link: '/phrases/unknown' },
    defineTranslation(
      'phrase-display',
      (app) => showFullScreen(app, STATION_QUESTIONS[app.language]),
      { route: 'PhraseDisplay' },
    ),
    defineTranslation('phrase-display-long', (app) => showFullScreen(app, LONG_TEXT), {
      route: 'PhraseDisplay',
      user: 'resident',
    }),
    defineSection('saved', 'saved', { otherStates: ['loading', 'error'] }),
    defineSection('saved-empty', 'saved', { user: undefined }),
    defineSection('practice', 'practice', {
      prepareScreen: (app) => app.waitForText(app.t('practice.history')),
    }),
    defineSection('practice-guest', 'practice', { user: undefined }),
    defineQuiz('quiz-meaning', 'meaning', chooseFirstAnswer, {
      settings: { currentCountry: 'VN' },
    }),
    defineQuiz('quiz-listening', 'listening'),
    defineQuiz('quiz-listening-offline', 'listening', null, {
      user: 'resident',
      conditions: { connectionType: 'none' },
    }),
    defineQuiz('quiz-matching', 'matching'),
    defineQuiz('quiz-building', 'building', async (app) => {
      for (const index of [0, 2]) await findWordTiles(app).nth(index).click();
    }),
    defineQuiz('quiz-review', 'review'),
    defineQuiz('quiz-review-answer', 'review', (app) => app.pressControl(app.t('quiz.showAnswer'))),
    defineQuiz(
      'quiz-score',
      'meaning',
      async (app) => {
        for (let index = 0; index < 10; index += 1) {
          await chooseFirstAnswer(app);
          await app.pressControl(app.t('common.continue'));
        }
      },
      { user: undefined },
    ),
  ],
};
