// The keys shared by the routes whose path has a record's `:id`.
import { idParamsSchema } from '@majung/common/schemas/primitives.js';

export const guestRecordRoute = { access: 'guest', params: idParamsSchema };
export const userRecordRoute = { access: 'user', params: idParamsSchema };
export const adminRecordRoute = { access: 'admin', params: idParamsSchema };
