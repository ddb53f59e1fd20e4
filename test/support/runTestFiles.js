import { basename } from 'node:path';
import { run as runTests } from 'node:test';
import { spec as specReporter } from 'node:test/reporters';
import sortBy from 'lodash-es/sortBy.js';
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

  // The fault tests mostly wait. Sorted by name, they run beside tests that use the CPU.
  runTests({ files: sortBy(files, (file) => basename(file)), concurrency })
    .on('test:fail', () => (process.exitCode = 1))
    .compose(specReporter)
    .pipe(process.stdout);
}
