import { emailSchema } from '@majung/common/schemas/accountSchemas.js';
import { config as loadEnvironmentFile } from 'dotenv';
import { readDatabaseUrl } from '../config.js';
import { checkConnection } from '../database/checkConnection.js';
import { createDatabase } from '../database/createDatabase.js';
import { findAccountByAuthId, updateAccount } from '../models/userModel.js';
import { createLogger } from '../utils/logger.js';
import { runCommand } from '../utils/runCommand.js';
import { StartupError } from '../utils/StartupError.js';

await runCommand(async () => {
  const { data: email } = emailSchema.safeParse(process.argv[2]);
  if (!email) throw new StartupError('Usage: npm run admin:grant -- EMAIL');

  loadEnvironmentFile({ quiet: true });
  const databaseUrl = readDatabaseUrl(process.env);
  const database = createDatabase(databaseUrl, createLogger());
  await checkConnection(database, databaseUrl);

  const account = await findAccountByAuthId(database, email);
  if (!account) throw new StartupError(`No account has the e-mail ${email}. Sign in once first.`);
  await updateAccount(database, account.id, { role: 'admin' });
  await database.destroy();
  console.log(`${email} now has the admin role.`);
});
