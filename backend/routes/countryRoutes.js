import {
  contentUpdateQuerySchema,
  COUNTRY_RESOURCES,
  countryParamsSchema,
  countryQuerySchema,
  recordListQuerySchema,
  recordWriteQuerySchema,
} from '@majung/common/schemas/countryContentSchemas.js';
import partial from 'lodash-es/partial.js';
import { z } from 'zod';
import {
  getContentUpdate,
  getCountry,
  getDeclarationTemplate,
  listAppLinks,
} from '../controllers/countryController.js';
import {
  deleteRecord,
  listRecords,
  restoreRecord,
  saveRecord,
} from '../controllers/countryRecordController.js';

function createAdminRoutes([collection, { path, idSchema, schema }]) {
  const params = z.object({ id: idSchema });
  return [
    {
      method: 'get',
      path,
      access: 'admin',
      query: recordListQuerySchema,
      controller: partial(listRecords, collection),
    },
    {
      method: 'put',
      path: `${path}/:id`,
      access: 'admin',
      params,
      query: recordWriteQuerySchema,
      body: schema,
      rateLimit: { name: 'countryRecords', maxCount: 1000, windowSeconds: 3600 },
      controller: partial(saveRecord, collection),
    },
    {
      method: 'delete',
      path: `${path}/:id`,
      access: 'admin',
      params,
      controller: partial(deleteRecord, collection),
    },
    {
      method: 'post',
      path: `${path}/:id/restore`,
      access: 'admin',
      params,
      controller: partial(restoreRecord, collection),
    },
  ];
}

export default [
  {
    method: 'get',
    path: '/country-content',
    access: 'guest',
    query: contentUpdateQuerySchema,
    controller: getContentUpdate,
  },
  {
    method: 'get',
    path: '/countries/:code',
    access: 'guest',
    params: countryParamsSchema,
    query: countryQuerySchema,
    controller: getCountry,
  },
  {
    method: 'get',
    path: '/countries/:code/declaration-template',
    access: 'guest',
    params: countryParamsSchema,
    query: countryQuerySchema,
    controller: getDeclarationTemplate,
  },
  {
    method: 'get',
    path: '/countries/:code/app-links',
    access: 'guest',
    params: countryParamsSchema,
    query: countryQuerySchema,
    controller: listAppLinks,
  },
  ...Object.entries(COUNTRY_RESOURCES).flatMap(createAdminRoutes),
];
