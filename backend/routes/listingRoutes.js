import {
  listingChangesSchema,
  listingCreationSchema,
  listingQuerySchema,
  userListingQuerySchema,
} from '@majung/common/schemas/listingSchemas.js';
import { pageQuerySchema } from '@majung/common/schemas/primitives.js';
import {
  addFavorite,
  createListing,
  deleteListing,
  getListing,
  removeFavorite,
  updateListing,
} from '../controllers/listingController.js';
import {
  listFavoriteListings,
  listListings,
  listListingsByAuthor,
} from '../controllers/listingListController.js';
import { joinMeetup, leaveMeetup } from '../controllers/meetupController.js';
import { sendJsonTextPage } from '../utils/sendJson.js';
import { guestRecordRoute, userRecordRoute } from './routePresets.js';

export default [
  {
    method: 'get',
    path: '/listings',
    access: 'guest',
    query: listingQuerySchema,
    controller: listListings,
    send: sendJsonTextPage,
  },
  { method: 'get', path: '/listings/:id', ...guestRecordRoute, controller: getListing },
  {
    method: 'get',
    path: '/users/:id/listings',
    ...guestRecordRoute,
    query: userListingQuerySchema,
    controller: listListingsByAuthor,
    send: sendJsonTextPage,
  },
  {
    method: 'get',
    path: '/me/favorite-listings',
    access: 'user',
    query: pageQuerySchema,
    controller: listFavoriteListings,
    send: sendJsonTextPage,
  },
  {
    method: 'post',
    path: '/listings',
    access: 'user',
    status: 201,
    rateLimit: { name: 'listings', maxCount: 120, windowSeconds: 3600 },
    body: listingCreationSchema,
    controller: createListing,
  },
  {
    method: 'patch',
    path: '/listings/:id',
    ...userRecordRoute,
    rateLimit: { name: 'listingEdits', maxCount: 300, windowSeconds: 3600 },
    body: listingChangesSchema,
    controller: updateListing,
  },
  { method: 'delete', path: '/listings/:id', ...userRecordRoute, controller: deleteListing },
  { method: 'put', path: '/listings/:id/favorite', ...userRecordRoute, controller: addFavorite },
  {
    method: 'delete',
    path: '/listings/:id/favorite',
    ...userRecordRoute,
    controller: removeFavorite,
  },
  { method: 'put', path: '/listings/:id/attendance', ...userRecordRoute, controller: joinMeetup },
  {
    method: 'delete',
    path: '/listings/:id/attendance',
    ...userRecordRoute,
    controller: leaveMeetup,
  },
];
