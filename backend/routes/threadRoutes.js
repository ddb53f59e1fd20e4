import { messageListQuerySchema, threadRequestSchema } from '@majung/common/schemas/chatSchemas.js';
import { pageQuerySchema } from '@majung/common/schemas/primitives.js';
import {
  getThread,
  getUnreadCounts,
  leaveThread,
  listThreads,
  openThread,
} from '../controllers/threadController.js';
import { listMessages } from '../controllers/threadMessageController.js';
import { userRecordRoute } from './routePresets.js';

export default [
  {
    method: 'post',
    path: '/threads',
    access: 'user',
    status: 201,
    rateLimit: { name: 'threads', maxCount: 300, windowSeconds: 3600 },
    body: threadRequestSchema,
    controller: openThread,
  },
  {
    method: 'get',
    path: '/threads',
    access: 'user',
    query: pageQuerySchema,
    controller: listThreads,
  },
  {
    method: 'get',
    path: '/threads/:id',
    ...userRecordRoute,
    controller: getThread,
  },
  {
    method: 'get',
    path: '/threads/:id/messages',
    ...userRecordRoute,
    query: messageListQuerySchema,
    controller: listMessages,
  },
  {
    method: 'delete',
    path: '/threads/:id/membership',
    ...userRecordRoute,
    controller: leaveThread,
  },
  { method: 'get', path: '/me/unread-counts', access: 'user', controller: getUnreadCounts },
];
