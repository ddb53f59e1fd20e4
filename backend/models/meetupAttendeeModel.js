import { buildVisibilitySql } from './fragments/visibility.js';
import { buildUserSummarySql } from './userModel.js';

const MAX_LISTED_ATTENDEES = 6;

// A deletion request frees the user's seats at once.
const ATTENDEES_SQL = `meetup_attendees AS seat JOIN users AS attendee ON attendee.id = seat.user_id
  WHERE seat.listing_id = listings.id AND attendee.deletion_requested_at IS NULL`;

/** The attendance of the meetup in `listings`, as `:viewerId` sees it. */
export const ATTENDANCE_JSON_SQL = `(
  SELECT json_build_object(
    'attendeeCount', count(*),
    'isAttending', bool_or(attendee.id = :viewerId) IS TRUE,
    'attendees', coalesce((
      array_agg(${buildUserSummarySql('attendee')} ORDER BY seat.created_at)
        FILTER (WHERE ${buildVisibilitySql({ author: 'attendee' })})
    )[1 : ${MAX_LISTED_ATTENDEES}], '{}')
  )
  FROM ${ATTENDEES_SQL}
)`;

export async function insertAttendee(database, values) {
  await database('meetupAttendees').insert(values).onConflict().ignore();
}

/** Returns whether the user was attending. */
export async function deleteAttendee(database, { listingId, userId }) {
  return (await database('meetupAttendees').where({ listingId, userId }).delete()) > 0;
}

export async function listAttendeeIds(database, listingId) {
  const rows = await database('meetupAttendees').where({ listingId }).select('userId');
  return rows.map(({ userId }) => userId);
}
