import { ApiError } from '@majung/common/ApiError.js';
import { getMeetupStart } from '@majung/common/rules/listings.js';
import { deleteAttendee, insertAttendee, listAttendeeIds } from '../models/meetupAttendeeModel.js';
import { notifyUser } from './notificationService.js';
import { createGroupThread, removeThreadMember } from './threadService.js';

function isRescheduled(meetup, storedMeetup) {
  return (getMeetupStart(meetup)?.toISOString() ?? null) !== storedMeetup.startsAt;
}

function upsertGroupThread(transaction, context, listingId, memberIds) {
  return createGroupThread(transaction, context, {
    subjectType: 'listing',
    subjectId: listingId,
    memberIds,
  });
}

async function notifyAttendees(transaction, context, { id, authorId, title }, notification) {
  for (const userId of await listAttendeeIds(transaction, id)) {
    await notifyUser(transaction, context, {
      ...notification,
      userId,
      actorId: authorId,
      data: { title },
    });
  }
}

/** Checks the rules that depend on the time or, for an edit, on `storedMeetup`. */
export function checkMeetup(meetup, now, storedMeetup = {}) {
  const startsAt = getMeetupStart(meetup);
  if (startsAt && startsAt <= now && isRescheduled(meetup, storedMeetup)) {
    throw new ApiError(
      'MEETUP_TIME_PASSED',
      `date and time give ${startsAt.toISOString()}, which is in the past`,
    );
  }
  const { attendeeCount = 0 } = storedMeetup;
  if (meetup.capacity && meetup.capacity < attendeeCount) {
    throw new ApiError(
      'MEETUP_CAPACITY_TOO_LOW',
      `capacity ${meetup.capacity} is below the attendee count ${attendeeCount}`,
      { attendeeCount },
    );
  }
}

/** Gives the user a seat and a membership in the group thread, and returns that thread's id. */
export async function addAttendee(transaction, context, { listingId, userId }) {
  await insertAttendee(transaction, { listingId, userId, createdAt: context.clock.now() });
  return upsertGroupThread(transaction, context, listingId, [userId]);
}

export async function removeAttendee(transaction, context, { listingId, userId }) {
  if (!(await deleteAttendee(transaction, { listingId, userId }))) return;
  const threadId = await upsertGroupThread(transaction, context, listingId, []);
  await removeThreadMember(transaction, { threadId, userId });
}

/** Notifies the attendees if the time or the venue differs from that of `storedMeetup`. */
export async function notifyMeetupChange(transaction, context, meetup, storedMeetup) {
  if (!isRescheduled(meetup, storedMeetup) && meetup.venue === storedMeetup.venue) return;
  const notification = { kind: 'meetupChanged', link: `/listings/${storedMeetup.id}` };
  await notifyAttendees(transaction, context, storedMeetup, notification);
}

/** Deleting a meetup that has already started cancels nothing. */
export async function notifyMeetupCancellation(transaction, context, meetup) {
  if (meetup.startsAt && new Date(meetup.startsAt) <= context.clock.now()) return;
  const notification = { kind: 'meetupCancelled', link: '/community?type=meetup' };
  await notifyAttendees(transaction, context, meetup, notification);
}
