import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@majung/common/rules/dates.js';
import { listPhrases } from '@majung/common/rules/language/phrases.js';
import { buildQuizResult } from '@majung/common/rules/language/study.js';

const CITY_CENTERS = {
  th: { lat: 13.737, lng: 100.5604 },
  lo: { lat: 17.9667, lng: 102.6 },
  vi: { lat: 16.0678, lng: 108.2208 },
};

/** `[text, use count, degrees north of the center]` */
const TRANSLATIONS = [
  ['Not spicy, please.', 31, 0.02],
  ['How much is it?', 26, 0],
  ['Thank you.', 19, 0.01],
  ['No cilantro, please.', 14, 0],
  ['Where is the toilet?', 11, 0.03],
  ['Please use the meter.', 8, 0.05],
  ['Can I sit here?', 6, 0.01],
  ['The bill, please.', 5, 0],
  ['Can you lower the price?', 4, 0.06],
  ['Please stop here.', 3, 0.02],
  ['Can I pay by QR?', 2, 0.04],
];

const SAVED_PHRASES = {
  traveler: [
    'vi/thank-you',
    'lo/hello',
    'th/use-meter',
    'th/allergic-to.shrimp',
    'th/discount',
    'th/without.cilantro',
    'th/where-is.station',
  ],
  resident: ['lo/power-out', 'lo/monthly-rent', 'lo/extend-visa'],
};

/** `[days ago, mode, category, mistake count]` */
const PRACTICE_ROUNDS = [
  [4, 'meaning', 'greetings', 3],
  [3, 'matching', 'food', 0],
  [2, 'listening', 'transport', 2],
  [1, 'meaning', 'bargaining', 1],
];

async function seedPhraseUses(accounts, targetLang, { lat, lng }) {
  for (const [text, useCount, latitudeOffset] of TRANSLATIONS) {
    const body = { sourceLang: 'en', targetLang, text, lat: lat + latitudeOffset, lng };
    for (let index = 0; index < useCount; index += 1) {
      await accounts[index % accounts.length].api.post('/translate', { body });
    }
  }
}

async function seedPracticeRounds(user, now) {
  for (const [dayCount, mode, category, mistakeCount] of PRACTICE_ROUNDS) {
    const answers = listPhrases({ category, sourceLang: 'ko', targetLang: 'th' })
      .slice(0, 10)
      .reverse()
      .map((phrase, index) => ({ phrase, isCorrect: index >= mistakeCount }));
    const result = buildQuizResult(
      { reviewCards: [] },
      { mode, answers, now: new Date(now - dayCount * DAY_MS) },
    );
    await user.api.post('/quiz-results', { body: { ...result, clientId: randomUUID() } });
  }
}

export default {
  name: 'phrases',

  async seedData({ context, users }) {
    await Promise.all(
      Object.entries(CITY_CENTERS).map(([targetLang, center]) =>
        seedPhraseUses(Object.values(users), targetLang, center),
      ),
    );
    for (const [userKey, phrasePaths] of Object.entries(SAVED_PHRASES)) {
      for (const phrasePath of phrasePaths) {
        await users[userKey].api.put(`/me/saved-phrases/${phrasePath}`, {
          body: { sourceLang: 'ko' },
        });
      }
    }
    await seedPracticeRounds(users.traveler, context.clock.now());
  },
};
