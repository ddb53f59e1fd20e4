import { listListingTexts } from '@majung/common/rules/listings.js';
import { editedListingSchema } from '@majung/common/schemas/listingSchemas.js';
import { parseInput } from '@majung/common/schemas/parseInput.js';
import * as listingModel from '../models/listingModel.js';
import {
  announceListingChange,
  buildListingColumns,
  loadListing,
  loadLockedListing,
} from '../services/listingService.js';
import { attachMedia } from '../services/media/mediaService.js';
import * as meetupService from '../services/meetupService.js';
import { screenContent } from '../services/reportService.js';
import { checkOwner } from '../utils/checkOwner.js';

const joinTexts = (listing) => listListingTexts(listing).join('\n');

async function lockOwnListing(transaction, { id, viewerId }) {
  const listing = await loadLockedListing(transaction, { id, viewerId });
  checkOwner(listing.authorId, viewerId, `Listing ${id}`);
  return listing;
}

function setListingPhotos(transaction, { id, authorId, photos }) {
  return attachMedia(transaction, {
    uploaderId: authorId,
    ownerType: 'listing',
    ownerId: id,
    mediaIds: photos,
  });
}

function screenListing(transaction, context, listing) {
  return screenContent(transaction, context, {
    targetType: 'listing',
    targetId: listing.id,
    authorId: listing.authorId,
    text: joinTexts(listing),
  });
}

export function getListing({ viewer, params: { id } }, context) {
  return loadListing(context.database, { id, viewerId: viewer.id });
}

export function createListing({ viewer, body }, context) {
  const now = context.clock.now();
  return context.database.transaction(async (transaction) => {
    const { id, isNew } = await listingModel.insertListing(transaction, {
      ...(await buildListingColumns(transaction, body)),
      authorId: viewer.id,
      clientId: body.clientId,
      createdAt: now,
    });
    const listing = { ...body, id, authorId: viewer.id };
    if (isNew) {
      await setListingPhotos(transaction, listing);
      await screenListing(transaction, context, listing);
    }
    if (isNew && listing.type === 'meetup') {
      meetupService.checkMeetup(listing, now);
      await meetupService.addAttendee(transaction, context, { listingId: id, userId: viewer.id });
    }
    return loadListing(transaction, { id, viewerId: viewer.id });
  });
}

export function updateListing({ viewer, params: { id }, body }, context) {
  return context.database.transaction(async (transaction) => {
    const storedListing = await lockOwnListing(transaction, { id, viewerId: viewer.id });
    const mergedInput = { ...storedListing, ...body, type: storedListing.type };
    const listing = {
      ...parseInput(editedListingSchema, mergedInput, 'body'),
      id,
      authorId: viewer.id,
    };
    if (listing.type === 'meetup') {
      meetupService.checkMeetup(listing, context.clock.now(), storedListing);
      await meetupService.notifyMeetupChange(transaction, context, listing, storedListing);
    }
    await listingModel.updateListing(
      transaction,
      id,
      await buildListingColumns(transaction, listing),
    );
    if (body.photos) await setListingPhotos(transaction, listing);
    if (joinTexts(listing) !== joinTexts(storedListing))
      await screenListing(transaction, context, listing);
    await announceListingChange(transaction, id);
    return loadListing(transaction, { id, viewerId: viewer.id });
  });
}

export async function deleteListing({ viewer, params: { id } }, context) {
  await context.database.transaction(async (transaction) => {
    const listing = await lockOwnListing(transaction, { id, viewerId: viewer.id });
    if (listing.type === 'meetup')
      await meetupService.notifyMeetupCancellation(transaction, context, listing);
    await setListingPhotos(transaction, { ...listing, photos: [] });
    await listingModel.deleteListing(transaction, id);
    await announceListingChange(transaction, id);
  });
}

export async function addFavorite({ viewer, params: { id } }, context) {
  await getListing({ viewer, params: { id } }, context);
  const favorite = { listingId: id, userId: viewer.id, createdAt: context.clock.now() };
  await listingModel.insertFavorite(context.database, favorite);
}

export async function removeFavorite({ viewer, params: { id } }, { database }) {
  await listingModel.deleteFavorite(database, { listingId: id, userId: viewer.id });
}
