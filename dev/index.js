import { listMissingPrograms } from '@majung/backend/adapters/requiredPrograms.js';
import { startServer } from '@majung/backend/startServer.js';
import { createLogger } from '@majung/backend/utils/logger.js';
import { runCommand } from '@majung/backend/utils/runCommand.js';
import { build as createPrettyStream } from 'pino-pretty';
import { toString as renderQrCode } from 'qrcode';
import { acceptSubprotocolToken, browserMiddleware } from './backend/browserSupport.js';
import { createDatabaseIfMissing } from './backend/databaseAdministration.js';
import { createDevAdapters } from './backend/devAdapters.js';
import { loadDevConfig } from './backend/devSettings.js';
import { logMessage, MESSAGE_LOG_PATH } from './backend/messageLog.js';
import { TEST_LOGINS } from './demo/demoUsers.js';
import { hasDemoData, seedDemoData } from './demo/index.js';
import { PHONE_METRO_PORT, PREVIEW_METRO_PORT, runMetroServers } from './metroServers.js';

async function printInstructions(apiUrl) {
  const phoneUrl = `exp://${new URL(apiUrl).hostname}:${PHONE_METRO_PORT}`;
  const loginLines = Object.entries(TEST_LOGINS).map(
    ([role, { authId }]) => `  ${role.padEnd(9)}${authId}`,
  );
  console.log(
    [
      await renderQrCode(phoneUrl, { type: 'terminal', small: true }),
      `Phone    ${phoneUrl} (scan the code to open it in Expo Go)`,
      `Preview  http://localhost:${PREVIEW_METRO_PORT}/preview.html`,
      `API      ${apiUrl}`,
      `Messages ${MESSAGE_LOG_PATH} (every e-mail and SMS)`,
      '',
      'Test logins (each sign-in code is printed here):',
      ...loginLines,
      '',
    ].join('\n'),
  );
}

await runCommand(async () => {
  const config = await loadDevConfig();
  await createDatabaseIfMissing(config.databaseUrl);
  for (const { name, feature } of listMissingPrograms()) {
    console.warn(`${name} is not on PATH. Turned off: ${feature}.`);
  }

  const server = await startServer({
    config,
    adapters: createDevAdapters(config, { onMessage: logMessage }),
    logger: createLogger({ level: 'warn', destination: createPrettyStream() }),
    leadingMiddleware: browserMiddleware,
  });
  acceptSubprotocolToken(server.httpServer);

  if (!(await hasDemoData(server.context.database))) {
    console.log('Creating the demo data. This happens once and takes about a minute.');
  }
  await seedDemoData(server.context);
  await printInstructions(config.publicUrl);
  await runMetroServers(config.publicUrl);
  await server.stop();
  process.exit(0);
});
