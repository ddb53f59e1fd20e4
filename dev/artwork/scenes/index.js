import { SCENE_SIZE, groupLayers } from '../drawing/canvas.js';
import { createRandom } from '../drawing/random.js';
import { getCatalogEntry, renderJpeg } from '../rendering.js';
import { beachVilla } from './beachVilla.js';
import { canalLongtail } from './canalLongtail.js';
import { chatuchakMarket } from './chatuchakMarket.js';
import { dragonBridge } from './dragonBridge.js';
import { goldenBridge } from './goldenBridge.js';
import { hoiAnLanterns } from './hoiAnLanterns.js';
import { mekongNightMarket } from './mekongNightMarket.js';
import { myKheBeach } from './myKheBeach.js';
import { namSongKayak } from './namSongKayak.js';
import { noodleBowl } from './noodleBowl.js';
import { patuxai } from './patuxai.js';
import { phinCoffee } from './phinCoffee.js';
import { rooftopPool } from './rooftopPool.js';
import { thatLuang } from './thatLuang.js';
import { tukTuk } from './tukTuk.js';
import { vangViengBalloons } from './vangViengBalloons.js';
import { watArun } from './watArun.js';
import { yaowarat } from './yaowarat.js';

// A scene is `{ drawScene(random, palette), palettes }`. Its first palette is the default variant.
const SCENES = {
  'wat-arun': watArun,
  yaowarat,
  'chatuchak-market': chatuchakMarket,
  'rooftop-pool': rooftopPool,
  'canal-longtail': canalLongtail,
  'tuk-tuk': tukTuk,
  patuxai,
  'that-luang': thatLuang,
  'mekong-night-market': mekongNightMarket,
  'vang-vieng-balloons': vangViengBalloons,
  'nam-song-kayak': namSongKayak,
  'noodle-bowl': noodleBowl,
  'dragon-bridge': dragonBridge,
  'my-khe-beach': myKheBeach,
  'golden-bridge': goldenBridge,
  'hoi-an-lanterns': hoiAnLanterns,
  'phin-coffee': phinCoffee,
  'beach-villa': beachVilla,
};

export const SCENE_NAMES = Object.keys(SCENES);

export function drawSceneLayers(sceneName, variant) {
  const { drawScene, palettes } = getCatalogEntry(SCENES, sceneName, 'sceneName');
  const palette = getCatalogEntry(palettes, variant ?? Object.keys(palettes)[0], 'variant');
  return groupLayers(drawScene(createRandom(sceneName), palette));
}

/** Resolves to a 720×1560 JPEG of one of `SCENE_NAMES`. `variant` names one of its palettes. */
export async function renderScene(sceneName, { variant } = {}) {
  const content = drawSceneLayers(sceneName, variant).map((layer) => layer.content);
  return renderJpeg(content, SCENE_SIZE);
}
