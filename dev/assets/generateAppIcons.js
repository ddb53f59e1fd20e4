import path from 'node:path';
import { colors } from '@majung/mobile/theme/index.js';
import { LOGO_MARK_PATH, LOGO_MARK_SIZE } from '@majung/mobile/theme/logoMark.js';
import sharp from 'sharp';

// `markRatio` is the mark's share of the image's side. Android masks an adaptive icon to 61%.
const APP_ICONS = [
  { fileName: 'icon.png', size: 1024, markRatio: 0.62, isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, markRatio: 0.42 },
  { fileName: 'splash-mark.png', size: 512, markRatio: 0.9 },
  { fileName: 'notification-icon.png', size: 96, markRatio: 0.9 },
];

export async function generateAppIcons(outputDirectory) {
  for (const { fileName, size, markRatio, isOpaque } of APP_ICONS) {
    const side = LOGO_MARK_SIZE / markRatio;
    const origin = (LOGO_MARK_SIZE - side) / 2;
    const svg = `
      <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
           viewBox="${origin} ${origin} ${side} ${side}">
        <path d="${LOGO_MARK_PATH}" fill="${colors.onDark}" fill-rule="evenodd" />
      </svg>`;
    await sharp(Buffer.from(svg))
      .flatten(isOpaque ? { background: colors.primary } : false)
      .toFile(path.join(outputDirectory, fileName));
  }
}
