import * as schemas from '@majung/common/schemas/reservationSchemas.js';
import * as reservationController from '../controllers/reservationController.js';
import { guestRecordRoute, userRecordRoute } from './routePresets.js';

export default [
  {
    method: 'get',
    path: '/reservations',
    access: 'user',
    query: schemas.reservationListQuerySchema,
    controller: reservationController.listOwnReservations,
  },
  {
    method: 'post',
    path: '/reservations',
    access: 'user',
    status: 201,
    rateLimit: { name: 'reservations', maxCount: 120, windowSeconds: 3600 },
    body: schemas.reservationCreationSchema,
    controller: reservationController.createReservation,
  },
  {
    method: 'get',
    path: '/reservations/:id',
    ...userRecordRoute,
    controller: reservationController.getReservation,
  },
  {
    method: 'patch',
    path: '/reservations/:id',
    ...userRecordRoute,
    body: schemas.reservationUpdateSchema,
    controller: reservationController.updateReservationStatus,
  },
  {
    method: 'get',
    path: '/businesses/:id/reservations',
    ...userRecordRoute,
    query: schemas.reservationListQuerySchema,
    controller: reservationController.listBusinessReservations,
  },
  {
    method: 'get',
    path: '/businesses/:id/reservation-slots',
    ...guestRecordRoute,
    query: schemas.slotQuerySchema,
    controller: reservationController.listSlots,
  },
];
