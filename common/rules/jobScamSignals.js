import {
  MESSENGER_CONTACT_PATTERNS,
  PATTERNS_BY_SIGNAL,
  PHONE_OR_EMAIL_PATTERNS,
} from '../content/jobScamPatterns.js';
import { listListingTexts } from './listings.js';

// A separator after a single letter ends no sentence, so that "텔. 레. 그. 램" stays one word.
const SENTENCE_END_PATTERN = /(?<=[\p{L}\p{N}]{2})[ )]*(?:[.!?]+\s|\n)/u;
const KOREAN_SEPARATOR_PATTERN =
  /(?<=[가-힣\u1100-\u1112])[^\p{L}\p{N}]+(?=[가-힣\u1100-\u1112])/gu;

function listSentences(listing) {
  return listListingTexts(listing)
    .flatMap((text) => text.normalize('NFKC').toLowerCase().split(SENTENCE_END_PATTERN))
    .map((sentence) => sentence.replace(KOREAN_SEPARATOR_PATTERN, ''));
}

function matchesAny(text, patterns) {
  return patterns.some((pattern) => pattern.test(text));
}

function hasSubjectAndCue(sentence, { subjects, cues, exemptions }) {
  const text = exemptions.reduce((remainder, pattern) => remainder.replace(pattern, ' '), sentence);
  return matchesAny(text, subjects) && matchesAny(text, cues);
}

function isMessengerSoleContact(sentences) {
  return (
    sentences.some((sentence) => hasSubjectAndCue(sentence, MESSENGER_CONTACT_PATTERNS)) &&
    !sentences.some((sentence) => matchesAny(sentence, PHONE_OR_EMAIL_PATTERNS))
  );
}

/**
 * Returns the warning signs that a job listing mentions: `passportCustody`, `prepaidFlight` and
 * `messengerOnly`. A denial counts as a mention. An empty result says nothing about safety.
 */
export function findJobScamSignals(listing) {
  if (listing.type !== 'job') return [];
  const sentences = listSentences(listing);
  return Object.keys(PATTERNS_BY_SIGNAL).filter(
    (signal) =>
      sentences.some((sentence) => hasSubjectAndCue(sentence, PATTERNS_BY_SIGNAL[signal])) ||
      (signal === 'messengerOnly' && isMessengerSoleContact(sentences)),
  );
}
