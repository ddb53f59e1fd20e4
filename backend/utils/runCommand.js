import { StartupError } from './StartupError.js';

/** Runs a command's `main` function, and prints a StartupError without a stack trace. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
