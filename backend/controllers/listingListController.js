import { getListingJson } from '../models/fragments/listingJson.js';
import { mapPage } from '../models/fragments/pagination.js';
import * as listingListModel from '../models/listingListModel.js';

async function loadListingPage(context, viewer, listRows, query) {
  const page = await listRows(context, {
    sort: 'latest',
    ...query,
    viewerId: viewer.id,
    now: context.clock.now(),
  });
  return mapPage(page, (row) => ({ json: getListingJson(row) }));
}

export function listListings({ viewer, query }, context) {
  return loadListingPage(context, viewer, listingListModel.listListings, query);
}

export function listListingsByAuthor({ viewer, params, query }, context) {
  return loadListingPage(context, viewer, listingListModel.listListings, {
    ...query,
    authorId: params.id,
  });
}

export function listFavoriteListings({ viewer, query }, context) {
  return loadListingPage(context, viewer, listingListModel.listFavoriteListings, query);
}
