import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';

/** Returns a sharp pipeline of one color. */
export function createImage({ width = 120, height = 160 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function createPhotoBytes() {
  return createImage().jpeg().toBuffer();
}

/** Resolves to a small video with sound. `outputArguments` are ffmpeg's. */
export async function createVideoBytes({
  seconds = 1,
  extension = 'mp4',
  outputArguments = [],
} = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'majung-video-'));
  const outputPath = path.join(directory, `video.${extension}`);
  try {
    await promisify(execFile)('ffmpeg', [
      ...['-f', 'lavfi', '-i', `testsrc2=size=96x160:rate=10:duration=${seconds}`],
      ...['-f', 'lavfi', '-i', `sine=sample_rate=8000:duration=${seconds}`],
      ...['-pix_fmt', 'yuv420p', ...outputArguments, outputPath],
    ]);
    return await readFile(outputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
