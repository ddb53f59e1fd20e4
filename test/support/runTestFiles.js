import { spawnSync } from 'node:child_process';
import { globSync } from 'tinyglobby';

/**
 * Runs node:test on the paths given on the command line, or on `defaultPatterns` without any.
 * Node 20's runner does not expand glob patterns itself.
 */
export function runTestFiles(defaultPatterns, { concurrency }) {
  const commandLinePatterns = process.argv.slice(2);
  const files = globSync(commandLinePatterns.length > 0 ? commandLinePatterns : defaultPatterns, {
    ignore: ['**/node_modules/**'],
  }).filter((file) => file.endsWith('.test.js'));
  if (files.length === 0) throw new Error(`No test file matches ${commandLinePatterns.join(' ')}`);

  const { status } = spawnSync(
    process.execPath,
    ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...files],
    { stdio: 'inherit' },
  );
  process.exitCode = status ?? 1;
}
