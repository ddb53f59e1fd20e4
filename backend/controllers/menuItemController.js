import { requireRecord } from '@majung/common/ApiError.js';
import { sortMenuItemsByIds } from '@majung/common/rules/stores/menu.js';
import {
  createMenuItemFormSchema,
  MAX_MENU_ITEM_COUNT,
} from '@majung/common/schemas/businessSchemas.js';
import { parseInput } from '@majung/common/schemas/parseInput.js';
import { refreshSearchColumns } from '../models/businessModel.js';
import { toSinglePage } from '../models/fragments/pagination.js';
import * as menuItemModel from '../models/menuItemModel.js';
import * as businessService from '../services/stores/businessService.js';

async function requireMenuItem(database, id) {
  return requireRecord(await menuItemModel.findMenuItem(database, id), `Menu item ${id}`);
}

async function lockMenuItemBusiness(transaction, id, viewer) {
  const { businessId } = await requireMenuItem(transaction, id);
  return businessService.lockOwnBusiness(transaction, businessId, viewer);
}

function parseMenuItemFields(business, fields) {
  return parseInput(
    createMenuItemFormSchema(business).omit({ photoId: true }).partial(),
    fields,
    'body',
  );
}

async function saveMenuItemDerivedRecords(transaction, context, { business, id, fields }) {
  const { photoId, name, localName, description, section } = fields;
  await businessService.setPhoto(transaction, {
    photoId,
    uploaderId: business.ownerId,
    ownerType: 'menuItem',
    ownerId: id,
  });
  await refreshSearchColumns(transaction, business.id);
  await businessService.screenBusinessTexts(transaction, context, business, [
    name,
    localName,
    description,
    section,
  ]);
}

/** A menu is one page, because a cart is checked against all of it. */
export async function listMenuItems({ viewer, params: { id } }, context) {
  await businessService.requireReadableBusiness(context, id, viewer);
  return toSinglePage(await menuItemModel.listMenuItems(context.database, id));
}

export async function createMenuItem({ viewer, params, body: { clientId, ...fields } }, context) {
  const menuItemId = await context.database.transaction(async (transaction) => {
    const business = await businessService.lockOwnBusiness(transaction, params.id, viewer);
    const { id, isNew } = await menuItemModel.insertMenuItem(transaction, {
      ...parseMenuItemFields(business, fields),
      businessId: business.id,
      clientId,
    });
    if (isNew) {
      const itemCount = await menuItemModel.countMenuItems(transaction, business.id);
      businessService.checkRecordLimit('menu items', itemCount, MAX_MENU_ITEM_COUNT);
      await saveMenuItemDerivedRecords(transaction, context, { business, id, fields });
    }
    return id;
  });
  return requireMenuItem(context.database, menuItemId);
}

export async function updateMenuItem({ viewer, params: { id }, body: fields }, context) {
  await context.database.transaction(async (transaction) => {
    const business = await lockMenuItemBusiness(transaction, id, viewer);
    const { section } = await requireMenuItem(transaction, id);
    const changes = parseMenuItemFields(business, fields);
    await menuItemModel.updateMenuItem(transaction, id, changes);
    // Sections sort by their first dish, so the old index could move the new section.
    if (changes.section !== undefined && changes.section !== section)
      await menuItemModel.moveMenuItemToEnd(transaction, id);
    await saveMenuItemDerivedRecords(transaction, context, { business, id, fields });
  });
  return requireMenuItem(context.database, id);
}

/** Another phone may have changed the menu, so unknown ids are ignored and omitted dishes come last. */
export async function sortMenuItems({ viewer, params, body: { menuItemIds } }, context) {
  await context.database.transaction(async (transaction) => {
    await businessService.lockOwnBusiness(transaction, params.id, viewer);
    const menuItems = await menuItemModel.listMenuItems(transaction, params.id);
    const sortedIds = sortMenuItemsByIds(menuItems, menuItemIds).map(({ id }) => id);
    await menuItemModel.updateSortIndexes(transaction, sortedIds);
  });
  return listMenuItems({ viewer, params }, context);
}

export async function deleteMenuItem({ viewer, params: { id } }, context) {
  await context.database.transaction(async (transaction) => {
    const business = await lockMenuItemBusiness(transaction, id, viewer);
    await menuItemModel.deleteMenuItem(transaction, id);
    await saveMenuItemDerivedRecords(transaction, context, {
      business,
      id,
      fields: { photoId: null },
    });
  });
}
