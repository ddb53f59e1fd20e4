import { randomUUID } from 'node:crypto';
import { addDays } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';

export function buildListingBody(fields) {
  return {
    clientId: randomUUID(),
    type: 'secondHand',
    title: 'Desk lamp',
    body: 'Pick up this week.',
    countryCode: 'TH',
    ...fields,
  };
}

export async function createListing(author, fields) {
  return (await author.post('/listings').send(buildListingBody(fields)).expect(201)).body;
}

/** Creates a meetup that starts in about three days. */
export function createMeetup(host, fields) {
  return createListing(host, {
    type: 'meetup',
    title: 'Morning run',
    date: addDays(getZonedDate(new Date(), 'Asia/Bangkok'), 3),
    time: '07:00',
    venue: 'Lumphini Park',
    capacity: 4,
    ...fields,
  });
}
