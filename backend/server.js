import { access, constants, mkdir } from 'node:fs/promises';
import { config as loadEnvironmentFile } from 'dotenv';
import { createProductionAdapters } from './adapters/productionAdapters.js';
import { listMissingPrograms } from './adapters/requiredPrograms.js';
import { readConfig } from './config.js';
import { startServer } from './startServer.js';
import { createLogger } from './utils/logger.js';
import { runCommand } from './utils/runCommand.js';
import { StartupError } from './utils/StartupError.js';
import { stopOnSignal } from './utils/stopOnSignal.js';

async function checkMediaDirectory(directory) {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`MEDIA_DIRECTORY: cannot write to ${directory} (${error.code})`);
  }
}

await runCommand(async () => {
  loadEnvironmentFile({ quiet: true });
  const config = readConfig(process.env);
  await checkMediaDirectory(config.mediaDirectory);

  const missingNames = listMissingPrograms().map(({ name }) => name);
  if (missingNames.length > 0) {
    throw new StartupError(`Required programs are not on PATH: ${missingNames.join(', ')}`);
  }

  const adapters = createProductionAdapters(config);
  const server = await startServer({ config, adapters, logger: createLogger() });
  stopOnSignal(server.stop);
});
