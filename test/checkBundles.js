// Exports the iOS and Android release bundles, and checks their sources and sizes.
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sum from 'lodash-es/sum.js';
import { runExpo } from './support/runExpo.js';

const MEGABYTE = 1_000_000;
const MAX_BYTECODE_MB = 8;
const MAX_ASSETS_MB = 10;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|backend|node_modules\/(react-dom|react-native-web))\//;

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'majung-bundles-'));
const readJson = async (file) => JSON.parse(await readFile(path.join(outputDirectory, file)));
const getSizeMb = async (file) => (await stat(path.join(outputDirectory, file))).size / MEGABYTE;

async function checkBundle(platform, { bundle, assets }) {
  const { sources } = await readJson(`${bundle}.map`);
  assert.ok(
    sources.includes('/mobile/index.js'),
    `The ${platform} source map lacks /mobile/index.js`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );

  const bytecodeMb = await getSizeMb(bundle);
  const assetsMb = sum(await Promise.all(assets.map((asset) => getSizeMb(asset.path))));
  console.log(
    `${platform}: ${bytecodeMb.toFixed(2)} MB bytecode, ${assetsMb.toFixed(2)} MB assets, no source from dev/`,
  );
  assert.ok(bytecodeMb < MAX_BYTECODE_MB, `The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  assert.ok(assetsMb < MAX_ASSETS_MB, `The ${platform} assets exceed ${MAX_ASSETS_MB} MB`);
}

try {
  await runExpo(
    'mobile',
    [
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      EXPO_PUBLIC_API_URL: 'https://api.majung.test',
    },
  );
  const { fileMetadata } = await readJson('metadata.json');
  for (const platform of ['ios', 'android']) await checkBundle(platform, fileMetadata[platform]);
} finally {
  await rm(outputDirectory, { recursive: true });
}
