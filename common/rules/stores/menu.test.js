import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupMenuBySection, listCartSuggestions, reconcileCartItems } from './menu.js';

const CART_ITEM = { menuItemId: 'stew', name: 'Kimchi stew', price: '220.00', qty: 2 };

test('sections follow their first dish, and dishes without one come last', () => {
  const menuItems = [null, 'Stews', 'Drinks', 'Stews'].map((section) => ({ section }));
  assert.deepEqual(
    groupMenuBySection(menuItems).map(({ section }) => section),
    ['Stews', 'Drinks', null],
  );
});

test('a cart item takes a new price and keeps the previous one', () => {
  const [{ price, previousPrice }] = reconcileCartItems(
    [CART_ITEM],
    [{ id: 'stew', price: '240.00' }],
  );
  assert.deepEqual([price, previousPrice], ['240.00', '220.00']);
});

test('a cart item that left the menu is unavailable and keeps its name', () => {
  const [{ name, available }] = reconcileCartItems([CART_ITEM], []);
  assert.deepEqual([name, available], ['Kimchi stew', false]);
});

test('a cart suggests dishes of other sections before those of its own', () => {
  const stew = { id: 'stew', section: 'Mains', available: true };
  const rice = { id: 'rice', section: 'Mains', available: true };
  const tea = { id: 'tea', section: 'Drinks', available: true };
  assert.deepEqual(listCartSuggestions([CART_ITEM], [stew, rice, tea]), [tea, rice]);
});

test('a cart does not suggest a sold-out dish', () => {
  assert.deepEqual(listCartSuggestions([CART_ITEM], [{ id: 'tea', available: false }]), []);
});
