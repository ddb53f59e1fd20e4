import {
  feedbackQuerySchema,
  feedbackSchema,
  feedbackStatusSchema,
} from '@majung/common/schemas/feedbackSchemas.js';
import * as feedbackController from '../controllers/feedbackController.js';
import { adminRecordRoute } from './routePresets.js';

export default [
  {
    method: 'post',
    path: '/feedback',
    access: 'guest',
    status: 201,
    rateLimit: { name: 'feedback', maxCount: 60, windowSeconds: 3600 },
    body: feedbackSchema,
    controller: feedbackController.createFeedback,
  },
  {
    method: 'get',
    path: '/admin/feedback',
    access: 'admin',
    query: feedbackQuerySchema,
    controller: feedbackController.listFeedback,
  },
  {
    method: 'patch',
    path: '/admin/feedback/:id',
    ...adminRecordRoute,
    body: feedbackStatusSchema,
    controller: feedbackController.updateFeedbackStatus,
  },
];
