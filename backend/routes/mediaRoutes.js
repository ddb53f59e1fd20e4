import { avatarSchema, mediaFileParamsSchema } from '@majung/common/schemas/mediaSchemas.js';
import {
  cancelUpload,
  getMedia,
  getMediaFilePath,
  setAvatar,
  uploadChunk,
} from '../controllers/mediaController.js';
import { sendPrivateFile } from '../utils/sendPrivateFile.js';
import { guestRecordRoute, userRecordRoute } from './routePresets.js';

export default [
  {
    method: 'post',
    path: '/media',
    access: 'user',
    rateLimit: { name: 'mediaChunks', maxCount: 20_000, windowSeconds: 3600 },
    controller: uploadChunk,
  },
  {
    method: 'get',
    path: '/media/:id',
    ...guestRecordRoute,
    controller: getMedia,
  },
  {
    method: 'delete',
    path: '/media/:id',
    ...userRecordRoute,
    controller: cancelUpload,
  },
  {
    method: 'get',
    path: '/media/:id/:variant',
    access: 'guest',
    params: mediaFileParamsSchema,
    controller: getMediaFilePath,
    send: sendPrivateFile,
  },
  { method: 'put', path: '/me/avatar', access: 'user', body: avatarSchema, controller: setAvatar },
];
