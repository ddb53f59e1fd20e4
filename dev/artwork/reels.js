import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { SCENE_SIZE } from './drawing/canvas.js';
import { createDocument } from './drawing/svg.js';
import { getCatalogEntry } from './rendering.js';
import { drawSceneLayers } from './scenes/index.js';

const execFileAsync = promisify(execFile);

const DURATION_SECONDS = 5;
const FRAME_RATE = 24;
const SCALE = 0.75;
// Moving layers are drawn this far outside the frame, so that their edges never come into view.
const MOVING_LAYER_BLEED = 48;

// Frequencies in Hz. Integers complete whole periods in the duration, so the audio loops too.
const CHORD_BY_SCENE = {
  'wat-arun': [220, 277, 330],
  yaowarat: [196, 294, 392],
  'canal-longtail': [196, 247, 294],
  'vang-vieng-balloons': [262, 330, 392],
  'nam-song-kayak': [233, 294, 349],
  'dragon-bridge': [165, 247, 330],
  'my-khe-beach': [175, 262, 349],
  'hoi-an-lanterns': [220, 262, 330],
};

export const REEL_SCENE_NAMES = Object.keys(CHORD_BY_SCENE);

/** Writes a layer to `path`, without its transparent border, and returns its frame position. */
async function rasterizeLayer({ content, motion }, path) {
  const bleed = motion ? MOVING_LAYER_BLEED : 0;
  const width = SCENE_SIZE.width + 2 * bleed;
  const height = SCENE_SIZE.height + 2 * bleed;
  const document = createDocument(content, {
    width: width * SCALE,
    height: height * SCALE,
    viewBox: [-bleed, -bleed, width, height],
  });
  const { trimOffsetLeft, trimOffsetTop } = await sharp(document)
    .trim({ background: '#00000000', threshold: 0, lineArt: true })
    .png({ compressionLevel: 0 })
    .toFile(path);
  return {
    path,
    motion,
    left: -trimOffsetLeft - bleed * SCALE,
    top: -trimOffsetTop - bleed * SCALE,
  };
}

function formatPosition({ left, top, motion }) {
  if (!motion) return `x=${left}:y=${top}`;
  const angle = `2*PI*(${motion.cycles}*t/${DURATION_SECONDS}+${motion.phase})`;
  return `x=${left}+(${motion.x})*sin(${angle}):y=${top}+(${motion.y})*cos(${angle})`;
}

// Compositing uses yuv444 because yuv420 rounds overlay positions to even pixels.
function createVideoFilters(sprites) {
  const frameCount = DURATION_SECONDS * FRAME_RATE;
  const toBt709 = 'scale=out_color_matrix=bt709';
  return [
    `[0]${toBt709},format=yuv444p,loop=${frameCount - 1}:1,setpts=N/${FRAME_RATE}/TB[frame0]`,
    ...sprites
      .slice(1)
      .flatMap((sprite, index) => [
        `[${index + 1}]${toBt709},format=yuva444p[sprite${index}]`,
        `[frame${index}][sprite${index}]overlay=${formatPosition(sprite)}:format=yuv444[frame${index + 1}]`,
      ]),
    `[frame${sprites.length - 1}]scale=flags=fast_bilinear,format=yuv420p[video]`,
  ];
}

function createAudioFilters(chord) {
  const tones = chord.map(
    (frequency, index) =>
      `sin(2*PI*${frequency}*t)*(0.012+0.008*sin(2*PI*t/${DURATION_SECONDS}+${index * 2}))`,
  );
  return [
    `aevalsrc=${tones.join('+')}:s=24000:d=${DURATION_SECONDS}[chord]`,
    `anoisesrc=color=brown:amplitude=0.04:seed=1:r=24000:d=${DURATION_SECONDS}[noise]`,
    '[chord][noise]amix[audio]',
  ];
}

/** Resolves to a looping 540×1170 H.264 MP4 of one of `REEL_SCENE_NAMES`. Requires ffmpeg. */
export async function renderReel(sceneName) {
  const chord = getCatalogEntry(CHORD_BY_SCENE, sceneName, 'sceneName');
  const directory = await mkdtemp(join(tmpdir(), 'majung-reel-'));
  try {
    const sprites = await Promise.all(
      drawSceneLayers(sceneName).map((layer, index) =>
        rasterizeLayer(layer, join(directory, `layer${index}.png`)),
      ),
    );
    const filterGraph = [...createVideoFilters(sprites), ...createAudioFilters(chord)].join(';');
    const outputPath = join(directory, 'reel.mp4');
    await execFileAsync('ffmpeg', [
      ...['-nostdin', '-loglevel', 'error', '-filter_complex_threads', '1'],
      ...sprites.flatMap(({ path }) => ['-framerate', String(FRAME_RATE), '-i', path]),
      ...['-filter_complex', filterGraph, '-map', '[video]', '-map', '[audio]'],
      // The server encodes an upload again, so this encoding only has to be fast and faithful.
      ...['-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '19', '-threads', '1'],
      ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
      ...['-c:a', 'aac', '-b:a', '32k', '-movflags', '+faststart', outputPath],
    ]);
    return await readFile(outputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
