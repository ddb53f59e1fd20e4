import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { getAvailability } from '@majung/common/rules/listings.js';
import { findVisibleListingSummary, lockListing } from '../models/listingModel.js';
import { loadLockedListing } from '../services/listingService.js';
import { addAttendee, removeAttendee } from '../services/meetupService.js';
import { notifyUser } from '../services/notificationService.js';

function checkSeatAvailable(meetup, now) {
  const availability = getAvailability(meetup, now);
  if (availability === 'full') {
    throw new ApiError(
      'MEETUP_FULL',
      `Meetup ${meetup.id} is at its capacity of ${meetup.capacity}`,
    );
  }
  if (availability !== 'active') {
    throw new ApiError('MEETUP_CLOSED', `Meetup ${meetup.id} has the availability ${availability}`);
  }
}

/** An attendee who repeats this keeps the seat, and returns to the group thread after leaving it. */
export function joinMeetup({ viewer, params: { id } }, context) {
  return context.database.transaction(async (transaction) => {
    const meetup = await loadLockedListing(transaction, { id, viewerId: viewer.id });
    requireRecord(meetup.type === 'meetup', `Meetup ${id}`);
    if (!meetup.isAttending) {
      checkSeatAvailable(meetup, context.clock.now());
      await notifyUser(transaction, context, {
        userId: meetup.authorId,
        kind: 'meetupJoined',
        actorId: viewer.id,
        data: { title: meetup.title },
        link: `/listings/${id}`,
        isSentOnce: true,
      });
    }
    return {
      threadId: await addAttendee(transaction, context, { listingId: id, userId: viewer.id }),
    };
  });
}

/** An attendee can also leave a meetup that has become hidden from them. */
export async function leaveMeetup({ viewer, params: { id } }, context) {
  await context.database.transaction(async (transaction) => {
    await lockListing(transaction, id);
    const meetup = await findVisibleListingSummary(transaction, { id, viewerId: viewer.id });
    if (meetup?.authorId === viewer.id) {
      throw new ApiError('MEETUP_HOST_CANNOT_LEAVE', `Listing ${id} is the caller's own`);
    }
    await removeAttendee(transaction, context, { listingId: id, userId: viewer.id });
  });
}
