import { insertOnce, queryRow, queryRows } from '../database/queries.js';
import { buildFirstMediaSql } from './mediaModel.js';

const SELECT_MENU_ITEMS_SQL = `
  SELECT menu_items.id, business_id, menu_items.name, local_name, menu_items.description, section,
    price, currency, available, ${buildFirstMediaSql('menuItem', 'menu_items.id')} AS photo
  FROM menu_items JOIN businesses ON businesses.id = business_id`;

export function listMenuItems(database, businessId) {
  return queryRows(
    database,
    `${SELECT_MENU_ITEMS_SQL} WHERE business_id = :businessId ORDER BY sort_index`,
    { businessId },
  );
}

export function findMenuItem(database, id) {
  return queryRow(database, `${SELECT_MENU_ITEMS_SQL} WHERE menu_items.id = :id`, { id });
}

export async function countMenuItems(database, businessId) {
  const { count } = await database('menuItems').where({ businessId }).count().first();
  return count;
}

export function insertMenuItem(database, values) {
  return insertOnce(database, 'menuItems', ['businessId', 'clientId'], values);
}

export async function updateMenuItem(database, id, changes) {
  if (Object.keys(changes).length > 0) await database('menuItems').where({ id }).update(changes);
}

/** `menuItemIds` is a store's whole menu. The identity column numbers a later dish above them all. */
export async function updateSortIndexes(database, menuItemIds) {
  await queryRows(
    database,
    `UPDATE menu_items SET sort_index = sorted.sort_index
     FROM unnest(CAST(:menuItemIds AS uuid[])) WITH ORDINALITY AS sorted (id, sort_index)
     WHERE menu_items.id = sorted.id`,
    { menuItemIds },
  );
}

export async function moveMenuItemToEnd(database, id) {
  await queryRows(database, 'UPDATE menu_items SET sort_index = DEFAULT WHERE id = :id', { id });
}

export async function deleteMenuItem(database, id) {
  await database('menuItems').where({ id }).delete();
}
