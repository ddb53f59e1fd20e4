import {
  orderCreationSchema,
  orderListQuerySchema,
  orderUpdateSchema,
} from '@majung/common/schemas/orderSchemas.js';
import {
  paymentConfirmationSchema,
  paymentRequestSchema,
} from '@majung/common/schemas/paymentSchemas.js';
import * as orderController from '../controllers/orderController.js';
import * as paymentController from '../controllers/paymentController.js';
import { userRecordRoute } from './routePresets.js';

export default [
  {
    method: 'get',
    path: '/orders',
    access: 'user',
    query: orderListQuerySchema,
    controller: orderController.listOwnOrders,
  },
  {
    method: 'post',
    path: '/orders',
    access: 'user',
    status: 201,
    rateLimit: { name: 'orders', maxCount: 120, windowSeconds: 3600 },
    body: orderCreationSchema,
    controller: orderController.createOrder,
  },
  {
    method: 'get',
    path: '/me/order-count',
    access: 'user',
    controller: orderController.countOwnOrders,
  },
  { method: 'get', path: '/orders/:id', ...userRecordRoute, controller: orderController.getOrder },
  {
    method: 'patch',
    path: '/orders/:id',
    ...userRecordRoute,
    body: orderUpdateSchema,
    controller: orderController.updateOrderStatus,
  },
  {
    method: 'post',
    path: '/orders/:id/pay',
    ...userRecordRoute,
    rateLimit: { name: 'payments', maxCount: 240, windowSeconds: 3600 },
    body: paymentRequestSchema,
    controller: paymentController.payOrder,
  },
  {
    method: 'patch',
    path: '/orders/:id/payment',
    ...userRecordRoute,
    body: paymentConfirmationSchema,
    controller: paymentController.confirmPayment,
  },
  {
    method: 'get',
    path: '/orders/:id/payment-qr',
    ...userRecordRoute,
    controller: paymentController.getPaymentQr,
  },
  {
    method: 'get',
    path: '/businesses/:id/orders',
    ...userRecordRoute,
    query: orderListQuerySchema,
    controller: orderController.listBusinessOrders,
  },
  {
    method: 'get',
    path: '/businesses/:id/summary',
    ...userRecordRoute,
    controller: orderController.getQueueSummary,
  },
];
