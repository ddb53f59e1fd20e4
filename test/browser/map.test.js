import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpBrowserTests } from './support/browserEnvironment.js';

const { users, launchApp } = await setUpBrowserTests({ seeds: [] });

async function openAttractionMap() {
  const app = await launchApp({ user: users.admin, link: '/admin/countries/TH' });
  await app.pressControl(/Attractions/);
  await app.pressControl(/^Wat Arun/);
  const map = app.page.getByTestId('map');
  await map.scrollIntoViewIfNeeded();
  return { page: app.page, map };
}

test('a drag moves the preview map with its pin', async () => {
  const { page, map } = await openAttractionMap();
  const pin = page.getByRole('button', { name: 'Chosen spot' });
  const initialBox = await pin.boundingBox();
  await map.dragTo(map, { sourcePosition: { x: 40, y: 40 }, targetPosition: { x: 100, y: 70 } });
  const { x, y } = await pin.boundingBox();
  assert.deepEqual([x - initialBox.x, y - initialBox.y], [60, 30]);
});

test('a tap above and left of the pin picks a position to its northwest', async () => {
  const { page, map } = await openAttractionMap();
  await map.click({ position: { x: 40, y: 40 } });
  const readNumber = async (label) => Number(await page.getByLabel(label).inputValue());
  const [lat, lng] = await Promise.all(['Latitude', 'Longitude'].map(readNumber));
  assert.ok(lat > 13.7437 && lat < 13.75, `lat is ${lat}`);
  assert.ok(lng < 100.4889 && lng > 100.48, `lng is ${lng}`);
});
