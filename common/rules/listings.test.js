import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countDaysUntilMeetup } from './listings.js';

test("the days until a meetup change at midnight in the meetup's country", () => {
  const meetup = { countryCode: 'LA', date: '2030-05-02' };
  assert.equal(countDaysUntilMeetup(meetup, new Date('2030-05-01T16:59:00Z')), 1);
  assert.equal(countDaysUntilMeetup(meetup, new Date('2030-05-01T17:00:00Z')), 0);
});
