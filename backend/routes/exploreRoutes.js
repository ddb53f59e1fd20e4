import {
  feedQuerySchema,
  postClientIdSchema,
  postCreationSchema,
  postUpdateSchema,
} from '@majung/common/schemas/postSchemas.js';
import { pageQuerySchema } from '@majung/common/schemas/primitives.js';
import { listPosts, listPostsByAuthor, listSavedPosts } from '../controllers/postFeedController.js';
import {
  likePost,
  savePost,
  unlikePost,
  unsavePost,
} from '../controllers/postReactionController.js';
import {
  deleteOwnPost,
  deletePostByClientId,
  getPost,
  publishPost,
  updatePost,
} from '../controllers/postRecordController.js';
import { getPublicProfile } from '../controllers/publicProfileController.js';
import { sendJsonTextPage } from '../utils/sendJson.js';
import { guestRecordRoute, userRecordRoute } from './routePresets.js';

export default [
  {
    method: 'get',
    path: '/posts',
    access: 'guest',
    query: feedQuerySchema,
    controller: listPosts,
    send: sendJsonTextPage,
  },
  {
    method: 'post',
    path: '/posts',
    access: 'user',
    status: 201,
    rateLimit: { name: 'posts', maxCount: 120, windowSeconds: 3600 },
    body: postCreationSchema,
    controller: publishPost,
  },
  {
    method: 'delete',
    path: '/posts',
    access: 'user',
    query: postClientIdSchema,
    controller: deletePostByClientId,
  },
  { method: 'get', path: '/posts/:id', ...guestRecordRoute, controller: getPost },
  {
    method: 'patch',
    path: '/posts/:id',
    ...userRecordRoute,
    body: postUpdateSchema,
    controller: updatePost,
  },
  { method: 'delete', path: '/posts/:id', ...userRecordRoute, controller: deleteOwnPost },
  { method: 'put', path: '/posts/:id/like', ...userRecordRoute, controller: likePost },
  { method: 'delete', path: '/posts/:id/like', ...userRecordRoute, controller: unlikePost },
  { method: 'put', path: '/posts/:id/save', ...userRecordRoute, controller: savePost },
  { method: 'delete', path: '/posts/:id/save', ...userRecordRoute, controller: unsavePost },
  {
    method: 'get',
    path: '/me/saved-posts',
    access: 'user',
    query: pageQuerySchema,
    controller: listSavedPosts,
    send: sendJsonTextPage,
  },
  { method: 'get', path: '/users/:id', ...guestRecordRoute, controller: getPublicProfile },
  {
    method: 'get',
    path: '/users/:id/posts',
    ...guestRecordRoute,
    query: pageQuerySchema,
    controller: listPostsByAuthor,
    send: sendJsonTextPage,
  },
];
