import * as schemas from '@majung/common/schemas/businessSchemas.js';
import { paymentDetailsSchema } from '@majung/common/schemas/paymentSchemas.js';
import { pageQuerySchema } from '@majung/common/schemas/primitives.js';
import * as businessController from '../controllers/businessController.js';
import * as menuItemController from '../controllers/menuItemController.js';
import * as promotionController from '../controllers/promotionController.js';
import { sendJsonTextPage } from '../utils/sendJson.js';
import { adminRecordRoute, guestRecordRoute, userRecordRoute } from './routePresets.js';

export default [
  {
    method: 'get',
    path: '/businesses',
    access: 'guest',
    query: schemas.businessListQuerySchema,
    controller: businessController.listBusinesses,
    send: sendJsonTextPage,
  },
  {
    method: 'post',
    path: '/businesses',
    access: 'user',
    status: 201,
    rateLimit: { name: 'businesses', maxCount: 120, windowSeconds: 3600 },
    body: schemas.businessCreationSchema,
    controller: businessController.createBusiness,
  },
  {
    method: 'get',
    path: '/me/businesses',
    access: 'user',
    query: pageQuerySchema,
    controller: businessController.listOwnBusinesses,
  },
  {
    method: 'get',
    path: '/businesses/:id',
    ...guestRecordRoute,
    controller: businessController.getBusiness,
  },
  {
    method: 'patch',
    path: '/businesses/:id',
    ...userRecordRoute,
    body: schemas.businessUpdateSchema,
    controller: businessController.updateBusiness,
  },
  {
    method: 'post',
    path: '/businesses/:id/resubmission',
    ...userRecordRoute,
    controller: businessController.resubmitBusiness,
  },
  {
    method: 'put',
    path: '/businesses/:id/payment-details',
    ...userRecordRoute,
    body: paymentDetailsSchema,
    controller: businessController.updatePaymentDetails,
  },
  {
    method: 'get',
    path: '/businesses/:id/menu-items',
    ...guestRecordRoute,
    controller: menuItemController.listMenuItems,
  },
  {
    method: 'post',
    path: '/businesses/:id/menu-items',
    ...userRecordRoute,
    status: 201,
    rateLimit: { name: 'menuItems', maxCount: 1000, windowSeconds: 3600 },
    body: schemas.menuItemCreationSchema,
    controller: menuItemController.createMenuItem,
  },
  {
    method: 'put',
    path: '/businesses/:id/menu-sort-order',
    ...userRecordRoute,
    body: schemas.menuSortSchema,
    controller: menuItemController.sortMenuItems,
  },
  {
    method: 'patch',
    path: '/menu-items/:id',
    ...userRecordRoute,
    body: schemas.menuItemUpdateSchema,
    controller: menuItemController.updateMenuItem,
  },
  {
    method: 'delete',
    path: '/menu-items/:id',
    ...userRecordRoute,
    controller: menuItemController.deleteMenuItem,
  },
  {
    method: 'get',
    path: '/businesses/:id/promotions',
    ...userRecordRoute,
    query: pageQuerySchema,
    controller: promotionController.listPromotions,
  },
  {
    method: 'post',
    path: '/businesses/:id/promotions',
    ...userRecordRoute,
    status: 201,
    rateLimit: { name: 'promotions', maxCount: 120, windowSeconds: 3600 },
    body: schemas.promotionCreationSchema,
    controller: promotionController.createPromotion,
  },
  {
    method: 'put',
    path: '/promotions/:id',
    ...userRecordRoute,
    body: schemas.promotionFormSchema,
    controller: promotionController.updatePromotion,
  },
  {
    method: 'delete',
    path: '/promotions/:id',
    ...userRecordRoute,
    controller: promotionController.deletePromotion,
  },
  {
    method: 'get',
    path: '/admin/businesses',
    access: 'admin',
    query: schemas.adminBusinessQuerySchema,
    controller: businessController.listBusinessesAsAdmin,
  },
  {
    method: 'patch',
    path: '/admin/businesses/:id',
    ...adminRecordRoute,
    body: schemas.adminBusinessUpdateSchema,
    controller: businessController.updateBusinessAsAdmin,
  },
];
