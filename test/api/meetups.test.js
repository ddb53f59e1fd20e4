import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS } from '@majung/common/rules/dates.js';
import { buildListingBody, createListing, createMeetup } from '../support/listingFixtures.js';
import { fetchAllIds } from '../support/pagedLists.js';
import { setUpTestServer } from '../support/testServer.js';
import { listNotificationKinds } from '../support/userFixtures.js';

const server = await setUpTestServer();

const joinMeetup = (user, { id }) => user.put(`/listings/${id}/attendance`);

/** Returns a meetup that its host and one attendee have joined. */
async function setUpMeetup(fields) {
  const [host, attendee, visitor] = await server.createUsers(3);
  const meetup = await createMeetup(host, fields);
  const { body } = await joinMeetup(attendee, meetup).expect(200);
  return {
    host,
    attendee,
    visitor,
    meetup,
    path: `/listings/${meetup.id}`,
    threadPath: `/threads/${body.threadId}`,
  };
}

test("the date and time are local to the meetup's country", async () => {
  const meetup = await createMeetup(await server.createUser(), {
    countryCode: 'LA',
    date: '2099-05-01',
    time: '19:30',
  });
  assert.equal(meetup.startsAt, '2099-05-01T12:30:00.000Z');
});

test('a meetup in the past is refused', async () => {
  const host = await server.createUser();
  const { body } = await host
    .post('/listings')
    .send(buildListingBody({ type: 'meetup', date: '2020-01-01' }));
  assert.equal(body.code, 'MEETUP_TIME_PASSED');
});

test('of several users who take the last seat at once, one gets it', async () => {
  const { meetup, path } = await setUpMeetup({ capacity: 3 });
  const users = await server.createUsers(6);
  const responses = await Promise.all(users.map((user) => joinMeetup(user, meetup)));
  assert.deepEqual(responses.map(({ body }) => body.code).sort(), [
    ...Array(5).fill('MEETUP_FULL'),
    undefined,
  ]);
  assert.equal((await server.guest.get(path)).body.attendeeCount, 3);
});

test('the host and the attendees share one group thread', async () => {
  const { host, attendee, threadPath } = await setUpMeetup();
  const { body } = await host.get(threadPath).expect(200);
  assert.deepEqual(body.memberIds.sort(), [host.id, attendee.id].sort());
});

test('leaving frees the seat', async () => {
  const { attendee, visitor, meetup, path } = await setUpMeetup({ capacity: 2 });
  await attendee.delete(`${path}/attendance`).expect(204);
  await joinMeetup(visitor, meetup).expect(200);
});

test('leaving ends access to the group thread', async () => {
  const { attendee, path, threadPath } = await setUpMeetup();
  await attendee.delete(`${path}/attendance`).expect(204);
  await attendee.get(threadPath).expect(404);
});

test('an attendee of a full meetup can return to its group thread', async () => {
  const { attendee, meetup, threadPath } = await setUpMeetup({ capacity: 2 });
  await attendee.delete(`${threadPath}/membership`).expect(204);
  await joinMeetup(attendee, meetup).expect(200);
  await attendee.get(threadPath).expect(200);
});

test('a deletion request frees the seat', async () => {
  const { attendee, visitor, meetup } = await setUpMeetup({ capacity: 2 });
  await server
    .database('users')
    .where({ id: attendee.id })
    .update({ deletionRequestedAt: new Date() });
  await joinMeetup(visitor, meetup).expect(200);
});

test('a blocked attendee is counted but not named', async () => {
  const { host, attendee, visitor, path } = await setUpMeetup();
  await visitor.put(`/blocks/${attendee.id}`);
  const { body } = await visitor.get(path);
  assert.deepEqual([body.attendeeCount, body.attendees.map(({ id }) => id)], [2, [host.id]]);
});

test('a meetup that has started takes nobody', async () => {
  const { visitor, meetup } = await setUpMeetup();
  server.clock.setTime(meetup.startsAt);
  assert.equal((await joinMeetup(visitor, meetup)).body.code, 'MEETUP_CLOSED');
});

test('a closed meetup takes nobody', async () => {
  const { host, visitor, meetup, path } = await setUpMeetup();
  await host.patch(path).send({ status: 'closed' }).expect(200);
  assert.equal((await joinMeetup(visitor, meetup)).body.code, 'MEETUP_CLOSED');
});

test('a past meetup can still be edited', async () => {
  const { host, path } = await setUpMeetup();
  server.clock.advanceTime(5 * DAY_MS);
  await host.patch(path).send({ body: 'Thanks for coming!' }).expect(200);
});

test('only a meetup can be joined', async () => {
  const [author, visitor] = await server.createUsers(2);
  await joinMeetup(visitor, await createListing(author)).expect(404);
});

test('the capacity cannot fall below the attendee count', async () => {
  const { host, visitor, meetup, path } = await setUpMeetup();
  await joinMeetup(visitor, meetup).expect(200);
  const { body } = await host.patch(path).send({ capacity: 2 });
  assert.deepEqual([body.code, body.details], ['MEETUP_CAPACITY_TOO_LOW', { attendeeCount: 3 }]);
});

test('the host is notified of a new attendee', async () => {
  const { host } = await setUpMeetup();
  assert.deepEqual(await listNotificationKinds(host), ['meetupJoined']);
});

test('attendees are notified of a new venue but not of a new description', async () => {
  const { host, attendee, path } = await setUpMeetup();
  await host.patch(path).send({ body: 'Bring water.' }).expect(200);
  await host.patch(path).send({ venue: 'Benjakitti Park' }).expect(200);
  assert.deepEqual(await listNotificationKinds(attendee), ['meetupChanged']);
});

test('attendees are notified when an upcoming meetup is deleted', async () => {
  const { host, attendee, path } = await setUpMeetup();
  await host.delete(path).expect(204);
  assert.deepEqual(await listNotificationKinds(attendee), ['meetupCancelled']);
});

test('the soonest sort omits started meetups and lists undated ones last', async () => {
  const host = await server.createUser();
  const createOnDate = (date) => createMeetup(host, { countryCode: 'VN', date });
  const started = await createMeetup(host, { countryCode: 'VN' });
  const undated = await createOnDate(null);
  const later = await createOnDate(addDays(started.date, 2));
  const sooner = await createOnDate(addDays(started.date, 1));
  server.clock.setTime(Date.parse(started.startsAt) + 1000);
  const query = { type: 'meetup', countryCode: 'VN', sort: 'soonest', limit: 1 };
  assert.deepEqual(await fetchAllIds(host, '/listings', query), [sooner.id, later.id, undated.id]);
});
