import { ROOM_SIZE } from '../drawing/canvas.js';
import { createRandom } from '../drawing/random.js';
import { getCatalogEntry, renderJpeg } from '../rendering.js';
import { drawGardenHouse, drawPool, drawShophouse } from './exteriors.js';
import { drawBedroom, drawKitchen, drawLivingRoom } from './interiors.js';

const ROOMS = {
  'living-room': drawLivingRoom,
  bedroom: drawBedroom,
  kitchen: drawKitchen,
  'garden-house': drawGardenHouse,
  shophouse: drawShophouse,
  pool: drawPool,
};

export const ROOM_NAMES = Object.keys(ROOMS);

/** Resolves to a 1200×900 JPEG of one of `ROOM_NAMES`. */
export async function renderRoomPicture(roomName) {
  const drawRoom = getCatalogEntry(ROOMS, roomName, 'roomName');
  return renderJpeg(drawRoom(createRandom(roomName)), ROOM_SIZE);
}
