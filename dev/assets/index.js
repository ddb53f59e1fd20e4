// Regenerates the committed files that derive from packages or from code.
import path from 'node:path';
import { generateAppIcons } from './generateAppIcons.js';
import { generateChime } from './generateChime.js';
import { generateCities } from './generateCities.js';
import { generateFlags, generateIllustrations } from './generateImages.js';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets');

await generateAppIcons(ASSETS_DIRECTORY);
await generateFlags(path.join(ASSETS_DIRECTORY, 'flags'));
await generateIllustrations(path.join(ASSETS_DIRECTORY, 'illustrations'));
await generateChime(path.join(ASSETS_DIRECTORY, 'sounds'));
await generateCities();
