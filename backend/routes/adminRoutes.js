import {
  flaggedWordSchema,
  reportCaseQuerySchema,
  resolutionSchema,
  userIdParamsSchema,
} from '@majung/common/schemas/moderationSchemas.js';
import { pageQuerySchema } from '@majung/common/schemas/primitives.js';
import * as adminController from '../controllers/adminController.js';
import * as flaggedWordController from '../controllers/flaggedWordController.js';
import * as reportCaseController from '../controllers/reportCaseController.js';
import { adminRecordRoute } from './routePresets.js';

export default [
  {
    method: 'get',
    path: '/admin/summary',
    access: 'admin',
    controller: adminController.getAdminSummary,
  },
  {
    method: 'get',
    path: '/admin/reports',
    access: 'admin',
    query: reportCaseQuerySchema,
    controller: reportCaseController.listReportCases,
  },
  {
    method: 'get',
    path: '/admin/reports/:id',
    ...adminRecordRoute,
    controller: reportCaseController.getReportCase,
  },
  {
    method: 'patch',
    path: '/admin/reports/:id',
    ...adminRecordRoute,
    body: resolutionSchema,
    controller: reportCaseController.resolveReportCase,
  },
  {
    method: 'post',
    path: '/admin/reports/:id/undo',
    ...adminRecordRoute,
    controller: reportCaseController.undoResolution,
  },
  {
    method: 'get',
    path: '/admin/suspensions',
    access: 'admin',
    query: pageQuerySchema,
    controller: adminController.listSuspendedUsers,
  },
  {
    method: 'delete',
    path: '/admin/suspensions/:userId',
    access: 'admin',
    params: userIdParamsSchema,
    controller: adminController.deleteSuspension,
  },
  {
    method: 'get',
    path: '/admin/words',
    access: 'admin',
    query: pageQuerySchema,
    controller: flaggedWordController.listFlaggedWords,
  },
  {
    method: 'post',
    path: '/admin/words',
    access: 'admin',
    status: 201,
    rateLimit: { name: 'flaggedWords', maxCount: 1000, windowSeconds: 3600 },
    body: flaggedWordSchema,
    controller: flaggedWordController.createFlaggedWord,
  },
  {
    method: 'delete',
    path: '/admin/words/:id',
    ...adminRecordRoute,
    controller: flaggedWordController.deleteFlaggedWord,
  },
  {
    method: 'get',
    path: '/admin/audit-log',
    access: 'admin',
    query: pageQuerySchema,
    controller: adminController.listAuditEntries,
  },
  {
    method: 'get',
    path: '/admin/failed-jobs',
    access: 'admin',
    query: pageQuerySchema,
    controller: adminController.listFailedJobs,
  },
  {
    method: 'post',
    path: '/admin/failed-jobs/:id/retry',
    ...adminRecordRoute,
    controller: adminController.retryFailedJob,
  },
];
