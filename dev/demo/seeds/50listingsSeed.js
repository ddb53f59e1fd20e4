import { randomUUID } from 'node:crypto';
import { addDays, HOUR_MS, MINUTE_MS } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { renderProductPicture } from '../../artwork/productPictures.js';
import { renderRoomPicture } from '../../artwork/rooms/index.js';
import { renderScene } from '../../artwork/scenes/index.js';
import { DEMO_LISTINGS_BY_TYPE } from '../listings/index.js';
import { seedConversation } from '../seedConversation.js';
import { uploadDemoMedia } from '../uploadDemoMedia.js';

const COMMENT_INTERVAL_MS = 23 * MINUTE_MS;
const INQUIRY_AGE_MINUTES = 5;

function renderPicture({ room, scene, ...productPicture }) {
  if (room) return renderRoomPicture(room);
  return scene ? renderScene(scene) : renderProductPicture(productPicture);
}

async function publishListing(context, author, { type, fields, pictures = [], daysUntilStart }) {
  const photos = await Promise.all(
    pictures.map(
      async (picture) => (await uploadDemoMedia(context, author, await renderPicture(picture))).id,
    ),
  );
  const today = getZonedDate(context.clock.now(), 'Asia/Bangkok');
  const date = daysUntilStart && addDays(today, daysUntilStart);
  return author.api.post('/listings', {
    body: { ...fields, clientId: randomUUID(), type, photos, date },
  });
}

async function addFavorites(users, listing, { favoriteCount = 0, isFavoriteOfTraveler }) {
  const { traveler, ...otherUsers } = users;
  const candidates = [...(isFavoriteOfTraveler ? [traveler] : []), ...Object.values(otherUsers)];
  const readers = candidates.filter(({ id }) => id !== listing.authorId).slice(0, favoriteCount);
  for (const { api } of readers) await api.put(`/listings/${listing.id}/favorite`);
}

async function addComments({ database }, users, listing, { comments = [] }) {
  for (const [index, [userKey, text]] of comments.entries()) {
    const body = { clientId: randomUUID(), targetType: 'listing', targetId: listing.id, text };
    const { id } = await users[userKey].api.post('/comments', { body });
    const createdAt = new Date(listing.createdAt.getTime() + (index + 1) * COMMENT_INTERVAL_MS);
    await database('comments').where({ id }).update({ createdAt });
  }
}

function seedLines(context, users, threadId, lines) {
  return seedConversation(context, {
    threadId,
    lines: lines.map(([userKey, ...rest]) => [users[userKey], ...rest]),
  });
}

async function addChats(context, users, listing, { inquiries = [], conversation }) {
  const conversations = inquiries.map(([userKey, text]) => [[userKey, INQUIRY_AGE_MINUTES, text]]);
  if (conversation) conversations.push(conversation);
  for (const lines of conversations) {
    const [[buyerKey]] = lines;
    const thread = await users[buyerKey].api.post('/threads', { body: { listingId: listing.id } });
    await seedLines(context, users, thread.id, lines);
  }
}

async function addAttendees(context, users, listing, { attendees, groupConversation }) {
  const [{ threadId }] = await Promise.all(
    attendees.map((userKey) => users[userKey].api.put(`/listings/${listing.id}/attendance`)),
  );
  if (groupConversation) await seedLines(context, users, threadId, groupConversation);
  else
    await context
      .database('threads')
      .where({ id: threadId })
      .update({ updatedAt: listing.createdAt });
}

async function seedListing(context, users, demoListing) {
  const { type, status, ageHours } = demoListing;
  const author = users[demoListing.author];
  const { id } = await publishListing(context, author, demoListing);
  const createdAt = new Date(context.clock.now() - ageHours * HOUR_MS);
  await context.database('listings').where({ id }).update({ createdAt });
  if (status) await author.api.patch(`/listings/${id}`, { body: { status } });

  const listing = { id, authorId: author.id, createdAt };
  await addFavorites(users, listing, demoListing);
  await addComments(context, users, listing, demoListing);
  await addChats(context, users, listing, demoListing);
  if (type === 'meetup') await addAttendees(context, users, listing, demoListing);
}

export default {
  name: 'listings',

  async seedData({ context, users }) {
    for (const [type, demoListings] of Object.entries(DEMO_LISTINGS_BY_TYPE)) {
      await Promise.all(
        demoListings.map((demoListing) => seedListing(context, users, { ...demoListing, type })),
      );
    }
  },
};
