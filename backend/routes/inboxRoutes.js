import { notificationsReadSchema } from '@majung/common/schemas/notificationSchemas.js';
import { pageQuerySchema } from '@majung/common/schemas/primitives.js';
import { listNotifications, markNotificationsRead } from '../controllers/inboxController.js';

export default [
  {
    method: 'get',
    path: '/notifications',
    access: 'user',
    query: pageQuerySchema,
    controller: listNotifications,
  },
  {
    method: 'post',
    path: '/notifications/read',
    access: 'user',
    body: notificationsReadSchema,
    controller: markNotificationsRead,
  },
];
