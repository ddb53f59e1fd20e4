import { listOwnRefundsDue, requestOwnDeletion } from '../controllers/accountDeletionController.js';

export default [
  { method: 'get', path: '/me/refunds-due', access: 'user', controller: listOwnRefundsDue },
  { method: 'post', path: '/me/deletion-request', access: 'user', controller: requestOwnDeletion },
];
