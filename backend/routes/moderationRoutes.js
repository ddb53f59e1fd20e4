import {
  reportSchema,
  reportTargetSchema,
  userIdParamsSchema,
} from '@majung/common/schemas/moderationSchemas.js';
import { pageQuerySchema } from '@majung/common/schemas/primitives.js';
import { blockUser, listBlockedUsers, unblockUser } from '../controllers/blockController.js';
import { createReport, getHiddenContentReasons } from '../controllers/reportController.js';

export default [
  {
    method: 'post',
    path: '/reports',
    access: 'user',
    status: 201,
    rateLimit: { name: 'reports', maxCount: 60, windowSeconds: 3600 },
    body: reportSchema,
    controller: createReport,
  },
  {
    method: 'get',
    path: '/me/hidden-content/:targetType/:targetId',
    access: 'user',
    params: reportTargetSchema,
    controller: getHiddenContentReasons,
  },
  {
    method: 'get',
    path: '/blocks',
    access: 'user',
    query: pageQuerySchema,
    controller: listBlockedUsers,
  },
  {
    method: 'put',
    path: '/blocks/:userId',
    access: 'user',
    rateLimit: { name: 'blocks', maxCount: 200, windowSeconds: 3600 },
    params: userIdParamsSchema,
    controller: blockUser,
  },
  {
    method: 'delete',
    path: '/blocks/:userId',
    access: 'user',
    params: userIdParamsSchema,
    controller: unblockUser,
  },
];
