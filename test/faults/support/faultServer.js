// The production server, with a card provider at PAYMENT_PROVIDER_URL and a file storage that is
// full while the file `full` exists in MEDIA_DIRECTORY.
import { existsSync } from 'node:fs';
import { createProductionAdapters } from '@majung/backend/adapters/productionAdapters.js';
import { readConfig } from '@majung/backend/config.js';
import { startServer } from '@majung/backend/startServer.js';
import { createLogger } from '@majung/backend/utils/logger.js';

const config = readConfig(process.env);
const { fileStorage, ...adapters } = createProductionAdapters(config);

async function storeFile(temporaryPath, key) {
  if (existsSync(fileStorage.getPath('full'))) {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  }
  await fileStorage.storeFile(temporaryPath, key);
}

async function createCharge({ signal, ...charge }) {
  const body = JSON.stringify(charge);
  return (await fetch(process.env.PAYMENT_PROVIDER_URL, { method: 'POST', body, signal })).json();
}

await startServer({
  config,
  logger: createLogger(),
  adapters: {
    ...adapters,
    fileStorage: { ...fileStorage, storeFile },
    paymentProvider: { createCharge },
  },
});
