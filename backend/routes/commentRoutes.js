import {
  commentCreationSchema,
  commentQuerySchema,
} from '@majung/common/schemas/commentSchemas.js';
import {
  createComment,
  deleteCommentById,
  listComments,
} from '../controllers/commentController.js';
import { userRecordRoute } from './routePresets.js';

export default [
  {
    method: 'get',
    path: '/comments',
    access: 'guest',
    query: commentQuerySchema,
    controller: listComments,
  },
  {
    method: 'post',
    path: '/comments',
    access: 'user',
    status: 201,
    rateLimit: { name: 'comments', maxCount: 300, windowSeconds: 3600 },
    body: commentCreationSchema,
    controller: createComment,
  },
  {
    method: 'delete',
    path: '/comments/:id',
    ...userRecordRoute,
    controller: deleteCommentById,
  },
];
