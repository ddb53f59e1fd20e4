import { randomUUID } from 'node:crypto';

export function createQuizResultBody(fields) {
  return {
    clientId: randomUUID(),
    lang: 'th',
    mode: 'meaning',
    score: 7,
    total: 10,
    at: '2027-01-05T03:00:00.000Z',
    localDate: '2027-01-05',
    ...fields,
  };
}
