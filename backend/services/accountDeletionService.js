import * as deletionModel from '../models/accountDeletionModel.js';
import { findAccount } from '../models/userModel.js';
import { deleteUserMedia } from './media/mediaService.js';
import { notifyUser } from './notificationService.js';
import { endSessions } from './sessionService.js';
import { sendSocketEvent } from './socketEventService.js';
import { cancelOpenStoreRequests, stripCustomerDetails } from './stores/accountClosureService.js';

export const PURGE_JOB = 'purge-account';

/** The notice outlives the host's account, so it has neither an actor nor the meetup's title. */
async function notifyMeetupAttendees(transaction, context, hostId) {
  const seats = await deletionModel.listUpcomingMeetupSeats(
    transaction,
    hostId,
    context.clock.now(),
  );
  for (const { userId, date } of seats) {
    await notifyUser(transaction, context, {
      userId,
      kind: 'meetupHostDeleted',
      data: { date },
      link: '/community?type=meetup',
    });
  }
}

/** Applies everything that a deletion does at once, and queues the purge in the same transaction. */
export function requestAccountDeletion(context, userId) {
  return context.database.transaction(async (transaction) => {
    if (!(await deletionModel.markDeletionRequested(transaction, userId, context.clock.now())))
      return;
    await endSessions(transaction, { userId });
    await cancelOpenStoreRequests(transaction, context, userId);
    await notifyMeetupAttendees(transaction, context, userId);
    await sendSocketEvent(transaction, {
      userIds: await deletionModel.listChatPartnerIds(transaction, userId),
      type: 'sync.required',
    });
    await context.jobQueue.enqueueJob(transaction, PURGE_JOB, { userId });
  });
}

/** Safe to repeat. The `users` row goes last, so that it marks an unfinished purge. */
export async function purgeAccount({ userId }, context) {
  const account = await findAccount(context.database, userId);
  if (!account?.deletionRequestedAt) return;

  await deleteUserMedia(context, userId);
  await context.database.transaction(async (transaction) => {
    // An order that was in flight during the deletion request can have committed after it.
    await cancelOpenStoreRequests(transaction, context, userId);
    await stripCustomerDetails(transaction, userId);
    await deletionModel.clearOwnerNotes(transaction, userId);
    await deletionModel.clearReportNotes(transaction, userId);
    await deletionModel.deleteUnsharedTranslations(transaction, userId);
    await deletionModel.deleteUser(transaction, userId);
  });
}
