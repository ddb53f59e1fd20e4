import { roundAmount } from '@majung/common/rules/money.js';
import { formatOrderNumber, priceOrder } from '@majung/common/rules/stores/orders.js';
import { ORDER_TRANSITIONS } from '@majung/common/rules/stores/transitions.js';
import { getZonedDate, getZonedInstant } from '@majung/common/rules/timeZones.js';
import { createPhoneSchema } from '@majung/common/schemas/businessSchemas.js';
import { parseInput } from '@majung/common/schemas/parseInput.js';
import { z } from 'zod';
import { allocateOrderSequenceNumber, lockBusiness } from '../models/businessModel.js';
import { listMenuItems } from '../models/menuItemModel.js';
import * as orderModel from '../models/orderModel.js';
import { findAccount } from '../models/userModel.js';
import { requireListedBusiness, requireOwnBusiness } from '../services/stores/businessService.js';
import { announceNewOrder, applyOrderStatus } from '../services/stores/orderService.js';
import {
  requireParty,
  resolveTransitionParty,
  serializeStoreRequest,
  serializeStoreRequestPage,
} from '../services/stores/storeRequestService.js';

async function parseCustomerPhone(database, { business, viewer, phone }) {
  if (!phone) return null;
  const { homeCountry } = await findAccount(database, viewer.id);
  const schema = z.object({ phone: createPhoneSchema([business.countryCode, homeCountry]) });
  return parseInput(schema, { phone }, 'body').phone;
}

/** A repeated `clientId` returns the first order, even if the store has closed since. */
async function placeOrder(transaction, context, { viewer, request }) {
  const { businessId, clientId, mode, address, deliveryPosition, phone, note, requestPhraseIds } =
    request;
  const identity = { userId: viewer.id, clientId };
  await lockBusiness(transaction, businessId);
  const existingOrder = await orderModel.findOrderByClientId(transaction, identity);
  if (existingOrder) return existingOrder.id;

  const now = context.clock.now();
  const business = await requireListedBusiness(transaction, { id: businessId, viewer, now });
  const menuItems = await listMenuItems(transaction, businessId);
  const values = {
    ...identity,
    ...priceOrder({ business, menuItems, request, now }),
    ...(mode === 'delivery' && { address, deliveryPosition }),
    phone: await parseCustomerPhone(transaction, { business, viewer, phone }),
    note,
    requestPhraseIds,
    businessId,
    businessName: business.name,
    timeZone: business.timeZone,
    currency: business.currency,
    number: formatOrderNumber(await allocateOrderSequenceNumber(transaction, businessId)),
    mode,
    status: 'placed',
    createdAt: now,
  };
  const { id, isNew } = await orderModel.insertOrder(transaction, values);
  if (isNew)
    await announceNewOrder(transaction, context, { ...values, id, ownerId: business.ownerId });
  return id;
}

export async function getOrder({ viewer, params: { id } }, context) {
  const order = await orderModel.findOrder(context.database, id);
  return serializeStoreRequest(requireParty(order, viewer, { description: `Order ${id}` }));
}

export async function createOrder({ viewer, body: request }, context) {
  const id = await context.database.transaction((transaction) =>
    placeOrder(transaction, context, { viewer, request }),
  );
  return getOrder({ viewer, params: { id } }, context);
}

export async function updateOrderStatus({ viewer, params, body }, context) {
  await context.database.transaction(async (transaction) => {
    const order = await orderModel.lockOrder(transaction, params.id);
    requireParty(order, viewer, { description: `Order ${params.id}` });
    const party = resolveTransitionParty(order, viewer, {
      transitions: ORDER_TRANSITIONS,
      toStatus: body.status,
      conflictCode: 'ORDER_STATUS_CONFLICT',
    });
    if (party) await applyOrderStatus(transaction, context, order, { ...body, party });
  });
  return getOrder({ viewer, params }, context);
}

export async function listOwnOrders({ viewer, query }, context) {
  const page = await orderModel.listOrders(context.database, { userId: viewer.id }, query);
  return serializeStoreRequestPage(page);
}

export function countOwnOrders({ viewer }, { database }) {
  return orderModel.countCustomerOrders(database, viewer.id);
}

export async function listBusinessOrders({ viewer, params: { id }, query }, context) {
  await requireOwnBusiness(context.database, id, viewer);
  const page = await orderModel.listOrders(context.database, { businessId: id }, query);
  return serializeStoreRequestPage(page);
}

export async function getQueueSummary({ viewer, params: { id } }, { database, clock }) {
  const { timeZone, currency } = await requireOwnBusiness(database, id, viewer);
  const dayStart = getZonedInstant(getZonedDate(clock.now(), timeZone), '00:00', timeZone);
  const summary = await orderModel.findQueueSummary(database, { businessId: id, dayStart });
  return { ...summary, todayTotal: roundAmount(summary.todayTotal, currency), currency };
}
