import * as notificationModel from '../models/notificationModel.js';

export function listNotifications({ viewer, query }, { database }) {
  return notificationModel.listNotifications(database, { ...query, viewerId: viewer.id });
}

export async function markNotificationsRead({ viewer, body }, { database }) {
  await notificationModel.markNotificationsRead(database, { userId: viewer.id, ...body });
}
