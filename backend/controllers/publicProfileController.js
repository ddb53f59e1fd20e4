import { requireRecord } from '@majung/common/ApiError.js';
import { countListingsByAuthor } from '../models/listingModel.js';
import { countPostsByAuthor } from '../models/postModel.js';
import { findVisibleUser } from '../models/userModel.js';

export async function getPublicProfile({ viewer, params: { id } }, { database }) {
  const user = await findVisibleUser(database, { id, viewerId: viewer.id });
  requireRecord(user, `User ${id}`);
  return {
    ...user,
    ...(await countPostsByAuthor(database, { authorId: id, viewerId: viewer.id })),
    ...(await countListingsByAuthor(database, { authorId: id, viewerId: viewer.id })),
  };
}
