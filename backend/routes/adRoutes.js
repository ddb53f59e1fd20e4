import { adQuerySchema, adSchema } from '@majung/common/schemas/adSchemas.js';
import { pageQuerySchema } from '@majung/common/schemas/primitives.js';
import * as adController from '../controllers/adController.js';
import { adminRecordRoute } from './routePresets.js';

export default [
  {
    method: 'get',
    path: '/ads',
    access: 'guest',
    query: adQuerySchema,
    controller: adController.listActiveAds,
  },
  {
    method: 'get',
    path: '/admin/ads',
    access: 'admin',
    query: pageQuerySchema,
    controller: adController.listAllAds,
  },
  {
    method: 'post',
    path: '/admin/ads',
    access: 'admin',
    status: 201,
    rateLimit: { name: 'ads', maxCount: 300, windowSeconds: 3600 },
    body: adSchema,
    controller: adController.createAd,
  },
  {
    method: 'get',
    path: '/admin/ads/:id',
    ...adminRecordRoute,
    controller: adController.getAd,
  },
  {
    method: 'put',
    path: '/admin/ads/:id',
    ...adminRecordRoute,
    body: adSchema,
    controller: adController.replaceAd,
  },
  {
    method: 'delete',
    path: '/admin/ads/:id',
    ...adminRecordRoute,
    controller: adController.deleteAd,
  },
];
