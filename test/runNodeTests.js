import { runTestFiles } from './support/runTestFiles.js';

// Each test file opens up to 15 connections, and PostgreSQL allows 100 by default.
const CONCURRENCY = 4;

runTestFiles(['{common,backend,dev}/**/*.test.js', 'test/{api,faults,project}/**/*.test.js'], {
  concurrency: CONCURRENCY,
});
