import { findAccount, updateAccount } from '../models/userModel.js';

export function getOwnAccount({ viewer }, { database }) {
  return findAccount(database, viewer.id);
}

export function updateOwnAccount({ viewer, body }, { database, clock }) {
  const { acceptsTerms, ...changes } = body;
  if (acceptsTerms) changes.termsAcceptedAt = clock.now();
  return updateAccount(database, viewer.id, changes);
}
