import { toSinglePage } from '../models/fragments/pagination.js';
import { requestAccountDeletion } from '../services/accountDeletionService.js';
import { listRefundsDue } from '../services/stores/accountClosureService.js';

export async function listOwnRefundsDue({ viewer }, { database }) {
  return toSinglePage(await listRefundsDue(database, viewer.id));
}

export async function requestOwnDeletion({ viewer }, context) {
  await requestAccountDeletion(context, viewer.id);
}
